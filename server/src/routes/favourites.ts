import { withUserLock } from '../accounts/sessions.js';
import type { Queryable } from '../db/pool.js';
import type { Dependencies } from '../dependencies.js';
import { HttpError } from '../errors.js';
import { requestStartAlertCheck } from '../notifications/fanOut.js';
import type { Api } from './api.js';
import { acceptFollowChange } from '../follows/followChanges.js';
import { getSession } from './sessionHooks.js';
import { createPageSchema, errorResponses } from '../schemas.js';
import {
  countOtherFavourites,
  deleteFavourite,
  findFavourite,
  insertFavourite,
  listFavourites,
} from '../follows/favourites/queries.js';
import {
  favouriteChangeSchema,
  favouriteSchema,
  favouriteStateSchema,
  type FavouriteChange,
} from '../follows/favourites/schemas.js';

const MAX_FAVOURITES_PER_KIND = 50;

async function addFavourite(
  db: Queryable,
  userId: string,
  change: FavouriteChange,
  now: Date,
): Promise<void> {
  if ((await countOtherFavourites(db, userId, change)) >= MAX_FAVOURITES_PER_KIND) {
    const message = `The limit of ${MAX_FAVOURITES_PER_KIND} favourites of kind "${change.kind}" is reached`;
    throw new HttpError(409, 'favourite_limit', message);
  }
  await insertFavourite(db, userId, change, now);
  await requestStartAlertCheck(db, userId);
}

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
    { schema: { operationId: 'addFavourite', body: favouriteChangeSchema, response: stateResponses } },
    request =>
      withUserLock(pool, getSession(request), async (client, userId) => {
        const now = clock.now();
        if (await acceptFollowChange(client, userId, request.body, now)) {
          await addFavourite(client, userId, request.body, now);
        }
        return { favourite: await findFavourite(client, userId, request.body, now) };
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
      withUserLock(pool, getSession(request), async (client, userId) => {
        const now = clock.now();
        if (await acceptFollowChange(client, userId, request.query, now)) {
          await deleteFavourite(client, userId, request.query);
        }
        return { favourite: await findFavourite(client, userId, request.query, now) };
      }),
  );
}
