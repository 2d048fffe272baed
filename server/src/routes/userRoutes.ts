import etag from '@fastify/etag';
import { registerBodyParsing } from '../plugins/bodyParsing.js';
import { registerAccountRoutes } from './account.js';
import type { Api } from './api.js';
import type { RouteDependencies } from './routeDependencies.js';
import { registerAuthRoutes } from './auth.js';
import { registerDeviceRoutes } from './devices.js';
import { registerFavouriteRoutes } from './favourites.js';
import { registerNotificationPrefsRoutes } from './notificationPrefs.js';
import { registerNotificationRoutes } from './notifications.js';
import { requireSession } from './sessionHooks.js';
import { registerReminderRoutes } from './reminders.js';

async function registerSignedInRoutes(scope: Api, dependencies: RouteDependencies): Promise<void> {
  await scope.register(etag, { weak: true });
  requireSession(scope, dependencies);
  registerAccountRoutes(scope, dependencies);
  registerFavouriteRoutes(scope, dependencies);
  registerReminderRoutes(scope, dependencies);
  registerNotificationPrefsRoutes(scope, dependencies);
  registerDeviceRoutes(scope, dependencies);
  registerNotificationRoutes(scope, dependencies);
}

/** Sign-in and everything that needs a session. `app` is a scope of its own, whose responses no cache may store. */
export async function registerUserRoutes(app: Api, dependencies: RouteDependencies): Promise<void> {
  registerBodyParsing(app);
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'private, no-store');
  });

  registerAuthRoutes(app, dependencies);
  await app.register(async signedInScope =>
    registerSignedInRoutes(signedInScope.withTypeProvider(), dependencies),
  );
}
