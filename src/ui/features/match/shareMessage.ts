import { getTimezoneOffset } from 'date-fns-tz/getTimezoneOffset';
import { toZonedTime } from 'date-fns-tz/toZonedTime';
import type { TFunction } from 'i18next';

import { getDayKey } from '@domain/days';
import { getStartTime, isPostponedOrCancelled, PHASE_TRAITS, type MatchPhase } from '@domain/matchPhase';
import type { ShownMatch } from '@domain/spoilers';
import { getChannelUrl } from '@domain/twitch';
import { joinDetails } from '@ui/shared/i18n/joinDetails';
import { formatStartTime, getMatchTitle } from '@ui/shared/match/matchText';
import type { TimeFormatter } from '@ui/shared/time/timeFormatter';

/** "UTC+1", "UTC-8" or "UTC+5:30". */
function formatUtcOffset(instant: string, timeZone: string): string {
  // getTimezoneOffset reads its date as a wall-clock time in `timeZone`.
  const offsetMinutes = getTimezoneOffset(timeZone, toZonedTime(instant, timeZone)) / 60_000;
  const hours = Math.floor(Math.abs(offsetMinutes) / 60);
  const minutes = Math.abs(offsetMinutes) % 60;
  return `UTC${offsetMinutes < 0 ? '-' : '+'}${hours}${minutes === 0 ? '' : `:${minutes}`}`;
}

/** The recipient may be elsewhere and read it later, so the time has its date and UTC offset. */
function describeState(t: TFunction, formatter: TimeFormatter, match: ShownMatch, phase: MatchPhase): string {
  if (phase === 'forfeit' || isPostponedOrCancelled(phase)) return t(`match.share.${phase}`);
  const startTime = getStartTime(match);
  const day = formatter.formatLongDay(getDayKey(startTime, formatter.timeZone));
  const time = `${formatStartTime(formatter, match, phase)} (${formatUtcOffset(startTime, formatter.timeZone)})`;
  return joinDetails(
    t('match.dayAndTime', { day, time }),
    phase !== 'scheduled' && t(`common.phase.${phase}`),
  );
}

/** It has no score. */
export function getShareMessage(
  t: TFunction,
  formatter: TimeFormatter,
  match: ShownMatch,
  phase: MatchPhase,
): string {
  const channel = PHASE_TRAITS[phase].hasStream && match.twitchChannel;
  return [
    getMatchTitle(t, match),
    joinDetails(match.league.code, describeState(t, formatter, match, phase)),
    channel && getChannelUrl(channel),
  ]
    .filter(Boolean)
    .join('\n');
}
