import type { FastifyReply } from 'fastify';
import { sendPrivateJson } from '../plugins/conditionalResponse.js';
import type { ResponseCache } from '../plugins/responseCache.js';
import type { Dependencies } from '../dependencies.js';
import type { Api } from './api.js';
import { findFavouriteIds } from '../follows/favourites/favouriteIds.js';
import { errorResponses } from '../schemas.js';
import { findSession } from './sessionHooks.js';
import { computeSectionsEtag, serializeSections } from '../follows/fragments.js';
import { loadGuestHome } from '../content/home/guestHome.js';
import { createPersonalHomeLoader } from '../follows/personalHome.js';
import { homeSchema } from '../content/home/schemas.js';

export function registerHomeRoutes(app: Api, dependencies: Dependencies, cache: ResponseCache): void {
  const { pool, clock } = dependencies;
  const loadPersonalHome = createPersonalHomeLoader(dependencies);

  function sendGuestHome(reply: FastifyReply): void | Promise<void> {
    return cache.sendJson(reply, () => loadGuestHome(pool, clock.now()));
  }

  async function sendUserHome(reply: FastifyReply, userId: string): Promise<void> {
    const favourites = await findFavouriteIds(pool, userId);
    if (Object.values(favourites).every(ids => ids.length === 0)) return sendGuestHome(reply);

    const sections = await loadPersonalHome(favourites);
    sendPrivateJson(reply, computeSectionsEtag(sections), () => serializeSections(sections));
  }

  app.get(
    '/home',
    {
      schema: {
        operationId: 'getHome',
        summary: "Live matches, next matches, results and news; those of the user's favourites with a bearer",
        security: [{}, { bearer: [] }],
        response: { 200: homeSchema, ...errorResponses },
      },
    },
    (request, reply) => {
      const session = findSession(request);
      return session ? sendUserHome(reply, session.userId) : sendGuestHome(reply);
    },
  );
}
