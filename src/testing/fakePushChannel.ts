import type { ChannelToken, LocalNotification, PermissionStatus, PushChannel } from '@platform/pushChannel';

export const FAKE_CHANNEL_TOKEN: ChannelToken = {
  channelId: 'test-channel-0123456789abcdef',
  platform: 'ios',
};

/** A PushChannel that records what it displays and schedules, and whose permission a test sets. */
export function createFakePushChannel(initialPermission: PermissionStatus = 'granted') {
  const tokenListeners = new Set<(token: ChannelToken) => void>();
  const openListeners = new Set<(path: string) => void>();
  const displayed: LocalNotification[] = [];
  const tray = new Map<string, LocalNotification>();
  const scheduled = new Map<string, LocalNotification & { fireAt: number }>();
  let permission = initialPermission;

  const channel = {
    async register() {
      tokenListeners.forEach(listener => listener(FAKE_CHANNEL_TOKEN));
      return FAKE_CHANNEL_TOKEN;
    },
    onToken(listener) {
      tokenListeners.add(listener);
      return () => tokenListeners.delete(listener);
    },
    permissionStatus: async () => permission,
    requestPermission: jest.fn(async () => {
      if (permission === 'undetermined') permission = 'granted';
      return permission;
    }),
    openPermissionSettings: jest.fn(async () => {}),
    canScheduleExactly: jest.fn(async () => true),
    openExactAlarmSettings: jest.fn(async () => {}),
    setCategoryNames: jest.fn(async () => {}),
    async display(notification) {
      displayed.push(notification);
      tray.set(notification.id, notification);
    },
    listDisplayedIds: async () => [...tray.keys()],
    dismiss: async id => void tray.delete(id),
    schedule: async (notification, fireAt) =>
      void scheduled.set(notification.id, { ...notification, fireAt }),
    listScheduledIds: async () => [...scheduled.keys()],
    cancelScheduled: async id => void scheduled.delete(id),
    cancelAll: async () => scheduled.clear(),
    onOpen(listener) {
      openListeners.add(listener);
      return () => openListeners.delete(listener);
    },
  } satisfies PushChannel;

  return {
    ...channel,
    displayed,
    tray,
    scheduled,
    setPermission: (status: PermissionStatus) => void (permission = status),
    tapNotification: (path: string) => openListeners.forEach(listener => listener(path)),
  };
}
