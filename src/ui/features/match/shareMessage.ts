import { getTimezoneOffset } from 'date-fns-tz/getTimezoneOffset';
import { toZonedTime } from 'date-fns-tz/toZonedTime';
import type { TFunction } from 'i18next';

import { getDayKey } from '@domain/days';
import { isPostponedOrCancelled } from '@domain/matchPhase';
import type { ShownMatch } from '@domain/spoilers';
import { getTwitchUrls } from '@domain/twitch';
import { joinDetails } from '@ui/shared/i18n/joinDetails';
import { getMatchTitle } from '@ui/shared/match/matchText';
import type { TimeFormatter } from '@ui/shared/time/timeFormatter';

/** "UTC+1", "UTC-8" or "UTC+5:30". */
function formatUtcOffset(instant: string, timeZone: string): string {
  // getTimezoneOffset reads its date as a wall-clock time in `timeZone`.
  const offsetMinutes = getTimezoneOffset(timeZone, toZonedTime(instant, timeZone)) / 60_000;
  const hours = Math.floor(Math.abs(offsetMinutes) / 60);
  const minutes = Math.abs(offsetMinutes) % 60;
  return `UTC${offsetMinutes < 0 ? '-' : '+'}${hours}${minutes === 0 ? '' : `:${minutes}`}`;
}

/** The recipient may be elsewhere and read it later, so the time has its date and UTC offset. It has no score. */
export function getShareMessage(t: TFunction, formatter: TimeFormatter, match: ShownMatch): string {
  const { startTime, status, twitchChannel } = match;
  const day = formatter.formatLongDay(getDayKey(startTime, formatter.timeZone));
  const time = `${formatter.formatTime(startTime)} (${formatUtcOffset(startTime, formatter.timeZone)})`;
  return [
    getMatchTitle(t, match),
    joinDetails(
      match.league.code,
      t('match.dayAndTime', { day, time }),
      isPostponedOrCancelled(status) && t(`common.phase.${status}`),
    ),
    twitchChannel && getTwitchUrls(twitchChannel).websiteUrl,
  ]
    .filter(Boolean)
    .join('\n');
}
