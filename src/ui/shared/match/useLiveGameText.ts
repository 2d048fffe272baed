import { useTranslation } from 'react-i18next';

import type { ShownMatch } from '@domain/spoilers';

import { joinDetails } from '../i18n/joinDetails';
import { useClock } from '../time/useClock';
import { getLiveGameName } from './matchText';

const MINUTE_MS = 60_000;

/**
 * "Game 2 · started 14 min ago" or "Between games"; null unless the series is live and its score is shown.
 * There is no game clock, because the feed's start time includes the draft.
 */
export function useLiveGameText(match: ShownMatch): string | null {
  const { t } = useTranslation();
  const startTime = match.liveGame?.startTime;
  const minutes = useClock(now => (startTime ? Math.floor((now - Date.parse(startTime)) / MINUTE_MS) : null));
  if (match.status !== 'live' || match.isScoreHidden) return null;
  const name = getLiveGameName(t, match);
  if (minutes === null || match.isScoreDelayed) return name;
  return joinDetails(name, minutes < 1 ? t('games.justStarted') : t('games.startedMinutesAgo', { minutes }));
}
