import type { Dependencies } from '../dependencies.js';
import { registerQueryNormalization } from '../plugins/queryNormalization.js';
import { registerDocumentHeaders } from '../plugins/securityHeaders.js';
import type { Api } from './api.js';
import { registerPageRoutes } from './pages.js';
import { registerStreamRoutes } from './streams.js';

/** Everything that serves HTML. `app` is a scope of its own, so these hooks reach no other route. */
export async function registerDocumentRoutes(app: Api, dependencies: Dependencies): Promise<void> {
  await registerDocumentHeaders(app);
  registerQueryNormalization(app);

  registerPageRoutes(app, dependencies);
  registerStreamRoutes(app, dependencies);
}
