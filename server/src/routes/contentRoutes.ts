import etag from '@fastify/etag';
import { registerResponseCache } from '../plugins/responseCache.js';
import { registerQueryNormalization } from '../plugins/queryNormalization.js';
import type { Api } from './api.js';
import type { RouteDependencies } from './routeDependencies.js';
import { registerAboutRoutes } from './about.js';
import { registerCalendarRoutes } from './calendars.js';
import { registerHomeRoutes } from './home.js';
import { registerLeagueRoutes } from './leagues.js';
import { registerMatchRoutes } from './matches.js';
import { registerNewsRoutes } from './news.js';
import { registerPlayerRoutes } from './players.js';
import { registerDirectorySearchRoutes } from './search.js';
import { acceptSession } from './sessionHooks.js';
import { registerReplayRoutes } from './replays.js';
import { registerStandingsRoutes } from './standings.js';
import { registerTeamRoutes } from './teams.js';

/** Everything that a guest can read. `app` is a scope of its own, so these hooks reach no other route. */
export async function registerContentRoutes(app: Api, dependencies: RouteDependencies): Promise<void> {
  await app.register(etag, { weak: true });
  registerResponseCache(app, dependencies);
  registerQueryNormalization(app);
  acceptSession(app, dependencies);

  registerHomeRoutes(app, dependencies);
  registerLeagueRoutes(app, dependencies);
  registerMatchRoutes(app, dependencies);
  registerReplayRoutes(app, dependencies);
  registerStandingsRoutes(app, dependencies);
  registerTeamRoutes(app, dependencies);
  registerPlayerRoutes(app, dependencies);
  registerNewsRoutes(app, dependencies);
  registerDirectorySearchRoutes(app, dependencies);
  registerCalendarRoutes(app, dependencies);
  registerAboutRoutes(app, dependencies);
}
