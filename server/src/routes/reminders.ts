import { withUserLock, type UserSession } from '../accounts/sessions.js';
import type { Queryable } from '../db/pool.js';
import type { Dependencies } from '../dependencies.js';
import { requestStartAlertCheck } from '../notifications/fanOut.js';
import type { Api } from './api.js';
import { acceptFollowChange } from '../follows/followChanges.js';
import { getSession } from './sessionHooks.js';
import { createPageSchema, errorResponses } from '../schemas.js';
import { deleteReminder, hasReminder, insertReminder, listReminders } from '../follows/reminders/queries.js';
import {
  reminderChangeSchema,
  reminderSchema,
  reminderStateSchema,
  type ReminderChange,
} from '../follows/reminders/schemas.js';

async function addReminder(db: Queryable, userId: string, matchId: string): Promise<void> {
  await insertReminder(db, userId, matchId);
  await requestStartAlertCheck(db, userId);
}

export function registerReminderRoutes(app: Api, { pool, clock }: Dependencies): void {
  const stateResponses = { 200: reminderStateSchema, ...errorResponses };

  function changeReminder(
    session: UserSession,
    { matchId, changedAt }: ReminderChange,
    applyChange: typeof addReminder,
  ): Promise<{ isSet: boolean }> {
    return withUserLock(pool, session, async (client, userId) => {
      const change = { kind: 'match' as const, targetId: matchId, changedAt };
      if (await acceptFollowChange(client, userId, change, clock.now())) {
        await applyChange(client, userId, matchId);
      }
      return { isSet: await hasReminder(client, userId, matchId) };
    });
  }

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
    request => changeReminder(getSession(request), request.body, addReminder),
  );

  app.delete(
    '/reminders',
    {
      schema: { operationId: 'removeReminder', querystring: reminderChangeSchema, response: stateResponses },
    },
    request => changeReminder(getSession(request), request.query, deleteReminder),
  );
}
