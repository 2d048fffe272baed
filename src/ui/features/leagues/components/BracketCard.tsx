import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getLosingSide, PHASE_TRAITS } from '@domain/matchPhase';
import type { KnockoutMatch } from '@domain/types';
import { LogoTile } from '@ui/shared/artwork/LogoTile';
import { Icon } from '@ui/shared/components/Icon';
import { PopOnChange } from '@ui/shared/components/PopOnChange';
import { Text } from '@ui/shared/components/Text';
import { Touchable } from '@ui/shared/components/Touchable';
import { translateStageName } from '@ui/shared/i18n/stageName';
import { getTeamText } from '@ui/shared/match/matchText';
import { describeSlot } from '@ui/shared/match/slotText';
import { useMatchView, type MatchView } from '@ui/shared/match/useMatchView';
import { useOpenScreen } from '@ui/shared/navigation/useOpenScreen';
import { createStylesHook } from '@ui/shared/theme/theme';
import { radii, spacing } from '@ui/shared/theme/tokens';
import { useTimeFormatter } from '@ui/shared/time/useTimeFormatter';

import { formatShortRound } from '../leagueText';

export const BRACKET_MAX_FONT_SCALE = 1.6;

/** In points at the default text size: the round above a card, and the start time below it. */
export const BRACKET_HEIGHTS = { label: 30, footer: 17 };

const CAPTION = { variant: 'tabLabel', maxFontSizeMultiplier: BRACKET_MAX_FONT_SCALE } as const;

/** One match of a bracket, with its round and start time. It fills its parent. */
export const BracketCard = memo(function BracketCard({
  match: fullMatch,
  column,
  cardHeight,
}: {
  match: KnockoutMatch;
  /** Numbers a round that the feed does not name. */
  column: number;
  /** In points at the default text size. */
  cardHeight: number;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const openScreen = useOpenScreen();
  const view = useMatchView(fullMatch);
  const roundName = fullMatch.round ?? `Round ${column + 1}`;
  const round = translateStageName(t, roundName);
  const slots = [describeSlot(t, view.match, 'A'), describeSlot(t, view.match, 'B')];
  return (
    <>
      <View aria-hidden style={styles.label}>
        <Text {...CAPTION} color="textMuted" numberOfLines={2}>
          {formatShortRound(t, roundName)}
        </Text>
      </View>
      <View style={[styles.card, { flex: cardHeight }, view.phase === 'live' && styles.liveCard]}>
        <Touchable
          label={[round, view.description, ...slots].filter(Boolean).join(', ')}
          onPress={() => openScreen('Match', { matchId: fullMatch.id })}
          style={styles.fill}
        >
          <TeamLine view={view} side="A" />
          <View style={!view.isHidden && styles.divider} />
          <TeamLine view={view} side="B" />
        </Touchable>
        {view.isHidden && (
          <Touchable
            label={t('common.spoilers.showLabel', {
              subject: `${round}, ${view.title}`,
            })}
            onPress={view.reveal}
            style={styles.reveal}
          >
            <View style={styles.revealIcon}>
              <Icon name="eye-outline" size={16} />
            </View>
          </Touchable>
        )}
      </View>
      <Schedule view={view} />
    </>
  );
});

function TeamLine({ view, side }: { view: MatchView<KnockoutMatch>; side: 'A' | 'B' }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { match, phase } = view;
  const slot = describeSlot(t, match, side, formatShortRound);
  if (slot !== null) {
    return (
      <View style={styles.teamLine}>
        <Text {...CAPTION} color="textMuted" numberOfLines={3} style={styles.fill}>
          {slot}
        </Text>
      </View>
    );
  }

  const [team, score] = side === 'A' ? [match.teamA, match.scoreA] : [match.teamB, match.scoreB];
  const color = team === null || getLosingSide(match) === side ? 'textMuted' : 'text';
  const code = getTeamText(t, match, team, 'code');
  return (
    <View style={styles.teamLine}>
      <LogoTile owner={team} size={20} isHidden={match.areTeamsHidden} />
      <Text
        {...CAPTION}
        variant={code.length > 3 ? 'tabLabel' : 'smallStrong'}
        color={color}
        numberOfLines={1}
        style={styles.code}
      >
        {code}
      </Text>
      {!view.isHidden && PHASE_TRAITS[phase].hasScore && (
        <PopOnChange recordId={match.id} value={String(score)}>
          <Text variant="score" color={phase === 'live' ? 'live' : color}>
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
  const { formatDay } = useTimeFormatter();
  const phaseText = match.isScoreDelayed ? t('match.scoreDelayed') : t(`common.phase.${phase}`);
  return (
    <View aria-hidden style={styles.footer}>
      {phase !== 'completed' && (
        <Text {...CAPTION} color={phase === 'live' ? 'live' : 'text'} numberOfLines={1}>
          {phase === 'scheduled' ? formatDay(match.startTime) : phaseText}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  label: { flex: BRACKET_HEIGHTS.label, justifyContent: 'flex-end', paddingHorizontal: 2, paddingBottom: 2 },
  card: {
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  footer: { flex: BRACKET_HEIGHTS.footer, justifyContent: 'flex-end', paddingHorizontal: 2 },
  liveCard: { borderColor: colors.live },
  fill: { flex: 1 },
  teamLine: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs + 2 },
  divider: { height: 1, backgroundColor: colors.border },
  code: { flex: 1, paddingLeft: spacing.xs },
  // The button overlays the card, because a screen reader cannot reach nested controls.
  reveal: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  revealIcon: {
    marginRight: spacing.xs,
    padding: spacing.xs + 1,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
}));
