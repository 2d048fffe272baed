import { Logger, run } from 'graphile-worker';
import type { Dependencies } from '../dependencies.js';
import { createMagicLinkTask, MAGIC_LINK_TASK } from '../mail/magicLinkJob.js';
import { startDispatcher } from '../notifications/dispatcher.js';
import { runMaintenance } from './maintenance.js';

const MAINTENANCE_TASK = 'run_maintenance';
const JOB_CONCURRENCY = 4;
const LOG_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' } as const;

/** Starts the background work that every process shares: mail, maintenance and notifications. */
export async function startWorker(dependencies: Dependencies): Promise<{ stop(): Promise<void> }> {
  const { pool, logger } = dependencies;
  const runner = await run({
    pgPool: pool,
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => logger[LOG_LEVELS[level]](message)),
    taskList: {
      [MAGIC_LINK_TASK]: createMagicLinkTask(dependencies),
      [MAINTENANCE_TASK]: () => runMaintenance(dependencies),
    },
    crontab: `* * * * * ${MAINTENANCE_TASK} ?jobKey=${MAINTENANCE_TASK}`,
  });
  const dispatcher = startDispatcher(dependencies);

  return {
    async stop() {
      await Promise.all([runner.stop(), dispatcher.stop()]);
    },
  };
}
