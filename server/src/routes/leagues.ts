import { z } from 'zod';
import type { Dependencies } from '../dependencies.js';
import type { Api } from './api.js';
import { createPageSchema, errorResponses, idSchema } from '../schemas.js';
import { leagueDetailSchema, leagueOverviewSchema } from '../content/leagues/detailSchemas.js';
import { loadLeagueDetail } from '../content/leagues/leagueDetail.js';
import { listLeagueOverviews } from '../content/leagues/queries.js';
import { leagueParamsSchema } from '../content/leagues/schemas.js';

export function registerLeagueRoutes(app: Api, { pool, clock }: Dependencies): void {
  app.get(
    '/leagues',
    {
      config: { isCacheable: true },
      schema: {
        operationId: 'listLeagues',
        summary: 'Leagues, each with its live or next match',
        querystring: z.object({ kind: z.enum(['regional', 'international', 'all']).default('regional') }),
        response: { 200: createPageSchema(leagueOverviewSchema), ...errorResponses },
      },
    },
    async ({ query }) => ({
      items: await listLeagueOverviews(pool, query.kind, clock.now()),
      nextCursor: null,
    }),
  );

  app.get(
    '/leagues/:id',
    {
      config: { isCacheable: true },
      schema: {
        operationId: 'getLeague',
        summary: "A league with one split's tables, matches and brackets",
        params: leagueParamsSchema,
        querystring: z.object({ splitId: idSchema.optional().describe('The current split by default') }),
        response: { 200: leagueDetailSchema, ...errorResponses },
      },
    },
    ({ params, query }) => loadLeagueDetail(pool, params.id, query.splitId, clock.now()),
  );
}
