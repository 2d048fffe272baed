import { onlineManager } from '@tanstack/react-query';

import { getBackoffDelayMs } from '../backoff';
import { subscribeToDeviceState } from '../deviceState';

interface RetryLoop {
  /** Schedules an attempt without waiting for the backoff delay. */
  requestAttempt(): void;
  stop(): void;
}

/**
 * Runs `attempt` now and whenever the device's state changes, while online. An attempt that rejects or resolves
 * to false is repeated with backoff.
 */
export function startRetryLoop(attempt: () => Promise<boolean>): RetryLoop {
  let failureCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  function scheduleAttempt(delayMs: number): void {
    clearTimeout(timer);
    if (!isStopped && onlineManager.isOnline()) timer = setTimeout(runAttempt, delayMs);
  }

  async function runAttempt(): Promise<void> {
    if (await attempt().catch(() => false)) failureCount = 0;
    else scheduleAttempt(getBackoffDelayMs(failureCount++));
  }

  const requestAttempt = (): void => scheduleAttempt(0);
  const unsubscribe = subscribeToDeviceState(requestAttempt);
  requestAttempt();

  return {
    requestAttempt,
    stop() {
      isStopped = true;
      clearTimeout(timer);
      unsubscribe();
    },
  };
}
