import { z } from 'zod';
import { listNewsPage, loadNewsDetail } from '../content/news/queries.js';
import { newsCategorySchema, newsDetailSchema, newsItemSchema } from '../content/news/schemas.js';
import { createLimitSchema, timeCursorSchema } from '../content/paging.js';
import type { Dependencies } from '../dependencies.js';
import { createPageSchema, errorResponses, idParamsSchema } from '../schemas.js';
import type { Api } from './api.js';

export function registerNewsRoutes(app: Api, { pool }: Dependencies): void {
  app.get(
    '/news',
    {
      config: { isCacheable: true },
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
    ({ query }) => listNewsPage(pool, query),
  );

  app.get(
    '/news/:id',
    {
      config: { isCacheable: true },
      schema: {
        operationId: 'getNewsItem',
        summary: 'A news item with its tagged teams and players',
        params: idParamsSchema,
        response: { 200: newsDetailSchema, ...errorResponses },
      },
    },
    ({ params }) => loadNewsDetail(pool, params.id),
  );
}
