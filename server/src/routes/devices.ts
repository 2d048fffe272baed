import { withUserLock } from '../accounts/sessions.js';
import type { Dependencies } from '../dependencies.js';
import type { Api } from './api.js';
import { noContentResponses } from '../schemas.js';
import { getSession } from './sessionHooks.js';
import { deleteSessionDevice, replaceSessionDevice } from '../notifications/devices/queries.js';
import { deviceSchema } from '../notifications/devices/schemas.js';

export function registerDeviceRoutes(app: Api, { pool, clock }: Dependencies): void {
  app.put(
    '/devices',
    { schema: { operationId: 'registerDevice', body: deviceSchema, response: noContentResponses } },
    async (request, reply) => {
      const session = getSession(request);
      await withUserLock(pool, session, client =>
        replaceSessionDevice(client, session, request.body, clock.now()),
      );
      return reply.code(204).send(null);
    },
  );

  app.delete(
    '/devices',
    { schema: { operationId: 'unregisterDevice', response: noContentResponses } },
    async (request, reply) => {
      await deleteSessionDevice(pool, getSession(request).sessionId);
      return reply.code(204).send(null);
    },
  );
}
