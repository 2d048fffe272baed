import { z } from 'zod';
import type { Dependencies } from '../dependencies.js';
import { addFavourite, removeFavourite } from '../follows/favourites/changes.js';
import { createTargetCache, listFavourites } from '../follows/favourites/records.js';
import {
  favouriteAdditionSchema,
  favouriteChangeSchema,
  favouriteSchema,
  favouriteStateSchema,
} from '../follows/favourites/schemas.js';
import { listReminders } from '../follows/reminders/queries.js';
import { requestStartAlertCheck } from '../notifications/fanOut.js';
import { createPageSchema, errorResponses } from '../schemas.js';
import type { Api } from './api.js';
import { withFollowChange } from './followChange.js';
import { getSession } from './sessionHooks.js';

const favouriteListSchema = createPageSchema(favouriteSchema).extend({
  reminderMatchIds: z.array(z.string()).describe('The matches of `GET /reminders`, which saves a request'),
});

export function registerFavouriteRoutes(app: Api, dependencies: Dependencies): void {
  const { pool, clock } = dependencies;
  const loadTargets = createTargetCache(dependencies);
  const stateResponses = { 200: favouriteStateSchema, ...errorResponses };

  app.get(
    '/favourites',
    { schema: { operationId: 'listFavourites', response: { 200: favouriteListSchema, ...errorResponses } } },
    async request => {
      const { userId } = getSession(request);
      const [items, reminders] = await Promise.all([
        listFavourites(pool, loadTargets, userId),
        listReminders(pool, userId),
      ]);
      return { items, nextCursor: null, reminderMatchIds: reminders.map(reminder => reminder.matchId) };
    },
  );

  app.put(
    '/favourites',
    { schema: { operationId: 'addFavourite', body: favouriteAdditionSchema, response: stateResponses } },
    request =>
      withFollowChange(pool, request, async (client, userId) => {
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
      withFollowChange(pool, request, (client, userId) =>
        removeFavourite(client, userId, request.query, clock.now()),
      ),
  );
}
