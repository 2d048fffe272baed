import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import type { TFunction } from 'i18next';

import { getDayKey } from '@domain/days';
import type { ShownMatch } from '@domain/spoilers';
import { joinDetails } from '@ui/shared/i18n/joinDetails';
import { getMatchTitle } from '@ui/shared/match/matchText';
import type { TimeFormatter } from '@ui/shared/time/timeFormatter';

/** The recipient may be elsewhere and read it later, so the time has its date and UTC offset. It has no score. */
export function getShareMessage(t: TFunction, formatter: TimeFormatter, match: ShownMatch): string {
  const { startTime, status, twitchChannel } = match;
  const day = formatter.formatLongDay(getDayKey(startTime, formatter.timeZone));
  const utcOffset = formatInTimeZone(new Date(startTime), formatter.timeZone, 'xxx');
  const time = `${formatter.formatTime(startTime)} (UTC${utcOffset})`;
  const isCalledOff = status === 'postponed' || status === 'cancelled';
  return [
    getMatchTitle(t, match),
    joinDetails(
      match.league.code,
      t('match.dayAndTime', { day, time }),
      isCalledOff && t(`common.phase.${status}`),
    ),
    twitchChannel && `https://www.twitch.tv/${twitchChannel}`,
  ]
    .filter(Boolean)
    .join('\n');
}
