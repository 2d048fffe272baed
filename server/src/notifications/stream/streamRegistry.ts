import type { ServerResponse } from 'node:http';
import type { UserSession } from '../../accounts/sessions.js';

/** A client that is this far behind, beyond the kernel's socket buffers, has stopped reading. */
const MAX_BUFFERED_BYTES = 256 * 1024;

export interface EventStream {
  response: ServerResponse;
  clientKey: string;
  session: UserSession | null;
}

/** The open event streams of this process. */
export interface StreamRegistry {
  all: ReadonlySet<EventStream>;
  addStream(stream: EventStream): void;
  listByClient(clientKey: string): ReadonlySet<EventStream>;
  listByUser(userId: string): ReadonlySet<EventStream>;
  listBySession(sessionId: string): ReadonlySet<EventStream>;
}

const NO_STREAMS: ReadonlySet<EventStream> = new Set();

export function createStreamRegistry(): StreamRegistry {
  const all = new Set<EventStream>();
  // Client addresses, user ids and session ids cannot collide, so one index serves all three.
  const streamsByKey = new Map<string, Set<EventStream>>();

  function listByKey(key: string): ReadonlySet<EventStream> {
    return streamsByKey.get(key) ?? NO_STREAMS;
  }

  function addStream(stream: EventStream): void {
    const { response, clientKey, session } = stream;
    const keys = session ? [clientKey, session.userId, session.sessionId] : [clientKey];
    all.add(stream);
    for (const key of keys) streamsByKey.set(key, (streamsByKey.get(key) ?? new Set()).add(stream));

    response.once('close', () => {
      all.delete(stream);
      for (const key of keys) {
        streamsByKey.get(key)?.delete(stream);
        if (listByKey(key).size === 0) streamsByKey.delete(key);
      }
    });
  }

  return { all, addStream, listByClient: listByKey, listByUser: listByKey, listBySession: listByKey };
}

type EventName = 'match' | 'match-deleted' | 'notification' | 'follows-changed' | 'resumed';

export function formatEvent(name: EventName, data: object): string {
  return `event: ${name}\ndata: ${JSON.stringify(data)}\n\n`;
}

/** Every stream shares one buffer, so the memory does not grow with the number of streams. */
export function writeToStreams(streams: Iterable<EventStream>, text: string): void {
  const buffer = Buffer.from(text);
  for (const { response } of streams) {
    if (response.writableLength > MAX_BUFFERED_BYTES) response.destroy();
    else if (!response.writableEnded) response.write(buffer);
  }
}

/** A phone whose stream closes reconnects and gets the events that it missed. */
export function closeStreams(streams: Iterable<EventStream>): void {
  for (const { response } of streams) {
    response.end();
    // Ending alone waits for the client to read, which a stalled one never does.
    response.destroy();
  }
}
