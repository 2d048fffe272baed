import { listSessionEventKeys } from '../notifications/messages.js';
import { sendWithRecords } from '../plugins/encodedResponse.js';
import type { Api } from './api.js';
import type { RouteDependencies } from './routeDependencies.js';
import { getSession } from './sessionHooks.js';
import { createPageSchema, errorResponses } from '../schemas.js';
import { listScheduledAlerts } from '../notifications/scheduledAlerts.js';
import { pushMessageSchema, scheduledAlertSchema } from '../notifications/schemas.js';

export function registerNotificationRoutes(app: Api, { pool, clock, records }: RouteDependencies): void {
  const { loadMatches, loadMessages } = records;

  app.get(
    '/notifications',
    {
      schema: {
        operationId: 'listNotifications',
        response: { 200: createPageSchema(pushMessageSchema), ...errorResponses },
      },
    },
    async request => ({
      items: await listSessionEventKeys(pool, getSession(request).sessionId, clock.now()).then(loadMessages),
      nextCursor: null,
    }),
  );

  app.get(
    '/notifications/scheduled',
    {
      schema: {
        operationId: 'listScheduledAlerts',
        response: { 200: createPageSchema(scheduledAlertSchema), ...errorResponses },
      },
    },
    async (request, reply) => {
      const items = await listScheduledAlerts(pool, loadMatches, getSession(request).userId, clock.now());
      return sendWithRecords(reply, { items, nextCursor: null });
    },
  );
}
