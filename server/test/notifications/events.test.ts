import { describe, expect, it } from 'vitest';
import { recordMatchEvents, recordNewsEvents, recordTransferEvents } from '../../src/notifications/events.js';
import { logInClient } from '../support/accounts.js';
import { createNotificationFixture, getTimeAfter } from '../support/notificationFixture.js';
import { insertNews } from '../support/rows.js';

const RESULT = { status: 'completed', score_a: 2, score_b: 1, ended_at: getTimeAfter(0) };
const RETRACTION = { status: 'live', score_a: 1, ended_at: null };

async function createFollowerFixture() {
  const fixture = await createNotificationFixture();
  await fixture.follow('team', 'wolves');
  await fixture.follow('player', 'fenrir');
  await fixture.fan.put('/reminders', { matchId: 'm1' });
  return fixture;
}

describe('a result', () => {
  it('is not repeated when the same data is read again', async () => {
    const { changeMatch, dispatch } = await createFollowerFixture();
    await changeMatch(RESULT);
    await dispatch();

    await changeMatch(RESULT);

    expect(await dispatch()).toEqual(['match-result:m1']);
  });

  it('is not repeated by a correction, and is listed with the corrected score', async () => {
    const { fan, changeMatch, dispatch } = await createFollowerFixture();
    await changeMatch(RESULT);
    await dispatch();
    await changeMatch(RETRACTION);
    await dispatch();

    await changeMatch({ ...RESULT, score_a: 1, score_b: 2 });

    expect(await dispatch()).toEqual(['match-result:m1']);
    expect(await fan.listItems('/notifications')).toMatchObject([{ match: { scoreA: 1, scoreB: 2 } }]);
  });

  it('that is retracted before the fan-out is sent when the series really ends', async () => {
    const { changeMatch, dispatch } = await createFollowerFixture();
    await changeMatch(RESULT);
    await changeMatch(RETRACTION);
    expect(await dispatch()).toEqual([]);

    await changeMatch(RESULT);

    expect(await dispatch()).toEqual(['match-result:m1']);
  });

  it.each([
    [-359, ['match-result:m1']],
    [-360, []],
  ])('of a match that ended at minute %i gives %j', async (minute, expected) => {
    const { changeMatch, dispatch } = await createFollowerFixture();

    await changeMatch({ ...RESULT, ended_at: getTimeAfter(minute) });

    expect(await dispatch()).toEqual(expected);
  });

  it('does not reach a user who follows the team afterwards', async () => {
    const { follow, changeMatch, dispatch } = await createNotificationFixture();
    await changeMatch(RESULT);
    await dispatch();

    await follow('team', 'wolves');

    expect(await dispatch()).toEqual([]);
  });
});

describe('a first import', () => {
  it.each(['live', 'completed', 'cancelled'] as const)('of a %s match notifies nobody', async status => {
    const { pool, clock, dispatch } = await createFollowerFixture();
    const current = { id: 'm1', status, startTime: clock.now(), endedAt: clock.now(), scoreA: 0, scoreB: 0 };
    await pool.query('update matches set status = $1', [status]);

    await recordMatchEvents(pool, [{ previous: null, current }], clock.now());

    expect(await dispatch()).toEqual([]);
  });

  it('of a news item that is six hours old notifies nobody', async () => {
    const { pool, clock, dispatch } = await createFollowerFixture();
    const newsId = await insertNews(pool, { teamIds: ['wolves'], published_at: getTimeAfter(-360) });

    await recordNewsEvents(pool, [newsId], clock.now());

    expect(await dispatch()).toEqual([]);
  });
});

describe('a transfer', () => {
  it('to free agency is announced', async () => {
    const { pool, clock, dispatch } = await createFollowerFixture();
    await pool.query("update players set team_id = null where id = 'fenrir'");

    await recordTransferEvents(pool, [{ playerId: 'fenrir', teamId: null }], clock.now());

    expect(await dispatch()).toEqual(['player-team:fenrir:none']);
  });

  it('that a later one has replaced is not announced', async () => {
    const { pool, clock, dispatch } = await createFollowerFixture();
    await recordTransferEvents(pool, [{ playerId: 'fenrir', teamId: null }], clock.now());

    await pool.query("update players set team_id = 'tigers' where id = 'fenrir'");
    await recordTransferEvents(pool, [{ playerId: 'fenrir', teamId: 'tigers' }], clock.now());

    expect(await dispatch()).toEqual(['player-team:fenrir:tigers']);
  });
});

describe('GET /notifications', () => {
  it.each([
    ['a result', RESULT, 48 * 60],
    ['a start alert after going live', { status: 'live' }, 30],
    ['a start alert before going live', { start_time: getTimeAfter(10) }, 40],
  ])('lists %s until it expires', async (_case, change, expiryMinute) => {
    const { clock, fan, changeMatch, dispatch } = await createFollowerFixture();
    await changeMatch(change);
    await dispatch();

    clock.set(getTimeAfter(expiryMinute - 1));
    expect(await fan.listItems('/notifications')).toMatchObject([{ expiresAt: getTimeAfter(expiryMinute) }]);

    clock.set(getTimeAfter(expiryMinute));
    expect(await fan.listItems('/notifications')).toEqual([]);
  });

  it('drops the start alert of a match that has ended', async () => {
    const { fan, changeMatch, dispatch } = await createFollowerFixture();
    await dispatch(105);

    await changeMatch(RESULT);
    await dispatch();

    expect(await fan.listItems('/notifications')).toMatchObject([{ eventKey: 'match-result:m1' }]);
  });

  it('drops a news item that the operator has deleted', async () => {
    const { pool, clock, fan, dispatch } = await createFollowerFixture();
    await recordNewsEvents(pool, [await insertNews(pool, { teamIds: ['wolves'] })], clock.now());
    await dispatch();

    await pool.query('delete from news');

    expect(await fan.listItems('/notifications')).toEqual([]);
  });

  it('does not replay earlier messages to a new session', async () => {
    const { app, clock, changeMatch, dispatch } = await createFollowerFixture();
    await changeMatch(RESULT);
    await dispatch();
    clock.advance(1);

    const newPhone = await logInClient(app);

    expect(await newPhone.listItems('/notifications')).toEqual([]);
  });
});
