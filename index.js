import { registerRootComponent } from 'expo';

import { registerBackgroundTask } from '@platform/backgroundFetch';
import { createNativeServices } from '@platform/nativeServices';
import { LanesideApp } from '@ui/app/LanesideApp';
import { syncInBackground } from '@ui/features/notifications/syncInBackground';

const services = createNativeServices(process.env.EXPO_PUBLIC_API_BASE_URL);

function Root() {
  return <LanesideApp services={services} />;
}

registerRootComponent(Root);
registerBackgroundTask(() => syncInBackground(services));
