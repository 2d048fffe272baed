import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFavouriteIds } from '@data/queries/favourites';
import { getShownQualifyingLine } from '@domain/standingsTables';
import type { StageTable } from '@domain/types';
import { CardList } from '@ui/shared/components/Card';
import { Icon } from '@ui/shared/components/Icon';
import { Text } from '@ui/shared/components/Text';
import { translateStageName } from '@ui/shared/i18n/stageName';
import { createStylesHook } from '@ui/shared/theme/theme';
import { maxFontScales, spacing } from '@ui/shared/theme/tokens';
import { useIsExtraCompact } from '@ui/shared/theme/useIsCompact';

import { StandingsCell } from './StandingsCell';
import { StandingsRow } from './StandingsRow';

type Props = { table: StageTable; hasRemaining: boolean };

export function StandingsTable({ table, hasRemaining }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const favouriteIds = useFavouriteIds('team');
  const showsRemaining = !useIsExtraCompact(maxFontScales.dense) && hasRemaining;
  const line = getShownQualifyingLine(table);
  const qualifyingCount = line?.teamCount ?? 0;
  const rows = table.rows.map((row, index) => (
    <StandingsRow
      key={row.teamId}
      row={row}
      hasRemaining={showsRemaining}
      isAboveLine={index < qualifyingCount}
      isFavourite={favouriteIds.includes(row.teamId)}
    />
  ));
  // Each row's label names its columns.
  const heading = { variant: 'caption', color: 'textMuted', 'aria-hidden': true } as const;
  return (
    <CardList>
      <View style={styles.header}>
        <Text variant="title" role="heading" style={styles.fill}>
          {translateStageName(t, table.name)}
        </Text>
        <StandingsCell column="record" {...heading}>
          {t('leagues.standings.record')}
        </StandingsCell>
        <StandingsCell column="gameDiff" {...heading}>
          +/−
        </StandingsCell>
        {showsRemaining && (
          <StandingsCell column="remaining" {...heading}>
            {t('leagues.standings.remaining')}
          </StandingsCell>
        )}
      </View>
      {rows.slice(0, qualifyingCount)}
      {line && (
        <View style={styles.line}>
          <Icon name="arrow-up" size={14} color="primary" />
          <Text variant="overline" color="primary" style={styles.fill}>
            {t('leagues.standings.qualifyingLine', {
              count: line.teamCount,
              stage: translateStageName(t, line.stageName),
            })}
          </Text>
        </View>
      )}
      {rows.slice(qualifyingCount)}
    </CardList>
  );
}

const useStyles = createStylesHook(colors => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    backgroundColor: colors.background,
  },
  fill: { flex: 1 },
}));
