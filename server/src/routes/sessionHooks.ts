import type { FastifyRequest } from 'fastify';
import { createAuthenticator } from '../accounts/authentication.js';
import { createInvalidSessionError, type UserSession } from '../accounts/sessions.js';
import type { Dependencies } from '../dependencies.js';
import type { Api } from './api.js';

const SESSION_DECORATOR = 'userSession';

/** Makes every route of `scope` answer 401 without a valid session, before its input is read. */
export function requireSession(scope: Api, dependencies: Dependencies): void {
  const authenticateRequest = createAuthenticator(dependencies);
  scope.decorateRequest(SESSION_DECORATOR, null);
  scope.addHook('onRoute', route => {
    route.schema = { ...route.schema, security: [{ bearer: [] }] };
  });
  scope.addHook('onRequest', async request => {
    const session = await authenticateRequest(request);
    if (!session) throw createInvalidSessionError();
    request.setDecorator(SESSION_DECORATOR, session);
  });
}

/** Lets guests use the routes of `scope`, and answers 401 to an invalid token. */
export function acceptSession(scope: Api, dependencies: Dependencies): void {
  const authenticateRequest = createAuthenticator(dependencies);
  scope.decorateRequest(SESSION_DECORATOR, null);
  scope.addHook('preValidation', async request => {
    request.setDecorator(SESSION_DECORATOR, await authenticateRequest(request));
  });
}

/** For the routes under `acceptSession`. Null for a guest. */
export function findSession(request: FastifyRequest): UserSession | null {
  return request.getDecorator<UserSession | null>(SESSION_DECORATOR);
}

/** Throws for a route outside the scope of `requireSession`. */
export function getSession(request: FastifyRequest): UserSession {
  return request.getDecorator<UserSession>(SESSION_DECORATOR);
}
