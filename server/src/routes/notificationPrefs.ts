import type { Dependencies } from '../dependencies.js';
import { getNotificationPrefs, updateNotificationPrefs } from '../follows/preferences/queries.js';
import { notificationPrefsSchema, prefsChangeSchema } from '../follows/preferences/schemas.js';
import { requestStartAlertCheck } from '../notifications/fanOut.js';
import { errorResponses } from '../schemas.js';
import type { Api } from './api.js';
import { withFollowChange } from './followChange.js';
import { getSession } from './sessionHooks.js';

export function registerNotificationPrefsRoutes(app: Api, { pool }: Dependencies): void {
  const response = { 200: notificationPrefsSchema, ...errorResponses };

  app.get('/notification-prefs', { schema: { operationId: 'getNotificationPrefs', response } }, request =>
    getNotificationPrefs(pool, getSession(request).userId),
  );

  app.put(
    '/notification-prefs',
    { schema: { operationId: 'updateNotificationPrefs', body: prefsChangeSchema, response } },
    request =>
      withFollowChange(pool, request, async (client, userId) => {
        const prefs = await updateNotificationPrefs(client, userId, request.body);
        await requestStartAlertCheck(client, userId);
        return prefs;
      }),
  );
}
