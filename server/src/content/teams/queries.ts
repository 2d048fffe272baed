import type { Queryable } from '../../db/pool.js';
import { createPage, type Page } from '../paging.js';
import type { Title } from './detailSchemas.js';
import type { Team } from './schemas.js';

export interface TeamPageQuery {
  league?: string[];
  cursor?: string;
  limit: number;
}

export async function findTeam(db: Queryable, id: string): Promise<Team | null> {
  const { rows } = await db.query<{ team: Team }>(
    `select build_team_json(teams) as team
       from teams
      where id = $1`,
    [id],
  );
  return rows[0]?.team ?? null;
}

/**
 * The teams in the table of their league's current split, or all of a league's teams while it has no table.
 * `cursor` is the id of the previous page's last team.
 */
export async function listTeamPage(
  db: Queryable,
  { league, cursor, limit }: TeamPageQuery,
): Promise<Page<Team>> {
  const { rows } = await db.query<{ team: Team }>(
    `select build_team_json(teams) as team
       from leagues
      cross join lateral (
              select *
                from teams
               where league_id = leagues.id
                 and id = any (coalesce(
                       (select array_agg(team_id) from standing_rows where split_id = leagues.current_split_id),
                       (select array_agg(id) from teams where league_id = leagues.id)))
               order by search_name, id) as teams
      where leagues.kind = 'regional'
        and ($1::text[] is null or leagues.id = any ($1))
        and ($2::text is null or (leagues.position, teams.search_name, teams.id) > (
              select leagues.position, teams.search_name, teams.id
                from teams
                join leagues on leagues.id = teams.league_id
               where teams.id = $2))
      order by leagues.position, teams.search_name, teams.id
      limit $3`,
    [league, cursor, limit + 1],
  );
  const teams = rows.map(row => row.team);
  return createPage(teams, limit, team => team.id);
}

/** Newest first. A promotion or a qualifier gives no title. */
export async function listTitles(db: Queryable, teamId: string): Promise<Title[]> {
  const { rows } = await db.query<Title>(
    `select split_id as "splitId",
            split_name as "splitName",
            (select build_league_summary_json(leagues) from leagues where id = league_id) as league,
            exists (select from matches where split_id = split_champions.split_id) as "hasMatches"
       from split_champions
      where team_id = $1 and is_regular
      order by starts_at desc nulls last, split_id desc`,
    [teamId],
  );
  return rows;
}
