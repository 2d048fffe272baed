import type { Queryable } from '../../db/pool.js';
import { createNotFoundError } from '../../errors.js';
import { findLeague } from '../leagues/queries.js';
import { listResults, listTeamForm, listTeamUpcomingMatches } from '../matches/queries.js';
import { listRelatedNews } from '../news/queries.js';
import { listRoster } from '../players/queries.js';
import { findCurrentStandingRow } from '../standings/queries.js';
import { loadTeamStatistics } from '../statistics/teamStatistics.js';
import type { TeamDetail } from './detailSchemas.js';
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

  const [league, roster, standing, form, titles, upcomingMatches, recentResults, statistics, news] =
    await Promise.all([
      team.leagueId ? findLeague(db, team.leagueId) : null,
      listRoster(db, id),
      findCurrentStandingRow(db, id),
      listTeamForm(db, id),
      listTitles(db, id),
      listTeamUpcomingMatches(db, id, now, UPCOMING_MATCH_COUNT),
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
    upcomingMatches,
    recentResults,
    statistics,
    news,
  };
}
