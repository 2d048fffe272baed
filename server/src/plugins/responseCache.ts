import type { FastifyInstance, FastifyReply, FastifyRequest, RouteHandlerMethod } from 'fastify';
import { LRUCache } from 'lru-cache';
import { ZodObject } from 'zod';
import type { BaseDependencies } from '../baseDependencies.js';
import type { Clock } from '../time.js';
import { encodeResponse, sendEncodedResponse, type EncodedResponse } from './encodedResponse.js';
import { createLoadLimit } from './loadLimit.js';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** The handler's result depends only on content and on the parameters in its schema, so clients share it. */
    isCacheable?: boolean;
    /** Selects the requests to a cacheable route whose result depends on the user. They bypass the cache. */
    isPersonal?(request: FastifyRequest): boolean;
  }
}

type RawQuery = { Querystring: Record<string, unknown> };
type ResponseStore = LRUCache<string, EncodedResponse, () => Promise<EncodedResponse>>;

const CACHE_KEY_DECORATOR = 'cacheKey';
const VARY = 'Accept-Encoding, Authorization';
const MAX_CACHE_BYTES = 64 * 1024 * 1024;
/** An estimate of the objects around an entry's buffers, so that many small entries are bounded too. */
const ENTRY_OVERHEAD_BYTES = 1024;
/** Some content follows the clock (an overdue match stops being a next match), so entries also expire. */
const ENTRY_TTL_MS = 30_000;

/** Concurrent misses on one key share one load, and a failure is not stored. */
function createResponseStore(clock: Clock): ResponseStore {
  return new LRUCache({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: ({ body, gzipBody }) => body.length + gzipBody.length + ENTRY_OVERHEAD_BYTES,
    ttl: ENTRY_TTL_MS,
    ttlResolution: 0,
    perf: { now: () => clock.now().getTime() },
    fetchMethod: (_key, _staleResponse, { context: loadResponse }) => loadResponse(),
    // A load whose entry is evicted still answers its requests.
    ignoreFetchAbort: true,
  });
}

/** The path and the query parameters that the route declares, so an unknown parameter creates no entry. */
function buildCacheKey(request: FastifyRequest<RawQuery>): string {
  const querySchema = request.routeOptions.schema?.querystring;
  const parameterNames = querySchema instanceof ZodObject ? Object.keys(querySchema.shape) : [];
  const [path] = request.url.split('?');
  return JSON.stringify([path, parameterNames.map(name => request.query[name])]);
}

function setCacheHeaders(request: FastifyRequest, reply: FastifyReply): void {
  // A phone's HTTP cache would keep a personal response, with its token, after sign-out.
  reply.header('cache-control', request.headers.authorization ? 'private, no-store' : 'no-cache');
  const corsVary = reply.getHeader('vary');
  reply.header('vary', corsVary ? `${String(corsVary)}, ${VARY}` : VARY);
}

/** Caches the responses of the routes in `scope` that set `isCacheable`, until any process changes content. */
export function registerResponseCache(
  scope: FastifyInstance,
  { config, pubSub, clock }: BaseDependencies,
): void {
  const limitLoad = createLoadLimit(scope, config.rateLimitPerMinute);
  let store = createResponseStore(clock);

  // A load that began before the change may have read the old rows, and finishes in the discarded store.
  function replaceStore(): void {
    store = createResponseStore(clock);
  }
  pubSub.subscribe('content_changed', replaceStore);
  pubSub.onReconnect(replaceStore);

  function wrapHandler(handler: RouteHandlerMethod): RouteHandlerMethod {
    return async (request, reply) => {
      if (request.routeOptions.config.isPersonal?.(request)) return handler.call(scope, request, reply);

      async function loadResponse(): Promise<EncodedResponse> {
        return encodeResponse(reply, await handler.call(scope, request, reply));
      }
      const response = await store.forceFetch(request.getDecorator<string>(CACHE_KEY_DECORATOR), {
        context: () => limitLoad(request, loadResponse),
      });
      return sendEncodedResponse(reply, response);
    };
  }

  scope.decorateRequest(CACHE_KEY_DECORATOR, '');
  // The input of a stored response has passed validation before, so a guest's request ends here.
  scope.addHook<RawQuery>('preValidation', (request, reply, done) => {
    setCacheHeaders(request, reply);
    const cacheKey = buildCacheKey(request);
    request.setDecorator(CACHE_KEY_DECORATOR, cacheKey);
    const response = request.headers.authorization === undefined && store.get(cacheKey);
    if (response) sendEncodedResponse(reply, response);
    else done();
  });
  scope.addHook('onRoute', route => {
    if (route.config?.isCacheable) route.handler = wrapHandler(route.handler);
  });
}
