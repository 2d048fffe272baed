import { z } from 'zod';
import type { Queryable } from '../../db/pool.js';
import { createNotFoundError } from '../../errors.js';
import { findLeague } from '../leagues/queries.js';
import { leagueSchema } from '../leagues/schemas.js';
import {
  getOverdueThreshold,
  listLiveMatches,
  listMatches,
  listResults,
  listTeamForm,
} from '../matches/queries.js';
import { matchSchema, type Match } from '../matches/schemas.js';
import { listRelatedNews } from '../news/queries.js';
import { newsItemSchema } from '../news/schemas.js';
import { listRoster } from '../players/queries.js';
import { playerSchema } from '../players/schemas.js';
import { findCurrentStandingRow } from '../standings/queries.js';
import { formSchema, standingRowSchema } from '../standings/schemas.js';
import { findTeam } from './queries.js';
import { teamSchema } from './schemas.js';

const UPCOMING_MATCH_COUNT = 10;
const RESULT_COUNT = 12;

export const teamDetailSchema = teamSchema
  .extend({
    league: leagueSchema.nullable(),
    roster: z.array(playerSchema),
    standing: standingRowSchema.nullable(),
    form: formSchema,
    upcomingMatches: z.array(matchSchema).describe('Live first'),
    recentResults: z.array(matchSchema),
    news: z.array(newsItemSchema),
  })
  .meta({ id: 'TeamDetail' });

async function listUpcomingMatches(db: Queryable, teamId: string, now: Date): Promise<Match[]> {
  const filter = { scope: { teamIds: [teamId] }, limit: UPCOMING_MATCH_COUNT };
  const lists = await Promise.all([
    listLiveMatches(db, filter),
    listMatches(db, { ...filter, statuses: ['scheduled', 'postponed'], from: getOverdueThreshold(now) }),
  ]);
  return lists.flat().slice(0, UPCOMING_MATCH_COUNT);
}

export async function loadTeamDetail(
  db: Queryable,
  id: string,
  now: Date,
): Promise<z.infer<typeof teamDetailSchema>> {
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
