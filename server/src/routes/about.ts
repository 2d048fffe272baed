import { z } from 'zod';
import type { ResponseCache } from '../plugins/responseCache.js';
import type { Dependencies } from '../dependencies.js';
import type { Api } from './api.js';
import { errorResponses } from '../schemas.js';

const aboutSchema = z.object({ feedAttribution: z.string().nullable() }).meta({ id: 'About' });

export function registerAboutRoutes(app: Api, { config }: Dependencies, cache: ResponseCache): void {
  app.get(
    '/about',
    {
      schema: {
        operationId: 'getAbout',
        summary: "The feed provider's credit line",
        response: { 200: aboutSchema, ...errorResponses },
      },
    },
    (_request, reply) =>
      cache.sendJson(reply, async () => ({ feedAttribution: config.feedAttribution ?? null })),
  );
}
