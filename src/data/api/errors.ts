import { z } from 'zod';

const errorBodySchema = z.object({ code: z.string(), message: z.string() });

/** A response with a status outside 2xx. `code` is the API's error code, or null when the body has none. */
class ApiResponseError extends Error {
  constructor(
    readonly status: number,
    readonly code: string | null,
    message: string,
  ) {
    super(message);
    this.name = 'ApiResponseError';
  }
}

export function createResponseError(operation: string, status: number, body: unknown): ApiResponseError {
  const errorBody = errorBodySchema.safeParse(body).data;
  if (!errorBody) {
    return new ApiResponseError(
      status,
      null,
      `${operation} returned status ${status} without an API error body`,
    );
  }
  // A malformed id, as in a truncated link, names no record.
  const isUnknownId = errorBody.code === 'invalid_request' && operation.endsWith('{id}');
  return new ApiResponseError(status, isUnknownId ? 'not_found' : errorBody.code, errorBody.message);
}

export function getErrorCode(error: unknown): string | null {
  return error instanceof ApiResponseError ? error.code : null;
}
