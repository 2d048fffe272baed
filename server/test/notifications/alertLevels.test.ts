import { describe, expect, it } from 'vitest';
import { recordNewsEvents } from '../../src/notifications/events.js';
import { createNotificationFixture, getTimeAfter } from '../support/notificationFixture.js';
import { insertNews } from '../support/rows.js';

const WOLVES = { kind: 'team', targetId: 'wolves' };
const LEC = { kind: 'league', targetId: 'lec' };
const FENRIR = { kind: 'player', targetId: 'fenrir' };

/** Plays the match, publishes news and moves the player. Returns the types of the messages sent. */
async function listAlertTypes({ pool, clock, batches, changeMatch, movePlayer, dispatchEvents }) {
  await dispatchEvents(105);
  await changeMatch({ status: 'completed', score_a: 2, ended_at: getTimeAfter(105) });
  await dispatchEvents();
  const newsId = await insertNews(pool, {
    teamIds: ['wolves'],
    playerIds: ['fenrir'],
    published_at: getTimeAfter(0),
  });
  await recordNewsEvents(pool, [newsId], clock.now());
  await dispatchEvents();
  await movePlayer('tigers');
  await dispatchEvents();
  return batches.map(batch => batch.message.type);
}

describe('the alert level', () => {
  it.each([
    ['all', WOLVES, ['match-start', 'match-result', 'news']],
    ['results', WOLVES, ['match-result']],
    ['muted', WOLVES, []],
    ['all', LEC, ['match-start', 'match-result', 'news']],
    ['results', LEC, ['match-result']],
    ['playoffs', LEC, []],
    ['muted', LEC, []],
    ['all', FENRIR, ['match-start', 'match-result', 'news', 'player-team']],
    ['results', FENRIR, ['match-result']],
    ['muted', FENRIR, []],
  ])('%s on %j gives %j', async (alertLevel, target, expected) => {
    const fixture = await createNotificationFixture();

    await fixture.user.put('/favourites', { ...target, alertLevel });

    expect(await listAlertTypes(fixture)).toEqual(expected);
  });

  it('playoffs gives the start and the result of a knockout match', async () => {
    const fixture = await createNotificationFixture();
    await fixture.pool.query(`update stages set kind = 'knockout'`);

    await fixture.user.put('/favourites', { ...LEC, alertLevel: 'playoffs' });

    expect(await listAlertTypes(fixture)).toEqual(['match-start', 'match-result']);
  });

  it.each([
    ['a more permissive favourite', '/favourites', { ...LEC, alertLevel: 'results' }, ['match-result']],
    ['a bell', '/reminders', { matchId: 'm1' }, ['match-start', 'match-result']],
  ])('muted gives way to %s', async (_case, url, body, expected) => {
    const fixture = await createNotificationFixture();
    await fixture.user.put('/favourites', { ...WOLVES, alertLevel: 'muted' });

    await fixture.user.put(url, body);

    expect(await listAlertTypes(fixture)).toEqual(expected);
  });

  it.each(['results', 'playoffs', 'muted'])(
    '%s schedules no regular match on the phone',
    async alertLevel => {
      const { user } = await createNotificationFixture();

      await user.put('/favourites', { ...LEC, alertLevel });

      expect(await user.listItems('/notifications/scheduled')).toEqual([]);
    },
  );
});

describe('PUT /favourites', () => {
  it('gives a new favourite the level all', async () => {
    const { user } = await createNotificationFixture();

    expect((await user.put('/favourites', WOLVES)).json().favourite.alertLevel).toBe('all');
  });

  it('changes the level of a stored favourite', async () => {
    const { user } = await createNotificationFixture();
    await user.put('/favourites', WOLVES);

    await user.put('/favourites', { ...WOLVES, alertLevel: 'muted' });

    expect(await user.listItems('/favourites')).toMatchObject([{ alertLevel: 'muted' }]);
  });

  it.each([
    ['names no level', {}],
    ['is older', { alertLevel: 'all', changedAt: getTimeAfter(-1) }],
  ])('keeps the level when the request %s', async (_case, fields) => {
    const { user } = await createNotificationFixture();
    await user.put('/favourites', { ...WOLVES, alertLevel: 'muted' });

    await user.put('/favourites', { ...WOLVES, ...fields });

    expect(await user.listItems('/favourites')).toMatchObject([{ alertLevel: 'muted' }]);
  });

  it('refuses the level playoffs for a team', async () => {
    const { user } = await createNotificationFixture();

    const response = await user.put('/favourites', { ...WOLVES, alertLevel: 'playoffs' });

    expect(response.json().message).toBe('Invalid alertLevel: "playoffs" applies only to the kind "league"');
  });
});
