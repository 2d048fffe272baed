/** A failure that the client can act on. The error handler sends it as `{ code, message }`. */
export class ApiError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
    this.name = 'ApiError';
  }
}

export function createNotFoundError(resource: string, id: string): ApiError {
  return new ApiError(404, 'not_found', `No ${resource} with id "${id}"`);
}

export function createInvalidRequestError(parameter: string, reason: string): ApiError {
  return new ApiError(400, 'invalid_request', `Invalid ${parameter}: ${reason}`);
}
