const SOCKET_ERROR_CODES = new Set([
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
]);
/** SQLSTATE classes: connection exception, insufficient resources, operator intervention (with timeouts). */
const UNAVAILABLE_SQLSTATE = /^(08|53|57)[0-9A-Z]{3}$/;
/** pg gives these errors no code. */
const DRIVER_MESSAGE = /^(Connection terminated|timeout exceeded|Query read timeout|Client has encountered)/;

export function isDatabaseUnavailable(error: Error & { code?: string }): boolean {
  const code = error.code ?? '';
  return (
    SOCKET_ERROR_CODES.has(code) || UNAVAILABLE_SQLSTATE.test(code) || DRIVER_MESSAGE.test(error.message)
  );
}
