import { isAlertFollowed, isAlertRevealing, type Alert, type Follows } from '@domain/alertRules';
import { involvesTarget } from '@domain/matchScope';
import { isQuietTime } from '@domain/quietHours';
import type { PushMessage, ScheduledAlert } from '@domain/types';
import type { LocalNotification, NotificationCategory, PushChannel } from '@platform/pushChannel';

import { selectClockOffsetMs } from '../store/clock';
import type { Preferences } from '../store/preferences';
import { selectQueue } from '../store/queue';
import type { AppStore } from '../store/store';
import { displayOnce, removeAllAlerts, replaceScheduledAlerts } from './alerts';
import { clearSavedAlerts, readSavedAlerts, writeSavedAlerts } from './savedAlerts';

/** A longer backlog arrives as one summary. Start alerts always stay separate. */
const MAX_SEPARATE_MESSAGE_COUNT = 3;

export interface NotificationComposer {
  /** The zone in which times are written. */
  timeZone: string;
  categoryNames: Record<NotificationCategory, string>;
  composeMessage(message: PushMessage): LocalNotification;
  composeStartAlert(alert: ScheduledAlert): LocalNotification;
  /** `notifications` are oldest first. */
  composeSummary(notifications: LocalNotification[]): LocalNotification;
}

/** The user interface owns the text, so it supplies the composer. */
export type ComposerFactory = (preferences: Preferences) => NotificationComposer;

/** Writes to the device's notifications. No function rejects: whatever fails is repeated by the next sync. */
export interface Notifier {
  showMessages(messages: PushMessage[]): Promise<void>;
  /** Replaces the scheduled start alerts. */
  scheduleAlerts(alerts: ScheduledAlert[]): Promise<void>;
  /** An iOS trigger is a wall-clock time, and an alert's text names a local time. Needs no connection. */
  rescheduleIfZoneChanged(): Promise<void>;
  clearNotifications(): Promise<void>;
}

function silenceNotification(notification: LocalNotification): LocalNotification {
  return { ...notification, category: 'quiet' };
}

export function createNotifier(
  store: AppStore,
  channel: PushChannel,
  createComposer: ComposerFactory,
  follows: Follows,
): Notifier {
  let lastOperation = Promise.resolve();

  // Each operation reads and rewrites the alert log, so they run one at a time.
  function runExclusively(operation: () => Promise<void>): Promise<void> {
    lastOperation = lastOperation.then(operation).catch(() => undefined);
    return lastOperation;
  }

  function runWithComposer(operation: (composer: NotificationComposer) => Promise<void>): Promise<void> {
    return runExclusively(async () => {
      const composer = createComposer(store.getState().preferences);
      await channel.setCategoryNames(composer.categoryNames);
      await operation(composer);
    });
  }

  /** Within quiet hours, only a match with a reminder has a sound. */
  function shouldBeQuiet(subject: PushMessage | ScheduledAlert, alertAt: number, timeZone: string): boolean {
    const isExempt = 'match' in subject && follows.hasReminder(subject.match.id);
    return !isExempt && isQuietTime(store.getState().preferences.quietHours, alertAt, timeZone);
  }

  function isWithheld(alert: Alert): boolean {
    return isAlertRevealing(store.getState().preferences.spoilers, alert, follows);
  }

  /** The server's list can predate a live event, and does not reflect the changes that are still queued. */
  function shouldSchedule(scheduledAlert: ScheduledAlert): boolean {
    const alert = { ...scheduledAlert, type: 'match-start' as const };
    const hasQueuedChange = selectQueue(store.getState()).some(({ target }) =>
      involvesTarget(alert.match, target),
    );
    if (hasQueuedChange && !isAlertFollowed(alert, follows)) return false;
    return alert.match.status === 'scheduled' && !isWithheld(alert);
  }

  function displayMessages(composer: NotificationComposer, messages: PushMessage[]): Promise<void> {
    const notifications = messages.map(message => {
      const notification = composer.composeMessage(message);
      return shouldBeQuiet(message, Date.now(), composer.timeZone)
        ? silenceNotification(notification)
        : notification;
    });
    const startIds = messages.filter(({ type }) => type === 'match-start').map(({ eventKey }) => eventKey);
    const withheldIds = messages.filter(isWithheld).map(({ eventKey }) => eventKey);

    return displayOnce(channel, notifications, unshown => {
      // A withheld message is still logged as shown, so that a later reveal does not display it.
      const allowed = unshown.filter(({ id }) => !withheldIds.includes(id));
      const starts = allowed.filter(({ id }) => startIds.includes(id));
      const backlog = allowed.filter(({ id }) => !startIds.includes(id));
      if (backlog.length <= MAX_SEPARATE_MESSAGE_COUNT) return allowed;
      return [composer.composeSummary(backlog), ...starts];
    });
  }

  async function writeAlerts(composer: NotificationComposer, alerts: ScheduledAlert[]): Promise<void> {
    const clockOffsetMs = selectClockOffsetMs(store.getState());
    const plannedAlerts = alerts.filter(shouldSchedule).map(alert => {
      const notification = composer.composeStartAlert(alert);
      const fireAt = Date.parse(alert.fireAt) - clockOffsetMs;
      const isQuiet = shouldBeQuiet(alert, fireAt, composer.timeZone);
      return { notification: isQuiet ? silenceNotification(notification) : notification, fireAt };
    });
    await replaceScheduledAlerts(channel, plannedAlerts);
    await writeSavedAlerts({ alerts, timeZone: composer.timeZone });
  }

  return {
    showMessages: messages => runWithComposer(composer => displayMessages(composer, messages)),
    scheduleAlerts: alerts => runWithComposer(composer => writeAlerts(composer, alerts)),
    rescheduleIfZoneChanged: () =>
      runWithComposer(async composer => {
        const saved = await readSavedAlerts();
        if (saved && saved.timeZone !== composer.timeZone) await writeAlerts(composer, saved.alerts);
      }),
    clearNotifications: () =>
      runExclusively(async () => {
        await clearSavedAlerts();
        await removeAllAlerts(channel);
      }),
  };
}
