/** A response with a status outside 2xx. `code` is the API's error code, or null when the body has none. */
export class ApiResponseError extends Error {
  constructor(
    readonly status: number,
    readonly code: string | null,
    message: string,
  ) {
    super(message);
    this.name = 'ApiResponseError';
  }
}

export function getErrorCode(error: unknown): string | null {
  return error instanceof ApiResponseError ? error.code : null;
}
