import notifee, { AuthorizationStatus, EventType, TriggerType } from '@notifee/react-native';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import validateTrigger from '@notifee/react-native/dist/validators/validateTrigger';
import { Platform } from 'react-native';

import { resetNotifee, setNotifeeSettings, START_ALERT } from '@testing/notifee';

import { createNotifeePushChannel } from './notifeePushChannel';

const PRESS_EVENT = { type: EventType.PRESS, detail: { notification: { data: { path: '/matches/42' } } } };

beforeEach(resetNotifee);

it('keeps its token across launches', async () => {
  const firstToken = await createNotifeePushChannel().register();

  expect(await createNotifeePushChannel().register()).toEqual(firstToken);
});

it('passes the token, with the platform, to onToken listeners', async () => {
  const channel = createNotifeePushChannel();
  const listener = jest.fn();
  channel.onToken(listener);

  await channel.register();

  expect(listener).toHaveBeenCalledWith({
    channelId: expect.stringMatching(/^[\w-]{32}$/),
    platform: Platform.OS,
  });
});

it('registers without a permission prompt', async () => {
  setNotifeeSettings({ authorizationStatus: AuthorizationStatus.NOT_DETERMINED });

  await createNotifeePushChannel().register();

  expect(notifee.requestPermission).not.toHaveBeenCalled();
});

it('does not prompt a user who has granted the permission', async () => {
  expect(await createNotifeePushChannel().requestPermission()).toBe('granted');
  expect(notifee.requestPermission).not.toHaveBeenCalled();
});

it('displays a notification that Notifee accepts, under its event key', async () => {
  await createNotifeePushChannel().display(START_ALERT);

  const [notification] = notifee.displayNotification.mock.lastCall;
  expect(validateNotification(notification)).toMatchObject({
    id: 'match-start:42',
    title: 'Sample Wolves vs Night Owls',
    data: { path: '/matches/42' },
  });
});

it('schedules a trigger that Notifee accepts', async () => {
  const fireAt = Date.now() + 3_600_000;

  await createNotifeePushChannel().schedule(START_ALERT, fireAt);

  const [, trigger] = notifee.createTriggerNotification.mock.lastCall;
  expect(validateTrigger(trigger)).toMatchObject({ type: TriggerType.TIMESTAMP, timestamp: fireAt });
});

it.each(['onForegroundEvent', 'onBackgroundEvent'])('reports a tap that arrives by %s', async method => {
  const listener = jest.fn();
  createNotifeePushChannel().onOpen(listener);

  await notifee[method].mock.lastCall[0](PRESS_EVENT);

  expect(listener.mock.calls).toEqual([['/matches/42']]);
});

it('reports a tap that precedes the subscription, once', async () => {
  const channel = createNotifeePushChannel();
  const listener = jest.fn();
  await notifee.onForegroundEvent.mock.lastCall[0](PRESS_EVENT);

  const unsubscribe = channel.onOpen(listener);
  unsubscribe();
  channel.onOpen(listener);

  expect(listener.mock.calls).toEqual([['/matches/42']]);
});

it('does not report a dismissal as a tap', async () => {
  const listener = jest.fn();
  createNotifeePushChannel().onOpen(listener);

  await notifee.onForegroundEvent.mock.lastCall[0]({ ...PRESS_EVENT, type: EventType.DISMISSED });

  expect(listener).not.toHaveBeenCalled();
});
