import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Provider } from 'react-redux';

import { ServicesProvider } from '@platform/services';

import { DataContext, type DataLayer } from './dataContext';
import { startDataLayer } from './dataLayer';

type Props = PropsWithChildren<{ dataLayerPromise: Promise<DataLayer> }>;

/** Starts the data layer and renders its children, once the persisted state is restored. That needs no request. */
export function DataProvider({ dataLayerPromise, children }: Props): ReactNode {
  const [dataLayer, setDataLayer] = useState<DataLayer | null>(null);

  useEffect(() => {
    void dataLayerPromise.then(setDataLayer);
  }, [dataLayerPromise]);

  useEffect(() => {
    if (dataLayer) return startDataLayer(dataLayer);
  }, [dataLayer]);

  if (!dataLayer) return null;
  return (
    <ServicesProvider value={dataLayer.services}>
      <DataContext value={dataLayer}>
        <Provider store={dataLayer.store}>
          <QueryClientProvider client={dataLayer.queryClient}>{children}</QueryClientProvider>
        </Provider>
      </DataContext>
    </ServicesProvider>
  );
}
