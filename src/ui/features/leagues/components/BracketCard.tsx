import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getLosingSide } from '@domain/matchPhase';
import type { Match } from '@domain/types';
import { LogoTile } from '@ui/shared/artwork/LogoTile';
import { PopOnChange } from '@ui/shared/components/PopOnChange';
import { Text } from '@ui/shared/components/Text';
import { Touchable } from '@ui/shared/components/Touchable';
import { translateStageName } from '@ui/shared/i18n/stageName';
import { getTeamText } from '@ui/shared/match/matchText';
import { useMatchView, type MatchView } from '@ui/shared/match/useMatchView';
import { useOpenScreen } from '@ui/shared/navigation/useOpenScreen';
import { RevealButton } from '@ui/shared/spoilers/RevealButton';
import { createStylesHook } from '@ui/shared/theme/theme';
import { radii, spacing } from '@ui/shared/theme/tokens';
import { useTimeFormatter } from '@ui/shared/time/useTimeFormatter';

export const BRACKET_MAX_FONT_SCALE = 1.6;

/** One match of a bracket. It fills its parent. */
export function BracketCard({ match: fullMatch }: { match: Match }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const openScreen = useOpenScreen();
  const view = useMatchView(fullMatch);
  const round = fullMatch.round && translateStageName(t, fullMatch.round);
  const hasScore = !view.isHidden && (view.phase === 'live' || view.phase === 'completed');
  return (
    <View style={[styles.card, view.phase === 'live' && styles.liveCard]}>
      <Touchable
        label={[round, view.description].filter(Boolean).join(', ')}
        onPress={() => openScreen('Match', { matchId: fullMatch.id })}
        style={styles.target}
      >
        <View style={styles.teams}>
          <TeamLine view={view} side="A" hasScore={hasScore} />
          {hasScore && <View style={styles.divider} />}
          <TeamLine view={view} side="B" hasScore={hasScore} />
        </View>
        {!hasScore && !view.isHidden && <Schedule view={view} />}
      </Touchable>
      {view.isHidden && (
        <View style={styles.reveal}>
          <RevealButton subject={[round, view.title].filter(Boolean).join(', ')} onPress={view.reveal} />
        </View>
      )}
    </View>
  );
}

type TeamLineProps = { view: MatchView; side: 'A' | 'B'; hasScore: boolean };

function TeamLine({ view: { match, phase }, side, hasScore }: TeamLineProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [team, score] = side === 'A' ? [match.teamA, match.scoreA] : [match.teamB, match.scoreB];
  const color = team === null || getLosingSide(match) === side ? 'textMuted' : 'text';
  return (
    <View style={styles.teamLine}>
      <LogoTile owner={team} size={22} isHidden={match.areTeamsHidden} />
      <Text
        variant="smallStrong"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={BRACKET_MAX_FONT_SCALE}
        style={styles.code}
      >
        {match.areTeamsHidden ? '' : getTeamText(t, match, team, 'code')}
      </Text>
      {hasScore && (
        <PopOnChange recordId={match.id} value={String(score)}>
          <Text variant="score" color={phase === 'live' ? 'live' : color} style={styles.score}>
            {score}
          </Text>
        </PopOnChange>
      )}
    </View>
  );
}

function Schedule({ view: { match, phase } }: { view: MatchView }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDay, formatTime } = useTimeFormatter();
  const caption = {
    variant: 'caption',
    align: 'right',
    maxFontSizeMultiplier: BRACKET_MAX_FONT_SCALE,
  } as const;
  return (
    <View style={styles.schedule}>
      <Text {...caption} color="textMuted">
        {phase === 'scheduled' ? formatDay(match.startTime) : t(`common.phase.${phase}`)}
      </Text>
      {phase === 'scheduled' && <Text {...caption}>{formatTime(match.startTime)}</Text>}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  card: {
    flex: 1,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  liveCard: { borderColor: colors.live },
  target: { flex: 1, flexDirection: 'row' },
  teams: { flex: 1 },
  teamLine: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.sm },
  divider: { height: 1, backgroundColor: colors.border },
  code: { flex: 1, paddingLeft: spacing.xs + 2 },
  score: { paddingRight: spacing.md },
  schedule: { maxWidth: '50%', justifyContent: 'center', paddingRight: spacing.sm },
  // The button overlays the card, because a screen reader cannot reach nested controls.
  reveal: { position: 'absolute', top: 0, right: spacing.xs + 2, bottom: 0, justifyContent: 'center' },
}));
