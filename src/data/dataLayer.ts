import type { Services } from '@platform/services';

import { createApiClient, type ApiClient } from './api/client';
import type { DataLayer } from './dataContext';
import { startDeviceStateTracking } from './deviceState';
import { startNotificationSync } from './notifications/notificationSync';
import { createNotifier, type ComposerFactory } from './notifications/notifier';
import { persistQueryCache, restoreQueryCache } from './queries/cachePersistence';
import { isFollowed, listFavourites } from './queries/follows';
import { createQueryClient, removeOtherUsersQueries } from './queries/queryClient';
import { combineStopFunctions, type StopFunction } from './stopFunction';
import { loadStore, persistStore } from './store/persistence';
import { selectUserId, sessionEnded } from './store/session';
import { subscribeToAction } from './store/store';
import { startEventStream } from './stream/eventStream';
import { startFollowListSync } from './sync/followListSync';
import { startQueueSync } from './sync/queueSync';

/** Restores the store and the query cache from storage. Sends no request. */
export async function loadDataLayer(services: Services, createComposer: ComposerFactory): Promise<DataLayer> {
  const queryClient = createQueryClient();
  const [store] = await Promise.all([loadStore(), restoreQueryCache(queryClient)]);
  removeOtherUsersQueries(queryClient, selectUserId(store.getState()));

  const clientsByToken = new Map<string | undefined, ApiClient>();
  function getApi(token?: string): ApiClient {
    const client =
      clientsByToken.get(token) ?? createApiClient({ baseUrl: services.apiBaseUrl, store, token });
    clientsByToken.set(token, client);
    return client;
  }

  subscribeToAction(store, sessionEnded, () => {
    clientsByToken.clear();
    removeOtherUsersQueries(queryClient, selectUserId(store.getState()));
  });

  const notifier = createNotifier(store, services.pushChannel, createComposer, {
    listFavourites: () => listFavourites(dataLayer),
    hasReminder: matchId => isFollowed(dataLayer, { kind: 'reminder', matchId }),
  });
  const dataLayer: DataLayer = { store, queryClient, services, notifier, getApi };
  return dataLayer;
}

/** Starts everything that runs while the app is mounted. */
export function startDataLayer(dataLayer: DataLayer): StopFunction {
  return combineStopFunctions(
    startDeviceStateTracking(),
    persistStore(dataLayer.store),
    persistQueryCache(dataLayer.queryClient),
    startQueueSync(dataLayer),
    startFollowListSync(dataLayer),
    startNotificationSync(dataLayer),
    startEventStream(dataLayer),
  );
}
