import { chunk, uniqBy } from 'es-toolkit';
import { mapSplit } from '../mapping/competitions.js';
import { PAGE_SIZE, ProviderStatusError } from '../provider/client.js';
import { findLeagueId, isPrimaryLeague, PROVIDER_LEAGUE_IDS } from '../provider/leagues.js';
import { bracketEntrySchema, leagueSchema, serieSchema } from '../provider/schemas.js';
import type { LeagueRecord, SplitRecord } from '../records.js';
import { replaceSplitWinners, updateLeagues, upsertSplits } from '../store/competitionQueries.js';
import { refreshOutdatedSplits } from '../store/derivedData.js';
import { storeBracket } from '../store/matches.js';
import { withContentTransaction } from '../store/transaction.js';
import { isWithinHistory, parseRecords, type SyncContext } from './context.js';
import { deleteSplitIfEmpty, listOmittedSplitIds } from './deletionQueries.js';
import { syncMatches, syncOmittedMatches } from './matchReads.js';
import {
  listBracketStageIds,
  listClosedMatchIds,
  listOpenSplitIds,
  listPendingSplitIds,
  listSplitMatchIds,
  markLaterSplitsOutdated,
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

/** Reads all of a split's matches and brackets. Returns false when the provider lists no match for it. */
async function syncSplit(context: SyncContext, splitId: string): Promise<boolean> {
  const storedIds = await listSplitMatchIds(context.pool, splitId);
  const listedIds = await syncMatches(context, { 'filter[serie_id]': splitId });
  const omittedIds = storedIds.filter(matchId => !listedIds.has(matchId));
  await syncOmittedMatches(context, omittedIds);
  if (listedIds.size === 0) return false;

  for (const stageId of await listBracketStageIds(context.pool, splitId)) await syncBracket(context, stageId);
  await markSplitBackfilled(context.pool, splitId);
  return true;
}

/** Deletes each split that its league no longer lists, once the provider confirms that its matches are gone too. */
async function removeOmittedSplits(context: SyncContext, listedSplits: SplitRecord[]): Promise<void> {
  const leagueIds = listedSplits.map(split => split.leagueId);
  const listedIds = listedSplits.map(split => split.id);
  for (const splitId of await listOmittedSplitIds(context.pool, leagueIds, listedIds)) {
    await syncOmittedMatches(context, await listSplitMatchIds(context.pool, splitId));
    await withContentTransaction(context.pool, db => deleteSplitIfEmpty(db, splitId));
  }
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
  const uniqueSplits = uniqBy(splits, split => split.id);
  const recentSplits = uniqueSplits.filter(split => isWithinHistory(split, now));
  await removeOmittedSplits(context, splits);
  await withContentTransaction(context.pool, async db => {
    await updateLeagues(db, leagues);
    await upsertSplits(db, recentSplits);
    await replaceSplitWinners(db, uniqueSplits);
    await refreshOutdatedSplits(db, now);
  });
}

/** Reads the matches that reconciliation no longer reads, since no list of changes includes a deleted match. */
async function syncClosedMatches(context: SyncContext): Promise<void> {
  const openSplitIds = await listOpenSplitIds(context.pool, context.clock.now());
  for (const matchIds of chunk(await listClosedMatchIds(context.pool, openSplitIds), PAGE_SIZE)) {
    const listedIds = await syncMatches(context, { 'filter[id]': matchIds.join(',') });
    const omittedIds = matchIds.filter(matchId => !listedIds.has(matchId));
    await syncOmittedMatches(context, omittedIds);
  }
}

/** Reads the leagues and the ended splits, then backfills each unread split, with the rosters of its teams. */
export async function syncCatalog(context: SyncContext): Promise<void> {
  await syncLeagues(context);
  await syncClosedMatches(context);
  let hasBackfilled = false;
  for (const splitId of await listPendingSplitIds(context.pool)) {
    if (!(await syncSplit(context, splitId))) continue;
    await markLaterSplitsOutdated(context.pool, splitId);
    hasBackfilled = true;
  }
  if (!hasBackfilled) return;
  await withContentTransaction(context.pool, db => refreshOutdatedSplits(db, context.clock.now()));
  await syncRosters(context);
}

export async function reconcileOpenSplits(context: SyncContext): Promise<void> {
  const emptySplitIds: string[] = [];
  for (const splitId of await listOpenSplitIds(context.pool, context.clock.now())) {
    if (!(await syncSplit(context, splitId))) emptySplitIds.push(splitId);
  }
  for (const splitId of emptySplitIds) {
    if ((await listSplitMatchIds(context.pool, splitId)).length > 0) {
      throw new Error(`GET /lol/matches returned an empty list for the stored split ${splitId}`);
    }
  }
  // An empty split may have been deleted, which only its league's record shows.
  if (emptySplitIds.length > 0) await syncLeagues(context);
}
