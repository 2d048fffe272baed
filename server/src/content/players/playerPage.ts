import type { Queryable } from '../../db/pool.js';
import type { Page } from '../paging.js';
import { listTeamPage, type TeamPageQuery } from '../teams/queries.js';
import { listPlayersOfTeams } from './queries.js';
import type { PlayerWithTeam } from './schemas.js';

/** The players of one page of teams, so that a roster is never split between pages. */
export async function listPlayerPage(db: Queryable, query: TeamPageQuery): Promise<Page<PlayerWithTeam>> {
  const { items: teams, nextCursor } = await listTeamPage(db, query);
  const teamIds = teams.map(team => team.id);
  return { items: await listPlayersOfTeams(db, teamIds), nextCursor };
}
