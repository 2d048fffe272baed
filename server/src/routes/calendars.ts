import type { Dependencies } from '../dependencies.js';
import { createNotFoundError } from '../errors.js';
import { addMilliseconds, DAY_MS } from '../time.js';
import type { Api } from './api.js';
import { findLeague } from '../content/leagues/queries.js';
import { leagueParamsSchema } from '../content/leagues/schemas.js';
import { listMatches, type MatchScope } from '../content/matches/queries.js';
import { describeContent, errorResponses, idParamsSchema } from '../schemas.js';
import { findTeam } from '../content/teams/queries.js';
import { renderCalendar } from '../content/calendars/calendar.js';

const CONTENT_TYPE = 'text/calendar; charset=utf-8';
const HISTORY_MS = 30 * DAY_MS;
const MAX_EVENT_COUNT = 500;

export function registerCalendarRoutes(app: Api, { pool, clock }: Dependencies): void {
  const response = { 200: describeContent('text/calendar'), ...errorResponses };

  async function loadCalendar(name: string, scope: MatchScope): Promise<string> {
    const from = addMilliseconds(clock.now(), -HISTORY_MS);
    return renderCalendar(name, await listMatches(pool, { scope, from, limit: MAX_EVENT_COUNT }));
  }

  app.get(
    '/calendars/teams/:id.ics',
    {
      config: { isCacheable: true },
      schema: {
        operationId: 'getTeamCalendar',
        summary: "A team's matches as an iCalendar feed",
        params: idParamsSchema,
        response,
      },
    },
    async ({ params }, reply) => {
      const team = await findTeam(pool, params.id);
      if (!team) throw createNotFoundError('team', params.id);
      reply.type(CONTENT_TYPE);
      return loadCalendar(team.name, { teamIds: [team.id] });
    },
  );

  app.get(
    '/calendars/leagues/:id.ics',
    {
      config: { isCacheable: true },
      schema: {
        operationId: 'getLeagueCalendar',
        summary: "A league's matches as an iCalendar feed",
        params: leagueParamsSchema,
        response,
      },
    },
    async ({ params }, reply) => {
      const league = await findLeague(pool, params.id);
      if (!league) throw createNotFoundError('league', params.id);
      reply.type(CONTENT_TYPE);
      return loadCalendar(league.name, { leagueIds: [league.id] });
    },
  );
}
