import { describe, expect, it } from 'vitest';
import { createNotificationFixture, getTimeAfter } from '../support/notificationFixture.js';
import { insertMatch } from '../support/rows.js';

const ALERT = ['match-start:m1'];

/** The fan follows a team whose match starts at minute 120. */
async function createFollowerFixture() {
  const fixture = await createNotificationFixture();
  await fixture.follow('team', 'wolves');
  return fixture;
}

describe('a start alert', () => {
  it.each([0, 15, 60])('is sent once, %i minutes before the start', async matchStartLeadMin => {
    const { fan, dispatch } = await createFollowerFixture();
    await fan.put('/notification-prefs', { matchStartLeadMin });

    expect(await dispatch(120 - matchStartLeadMin - 0.01)).toEqual([]);
    expect(await dispatch(120 - matchStartLeadMin)).toEqual(ALERT);
    expect(await dispatch(121)).toEqual(ALERT);
  });

  it('is not repeated when the match goes live', async () => {
    const { changeMatch, dispatch } = await createFollowerFixture();
    await dispatch(105);

    await changeMatch({ status: 'live' });

    expect(await dispatch()).toEqual(ALERT);
  });

  it('follows a start time that moves later', async () => {
    const { changeMatch, dispatch } = await createFollowerFixture();
    await dispatch(100);

    await changeMatch({ start_time: getTimeAfter(300) });

    expect(await dispatch(105)).toEqual([]);
    expect(await dispatch(284)).toEqual([]);
    expect(await dispatch(285)).toEqual(ALERT);
  });

  it('follows a start time that moves earlier', async () => {
    const { changeMatch, dispatch } = await createFollowerFixture();
    await dispatch(70);

    await changeMatch({ start_time: getTimeAfter(80) });

    expect(await dispatch()).toEqual(ALERT);
  });

  it('waits for the new time of a postponed match', async () => {
    const { changeMatch, dispatch } = await createFollowerFixture();
    await dispatch(100);
    await changeMatch({ status: 'postponed' });
    expect(await dispatch(120)).toEqual([]);

    await changeMatch({ status: 'scheduled', start_time: getTimeAfter(2000) });

    expect(await dispatch(1985)).toEqual(ALERT);
  });

  it('reaches a follower whose team replaces TBD after the lead time', async () => {
    const { changeMatch, dispatch } = await createFollowerFixture();
    await changeMatch({ team_a_id: null });
    await dispatch(110);

    await changeMatch({ team_a_id: 'wolves' });

    expect(await dispatch()).toEqual(ALERT);
  });

  it.each([
    ['/favourites', { kind: 'team', targetId: 'wolves' }],
    ['/reminders', { matchId: 'm1' }],
  ])('reaches a user who adds to %s after the lead time', async (url, body) => {
    const { fan, dispatch } = await createNotificationFixture();
    await dispatch(110);

    await fan.put(url, body);

    expect(await dispatch()).toEqual(ALERT);
  });

  it('is sent at once when a longer lead time has already passed', async () => {
    const { fan, dispatch } = await createFollowerFixture();
    await dispatch(90);

    await fan.put('/notification-prefs', { matchStartLeadMin: 60 });

    expect(await dispatch()).toEqual(ALERT);
  });

  it.each([
    ['switches it off', fan => fan.put('/notification-prefs', { matchStart: false })],
    ['removes the favourite', fan => fan.delete('/favourites', { kind: 'team', targetId: 'wolves' })],
    ['signs out', fan => fan.post('/auth/logout')],
  ])('is not sent to a user who %s just before', async (_case, act) => {
    const { fan, dispatch } = await createFollowerFixture();
    await dispatch(104);

    await act(fan);

    expect(await dispatch(105)).toEqual([]);
  });

  it.each([
    [149, ALERT],
    [150, []],
  ])('after an outage until minute %i is %j', async (minute, expected) => {
    const { dispatch } = await createFollowerFixture();

    expect(await dispatch(minute)).toEqual(expected);
  });

  it.each([
    [{ score_a: 0 }, ALERT],
    [{ score_a: 1 }, []],
  ])('for a match first seen live an hour late at %j is %j', async (score, expected) => {
    const { clock, changeMatch, dispatch } = await createFollowerFixture();
    clock.set(getTimeAfter(180));

    await changeMatch({ status: 'live', ...score });

    expect(await dispatch()).toEqual(expected);
  });
});

describe('GET /notifications/scheduled', () => {
  it('lists an alert at the lead time', async () => {
    const { fan } = await createFollowerFixture();
    await fan.put('/notification-prefs', { matchStartLeadMin: 60 });

    expect(await fan.listItems('/notifications/scheduled')).toMatchObject([
      { eventKey: 'match-start:m1', fireAt: getTimeAfter(60), match: { id: 'm1' } },
    ]);
  });

  it.each([
    ['switched off', ({ fan }) => fan.put('/notification-prefs', { matchStart: false })],
    ['postponed', ({ changeMatch }) => changeMatch({ status: 'postponed' })],
    ['due', ({ clock }) => clock.set(getTimeAfter(105))],
  ])('omits an alert that is %s', async (_case, arrange) => {
    const fixture = await createFollowerFixture();

    await arrange(fixture);

    expect(await fixture.fan.listItems('/notifications/scheduled')).toEqual([]);
  });

  it('omits an alert that was sent before the match was delayed', async () => {
    const { fan, changeMatch, dispatch } = await createFollowerFixture();
    await dispatch(105);

    await changeMatch({ start_time: getTimeAfter(300) });

    expect(await fan.listItems('/notifications/scheduled')).toEqual([]);
  });

  it('lists the nearest 40', async () => {
    const { pool, fan } = await createFollowerFixture();
    const startTimes = Array.from({ length: 45 }, (_, index) => getTimeAfter(200 + index));
    await Promise.all(startTimes.map(start_time => insertMatch(pool, { team_b_id: 'wolves', start_time })));

    const alerts = await fan.listItems('/notifications/scheduled');

    expect(alerts.map(alert => alert.match.startTime)).toEqual([
      getTimeAfter(120),
      ...startTimes.slice(0, 39),
    ]);
  });
});
