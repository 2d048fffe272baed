import { z } from 'zod';
import type { ResponseCache } from '../plugins/responseCache.js';
import type { Dependencies } from '../dependencies.js';
import { createNotFoundError } from '../errors.js';
import type { Api } from './api.js';
import { createLimitSchema, timeCursorSchema } from '../content/paging.js';
import { createPageSchema, errorResponses, idParamsSchema } from '../schemas.js';
import { findNewsDetail, listNewsPage } from '../content/news/queries.js';
import { newsCategorySchema, newsDetailSchema, newsItemSchema } from '../content/news/schemas.js';

export function registerNewsRoutes(app: Api, { pool }: Dependencies, cache: ResponseCache): void {
  app.get(
    '/news',
    {
      schema: {
        operationId: 'listNews',
        summary: 'News, newest first',
        querystring: z.object({
          category: newsCategorySchema.optional(),
          cursor: timeCursorSchema.optional(),
          limit: createLimitSchema(20),
        }),
        response: { 200: createPageSchema(newsItemSchema), ...errorResponses },
      },
    },
    ({ query }, reply) => cache.sendJson(reply, () => listNewsPage(pool, query)),
  );

  app.get(
    '/news/:id',
    {
      schema: {
        operationId: 'getNewsItem',
        summary: 'A news item with its tagged teams and players',
        params: idParamsSchema,
        response: { 200: newsDetailSchema, ...errorResponses },
      },
    },
    ({ params }, reply) =>
      cache.sendJson(reply, async () => {
        const item = await findNewsDetail(pool, params.id);
        if (!item) throw createNotFoundError('news item', params.id);
        return item;
      }),
  );
}
