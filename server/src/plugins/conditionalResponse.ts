import { hash } from 'node:crypto';
import { constants, gzipSync } from 'node:zlib';
import type { FastifyReply, FastifyRequest } from 'fastify';

export const JSON_CONTENT_TYPE = 'application/json; charset=utf-8';
const VARY = 'Accept-Encoding, Authorization';
/** Matches `gzip` unless its weight is zero. */
const ACCEPTS_GZIP = /\bgzip\b(?!\s*;\s*q=0(?:\.0*)?\s*(?:,|$))/i;

/** The tag is weak because the gzip and identity encodings share it. */
export function computeEtag(content: string | Buffer): string {
  return `W/"${hash('sha1', content, 'base64url')}"`;
}

export function acceptsGzip(request: FastifyRequest): boolean {
  return ACCEPTS_GZIP.test(request.headers['accept-encoding'] ?? '');
}

/** Sets the validator headers. Returns true, having answered 304, when the client holds this version. */
export function sendIfNotModified(reply: FastifyReply, etag: string): boolean {
  // A phone's HTTP cache would keep a personal response, with its token, after sign-out.
  const isPrivate = reply.request.headers.authorization !== undefined;
  const corsVary = reply.getHeader('vary');
  reply.header('vary', corsVary ? `${String(corsVary)}, ${VARY}` : VARY);
  reply.header('etag', etag).header('cache-control', isPrivate ? 'private, no-store' : 'no-cache');
  if (!reply.request.headers['if-none-match']?.includes(etag.slice('W/'.length))) return false;

  reply.code(304).send();
  return true;
}

/** Sends one user's JSON. `serialize` is not called when the client holds the version that `etag` names. */
export function sendPrivateJson(reply: FastifyReply, etag: string, serialize: () => Buffer): void {
  if (sendIfNotModified(reply, etag)) return;

  let body = serialize();
  if (acceptsGzip(reply.request)) {
    // At this size and level, handing the work to the thread pool costs more than doing it.
    body = gzipSync(body, { level: constants.Z_BEST_SPEED });
    reply.header('content-encoding', 'gzip');
  }
  reply.type(JSON_CONTENT_TYPE).send(body);
}
