import type { Queryable } from '../../db/pool.js';
import { PLAYER_ROLES, type Player, type PlayerWithTeam } from './schemas.js';

export async function findPlayer(db: Queryable, id: string): Promise<PlayerWithTeam | null> {
  const { rows } = await db.query<{ player: PlayerWithTeam }>(
    `select build_player_with_team_json(players) as player
       from players
      where id = $1`,
    [id],
  );
  return rows[0]?.player ?? null;
}

/** By role; players without a role come last. */
export async function listRoster(db: Queryable, teamId: string): Promise<Player[]> {
  const { rows } = await db.query<{ player: Player }>(
    `select build_player_json(players) as player
       from players
      where team_id = $1
      order by array_position($2, role), search_handle, id`,
    [teamId, PLAYER_ROLES],
  );
  return rows.map(row => row.player);
}
