import type { Dependencies } from '../dependencies.js';
import { MINUTE_MS, waitUnlessAborted } from '../time.js';
import { describeError } from './errors.js';
import { recordJobFailure, recordJobSuccess, type JobName } from './status.js';

const MAX_RETRY_DELAY_MS = 15 * MINUTE_MS;

export type FeedDependencies = Pick<Dependencies, 'config' | 'pool' | 'logger' | 'clock' | 'intervals'>;

export interface JobContext extends FeedDependencies {
  /** Aborts when the process stops or loses the polling lock. */
  signal: AbortSignal;
  reportSkippedRecord(record: string, reason: string): void;
}

export interface JobResult {
  nextDelayMs: number;
}

export interface FeedJob {
  name: JobName;
  intervalMs: number;
  /** A result replaces `intervalMs` for the next run. */
  run(context: JobContext): Promise<JobResult> | Promise<void>;
}

/** Runs a job once, records the outcome and returns the delay before its next run. Never rejects. */
type JobRunner = () => Promise<number>;

export function createJobRunner(
  job: FeedJob,
  dependencies: FeedDependencies,
  signal: AbortSignal,
): JobRunner {
  const { pool, clock, intervals } = dependencies;
  const logger = dependencies.logger.child({ job: job.name });
  let previouslySkipped = new Set<string>();
  let failureCount = 0;

  async function runAttempt(startedAt: Date): Promise<number> {
    const skipped = new Set<string>();
    function reportSkippedRecord(record: string, reason: string): void {
      if (!previouslySkipped.has(record)) logger.warn({ record, reason }, 'Skipped an invalid record');
      skipped.add(record);
    }
    const result = await job.run({ ...dependencies, logger, signal, reportSkippedRecord });
    await recordJobSuccess(pool, job.name, startedAt, skipped.size);
    previouslySkipped = skipped;
    failureCount = 0;
    return result?.nextDelayMs ?? job.intervalMs;
  }

  async function handleFailure(startedAt: Date, error: unknown): Promise<number> {
    const retryDelayMs = Math.min(
      intervals.retryMs * 2 ** failureCount++,
      job.intervalMs,
      MAX_RETRY_DELAY_MS,
    );
    const reason = describeError(error);
    logger.error({ err: error, retryDelayMs }, 'Ingest job failed');
    await recordJobFailure(pool, job.name, startedAt, reason).catch((statusError: unknown) =>
      logger.debug({ err: statusError }, 'Could not record the failure'),
    );
    return retryDelayMs;
  }

  return () => {
    const startedAt = clock.now();
    return runAttempt(startedAt).catch((error: unknown) =>
      signal.aborted ? 0 : handleFailure(startedAt, error),
    );
  };
}

export async function repeatJob(
  runJob: JobRunner,
  initialDelayMs: number,
  signal: AbortSignal,
): Promise<void> {
  await waitUnlessAborted(initialDelayMs, signal);
  while (!signal.aborted) await waitUnlessAborted(await runJob(), signal);
}
