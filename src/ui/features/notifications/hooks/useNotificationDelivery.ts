import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useDataLayer, useViewer } from '@data/dataContext';
import { createNotifier } from '@data/notifications/notifier';
import { permissionAnswered } from '@data/notifications/permission';
import { useSavedPrefs } from '@data/notifications/useSavedPrefs';
import { useActionListener, useStoreSelector } from '@data/store/hooks';
import { selectSpoilerSettings } from '@data/store/preferences';
import { queueSynced } from '@data/store/queue';
import { matchScheduleChanged, notificationReceived, streamOpened } from '@data/stream/actions';
import { useServices } from '@platform/services';
import { useTimeFormatter } from '@ui/shared/time/useTimeFormatter';

import { createNotificationComposer } from '../notificationComposer';
import { useForegroundEffect } from './useForegroundEffect';
import { useMergedSync } from './useMergedSync';

// Covers a blocked event stream, a failed request and changes made on another device.
const SYNC_INTERVAL_MS = 5 * 60_000;

/** Shows the signed-in user's messages and keeps the scheduled start alerts equal to the server's list. */
export function useNotificationDelivery(): void {
  const { t } = useTranslation();
  const { pushChannel } = useServices();
  const { store } = useDataLayer();
  const formatter = useTimeFormatter();
  const spoilers = useStoreSelector(selectSpoilerSettings);
  const prefs = useSavedPrefs();
  const notifier = createNotifier({
    api: useViewer().api,
    store,
    channel: pushChannel,
    composer: createNotificationComposer({ t, formatter, spoilers }),
  });

  useActionListener(notificationReceived, ({ payload }) => void notifier.receiveMessage(payload));

  // These follow a tap, after which the user may leave the app, and a background app runs no timer.
  useActionListener(permissionAnswered, notifier.syncAll);
  useActionListener(queueSynced, notifier.syncScheduledAlerts);

  const requestSync = useMergedSync(notifier);
  useForegroundEffect(() => requestSync('syncAll'));
  useActionListener(streamOpened, () => requestSync('syncAll'));
  useActionListener(matchScheduleChanged, () => requestSync('syncScheduledAlerts'));

  const requestSyncInEffect = useEffectEvent(requestSync);
  useEffect(() => requestSyncInEffect('syncScheduledAlerts'), [prefs, formatter, spoilers]);
  useEffect(() => {
    const timer = setInterval(() => requestSyncInEffect('syncAll'), SYNC_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
}
