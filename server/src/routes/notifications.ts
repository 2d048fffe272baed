import { createCachedMatchLoader } from '../content/matches/matchCache.js';
import type { Dependencies } from '../dependencies.js';
import { listSessionMessages } from '../notifications/messages.js';
import type { Api } from './api.js';
import { getSession } from './sessionHooks.js';
import { createPageSchema, errorResponses } from '../schemas.js';
import { listScheduledAlerts } from '../notifications/scheduledAlerts.js';
import { pushMessageSchema, scheduledAlertSchema } from '../notifications/schemas.js';

export function registerNotificationRoutes(app: Api, { pool, pubSub, clock }: Dependencies): void {
  const loadMatches = createCachedMatchLoader({ pool, pubSub });

  app.get(
    '/notifications',
    {
      schema: {
        operationId: 'listNotifications',
        response: { 200: createPageSchema(pushMessageSchema), ...errorResponses },
      },
    },
    async request => ({
      items: await listSessionMessages(pool, getSession(request).sessionId, clock.now()),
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
    async request => ({
      items: await listScheduledAlerts(pool, loadMatches, getSession(request).userId, clock.now()),
      nextCursor: null,
    }),
  );
}
