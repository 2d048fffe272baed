import { z } from 'zod';
import type { ResponseCache } from '../plugins/responseCache.js';
import type { Dependencies } from '../dependencies.js';
import { createNotFoundError } from '../errors.js';
import type { Api } from './api.js';
import { createPageSchema, errorResponses, idSchema } from '../schemas.js';
import { findSplitStandings, findStageStandings } from '../content/standings/queries.js';
import { standingRowSchema } from '../content/standings/schemas.js';

export function registerStandingsRoutes(app: Api, { pool }: Dependencies, cache: ResponseCache): void {
  app.get(
    '/standings',
    {
      schema: {
        operationId: 'listStandings',
        summary: 'The table of a split, or of one of its stages',
        querystring: z.object({ splitId: idSchema, stageId: idSchema.optional() }),
        response: { 200: createPageSchema(standingRowSchema), ...errorResponses },
      },
    },
    ({ query: { splitId, stageId } }, reply) =>
      cache.sendJson(reply, async () => {
        const items = await (stageId
          ? findStageStandings(pool, splitId, stageId)
          : findSplitStandings(pool, splitId));
        if (!items)
          throw createNotFoundError(stageId ? `stage of split "${splitId}"` : 'split', stageId ?? splitId);
        return { items, nextCursor: null };
      }),
  );
}
