import { stringifyWithRecords } from '../content/recordJson.js';
import { createSharedRecords } from '../content/sharedRecords.js';
import type { Dependencies } from '../dependencies.js';
import { loadHome } from '../follows/home/home.js';
import { homeSchema } from '../follows/home/schemas.js';
import { errorResponses } from '../schemas.js';
import type { Api } from './api.js';
import { findSession } from './sessionHooks.js';

export function registerHomeRoutes(app: Api, dependencies: Dependencies): void {
  const { pool, clock } = dependencies;
  const records = createSharedRecords(dependencies);

  app.get(
    '/home',
    {
      config: { isCacheable: true, isPersonal: request => findSession(request) !== null },
      serializerCompiler: () => stringifyWithRecords,
      schema: {
        operationId: 'getHome',
        summary: "Live matches, next matches, results and news; those of the user's favourites with a bearer",
        security: [{}, { bearer: [] }],
        response: { 200: homeSchema, ...errorResponses },
      },
    },
    request => loadHome(pool, records, findSession(request)?.userId ?? null, clock.now()),
  );
}
