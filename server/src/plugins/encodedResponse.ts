import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { FastifyReply } from 'fastify';
import { encodeWithRecords } from '../content/recordJson.js';

/** A response that is serialized, compressed and hashed once, and sent many times. */
export interface EncodedResponse {
  contentType: string;
  /** The quoted part of the ETag. The header is weak, because both encodings share it. */
  opaqueTag: string;
  body: Buffer;
  gzipBody: Buffer;
}

const JSON_CONTENT_TYPE = 'application/json; charset=utf-8';
/** Matches `gzip` unless its weight is zero. */
const ACCEPTS_GZIP = /\bgzip\b(?!\s*;\s*q=0(?:\.0*)?\s*(?:,|$))/i;

const compressWithGzip = promisify(gzip);

/** Small buffers are slices of a shared allocation, which a stored slice would keep in memory whole. */
function copyToOwnAllocation(source: Buffer): Buffer {
  return Buffer.alloc(source.length, source);
}

/** `result` is what a handler returned: an object for its response schema, or text of the type that it set. */
export async function encodeResponse(reply: FastifyReply, result: unknown): Promise<EncodedResponse> {
  const body = Buffer.from(typeof result === 'string' ? result : String(reply.serialize(result)));
  return {
    contentType: String(reply.getHeader('content-type') ?? JSON_CONTENT_TYPE),
    opaqueTag: `"${hash('sha1', body, 'base64url')}"`,
    body: copyToOwnAllocation(body),
    gzipBody: copyToOwnAllocation(await compressWithGzip(body)),
  };
}

export function sendEncodedResponse(reply: FastifyReply, response: EncodedResponse): FastifyReply {
  const { 'if-none-match': clientTags = '', 'accept-encoding': encodings = '' } = reply.request.headers;
  reply.header('etag', `W/${response.opaqueTag}`).type(response.contentType);

  if (clientTags.includes(response.opaqueTag)) return reply.code(304).send();
  if (ACCEPTS_GZIP.test(encodings)) return reply.header('content-encoding', 'gzip').send(response.gzipBody);
  return reply.send(response.body);
}

/** For a large personal result made of shared records, which have each passed their schema. */
export function sendWithRecords(reply: FastifyReply, result: object): FastifyReply {
  return reply.type(JSON_CONTENT_TYPE).send(encodeWithRecords(result));
}
