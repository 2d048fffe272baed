import type { OutgoingHttpHeaders } from 'node:http';
import { normalizeIP } from '@fastify/rate-limit';
import { authenticateRequest, hasSession } from '../accounts/sessions.js';
import type { Dependencies } from '../dependencies.js';
import { HttpError } from '../errors.js';
import type { Api } from './api.js';
import { describeContent, errorResponses } from '../schemas.js';
import { formatRetryField } from '../notifications/stream/pacing.js';
import { startRelay } from '../notifications/stream/relay.js';
import { assertStreamCapacity, closeOldestStreams } from '../notifications/stream/streamLimits.js';
import {
  closeStreams,
  createStreamRegistry,
  writeToStreams,
} from '../notifications/stream/streamRegistry.js';

const STREAM_HEADERS = {
  'content-type': 'text/event-stream; charset=utf-8',
  'cache-control': 'no-store, no-transform',
  'x-accel-buffering': 'no',
};

export function registerEventRoutes(app: Api, dependencies: Dependencies): void {
  const { config, pool } = dependencies;
  const streams = createStreamRegistry();
  const stopRelay = startRelay(dependencies, streams);
  let isClosing = false;

  app.addHook('preClose', done => {
    isClosing = true;
    stopRelay();
    closeStreams(streams.all);
    done();
  });

  app.get(
    '/events',
    {
      exposeHeadRoute: false,
      schema: {
        operationId: 'streamEvents',
        description:
          'Sends `match` (Match) and `match-deleted` ({ id }) events and, with a bearer, `notification` (PushMessage) and `follows-changed` events.',
        security: [{}, { bearer: [] }],
        response: { 200: describeContent('text/event-stream'), ...errorResponses },
      },
    },
    async (request, reply) => {
      const session = await authenticateRequest(dependencies, request);
      const clientKey = normalizeIP(request.ip);
      if (isClosing) throw new HttpError(503, 'unavailable', 'The server is shutting down');
      assertStreamCapacity(streams, clientKey, config);

      const response = reply.headers(STREAM_HEADERS).hijack().raw;
      // The client can leave during the authentication, and then no `close` event follows.
      if (response.destroyed) return;
      response.writeHead(200, reply.getHeaders() as OutgoingHttpHeaders);
      const stream = { response, clientKey, session };
      streams.addStream(stream);
      writeToStreams([stream], formatRetryField(streams.all.size));
      if (!session) return;

      closeOldestStreams(streams, session.sessionId);
      // The end of the session can be announced between the authentication and the registration.
      if (!(await hasSession(pool, session.sessionId).catch(() => false))) closeStreams([stream]);
    },
  );
}
