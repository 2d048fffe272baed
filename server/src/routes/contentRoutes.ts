import { createResponseCache } from '../cache/responseCache.js';
import type { Dependencies } from '../dependencies.js';
import { registerQueryNormalization } from '../plugins/queryNormalization.js';
import type { Api } from './api.js';
import { registerAboutRoutes } from './about/routes.js';
import { registerCalendarRoutes } from './calendars/routes.js';
import { registerHomeRoutes } from './home/routes.js';
import { registerLeagueRoutes } from './leagues/routes.js';
import { registerMatchRoutes } from './matches/routes.js';
import { registerMediaRoutes } from './media/routes.js';
import { registerNewsRoutes } from './news/routes.js';
import { registerPlayerRoutes } from './players/routes.js';
import { registerDirectorySearchRoutes } from './search/routes.js';
import { acceptSession } from './sessionHooks.js';
import { registerStandingsRoutes } from './standings/routes.js';
import { registerStreamRoutes } from './streams/routes.js';
import { registerTeamRoutes } from './teams/routes.js';

/** Everything that a guest can read. `app` is a scope of its own, so the cache's hook reaches no other route. */
export function registerContentRoutes(app: Api, dependencies: Dependencies): void {
  const cache = createResponseCache(dependencies);
  app.addHook('preValidation', cache.sendCachedToGuest);
  // A guest's cached response ends the request, so it runs neither of these hooks.
  registerQueryNormalization(app);
  acceptSession(app, dependencies);

  registerHomeRoutes(app, dependencies, cache);
  registerLeagueRoutes(app, dependencies, cache);
  registerMatchRoutes(app, dependencies, cache);
  registerStandingsRoutes(app, dependencies, cache);
  registerTeamRoutes(app, dependencies, cache);
  registerPlayerRoutes(app, dependencies, cache);
  registerNewsRoutes(app, dependencies, cache);
  registerDirectorySearchRoutes(app, dependencies, cache);
  registerStreamRoutes(app, dependencies, cache);
  registerCalendarRoutes(app, dependencies, cache);
  registerAboutRoutes(app, dependencies, cache);
  registerMediaRoutes(app, dependencies);
}
