import { useLinkTo } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactElement } from 'react';

import { clearNotifications } from '@data/notifications/notifier';
import { useDeviceRegistration } from '@data/notifications/useDeviceRegistration';
import { usePermissionPrompt } from '@data/notifications/usePermissionPrompt';
import { useStoreSelector } from '@data/store/hooks';
import { selectSession } from '@data/store/session';
import { useServices } from '@platform/services';

import { useNotificationDelivery } from './hooks/useNotificationDelivery';

function SessionNotifications(): null {
  useDeviceRegistration();
  useNotificationDelivery();
  return null;
}

/** Runs notifications while the app is mounted. Draws nothing; belongs inside the navigation container. */
export function NotificationSync(): ReactElement | null {
  const { pushChannel } = useServices();
  const token = useStoreSelector(state => selectSession(state)?.token);

  // Mounted for guests too: their star or bell is replayed at sign-in, before the next render.
  usePermissionPrompt();

  const openPath = useEffectEvent(useLinkTo());
  useEffect(() => pushChannel.onOpen(path => openPath(path)), [pushChannel]);

  // Also runs at a guest's launch, which completes a sign-out that was interrupted.
  useEffect(() => {
    if (!token) void clearNotifications(pushChannel);
  }, [token, pushChannel]);

  return token ? <SessionNotifications key={token} /> : null;
}
