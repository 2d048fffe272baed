import type { Dependencies } from '../dependencies.js';
import type { Api } from './api.js';
import { errorResponses, idParamsSchema } from '../schemas.js';
import { playerDetailSchema } from '../content/players/detailSchemas.js';
import { loadPlayerDetail } from '../content/players/playerDetail.js';
import { statisticsQuerySchema } from '../content/statistics/schemas.js';

export function registerPlayerRoutes(app: Api, { pool, clock }: Dependencies): void {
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
