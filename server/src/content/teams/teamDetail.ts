import type { Queryable } from '../../db/pool.js';
import { createNotFoundError } from '../../errors.js';
import { findLeague } from '../leagues/queries.js';
import { listTeamResultPage } from '../matches/matchPage.js';
import { listResults, listTeamForm } from '../matches/queries.js';
import type { Match } from '../matches/schemas.js';
import { listUpcomingPage } from '../matches/upcomingMatches.js';
import { listRelatedNews } from '../news/queries.js';
import type { Page } from '../paging.js';
import { listRoster } from '../players/queries.js';
import { findCurrentStandingRow } from '../standings/queries.js';
import { loadTeamStatistics } from '../statistics/teamStatistics.js';
import type { TeamDetail, TeamMatchQuery } from './detailSchemas.js';
import { findTeam, listTitles } from './queries.js';

const UPCOMING_MATCH_COUNT = 10;
const RESULT_COUNT = 12;

export async function loadTeamDetail(
  db: Queryable,
  id: string,
  splitId: string | undefined,
  now: Date,
): Promise<TeamDetail> {
  const team = await findTeam(db, id);
  if (!team) throw createNotFoundError('team', id);

  const [league, roster, standing, form, titles, upcoming, results, statistics, news] = await Promise.all([
    team.leagueId ? findLeague(db, team.leagueId) : null,
    listRoster(db, id),
    findCurrentStandingRow(db, id),
    listTeamForm(db, id),
    listTitles(db, id),
    listUpcomingPage(db, { teamId: id, limit: UPCOMING_MATCH_COUNT }, now),
    listResults(db, RESULT_COUNT, { teamIds: [id], leagueIds: [] }),
    loadTeamStatistics(db, id, splitId),
    listRelatedNews(db, { teamIds: [id] }),
  ]);
  return {
    ...team,
    league,
    roster,
    standing,
    form,
    titles,
    upcomingMatches: upcoming.items.slice(0, UPCOMING_MATCH_COUNT),
    recentResults: results,
    statistics,
    news,
  };
}

export async function loadTeamMatchPage(
  db: Queryable,
  id: string,
  { list, ...page }: TeamMatchQuery,
  now: Date,
): Promise<Page<Match>> {
  if (!(await findTeam(db, id))) throw createNotFoundError('team', id);
  return list === 'results'
    ? listTeamResultPage(db, id, page)
    : listUpcomingPage(db, { ...page, teamId: id }, now);
}
