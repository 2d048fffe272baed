import type { Dependencies } from '../dependencies.js';
import { getHealth } from '../health/health.js';
import { healthSchema } from '../health/schemas.js';
import { errorResponses } from '../schemas.js';
import type { Api } from './api.js';

export function registerHealthRoutes(app: Api, dependencies: Dependencies): void {
  app.get(
    '/health',
    {
      schema: {
        operationId: 'getHealth',
        description:
          'Answers 200 while the database is reachable, even when ingest or mail is degraded, and 503 otherwise.',
        response: { 200: healthSchema, ...errorResponses },
      },
    },
    async (_request, reply) => {
      reply.header('cache-control', 'no-store');
      return getHealth(dependencies);
    },
  );
}
