import type { QueryClient } from '@tanstack/react-query';
import { createContext, use } from 'react';

import type { Session } from '@domain/types';
import type { Services } from '@platform/services';

import type { ApiClient } from './api/client';
import type { Notifier } from './notifications/notifier';
import { useStoreSelector } from './store/hooks';
import { selectSession } from './store/session';
import type { AppStore } from './store/store';

export interface DataLayer {
  store: AppStore;
  queryClient: QueryClient;
  services: Services;
  notifier: Notifier;
  /** The client that sends `token` as its bearer, or the guest's client without one. */
  getApi(token?: string): ApiClient;
}

/** The user whose personal data a query reads, with that user's client. */
export interface Viewer {
  api: ApiClient;
  /** Null for a guest. */
  userId: string | null;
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

/** The viewer of `session`, or the guest without one. */
export function getViewer({ getApi }: DataLayer, session: Session | null): Viewer {
  return { api: getApi(session?.token), userId: session?.user.userId ?? null };
}

export function useViewer(): Viewer {
  return getViewer(useDataLayer(), useStoreSelector(selectSession));
}
