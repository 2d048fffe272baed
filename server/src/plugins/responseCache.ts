import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Dependencies } from '../dependencies.js';
import { acceptsGzip, sendIfNotModified, computeEtag, JSON_CONTENT_TYPE } from './conditionalResponse.js';
import { createContentCache } from './contentCache.js';

const MAX_CACHE_BYTES = 64 * 1024 * 1024;
/** An estimate of the objects around an entry's buffers, so that many small entries are bounded too. */
const ENTRY_OVERHEAD_BYTES = 1024;

const compressWithGzip = promisify(gzip);

type Headers = Record<string, string>;

interface StoredResponse {
  etag: string;
  headers: Headers;
  body: Buffer;
  gzipBody: Buffer;
  byteCount: number;
}

/** Public responses by URL. `load` must depend on nothing else of the request. */
export interface ResponseCache {
  /** A `preValidation` hook. A stored URL has passed validation before, so its response is sent at once. */
  sendCachedToGuest(request: FastifyRequest, reply: FastifyReply, done: () => void): void;
  /** Serialises the loaded value with the route's response schema. */
  sendJson(reply: FastifyReply, load: () => Promise<unknown>): void | Promise<void>;
  sendText(reply: FastifyReply, headers: Headers, load: () => Promise<string>): void | Promise<void>;
}

/** Small buffers are slices of a shared allocation, which a stored slice would keep in memory whole. */
function copyToOwnAllocation(source: Buffer): Buffer {
  return Buffer.alloc(source.length, source);
}

async function encodeResponse(headers: Headers, text: string): Promise<StoredResponse> {
  const body = copyToOwnAllocation(Buffer.from(text));
  const gzipBody = copyToOwnAllocation(await compressWithGzip(body));
  const byteCount = body.length + gzipBody.length + ENTRY_OVERHEAD_BYTES;
  return { etag: computeEtag(body), headers, body, gzipBody, byteCount };
}

function sendStoredResponse(reply: FastifyReply, response: StoredResponse): void {
  reply.headers(response.headers);
  if (sendIfNotModified(reply, response.etag)) return;

  if (acceptsGzip(reply.request)) reply.header('content-encoding', 'gzip').send(response.gzipBody);
  else reply.send(response.body);
}

export function createResponseCache(dependencies: Dependencies): ResponseCache {
  const cache = createContentCache<StoredResponse>(dependencies, MAX_CACHE_BYTES);

  const sendText: ResponseCache['sendText'] = (reply, headers, load) => {
    const response = cache.get(reply.request.url, async () => encodeResponse(headers, await load()));
    return response instanceof Promise
      ? response.then(loaded => sendStoredResponse(reply, loaded))
      : sendStoredResponse(reply, response);
  };

  return {
    sendCachedToGuest(request, reply, done) {
      const response = request.headers.authorization === undefined && cache.find(request.url);
      if (response) sendStoredResponse(reply, response);
      else done();
    },
    sendText,
    sendJson: (reply, load) =>
      sendText(reply, { 'content-type': JSON_CONTENT_TYPE }, async () =>
        String(reply.serialize(await load())),
      ),
  };
}
