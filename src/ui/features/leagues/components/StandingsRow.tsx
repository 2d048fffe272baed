import type { TFunction } from 'i18next';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { getTeamLabel } from '@domain/teamLabel';
import type { StandingRow } from '@domain/types';
import { LogoTile } from '@ui/shared/artwork/LogoTile';
import { Icon } from '@ui/shared/components/Icon';
import { Text } from '@ui/shared/components/Text';
import { Touchable } from '@ui/shared/components/Touchable';
import { formatRank, formatRecord } from '@ui/shared/match/standingText';
import { useOpenScreen } from '@ui/shared/navigation/useOpenScreen';
import { createStylesHook } from '@ui/shared/theme/theme';
import { maxFontScales, radii, spacing, textStyles } from '@ui/shared/theme/tokens';
import { useFontScale } from '@ui/shared/theme/useFontScale';
import { useIsCompact } from '@ui/shared/theme/useIsCompact';

import { QualificationMark } from './QualificationMark';
import { getCellsWidth, StandingsCell } from './StandingsCell';

const LOGO_SIZE = 26;
const HORIZONTAL_PADDING = 2 * (spacing.gutter + spacing.md) + spacing.sm + spacing.xs;
/** A star or a qualification mark, with its gap. */
const MARK_WIDTH = 20;

type Props = { row: StandingRow; hasRemaining: boolean; isAboveLine: boolean; isFavourite: boolean };

function formatGameDiff(gameDiff: number): string {
  if (gameDiff === 0) return '0';
  return gameDiff > 0 ? `+${gameDiff}` : `−${-gameDiff}`;
}

function describeRow(t: TFunction, row: StandingRow, isFavourite: boolean): string {
  return [
    formatRank(t, row),
    t('leagues.standings.spokenRow', { team: row.team.name, wins: row.wins, losses: row.losses }),
    t('leagues.standings.spokenGameDiff', { gameDiff: formatGameDiff(row.gameDiff) }),
    row.remainingMatchCount > 0 &&
      t('leagues.standings.spokenRemaining', { number: row.remainingMatchCount }),
    row.qualification && t(`leagues.standings.${row.qualification}`),
    isFavourite && t('leagues.standings.favourite'),
  ]
    .filter(Boolean)
    .join(', ');
}

/** The team's name where it fits two lines, or else its code. */
function useTeamLabel(row: StandingRow, hasRemaining: boolean, isFavourite: boolean): string {
  const scale = useFontScale(maxFontScales.dense);
  const marksWidth = [isFavourite, row.qualification].filter(Boolean).length * MARK_WIDTH;
  const occupiedWidth = HORIZONTAL_PADDING + LOGO_SIZE + getCellsWidth(hasRemaining) * scale + marksWidth;
  const lineWidthEm =
    (useWindowDimensions().width - occupiedWidth) / (textStyles.smallStrong.fontSize * scale);
  return useIsCompact() && hasRemaining ? row.team.code : getTeamLabel(row.team, lineWidthEm);
}

export const StandingsRow = memo(function StandingsRow({
  row,
  hasRemaining,
  isAboveLine,
  isFavourite,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const openScreen = useOpenScreen();
  const teamLabel = useTeamLabel(row, hasRemaining, isFavourite);
  const signColor = row.gameDiff > 0 ? 'win' : 'loss';
  return (
    <Touchable
      label={describeRow(t, row, isFavourite)}
      onPress={() => openScreen('Team', { teamId: row.teamId })}
      style={[styles.row, isFavourite && styles.favourite]}
    >
      {isAboveLine && <View style={styles.qualifyingBar} />}
      <StandingsCell column="rank" variant="small" color="textMuted">
        {row.isRanked ? row.rank : '–'}
      </StandingsCell>
      <LogoTile owner={row.team} size={LOGO_SIZE} />
      <View style={styles.team}>
        <Text
          variant="smallStrong"
          color={row.qualification === 'eliminated' ? 'textMuted' : 'text'}
          maxFontSizeMultiplier={maxFontScales.dense}
          style={styles.name}
        >
          {teamLabel}
        </Text>
        {isFavourite && <Icon name="star" size={13} color="star" />}
        {row.qualification && <QualificationMark qualification={row.qualification} />}
      </View>
      <StandingsCell column="record" variant="bodyStrong">
        {formatRecord(row)}
      </StandingsCell>
      <StandingsCell column="gameDiff" variant="small" color={row.gameDiff === 0 ? 'textMuted' : signColor}>
        {formatGameDiff(row.gameDiff)}
      </StandingsCell>
      {hasRemaining && (
        <StandingsCell column="remaining" variant="small" color="textMuted">
          {row.remainingMatchCount}
        </StandingsCell>
      )}
    </Touchable>
  );
});

const useStyles = createStylesHook(colors => ({
  row: {
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  favourite: { backgroundColor: colors.primarySoft },
  qualifyingBar: {
    position: 'absolute',
    top: spacing.sm,
    bottom: spacing.sm,
    left: 0,
    width: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  team: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 1,
    paddingLeft: spacing.sm,
    paddingRight: spacing.xs,
  },
  name: { flexShrink: 1 },
}));
