import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { HttpError } from '../errors.js';
import { SECOND_MS } from '../time.js';

// Far above ordinary use, in which a load takes milliseconds and equal requests share one.
const MAX_ACTIVE_LOADS = 256;
const MAX_ACTIVE_LOADS_PER_CLIENT = 50;
const MAX_LOADS_PER_CLIENT_AND_SECOND = 50;
/** The client limits suit this RATE_LIMIT_PER_MINUTE, and grow with a higher one. */
const BASE_RATE_LIMIT = 6000;

type LoadLimit = <Result>(request: FastifyRequest, load: () => Promise<Result>) => Promise<Result>;

/**
 * Answers 503 at once to the cache misses of a flood. The count of active loads protects the pool when the database
 * is the bottleneck. The rate protects the CPU: when that is saturated, requests wait unseen and few are active.
 */
export function createLoadLimit(scope: FastifyInstance, rateLimitPerMinute: number): LoadLimit {
  const clientFactor = Math.max(rateLimitPerMinute / BASE_RATE_LIMIT, 1);
  const countClientLoad = scope.createRateLimit({
    max: Math.floor(MAX_LOADS_PER_CLIENT_AND_SECOND * clientFactor),
    timeWindow: SECOND_MS,
  });
  const activeLoads = new Set<{ clientKey: string }>();

  /** A client that waits for each answer cannot overload the process, so its one load is never refused for its rate. */
  function hasCapacity(clientKey: string, isRateExceeded: boolean): boolean {
    const clientLoads = [...activeLoads].filter(activeLoad => activeLoad.clientKey === clientKey);
    const maxClientLoadCount = isRateExceeded ? 1 : MAX_ACTIVE_LOADS_PER_CLIENT * clientFactor;
    return activeLoads.size < MAX_ACTIVE_LOADS && clientLoads.length < maxClientLoadCount;
  }

  return async (request, load) => {
    const activeLoad = { clientKey: normalizeIP(request.ip) };
    const rate = await countClientLoad(request);
    const isRateExceeded = 'isExceeded' in rate && rate.isExceeded;
    if (!hasCapacity(activeLoad.clientKey, isRateExceeded)) {
      throw new HttpError(503, 'unavailable', 'Too many uncached requests');
    }
    activeLoads.add(activeLoad);
    return load().finally(() => activeLoads.delete(activeLoad));
  };
}
