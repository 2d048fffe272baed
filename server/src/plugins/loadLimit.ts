import type { FastifyInstance, FastifyRequest } from 'fastify';
import { HttpError } from '../errors.js';
import { SECOND_MS } from '../time.js';

/** Far above ordinary use, in which a load takes milliseconds and equal requests share one. */
const MAX_ACTIVE_LOAD_COUNT = 256;
const MIN_CLIENT_LOADS_PER_SECOND = 50;

type LoadLimit = <Result>(request: FastifyRequest, load: () => Promise<Result>) => Promise<Result>;

/**
 * Answers 503 at once to the cache misses of a flood, which would take the pool and the CPU from everyone else.
 * A client may miss with half of the requests that its rate limit allows.
 */
export function createLoadLimit(scope: FastifyInstance, rateLimitPerMinute: number): LoadLimit {
  const requestsPerSecond = rateLimitPerMinute / 60;
  const countClientLoad = scope.createRateLimit({
    max: Math.max(Math.floor(requestsPerSecond / 2), MIN_CLIENT_LOADS_PER_SECOND),
    timeWindow: SECOND_MS,
  });
  let activeLoadCount = 0;

  return async (request, load) => {
    const clientUsage = await countClientLoad(request);
    const isClientOverLimit = 'isExceeded' in clientUsage && clientUsage.isExceeded;
    if (isClientOverLimit || activeLoadCount >= MAX_ACTIVE_LOAD_COUNT) {
      throw new HttpError(503, 'unavailable', 'Too many uncached requests');
    }
    activeLoadCount += 1;
    return load().finally(() => (activeLoadCount -= 1));
  };
}
