import type { QueryClient } from '@tanstack/react-query';
import { createContext, use } from 'react';

import type { ApiClient } from './api/client';
import { useStoreSelector } from './store/hooks';
import { selectSession } from './store/session';
import type { AppStore } from './store/store';

export interface DataLayer {
  store: AppStore;
  queryClient: QueryClient;
  /** The client that sends `token` as its bearer, or the guest's client without one. */
  getApi(token?: string): ApiClient;
}

export const DataContext = createContext<DataLayer | null>(null);

export function useDataLayer(): DataLayer {
  const dataLayer = use(DataContext);
  if (!dataLayer) throw new Error('useDataLayer must be called inside DataProvider');
  return dataLayer;
}

/** The client for public content, which never sends a bearer. */
export function usePublicApi(): ApiClient {
  return useDataLayer().getApi();
}

/** The client of the signed-in user, or the public client for a guest. */
export function useSessionApi(): ApiClient {
  const token = useStoreSelector(state => selectSession(state)?.token);
  return useDataLayer().getApi(token);
}
