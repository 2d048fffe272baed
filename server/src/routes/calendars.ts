import { z } from 'zod';
import { loadLeagueCalendar, loadTeamCalendar } from '../content/calendars/feeds.js';
import { leagueParamsSchema } from '../content/leagues/schemas.js';
import type { Dependencies } from '../dependencies.js';
import { describeContent, errorResponses, idParamsSchema } from '../schemas.js';
import type { Api } from './api.js';

const CONTENT_TYPE = 'text/calendar; charset=utf-8';

const querystring = z.object({
  hideSpoilers: z
    .enum(['true', 'false'])
    .default('false')
    .describe('`true` hides forfeits, and the teams that follow from earlier results'),
});

export function registerCalendarRoutes(app: Api, { pool, clock }: Dependencies): void {
  const response = { 200: describeContent('text/calendar'), ...errorResponses };

  app.get(
    '/calendars/teams/:id.ics',
    {
      config: { isCacheable: true },
      schema: {
        operationId: 'getTeamCalendar',
        summary: "A team's matches as an iCalendar feed",
        params: idParamsSchema,
        querystring,
        response,
      },
    },
    async ({ params, query }, reply) => {
      const calendar = await loadTeamCalendar(pool, params.id, query.hideSpoilers === 'true', clock.now());
      reply.type(CONTENT_TYPE);
      return calendar;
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
        querystring,
        response,
      },
    },
    async ({ params, query }, reply) => {
      const calendar = await loadLeagueCalendar(pool, params.id, query.hideSpoilers === 'true', clock.now());
      reply.type(CONTENT_TYPE);
      return calendar;
    },
  );
}
