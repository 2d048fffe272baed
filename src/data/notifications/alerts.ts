import type { LocalNotification, PushChannel } from '@platform/pushChannel';

import { clearAlertLog, readAlertLog, writeAlertLog, type AlertLog } from './alertLog';

// Notifee rejects a trigger whose time has passed when it is validated.
const MIN_SCHEDULING_LEAD_MS = 1_000;

export interface PlannedAlert {
  notification: LocalNotification;
  /** On the device's clock. */
  fireAt: number;
}

function isDue(id: string, log: AlertLog): boolean {
  return (log.get(id)?.alertAt ?? Infinity) <= Date.now();
}

/**
 * The system fires a trigger without running the app, so a logged time in the past counts as shown,
 * unless the trigger is still pending, as an inexact alarm can be.
 */
function wasShown(id: string, log: AlertLog, pendingIds: string[]): boolean {
  return log.get(id)?.state === 'shown' || (isDue(id, log) && !pendingIds.includes(id));
}

/** Displays each notification that has not been shown, and cancels its trigger. */
export async function displayOnce(channel: PushChannel, notifications: LocalNotification[]): Promise<void> {
  const permission = await channel.permissionStatus();
  // These are read again once the user has answered the prompt.
  if (permission === 'undetermined') return;

  const [log, pendingIds] = await Promise.all([readAlertLog(), channel.listScheduledIds()]);
  for (const notification of notifications) {
    if (wasShown(notification.id, log, pendingIds)) continue;
    await channel.cancelScheduled(notification.id);
    // A blocked notification is logged too, so that it is not displayed once notifications are allowed.
    await writeAlertLog(log.set(notification.id, { state: 'shown', alertAt: Date.now() }));
    if (permission === 'granted') await channel.display(notification);
  }
}

/** Makes the channel's triggers equal to `alerts`, leaving out those already shown. */
export async function replaceScheduledAlerts(channel: PushChannel, alerts: PlannedAlert[]): Promise<void> {
  const [log, pendingIds] = await Promise.all([readAlertLog(), channel.listScheduledIds()]);
  const allowedAlerts = (await channel.permissionStatus()) === 'granted' ? alerts : [];

  try {
    for (const id of pendingIds) {
      // The server stops listing an alert at its time, when its trigger may be about to fire.
      if (isDue(id, log) || allowedAlerts.some(alert => alert.notification.id === id)) continue;
      await channel.cancelScheduled(id);
      log.delete(id);
    }

    // An unchanged alert is scheduled again: its text, the time zone or the alarm permission may differ.
    for (const { notification, fireAt } of allowedAlerts) {
      if (wasShown(notification.id, log, pendingIds) || fireAt < Date.now() + MIN_SCHEDULING_LEAD_MS)
        continue;
      await channel.schedule(notification, fireAt);
      log.set(notification.id, { state: 'scheduled', alertAt: fireAt });
    }
  } finally {
    await writeAlertLog(log);
  }
}

export async function removeAllAlerts(channel: PushChannel): Promise<void> {
  await channel.cancelAll();
  await clearAlertLog();
}
