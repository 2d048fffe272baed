import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getRoundName } from '@domain/matchGroups';
import type { Match } from '@domain/types';

import { LogoTile } from '../artwork/LogoTile';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useOpenScreen } from '../navigation/useOpenScreen';
import { maxFontScales, spacing } from '../theme/tokens';
import { describeStage } from './matchText';

type Props = {
  match: Match;
  /** Replaces the stage. */
  detail?: string | null;
};

/** The first row of a card of matches: their league and stage. It opens the league. */
export function MatchGroupHeader({ match, detail }: Props): ReactElement {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const stage = detail ?? describeStage(t, match.stage, getRoundName(match));
  return (
    <Touchable
      role="link"
      label={`${match.league.code}, ${stage}`}
      onPress={() => openScreen('League', { leagueId: match.leagueId, splitId: match.splitId })}
      style={styles.header}
    >
      <LogoTile owner={match.league} size={24} />
      <Text maxFontSizeMultiplier={maxFontScales.dense} variant="smallStrong">
        {match.league.code}
      </Text>
      <Text
        maxFontSizeMultiplier={maxFontScales.dense}
        variant="small"
        color="textMuted"
        numberOfLines={2}
        style={styles.stage}
      >
        {stage}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  stage: { flex: 1 },
});
