import type { Queryable } from '../../db/pool.js';
import type { BestOf, MatchRecord, MatchSource } from '../records.js';

export type CompleteMatch = MatchRecord & { startTime: Date; bestOf: BestOf };

export type StoredMatch = Pick<
  CompleteMatch,
  | 'id'
  | 'splitId'
  | 'teamAId'
  | 'teamBId'
  | 'bestOf'
  | 'status'
  | 'scoreA'
  | 'scoreB'
  | 'startTime'
  | 'endedAt'
  | 'updatedAt'
>;

export interface BracketEntry {
  id: string;
  sources: MatchSource[];
}

export async function listStoredMatches(db: Queryable, matchIds: string[]): Promise<StoredMatch[]> {
  const { rows } = await db.query<StoredMatch>(
    `select id, split_id as "splitId", team_a_id as "teamAId", team_b_id as "teamBId", best_of as "bestOf", status,
            score_a as "scoreA", score_b as "scoreB", start_time as "startTime", ended_at as "endedAt",
            updated_at as "updatedAt"
       from matches
      where id = any($1)`,
    [matchIds],
  );
  return rows;
}

/** Returns the ids of the matches that are new or changed. */
export async function upsertMatches(db: Queryable, matches: CompleteMatch[]): Promise<string[]> {
  const { rows } = await db.query<{ id: string }>(
    `insert into matches (
              id, league_id, split_id, stage_id, round,
              team_a_id, team_b_id, start_time, started_at, ended_at,
              best_of, status, score_a, score_b, games, patch, streams,
              twitch_channel, is_forfeit, is_tiebreaker, updated_at)
     select *
       from jsonb_to_recordset($1) as incoming (
              id text, "leagueId" text, "splitId" text, "stageId" text, round text,
              "teamAId" text, "teamBId" text, "startTime" timestamptz, "startedAt" timestamptz, "endedAt" timestamptz,
              "bestOf" smallint, status text, "scoreA" smallint, "scoreB" smallint, games jsonb, patch text, streams jsonb,
              "twitchChannel" text, "isForfeit" boolean, "isTiebreaker" boolean, "updatedAt" timestamptz)
     except
     select id, league_id, split_id, stage_id, round,
            team_a_id, team_b_id, start_time, started_at, ended_at,
            best_of, status, score_a, score_b, games, patch, streams,
            twitch_channel, is_forfeit, is_tiebreaker, updated_at
       from matches
      where id = any($2)
         on conflict (id) do update
        set league_id = excluded.league_id,
            split_id = excluded.split_id,
            stage_id = excluded.stage_id,
            round = excluded.round,
            team_a_id = excluded.team_a_id,
            team_b_id = excluded.team_b_id,
            start_time = excluded.start_time,
            started_at = excluded.started_at,
            ended_at = excluded.ended_at,
            best_of = excluded.best_of,
            status = excluded.status,
            score_a = excluded.score_a,
            score_b = excluded.score_b,
            games = excluded.games,
            patch = excluded.patch,
            streams = excluded.streams,
            twitch_channel = excluded.twitch_channel,
            is_forfeit = excluded.is_forfeit,
            is_tiebreaker = excluded.is_tiebreaker,
            updated_at = excluded.updated_at
     returning id`,
    [JSON.stringify(matches), matches.map(match => match.id)],
  );
  return rows.map(row => row.id);
}

/** Returns the ids of the matches that changed. */
export async function updateMatchSources(db: Queryable, entries: BracketEntry[]): Promise<string[]> {
  const { rows } = await db.query<{ id: string }>(
    `update matches
        set sources = incoming.sources
       from jsonb_to_recordset($1) as incoming (id text, sources jsonb)
      where matches.id = incoming.id and matches.sources <> incoming.sources
     returning matches.id`,
    [JSON.stringify(entries)],
  );
  return rows.map(row => row.id);
}

/** Returns the ids of the matches that were live and began before `startedBefore`, which are now scheduled. */
export async function resetLiveMatches(
  db: Queryable,
  matchIds: string[],
  startedBefore: Date,
): Promise<string[]> {
  const { rows } = await db.query<{ id: string }>(
    `update matches
        set status = 'scheduled'
      where id = any($1) and status = 'live' and start_time < $2
     returning id`,
    [matchIds, startedBefore],
  );
  return rows.map(row => row.id);
}

/** Returns the ids of the live matches that changed. */
export async function updateScoreDelays(db: Queryable, isDelayed: boolean): Promise<string[]> {
  const { rows } = await db.query<{ id: string }>(
    `update matches
        set is_score_delayed = $1
      where status = 'live' and is_score_delayed <> $1
     returning id`,
    [isDelayed],
  );
  return rows.map(row => row.id);
}

export async function deleteEmptyStages(db: Queryable): Promise<void> {
  await db.query('delete from stages where not exists (select from matches where stage_id = stages.id)');
}

export async function deleteMatches(db: Queryable, matchIds: string[]): Promise<void> {
  await db.query('delete from matches where id = any($1)', [matchIds]);
}
