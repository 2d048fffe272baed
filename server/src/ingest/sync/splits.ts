import { chunk, uniqBy } from 'es-toolkit';
import { mapSplit } from '../mapping/competitions.js';
import { PAGE_SIZE, ProviderStatusError } from '../provider/client.js';
import { findLeagueId, isPrimaryLeague, PROVIDER_LEAGUE_IDS } from '../provider/leagues.js';
import { bracketEntrySchema, leagueSchema, serieSchema } from '../provider/schemas.js';
import type { LeagueRecord, SplitRecord } from '../records.js';
import { updateLeagues, upsertSplits } from '../store/competitionQueries.js';
import { refreshCurrentSplits } from '../store/derivedData.js';
import { removeMatches, storeBracket } from '../store/matches.js';
import { withContentTransaction } from '../store/transaction.js';
import { isWithinHistory, parseRecords, type SyncContext } from './context.js';
import { syncMatches } from './matches.js';
import {
  listKnockoutStageIds,
  listOpenSplitIds,
  listPendingSplitIds,
  listSplitMatchIds,
  markSplitBackfilled,
} from './queries.js';
import { syncRosters } from './rosters.js';

/** The provider's plan can exclude brackets, and a stage can lack one. */
function ignoreMissingBracket(error: Error): unknown[] {
  if (error.cause instanceof ProviderStatusError && [403, 404].includes(error.cause.status)) return [];
  throw error;
}

async function syncBracket(context: SyncContext, stageId: string): Promise<void> {
  const records = await context.client
    .listRecords(`/tournaments/${stageId}/brackets`)
    .catch(ignoreMissingBracket);
  const entries = parseRecords(context, 'bracket entry', bracketEntrySchema, records).map(entry => ({
    id: entry.id,
    sources: entry.previous_matches.map(source => ({ matchId: source.match_id, outcome: source.type })),
  }));
  await withContentTransaction(context.pool, db => storeBracket(db, entries));
}

/**
 * Deletes the omitted matches that a request by id omits too. That request includes `controlId`, a match known
 * to exist, because a faulty provider's empty list would otherwise confirm every deletion.
 */
async function deleteConfirmedOmissions(
  context: SyncContext,
  omittedIds: string[],
  controlId: string,
): Promise<void> {
  for (const matchIds of chunk(omittedIds, PAGE_SIZE - 1)) {
    const foundIds = await syncMatches(context, { 'filter[id]': [controlId, ...matchIds].join(',') });
    if (!foundIds.has(controlId)) throw new Error(`Request by id omits the listed match ${controlId}`);
    const deletedIds = matchIds.filter(matchId => !foundIds.has(matchId));
    await withContentTransaction(context.pool, db => removeMatches(db, deletedIds));
  }
}

/** Reads all of a split's matches and brackets. Returns false when the provider lists no match for it. */
async function syncSplit(context: SyncContext, splitId: string): Promise<boolean> {
  const storedIds = await listSplitMatchIds(context.pool, splitId);
  const listedIds = await syncMatches(context, { 'filter[serie_id]': splitId });
  const [controlId] = listedIds;
  if (controlId === undefined) return false;

  const omittedIds = storedIds.filter(matchId => !listedIds.has(matchId));
  await deleteConfirmedOmissions(context, omittedIds, controlId);
  for (const stageId of await listKnockoutStageIds(context.pool, splitId))
    await syncBracket(context, stageId);
  await markSplitBackfilled(context.pool, splitId);
  return true;
}

async function syncLeagues(context: SyncContext): Promise<void> {
  const records = await context.client.listRecords('/lol/leagues', {
    'filter[id]': PROVIDER_LEAGUE_IDS.join(','),
  });
  if (records.length === 0) throw new Error('GET /lol/leagues returned an empty list');

  const now = context.clock.now();
  const leagues: LeagueRecord[] = [];
  const splits: SplitRecord[] = [];
  for (const league of parseRecords(context, 'league', leagueSchema, records)) {
    const leagueId = findLeagueId(league.id);
    if (!leagueId) continue;
    if (isPrimaryLeague(league.id))
      leagues.push({ id: leagueId, name: league.name, logoSourceUrl: league.image_url });
    splits.push(
      ...parseRecords(context, 'serie', serieSchema, league.series).map(serie => mapSplit(serie, leagueId)),
    );
  }
  const recentSplits = uniqBy(splits, split => split.id).filter(split => isWithinHistory(split, now));
  await withContentTransaction(context.pool, async db => {
    await updateLeagues(db, leagues);
    await upsertSplits(db, recentSplits);
    await refreshCurrentSplits(db, now);
  });
}

/** Reads the leagues, then backfills each split that has not been read, with the rosters of its teams. */
export async function syncCatalog(context: SyncContext): Promise<void> {
  await syncLeagues(context);
  let hasBackfilled = false;
  for (const splitId of await listPendingSplitIds(context.pool)) {
    if (await syncSplit(context, splitId)) hasBackfilled = true;
  }
  if (hasBackfilled) await syncRosters(context);
}

export async function reconcileOpenSplits(context: SyncContext): Promise<void> {
  const emptySplitIds: string[] = [];
  for (const splitId of await listOpenSplitIds(context.pool, context.clock.now())) {
    const isListed = await syncSplit(context, splitId);
    if (!isListed && (await listSplitMatchIds(context.pool, splitId)).length > 0) emptySplitIds.push(splitId);
  }
  if (emptySplitIds.length > 0) {
    throw new Error(`GET /lol/matches returned an empty list for stored splits ${emptySplitIds.join(', ')}`);
  }
}
