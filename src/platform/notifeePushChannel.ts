import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type AndroidChannel,
  type Event,
  type Notification,
  type NotificationIOS,
} from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { nanoid } from '@reduxjs/toolkit';
import { Linking, Platform } from 'react-native';

import type {
  ChannelToken,
  LocalNotification,
  PermissionStatus,
  PushChannel,
  Unsubscribe,
} from './pushChannel';

const CHANNEL_ID_KEY = 'laneside/push/channel-id';
const PERMISSION_REQUESTED_KEY = 'laneside/push/permission-requested';
const FIRST_ANDROID_VERSION_WITH_PROMPT = 33;
const QUIET_IOS_OPTIONS: NotificationIOS = {
  interruptionLevel: 'passive',
  // The level does not apply while the app is in the foreground.
  foregroundPresentationOptions: { alert: false, banner: false, sound: false, list: true },
};

function toNotifeeNotification({ id, category, title, body, path }: LocalNotification): Notification {
  // Android renders notification text as HTML.
  const formatText = Platform.OS === 'android' ? escapeHtml : String;
  return {
    id,
    title: formatText(title),
    body: formatText(body),
    data: { path },
    android: {
      channelId: category,
      smallIcon: 'ic_notification',
      color: '#0F766E',
      onlyAlertOnce: true,
      // Without a press action, a tap does not open the app.
      pressAction: { id: 'default' },
      style: { type: AndroidStyle.BIGTEXT, text: formatText(body) },
    },
    ios: { threadId: category, ...(category === 'quiet' ? QUIET_IOS_OPTIONS : { sound: 'default' }) },
  };
}

function toAndroidChannel(id: string, name: string): AndroidChannel {
  if (id === 'quiet') return { id, name, importance: AndroidImportance.LOW, vibration: false };
  return {
    id,
    name,
    sound: 'default',
    importance: id === 'news' ? AndroidImportance.DEFAULT : AndroidImportance.HIGH,
  };
}

function escapeHtml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('\n', '<br>');
}

async function getPermissionStatus(): Promise<PermissionStatus> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  if (authorizationStatus !== AuthorizationStatus.DENIED) return 'granted';

  // Android reports DENIED before the first prompt too.
  const canPrompt = Platform.OS === 'android' && Platform.Version >= FIRST_ANDROID_VERSION_WITH_PROMPT;
  return canPrompt && !(await AsyncStorage.getItem(PERMISSION_REQUESTED_KEY)) ? 'undetermined' : 'denied';
}

async function canScheduleExactly(): Promise<boolean> {
  if (Platform.OS !== 'android') return true;
  const settings = await notifee.getNotificationSettings();
  return settings.android.alarm !== AndroidNotificationSetting.DISABLED;
}

/** Listens at once and keeps the last tap, because a cold start reports it before the app can navigate. */
function listenForTaps(): (listener: (path: string) => void) => Unsubscribe {
  let activeListener: ((path: string) => void) | null = null;
  let pendingPath: string | null = null;
  let hasReadInitialNotification = false;

  function reportTap(path: unknown): void {
    if (typeof path !== 'string') return;
    pendingPath = activeListener ? null : path;
    activeListener?.(path);
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) reportTap(detail.notification?.data?.path);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return listener => {
    activeListener = listener;
    reportTap(pendingPath);
    // iOS reports the launching tap as an event. Android reads it from the activity, which exists by now.
    if (Platform.OS === 'android' && !hasReadInitialNotification) {
      hasReadInitialNotification = true;
      void notifee.getInitialNotification().then(initial => reportTap(initial?.notification.data?.path));
    }
    return () => {
      activeListener = null;
    };
  };
}

/** The production PushChannel. Create it once, while the bundle loads. */
export function createNotifeePushChannel(): PushChannel {
  const tokenListeners = new Set<(token: ChannelToken) => void>();

  return {
    async register() {
      const channelId = (await AsyncStorage.getItem(CHANNEL_ID_KEY)) ?? nanoid(32);
      await AsyncStorage.setItem(CHANNEL_ID_KEY, channelId);
      const token: ChannelToken = { channelId, platform: Platform.OS === 'ios' ? 'ios' : 'android' };
      tokenListeners.forEach(listener => listener(token));
      return token;
    },

    onToken(listener) {
      tokenListeners.add(listener);
      return () => tokenListeners.delete(listener);
    },

    permissionStatus: getPermissionStatus,

    async requestPermission() {
      if ((await getPermissionStatus()) === 'undetermined') {
        await notifee.requestPermission();
        await AsyncStorage.setItem(PERMISSION_REQUESTED_KEY, 'true');
      }
      return getPermissionStatus();
    },

    // Notifee's function does nothing on iOS.
    openPermissionSettings: () =>
      Platform.OS === 'ios' ? Linking.openSettings() : notifee.openNotificationSettings(),

    canScheduleExactly,

    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),

    setCategoryNames: names =>
      notifee.createChannels(Object.entries(names).map(([id, name]) => toAndroidChannel(id, name))),

    async display(notification) {
      await notifee.displayNotification(toNotifeeNotification(notification));
    },

    listDisplayedIds: async () => (await notifee.getDisplayedNotifications()).flatMap(({ id }) => id ?? []),

    dismiss: id => notifee.cancelDisplayedNotification(id),

    async schedule(notification, fireAt) {
      // Without the permission, Android stores an exact alarm and never fires it.
      const type = (await canScheduleExactly())
        ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
        : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
      await notifee.createTriggerNotification(toNotifeeNotification(notification), {
        type: TriggerType.TIMESTAMP,
        timestamp: fireAt,
        alarmManager: { type },
      });
    },

    listScheduledIds: () => notifee.getTriggerNotificationIds(),

    cancelScheduled: id => notifee.cancelTriggerNotification(id),

    cancelAll: () => notifee.cancelAllNotifications(),

    onOpen: listenForTaps(),
  };
}
