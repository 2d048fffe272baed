import { registerRootComponent } from 'expo';

import { registerBackgroundTask } from '@platform/backgroundFetch';
import { createNativeServices } from '@platform/nativeServices';
import { createApp } from '@ui/app/createApp';

const { App, syncInBackground } = createApp(createNativeServices(process.env.EXPO_PUBLIC_API_BASE_URL));

registerRootComponent(App);
registerBackgroundTask(syncInBackground);
