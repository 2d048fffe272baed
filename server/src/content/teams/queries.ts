import { buildTeamJson } from '../contentJson.js';
import { selectValue, selectValues, type Queryable } from '../../db/pool.js';
import { createPage, type Page } from '../paging.js';
import type { Team } from './schemas.js';

export function findTeam(db: Queryable, id: string): Promise<Team | null> {
  return selectValue(db, `select ${buildTeamJson('teams')} from teams where id = $1`, [id]);
}

/**
 * The teams in the table of their league's current split, or all of a league's teams while it has no table.
 * `cursor` is the id of the previous page's last team.
 */
export async function listTeamPage(
  db: Queryable,
  { league, cursor, limit }: { league?: string[]; cursor?: string; limit: number },
): Promise<Page<Team>> {
  const rows = await selectValues<Team>(
    db,
    `select ${buildTeamJson('teams')}
       from leagues
      cross join lateral (
              select *
                from teams
               where id = any (coalesce(
                       (select array_agg(team_id) from standings where split_id = leagues.current_split_id),
                       (select array_agg(id) from teams where league_id = leagues.id)))
                 and league_id = leagues.id
               order by search_name) teams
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
  return createPage(rows, limit, team => team.id);
}
