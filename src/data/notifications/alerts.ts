import type { LocalNotification, PushChannel } from '@platform/pushChannel';

import { clearAlertLog, readAlertLog, writeAlertLog, type AlertLog } from './alertLog';

// Notifee rejects a trigger whose time has passed when it is validated.
const MIN_SCHEDULING_LEAD_MS = 1_000;
// Covers the delay of an exact trigger, and a change of the measured clock offset.
const FIRE_TIME_TOLERANCE_MS = 30_000;
// The longest lead time (1 h), the drift that is not announced again (2 h) and a start alert's lifetime (30 min).
const MAX_SAME_START_GAP_MS = 3.5 * 3_600_000;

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
 * unless the trigger is still pending, as an inexact alarm can be. A trigger that fired long before
 * `alertAt` announced a start time that has since changed.
 */
function wasShown(id: string, alertAt: number, log: AlertLog, pendingIds: string[]): boolean {
  const entry = log.get(id);
  if (entry?.state !== 'scheduled') return entry !== undefined;
  return isDue(id, log) && !pendingIds.includes(id) && alertAt - entry.alertAt <= MAX_SAME_START_GAP_MS;
}

function canSchedule({ fireAt }: PlannedAlert): boolean {
  return fireAt >= Date.now() + MIN_SCHEDULING_LEAD_MS;
}

/** Whether a pending trigger matches `alert` or will be replaced by it. An inexact alarm can be long overdue. */
function shouldKeepTrigger(id: string, alert: PlannedAlert | undefined, log: AlertLog): boolean {
  const alertAt = log.get(id)?.alertAt ?? Infinity;
  // The server stops listing an alert at its time, when its trigger may be about to fire.
  if (!alert) return isDue(id, log) && Date.now() - alertAt < FIRE_TIME_TOLERANCE_MS;
  return canSchedule(alert) || Math.abs(alert.fireAt - alertAt) < FIRE_TIME_TOLERANCE_MS;
}

/** A corrected result, a new start time or a cancellation makes its subject's earlier notifications untrue. */
async function dismissSuperseded(
  channel: PushChannel,
  { id, path }: LocalNotification,
  log: AlertLog,
): Promise<void> {
  for (const [loggedId, entry] of log) {
    if (entry.path === path && loggedId !== id) await channel.dismiss(loggedId);
  }
}

/**
 * Logs the notifications that have not been shown, cancels their triggers, and displays what `selectDisplayed`
 * returns for them. Its changes to the log are stored.
 */
export async function displayOnce(
  channel: PushChannel,
  notifications: LocalNotification[],
  selectDisplayed: (
    unshown: LocalNotification[],
    log: AlertLog,
  ) => Promise<LocalNotification[]> = async unshown => unshown,
): Promise<void> {
  const permission = await channel.permissionStatus();
  // These are read again once the user has answered the prompt.
  if (permission === 'undetermined') return;

  const [log, pendingIds] = await Promise.all([readAlertLog(), channel.listScheduledIds()]);
  const unshown: LocalNotification[] = [];
  for (const notification of notifications) {
    if (wasShown(notification.id, Date.now(), log, pendingIds)) continue;
    await channel.cancelScheduled(notification.id);
    await dismissSuperseded(channel, notification, log);
    log.set(notification.id, { state: 'shown', alertAt: Date.now(), path: notification.path });
    unshown.push(notification);
  }
  if (unshown.length === 0) return;

  // A blocked notification is logged too, so that it is not displayed once notifications are allowed.
  const displayed = permission === 'granted' ? await selectDisplayed(unshown, log) : [];
  await writeAlertLog(log);
  for (const notification of displayed) await channel.display(notification);
}

/** Makes the channel's triggers equal to `alerts`, leaving out those already shown. */
export async function replaceScheduledAlerts(channel: PushChannel, alerts: PlannedAlert[]): Promise<void> {
  const [log, pendingIds] = await Promise.all([readAlertLog(), channel.listScheduledIds()]);
  const allowedAlerts = (await channel.permissionStatus()) === 'granted' ? alerts : [];

  try {
    for (const id of pendingIds) {
      const alert = allowedAlerts.find(({ notification }) => notification.id === id);
      if (shouldKeepTrigger(id, alert, log)) continue;
      await channel.cancelScheduled(id);
      log.delete(id);
    }

    // An unchanged alert is scheduled again: its text, the time zone or the alarm permission may differ.
    for (const alert of allowedAlerts) {
      const { notification, fireAt } = alert;
      if (wasShown(notification.id, fireAt, log, pendingIds) || !canSchedule(alert)) continue;
      await channel.schedule(notification, fireAt);
      log.set(notification.id, { state: 'scheduled', alertAt: fireAt, path: notification.path });
    }
  } finally {
    await writeAlertLog(log);
  }
}

export async function removeAllAlerts(channel: PushChannel): Promise<void> {
  await channel.cancelAll();
  await clearAlertLog();
}
