import { describe, expect, it } from 'vitest';
import { createNotificationFixture, getTimeAfter } from '../support/notificationFixture.js';

const WOLVES_WIN = { status: 'completed', score_a: 2, score_b: 1, ended_at: getTimeAfter(0) };
const RAVENS_WIN = { ...WOLVES_WIN, score_a: 1, score_b: 2 };
const RETRACTION = { status: 'live', score_a: 1, score_b: 1, ended_at: null };
const FIRST_KEY = 'match-result:m1';
const NEW_KEY = expect.stringMatching(/^match-result:m1:/);

/** The user has been notified that the Wolves won. */
async function createAnnouncedResult() {
  const fixture = await createNotificationFixture();
  await fixture.addFavourite('team', 'wolves');
  await fixture.changeMatch(WOLVES_WIN);
  await fixture.dispatchEvents();
  return fixture;
}

describe('an announced result', () => {
  it('is corrected when it is retracted and the other team wins', async () => {
    const { changeMatch, dispatchEvents } = await createAnnouncedResult();
    await changeMatch(RETRACTION);

    await changeMatch(RAVENS_WIN);

    expect(await dispatchEvents()).toEqual([FIRST_KEY, NEW_KEY]);
  });

  it('is corrected when the winner changes a day later', async () => {
    const { clock, changeMatch, dispatchEvents } = await createAnnouncedResult();
    clock.set(getTimeAfter(24 * 60));

    await changeMatch(RAVENS_WIN);

    expect(await dispatchEvents()).toEqual([FIRST_KEY, NEW_KEY]);
  });

  it('is replaced by its correction for a phone that reads later', async () => {
    const { user, changeMatch, dispatchEvents } = await createAnnouncedResult();

    await changeMatch(RAVENS_WIN);
    await dispatchEvents();

    expect(await user.listItems('/notifications')).toMatchObject([
      { isCorrection: true, match: { scoreA: 1, scoreB: 2 } },
    ]);
  });

  it('gets a third key when the correction is reversed', async () => {
    const { changeMatch, dispatchEvents } = await createAnnouncedResult();
    await changeMatch(RAVENS_WIN);
    await dispatchEvents();

    await changeMatch(WOLVES_WIN);

    expect(new Set(await dispatchEvents()).size).toBe(3);
  });

  it.each([
    ['the same score', WOLVES_WIN],
    ['another score', { ...WOLVES_WIN, score_b: 0 }],
    ['the teams in the other order', { ...RAVENS_WIN, team_a_id: 'ravens', team_b_id: 'wolves' }],
  ])('is not repeated when the same team wins again with %s', async (_case, result) => {
    const { changeMatch, dispatchEvents } = await createAnnouncedResult();
    await changeMatch(RETRACTION);

    await changeMatch(result);

    expect(await dispatchEvents()).toEqual([FIRST_KEY]);
  });
});

it('a winner that changes before the announcement is an ordinary result', async () => {
  const { user, addFavourite, changeMatch, dispatchEvents } = await createNotificationFixture();
  await addFavourite('team', 'wolves');
  await changeMatch(WOLVES_WIN);

  await changeMatch(RAVENS_WIN);
  await dispatchEvents();

  expect(await user.listItems('/notifications')).toMatchObject([
    { eventKey: FIRST_KEY, isCorrection: false },
  ]);
});
