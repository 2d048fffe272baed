import { withUserLock } from '../accounts/sessions.js';
import type { Dependencies } from '../dependencies.js';
import { addFavourite, removeFavourite } from '../follows/favourites/changes.js';
import { listFavourites } from '../follows/favourites/queries.js';
import {
  favouriteAdditionSchema,
  favouriteChangeSchema,
  favouriteSchema,
  favouriteStateSchema,
} from '../follows/favourites/schemas.js';
import { requestStartAlertCheck } from '../notifications/fanOut.js';
import { createPageSchema, errorResponses } from '../schemas.js';
import type { Api } from './api.js';
import { getSession } from './sessionHooks.js';

export function registerFavouriteRoutes(app: Api, { pool, clock }: Dependencies): void {
  const stateResponses = { 200: favouriteStateSchema, ...errorResponses };

  app.get(
    '/favourites',
    {
      schema: {
        operationId: 'listFavourites',
        response: { 200: createPageSchema(favouriteSchema), ...errorResponses },
      },
    },
    async request => ({
      items: await listFavourites(pool, getSession(request).userId, clock.now()),
      nextCursor: null,
    }),
  );

  app.put(
    '/favourites',
    { schema: { operationId: 'addFavourite', body: favouriteAdditionSchema, response: stateResponses } },
    request =>
      withUserLock(pool, getSession(request), async (client, userId) => {
        const state = await addFavourite(client, userId, request.body, clock.now());
        await requestStartAlertCheck(client, userId);
        return state;
      }),
  );

  app.delete(
    '/favourites',
    {
      schema: {
        operationId: 'removeFavourite',
        querystring: favouriteChangeSchema,
        response: stateResponses,
      },
    },
    request =>
      withUserLock(pool, getSession(request), (client, userId) =>
        removeFavourite(client, userId, request.query, clock.now()),
      ),
  );
}
