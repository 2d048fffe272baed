import pLimit from 'p-limit';
import type { Job } from '../jobs/runner.js';
import { syncImages } from './images/sync.js';
import { syncNews } from './news/sync.js';
import { createProviderClients } from './provider/client.js';
import { createMonitoredJob, type FeedDependencies, type FeedJob, type JobContext } from './scheduler.js';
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
  ];
  return jobs.filter(job => job.name !== 'news' || config.newsFeedUrl);
}

export function createFeedJobs(dependencies: FeedDependencies, signal: AbortSignal): Job[] {
  const clients = createProviderClients(dependencies, signal);
  const runExclusively = pLimit(1);
  const addClient = (context: JobContext, client = clients.background): SyncContext => ({
    ...context,
    client,
    runExclusively,
  });
  const implementations: Record<JobName, FeedJob['run']> = {
    live: context => syncLiveMatches(addClient(context, clients.live)),
    changes: context => syncChangedMatches(addClient(context)),
    catalog: context => syncCatalog(addClient(context)),
    rosters: context => syncRosters(addClient(context)),
    news: syncNews,
    images: syncImages,
    reconciliation: context => reconcileOpenSplits(addClient(context)),
  };
  return listJobIntervals(dependencies).map(job =>
    createMonitoredJob({ ...job, run: implementations[job.name] }, dependencies),
  );
}
