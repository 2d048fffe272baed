import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../time.js';

export interface FeedIntervals {
  /** Between live requests while a match is live or due. */
  liveMs: number;
  /** Between live requests otherwise. */
  idleMs: number;
  /** How long after the last successful live request a live score counts as delayed. */
  maxScoreAgeMs: number;
  changesMs: number;
  /** Between full reads of the current and coming splits, brackets included. */
  reconciliationMs: number;
  rostersMs: number;
  /** Between reads of the leagues and their splits. */
  catalogMs: number;
  newsMs: number;
  imagesMs: number;
  /** Between checks for games whose statistics are due. */
  statisticsMs: number;
  /** How long no statistics are requested after a 403. */
  planCheckMs: number;
  /** Between reads of the past broadcasts of a channel with a recent match. */
  replaysMs: number;
  /** Between reads of any other channel, which find the broadcasts that Twitch has dropped. */
  idleChannelMs: number;
  /** The delay after a job's first failure. It doubles with each further failure. */
  retryMs: number;
  /** How long no request is sent after a 429 without Retry-After. */
  rateLimitPauseMs: number;
  requestTimeoutMs: number;
  /** Between attempts to take the polling lock, and between checks that it is still held. */
  lockCheckMs: number;
}

/** At most about 800 provider requests an hour, of a quota of 1,000. */
export const DEFAULT_FEED_INTERVALS: FeedIntervals = {
  liveMs: 5 * SECOND_MS,
  idleMs: MINUTE_MS,
  maxScoreAgeMs: 90 * SECOND_MS,
  changesMs: 5 * MINUTE_MS,
  reconciliationMs: HOUR_MS,
  rostersMs: HOUR_MS,
  catalogMs: 6 * HOUR_MS,
  newsMs: MINUTE_MS,
  imagesMs: 10 * SECOND_MS,
  statisticsMs: 15 * SECOND_MS,
  planCheckMs: 6 * HOUR_MS,
  replaysMs: 2 * MINUTE_MS,
  idleChannelMs: HOUR_MS,
  retryMs: 5 * SECOND_MS,
  rateLimitPauseMs: MINUTE_MS,
  requestTimeoutMs: 10 * SECOND_MS,
  lockCheckMs: 2 * SECOND_MS,
};
