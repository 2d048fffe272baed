import type { PushMessage, ScheduledAlert } from '@domain/types';
import type { LocalNotification, NotificationCategory, PushChannel } from '@platform/pushChannel';

import type { ApiClient } from '../api/client';
import { selectClockOffsetMs } from '../store/clock';
import { selectSession } from '../store/session';
import type { AppStore } from '../store/store';
import { displayOnce, removeAllAlerts, replaceScheduledAlerts } from './alerts';

export interface NotificationComposer {
  categoryNames: Record<NotificationCategory, string>;
  composeMessage(message: PushMessage): LocalNotification;
  composeStartAlert(alert: ScheduledAlert): LocalNotification;
}

interface NotifierOptions {
  /** The client of the store's current session. */
  api: ApiClient;
  store: AppStore;
  channel: PushChannel;
  composer: NotificationComposer;
}

/** No function rejects: whatever fails is repeated by the next sync. */
export interface Notifier {
  receiveMessage(message: PushMessage): Promise<void>;
  syncScheduledAlerts(): Promise<void>;
  /** Shows the messages that the device missed, and updates the scheduled alerts. */
  syncAll(): Promise<void>;
}

// The app and the background task share one alert log, so this state belongs to the module.
let lastOperation = Promise.resolve();
let lastScheduleRequestId = 0;

function ignoreFailure(): void {}

function runExclusively(operation: () => Promise<void>): Promise<void> {
  lastOperation = lastOperation.then(operation).catch(ignoreFailure);
  return lastOperation;
}

export function clearNotifications(channel: PushChannel): Promise<void> {
  return runExclusively(() => removeAllAlerts(channel));
}

export function createNotifier({ api, store, channel, composer }: NotifierOptions): Notifier {
  const token = selectSession(store.getState())?.token;

  /** A response that arrives after sign-out must not notify. */
  function runForSession(operation: () => Promise<void>): Promise<void> {
    return runExclusively(async () => {
      if (selectSession(store.getState())?.token !== token) return;
      await channel.setCategoryNames(composer.categoryNames);
      await operation();
    });
  }

  function receiveMessages(messages: PushMessage[]): Promise<void> {
    return runForSession(() => displayOnce(channel, messages.map(composer.composeMessage)));
  }

  async function fetchMessages(): Promise<void> {
    const { items } = await api.GET('/notifications');
    await receiveMessages(items);
  }

  async function fetchScheduledAlerts(): Promise<void> {
    const requestId = ++lastScheduleRequestId;
    const { items } = await api.GET('/notifications/scheduled');
    // Responses can arrive out of order.
    if (requestId !== lastScheduleRequestId) return;

    const clockOffsetMs = selectClockOffsetMs(store.getState());
    const alerts = items.map(alert => ({
      notification: composer.composeStartAlert(alert),
      fireAt: Date.parse(alert.fireAt) - clockOffsetMs,
    }));
    await runForSession(() => replaceScheduledAlerts(channel, alerts));
  }

  return {
    receiveMessage: message => receiveMessages([message]),
    syncScheduledAlerts: () => fetchScheduledAlerts().catch(ignoreFailure),
    async syncAll() {
      await Promise.allSettled([fetchMessages(), fetchScheduledAlerts()]);
    },
  };
}
