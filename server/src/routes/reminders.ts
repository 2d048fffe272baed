import type { Dependencies } from '../dependencies.js';
import { addReminder, removeReminder } from '../follows/reminders/changes.js';
import { listReminders } from '../follows/reminders/queries.js';
import { reminderChangeSchema, reminderSchema, reminderStateSchema } from '../follows/reminders/schemas.js';
import { requestStartAlertCheck } from '../notifications/fanOut.js';
import { createPageSchema, errorResponses } from '../schemas.js';
import type { Api } from './api.js';
import { withFollowChange } from './followChange.js';
import { getSession } from './sessionHooks.js';

export function registerReminderRoutes(app: Api, { pool, clock }: Dependencies): void {
  const stateResponses = { 200: reminderStateSchema, ...errorResponses };

  app.get(
    '/reminders',
    {
      schema: {
        operationId: 'listReminders',
        response: { 200: createPageSchema(reminderSchema), ...errorResponses },
      },
    },
    async request => ({ items: await listReminders(pool, getSession(request).userId), nextCursor: null }),
  );

  app.put(
    '/reminders',
    { schema: { operationId: 'addReminder', body: reminderChangeSchema, response: stateResponses } },
    request =>
      withFollowChange(pool, request, async (client, userId) => {
        const state = await addReminder(client, userId, request.body, clock.now());
        await requestStartAlertCheck(client, userId);
        return state;
      }),
  );

  app.delete(
    '/reminders',
    {
      schema: { operationId: 'removeReminder', querystring: reminderChangeSchema, response: stateResponses },
    },
    request =>
      withFollowChange(pool, request, (client, userId) =>
        removeReminder(client, userId, request.query, clock.now()),
      ),
  );
}
