import notifee, { AndroidNotificationSetting, AuthorizationStatus } from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';

import type { LocalNotification } from '@platform/pushChannel';

export const START_ALERT: LocalNotification = {
  id: 'match-start:42',
  category: 'match-start',
  title: 'Sample Wolves vs Night Owls',
  body: 'Starts at 17:00',
  path: '/matches/42',
};

/** Sets what Notifee's mock reports as the system's notification settings. */
export function setNotifeeSettings({
  authorizationStatus = AuthorizationStatus.AUTHORIZED,
  alarm = AndroidNotificationSetting.ENABLED,
} = {}) {
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus, android: { alarm } });
}

export async function resetNotifee() {
  jest.clearAllMocks();
  setNotifeeSettings();
  notifee.getInitialNotification.mockResolvedValue(null);
  await AsyncStorage.clear();
}
