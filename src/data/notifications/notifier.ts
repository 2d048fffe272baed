import { isAlertRevealing, type Alert, type Follows } from '@domain/alertRules';
import { isQuietTime } from '@domain/quietHours';
import type { Match, PushMessage } from '@domain/types';
import type { LocalNotification, NotificationCategory, PushChannel } from '@platform/pushChannel';

import type { StartAlert } from '../queries/notifications';
import { selectClockOffsetMs } from '../store/clock';
import type { Preferences } from '../store/preferences';
import { selectQueue } from '../store/queue';
import type { AppStore } from '../store/store';
import { displayOnce, removeAllAlerts, replaceScheduledAlerts, type PlannedAlert } from './alerts';
import { clearSavedAlerts, readSavedAlerts, writeSavedAlerts, type SavedAlerts } from './savedAlerts';
import { applyNewerMatches, buildDeletedVersion, listUnfollowedKeys } from './startAlerts';
import { removeSupersededItems, summarizeBacklog, type SummaryComposer } from './summaries';

export interface NotificationComposer {
  /** The zone in which times are written. */
  timeZone: string;
  categoryNames: Record<NotificationCategory, string>;
  composeMessage(message: PushMessage): LocalNotification;
  composeStartAlert(alert: StartAlert): LocalNotification;
  composeSummary: SummaryComposer;
}

/** The user interface owns the text, so it supplies the composer. */
export type ComposerFactory = (preferences: Preferences) => NotificationComposer;

/** Writes to the device's notifications. No function rejects: whatever fails is repeated by the next sync. */
export interface Notifier {
  showMessages(messages: PushMessage[]): Promise<void>;
  /** Replaces the scheduled start alerts. */
  scheduleAlerts(alerts: StartAlert[]): Promise<void>;
  /** Writes the start alerts again, for the current preferences and follows. Needs no connection. */
  rewriteAlerts(): Promise<void>;
  /** Moves or cancels the start alerts that `matches` show to be outdated. */
  applyMatches(matches: Match[]): Promise<void>;
  /** Cancels the start alert of a deleted match. */
  applyDeletion(matchId: string): Promise<void>;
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

  async function prepareComposer(): Promise<NotificationComposer> {
    const composer = createComposer(store.getState().preferences);
    await channel.setCategoryNames(composer.categoryNames);
    return composer;
  }

  /** Within quiet hours, only a match with a reminder has a sound. */
  function shouldBeQuiet(subject: PushMessage | StartAlert, alertAt: number, timeZone: string): boolean {
    const isExempt = 'match' in subject && follows.hasReminder(subject.match.id);
    return !isExempt && isQuietTime(store.getState().preferences.quietHours, alertAt, timeZone);
  }

  function isWithheld(alert: Alert): boolean {
    return isAlertRevealing(store.getState().preferences.spoilers, alert, follows);
  }

  async function displayMessages(messages: PushMessage[]): Promise<void> {
    const composer = await prepareComposer();
    const notifications = messages.map(message => {
      const notification = composer.composeMessage(message);
      return shouldBeQuiet(message, Date.now(), composer.timeZone)
        ? silenceNotification(notification)
        : notification;
    });
    const startIds = messages.filter(({ type }) => type === 'match-start').map(({ eventKey }) => eventKey);
    const withheldIds = messages.filter(isWithheld).map(({ eventKey }) => eventKey);

    await displayOnce(channel, notifications, async (unshown, log) => {
      await removeSupersededItems(channel, unshown, log, composer.composeSummary);
      // A withheld message is still logged as shown, so that a later reveal does not display it.
      const allowed = unshown.filter(({ id }) => !withheldIds.includes(id));
      const starts = allowed.filter(({ id }) => startIds.includes(id));
      const backlog = allowed.filter(({ id }) => !startIds.includes(id));
      return [...summarizeBacklog(backlog, log, composer.composeSummary), ...starts];
    });
  }

  function planAlert(composer: NotificationComposer, alert: StartAlert): PlannedAlert {
    const notification = composer.composeStartAlert(alert);
    const fireAt = Date.parse(alert.match.startTime) - alert.leadMs - selectClockOffsetMs(store.getState());
    const isQuiet = shouldBeQuiet(alert, fireAt, composer.timeZone);
    return { notification: isQuiet ? silenceNotification(notification) : notification, fireAt };
  }

  async function writeAlerts(alerts: StartAlert[], unfollowedKeys: string[]): Promise<void> {
    const composer = await prepareComposer();
    const plannedAlerts = alerts
      .filter(({ eventKey, match }) => match.status === 'scheduled' && !unfollowedKeys.includes(eventKey))
      .filter(alert => !isWithheld({ ...alert, type: 'match-start' }))
      .map(alert => planAlert(composer, alert));
    await replaceScheduledAlerts(channel, plannedAlerts);
    await writeSavedAlerts({ alerts, unfollowedKeys, timeZone: composer.timeZone });
  }

  /** Writes the alerts that `selectAlerts` returns, if any. */
  function updateAlerts(selectAlerts: (saved?: SavedAlerts) => StartAlert[] | undefined): Promise<void> {
    // A change can leave the queue before the operation runs.
    const changes = selectQueue(store.getState());
    return runExclusively(async () => {
      const saved = await readSavedAlerts();
      const alerts = selectAlerts(saved);
      if (!alerts) return;
      await writeAlerts(alerts, listUnfollowedKeys(alerts, saved?.unfollowedKeys ?? [], changes, follows));
    });
  }

  function applyMatches(matches: Match[]): Promise<void> {
    return updateAlerts(saved => {
      const alerts = applyNewerMatches(saved?.alerts ?? [], matches);
      return alerts.some((alert, index) => alert !== saved?.alerts[index]) ? alerts : undefined;
    });
  }

  return {
    async showMessages(messages) {
      const matches = messages.flatMap(message => ('match' in message ? message.match : []));
      await Promise.all([runExclusively(() => displayMessages(messages)), applyMatches(matches)]);
    },
    scheduleAlerts: alerts =>
      updateAlerts(saved => applyNewerMatches(alerts, saved?.alerts.map(({ match }) => match) ?? [])),
    rewriteAlerts: () => updateAlerts(saved => saved?.alerts),
    applyMatches,
    applyDeletion: matchId =>
      updateAlerts(saved => {
        const alert = saved?.alerts.find(({ match }) => match.id === matchId);
        return saved && alert && applyNewerMatches(saved.alerts, [buildDeletedVersion(alert.match)]);
      }),
    rescheduleIfZoneChanged: () =>
      updateAlerts(saved => {
        const { timeZone } = createComposer(store.getState().preferences);
        return saved?.timeZone === timeZone ? undefined : saved?.alerts;
      }),
    clearNotifications: () =>
      runExclusively(async () => {
        await clearSavedAlerts();
        await removeAllAlerts(channel);
      }),
  };
}
