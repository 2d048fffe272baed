import { z } from 'zod';
import type { Dependencies } from '../dependencies.js';
import type { Api } from './api.js';
import { errorResponses } from '../schemas.js';

const aboutSchema = z
  .object({
    feedAttribution: z.string().nullable(),
    operatorName: z.string().optional(),
    operatorEmail: z.string().optional(),
  })
  .meta({ id: 'About' });

export function registerAboutRoutes(app: Api, { config }: Dependencies): void {
  app.get(
    '/about',
    {
      config: { isCacheable: true },
      schema: {
        operationId: 'getAbout',
        summary: "The feed provider's credit line, and the operator's name and address",
        response: { 200: aboutSchema, ...errorResponses },
      },
    },
    async () => ({
      feedAttribution: config.feedAttribution ?? null,
      operatorName: config.operatorName,
      operatorEmail: config.operatorEmail,
    }),
  );
}
