import type { FastifyInstance } from 'fastify';

/** An empty parameter counts as absent, and a repeated one as a comma-separated list. */
export function registerQueryNormalization(scope: FastifyInstance): void {
  scope.addHook<{ Querystring: Record<string, string | string[]> }>(
    'preValidation',
    (request, _reply, done) => {
      const entries = Object.entries(request.query).filter(([, value]) => value !== '');
      request.query = Object.fromEntries(entries.map(([name, value]) => [name, [value].flat().join(',')]));
      done();
    },
  );
}
