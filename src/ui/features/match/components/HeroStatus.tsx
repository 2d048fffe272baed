import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getDayKey } from '@domain/days';
import { Text } from '@ui/shared/components/Text';
import { getPhaseText } from '@ui/shared/match/matchText';
import { SeriesScore } from '@ui/shared/match/SeriesScore';
import { StatusPill } from '@ui/shared/match/StatusPill';
import type { MatchView } from '@ui/shared/match/useMatchView';
import { RevealButton } from '@ui/shared/spoilers/RevealButton';
import { spacing } from '@ui/shared/theme/tokens';
import { useIsCompact } from '@ui/shared/theme/useIsCompact';
import { useTimeFormatter } from '@ui/shared/time/useTimeFormatter';

import { Countdown } from './Countdown';

const MAX_LARGE_TIME_LENGTH = '~20:30'.length;

/** The centre of the hero: the score or the time, the status, and always the local start time. */
export function HeroStatus({ view }: { view: MatchView }): ReactElement {
  const isCompact = useIsCompact();
  const { match, title, description, reveal } = view;
  return (
    <View style={[styles.column, isCompact ? styles.compact : styles.regular]}>
      {match.isScoreHidden && (
        <View style={styles.headline}>
          <RevealButton subject={title} onPress={reveal} />
        </View>
      )}
      <View accessible role="summary" aria-label={description} style={styles.column}>
        {match.status === 'scheduled' ? <UpcomingStatus view={view} /> : <SettledStatus view={view} />}
      </View>
    </View>
  );
}

function UpcomingStatus({ view: { match, phase } }: { view: MatchView }): ReactElement {
  const { t } = useTranslation();
  const { formatTime, formatDay } = useTimeFormatter();
  const time = `${phase === 'upNext' ? '~' : ''}${formatTime(match.startTime)}`;
  return (
    <>
      <View style={styles.headline}>
        <Text variant={time.length > MAX_LARGE_TIME_LENGTH ? 'display' : 'scoreLarge'} align="center">
          {time}
        </Text>
      </View>
      <Text variant="smallStrong" align="center">
        {formatDay(match.startTime)}
      </Text>
      {phase === 'scheduled' ? (
        <Countdown startTime={match.startTime} />
      ) : (
        <Text variant="caption" color={phase === 'awaitingUpdate' ? 'warning' : 'primary'} align="center">
          {getPhaseText(t, match, phase)}
        </Text>
      )}
    </>
  );
}

function SettledStatus({ view: { match, phase } }: { view: MatchView }): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const { formatTime, formatDay, timeZone, today } = useTimeFormatter();
  const { status, startTime } = match;
  const time = formatTime(startTime);
  const dayAndTime = t('match.dayAndTime', { day: formatDay(startTime), time });
  const isCalledOff = status === 'postponed' || status === 'cancelled';
  const isLiveSinceToday = status === 'live' && getDayKey(startTime, timeZone) === today;
  return (
    <>
      {!match.isScoreHidden && (
        <View style={styles.headline}>
          {isCalledOff ? (
            <Text variant="display" color="textMuted">
              {t('common.match.vs')}
            </Text>
          ) : (
            <SeriesScore match={match} variant={isCompact ? 'scoreLarge' : 'scoreHero'} />
          )}
        </View>
      )}
      {isCalledOff || status === 'live' ? (
        <StatusPill status={status} />
      ) : (
        <Text variant="smallStrong" align="center">
          {getPhaseText(t, match, phase)}
        </Text>
      )}
      <Text variant="caption" color="textMuted" align="center" style={isCalledOff && styles.calledOff}>
        {isLiveSinceToday ? t('match.started', { time }) : dayAndTime}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center', gap: spacing.xs + 2 },
  regular: { width: 120 },
  compact: { width: '38%' },
  headline: { minHeight: 60, justifyContent: 'center', marginBottom: -spacing.xs },
  calledOff: { textDecorationLine: 'line-through' },
});
