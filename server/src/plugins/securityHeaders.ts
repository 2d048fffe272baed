import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';

/** What JSON and images need. Helmet rebuilds its middleware for each request, which is too slow for a cached read. */
const RESOURCE_HEADERS = {
  'content-security-policy': "default-src 'none';frame-ancestors 'none'",
  // Public images are embedded from other origins; CORS guards everything else.
  'cross-origin-resource-policy': 'cross-origin',
  'referrer-policy': 'no-referrer',
  'strict-transport-security': 'max-age=31536000; includeSubDomains',
  'x-content-type-options': 'nosniff',
};

export function registerSecurityHeaders(app: FastifyInstance): void {
  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers(RESOURCE_HEADERS);
    done();
  });
}

/** Adds the headers that only HTML needs. Each page sets its own `content-security-policy`. */
export async function registerDocumentHeaders(scope: FastifyInstance): Promise<void> {
  await scope.register(helmet, { contentSecurityPolicy: false });
}
