import type { Queryable } from '../../db/pool.js';
import { PLAYER_ROLES, type Player, type PlayerWithTeam } from './schemas.js';

export async function findPlayer(
  db: Queryable,
  id: string,
  now: Date,
): Promise<(PlayerWithTeam & { age: number | null }) | undefined> {
  const { rows } = await db.query<{ player: PlayerWithTeam; age: number | null }>(
    `select build_player_with_team_json(players) as player,
            coalesce(extract(year from age($2::timestamptz at time zone 'UTC', birth_date)), estimated_age)::int as age
       from players
      where id = $1`,
    [id, now],
  );
  return rows.map(({ player, age }) => ({ ...player, age }))[0];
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

/** In the order of `teamIds`, then by role. */
export async function listPlayersOfTeams(db: Queryable, teamIds: string[]): Promise<PlayerWithTeam[]> {
  const { rows } = await db.query<{ player: PlayerWithTeam }>(
    `select build_player_with_team_json(players) as player
       from players
      where team_id = any ($1)
      order by array_position($1, team_id), array_position($2, role), search_handle, id`,
    [teamIds, PLAYER_ROLES],
  );
  return rows.map(row => row.player);
}
