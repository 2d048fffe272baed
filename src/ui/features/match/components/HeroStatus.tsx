import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getDayKey } from '@domain/days';
import { getStartTime, isPostponedOrCancelled, PHASE_TRAITS } from '@domain/matchPhase';
import { Text } from '@ui/shared/components/Text';
import { formatStartTime } from '@ui/shared/match/matchText';
import { SeriesScore } from '@ui/shared/match/SeriesScore';
import { StatusPill } from '@ui/shared/match/StatusPill';
import type { MatchView } from '@ui/shared/match/useMatchView';
import { RevealButton } from '@ui/shared/spoilers/RevealButton';
import { maxFontScales, spacing } from '@ui/shared/theme/tokens';
import { useIsCompact } from '@ui/shared/theme/useIsCompact';
import { useTimeFormatter } from '@ui/shared/time/useTimeFormatter';

import { Countdown } from './Countdown';

const MAX_LARGE_TIME_LENGTH = '20:30'.length;

type Props = { view: MatchView };

/** The centre of the hero: the score or the time, the status, and always the local start time. */
export function HeroStatus({ view }: Props): ReactElement {
  const isCompact = useIsCompact();
  const { match, phase, title, description, reveal } = view;
  return (
    <View style={[styles.column, isCompact ? styles.compact : styles.regular]}>
      {match.isScoreHidden && (
        <View style={styles.headline}>
          <RevealButton subject={title} onPress={reveal} />
        </View>
      )}
      <View accessible role="summary" aria-label={description} style={styles.column}>
        {match.status === 'scheduled' ? <TimeSummary view={view} /> : <ScoreSummary view={view} />}
      </View>
      {phase === 'scheduled' && <Countdown startTime={match.startTime} />}
      {match.status !== 'scheduled' && <StartCaption view={view} />}
    </View>
  );
}

function TimeSummary({ view: { match, phase } }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useTimeFormatter();
  const time = formatStartTime(formatter, match, phase);
  return (
    <>
      <View style={styles.headline}>
        <Text variant={time.length > MAX_LARGE_TIME_LENGTH ? 'display' : 'scoreLarge'} align="center">
          {time}
        </Text>
      </View>
      <Text variant="smallStrong" maxFontSizeMultiplier={maxFontScales.dense} align="center">
        {formatter.formatDay(match.startTime)}
      </Text>
      {phase !== 'scheduled' && (
        <Text
          variant="caption"
          maxFontSizeMultiplier={maxFontScales.dense}
          color={phase === 'awaitingUpdate' ? 'warning' : 'primary'}
          align="center"
        >
          {t(`common.phase.${phase}`)}
        </Text>
      )}
    </>
  );
}

function ScoreSummary({ view: { match, phase } }: Props): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const { status } = match;
  return (
    <>
      {!match.isScoreHidden && (
        <View style={styles.headline}>
          {isPostponedOrCancelled(status) ? (
            <Text variant="display" color="textMuted">
              {t('common.match.vs')}
            </Text>
          ) : (
            <SeriesScore match={match} variant={isCompact ? 'scoreLarge' : 'scoreHero'} />
          )}
        </View>
      )}
      {isPostponedOrCancelled(status) || status === 'live' ? (
        <StatusPill status={status} />
      ) : (
        <Text variant="smallStrong" maxFontSizeMultiplier={maxFontScales.dense} align="center">
          {t(`common.phase.${phase}`)}
        </Text>
      )}
    </>
  );
}

function StartCaption({ view: { match, phase } }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatTime, formatDay, timeZone, today } = useTimeFormatter();
  const startTime = getStartTime(match);
  const time = formatTime(startTime);
  const isLiveSinceToday =
    phase === 'live' && match.actualStartTime !== null && getDayKey(startTime, timeZone) === today;
  return (
    <Text
      variant="caption"
      color="textMuted"
      align="center"
      maxFontSizeMultiplier={maxFontScales.dense}
      style={!PHASE_TRAITS[phase].hasStartTime && styles.obsoleteTime}
    >
      {isLiveSinceToday
        ? t('match.started', { time })
        : t('match.dayAndTime', { day: formatDay(startTime), time })}
    </Text>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center', gap: spacing.xs + 2 },
  regular: { width: 120 },
  compact: { width: '38%' },
  headline: { minHeight: 60, justifyContent: 'center', marginBottom: -spacing.xs },
  obsoleteTime: { textDecorationLine: 'line-through' },
});
