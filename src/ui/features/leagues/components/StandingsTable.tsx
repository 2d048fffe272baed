import type { TFunction } from 'i18next';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFavouriteIds } from '@data/queries/favourites';
import type { StandingRow } from '@domain/types';
import { LogoTile } from '@ui/shared/artwork/LogoTile';
import { CardList } from '@ui/shared/components/Card';
import { Text } from '@ui/shared/components/Text';
import { Touchable } from '@ui/shared/components/Touchable';
import { FormStrip } from '@ui/shared/match/FormStrip';
import { describeForm, formatRank } from '@ui/shared/match/standingText';
import { useOpenScreen } from '@ui/shared/navigation/useOpenScreen';
import { createStylesHook } from '@ui/shared/theme/theme';
import { maxFontScales, spacing } from '@ui/shared/theme/tokens';
import { useFontScale } from '@ui/shared/theme/useFontScale';
import { useIsCompact } from '@ui/shared/theme/useIsCompact';

const FORM_LENGTH = 3;

const COLUMN_WIDTHS = { rank: 24, wins: 24, losses: 24, gameDiff: 34 };

export function StandingsTable({ rows }: { rows: StandingRow[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasForm = !useIsCompact();
  const favouriteIds = useFavouriteIds('team');
  const heading = {
    variant: 'caption',
    color: 'textMuted',
    maxFontSizeMultiplier: maxFontScales.dense,
  } as const;
  return (
    <CardList>
      {/* Each row's label names its columns. */}
      <View aria-hidden style={[styles.row, styles.header]}>
        <Cell column="rank" {...heading}>
          #
        </Cell>
        <Text {...heading} style={styles.fill}>
          {t('leagues.standings.team')}
        </Text>
        <Cell column="wins" {...heading}>
          {t('leagues.standings.wins')}
        </Cell>
        <Cell column="losses" {...heading}>
          {t('leagues.standings.losses')}
        </Cell>
        <Cell column="gameDiff" {...heading}>
          +/−
        </Cell>
        {hasForm && (
          <View style={styles.form}>
            <Text {...heading}>{t('common.form.title')}</Text>
          </View>
        )}
      </View>
      {rows.map(row => (
        <TableRow
          key={row.teamId}
          row={row}
          hasForm={hasForm}
          isFavourite={favouriteIds.includes(row.teamId)}
        />
      ))}
    </CardList>
  );
}

function formatGameDiff(gameDiff: number): string {
  if (gameDiff === 0) return '0';
  return gameDiff > 0 ? `+${gameDiff}` : `−${-gameDiff}`;
}

function describeRow(t: TFunction, row: StandingRow, isFavourite: boolean): string {
  const record = t('leagues.standings.spokenRow', {
    rank: formatRank(t, row),
    team: row.team.name,
    wins: row.wins,
    losses: row.losses,
    gameDiff: formatGameDiff(row.gameDiff),
  });
  return [
    record,
    isFavourite && t('leagues.standings.favourite'),
    row.form.length > 0 && describeForm(t, row.form.slice(-FORM_LENGTH)),
  ]
    .filter(Boolean)
    .join(', ');
}

type RowProps = { row: StandingRow; hasForm: boolean; isFavourite: boolean };

function TableRow({ row, hasForm, isFavourite }: RowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const openScreen = useOpenScreen();
  const signColor = row.gameDiff > 0 ? 'win' : 'loss';
  return (
    <Touchable
      label={describeRow(t, row, isFavourite)}
      onPress={() => openScreen('Team', { teamId: row.teamId })}
      style={[styles.row, isFavourite && styles.favourite]}
    >
      {isFavourite && <View style={styles.favouriteBar} />}
      <Cell column="rank" variant="small" color="textMuted">
        {row.rank}
      </Cell>
      <LogoTile owner={row.team} size={26} />
      <Text variant="smallStrong" maxFontSizeMultiplier={maxFontScales.dense} style={styles.name}>
        {row.team.name}
      </Text>
      <Cell column="wins" variant="bodyStrong">
        {row.wins}
      </Cell>
      <Cell column="losses">{row.losses}</Cell>
      <Cell column="gameDiff" color={row.gameDiff === 0 ? 'textMuted' : signColor}>
        {formatGameDiff(row.gameDiff)}
      </Cell>
      {hasForm && (
        <View style={styles.form}>
          <FormStrip form={row.form.slice(-FORM_LENGTH)} />
        </View>
      )}
    </Touchable>
  );
}

type CellProps = ComponentProps<typeof Text> & { column: keyof typeof COLUMN_WIDTHS };

function Cell({ column, ...textProps }: CellProps): ReactElement {
  const styles = useStyles();
  const scale = useFontScale(maxFontScales.dense);
  return (
    <Text
      align={column === 'rank' ? 'left' : 'center'}
      maxFontSizeMultiplier={maxFontScales.dense}
      style={[styles.cell, { width: COLUMN_WIDTHS[column] * scale }]}
      {...textProps}
    />
  );
}

const useStyles = createStylesHook(colors => ({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  header: { minHeight: 36 },
  favourite: { backgroundColor: colors.primarySoft },
  favouriteBar: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: 3,
    backgroundColor: colors.primary,
  },
  fill: { flex: 1 },
  name: { flex: 1, paddingLeft: spacing.sm, paddingRight: 2 },
  cell: { fontVariant: ['tabular-nums'] },
  form: { width: 74, alignItems: 'flex-end' },
}));
