import { IncomingMessage, ServerResponse, type OutgoingHttpHeaders } from 'node:http';
import { Socket } from 'node:net';
import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';

/** Helmet's headers are the same for every request, so its middleware runs once instead of per request. */
function computeSecurityHeaders(): OutgoingHttpHeaders {
  const request = new IncomingMessage(new Socket());
  const response = new ServerResponse(request);
  helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
    },
    // Public images are embedded from other origins; CORS guards everything else.
    crossOriginResourcePolicy: { policy: 'cross-origin' },
  })(request, response, () => {});
  return { ...response.getHeaders() };
}

/** A route that serves HTML replaces `content-security-policy` with its own. */
export function registerSecurityHeaders(app: FastifyInstance): void {
  const headers = computeSecurityHeaders();
  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers(headers);
    done();
  });
}
