import { z } from 'zod';
import type { Dependencies } from '../dependencies.js';
import { createNotFoundError } from '../errors.js';
import type { Api } from './api.js';
import { createPageSchema, errorResponses, idSchema } from '../schemas.js';
import { findSplitStandings, findStageStandings } from '../content/standings/queries.js';
import { standingRowSchema } from '../content/standings/schemas.js';

export function registerStandingsRoutes(app: Api, { pool }: Dependencies): void {
  app.get(
    '/standings',
    {
      config: { isCacheable: true },
      schema: {
        operationId: 'listStandings',
        summary: 'The table of a split, or of one of its stages',
        querystring: z.object({ splitId: idSchema, stageId: idSchema.optional() }),
        response: { 200: createPageSchema(standingRowSchema), ...errorResponses },
      },
    },
    async ({ query: { splitId, stageId } }) => {
      const items = await (stageId
        ? findStageStandings(pool, splitId, stageId)
        : findSplitStandings(pool, splitId));
      if (!items)
        throw createNotFoundError(stageId ? `stage of split "${splitId}"` : 'split', stageId ?? splitId);
      return { items, nextCursor: null };
    },
  );
}
