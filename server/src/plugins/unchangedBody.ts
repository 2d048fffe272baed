import type { FastifyReply, FastifyRequest } from 'fastify';
import { computeFingerprint } from '../content/fingerprint.js';

/**
 * A `preSerialization` hook for a large result made of cached records. @fastify/etag would hash the serialized body;
 * given the ETag, it answers 304 without needing one.
 */
export async function skipUnchangedBody(
  request: FastifyRequest,
  reply: FastifyReply,
  result: unknown,
): Promise<unknown> {
  if (reply.statusCode !== 200) return result;

  const etag = `W/"${computeFingerprint(result)}"`;
  reply.header('etag', etag);
  if (request.headers['if-none-match'] === etag) reply.serializer(() => '');
  return result;
}
