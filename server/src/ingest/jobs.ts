import type { Job } from '../jobs/runner.js';
import { syncImages } from './images/sync.js';
import { syncNews } from './news/sync.js';
import { createProviderClient } from './provider/client.js';
import { createRequestQuota, type RequestPriority } from './provider/quota.js';
import { createReplaySync } from './replays/sync.js';
import { createMonitoredJob, type FeedDependencies, type FeedJob, type JobContext } from './feedJob.js';
import { createScoreDelayJob } from './scoreDelay.js';
import { createStatisticsSync } from './statistics/sync.js';
import type { JobName } from './status.js';
import type { SyncContext } from './sync/context.js';
import { syncChangedMatches, syncLiveMatches } from './sync/matches.js';
import { syncRosters } from './sync/rosters.js';
import { reconcileOpenSplits, syncCatalog } from './sync/splits.js';

/** The longest regular delay of each job that the configuration enables, in the order of their first runs. */
export function listJobIntervals({
  config,
  intervals,
}: Pick<FeedDependencies, 'config' | 'intervals'>): Pick<FeedJob, 'name' | 'intervalMs'>[] {
  const jobs: Pick<FeedJob, 'name' | 'intervalMs'>[] = [
    { name: 'live', intervalMs: intervals.idleMs },
    // The first run sets the starting point for changes, so it precedes the backfill.
    { name: 'changes', intervalMs: intervals.changesMs },
    { name: 'catalog', intervalMs: intervals.catalogMs },
    { name: 'rosters', intervalMs: intervals.rostersMs },
    // News tags refer to stored teams and players.
    { name: 'news', intervalMs: intervals.newsMs },
    { name: 'images', intervalMs: intervals.imagesMs },
    { name: 'reconciliation', intervalMs: intervals.reconciliationMs },
    { name: 'statistics', intervalMs: intervals.statisticsMs },
    { name: 'replays', intervalMs: intervals.replaysMs },
  ];
  return jobs
    .filter(job => job.name !== 'news' || config.newsFeedUrl)
    .filter(job => job.name !== 'replays' || config.twitchCredentials);
}

export function createFeedJobs(dependencies: FeedDependencies, signal: AbortSignal): Job[] {
  const quota = createRequestQuota(dependencies.config.feedRequestsPerMinute, signal);
  const readTimesByMatchId = new Map<string, number>();
  const addClient = (context: JobContext, priority: RequestPriority): SyncContext => ({
    ...context,
    client: createProviderClient({ ...context, quota, priority }),
    readTimesByMatchId,
  });
  const syncStatistics = createStatisticsSync();
  const syncReplays = createReplaySync(dependencies, signal);
  const implementations: Record<JobName, FeedJob['run']> = {
    live: context => syncLiveMatches(addClient(context, 'live')),
    changes: context => syncChangedMatches(addClient(context, 'background')),
    catalog: context => syncCatalog(addClient(context, 'background')),
    rosters: context => syncRosters(addClient(context, 'background')),
    news: syncNews,
    images: syncImages,
    reconciliation: context => reconcileOpenSplits(addClient(context, 'background')),
    statistics: context => syncStatistics(addClient(context, 'backlog')),
    replays: syncReplays,
  };
  const monitoredJobs = listJobIntervals(dependencies).map(job =>
    createMonitoredJob({ ...job, run: implementations[job.name] }, dependencies),
  );
  return [createScoreDelayJob(dependencies), ...monitoredJobs];
}
