import { keyBy, uniq, uniqBy } from 'es-toolkit';
import { announceMatches } from '../../content/matches/announcements.js';
import type { Queryable } from '../../db/pool.js';
import { announceFollowChange } from '../../follows/announcement.js';
import { insertOrphanedReminders, restoreOrphanedReminders } from '../../follows/reminders/orphans.js';
import { recordMatchEvents } from '../../notifications/matchEvents.js';
import { requestStartAlertCheck } from '../../notifications/fanOut.js';
import { addMilliseconds, HOUR_MS } from '../../time.js';
import type { MatchBundle } from '../records.js';
import { insertMissingSplits, upsertStages } from './competitionQueries.js';
import { refreshCurrentSplits, refreshHomeLeagues, refreshSplit } from './derivedData.js';
import {
  deleteEmptyStages,
  deleteMatches,
  listStoredMatches,
  resetLiveMatches,
  updateMatchSources,
  updateScoreDelays,
  upsertMatches,
  type BracketEntry,
  type StoredMatch,
} from './matchQueries.js';
import { mergeBundles } from './matchVersions.js';
import { insertMissingTeams } from './teamQueries.js';

const MAX_SERIES_DURATION_MS = 12 * HOUR_MS;

/** Recomputes what derives from the `affected` matches, and publishes the ids of the changed ones. */
async function propagateChanges(db: Queryable, affected: StoredMatch[], changedIds: string[]): Promise<void> {
  if (affected.length === 0) return;
  const publishedIds = [...changedIds];
  for (const splitId of uniq(affected.map(match => match.splitId))) {
    publishedIds.push(...(await refreshSplit(db, splitId)));
  }
  const teamIds = affected.flatMap(match => [match.teamAId, match.teamBId]).filter(teamId => teamId !== null);
  await refreshHomeLeagues(db, uniq(teamIds));
  await announceMatches(db, 'match_changed', uniq(publishedIds));
}

/** Splits and teams are only created here: their own endpoints are the source of later changes. */
async function storeReferences(
  db: Queryable,
  bundles: MatchBundle[],
): Promise<{ changedStageIds: string[] }> {
  const getId = (record: { id: string }): string => record.id;
  const splits = bundles.map(bundle => bundle.split);
  const teams = bundles.flatMap(bundle => bundle.teams);
  const stages = bundles.map(bundle => bundle.stage);
  await insertMissingSplits(db, uniqBy(splits, getId));
  await insertMissingTeams(db, uniqBy(teams, getId));
  return { changedStageIds: await upsertStages(db, uniqBy(stages, getId)) };
}

async function restoreReminders(db: Queryable): Promise<void> {
  for (const userId of await restoreOrphanedReminders(db)) {
    await requestStartAlertCheck(db, userId);
    await announceFollowChange(db, { userId });
  }
}

/** Writes the matches that differ from the stored ones, with their derived data and notification events. */
export async function storeMatches(
  db: Queryable,
  bundles: MatchBundle[],
  now: Date,
): Promise<{ insertedIds: string[]; incompleteIds: string[] }> {
  const matchIds = bundles.map(bundle => bundle.match.id);
  const storedById = keyBy(await listStoredMatches(db, matchIds), match => match.id);
  const { accepted, incompleteIds } = mergeBundles(bundles, storedById, now);

  const { changedStageIds } = await storeReferences(db, accepted);
  const matches = accepted.map(bundle => bundle.match);
  const writtenIds = new Set(await upsertMatches(db, matches));
  // A match's record includes its stage, so a changed stage changes its matches.
  const changed = matches.filter(
    match => writtenIds.has(match.id) || changedStageIds.includes(match.stageId),
  );
  const previousVersions = changed.flatMap(match => storedById[match.id] ?? []);
  const changedIds = changed.map(match => match.id);
  // A match can leave a split or a team, so those of its previous version are recomputed too.
  await propagateChanges(db, [...changed, ...previousVersions], changedIds);
  await refreshCurrentSplits(db, now);

  const changes = changed.map(current => ({ previous: storedById[current.id] ?? null, current }));
  await recordMatchEvents(db, changes, now);

  const insertedIds = changedIds.filter(matchId => !storedById[matchId]);
  if (insertedIds.length > 0) await restoreReminders(db);
  return { insertedIds, incompleteIds };
}

/** A live match whose record has become unusable cannot end, so in time it is shown as awaiting an update. */
export async function expireLiveMatches(db: Queryable, unusableIds: string[], now: Date): Promise<void> {
  if (unusableIds.length === 0) return;
  const changedIds = await resetLiveMatches(db, unusableIds, addMilliseconds(now, -MAX_SERIES_DURATION_MS));
  await propagateChanges(db, await listStoredMatches(db, changedIds), changedIds);
}

export async function storeScoreDelay(db: Queryable, isDelayed: boolean): Promise<void> {
  await announceMatches(db, 'match_changed', await updateScoreDelays(db, isDelayed));
}

export async function storeBracket(db: Queryable, entries: BracketEntry[]): Promise<void> {
  const changedIds = await updateMatchSources(db, entries);
  await propagateChanges(db, await listStoredMatches(db, changedIds), changedIds);
}

export async function removeMatches(db: Queryable, matchIds: string[]): Promise<void> {
  const matches = await listStoredMatches(db, matchIds);
  await insertOrphanedReminders(db, matchIds);
  await deleteMatches(db, matchIds);
  await deleteEmptyStages(db);
  await restoreReminders(db);
  await propagateChanges(db, matches, []);
  const deletedIds = matches.map(match => match.id);
  await announceMatches(db, 'match_deleted', deletedIds);
}
