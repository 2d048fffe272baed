import { setMaxListeners } from 'node:events';
import { createFeedJobs } from './jobs.js';
import { runWithPollingLock } from './pollingLock.js';
import { createJobRunner, repeatJob, type FeedDependencies } from './scheduler.js';

/** Starts the jobs one after another, because each needs the data of those before it, then repeats each on its own. */
async function runFeedJobs(dependencies: FeedDependencies, signal: AbortSignal): Promise<void> {
  // Each waiting job and each request in flight listens to the signal.
  setMaxListeners(0, signal);
  const loops: Promise<void>[] = [];
  for (const job of createFeedJobs(dependencies, signal)) {
    if (signal.aborted) break;
    const runJob = createJobRunner(job, dependencies, signal);
    loops.push(repeatJob(runJob, await runJob(), signal));
  }
  await Promise.all(loops);
}

/** Every process calls this; the one that holds the polling lock reads the feed, the news and the images. */
export function startFeedPolling(dependencies: FeedDependencies): { stop(): Promise<void> } {
  const controller = new AbortController();
  const completion = runWithPollingLock(dependencies, controller.signal, signal =>
    runFeedJobs(dependencies, signal),
  );
  return {
    async stop() {
      controller.abort();
      await completion;
    },
  };
}
