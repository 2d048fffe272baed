import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isDatabaseUnavailable } from '../db/unavailability.js';
import { HttpError, createInvalidRequestError } from '../errors.js';

const CODE_BY_STATUS: Record<number, string> = {
  404: 'not_found',
  413: 'body_too_large',
  429: 'rate_limited',
};

const ZOD_PREFIX = /^Invalid (input|option): /;

function convertError(error: FastifyError): HttpError {
  if (error instanceof HttpError) return error;

  const [issue] = error.validation ?? [];
  if (issue) {
    const parameter = issue.instancePath.split('/')[1] || (error.validationContext ?? 'request');
    return createInvalidRequestError(parameter, issue.message?.replace(ZOD_PREFIX, '') ?? 'unexpected value');
  }
  const { statusCode = 500 } = error;
  if (statusCode === 415) {
    return new HttpError(415, 'unsupported_media_type', 'Invalid Content-Type: expected application/json');
  }
  if (statusCode < 500) {
    return new HttpError(statusCode, CODE_BY_STATUS[statusCode] ?? 'invalid_request', error.message);
  }
  if (isDatabaseUnavailable(error)) return new HttpError(503, 'unavailable', 'The database is unavailable');
  return new HttpError(500, 'internal', 'Internal server error');
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { statusCode, code, message } = convertError(error);
  if (statusCode === 500)
    request.log.error({ err: error, route: request.routeOptions.url }, 'Request failed');
  if (statusCode === 503) {
    request.log.warn({ reason: error.message }, 'Service unavailable');
    reply.header('retry-after', '1');
  }
  reply
    .code(statusCode)
    .header('cache-control', 'no-store')
    .type('application/json; charset=utf-8')
    .send(JSON.stringify({ code, message }));
}

export function rejectUnknownRoute(request: FastifyRequest): never {
  throw new HttpError(404, 'not_found', `No ${request.method} route at this path`);
}
