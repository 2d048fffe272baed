import type { FastifyInstance } from 'fastify';

/**
 * OWASP's headers for a JSON API. Helmet is not used, because it halves the rate of cached reads, and
 * its other headers apply only to documents.
 */
const SECURITY_HEADERS = {
  'content-security-policy': "default-src 'none';frame-ancestors 'none'",
  'referrer-policy': 'no-referrer',
  'strict-transport-security': 'max-age=31536000; includeSubDomains',
  'x-content-type-options': 'nosniff',
};

/** A route that serves HTML replaces `content-security-policy` with its own. */
export function registerSecurityHeaders(app: FastifyInstance): void {
  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers(SECURITY_HEADERS);
    done();
  });
}
