import { useQuery } from '@tanstack/react-query';

import type { NotificationPrefs } from '@domain/types';

import { useSessionApi } from '../dataContext';
import { getNotificationPrefsQuery } from '../queries/notificationPrefs';
import { useStoreSelector } from '../store/hooks';
import { selectUserId } from '../store/session';

/** Observes, without fetching, the preferences that the server has confirmed. */
export function useSavedPrefs(): NotificationPrefs | undefined {
  const query = getNotificationPrefsQuery(useSessionApi(), useStoreSelector(selectUserId));
  return useQuery({ ...query, enabled: false }).data;
}
