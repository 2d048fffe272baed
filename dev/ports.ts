import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

/** Binds `port`, releases it and returns its number. Port 0 gives a free one; a busy one rejects. */
export async function probePort(host: string, port: number): Promise<number> {
  const server = createServer().listen(port, host);
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}
