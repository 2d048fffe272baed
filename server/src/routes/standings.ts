import { z } from 'zod';
import { loadStandings } from '../content/standings/queries.js';
import { standingRowSchema } from '../content/standings/schemas.js';
import type { Dependencies } from '../dependencies.js';
import { createPageSchema, errorResponses, idSchema } from '../schemas.js';
import type { Api } from './api.js';

export function registerStandingsRoutes(app: Api, { pool }: Dependencies): void {
  app.get(
    '/standings',
    {
      config: { isCacheable: true },
      schema: {
        operationId: 'listStandings',
        summary: "The rows of a split's default tables, or of one stage, each ranked within its group",
        querystring: z.object({ splitId: idSchema, stageId: idSchema.optional() }),
        response: { 200: createPageSchema(standingRowSchema), ...errorResponses },
      },
    },
    async ({ query }) => ({
      items: await loadStandings(pool, query.splitId, query.stageId),
      nextCursor: null,
    }),
  );
}
