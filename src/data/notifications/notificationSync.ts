import type { QueryCacheNotifyEvent } from '@tanstack/react-query';

import { getViewer, type DataLayer, type Viewer } from '../dataContext';
import { subscribeToDeviceState } from '../deviceState';
import { getFollowsQuery } from '../queries/follows';
import { invalidateResources } from '../queries/invalidation';
import { listMatches } from '../queries/matchLocations';
import { getMessagesQuery, getScheduledAlertsQuery } from '../queries/notifications';
import { getResourceName, subscribeToQuery } from '../queries/queryClient';
import { combineStopFunctions, type StopFunction } from '../stopFunction';
import { changeQueued } from '../store/queue';
import { selectSession, sessionEnded } from '../store/session';
import { subscribeToAction, subscribeToSelection } from '../store/store';
import { startForEachSession } from '../sync/sessionScope';
import { startDeviceRegistration } from './deviceRegistration';
import { permissionAnswered, startPermissionPrompt } from './permission';

/** Shows the user's messages, and keeps the device's start alerts equal to the server's list. */
function startDelivery({ store, queryClient, notifier }: DataLayer, viewer: Viewer): StopFunction {
  function applyFetchedMatches(event: QueryCacheNotifyEvent): void {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    void notifier.applyMatches(listMatches(getResourceName(event.query), event.query.state.data));
  }

  void notifier.rescheduleIfZoneChanged();

  return combineStopFunctions(
    // The device reports no change of its time zone.
    subscribeToDeviceState(notifier.rescheduleIfZoneChanged),
    subscribeToQuery(queryClient, getMessagesQuery(viewer), notifier.showMessages),
    subscribeToQuery(queryClient, getScheduledAlertsQuery(viewer), notifier.scheduleAlerts),
    queryClient.getQueryCache().subscribe(applyFetchedMatches),
    // Preferences and follows decide an alert's text and sound, and whether it is scheduled.
    subscribeToSelection(store, state => state.preferences, notifier.rewriteAlerts),
    subscribeToQuery(queryClient, { ...getFollowsQuery(viewer), enabled: false }, notifier.rewriteAlerts),
    subscribeToAction(store, changeQueued, notifier.rewriteAlerts),
    subscribeToAction(store, permissionAnswered, () =>
      invalidateResources(queryClient, ['messages', 'scheduled-alerts']),
    ),
  );
}

/** Runs notifications for each signed-in user, and removes them when the session ends. */
export function startNotificationSync(dataLayer: DataLayer): StopFunction {
  const { store, notifier } = dataLayer;
  // A guest has notifications only when a sign-out was interrupted.
  if (!selectSession(store.getState())) void notifier.clearNotifications();

  return combineStopFunctions(
    subscribeToAction(store, sessionEnded, notifier.clearNotifications),
    startForEachSession(dataLayer, viewer =>
      combineStopFunctions(
        startDeviceRegistration(dataLayer),
        startPermissionPrompt(dataLayer, viewer),
        startDelivery(dataLayer, viewer),
      ),
    ),
  );
}

/** One pass for the background task, which on Android can run while the data layer is not started. */
export async function syncNotificationsOnce(dataLayer: DataLayer): Promise<void> {
  const { store, queryClient, notifier } = dataLayer;
  const session = selectSession(store.getState());
  if (session) {
    const viewer = getViewer(dataLayer, session);
    // Follows decide which alerts are quiet or withheld, and can have changed on another device.
    await queryClient.prefetchQuery({ ...getFollowsQuery(viewer), networkMode: 'always', retry: false });
    await Promise.allSettled([
      notifier.rescheduleIfZoneChanged(),
      queryClient.fetchQuery(getMessagesQuery(viewer)).then(notifier.showMessages),
      queryClient.fetchQuery(getScheduledAlertsQuery(viewer)).then(notifier.scheduleAlerts),
    ]);
  }
  // The session can end during the requests, as when the account was deleted on another device.
  if (!selectSession(store.getState())) await notifier.clearNotifications();
}
