import { destination, pino, type DestinationStream, type Logger } from 'pino';

const EMAIL_ADDRESS = /[^\s<>"'(),:;/]{1,64}@[^\s<>"'(),:;/]+/g;

/**
 * Keeps only the fields that describe the failure. Driver errors also carry row values, recipients and
 * connection settings, and SMTP replies quote the recipient in the message.
 */
function serializeError(error: unknown): Record<string, unknown> {
  if (!(error instanceof Error)) return { message: String(error).replace(EMAIL_ADDRESS, '[email]') };
  return {
    type: error.name,
    code: 'code' in error ? error.code : undefined,
    message: error.message.replace(EMAIL_ADDRESS, '[email]'),
    stack: error.stack?.replace(EMAIL_ADDRESS, '[email]'),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Writes JSON lines. The default stream is asynchronous, so lines are batched under load. */
export function createLogger(
  level: string,
  stream: DestinationStream = destination({ sync: false }),
): Logger {
  return pino(
    {
      level,
      serializers: {
        err: serializeError,
        // Fastify's default adds the client address and the query string.
        req: (request: { method: string }) => ({ method: request.method }),
      },
    },
    stream,
  );
}
