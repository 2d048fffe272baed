import type { BaseDependencies } from '../baseDependencies.js';
import type { Job, JobResult } from '../jobs/runner.js';
import { describeError } from './errors.js';
import type { FeedIntervals } from './intervals.js';
import type { TwitchUrls } from './replays/twitchClient.js';
import { recordJobFailure, recordJobSuccess, type JobName } from './status.js';

export interface FeedDependencies extends Omit<BaseDependencies, 'pubSub'> {
  intervals: FeedIntervals;
  twitchUrls: TwitchUrls;
}

export interface JobContext extends FeedDependencies {
  /** Aborts when the process stops or loses the polling lock. */
  signal: AbortSignal;
  reportSkippedRecord(record: string, reason: string): void;
}

export interface FeedJob {
  name: JobName;
  intervalMs: number;
  run(context: JobContext): Promise<JobResult> | Promise<void>;
}

/** Gives the job its context, and records the outcome of each run for `/health`. */
export function createMonitoredJob(job: FeedJob, dependencies: FeedDependencies): Job {
  const { pool, clock } = dependencies;
  const logger = dependencies.logger.child({ job: job.name });
  let previouslySkipped = new Set<string>();

  async function recordFailure(startedAt: Date, error: unknown): Promise<void> {
    await recordJobFailure(pool, job.name, startedAt, describeError(error)).catch((statusError: unknown) =>
      logger.debug({ err: statusError }, 'Could not record the failure'),
    );
  }

  async function runJob(signal: AbortSignal): Promise<JobResult> {
    const startedAt = clock.now();
    const skipped = new Set<string>();
    function reportSkippedRecord(record: string, reason: string): void {
      if (!previouslySkipped.has(record)) logger.warn({ record, reason }, 'Skipped an invalid record');
      skipped.add(record);
    }

    try {
      const result = await job.run({ ...dependencies, logger, signal, reportSkippedRecord });
      await recordJobSuccess(pool, job.name, startedAt, skipped.size);
      previouslySkipped = skipped;
      return result ?? { nextDelayMs: job.intervalMs };
    } catch (error) {
      if (!signal.aborted) await recordFailure(startedAt, error);
      throw error;
    }
  }

  return { name: job.name, intervalMs: job.intervalMs, run: runJob };
}
