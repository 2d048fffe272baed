/** A failure that the client can act on. The error handler sends it as `{ code, message }`. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
    this.name = 'HttpError';
  }
}

export function createNotFoundError(resource: string, id: string): HttpError {
  return new HttpError(404, 'not_found', `No ${resource} with id "${id}"`);
}

export function createInvalidRequestError(parameter: string, reason: string): HttpError {
  return new HttpError(400, 'invalid_request', `Invalid ${parameter}: ${reason}`);
}
