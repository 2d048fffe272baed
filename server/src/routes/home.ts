import { loadHome } from '../follows/home/home.js';
import { homeSchema } from '../follows/home/schemas.js';
import { errorResponses } from '../schemas.js';
import { sendWithRecords } from '../plugins/encodedResponse.js';
import type { Api } from './api.js';
import type { RouteDependencies } from './routeDependencies.js';
import { findSession } from './sessionHooks.js';

export function registerHomeRoutes(app: Api, { pool, clock, records }: RouteDependencies): void {
  app.get(
    '/home',
    {
      config: { isCacheable: true, isPersonal: request => findSession(request) !== null },
      schema: {
        operationId: 'getHome',
        summary: "Live matches, next matches, results and news; those of the user's favourites with a bearer",
        security: [{}, { bearer: [] }],
        response: { 200: homeSchema, ...errorResponses },
      },
    },
    async (request, reply) => {
      const userId = findSession(request)?.userId ?? null;
      const home = await loadHome(pool, records, userId, clock.now());
      return userId ? sendWithRecords(reply, home) : home;
    },
  );
}
