import type { OutgoingHttpHeaders } from 'node:http';
import { normalizeIP } from '@fastify/rate-limit';
import { z } from 'zod';
import { authenticateRequest, hasSession } from '../accounts/sessions.js';
import { createSharedRecords } from '../content/sharedRecords.js';
import type { Dependencies } from '../dependencies.js';
import { HttpError } from '../errors.js';
import type { Api } from './api.js';
import { describeContent, errorResponses } from '../schemas.js';
import { createMessageCache } from '../notifications/messages.js';
import { formatMissedEvents } from '../notifications/stream/missedEvents.js';
import { formatRetryField } from '../notifications/stream/pacing.js';
import { startRelay } from '../notifications/stream/relay.js';
import { assertStreamCapacity, closeOldestStreams } from '../notifications/stream/streamLimits.js';
import {
  closeStreams,
  createStreamRegistry,
  writeToStreams,
  type EventStream,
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

export function registerEventRoutes(app: Api, dependencies: Dependencies): void {
  const { config, pool, clock, logger } = dependencies;
  const streams = createStreamRegistry();
  const stopRelay = startRelay(dependencies, streams);
  const records = { ...createSharedRecords(dependencies), loadMessages: createMessageCache(dependencies) };
  let isClosing = false;

  /** Covers what was published before the stream was registered, which can include the end of its session. */
  async function sendMissedEvents(stream: EventStream, missedSeconds: number | undefined): Promise<void> {
    const { session } = stream;
    if (session && !(await hasSession(pool, session.sessionId))) return closeStreams([stream]);
    if (missedSeconds === undefined) return;
    writeToStreams([stream], await formatMissedEvents(pool, records, session, missedSeconds, clock.now()));
  }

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
      if (session) closeOldestStreams(streams, session.sessionId);

      await sendMissedEvents(stream, request.query.missedSeconds).catch((error: unknown) => {
        logger.warn({ err: error }, 'Catching up failed; closing the event stream');
        closeStreams([stream]);
      });
    },
  );
}
