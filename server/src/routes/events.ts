import type { OutgoingHttpHeaders } from 'node:http';
import { normalizeIP } from '@fastify/rate-limit';
import { authenticateRequest, hasSession, type UserSession } from '../accounts/sessions.js';
import type { Dependencies } from '../dependencies.js';
import { HttpError } from '../errors.js';
import type { Api } from './api.js';
import { describeContent, errorResponses } from '../schemas.js';
import { formatRetryField } from '../notifications/stream/pacing.js';
import { startRelay } from '../notifications/stream/relay.js';
import {
  closeStreams,
  createStreamRegistry,
  writeToStreams,
} from '../notifications/stream/streamRegistry.js';

const MAX_STREAMS_PER_SESSION = 4;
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

  function assertCapacity(clientKey: string): void {
    if (isClosing) throw new HttpError(503, 'unavailable', 'The server is shutting down');
    if (streams.all.size >= config.maxEventStreams) {
      throw new HttpError(
        503,
        'unavailable',
        `The limit of ${config.maxEventStreams} open streams is reached`,
      );
    }
    if (streams.listByClient(clientKey).size >= config.rateLimitPerMinute) {
      const message = `The limit of ${config.rateLimitPerMinute} open streams per client is reached`;
      throw new HttpError(429, 'rate_limited', message);
    }
  }

  /** A phone that changes network leaves half-open streams, so the oldest are closed instead of refusing the new one. */
  function closeOldestStreams({ sessionId }: UserSession): void {
    closeStreams([...streams.listBySession(sessionId)].slice(0, -MAX_STREAMS_PER_SESSION));
  }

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
      assertCapacity(clientKey);

      const response = reply.headers(STREAM_HEADERS).hijack().raw;
      // The client can leave during the authentication, and then no `close` event follows.
      if (response.destroyed) return;
      response.writeHead(200, reply.getHeaders() as OutgoingHttpHeaders);
      const stream = { response, clientKey, session };
      streams.add(stream);
      writeToStreams([stream], formatRetryField(streams.all.size));
      if (!session) return;

      closeOldestStreams(session);
      // The end of the session can be announced between the authentication and the registration.
      if (!(await hasSession(pool, session.sessionId).catch(() => false))) closeStreams([stream]);
    },
  );
}
