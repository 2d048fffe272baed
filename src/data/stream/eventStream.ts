import { focusManager, onlineManager } from '@tanstack/react-query';
import type { EventSourceMessage } from 'eventsource-parser';

import { parseComponent } from '../api/validation';
import type { DataLayer } from '../dataContext';
import { subscribeToDeviceState } from '../deviceState';
import { invalidateQueries, invalidateResources } from '../queries/invalidation';
import { containsMatches } from '../queries/matchLocations';
import { expireSession, selectSession } from '../store/session';
import { openConnection } from './connection';
import { patchMatch } from './patchMatch';

const MIN_REFRESH_DELAY_MS = 250;
const REFRESH_JITTER_MS = 1_500;

/** Holds one connection, as the current user, while the app is online and in the foreground. */
export function startEventStream({ store, queryClient, services, notifier }: DataLayer): () => void {
  let connection: { token: string | undefined; close(): void } | undefined;
  let refreshTimer: ReturnType<typeof setTimeout> | undefined;
  let mayHaveMissedEvents = false;

  /** The delay merges a burst of events into one refetch, and spreads the refetches of all devices. */
  function scheduleListRefresh(): void {
    refreshTimer ??= setTimeout(
      () => {
        refreshTimer = undefined;
        invalidateQueries(queryClient, containsMatches);
      },
      MIN_REFRESH_DELAY_MS + Math.random() * REFRESH_JITTER_MS,
    );
  }

  function handleOpen(): void {
    if (!mayHaveMissedEvents) return;
    scheduleListRefresh();
    invalidateResources(queryClient, ['messages']);
  }

  // An event of the wrong shape throws, which ends the connection; the next one catches up.
  function handleEvent({ event, data }: EventSourceMessage): void {
    if (event === 'notification') {
      const message = parseComponent('PushMessage', data);
      if (message) void notifier.showMessages([message]);
    }
    if (event === 'match') {
      const match = parseComponent('Match', data);
      if (match && patchMatch(queryClient, match).areListsOutdated) scheduleListRefresh();
    }
  }

  function updateConnection(): void {
    const token = selectSession(store.getState())?.token;
    const shouldConnect = onlineManager.isOnline() && focusManager.isFocused();
    if (shouldConnect && connection && connection.token === token) return;

    connection?.close();
    connection = undefined;
    if (!shouldConnect) return;
    const close = openConnection({
      url: `${services.apiBaseUrl}/events`,
      token,
      fetchStream: services.fetchStream,
      onOpen: handleOpen,
      onEnd: () => (mayHaveMissedEvents = true),
      onEvent: handleEvent,
      onUnauthorized: () => token && store.dispatch(expireSession(token)),
    });
    connection = { token, close };
  }

  const stopFunctions = [store.subscribe(updateConnection), subscribeToDeviceState(updateConnection)];
  updateConnection();

  return () => {
    stopFunctions.forEach(stop => stop());
    clearTimeout(refreshTimer);
    connection?.close();
  };
}
