import { chunk } from 'es-toolkit';
import { mapMatch } from '../mapping/matches.js';
import { PAGE_SIZE, type ProviderQuery } from '../provider/client.js';
import { findLeagueId, PROVIDER_LEAGUE_IDS } from '../provider/leagues.js';
import { matchSchema } from '../provider/schemas.js';
import type { MatchBundle } from '../records.js';
import { expireLiveMatches, removeMatches, storeMatches } from '../store/matches.js';
import { withContentTransaction } from '../store/transaction.js';
import { getRecordId, isWithinHistory, parseRecords, type SyncContext } from './context.js';
import { listControlMatchIds, listPossibleOriginalIds } from './deletionQueries.js';

const CONTROL_MATCH_COUNT = 5;
export const MATCH_IDS_PER_REQUEST = PAGE_SIZE - CONTROL_MATCH_COUNT;

interface MatchRead {
  /** The ids of all records, skipped ones included. */
  listedIds: Set<string>;
  insertedIds: string[];
  readTimeMs: number;
}

/**
 * Records the read, unless one that began later has been stored for the match. Jobs read concurrently, and the
 * provider can change a score without changing modified_at, so a slow response could otherwise undo a newer one.
 */
function acceptIfLatestRead(
  { readTimesByMatchId }: SyncContext,
  matchId: string,
  readTimeMs: number,
): boolean {
  if ((readTimesByMatchId.get(matchId) ?? 0) > readTimeMs) return false;
  readTimesByMatchId.set(matchId, readTimeMs);
  return true;
}

/** Leaves out the invalid records, and those of another league or from before the stored history. */
function mapMatchRecords(context: SyncContext, records: unknown[], now: Date): MatchBundle[] {
  return parseRecords(context, 'match', matchSchema, records)
    .flatMap(match => {
      const leagueId = findLeagueId(match.league_id);
      return leagueId ? [mapMatch(match, leagueId)] : [];
    })
    .filter(bundle => isWithinHistory(bundle.split, now));
}

async function importMatches(context: SyncContext, query: ProviderQuery): Promise<MatchRead> {
  const readTimeMs = performance.now();
  const records = await context.client.listRecords('/lol/matches', {
    'filter[league_id]': PROVIDER_LEAGUE_IDS.join(','),
    ...query,
  });
  const now = context.clock.now();
  const bundles = mapMatchRecords(context, records, now);
  const listedIds = new Set(records.flatMap(record => getRecordId(record) ?? []));
  const unusableIds = [...listedIds].filter(matchId => !bundles.some(({ match }) => match.id === matchId));

  const { insertedIds, incompleteIds } = await withContentTransaction(context.pool, async db => {
    await expireLiveMatches(db, unusableIds, now);
    const latestBundles = bundles.filter(({ match }) => acceptIfLatestRead(context, match.id, readTimeMs));
    return storeMatches(db, latestBundles, now);
  });
  for (const matchId of incompleteIds) {
    context.reportSkippedRecord(`match ${matchId}`, 'expected a start time, and a best of 1, 3 or 5');
  }
  return { listedIds, insertedIds, readTimeMs };
}

/**
 * Reads stored matches that a list has omitted, and deletes those that a request by id omits too.
 * A faulty provider's empty list proves nothing, so each request includes control matches that should exist.
 */
export async function syncOmittedMatches(context: SyncContext, omittedIds: string[]): Promise<void> {
  for (const matchIds of chunk(omittedIds, MATCH_IDS_PER_REQUEST)) {
    const controlIds = await listControlMatchIds(context.pool, omittedIds, CONTROL_MATCH_COUNT);
    const { listedIds, readTimeMs } = await importMatches(context, {
      'filter[id]': [...matchIds, ...controlIds].join(','),
    });
    const missingIds = matchIds.filter(matchId => !listedIds.has(matchId));
    if (listedIds.size === 0 || missingIds.length === 0) continue;

    await withContentTransaction(context.pool, db => {
      const deletedIds = missingIds.filter(matchId => acceptIfLatestRead(context, matchId, readTimeMs));
      return removeMatches(db, deletedIds);
    });
  }
}

/** Reads and stores the matches that `query` selects. Returns the ids of all records, skipped ones included. */
export async function syncMatches(context: SyncContext, query: ProviderQuery): Promise<Set<string>> {
  const { listedIds, insertedIds } = await importMatches(context, query);
  // A new match can be a stored one under a new id, which must not count twice.
  const originalIds = await listPossibleOriginalIds(context.pool, insertedIds);
  const omittedIds = originalIds.filter(matchId => !listedIds.has(matchId));
  await syncOmittedMatches(context, omittedIds);
  return listedIds;
}
