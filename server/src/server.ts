import { createApp } from './app.js';
import { createAppCloser } from './appCloser.js';
import type { Config } from './config.js';
import { assertMigrated } from './db/migrate.js';
import { closeConnections, createDependencies, type DependencyOverrides } from './dependencies.js';
import { startFeedPolling } from './ingest/polling.js';
import { refreshOutdatedSplits } from './ingest/store/derivedData.js';
import { withContentTransaction } from './ingest/store/transaction.js';
import type { BackgroundService } from './jobs/service.js';
import { startWorker } from './worker.js';

/** Connections queue while a score is written to every stream. One past the queue is retried only seconds later. */
const CONNECTION_BACKLOG = 4096;

export interface RunningServer {
  /** The origin that the server listens on, such as `http://127.0.0.1:3000`. */
  address: string;
  /** Finishes the requests and jobs in flight, then closes every connection. */
  stop(): Promise<void>;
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
    services.push({ stop: createAppCloser(app) });
    const address = await app.listen({ host: config.host, port: config.port, backlog: CONNECTION_BACKLOG });
    services.push(startWorker(jobDependencies), startFeedPolling(jobDependencies));
    return { address, stop: stopServer };
  } catch (error) {
    await stopServer();
    throw error;
  }
}
