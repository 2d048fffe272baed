import { focusManager, onlineManager } from '@tanstack/react-query';
import type { EventSourceMessage } from 'eventsource-parser';
import { z } from 'zod';

import { parseComponent } from '../api/validation';
import type { DataLayer } from '../dataContext';
import { subscribeToDeviceState } from '../deviceState';
import { getConfirmedFollows } from '../queries/follows';
import { invalidateQueries } from '../queries/invalidation';
import { combineStopFunctions, type StopFunction } from '../stopFunction';
import { expireSession, selectSession } from '../store/session';
import { subscribeToSelection, type StoreState } from '../store/store';
import { createCacheUpdater } from './cacheUpdater';
import { openConnection } from './connection';
import { DEFAULT_SPREAD_MS, getReconnectDelayMs, isOutdatedByMissedEvents } from './refreshPolicy';

const deletionSchema = z.object({ id: z.string() });
const resumptionSchema = z.object({ isComplete: z.boolean() });

function selectToken(state: StoreState): string | undefined {
  return selectSession(state)?.token;
}

function canConnect(): boolean {
  return onlineManager.isOnline() && focusManager.isFocused();
}

/** Holds one connection, as the current user, while the app is online and in the foreground. */
export function startEventStream(dataLayer: DataLayer): StopFunction {
  const { store, queryClient, services, notifier } = dataLayer;
  let spreadMs = DEFAULT_SPREAD_MS;
  let closeConnection: StopFunction | undefined;
  const cacheUpdater = createCacheUpdater({
    queryClient,
    getFollows: () => getConfirmedFollows(dataLayer),
    getSpreadMs: () => spreadMs,
  });

  // An event of the wrong shape throws, which ends the connection. Polls go on until a later one resumes.
  function handleEvent({ event, data }: EventSourceMessage): void {
    if (event === 'match') {
      const match = parseComponent('Match', data);
      if (!match) return;
      cacheUpdater.applyMatch(match);
      void notifier.applyMatches([match]);
    }
    if (event === 'notification') {
      const message = parseComponent('PushMessage', data);
      if (message) void notifier.showMessages([message]);
    }
    if (event === 'match-deleted') {
      const { id } = deletionSchema.parse(JSON.parse(data));
      cacheUpdater.applyDeletion(id);
      void notifier.applyDeletion(id);
    }
    if (event === 'follows-changed') cacheUpdater.applyFollowChange();
    if (event === 'resumed')
      cacheUpdater.applyResumption(resumptionSchema.parse(JSON.parse(data)).isComplete);
  }

  function replaceConnection(): void {
    closeConnection?.();
    closeConnection = undefined;
    if (!canConnect()) return;

    const token = selectToken(store.getState());
    closeConnection = openConnection({
      url: `${services.apiBaseUrl}/events`,
      token,
      fetchStream: services.fetchStream,
      getReconnectDelayMs: failureCount => getReconnectDelayMs(spreadMs, failureCount),
      onRetryField: retryMs => (spreadMs = retryMs),
      onEvent: handleEvent,
      onUnauthorized: () => token && store.dispatch(expireSession(token)),
    });
  }

  function handleDeviceState(): void {
    replaceConnection();
    // Users return at different times, so this needs no delay. It also works where the stream is blocked.
    if (canConnect()) invalidateQueries(queryClient, isOutdatedByMissedEvents);
  }

  replaceConnection();
  return combineStopFunctions(
    subscribeToSelection(store, selectToken, replaceConnection),
    subscribeToDeviceState(handleDeviceState),
    cacheUpdater.stop,
    () => closeConnection?.(),
  );
}
