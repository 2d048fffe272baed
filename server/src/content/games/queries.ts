import type { Queryable } from '../../db/pool.js';
import { PLAYER_ROLES } from '../players/schemas.js';
import type { GameTeam, TimedGame } from './schemas.js';

/** The teams are null for a game without statistics. */
export type StoredGame = TimedGame & { teamA: GameTeam | null; teamB: GameTeam | null };

export async function listGames(db: Queryable, matchId: string): Promise<StoredGame[]> {
  const { rows } = await db.query<StoredGame>(
    `select games.number,
            games.winner_team_id as "winnerTeamId",
            games.status,
            format_timestamp(games.start_time) as "startTime",
            games.length_seconds as "lengthSeconds",
            build_game_team_json(team_a, $2) as "teamA",
            build_game_team_json(team_b, $2) as "teamB"
       from games
       join matches on matches.id = games.match_id
       left join game_teams as team_a
              on (team_a.match_id, team_a.game_number, team_a.team_id) = (matches.id, games.number, team_a_id)
             and games.status = 'completed'
       left join game_teams as team_b
              on (team_b.match_id, team_b.game_number, team_b.team_id) = (matches.id, games.number, team_b_id)
             and games.status = 'completed'
      where games.match_id = $1
      order by games.number`,
    [matchId, PLAYER_ROLES],
  );
  return rows;
}
