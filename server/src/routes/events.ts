import type { OutgoingHttpHeaders } from 'node:http';
import { normalizeIP } from '@fastify/rate-limit';
import { z } from 'zod';
import { createAuthenticator } from '../accounts/authentication.js';
import { HttpError } from '../errors.js';
import type { Api } from './api.js';
import type { RouteDependencies } from './routeDependencies.js';
import { describeContent, errorResponses } from '../schemas.js';
import { formatMissedEvents } from '../notifications/stream/missedEvents.js';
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

const eventsQuerySchema = z.object({
  missedSeconds: z.coerce
    .number()
    .int()
    .min(0)
    .optional()
    .describe('How long the client has been without events. They are sent again, and then `resumed`.'),
});

export function registerEventRoutes(app: Api, dependencies: RouteDependencies): void {
  const { config, pool, clock, logger, records } = dependencies;
  const authenticateRequest = createAuthenticator(dependencies);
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
          'Sends `match` (Match) and `match-deleted` ({ id }) events and, with a bearer, `notification` (PushMessage) and `follows-changed` events. After `resumed` ({ isComplete }) with false, the client refetches.',
        querystring: eventsQuerySchema,
        security: [{}, { bearer: [] }],
        response: { 200: describeContent('text/event-stream'), ...errorResponses },
      },
    },
    async (request, reply) => {
      const session = await authenticateRequest(request);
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
      if (session) closeOldestStreams(streams, session.sessionId);

      try {
        // The end of the session can be announced between the authentication and the registration.
        await authenticateRequest(request);
        const { missedSeconds } = request.query;
        if (missedSeconds === undefined) return;
        writeToStreams(
          [stream],
          await formatMissedEvents(pool, records, session?.userId, missedSeconds, clock.now()),
        );
      } catch (error) {
        logger.warn({ err: error }, 'Closing an event stream that failed to start');
        closeStreams([stream]);
      }
    },
  );
}
