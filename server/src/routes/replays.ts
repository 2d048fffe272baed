import { loadMatchReplays } from '../content/replays/matchReplays.js';
import { matchReplaysSchema } from '../content/replays/schemas.js';
import type { Dependencies } from '../dependencies.js';
import { errorResponses, idParamsSchema } from '../schemas.js';
import type { Api } from './api.js';

export function registerReplayRoutes(app: Api, { pool, config }: Dependencies): void {
  app.get(
    '/matches/:id/replays',
    {
      config: { isCacheable: true },
      schema: {
        operationId: 'getMatchReplays',
        summary: "A match's finished games in its channels' past broadcasts",
        params: idParamsSchema,
        response: { 200: matchReplaysSchema, ...errorResponses },
      },
    },
    ({ params }) => loadMatchReplays(pool, params.id, config.twitchCredentials !== null),
  );
}
