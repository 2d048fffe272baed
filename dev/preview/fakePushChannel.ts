import type { ChannelToken, LocalNotification, PermissionStatus, PushChannel } from '@platform/pushChannel';

const PERMISSION_KEY = 'preview:permission';
const CHANNEL_ID_KEY = 'preview:channelId';
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

/** The parts of the operating system that the preview draws. */
interface SystemInterface {
  showBanner(notification: LocalNotification, open: () => void): void;
  listBannerIds(): string[];
  removeBanner(id: string): void;
  showSettings(): void;
}

export function getPermission(): PermissionStatus {
  const stored = localStorage.getItem(PERMISSION_KEY);
  return stored === 'granted' || stored === 'denied' ? stored : 'undetermined';
}

export function setPermission(status: PermissionStatus): void {
  localStorage.setItem(PERMISSION_KEY, status);
}

/** A PushChannel whose permission is a localStorage entry and whose alarms are timers of the page. */
export function createFakePushChannel(system: SystemInterface): PushChannel {
  const tokenListeners = new Set<(token: ChannelToken) => void>();
  const openListeners = new Set<(path: string) => void>();
  const timers = new Map<string, number>();

  async function display(notification: LocalNotification): Promise<void> {
    if (getPermission() !== 'granted' || notification.category === 'quiet') return;
    system.showBanner(notification, () => openListeners.forEach(listener => listener(notification.path)));
  }

  function cancelTimer(id: string): void {
    clearTimeout(timers.get(id));
    timers.delete(id);
  }

  return {
    async register() {
      const channelId = localStorage.getItem(CHANNEL_ID_KEY) ?? crypto.randomUUID();
      localStorage.setItem(CHANNEL_ID_KEY, channelId);
      const token: ChannelToken = { channelId, platform: 'android' };
      tokenListeners.forEach(listener => listener(token));
      return token;
    },
    onToken(listener) {
      tokenListeners.add(listener);
      return () => tokenListeners.delete(listener);
    },
    permissionStatus: async () => getPermission(),
    async requestPermission() {
      if (getPermission() === 'undetermined') setPermission('granted');
      return getPermission();
    },
    openPermissionSettings: async () => system.showSettings(),
    canScheduleExactly: async () => true,
    openExactAlarmSettings: async () => system.showSettings(),
    setCategoryNames: async () => {},
    display,
    listDisplayedIds: async () => system.listBannerIds(),
    dismiss: async id => system.removeBanner(id),
    async schedule(notification, fireAt) {
      cancelTimer(notification.id);
      const fireAlarm = (): void => {
        timers.delete(notification.id);
        void display(notification);
      };
      timers.set(
        notification.id,
        window.setTimeout(fireAlarm, Math.min(fireAt - Date.now(), MAX_TIMEOUT_MS)),
      );
    },
    listScheduledIds: async () => [...timers.keys()],
    cancelScheduled: async id => cancelTimer(id),
    cancelAll: async () => [...timers.keys()].forEach(cancelTimer),
    onOpen(listener) {
      openListeners.add(listener);
      return () => openListeners.delete(listener);
    },
  };
}
