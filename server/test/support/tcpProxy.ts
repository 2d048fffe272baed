import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { onTestFinished } from 'vitest';

/**
 * Forwards a server's connections to the test's database, so that a test can make PostgreSQL unreachable
 * without stopping the cluster that other tests use.
 */
export async function startTcpProxy(databaseUrl: string) {
  const target = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  let isAvailable = true;
  let isFrozen = false;

  const server = createServer(client => {
    if (!isAvailable) return void client.resetAndDestroy();
    const upstream = connect(Number(target.port || 5432), target.hostname);
    for (const [socket, peer] of [
      [client, upstream],
      [upstream, client],
    ] as const) {
      sockets.add(socket);
      socket.setNoDelay().on('data', chunk => isFrozen || peer.write(chunk));
      socket.on('error', () => peer.destroy());
      socket.on('close', () => {
        sockets.delete(socket);
        peer.destroy();
      });
    }
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  function interruptConnections(): void {
    isAvailable = false;
    for (const socket of sockets) socket.destroy();
  }

  onTestFinished(() => {
    interruptConnections();
    server.close();
  });

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    url: url.href,
    /** Closes every connection and resets new ones. */
    interrupt: interruptConnections,
    /** Keeps every connection open and accepts new ones, but forwards nothing more. */
    freeze: () => void (isFrozen = true),
    resume: () => void (isAvailable = true),
  };
}
