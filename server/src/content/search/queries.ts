import { buildPlayerWithTeamJson, buildTeamJson } from '../contentJson.js';
import type { Queryable } from '../../db/pool.js';
import type { PlayerWithTeam } from '../players/schemas.js';
import type { Team } from '../teams/schemas.js';
import type { SearchResults } from './schemas.js';

const MAX_RESULT_COUNT = 30;
const TERM = 'normalize_search_text($1)';
/** Narrows the candidates through an index. Normalising can shorten a term until it has no bigram. */
const HAS_BIGRAMS = `search_bigrams @> list_bigrams(${TERM}) and char_length(${TERM}) >= 2`;

/** Lower is better: equal, prefix, prefix of a later word, substring. Null when `column` lacks the term. */
function rankColumn(column: string): string {
  return `case when ${column} = ${TERM} then 0
               when starts_with(${column}, ${TERM}) then 1
               when strpos(${column}, ' ' || ${TERM}) > 0 then 2
               when strpos(${column}, ${TERM}) > 0 then 3
          end`;
}

export async function searchTeamsAndPlayers(db: Queryable, text: string): Promise<SearchResults> {
  const { rows } = await db.query<{ team: Team | null; player: PlayerWithTeam | null }>(
    `select (select ${buildTeamJson('teams')} from teams where id = hits.team_id) as team,
            (select ${buildPlayerWithTeamJson('players')} from players where id = hits.player_id) as player
       from (select id as team_id, null as player_id, search_name as name, league_id is null as is_unattached,
                    least(${rankColumn('search_name')}, ${rankColumn('search_code')}) as rank
               from teams
              where ${HAS_BIGRAMS}
              union all
             select null, id, search_handle, team_id is null, ${rankColumn('search_handle')}
               from players
              where ${HAS_BIGRAMS}) hits
      where rank is not null
      order by rank, team_id is null, is_unattached, name, team_id, player_id
      limit ${MAX_RESULT_COUNT}`,
    [text],
  );
  return { teams: rows.flatMap(row => row.team ?? []), players: rows.flatMap(row => row.player ?? []) };
}
