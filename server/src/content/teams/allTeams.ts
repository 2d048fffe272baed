import type { Queryable } from '../../db/pool.js';
import { createPage, type Page } from '../paging.js';
import type { Team } from './schemas.js';

/** Every team with a match, in one of `league` if given, by name. `cursor` is the id of the previous page's last. */
export async function listAllTeamsPage(
  db: Queryable,
  { league, cursor, limit }: { league?: string[]; cursor?: string; limit: number },
): Promise<Page<Team>> {
  const { rows } = await db.query<{ team: Team }>(
    `select build_team_json(teams) as team
       from teams
      where exists (select
                      from matches
                     where (team_a_id = teams.id or team_b_id = teams.id)
                       and ($1::text[] is null or matches.league_id = any ($1)))
        and ($2::text is null or (search_name, id) > (select search_name, id from teams where id = $2))
      order by search_name, id
      limit $3`,
    [league, cursor, limit + 1],
  );
  const teams = rows.map(row => row.team);
  return createPage(teams, limit, team => team.id);
}
