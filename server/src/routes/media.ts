import { z } from 'zod';
import { createImageCache } from '../content/media/imageCache.js';
import type { Dependencies } from '../dependencies.js';
import { createNotFoundError } from '../errors.js';
import { describeContent, errorResponses } from '../schemas.js';
import type { Api } from './api.js';

export function registerMediaRoutes(app: Api, { pool }: Dependencies): void {
  const images = createImageCache(pool);

  app.get(
    '/media/:hash',
    {
      schema: {
        operationId: 'getMedia',
        summary: 'A logo, photo or news image',
        params: z.object({
          hash: z.string().regex(/^[0-9a-f]{32,64}$/, 'expected 32 to 64 hexadecimal digits'),
        }),
        response: { 200: describeContent('image/webp'), ...errorResponses },
      },
    },
    async ({ params }, reply) => {
      const content = await images.fetch(params.hash);
      if (!content) throw createNotFoundError('image', params.hash);
      reply.type('image/webp').header('cache-control', 'public, max-age=31536000, immutable');
      return content;
    },
  );
}
