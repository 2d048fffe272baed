import { onlineManager } from '@tanstack/react-query';

import { getBackoffDelayMs } from '../backoff';
import type { DataLayer } from '../dataContext';
import { subscribeToDeviceState } from '../deviceState';
import { changeQueued } from '../store/queue';
import { sessionStarted } from '../store/session';
import { subscribeToAction } from '../store/store';
import { flushQueue } from './flushQueue';

/** Flushes the queue at launch, after each change, sign-in or reconnection, and with backoff after a failure. */
export function startQueueSync(dataLayer: DataLayer): () => void {
  let failureCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  function scheduleFlush(delayMs = 0): void {
    clearTimeout(timer);
    if (!isStopped && onlineManager.isOnline()) timer = setTimeout(runFlush, delayMs);
  }

  async function runFlush(): Promise<void> {
    if (await flushQueue(dataLayer)) failureCount = 0;
    else scheduleFlush(getBackoffDelayMs(failureCount++));
  }

  const stopFunctions = [
    subscribeToAction(dataLayer.store, changeQueued, () => scheduleFlush()),
    subscribeToAction(dataLayer.store, sessionStarted, () => scheduleFlush()),
    subscribeToDeviceState(() => scheduleFlush()),
  ];
  scheduleFlush();

  return () => {
    isStopped = true;
    clearTimeout(timer);
    stopFunctions.forEach(stop => stop());
  };
}
