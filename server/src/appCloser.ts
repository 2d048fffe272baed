import type { Socket } from 'node:net';
import type { Api } from './routes/api.js';

const IDLE_CONNECTION_SWEEP_MS = 100;
/** The time that a connection accepted just before the shutdown has to send its request. */
const FIRST_REQUEST_TIMEOUT_MS = 1000;

/**
 * Call it before `listen()`. `app.close()` alone ends only the connections that are idle at that moment. It waits for
 * the others' keep-alive, and for a connection that never sends a request, which Node does not count as idle.
 */
export function createAppCloser(app: Api): () => Promise<void> {
  const sockets = new Set<Socket>();
  app.server.on('connection', socket => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
  });

  function closeUnusedConnections(): void {
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
  }

  return async () => {
    const idleTimer = setInterval(() => app.server.closeIdleConnections(), IDLE_CONNECTION_SWEEP_MS);
    const unusedTimer = setTimeout(closeUnusedConnections, FIRST_REQUEST_TIMEOUT_MS);
    await app.close().finally(() => {
      clearInterval(idleTimer);
      clearTimeout(unusedTimer);
    });
  };
}
