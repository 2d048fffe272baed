import { buildPlayerJson, buildPlayerWithTeamJson } from '../contentJson.js';
import { selectValue, selectValues, type Queryable } from '../../db/pool.js';
import { PLAYER_ROLES, type Player, type PlayerWithTeam } from './schemas.js';

export function findPlayer(db: Queryable, id: string): Promise<PlayerWithTeam | null> {
  return selectValue(db, `select ${buildPlayerWithTeamJson('players')} from players where id = $1`, [id]);
}

/** By role; players without a role come last. */
export function listRoster(db: Queryable, teamId: string): Promise<Player[]> {
  return selectValues(
    db,
    `select ${buildPlayerJson('players')}
       from players
      where team_id = $1
      order by array_position($2, role), search_handle, id`,
    [teamId, PLAYER_ROLES],
  );
}
