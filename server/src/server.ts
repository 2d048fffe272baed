import { createApp } from './app.js';
import type { Config } from './config.js';
import { createDependencies, type DependencyOverrides } from './dependencies.js';
import { startFeedPolling } from './feed/polling.js';
import { startWorker } from './jobs/worker.js';

export interface RunningServer {
  /** The origin that the server listens on, such as `http://127.0.0.1:3000`. */
  address: string;
  /** Finishes the requests and jobs in flight, then closes every connection. */
  stop(): Promise<void>;
}

/** Starts the API, the job worker and the feed polling. The database must be migrated. */
export async function startServer(config: Config, overrides?: DependencyOverrides): Promise<RunningServer> {
  const dependencies = createDependencies(config, overrides);
  const { pool, changeFeed } = dependencies;
  const services: { stop(): Promise<void> }[] = [];

  async function stop(): Promise<void> {
    await Promise.all(services.splice(0).map(service => service.stop()));
    await changeFeed.stop();
    await pool.end();
  }

  try {
    await changeFeed.start();
    const app = await createApp(dependencies);
    services.push({ stop: () => app.close() });
    const address = await app.listen({ host: config.host, port: config.port });
    services.push(await startWorker(dependencies));
    services.push(await startFeedPolling(dependencies));
    return { address, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
