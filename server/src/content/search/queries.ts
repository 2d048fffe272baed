import type { Queryable } from '../../db/pool.js';
import type { League } from '../leagues/schemas.js';
import type { PlayerWithTeam } from '../players/schemas.js';
import type { Team } from '../teams/schemas.js';
import type { SearchResults } from './schemas.js';

const MAX_RESULT_COUNT = 30;

/** Bigrams narrow the candidates through an index. Normalising can shorten a term until it has none. */
async function searchTeamsAndPlayers(db: Queryable, text: string): Promise<Omit<SearchResults, 'leagues'>> {
  const { rows } = await db.query<{ team: Team | null; player: PlayerWithTeam | null }>(
    `with hits as (
       select id as team_id, null as player_id, search_name as name, league_id is null as is_unattached,
              least(rank_search_hit(search_name, term), rank_search_hit(search_code, term)) as rank
         from teams, normalize_search_text($1) as term
        where search_bigrams @> list_bigrams(term) and char_length(term) >= 2
        union all
       select null, id, search_handle, team_id is null,
              least(rank_search_hit(search_handle, term), rank_search_hit(search_full_name, term) + 1)
         from players, normalize_search_text($1) as term
        where (search_bigrams @> list_bigrams(term) or full_name_bigrams @> list_bigrams(term))
          and char_length(term) >= 2)
     select (select build_team_json(teams) from teams where id = hits.team_id) as team,
            (select build_player_with_team_json(players) from players where id = hits.player_id) as player
       from hits
      where rank is not null
      order by rank, team_id is null, is_unattached, name, team_id, player_id
      limit $2`,
    [text, MAX_RESULT_COUNT],
  );
  return { teams: rows.flatMap(row => row.team ?? []), players: rows.flatMap(row => row.player ?? []) };
}

/** Only the start of a word counts, since most pairs of letters occur inside some league's name. */
async function searchLeagues(db: Queryable, text: string): Promise<League[]> {
  const { rows } = await db.query<{ league: League }>(
    `select build_league_json(leagues) as league
       from leagues, normalize_search_text($1) as term
      where char_length(term) >= 2
        and strpos(normalize_search_text(concat_ws(' ', '', code, name, replace(name, '-', ' '))), ' ' || term) > 0
      order by position`,
    [text],
  );
  return rows.map(row => row.league);
}

export async function searchContent(db: Queryable, text: string): Promise<SearchResults> {
  const [leagues, teamsAndPlayers] = await Promise.all([
    searchLeagues(db, text),
    searchTeamsAndPlayers(db, text),
  ]);
  return { leagues, ...teamsAndPlayers };
}
