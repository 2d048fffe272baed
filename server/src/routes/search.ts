import type { Dependencies } from '../dependencies.js';
import type { Api } from './api.js';
import { errorResponses } from '../schemas.js';
import { searchContent } from '../content/search/queries.js';
import { searchTextQuerySchema, searchResultsSchema } from '../content/search/schemas.js';

export function registerDirectorySearchRoutes(app: Api, { pool }: Dependencies): void {
  app.get(
    '/search',
    {
      config: { isCacheable: true },
      schema: {
        operationId: 'search',
        summary: 'Leagues, and up to 30 teams and players, without regard to case, accents or punctuation',
        querystring: searchTextQuerySchema,
        response: { 200: searchResultsSchema, ...errorResponses },
      },
    },
    ({ query }) => searchContent(pool, query.q),
  );
}
