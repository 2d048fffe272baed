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
            ends_at = excluded.ends_at, is_regular = excluded.is_regular, is_outdated = true`,
    [JSON.stringify(splits)],
  );
}

/** Stores the winner of each of `splits` that has one, and deletes that of the others. A change outdates the split. */
export async function replaceSplitWinners(db: Queryable, splits: SplitRecord[]): Promise<void> {
  await db.query(
    `with incoming as (
            select *
              from jsonb_to_recordset($1) as split (
                     id text, "leagueId" text, name text, "startsAt" timestamptz, "isRegular" boolean,
                     "winnerTeamId" text)),
          outdated as (
            update splits
               set is_outdated = true
              from incoming
              left join split_winners on split_winners.split_id = incoming.id
             where splits.id = incoming.id and split_winners.team_id is distinct from incoming."winnerTeamId"),
          deleted as (
            delete from split_winners
             where split_id in (select id from incoming where "winnerTeamId" is null))
     insert into split_winners (split_id, league_id, split_name, starts_at, is_regular, team_id)
     select * from incoming where "winnerTeamId" is not null
     except
     select split_id, league_id, split_name, starts_at, is_regular, team_id
       from split_winners
         on conflict (split_id) do update
        set league_id = excluded.league_id, split_name = excluded.split_name, starts_at = excluded.starts_at,
            is_regular = excluded.is_regular, team_id = excluded.team_id`,
    [JSON.stringify(splits)],
  );
}

/** Returns the ids of the stages that are new or changed. */
export async function upsertStages(db: Queryable, stages: StageRecord[]): Promise<string[]> {
  const { rows } = await db.query<{ id: string }>(
    `insert into stages (id, split_id, name, has_bracket, starts_at, ends_at)
     select *
       from jsonb_to_recordset($1) as incoming (
              id text, "splitId" text, name text, "hasBracket" boolean, "startsAt" timestamptz, "endsAt" timestamptz)
     except
     select id, split_id, name, has_bracket, starts_at, ends_at
       from stages
         on conflict (id) do update
        set split_id = excluded.split_id, name = excluded.name, has_bracket = excluded.has_bracket,
            starts_at = excluded.starts_at, ends_at = excluded.ends_at
     returning id`,
    [JSON.stringify(stages)],
  );
  return rows.map(row => row.id);
}
