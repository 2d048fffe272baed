import type { Queryable } from '../../db/pool.js';
import type { LeagueRecord, SplitRecord, StageRecord } from '../records.js';

export async function updateLeagues(db: Queryable, leagues: LeagueRecord[]): Promise<void> {
  await db.query(
    `update leagues
        set name = incoming.name, logo_source_url = incoming."logoSourceUrl"
       from jsonb_to_recordset($1) as incoming (id text, name text, "logoSourceUrl" text)
      where leagues.id = incoming.id
        and (leagues.name, leagues.logo_source_url) is distinct from (incoming.name, incoming."logoSourceUrl")`,
    [JSON.stringify(leagues)],
  );
}

export async function insertMissingSplits(db: Queryable, splits: SplitRecord[]): Promise<void> {
  await db.query(
    `insert into splits (id, league_id, name, starts_at, ends_at, is_regular)
     select *
       from jsonb_to_recordset($1) as incoming (
              id text, "leagueId" text, name text, "startsAt" timestamptz, "endsAt" timestamptz, "isRegular" boolean)
         on conflict do nothing`,
    [JSON.stringify(splits)],
  );
}

export async function upsertSplits(db: Queryable, splits: SplitRecord[]): Promise<void> {
  await db.query(
    `insert into splits (id, league_id, name, starts_at, ends_at, is_regular)
     select *
       from jsonb_to_recordset($1) as incoming (
              id text, "leagueId" text, name text, "startsAt" timestamptz, "endsAt" timestamptz, "isRegular" boolean)
     except
     select id, league_id, name, starts_at, ends_at, is_regular
       from splits
         on conflict (id) do update
        set league_id = excluded.league_id, name = excluded.name, starts_at = excluded.starts_at,
            ends_at = excluded.ends_at, is_regular = excluded.is_regular`,
    [JSON.stringify(splits)],
  );
}

/** Returns the ids of the stages that are new or changed. */
export async function upsertStages(db: Queryable, stages: StageRecord[]): Promise<string[]> {
  const { rows } = await db.query<{ id: string }>(
    `insert into stages (id, split_id, name, kind, starts_at)
     select *
       from jsonb_to_recordset($1) as incoming (id text, "splitId" text, name text, kind text, "startsAt" timestamptz)
     except
     select id, split_id, name, kind, starts_at
       from stages
         on conflict (id) do update
        set split_id = excluded.split_id, name = excluded.name, kind = excluded.kind, starts_at = excluded.starts_at
     returning id`,
    [JSON.stringify(stages)],
  );
  return rows.map(row => row.id);
}
