import { HttpError } from '../errors.js';

/** Far above ordinary use, in which a load takes milliseconds and equal requests share one. */
const MAX_LOAD_COUNT = 256;
const MAX_LOAD_COUNT_PER_CLIENT = 64;

type LoadLimit = <Result>(clientKey: string, load: () => Promise<Result>) => Promise<Result>;

/** Bounds the cache misses in progress, so that a flood gets 503 at once instead of queueing for the pool. */
export function createLoadLimit(): LoadLimit {
  const activeLoads = new Set<{ clientKey: string }>();

  return async (clientKey, load) => {
    const clientLoadCount = [...activeLoads].filter(active => active.clientKey === clientKey).length;
    if (activeLoads.size >= MAX_LOAD_COUNT || clientLoadCount >= MAX_LOAD_COUNT_PER_CLIENT) {
      throw new HttpError(503, 'unavailable', 'Too many uncached requests are in progress');
    }
    const activeLoad = { clientKey };
    activeLoads.add(activeLoad);
    return load().finally(() => activeLoads.delete(activeLoad));
  };
}
