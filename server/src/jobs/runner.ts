import { setMaxListeners } from 'node:events';
import type { Logger } from 'pino';
import { MINUTE_MS, waitUnlessAborted } from '../time.js';
import { computeRetryDelayMs } from './backoff.js';

const MAX_RETRY_DELAY_MS = 15 * MINUTE_MS;

export interface JobResult {
  nextDelayMs: number;
}

/** Background work that repeats. What remains to be done is in the database, so any process can continue it. */
export interface Job {
  name: string;
  /** The delay between two runs, unless a run returns another. */
  intervalMs: number;
  run(signal: AbortSignal): Promise<JobResult> | Promise<void>;
}

interface RunnerOptions {
  logger: Logger;
  /** The delay after a job's first failure. It doubles with each further one, up to the job's interval. */
  retryMs: number;
  signal: AbortSignal;
}

/** Runs a job once and returns the delay before its next run. Never rejects. */
type JobRunner = () => Promise<number>;

export function createJobRunner(job: Job, { logger, retryMs, signal }: RunnerOptions): JobRunner {
  const backoffLimits = { firstDelayMs: retryMs, maxDelayMs: Math.min(job.intervalMs, MAX_RETRY_DELAY_MS) };
  let failureCount = 0;

  return async () => {
    try {
      const result = await job.run(signal);
      failureCount = 0;
      return result?.nextDelayMs ?? job.intervalMs;
    } catch (error) {
      const retryDelayMs = computeRetryDelayMs(failureCount, backoffLimits);
      failureCount += 1;
      if (!signal.aborted) logger.error({ err: error, job: job.name, retryDelayMs }, 'Job failed');
      return retryDelayMs;
    }
  };
}

async function repeatJob(runJob: JobRunner, initialDelayMs: number, signal: AbortSignal): Promise<void> {
  await waitUnlessAborted(initialDelayMs, signal);
  while (!signal.aborted) await waitUnlessAborted(await runJob(), signal);
}

/**
 * Makes the first runs in order, so that a job can rely on those before it, and then repeats each job on its
 * own. Resolves when `options.signal` has aborted and the runs in progress have ended.
 */
export async function runJobs(jobs: Job[], options: RunnerOptions): Promise<void> {
  const { signal } = options;
  // Each waiting job and each request in flight listens to the signal.
  setMaxListeners(0, signal);
  const repetitions: Promise<void>[] = [];
  for (const job of jobs) {
    if (signal.aborted) break;
    const runJob = createJobRunner(job, options);
    const initialDelayMs = await runJob();
    repetitions.push(repeatJob(runJob, initialDelayMs, signal));
  }
  await Promise.all(repetitions);
}
