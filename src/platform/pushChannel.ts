export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

/** The groups that the system settings list; Android calls them channels. `quiet` has no sound and no banner. */
export type NotificationCategory = 'match-start' | 'match-result' | 'news' | 'quiet';

export interface LocalNotification {
  /** The event key. A notification replaces a displayed or scheduled one with the same id. */
  id: string;
  category: NotificationCategory;
  title: string;
  body: string;
  /** The link path that a tap opens, such as `/matches/42`. */
  path: string;
}

export interface ChannelToken {
  channelId: string;
  platform: 'ios' | 'android';
}

export type Unsubscribe = () => void;

export interface PushChannel {
  /** Returns this installation's token and passes it to the `onToken` listeners. Shows no prompt. */
  register(): Promise<ChannelToken>;
  onToken(listener: (token: ChannelToken) => void): Unsubscribe;

  permissionStatus(): Promise<PermissionStatus>;
  /** Shows the system prompt, unless the user has already answered it. */
  requestPermission(): Promise<PermissionStatus>;
  openPermissionSettings(): Promise<void>;

  /** False when the system may delay a scheduled notification. */
  canScheduleExactly(): Promise<boolean>;
  openExactAlarmSettings(): Promise<void>;

  setCategoryNames(names: Record<NotificationCategory, string>): Promise<void>;
  display(notification: LocalNotification): Promise<void>;
  /** The ids of the notifications in the tray. */
  listDisplayedIds(): Promise<string[]>;
  /** Removes a displayed notification, if there is one with this id. */
  dismiss(id: string): Promise<void>;
  /** `fireAt` is a future time on the device's clock, in epoch milliseconds. */
  schedule(notification: LocalNotification, fireAt: number): Promise<void>;
  /** The ids of the scheduled notifications that have not fired. */
  listScheduledIds(): Promise<string[]>;
  cancelScheduled(id: string): Promise<void>;
  /** Removes every scheduled and displayed notification. */
  cancelAll(): Promise<void>;

  /** Reports the path of each tapped notification, including one tapped before the subscription. */
  onOpen(listener: (path: string) => void): Unsubscribe;
}
