import { addMilliseconds, HOUR_MS, MINUTE_MS } from '../../time.js';
import { PAGE_SIZE } from '../provider/client.js';
import type { JobResult } from '../../jobs/runner.js';
import { getLastSuccessTime } from '../status.js';
import type { SyncContext } from './context.js';
import { MATCH_IDS_PER_REQUEST, syncMatches, syncOmittedMatches } from './matchReads.js';
import { listActiveMatchIds } from './queries.js';

const LIVE_WINDOW_MS = 12 * HOUR_MS;
const DUE_BEFORE_START_MS = 3 * HOUR_MS;
const DUE_AFTER_START_MS = 6 * HOUR_MS;
/** Covers the provider's indexing delay and a difference between its clock and ours. */
const CHANGES_OVERLAP_MS = 10 * MINUTE_MS;

function formatRange(from: Date, to: Date): string {
  return [from, to].map(time => time.toISOString().replace(/\.\d+Z$/, 'Z')).join(',');
}

/** Reads a window around now, because a match leaves the provider's running list before its final score is read. */
export async function syncLiveMatches(context: SyncContext): Promise<JobResult> {
  const { pool, clock, intervals } = context;
  const now = clock.now();
  const windowIds = await syncMatches(context, {
    'range[scheduled_at]': formatRange(
      addMilliseconds(now, -LIVE_WINDOW_MS),
      addMilliseconds(now, LIVE_WINDOW_MS),
    ),
  });

  // An active match is missing from the window when it runs very late, has moved to another day or is deleted.
  const activeIds = await listActiveMatchIds(
    pool,
    addMilliseconds(now, -DUE_AFTER_START_MS),
    addMilliseconds(now, DUE_BEFORE_START_MS),
  );
  const missingIds = activeIds.filter(matchId => !windowIds.has(matchId));
  await syncOmittedMatches(context, missingIds);

  // The delay grows with the request count, so that the hourly total stays constant.
  const requestCount =
    Math.max(1, Math.ceil(windowIds.size / PAGE_SIZE)) + Math.ceil(missingIds.length / MATCH_IDS_PER_REQUEST);
  return { nextDelayMs: activeIds.length > 0 ? intervals.liveMs * requestCount : intervals.idleMs };
}

/** Continues from the last success in the database, so that an outage or a restart loses no change. */
export async function syncChangedMatches(context: SyncContext): Promise<void> {
  const now = context.clock.now();
  const since = (await getLastSuccessTime(context.pool, 'changes')) ?? now;
  await syncMatches(context, {
    'range[modified_at]': formatRange(
      addMilliseconds(since, -CHANGES_OVERLAP_MS),
      addMilliseconds(now, CHANGES_OVERLAP_MS),
    ),
  });
}
