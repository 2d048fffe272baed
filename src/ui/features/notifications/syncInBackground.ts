import { getTimeZone, uses24HourClock } from 'react-native-localize';

import { createApiClient } from '@data/api/client';
import { clearNotifications, createNotifier } from '@data/notifications/notifier';
import { loadStore } from '@data/store/persistence';
import { selectLanguagePreference, selectSpoilerSettings } from '@data/store/preferences';
import { selectSession } from '@data/store/session';
import { getDayKey } from '@domain/days';
import type { Services } from '@platform/services';
import { createTranslator, resolveLanguage } from '@ui/shared/i18n/translator';
import { createTimeFormatter } from '@ui/shared/time/timeFormatter';

import { createNotificationComposer } from './notificationComposer';

/** The background fetch task. It reads the persisted state, because on Android it can run with no app mounted. */
export async function syncInBackground({ apiBaseUrl, pushChannel }: Services): Promise<void> {
  const store = await loadStore();
  const state = store.getState();
  const session = selectSession(state);
  if (!session) return;

  const language = resolveLanguage(selectLanguagePreference(state));
  const { t } = createTranslator(language);
  const timeZone = getTimeZone();
  const today = getDayKey(Date.now(), timeZone);
  const formatter = createTimeFormatter({ t, language, timeZone, today, is24HourClock: uses24HourClock() });

  await createNotifier({
    api: createApiClient({ baseUrl: apiBaseUrl, store, token: session.token }),
    store,
    channel: pushChannel,
    composer: createNotificationComposer({ t, formatter, spoilers: selectSpoilerSettings(state) }),
  }).syncAll();

  // The server has refused the session, as it does after the account is deleted on another device.
  if (!selectSession(store.getState())) await clearNotifications(pushChannel);
}
