import type { Logger } from 'pino';
import { waitUnlessAborted } from '../time.js';

export interface BackgroundService {
  /** Resolves when the work in progress has finished. */
  stop(): Promise<void>;
}

interface LoopOptions {
  name: string;
  idleDelayMs: number;
  logger: Logger;
}

/** Repeats `step` until stopped: at once when it returns true, otherwise after `idleDelayMs`. */
export function startLoop(
  { name, idleDelayMs, logger }: LoopOptions,
  step: (signal: AbortSignal) => Promise<boolean>,
): BackgroundService {
  const controller = new AbortController();
  const { signal } = controller;

  async function repeatStep(): Promise<void> {
    while (!signal.aborted) {
      const hasMoreWork = await step(signal).catch((error: unknown) => {
        logger.error({ err: error, loop: name }, 'Background work failed');
        return false;
      });
      if (!hasMoreWork) await waitUnlessAborted(idleDelayMs, signal);
    }
  }

  const completion = repeatStep();
  return {
    async stop() {
      controller.abort();
      await completion;
    },
  };
}
