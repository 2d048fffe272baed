import { runWithPollingLock } from '../jobs/pollingLock.js';
import { runJobs } from '../jobs/runner.js';
import { startService, type BackgroundService } from '../jobs/service.js';
import { createFeedJobs } from './jobs.js';
import type { FeedDependencies } from './feedJob.js';

/** Every process calls this; the one that holds the polling lock reads the feed, the news and the images. */
export function startFeedPolling(dependencies: FeedDependencies): BackgroundService {
  const { config, intervals, logger } = dependencies;
  const lockOptions = { databaseUrl: config.databaseUrl, checkIntervalMs: intervals.lockCheckMs, logger };

  function runFeedJobs(signal: AbortSignal): Promise<void> {
    return runJobs(createFeedJobs(dependencies, signal), { logger, retryMs: intervals.retryMs, signal });
  }

  return startService(stopSignal => runWithPollingLock(lockOptions, stopSignal, runFeedJobs));
}
