import { createApp } from './app.js';
import type { Config } from './config.js';
import { assertMigrated } from './db/migrate.js';
import { closeConnections, createDependencies, type DependencyOverrides } from './dependencies.js';
import { startFeedPolling } from './ingest/polling.js';
import { refreshOutdatedSplits } from './ingest/store/derivedData.js';
import { withContentTransaction } from './ingest/store/transaction.js';
import type { BackgroundService } from './jobs/service.js';
import type { Api } from './routes/api.js';
import { startWorker } from './worker.js';

/** Connections queue while a score is written to every stream. One past the queue is retried only seconds later. */
const CONNECTION_BACKLOG = 4096;

export interface RunningServer {
  /** The origin that the server listens on, such as `http://127.0.0.1:3000`. */
  address: string;
  /** Finishes the requests and jobs in flight, then closes every connection. */
  stop(): Promise<void>;
}

const IDLE_CONNECTION_SWEEP_MS = 100;

/** `close()` ends only the connections that are idle at that moment, and waits for the others' keep-alive. */
async function closeApp(app: Api): Promise<void> {
  const timer = setInterval(() => app.server.closeIdleConnections(), IDLE_CONNECTION_SWEEP_MS);
  await app.close().finally(() => clearInterval(timer));
}

/** Starts the API, the job worker and the feed polling. */
export async function startServer(config: Config, overrides?: DependencyOverrides): Promise<RunningServer> {
  const dependencies = createDependencies(config, overrides);
  const { clock, jobPool, pubSub } = dependencies;
  const jobDependencies = { ...dependencies, pool: jobPool };
  const services: BackgroundService[] = [];

  async function stopServer(): Promise<void> {
    await Promise.all(services.splice(0).map(service => service.stop()));
    await closeConnections(dependencies);
  }

  try {
    await assertMigrated(jobPool);
    await withContentTransaction(jobPool, db => refreshOutdatedSplits(db, clock.now()));
    await pubSub.start();
    const app = await createApp(dependencies);
    services.push({ stop: () => closeApp(app) });
    const address = await app.listen({ host: config.host, port: config.port, backlog: CONNECTION_BACKLOG });
    services.push(startWorker(jobDependencies), startFeedPolling(jobDependencies));
    return { address, stop: stopServer };
  } catch (error) {
    await stopServer();
    throw error;
  }
}
