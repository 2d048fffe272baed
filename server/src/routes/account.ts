import { z } from 'zod';
import { deleteAccount } from '../accountDeletion.js';
import { loadAccount } from '../accounts/account.js';
import { confirmEmail, requestEmailConfirmation } from '../accounts/emailConfirmation.js';
import { changePassword } from '../accounts/passwordChange.js';
import { endSession, withUserLock } from '../accounts/sessions.js';
import type { Dependencies } from '../dependencies.js';
import type { Api } from './api.js';
import { getSession } from './sessionHooks.js';
import { errorResponses, noContentResponses } from '../schemas.js';
import {
  accountSchema,
  linkTokenSchema,
  mailLanguageSchema,
  passwordChangeBodySchema,
} from '../accounts/accountSchemas.js';

export function registerAccountRoutes(app: Api, dependencies: Dependencies): void {
  const { pool, clock } = dependencies;

  app.get(
    '/account',
    { schema: { operationId: 'getAccount', response: { 200: accountSchema, ...errorResponses } } },
    request => loadAccount(pool, getSession(request), clock.now()),
  );

  app.delete(
    '/account',
    { schema: { operationId: 'deleteAccount', response: noContentResponses } },
    async (request, reply) => {
      await deleteAccount(dependencies, getSession(request).userId);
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
    '/account/confirmation-link',
    {
      schema: {
        operationId: 'requestEmailConfirmation',
        body: z.object({ language: mailLanguageSchema }),
        response: noContentResponses,
      },
    },
    async (request, reply) => {
      await requestEmailConfirmation(dependencies, getSession(request), request.body.language, request.ip);
      return reply.code(204).send(null);
    },
  );

  app.post(
    '/account/confirmation',
    {
      schema: {
        operationId: 'confirmEmail',
        body: z.object({ token: linkTokenSchema }),
        response: noContentResponses,
      },
    },
    async (request, reply) => {
      await confirmEmail(dependencies, getSession(request), request.body.token);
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
