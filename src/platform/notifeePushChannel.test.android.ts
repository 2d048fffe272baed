import notifee, {
  AndroidImportance,
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
} from '@notifee/react-native';
import { waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { resetNotifee, setNotifeeSettings, START_ALERT } from '@testing/notifee';

import { createNotifeePushChannel } from './notifeePushChannel';

function denyPermission(apiLevel: number) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  setNotifeeSettings({ authorizationStatus: AuthorizationStatus.DENIED });
}

beforeEach(resetNotifee);

it('reports undetermined before the first prompt', async () => {
  denyPermission(33);

  expect(await createNotifeePushChannel().permissionStatus()).toBe('undetermined');
});

it('reports denied after a refused prompt', async () => {
  denyPermission(33);
  await createNotifeePushChannel().requestPermission();

  expect(await createNotifeePushChannel().requestPermission()).toBe('denied');
});

it('does not prompt again after a refused prompt', async () => {
  denyPermission(33);
  await createNotifeePushChannel().requestPermission();

  await createNotifeePushChannel().requestPermission();

  expect(notifee.requestPermission).toHaveBeenCalledTimes(1);
});

it('reports denied on a version that has no prompt', async () => {
  denyPermission(32);

  expect(await createNotifeePushChannel().permissionStatus()).toBe('denied');
});

it.each([
  [AndroidNotificationSetting.ENABLED, AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE],
  [AndroidNotificationSetting.DISABLED, AlarmType.SET_AND_ALLOW_WHILE_IDLE],
])('with alarm setting %d schedules alarm type %d', async (alarm, expected) => {
  setNotifeeSettings({ alarm });

  await createNotifeePushChannel().schedule(START_ALERT, Date.now() + 3_600_000);

  expect(notifee.createTriggerNotification.mock.lastCall[1].alarmManager).toEqual({ type: expected });
});

it('posts to the channel that it creates for the category', async () => {
  const channel = createNotifeePushChannel();
  await channel.setCategoryNames({ 'match-start': 'Match start', 'match-result': 'Results', news: 'News' });

  await channel.display(START_ALERT);

  const { channelId } = notifee.displayNotification.mock.lastCall[0].android;
  expect(notifee.createChannels.mock.lastCall[0]).toContainEqual(
    expect.objectContaining({ id: channelId, name: 'Match start' }),
  );
});

it('escapes text, which Android renders as HTML', async () => {
  await createNotifeePushChannel().display({ ...START_ALERT, title: 'Q&A <live>' });

  expect(notifee.displayNotification.mock.lastCall[0].title).toBe('Q&amp;A &lt;live>');
});

it('reports the notification that launched the app', async () => {
  notifee.getInitialNotification.mockResolvedValue({ notification: { data: { path: '/news/7' } } });
  const listener = jest.fn();

  createNotifeePushChannel().onOpen(listener);

  await waitFor(() => expect(listener).toHaveBeenCalledWith('/news/7'));
});

it('creates the quiet channel without sound, vibration or banner', async () => {
  await createNotifeePushChannel().setCategoryNames({ quiet: 'Quiet hours' });

  expect(notifee.createChannels).toHaveBeenCalledWith([
    { id: 'quiet', name: 'Quiet hours', importance: AndroidImportance.LOW, vibration: false },
  ]);
});
