import { LRUCache } from 'lru-cache';
import type { Queryable } from '../../db/pool.js';

const MAX_CACHE_BYTES = 32 * 1024 * 1024;

async function findImage(db: Queryable, hash: string): Promise<Buffer | undefined> {
  const { rows } = await db.query<{ content: Buffer }>('select content from media where hash = $1', [hash]);
  return rows[0]?.content;
}

/** Images by hash. A hash names the same bytes forever, so this cache needs no invalidation. */
export function createImageCache(db: Queryable): LRUCache<string, Buffer> {
  return new LRUCache({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: content => content.length,
    ignoreFetchAbort: true,
    fetchMethod: hash => findImage(db, hash),
  });
}
