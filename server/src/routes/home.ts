import type { Dependencies } from '../dependencies.js';
import type { Api } from './api.js';
import { findFavouriteIds } from '../follows/favourites/favouriteIds.js';
import { errorResponses } from '../schemas.js';
import { findSession } from './sessionHooks.js';
import { serializeSections } from '../follows/fragments.js';
import { loadGuestHome } from '../content/home/guestHome.js';
import { createPersonalHomeLoader } from '../follows/personalHome.js';
import { homeSchema } from '../content/home/schemas.js';

export function registerHomeRoutes(app: Api, dependencies: Dependencies): void {
  const { pool, clock } = dependencies;
  const loadPersonalHome = createPersonalHomeLoader(dependencies);

  app.get(
    '/home',
    {
      config: { isCacheable: true, isPersonal: request => findSession(request) !== null },
      schema: {
        operationId: 'getHome',
        summary: "Live matches, next matches, results and news; those of the user's favourites with a bearer",
        security: [{}, { bearer: [] }],
        response: { 200: homeSchema, ...errorResponses },
      },
    },
    async request => {
      const session = findSession(request);
      const favourites = session && (await findFavouriteIds(pool, session.userId));
      if (!favourites || Object.values(favourites).every(ids => ids.length === 0))
        return loadGuestHome(pool, clock.now());
      return JSON.parse(serializeSections(await loadPersonalHome(favourites)).toString());
    },
  );
}
