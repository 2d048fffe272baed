import { registerRootComponent } from 'expo';

import { registerBackgroundTask } from '@platform/backgroundFetch';
import { createNativeServices } from '@platform/nativeServices';
import { App } from '@ui/app/App';
import { syncInBackground } from '@ui/features/notifications/syncInBackground';

const services = createNativeServices(process.env.EXPO_PUBLIC_API_BASE_URL);

function Laneside() {
  return <App services={services} />;
}

registerRootComponent(Laneside);
registerBackgroundTask(() => syncInBackground(services));
