import { describe, expect, it } from 'vitest';
import { publishMessage } from '../../src/db/pubSub.js';
import { createNotificationFixture, getTimeAfter } from '../support/notificationFixture.js';
import { insertMatch } from '../support/rows.js';

const ALERT = ['match-start:m1'];

/** The user follows a team whose match starts at minute 120. */
async function createFollowerFixture() {
  const fixture = await createNotificationFixture();
  await fixture.addFavourite('team', 'wolves');
  return fixture;
}

describe('a start alert', () => {
  it.each([0, 15, 60])('is sent once, %i minutes before the start', async matchStartLeadMin => {
    const { user, dispatchEvents } = await createFollowerFixture();
    await user.put('/notification-prefs', { matchStartLeadMin });

    expect(await dispatchEvents(120 - matchStartLeadMin - 0.01)).toEqual([]);
    expect(await dispatchEvents(120 - matchStartLeadMin)).toEqual(ALERT);
    expect(await dispatchEvents(121)).toEqual(ALERT);
  });

  it('is not repeated when the match goes live', async () => {
    const { changeMatch, dispatchEvents } = await createFollowerFixture();
    await dispatchEvents(105);

    await changeMatch({ status: 'live' });

    expect(await dispatchEvents()).toEqual(ALERT);
  });

  it('follows a start time that moves later', async () => {
    const { changeMatch, dispatchEvents } = await createFollowerFixture();
    await dispatchEvents(100);

    await changeMatch({ start_time: getTimeAfter(300) });

    expect(await dispatchEvents(105)).toEqual([]);
    expect(await dispatchEvents(284)).toEqual([]);
    expect(await dispatchEvents(285)).toEqual(ALERT);
  });

  it('follows a start time that moves earlier', async () => {
    const { changeMatch, dispatchEvents } = await createFollowerFixture();
    await dispatchEvents(70);

    await changeMatch({ start_time: getTimeAfter(80) });

    expect(await dispatchEvents()).toEqual(ALERT);
  });

  it('waits for the new time of a postponed match', async () => {
    const { changeMatch, dispatchEvents } = await createFollowerFixture();
    await dispatchEvents(100);
    await changeMatch({ status: 'postponed' });
    expect(await dispatchEvents(120)).toEqual([]);

    await changeMatch({ status: 'scheduled', start_time: getTimeAfter(2000) });

    expect(await dispatchEvents(1985)).toEqual(ALERT);
  });

  it('reaches a follower whose team replaces TBD after the lead time', async () => {
    const { changeMatch, dispatchEvents } = await createFollowerFixture();
    await changeMatch({ team_a_id: null });
    await dispatchEvents(110);

    await changeMatch({ team_a_id: 'wolves' });

    expect(await dispatchEvents()).toEqual(ALERT);
  });

  it.each([
    ['/favourites', { kind: 'team', targetId: 'wolves' }],
    ['/reminders', { matchId: 'm1' }],
  ])('reaches a user who adds to %s after the lead time', async (url, body) => {
    const { user, dispatchEvents } = await createNotificationFixture();
    await dispatchEvents(110);

    await user.put(url, body);

    expect(await dispatchEvents()).toEqual(ALERT);
  });

  it('is sent at once when a longer lead time has already passed', async () => {
    const { user, dispatchEvents } = await createFollowerFixture();
    await dispatchEvents(90);

    await user.put('/notification-prefs', { matchStartLeadMin: 60 });

    expect(await dispatchEvents()).toEqual(ALERT);
  });

  it.each([
    ['switches it off', user => user.put('/notification-prefs', { matchStart: false })],
    ['removes the favourite', user => user.delete('/favourites', { kind: 'team', targetId: 'wolves' })],
    ['signs out', user => user.post('/auth/logout')],
  ])('is not sent to a user who %s just before', async (_case, act) => {
    const { user, dispatchEvents } = await createFollowerFixture();
    await dispatchEvents(104);

    await act(user);

    expect(await dispatchEvents(105)).toEqual([]);
  });

  it.each([
    [149, ALERT],
    [150, []],
  ])('after an outage until minute %i is %j', async (minute, expected) => {
    const { dispatchEvents } = await createFollowerFixture();

    expect(await dispatchEvents(minute)).toEqual(expected);
  });

  it.each([
    [{ score_a: 0 }, ALERT],
    [{ score_a: 1 }, []],
  ])('for a match first seen live an hour late at %j is %j', async (score, expected) => {
    const { clock, changeMatch, dispatchEvents } = await createFollowerFixture();
    clock.set(getTimeAfter(180));

    await changeMatch({ status: 'live', ...score });

    expect(await dispatchEvents()).toEqual(expected);
  });
});

describe('GET /notifications/scheduled', () => {
  it('lists an alert at the lead time', async () => {
    const { user } = await createFollowerFixture();
    await user.put('/notification-prefs', { matchStartLeadMin: 60 });

    expect(await user.listItems('/notifications/scheduled')).toMatchObject([
      { eventKey: 'match-start:m1', fireAt: getTimeAfter(60), match: { id: 'm1' } },
    ]);
  });

  it.each([
    ['switched off', ({ user }) => user.put('/notification-prefs', { matchStart: false })],
    ['postponed', ({ changeMatch }) => changeMatch({ status: 'postponed' })],
    ['due', ({ clock }) => clock.set(getTimeAfter(105))],
  ])('omits an alert that is %s', async (_case, arrange) => {
    const fixture = await createFollowerFixture();

    await arrange(fixture);

    expect(await fixture.user.listItems('/notifications/scheduled')).toEqual([]);
  });

  it('omits an alert that was sent before the match was delayed', async () => {
    const { user, changeMatch, dispatchEvents } = await createFollowerFixture();
    await dispatchEvents(105);

    await changeMatch({ start_time: getTimeAfter(200) });

    expect(await user.listItems('/notifications/scheduled')).toEqual([]);
  });

  it('shows the teams that the feed stored last', async () => {
    const { pool, user, changeMatch } = await createFollowerFixture();
    await user.listItems('/notifications/scheduled');

    await changeMatch({ team_b_id: 'tigers' });
    await publishMessage(pool, 'content_changed');

    await expect
      .poll(() => user.listItems('/notifications/scheduled'))
      .toMatchObject([{ match: { teamBId: 'tigers' } }]);
  });

  it('lists the nearest 40', async () => {
    const { pool, user } = await createFollowerFixture();
    const startTimes = Array.from({ length: 45 }, (_, index) => getTimeAfter(200 + index));
    await Promise.all(startTimes.map(start_time => insertMatch(pool, { team_b_id: 'wolves', start_time })));

    const alerts = await user.listItems('/notifications/scheduled');

    expect(alerts.map(alert => alert.match.startTime)).toEqual([
      getTimeAfter(120),
      ...startTimes.slice(0, 39),
    ]);
  });
});
