import notifee, { AuthorizationStatus } from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { createNotifeePushChannel } from '@platform/notifeePushChannel';
import { resetNotifee, setNotifeeSettings, START_ALERT } from '@testing/notifee';

import { displayOnce, removeAllAlerts, replaceScheduledAlerts } from './alerts';

const NOW = Date.parse('2027-01-23T16:00:00Z');
const DAY_MS = 86_400_000;
const FIRE_AT = NOW + 5 * 60_000;
const PLANNED_ALERT = { notification: START_ALERT, fireAt: FIRE_AT };
const RESULT = { ...START_ALERT, id: 'match-result:42', category: 'match-result' };

const channel = createNotifeePushChannel();

/** The system's pending triggers: the time of each id. */
const triggers = new Map<string, number>();

function fireTrigger() {
  jest.setSystemTime(FIRE_AT);
  triggers.delete(START_ALERT.id);
}

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW, doNotFake: ['nextTick'] });
  await resetNotifee();
  triggers.clear();
  notifee.createTriggerNotification.mockImplementation(({ id }, { timestamp }) =>
    triggers.set(id, timestamp),
  );
  notifee.cancelTriggerNotification.mockImplementation(id => triggers.delete(id));
  notifee.getTriggerNotificationIds.mockImplementation(() => [...triggers.keys()]);
});

afterEach(() => jest.useRealTimers());

describe('replaceScheduledAlerts', () => {
  it('moves the trigger of a rescheduled match', async () => {
    await replaceScheduledAlerts(channel, [PLANNED_ALERT]);

    await replaceScheduledAlerts(channel, [{ ...PLANNED_ALERT, fireAt: FIRE_AT + 60_000 }]);

    expect([...triggers]).toEqual([[START_ALERT.id, FIRE_AT + 60_000]]);
  });

  it('cancels a trigger that the server no longer lists', async () => {
    await replaceScheduledAlerts(channel, [PLANNED_ALERT]);

    await replaceScheduledAlerts(channel, []);

    expect(triggers.size).toBe(0);
  });

  it('keeps a due trigger that the system has yet to fire', async () => {
    await replaceScheduledAlerts(channel, [PLANNED_ALERT]);
    jest.setSystemTime(FIRE_AT + 1);

    await replaceScheduledAlerts(channel, []);

    expect([...triggers.keys()]).toEqual([START_ALERT.id]);
  });

  it('cancels a late inexact alarm that the server no longer lists', async () => {
    await replaceScheduledAlerts(channel, [PLANNED_ALERT]);
    jest.setSystemTime(FIRE_AT + 10 * 60_000);

    await replaceScheduledAlerts(channel, []);

    expect(triggers.size).toBe(0);
  });

  it('keeps a late inexact alarm whose alert is unchanged', async () => {
    await replaceScheduledAlerts(channel, [PLANNED_ALERT]);
    jest.setSystemTime(FIRE_AT + 10 * 60_000);

    await replaceScheduledAlerts(channel, [PLANNED_ALERT]);

    expect([...triggers.keys()]).toEqual([START_ALERT.id]);
  });

  it('cancels the trigger of an alert that has moved into the past', async () => {
    await replaceScheduledAlerts(channel, [PLANNED_ALERT]);

    await replaceScheduledAlerts(channel, [{ ...PLANNED_ALERT, fireAt: NOW - 60_000 }]);

    expect(triggers.size).toBe(0);
  });

  it('skips a time in the past', async () => {
    await replaceScheduledAlerts(channel, [{ ...PLANNED_ALERT, fireAt: NOW - 1 }]);

    expect(triggers.size).toBe(0);
  });

  it('schedules nothing without the permission', async () => {
    setNotifeeSettings({ authorizationStatus: AuthorizationStatus.DENIED });

    await replaceScheduledAlerts(channel, [PLANNED_ALERT]);

    expect(triggers.size).toBe(0);
  });

  it('does not schedule an alert again after its trigger fired', async () => {
    await replaceScheduledAlerts(channel, [PLANNED_ALERT]);
    fireTrigger();

    await replaceScheduledAlerts(channel, [{ ...PLANNED_ALERT, fireAt: FIRE_AT + 3_600_000 }]);

    expect(triggers.size).toBe(0);
  });

  it('schedules the new time of a match whose trigger fired before the phone knew of the delay', async () => {
    await replaceScheduledAlerts(channel, [PLANNED_ALERT]);
    fireTrigger();

    await replaceScheduledAlerts(channel, [{ ...PLANNED_ALERT, fireAt: FIRE_AT + DAY_MS }]);

    expect([...triggers]).toEqual([[START_ALERT.id, FIRE_AT + DAY_MS]]);
  });

  it('does not schedule an alert that was displayed', async () => {
    await displayOnce(channel, [START_ALERT]);

    await replaceScheduledAlerts(channel, [PLANNED_ALERT]);

    expect(triggers.size).toBe(0);
  });
});

describe('displayOnce', () => {
  it('displays an event key once', async () => {
    await displayOnce(channel, [START_ALERT, START_ALERT]);
    await displayOnce(channel, [START_ALERT]);

    expect(notifee.displayNotification).toHaveBeenCalledTimes(1);
  });

  it('displays an event key once when the clock is set back', async () => {
    await displayOnce(channel, [START_ALERT]);
    jest.setSystemTime(NOW - 3_600_000);

    await displayOnce(channel, [START_ALERT]);

    expect(notifee.displayNotification).toHaveBeenCalledTimes(1);
  });

  it('skips a message whose trigger has fired', async () => {
    await replaceScheduledAlerts(channel, [PLANNED_ALERT]);
    fireTrigger();

    await displayOnce(channel, [START_ALERT]);

    expect(notifee.displayNotification).not.toHaveBeenCalled();
  });

  it.each([
    ['the match starts early', NOW],
    ['an inexact alarm is late', FIRE_AT + 60_000],
  ])('replaces the trigger with the message when %s', async (_case, time) => {
    await replaceScheduledAlerts(channel, [PLANNED_ALERT]);
    jest.setSystemTime(time);

    await displayOnce(channel, [START_ALERT]);

    expect(notifee.displayNotification).toHaveBeenCalledTimes(1);
    expect(triggers.size).toBe(0);
  });

  it('displays the start of a match whose outdated trigger fired a day earlier', async () => {
    await replaceScheduledAlerts(channel, [PLANNED_ALERT]);
    fireTrigger();
    jest.setSystemTime(FIRE_AT + DAY_MS);

    await displayOnce(channel, [START_ALERT]);

    expect(notifee.displayNotification).toHaveBeenCalledTimes(1);
  });

  it('displays a message whose trigger was cancelled before its time', async () => {
    await replaceScheduledAlerts(channel, [PLANNED_ALERT]);
    await replaceScheduledAlerts(channel, []);
    jest.setSystemTime(FIRE_AT + 60_000);

    await displayOnce(channel, [START_ALERT]);

    expect(notifee.displayNotification).toHaveBeenCalledTimes(1);
  });

  it('displays a message that arrived while the prompt was open', async () => {
    setNotifeeSettings({ authorizationStatus: AuthorizationStatus.NOT_DETERMINED });
    await displayOnce(channel, [START_ALERT]);
    setNotifeeSettings();

    await displayOnce(channel, [START_ALERT]);

    expect(notifee.displayNotification).toHaveBeenCalledTimes(1);
  });

  it('does not display a blocked message once notifications are allowed', async () => {
    jest.spyOn(channel, 'permissionStatus').mockResolvedValueOnce('denied');
    await displayOnce(channel, [START_ALERT]);

    await displayOnce(channel, [START_ALERT]);

    expect(notifee.displayNotification).not.toHaveBeenCalled();
  });

  it("removes a match's wrong result from the tray with its correction", async () => {
    await displayOnce(channel, [RESULT]);

    await displayOnce(channel, [{ ...RESULT, id: 'match-result:42:corrected' }]);

    expect(notifee.cancelDisplayedNotification.mock.calls).toEqual([[RESULT.id]]);
  });

  it("removes a match's fired start alert from the tray with its cancellation", async () => {
    await replaceScheduledAlerts(channel, [PLANNED_ALERT]);
    fireTrigger();

    await displayOnce(channel, [{ ...START_ALERT, id: 'match-cancelled:42' }]);

    expect(notifee.cancelDisplayedNotification.mock.calls).toEqual([[START_ALERT.id]]);
  });

  it("leaves another match's result in the tray", async () => {
    await displayOnce(channel, [RESULT]);

    await displayOnce(channel, [{ ...RESULT, id: 'match-result:43', path: '/matches/43' }]);

    expect(notifee.cancelDisplayedNotification).not.toHaveBeenCalled();
  });

  it('displays a message when storage is full', async () => {
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));

    await displayOnce(channel, [START_ALERT]);

    expect(notifee.displayNotification).toHaveBeenCalledTimes(1);
  });

  it('displays a message when the stored log is corrupt', async () => {
    await AsyncStorage.setItem('laneside/alert-log', '[["match-st');

    await displayOnce(channel, [START_ALERT]);

    expect(notifee.displayNotification).toHaveBeenCalledTimes(1);
  });
});

it('removeAllAlerts cancels every notification and stores nothing', async () => {
  await displayOnce(channel, [START_ALERT]);

  await removeAllAlerts(channel);

  expect(notifee.cancelAllNotifications).toHaveBeenCalledTimes(1);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
