import { setTimeout } from 'node:timers/promises';
import type { Dependencies } from '../dependencies.js';
import { fanOutNext } from './fanOut.js';
import { pushNextBatch } from './pushOutbox.js';

/**
 * Runs the fan-out and the push outbox until stopped. They are not queue jobs, because the queue keeps the
 * job of a killed process locked for four hours, whereas a transaction's locks end with its connection.
 */
export function startDispatcher(dependencies: Dependencies): { stop(): Promise<void> } {
  const { intervals, logger } = dependencies;
  const controller = new AbortController();
  const { signal } = controller;

  async function repeatStep(step: (dependencies: Dependencies) => Promise<boolean>): Promise<void> {
    while (!signal.aborted) {
      const hasWorked = await step(dependencies).catch((error: unknown) => {
        logger.error({ err: error, step: step.name }, 'Notification dispatch failed');
        return false;
      });
      // The timer rejects only on abort, which ends the loop.
      if (!hasWorked) await setTimeout(intervals.dispatchMs, undefined, { signal }).catch(() => {});
    }
  }

  const loops = [fanOutNext, pushNextBatch].map(repeatStep);
  return {
    async stop() {
      controller.abort();
      await Promise.all(loops);
    },
  };
}
