import { publishMessage } from '../../db/pubSub.js';
import type { Queryable } from '../../db/pool.js';
import { recordMatchEvents } from '../../notifications/events.js';
import { deduplicateById, indexById, splitIntoChunks } from '../../collections.js';
import type { MatchBundle, MatchRecord, MatchSource } from '../records.js';
import { refreshCurrentSplits, refreshHomeLeagues, refreshSplit } from './derivedData.js';
import { insertMissingRows, updateRows, upsertRows } from './rows.js';

/** Keeps a `match_changed` message under the size limit of a NOTIFY payload. */
const MATCH_IDS_PER_MESSAGE = 200;

type TimedMatch = MatchRecord & { startTime: Date };
type MatchReferences = Pick<MatchRecord, 'splitId' | 'teamAId' | 'teamBId'>;
type StoredMatch = MatchReferences &
  Pick<TimedMatch, 'id' | 'status' | 'startTime' | 'endedAt' | 'updatedAt'>;

async function listStoredMatches(db: Queryable, matchIds: string[]): Promise<StoredMatch[]> {
  const { rows } = await db.query<StoredMatch>(
    `select id, split_id as "splitId", team_a_id as "teamAId", team_b_id as "teamBId", status,
            start_time as "startTime", ended_at as "endedAt", updated_at as "updatedAt"
       from matches
      where id = any($1)`,
    [matchIds],
  );
  return rows;
}

/** Recomputes what derives from the `affected` matches, and publishes the ids of the changed ones. */
async function propagateChanges(
  db: Queryable,
  affected: MatchReferences[],
  changedIds: string[],
): Promise<void> {
  if (affected.length === 0) return;
  const publishedIds = new Set(changedIds);
  for (const splitId of new Set(affected.map(match => match.splitId))) {
    for (const matchId of await refreshSplit(db, splitId)) publishedIds.add(matchId);
  }
  const teamIds = affected.flatMap(match => [match.teamAId, match.teamBId]).filter(teamId => teamId !== null);
  await refreshHomeLeagues(db, [...new Set(teamIds)]);
  for (const matchIds of splitIntoChunks([...publishedIds], MATCH_IDS_PER_MESSAGE)) {
    await publishMessage(db, 'match_changed', JSON.stringify(matchIds));
  }
}

/** Splits and teams are only created here: their own endpoints are the source of later changes. */
async function storeReferences(
  db: Queryable,
  bundles: MatchBundle[],
): Promise<{ changedStageIds: Set<string> }> {
  await insertMissingRows(db, 'splits', deduplicateById(bundles.map(bundle => bundle.split)));
  await insertMissingRows(db, 'teams', deduplicateById(bundles.flatMap(bundle => bundle.teams)));
  const stageIds = await upsertRows(db, 'stages', deduplicateById(bundles.map(bundle => bundle.stage)));
  return { changedStageIds: new Set(stageIds) };
}

/** Ignores a match older than the stored one. Returns the ids of new matches that have no start time. */
export async function storeMatches(
  db: Queryable,
  bundles: MatchBundle[],
  now: Date,
): Promise<{ untimedMatchIds: string[] }> {
  const matchIds = bundles.map(bundle => bundle.match.id);
  const storedById = indexById(await listStoredMatches(db, matchIds));
  const accepted: (MatchBundle & { match: TimedMatch })[] = [];
  const untimedMatchIds: string[] = [];
  for (const bundle of bundles) {
    const stored = storedById.get(bundle.match.id);
    const startTime = bundle.match.startTime ?? stored?.startTime;
    if (!startTime) untimedMatchIds.push(bundle.match.id);
    else if (!stored || stored.updatedAt <= bundle.match.updatedAt) {
      accepted.push({ ...bundle, match: { ...bundle.match, startTime } });
    }
  }

  const { changedStageIds } = await storeReferences(db, accepted);
  const matches = deduplicateById<TimedMatch>(accepted.map(bundle => bundle.match));
  const writtenIds = new Set(await upsertRows(db, 'matches', matches));
  const changed = matches.filter(match => writtenIds.has(match.id) || changedStageIds.has(match.stageId));
  const previousVersions = changed.flatMap(match => storedById.get(match.id) ?? []);
  const changedIds = changed.map(match => match.id);
  await propagateChanges(db, [...changed, ...previousVersions], changedIds);
  await refreshCurrentSplits(db, now);

  const changes = changed.map(current => ({ previous: storedById.get(current.id) ?? null, current }));
  await recordMatchEvents(db, changes, now);
  return { untimedMatchIds };
}

export async function storeMatchSources(
  db: Queryable,
  rows: { id: string; sources: MatchSource[] }[],
): Promise<void> {
  const changedIds = await updateRows(db, 'matches', deduplicateById(rows));
  await propagateChanges(db, await listStoredMatches(db, changedIds), changedIds);
}

export async function deleteMatches(db: Queryable, matchIds: string[]): Promise<void> {
  const matches = await listStoredMatches(db, matchIds);
  await db.query('delete from matches where id = any($1)', [matchIds]);
  await propagateChanges(db, matches, []);
}
