import { deleteAccount } from '../accountDeletion.js';
import { changePassword } from '../accounts/passwordChange.js';
import { endSession, withUserLock } from '../accounts/sessions.js';
import { getSessionUser } from '../accounts/users.js';
import type { Dependencies } from '../dependencies.js';
import type { Api } from './api.js';
import { getSession } from './sessionHooks.js';
import { errorResponses, noContentResponses } from '../schemas.js';
import { passwordChangeBodySchema, toUserProfile, userProfileSchema } from '../accounts/accountSchemas.js';

export function registerAccountRoutes(app: Api, dependencies: Dependencies): void {
  const { pool } = dependencies;

  app.get(
    '/account',
    { schema: { operationId: 'getAccount', response: { 200: userProfileSchema, ...errorResponses } } },
    async request => toUserProfile(await getSessionUser(pool, getSession(request))),
  );

  app.delete(
    '/account',
    { schema: { operationId: 'deleteAccount', response: noContentResponses } },
    async (request, reply) => {
      await deleteAccount(pool, getSession(request).userId);
      return reply.code(204).send(null);
    },
  );

  app.put(
    '/account/password',
    { schema: { operationId: 'setPassword', body: passwordChangeBodySchema, response: noContentResponses } },
    async (request, reply) => {
      await changePassword(dependencies, getSession(request), request.body, request.ip);
      return reply.code(204).send(null);
    },
  );

  app.post(
    '/auth/logout',
    { schema: { operationId: 'logOut', response: noContentResponses } },
    async (request, reply) => {
      const session = getSession(request);
      await withUserLock(pool, session, client => endSession(client, session.sessionId));
      return reply.code(204).send(null);
    },
  );
}
