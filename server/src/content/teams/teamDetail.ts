import type { Queryable } from '../../db/pool.js';
import { createNotFoundError } from '../../errors.js';
import { findLeague } from '../leagues/queries.js';
import {
  getOverdueThreshold,
  listLiveMatches,
  listMatches,
  listResults,
  listTeamForm,
} from '../matches/queries.js';
import type { Match } from '../matches/schemas.js';
import { listRelatedNews } from '../news/queries.js';
import { listRoster } from '../players/queries.js';
import { findCurrentStandingRow } from '../standings/queries.js';
import type { TeamDetail } from './detailSchemas.js';
import { findTeam } from './queries.js';

const UPCOMING_MATCH_COUNT = 10;
const RESULT_COUNT = 12;

async function listUpcomingMatches(db: Queryable, teamId: string, now: Date): Promise<Match[]> {
  const filter = { scope: { teamIds: [teamId] }, limit: UPCOMING_MATCH_COUNT };
  const lists = await Promise.all([
    listLiveMatches(db, filter),
    listMatches(db, { ...filter, statuses: ['scheduled', 'postponed'], from: getOverdueThreshold(now) }),
  ]);
  return lists.flat().slice(0, UPCOMING_MATCH_COUNT);
}

export async function loadTeamDetail(db: Queryable, id: string, now: Date): Promise<TeamDetail> {
  const team = await findTeam(db, id);
  if (!team) throw createNotFoundError('team', id);

  const [league, roster, standing, form, upcomingMatches, recentResults, news] = await Promise.all([
    team.leagueId ? findLeague(db, team.leagueId) : null,
    listRoster(db, id),
    findCurrentStandingRow(db, id),
    listTeamForm(db, id),
    listUpcomingMatches(db, id, now),
    listResults(db, { scope: { teamIds: [id] }, limit: RESULT_COUNT }),
    listRelatedNews(db, 'team', id),
  ]);
  return { ...team, league, roster, standing, form, upcomingMatches, recentResults, news };
}
