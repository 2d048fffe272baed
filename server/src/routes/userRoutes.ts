import type { Dependencies } from '../dependencies.js';
import { registerBodyParsing } from '../plugins/bodyParsing.js';
import { registerAccountRoutes } from './account.js';
import type { Api } from './api.js';
import { registerAuthRoutes } from './auth.js';
import { registerDeviceRoutes } from './devices.js';
import { registerEventRoutes } from './events.js';
import { registerFavouriteRoutes } from './favourites.js';
import { registerNotificationPrefsRoutes } from './notificationPrefs.js';
import { registerNotificationRoutes } from './notifications.js';
import { requireSession } from './sessionHooks.js';
import { registerReminderRoutes } from './reminders.js';

export async function registerUserRoutes(app: Api, dependencies: Dependencies): Promise<void> {
  registerEventRoutes(app, dependencies);

  await app.register(async (privateScope: Api) => {
    registerBodyParsing(privateScope);
    privateScope.addHook('onRequest', (_request, reply, done) => {
      reply.header('cache-control', 'private, no-store');
      done();
    });
    registerAuthRoutes(privateScope, dependencies);

    await privateScope.register(async (personalScope: Api) => {
      requireSession(personalScope, dependencies);
      registerAccountRoutes(personalScope, dependencies);
      registerFavouriteRoutes(personalScope, dependencies);
      registerReminderRoutes(personalScope, dependencies);
      registerNotificationPrefsRoutes(personalScope, dependencies);
      registerDeviceRoutes(personalScope, dependencies);
      registerNotificationRoutes(personalScope, dependencies);
    });
  });
}
