import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import { selectValue } from '../db/pool.js';
import type { Dependencies } from '../dependencies.js';
import { createNotFoundError } from '../errors.js';
import type { Api } from './api.js';
import { describeContent, errorResponses } from '../schemas.js';

const MAX_CACHE_BYTES = 32 * 1024 * 1024;

export function registerMediaRoutes(app: Api, { pool }: Dependencies): void {
  // A hash names the same bytes forever, so this cache needs no invalidation.
  const images = new LRUCache<string, Buffer>({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: content => content.length,
    ignoreFetchAbort: true,
    fetchMethod: async hash =>
      (await selectValue<Buffer>(pool, 'select content from media where hash = $1', [hash])) ?? undefined,
  });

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
      const content = images.get(params.hash) ?? (await images.fetch(params.hash));
      if (!content) throw createNotFoundError('image', params.hash);
      reply.type('image/webp').header('cache-control', 'public, max-age=31536000, immutable');
      return content;
    },
  );
}
