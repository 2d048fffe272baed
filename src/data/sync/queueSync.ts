import { onlineManager } from '@tanstack/react-query';

import { getBackoffDelayMs } from '../backoff';
import type { DataLayer } from '../dataContext';
import { subscribeToDeviceState } from '../deviceState';
import { changeQueued } from '../store/queue';
import { revocationQueued } from '../store/revocations';
import { sessionStarted } from '../store/session';
import { subscribeToAction } from '../store/store';
import { flushQueue } from './flushQueue';
import { flushRevocations } from './flushRevocations';

/** Sends queued changes and sign-outs at launch, when one is added, on reconnection and with backoff. */
export function startQueueSync(dataLayer: DataLayer): () => void {
  let failureCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  function scheduleFlush(delayMs = 0): void {
    clearTimeout(timer);
    if (!isStopped && onlineManager.isOnline()) timer = setTimeout(runFlush, delayMs);
  }

  async function runFlush(): Promise<void> {
    const results = await Promise.all([flushQueue(dataLayer), flushRevocations(dataLayer)]);
    if (results.every(Boolean)) failureCount = 0;
    else scheduleFlush(getBackoffDelayMs(failureCount++));
  }

  const stopFunctions = [
    subscribeToAction(dataLayer.store, changeQueued, () => scheduleFlush()),
    subscribeToAction(dataLayer.store, sessionStarted, () => scheduleFlush()),
    subscribeToAction(dataLayer.store, revocationQueued, () => scheduleFlush()),
    subscribeToDeviceState(() => scheduleFlush()),
  ];
  scheduleFlush();

  return () => {
    isStopped = true;
    clearTimeout(timer);
    stopFunctions.forEach(stop => stop());
  };
}
