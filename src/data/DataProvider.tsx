import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Provider } from 'react-redux';

import { useServices } from '@platform/services';

import { DataContext, type DataLayer } from './dataContext';
import { loadDataLayer, startDataLayer } from './dataLayer';
import { useFollowListRefresh } from './queries/follows';

function FollowListRefresh(): null {
  useFollowListRefresh();
  return null;
}

/** Renders its children once the persisted state is restored, which needs no request. */
export function DataProvider({ children }: PropsWithChildren): ReactNode {
  const { apiBaseUrl, fetchStream } = useServices();
  const [dataLayer, setDataLayer] = useState<DataLayer | null>(null);

  useEffect(() => {
    void loadDataLayer(apiBaseUrl).then(setDataLayer);
  }, [apiBaseUrl]);

  useEffect(() => {
    if (dataLayer) return startDataLayer(dataLayer, { apiBaseUrl, fetchStream });
  }, [dataLayer, apiBaseUrl, fetchStream]);

  if (!dataLayer) return null;
  return (
    <DataContext value={dataLayer}>
      <Provider store={dataLayer.store}>
        <QueryClientProvider client={dataLayer.queryClient}>
          <FollowListRefresh />
          {children}
        </QueryClientProvider>
      </Provider>
    </DataContext>
  );
}
