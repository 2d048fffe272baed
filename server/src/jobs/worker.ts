import type { Dependencies } from '../dependencies.js';
import { fanOutNext } from '../notifications/fanOut.js';
import { pushNextBatch } from '../notifications/pushOutbox.js';
import { startLoop, type BackgroundService } from './loop.js';
import { runJobQueue } from './queue.js';

const QUEUE_RESTART_DELAY_MS = 1000;

/** Starts the background work that every process shares: mail, maintenance and notifications. */
export function startWorker(dependencies: Dependencies): BackgroundService {
  const { intervals, logger } = dependencies;
  const loops = [
    startLoop({ name: 'job queue', idleDelayMs: QUEUE_RESTART_DELAY_MS, logger }, async signal => {
      await runJobQueue(dependencies, signal);
      return false;
    }),
    // Notifications are not queue jobs: the queue keeps the job of a killed process locked for four hours,
    // whereas the locks of a transaction end with its connection.
    startLoop({ name: 'fan-out', idleDelayMs: intervals.dispatchMs, logger }, () => fanOutNext(dependencies)),
    startLoop({ name: 'push', idleDelayMs: intervals.dispatchMs, logger }, () => pushNextBatch(dependencies)),
  ];

  return {
    async stop() {
      await Promise.all(loops.map(loop => loop.stop()));
    },
  };
}
