import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useDataLayer } from '@data/dataContext';
import { permissionAnswered } from '@data/notifications/permission';
import { fetchNotificationPrefs } from '@data/queries/notificationPrefs';
import { useActionListener } from '@data/store/hooks';
import { changeQueued } from '@data/store/queue';
import { useServices } from '@platform/services';

import { showToast } from '../components/toast';

/** Confirms a new reminder, and says so when its alert will not arrive. */
export function useReminderNotice(): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pushChannel } = useServices();
  const dataLayer = useDataLayer();
  const isNoticePendingRef = useRef(false);

  function showWarning(message: string): void {
    const onPress = (): void => navigation.navigate('NotificationSettings');
    showToast({ message, action: { label: t('favourites.bell.settings'), onPress } });
  }

  async function showPendingNotice(): Promise<void> {
    const permission = await pushChannel.permissionStatus();
    // The first bell opens the system prompt, whose answer decides the notice.
    if (!isNoticePendingRef.current || permission === 'undetermined') return;
    isNoticePendingRef.current = false;

    if (permission === 'denied') return showWarning(t('favourites.bell.blocked'));
    const prefs = await fetchNotificationPrefs(dataLayer);
    if (prefs && !(prefs.enabled && prefs.matchStart)) showWarning(t('favourites.bell.alertsOff'));
    else showToast({ message: t('favourites.bell.set') });
  }

  useActionListener(permissionAnswered, showPendingNotice);
  useActionListener(changeQueued, ({ payload: { change } }) => {
    if (change.target.kind !== 'reminder') return;
    isNoticePendingRef.current = change.isActive;
    void showPendingNotice();
  });
}
