import { describe, expect, it } from 'vitest';
import { recordNewsEvents } from '../../src/notifications/events.js';
import { recordMatchEvents } from '../../src/notifications/matchEvents.js';
import { logInClient } from '../support/accounts.js';
import { createNotificationFixture, getTimeAfter } from '../support/notificationFixture.js';
import { insertNews } from '../support/rows.js';

const RESULT = { status: 'completed', score_a: 2, score_b: 1, ended_at: getTimeAfter(0) };
const RETRACTION = { status: 'live', score_a: 1, ended_at: null };

async function createFollowerFixture() {
  const fixture = await createNotificationFixture();
  await fixture.addFavourite('team', 'wolves');
  await fixture.addFavourite('player', 'fenrir');
  await fixture.user.put('/reminders', { matchId: 'm1' });
  return fixture;
}

describe('a result', () => {
  it('is not repeated when the same data is read again', async () => {
    const { changeMatch, dispatchEvents } = await createFollowerFixture();
    await changeMatch(RESULT);
    await dispatchEvents();

    await changeMatch(RESULT);

    expect(await dispatchEvents()).toEqual(['match-result:m1']);
  });

  it('is listed with its corrected score', async () => {
    const { user, changeMatch, dispatchEvents } = await createFollowerFixture();
    await changeMatch(RESULT);
    await dispatchEvents();

    await changeMatch({ score_b: 0 });

    expect(await user.listItems('/notifications')).toMatchObject([{ match: { scoreA: 2, scoreB: 0 } }]);
  });

  it('that is retracted before the fan-out is sent when the series really ends', async () => {
    const { changeMatch, dispatchEvents } = await createFollowerFixture();
    await changeMatch(RESULT);
    await changeMatch(RETRACTION);
    expect(await dispatchEvents()).toEqual([]);

    await changeMatch(RESULT);

    expect(await dispatchEvents()).toEqual(['match-result:m1']);
  });

  it.each([
    [-359, ['match-result:m1']],
    [-360, []],
  ])('of a match that ended at minute %i gives %j', async (minute, expected) => {
    const { changeMatch, dispatchEvents } = await createFollowerFixture();

    await changeMatch({ ...RESULT, ended_at: getTimeAfter(minute) });

    expect(await dispatchEvents()).toEqual(expected);
  });

  it('does not reach a user who follows the team afterwards', async () => {
    const { addFavourite, changeMatch, dispatchEvents } = await createNotificationFixture();
    await changeMatch(RESULT);
    await dispatchEvents();

    await addFavourite('team', 'wolves');

    expect(await dispatchEvents()).toEqual([]);
  });
});

describe('a first import', () => {
  it.each(['live', 'completed', 'cancelled'] as const)('of a %s match notifies nobody', async status => {
    const { pool, clock, dispatchEvents } = await createFollowerFixture();
    const current = { id: 'm1', status, startTime: clock.now(), endedAt: clock.now(), scoreA: 0, scoreB: 0 };
    await pool.query('update matches set status = $1', [status]);

    await recordMatchEvents(pool, [{ previous: null, current }], clock.now());

    expect(await dispatchEvents()).toEqual([]);
  });

  it('of a news item that is six hours old notifies nobody', async () => {
    const { pool, clock, dispatchEvents } = await createFollowerFixture();
    const newsId = await insertNews(pool, { teamIds: ['wolves'], published_at: getTimeAfter(-360) });

    await recordNewsEvents(pool, [newsId], clock.now());

    expect(await dispatchEvents()).toEqual([]);
  });
});

describe('GET /notifications', () => {
  it.each([
    ['a result', RESULT, 48 * 60],
    ['a start alert after going live', { status: 'live' }, 30],
    ['a start alert before going live', { start_time: getTimeAfter(10) }, 40],
  ])('lists %s until it expires', async (_case, change, expiryMinute) => {
    const { clock, user, changeMatch, dispatchEvents } = await createFollowerFixture();
    await changeMatch(change);
    await dispatchEvents();

    clock.set(getTimeAfter(expiryMinute - 1));
    expect(await user.listItems('/notifications')).toMatchObject([{ expiresAt: getTimeAfter(expiryMinute) }]);

    clock.set(getTimeAfter(expiryMinute));
    expect(await user.listItems('/notifications')).toEqual([]);
  });

  it('drops the start alert of a match that has ended', async () => {
    const { user, changeMatch, dispatchEvents } = await createFollowerFixture();
    await dispatchEvents(105);

    await changeMatch(RESULT);
    await dispatchEvents();

    expect(await user.listItems('/notifications')).toMatchObject([{ eventKey: 'match-result:m1' }]);
  });

  it('drops a news item that the operator has deleted', async () => {
    const { pool, clock, user, dispatchEvents } = await createFollowerFixture();
    await recordNewsEvents(pool, [await insertNews(pool, { teamIds: ['wolves'] })], clock.now());
    await dispatchEvents();

    await pool.query('delete from news');

    expect(await user.listItems('/notifications')).toEqual([]);
  });

  it('does not replay earlier messages to a new session', async () => {
    const { app, clock, changeMatch, dispatchEvents } = await createFollowerFixture();
    await changeMatch(RESULT);
    await dispatchEvents();
    clock.advance(1);

    const newPhone = await logInClient(app);

    expect(await newPhone.listItems('/notifications')).toEqual([]);
  });
});
