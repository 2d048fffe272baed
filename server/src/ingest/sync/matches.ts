import { chunk } from 'es-toolkit';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '../../time.js';
import { mapMatch } from '../mapping/matches.js';
import { PAGE_SIZE, type ProviderQuery } from '../provider/client.js';
import { findLeagueId, PROVIDER_LEAGUE_IDS } from '../provider/leagues.js';
import { matchSchema } from '../provider/schemas.js';
import type { JobResult } from '../scheduler.js';
import { getLastSuccessTime } from '../status.js';
import { storeMatches } from '../store/matches.js';
import { withContentTransaction } from '../store/transaction.js';
import { getRecordId, isWithinHistory, parseRecords, type SyncContext } from './context.js';
import { listActiveMatchIds } from './queries.js';

const LIVE_WINDOW_MS = 12 * HOUR_MS;
const DUE_BEFORE_START_MS = 3 * HOUR_MS;
const DUE_AFTER_START_MS = 6 * HOUR_MS;
/** Covers the provider's indexing delay and a difference between its clock and ours. */
const CHANGES_OVERLAP_MS = 10 * MINUTE_MS;

const LEAGUE_FILTER = { 'filter[league_id]': PROVIDER_LEAGUE_IDS.join(',') };

function formatRange(from: Date, to: Date): string {
  return [from, to].map(time => time.toISOString().replace(/\.\d+Z$/, 'Z')).join(',');
}

/**
 * Returns false when a read that began later has already been stored for the match. Jobs read concurrently, and
 * the provider can change a score without changing modified_at, so a slow response could otherwise undo a newer one.
 */
function claimMatch({ readTimesByMatchId }: SyncContext, matchId: string, readTimeMs: number): boolean {
  if ((readTimesByMatchId.get(matchId) ?? 0) > readTimeMs) return false;
  readTimesByMatchId.set(matchId, readTimeMs);
  return true;
}

/** Reads and stores the matches that `query` selects. Returns the ids of all records, skipped ones included. */
export async function syncMatches(context: SyncContext, query: ProviderQuery): Promise<Set<string>> {
  const readTimeMs = performance.now();
  const records = await context.client.listRecords('/lol/matches', query);
  const now = context.clock.now();
  const bundles = parseRecords(context, 'match', matchSchema, records)
    .flatMap(match => {
      const leagueId = findLeagueId(match.league_id);
      return leagueId ? [mapMatch(match, leagueId)] : [];
    })
    .filter(bundle => isWithinHistory(bundle.split, now));
  const { untimedMatchIds } = await withContentTransaction(context.pool, db => {
    const latestBundles = bundles.filter(({ match }) => claimMatch(context, match.id, readTimeMs));
    return storeMatches(db, latestBundles, now);
  });
  for (const matchId of untimedMatchIds) context.reportSkippedRecord(`match ${matchId}`, 'no start time');
  return new Set(records.flatMap(record => getRecordId(record) ?? []));
}

/** Reads a window around now, because a match leaves the provider's running list before its final score is read. */
export async function syncLiveMatches(context: SyncContext): Promise<JobResult> {
  const { pool, clock, intervals } = context;
  const now = clock.now();
  const windowIds = await syncMatches(context, {
    ...LEAGUE_FILTER,
    'range[scheduled_at]': formatRange(
      addMilliseconds(now, -LIVE_WINDOW_MS),
      addMilliseconds(now, LIVE_WINDOW_MS),
    ),
  });

  // An active match is missing from the window when it runs very late or has been moved to another day.
  const activeIds = await listActiveMatchIds(
    pool,
    addMilliseconds(now, -DUE_AFTER_START_MS),
    addMilliseconds(now, DUE_BEFORE_START_MS),
  );
  const missingIds = activeIds.filter(matchId => !windowIds.has(matchId));
  const missingIdChunks = chunk(missingIds, PAGE_SIZE);
  for (const matchIds of missingIdChunks) await syncMatches(context, { 'filter[id]': matchIds.join(',') });

  // The delay grows with the request count, so that the hourly total stays constant.
  const requestCount = Math.max(1, Math.ceil(windowIds.size / PAGE_SIZE)) + missingIdChunks.length;
  return { nextDelayMs: activeIds.length > 0 ? intervals.liveMs * requestCount : intervals.idleMs };
}

/** Continues from the last success in the database, so that an outage or a restart loses no change. */
export async function syncChangedMatches(context: SyncContext): Promise<void> {
  const now = context.clock.now();
  const since = (await getLastSuccessTime(context.pool, 'changes')) ?? now;
  await syncMatches(context, {
    ...LEAGUE_FILTER,
    'range[modified_at]': formatRange(
      addMilliseconds(since, -CHANGES_OVERLAP_MS),
      addMilliseconds(now, CHANGES_OVERLAP_MS),
    ),
  });
}
