import { Logger, run } from 'graphile-worker';
import type { Dependencies } from '../dependencies.js';
import { createMagicLinkTask, MAGIC_LINK_TASK } from '../accounts/mail/magicLinkJob.js';
import { runMaintenance } from './maintenance.js';

const MAINTENANCE_TASK = 'run_maintenance';
const JOB_CONCURRENCY = 4;
const LOG_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' } as const;

/** Runs queued jobs until `signal` aborts, or until graphile-worker stops itself after a database error. */
export async function runJobQueue(dependencies: Dependencies, signal: AbortSignal): Promise<void> {
  const { pool, logger } = dependencies;
  const runner = await run({
    pgPool: pool,
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => logger[LOG_LEVELS[level]](message)),
    // Without batching, a failure to record a job's outcome is an unhandled rejection that ends the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    taskList: {
      [MAGIC_LINK_TASK]: createMagicLinkTask(dependencies),
      [MAINTENANCE_TASK]: () => runMaintenance(dependencies),
    },
    crontab: `* * * * * ${MAINTENANCE_TASK} ?jobKey=${MAINTENANCE_TASK}`,
  });

  // `stop` rejects when the runner is already stopping.
  const stopRunner = (): void => void runner.stop().catch(() => {});
  if (signal.aborted) stopRunner();
  signal.addEventListener('abort', stopRunner);
  await runner.promise.finally(() => signal.removeEventListener('abort', stopRunner));
}
