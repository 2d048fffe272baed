import { destination, pino, type DestinationStream, type Logger } from 'pino';

const FLUSH_DELAY_MS = 50;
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

/** Joins lines into one write to standard output. Pino's own buffer measures its whole content on every line. */
function createBatchingStream(): DestinationStream {
  const output = destination();
  const lines: string[] = [];

  function flushLines(): void {
    if (lines.length > 0) output.write(lines.splice(0).join(''));
  }

  process.once('exit', flushLines);
  return {
    write(line) {
      if (lines.push(line) === 1) setTimeout(flushLines, FLUSH_DELAY_MS).unref();
    },
  };
}

/** Writes JSON lines. */
export function createLogger(level: string, stream = createBatchingStream()): Logger {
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
