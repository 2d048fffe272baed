import type { Dependencies } from '../dependencies.js';
import type { Api } from './api.js';
import { errorResponses, idParamsSchema } from '../schemas.js';
import { playerDetailSchema } from '../content/players/detailSchemas.js';
import { loadPlayerDetail } from '../content/players/playerDetail.js';

export function registerPlayerRoutes(app: Api, { pool }: Dependencies): void {
  app.get(
    '/players/:id',
    {
      config: { isCacheable: true },
      schema: {
        operationId: 'getPlayer',
        summary: "A player with the team's recent matches and related news",
        params: idParamsSchema,
        response: { 200: playerDetailSchema, ...errorResponses },
      },
    },
    ({ params }) => loadPlayerDetail(pool, params.id),
  );
}
