import { discardQueuesOfDeletedAccounts } from '../account/accountStatus';
import type { DataLayer } from '../dataContext';
import { changeQueued } from '../store/queue';
import { sessionEnded, sessionStarted } from '../store/session';
import { subscribeToAction } from '../store/store';
import { combineStopFunctions, type StopFunction } from '../stopFunction';
import { flushQueue } from './flushQueue';
import { flushRevocations } from './flushRevocations';
import { startRetryLoop } from './retryLoop';

/** Sends queued changes and sign-outs at launch, when one is added, on reconnection and with backoff. */
export function startQueueSync(dataLayer: DataLayer): StopFunction {
  const { store } = dataLayer;
  const { requestAttempt, stop } = startRetryLoop(async () => {
    const results = await Promise.all([flushQueue(dataLayer), flushRevocations(dataLayer)]);
    await discardQueuesOfDeletedAccounts(dataLayer);
    return results.every(Boolean);
  });

  return combineStopFunctions(
    stop,
    subscribeToAction(store, changeQueued, requestAttempt),
    subscribeToAction(store, sessionStarted, requestAttempt),
    subscribeToAction(store, sessionEnded, requestAttempt),
  );
}
