import { createResponseCache } from '../plugins/responseCache.js';
import type { Dependencies } from '../dependencies.js';
import { registerQueryNormalization } from '../plugins/queryNormalization.js';
import type { Api } from './api.js';
import { registerAboutRoutes } from './about.js';
import { registerCalendarRoutes } from './calendars.js';
import { registerHomeRoutes } from './home.js';
import { registerLeagueRoutes } from './leagues.js';
import { registerMatchRoutes } from './matches.js';
import { registerMediaRoutes } from './media.js';
import { registerNewsRoutes } from './news.js';
import { registerPlayerRoutes } from './players.js';
import { registerDirectorySearchRoutes } from './search.js';
import { acceptSession } from './sessionHooks.js';
import { registerStandingsRoutes } from './standings.js';
import { registerStreamRoutes } from './streams.js';
import { registerTeamRoutes } from './teams.js';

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
