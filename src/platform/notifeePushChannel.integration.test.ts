// Runs Notifee's own JavaScript, with its validation and event routing. Only the native module is a mock.
import { AppRegistry, DeviceEventEmitter, NativeModules, Platform } from 'react-native';

import { START_ALERT } from '@testing/notifee';

import { createNotifeePushChannel } from './notifeePushChannel';

jest.mock('@notifee/react-native', () => {
  const reactNative = jest.requireActual('react-native');
  jest.spyOn(reactNative.AppRegistry, 'registerHeadlessTask').mockImplementation(() => {});
  reactNative.NativeModules.NotifeeApiModule = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createChannels: jest.fn(async () => {}),
    createTriggerNotification: jest.fn(async () => {}),
    displayNotification: jest.fn(async () => {}),
    getDisplayedNotifications: jest.fn(async () => [{ id: 'summary:1', notification: { id: 'summary:1' } }]),
    getInitialNotification: jest.fn(async () => null),
    getNotificationSettings: jest.fn(async () => ({
      authorizationStatus: 1,
      android: { alarm: 1 },
      ios: {},
    })),
  };
  return jest.requireActual('@notifee/react-native');
});

const nativeModule = NativeModules.NotifeeApiModule;
const PRESS_EVENT_TYPE = 1;

/** Returns the event that the native side sends for a tap on the notification that it was given. */
async function displayStartAlert(channel) {
  await channel.display(START_ALERT);
  const [notification] = nativeModule.displayNotification.mock.lastCall;
  return { type: PRESS_EVENT_TYPE, detail: { notification, pressAction: { id: 'default' } } };
}

const sendBackgroundEvent = Platform.select({
  ios: event => DeviceEventEmitter.emit('app.notifee.notification-event-background', event),
  android: event =>
    new Map(AppRegistry.registerHeadlessTask.mock.calls).get('app.notifee.notification-event')()(event),
});

it('hands a scheduled alert to the system under its event key, at its time', async () => {
  const fireAt = Date.now() + 3_600_000;

  await createNotifeePushChannel().schedule(START_ALERT, fireAt);

  expect(nativeModule.createTriggerNotification).toHaveBeenLastCalledWith(
    expect.objectContaining({ id: START_ALERT.id, data: { path: START_ALERT.path } }),
    expect.objectContaining({ timestamp: fireAt, repeatFrequency: -1 }),
  );
});

it('lists the ids of the notifications in the tray', async () => {
  expect(await createNotifeePushChannel().listDisplayedIds()).toEqual(['summary:1']);
});

it('names the categories in a form that Notifee accepts', async () => {
  const names = { 'match-start': 'Match start', 'match-result': 'Results', news: 'News' };

  await expect(createNotifeePushChannel().setCategoryNames(names)).resolves.toBeUndefined();
});

it('reports the path of a displayed notification that is tapped in the foreground', async () => {
  const channel = createNotifeePushChannel();
  const listener = jest.fn();
  channel.onOpen(listener);

  DeviceEventEmitter.emit('app.notifee.notification-event', await displayStartAlert(channel));

  expect(listener.mock.calls).toEqual([[START_ALERT.path]]);
});

it('keeps a tap from the background until the app can navigate', async () => {
  const channel = createNotifeePushChannel();
  const listener = jest.fn();
  await sendBackgroundEvent(await displayStartAlert(channel));

  channel.onOpen(listener);

  expect(listener.mock.calls).toEqual([[START_ALERT.path]]);
});
