import type { Queryable } from '../../db/pool.js';
import type { PlayerRecord, TeamRecord } from '../records.js';

export type Membership = Pick<PlayerRecord, 'id' | 'teamId'>;

export async function insertMissingTeams(db: Queryable, teams: TeamRecord[]): Promise<void> {
  await db.query(
    `insert into teams (id, name, code, logo_source_url)
     select *
       from jsonb_to_recordset($1) as incoming (id text, name text, code text, "logoSourceUrl" text)
         on conflict do nothing`,
    [JSON.stringify(teams)],
  );
}

export async function updateTeams(db: Queryable, teams: TeamRecord[]): Promise<void> {
  await db.query(
    `update teams
        set name = incoming.name, code = incoming.code, logo_source_url = incoming."logoSourceUrl"
       from jsonb_to_recordset($1) as incoming (id text, name text, code text, "logoSourceUrl" text)
      where teams.id = incoming.id
        and (teams.name, teams.code, teams.logo_source_url)
            is distinct from (incoming.name, incoming.code, incoming."logoSourceUrl")`,
    [JSON.stringify(teams)],
  );
}

export async function upsertPlayers(db: Queryable, players: PlayerRecord[]): Promise<void> {
  await db.query(
    `insert into players (id, handle, role, team_id, nationality, photo_source_url, full_name, birth_date, estimated_age)
     select *
       from jsonb_to_recordset($1) as incoming (
              id text, handle text, role text, "teamId" text, nationality text, "photoSourceUrl" text,
              "fullName" text, "birthDate" date, "estimatedAge" smallint)
     except
     select id, handle, role, team_id, nationality, photo_source_url, full_name, birth_date, estimated_age
       from players
         on conflict (id) do update
        set handle = excluded.handle, role = excluded.role, team_id = excluded.team_id,
            nationality = excluded.nationality, photo_source_url = excluded.photo_source_url,
            full_name = excluded.full_name, birth_date = excluded.birth_date, estimated_age = excluded.estimated_age`,
    [JSON.stringify(players)],
  );
}

export async function listMemberships(db: Queryable): Promise<Membership[]> {
  const { rows } = await db.query<Membership>('select id, team_id as "teamId" from players');
  return rows;
}

export async function updateMemberships(db: Queryable, memberships: Membership[]): Promise<void> {
  await db.query(
    `update players
        set team_id = incoming."teamId"
       from jsonb_to_recordset($1) as incoming (id text, "teamId" text)
      where players.id = incoming.id and players.team_id is distinct from incoming."teamId"`,
    [JSON.stringify(memberships)],
  );
}
