import { useQuery } from '@tanstack/react-query';

import type { NotificationPrefs } from '@domain/types';

import { useViewer } from '../dataContext';
import { getNotificationPrefsQuery } from '../queries/notificationPrefs';

/** Observes, without fetching, the preferences that the server has confirmed. */
export function useSavedPrefs(): NotificationPrefs | undefined {
  const query = getNotificationPrefsQuery(useViewer());
  return useQuery({ ...query, enabled: false }).data;
}
