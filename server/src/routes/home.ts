import { loadHome } from '../content/home/home.js';
import { homeSchema } from '../content/home/schemas.js';
import { createSharedRecords } from '../content/sharedRecords.js';
import type { Dependencies } from '../dependencies.js';
import { loadUserHome } from '../follows/followedContent.js';
import { skipUnchangedBody } from '../plugins/unchangedBody.js';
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
      preSerialization: skipUnchangedBody,
      schema: {
        operationId: 'getHome',
        summary: "Live matches, next matches, results and news; those of the user's favourites with a bearer",
        security: [{}, { bearer: [] }],
        response: { 200: homeSchema, ...errorResponses },
      },
    },
    request => {
      const session = findSession(request);
      return session
        ? loadUserHome(pool, records, session.userId, clock.now())
        : loadHome(pool, records, clock.now());
    },
  );
}
