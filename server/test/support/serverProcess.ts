import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, open, readFile, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { TEST_ENVIRONMENT } from './environment.js';

export interface ServerProcess {
  address: string;
  child: ChildProcess;
  readLog(): Promise<string>;
  /** Sends `signal` and resolves with the exit code. Calling it again is harmless. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

interface Entry {
  url: URL;
  execArgv: string[];
}

const SOURCE_ENTRY: Entry = {
  url: new URL('../../src/main.ts', import.meta.url),
  execArgv: ['--import', 'tsx'],
};

/** A feed that always fails, so that the server leaves the rows that the caller inserted as they are. */
async function startUnavailableFeed(): Promise<{ url: string; close(): void }> {
  const server = createServer((_request, response) => response.writeHead(503).end()).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, close: () => server.close() };
}

/** Runs the real server as a child process on a free port, with its log in a file. */
export async function startServerProcess(
  environment: { DATABASE_URL: string } & Record<string, string>,
  entry = SOURCE_ENTRY,
): Promise<ServerProcess> {
  const feed = await startUnavailableFeed();
  const logDirectory = await mkdtemp(join(tmpdir(), 'laneside-server-'));
  const logPath = join(logDirectory, 'server.log');
  const logFile = await open(logPath, 'w');
  const child = fork(entry.url, {
    cwd: new URL('../..', import.meta.url),
    execArgv: entry.execArgv,
    env: { ...TEST_ENVIRONMENT, FEED_URL: feed.url, ...environment },
    stdio: ['ignore', logFile.fd, logFile.fd, 'ipc'],
  });
  const exit = once(child, 'exit');
  await logFile.close();

  const readLog = (): Promise<string> => readFile(logPath, 'utf8');

  async function stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
    child.kill(signal);
    await exit;
    feed.close();
    await rm(logDirectory, { recursive: true, force: true });
    return child.exitCode;
  }

  for (;;) {
    const hasExited = child.exitCode !== null || child.signalCode !== null;
    const log = await readLog();
    const address = /Server listening at ([^"]+)"/.exec(log)?.[1];
    if (address) return { address, child, readLog, stop };
    if (hasExited) throw new Error(`The server exited with code ${await stop()}: ${log}`);
    await sleep(50);
  }
}
