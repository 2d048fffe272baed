import { createApiClient, type ApiClient } from './api/client';
import type { DataLayer } from './dataContext';
import { startDeviceStateTracking } from './deviceState';
import { persistQueryCache, restoreQueryCache } from './queries/cachePersistence';
import { createQueryClient, removeOtherUsersQueries } from './queries/queryClient';
import { loadStore, persistStore } from './store/persistence';
import { selectUserId, sessionEnded } from './store/session';
import { subscribeToAction } from './store/store';
import { startEventStream, type EventStreamServices } from './stream/eventStream';
import { startQueueSync } from './sync/queueSync';

/** Restores the store and the query cache from storage. Sends no request. */
export async function loadDataLayer(baseUrl: string): Promise<DataLayer> {
  const queryClient = createQueryClient();
  const [store] = await Promise.all([loadStore(), restoreQueryCache(queryClient)]);
  removeOtherUsersQueries(queryClient, selectUserId(store.getState()));

  const clientsByToken = new Map<string | undefined, ApiClient>();
  function getApi(token?: string): ApiClient {
    const client = clientsByToken.get(token) ?? createApiClient({ baseUrl, store, token });
    clientsByToken.set(token, client);
    return client;
  }

  subscribeToAction(store, sessionEnded, () => {
    clientsByToken.clear();
    removeOtherUsersQueries(queryClient, selectUserId(store.getState()));
  });

  return { store, queryClient, getApi };
}

/** Starts persistence, the queue and the event stream. Returns the function that stops them. */
export function startDataLayer(dataLayer: DataLayer, services: EventStreamServices): () => void {
  const stopFunctions = [
    startDeviceStateTracking(),
    persistStore(dataLayer.store),
    persistQueryCache(dataLayer.queryClient),
    startQueueSync(dataLayer),
    startEventStream(dataLayer, services),
  ];
  return () => stopFunctions.forEach(stop => stop());
}
