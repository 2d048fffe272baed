import { destination, pino, type DestinationStream, type Logger } from 'pino';

/** Lines are written to standard output in batches: every 4 KB, every 100 ms and at exit. */
const BUFFER_OPTIONS = { sync: false, minLength: 4096, periodicFlush: 100 };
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

/** Writes JSON lines. */
export function createLogger(level: string, stream: DestinationStream = destination(BUFFER_OPTIONS)): Logger {
  return pino(
    {
      level,
      hooks: {
        // Given an error and no message, pino would copy the error's message past the serializer.
        logMethod(parameters, write) {
          const [fields, message] = parameters;
          const hasError =
            fields instanceof Error || (typeof fields === 'object' && fields !== null && 'err' in fields);
          if (hasError && message === undefined) write.call(this, fields, 'Error');
          else write.apply(this, parameters);
        },
      },
      serializers: {
        err: serializeError,
        // Fastify's default adds the client address and the query string.
        req: (request: { method: string }) => ({ method: request.method }),
      },
    },
    stream,
  );
}
