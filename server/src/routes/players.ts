import { z } from 'zod';
import type { Dependencies } from '../dependencies.js';
import type { Api } from './api.js';
import { createPageSchema, errorResponses, idParamsSchema, idSchema } from '../schemas.js';
import { playerDetailSchema } from '../content/players/detailSchemas.js';
import { loadPlayerDetail } from '../content/players/playerDetail.js';
import { createLimitSchema } from '../content/paging.js';
import { leagueIdListSchema } from '../content/leagues/schemas.js';
import { listPlayerPage } from '../content/players/playerPage.js';
import { playerWithTeamSchema } from '../content/players/schemas.js';
import { statisticsQuerySchema } from '../content/statistics/schemas.js';

export function registerPlayerRoutes(app: Api, { pool, clock }: Dependencies): void {
  app.get(
    '/players',
    {
      config: { isCacheable: true },
      schema: {
        operationId: 'listPlayers',
        summary: 'The players of the teams that /teams lists, by team and role; `limit` counts teams',
        querystring: z.object({
          league: leagueIdListSchema.optional(),
          cursor: idSchema.optional(),
          limit: createLimitSchema(30),
        }),
        response: { 200: createPageSchema(playerWithTeamSchema), ...errorResponses },
      },
    },
    ({ query }) => listPlayerPage(pool, query),
  );

  app.get(
    '/players/:id',
    {
      config: { isCacheable: true },
      schema: {
        operationId: 'getPlayer',
        summary: "A player with statistics, the team's recent matches and related news",
        params: idParamsSchema,
        querystring: statisticsQuerySchema,
        response: { 200: playerDetailSchema, ...errorResponses },
      },
    },
    ({ params, query }) => loadPlayerDetail(pool, params.id, query.splitId, clock.now()),
  );
}
