import { uses24HourClock } from 'react-native-localize';

import { createApiClient } from '@data/api/client';
import { clearNotifications, createNotifier } from '@data/notifications/notifier';
import { loadStore } from '@data/store/persistence';
import { selectLanguagePreference, selectSpoilerSettings } from '@data/store/preferences';
import { selectSession } from '@data/store/session';
import { getDayKey } from '@domain/days';
import type { Services } from '@platform/services';
import { createTranslator, resolveLanguage } from '@ui/shared/i18n/translator';
import { getDeviceTimeZone } from '@ui/shared/time/deviceTimeZone';
import { createTimeFormatter } from '@ui/shared/time/timeFormatter';

import { createNotificationComposer } from './notificationComposer';

/** The background fetch task. It reads the persisted state, because on Android it can run with no app mounted. */
export async function syncInBackground({ apiBaseUrl, pushChannel }: Services): Promise<void> {
  const store = await loadStore();
  const state = store.getState();
  const session = selectSession(state);
  // A guest has notifications only when a sign-out was interrupted.
  if (!session) return clearNotifications(pushChannel);

  const language = resolveLanguage(selectLanguagePreference(state));
  const { t } = createTranslator(language);
  const timeZone = getDeviceTimeZone();
  const today = getDayKey(Date.now(), timeZone);
  const formatter = createTimeFormatter({ t, language, timeZone, today, is24HourClock: uses24HourClock() });

  await createNotifier({
    api: createApiClient({ baseUrl: apiBaseUrl, store, token: session.token }),
    store,
    channel: pushChannel,
    composer: createNotificationComposer({ t, formatter, spoilers: selectSpoilerSettings(state) }),
  }).syncAll();

  // The server refuses the session after a deletion on another device. The running app has its own store,
  // so a sign-out during the requests shows only in storage.
  const isRefused = !selectSession(store.getState());
  const isSignedOut = !selectSession((await loadStore()).getState());
  if (isRefused || isSignedOut) await clearNotifications(pushChannel);
}
