import { normalizeLine } from './text.js';

/**
 * The messages of an error and its causes, on one line. `/health` publishes the text, so a network or database
 * error contributes its code instead of its message, which can name a host.
 */
export function describeError(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  const message =
    'code' in error && typeof error.code === 'string' ? error.code : normalizeLine(error.message);
  return error.cause === undefined ? message : `${message}: ${describeError(error.cause)}`;
}
