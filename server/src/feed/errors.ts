import { normalizeLine } from './text.js';

/**
 * The messages of an error and its causes, on one line. `/health` publishes the text, so a system error
 * contributes its code instead of its message, which names a host.
 */
export function describeError(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  const { code, syscall }: NodeJS.ErrnoException = error;
  const message = normalizeLine(code && (syscall || !error.message) ? code : error.message);
  return error.cause === undefined ? message : `${message}: ${describeError(error.cause)}`;
}
