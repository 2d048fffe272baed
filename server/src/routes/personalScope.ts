import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { authenticateRequest, createInvalidSessionError, type UserSession } from '../auth/sessions.js';
import type { Dependencies } from '../dependencies.js';
import type { Api } from './api.js';
import { errorResponses } from './schemas.js';

const SESSION_DECORATOR = 'userSession';

export const noContentResponses = { 204: z.null().describe('Done'), ...errorResponses };

/** Makes every route of `scope` answer 401 without a valid session, before its input is read. */
export function requireSession(scope: Api, dependencies: Dependencies): void {
  scope.decorateRequest(SESSION_DECORATOR, null);
  scope.addHook('onRoute', route => {
    route.schema = { ...route.schema, security: [{ bearer: [] }] };
  });
  scope.addHook('onRequest', async request => {
    const session = await authenticateRequest(dependencies, request);
    if (!session) throw createInvalidSessionError();
    request.setDecorator(SESSION_DECORATOR, session);
  });
}

/** Throws for a route outside the scope of `requireSession`. */
export function getSession(request: FastifyRequest): UserSession {
  return request.getDecorator<UserSession>(SESSION_DECORATOR);
}
