import { ReadableStream } from 'node:stream/web';

import type { Services } from '@platform/services';

const HEARTBEAT_INTERVAL_MS = 20_000;

interface FakeConnection {
  token: string | null;
  missedSeconds: number | null;
  isOpen: boolean;
  controller?: ReadableStreamDefaultController<Uint8Array>;
}

function formatEvent(event: string, data: object) {
  return `event: ${event}\ndata: ${JSON.stringify(data)}\n\n`;
}

/** The server's side of `GET /events`. */
export function createFakeEventStream() {
  const connections: FakeConnection[] = [];
  const state = {
    status: 200,
    sendsHeartbeats: true,
    /** What a reconnection receives first. */
    missedEvents: [['resumed', { isComplete: true }]] as [string, object][],
  };

  const getOpenConnections = () => connections.filter(connection => connection.isOpen);

  function endConnection(connection: FakeConnection) {
    if (connection.isOpen) connection.controller?.error(new Error('Connection ended'));
    connection.isOpen = false;
  }

  function writeText(text: string) {
    getOpenConnections().forEach(({ controller }) => controller?.enqueue(new TextEncoder().encode(text)));
  }

  const fetchStream: Services['fetchStream'] = async (url, { headers, signal }) => {
    const missedSeconds = new URL(url).searchParams.get('missedSeconds');
    const connection: FakeConnection = {
      token: headers.Authorization?.replace('Bearer ', '') ?? null,
      missedSeconds: missedSeconds === null ? null : Number(missedSeconds),
      isOpen: state.status === 200,
    };
    connections.push(connection);
    const heartbeat = setInterval(() => state.sendsHeartbeats && writeText(':\n\n'), HEARTBEAT_INTERVAL_MS);
    signal.addEventListener('abort', () => {
      clearInterval(heartbeat);
      endConnection(connection);
    });
    const body = new ReadableStream({ start: controller => void (connection.controller = controller) });
    if (missedSeconds !== null) state.missedEvents.forEach(event => writeText(formatEvent(...event)));
    return { ok: connection.isOpen, status: state.status, body };
  };

  return {
    state,
    connections,
    fetchStream,
    getOpenConnections,
    sendEvent: (event: string, data: object) => writeText(formatEvent(event, data)),
    sendRetryField: (spreadMs: number) => writeText(`retry: ${spreadMs}\n\n`),
    disconnect: () => connections.forEach(endConnection),
  };
}
