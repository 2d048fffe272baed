import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import type { ConnectionError } from 'fastify';
import { HttpError } from '../errors.js';

const MALFORMED_REQUEST = new HttpError(400, 'invalid_request', 'The request is not valid HTTP');
const ERRORS_BY_CODE: Record<string, HttpError> = {
  ERR_HTTP_REQUEST_TIMEOUT: new HttpError(408, 'request_timeout', 'The request did not arrive in time'),
  HPE_HEADER_OVERFLOW: new HttpError(431, 'headers_too_large', 'The URL and headers exceed 16 KB'),
};

/** Answers in the API's error shape when the HTTP parser rejects a request before it reaches a route. */
export function sendClientError(error: ConnectionError, socket: Socket): void {
  const { statusCode, code, message } = ERRORS_BY_CODE[error.code] ?? MALFORMED_REQUEST;
  const body = JSON.stringify({ code, message });
  const head = [
    `HTTP/1.1 ${statusCode} ${STATUS_CODES[statusCode]}`,
    'connection: close',
    'content-type: application/json',
    `content-length: ${body.length}`,
  ];
  if (socket.writable) socket.write(`${head.join('\r\n')}\r\n\r\n${body}`);
  socket.destroy();
}
