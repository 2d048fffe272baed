import type { Config } from '../../config.js';
import { HttpError } from '../../errors.js';
import { closeStreams, type StreamRegistry } from './streamRegistry.js';

const MAX_STREAMS_PER_SESSION = 4;

/** Throws when the process or the client has reached its stream limit. */
export function assertStreamCapacity(streams: StreamRegistry, clientKey: string, config: Config): void {
  if (streams.all.size >= config.maxEventStreams) {
    const message = `The limit of ${config.maxEventStreams} open streams is reached`;
    throw new HttpError(503, 'unavailable', message);
  }
  if (streams.listByClient(clientKey).size >= config.rateLimitPerMinute) {
    const message = `The limit of ${config.rateLimitPerMinute} open streams per client is reached`;
    throw new HttpError(429, 'rate_limited', message);
  }
}

/** A phone that changes network leaves half-open streams, so the oldest are closed instead of refusing a new one. */
export function closeOldestStreams(streams: StreamRegistry, sessionId: string): void {
  closeStreams([...streams.listBySession(sessionId)].slice(0, -MAX_STREAMS_PER_SESSION));
}
