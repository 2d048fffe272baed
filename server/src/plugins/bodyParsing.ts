import type { FastifyInstance } from 'fastify';

/** Accepts JSON bodies only. Many clients send a content type without a body, which Fastify would refuse. */
export function registerBodyParsing(scope: FastifyInstance): void {
  scope.removeContentTypeParser('text/plain');
  scope.addHook('onRequest', ({ headers }, _reply, done) => {
    const hasBody = headers['transfer-encoding'] !== undefined || Number(headers['content-length']) > 0;
    if (!hasBody) delete headers['content-type'];
    done();
  });
}
