import { describe, expect, it } from 'vitest';
import { countStatuses, type Client } from '../support/accounts.js';
import { createNotificationFixture, getTimeAfter } from '../support/notificationFixture.js';
import { insertMatch, insertTeam } from '../support/rows.js';

const WOLVES = { kind: 'team', targetId: 'wolves' };

function addFavourite(user: Client, index: number) {
  return user.put('/favourites', { kind: 'team', targetId: `team-${index}` });
}

async function createFixtureWithTeams() {
  const fixture = await createNotificationFixture();
  await Promise.all(
    Array.from({ length: 52 }, (_, index) => insertTeam(fixture.pool, { id: `team-${index}` })),
  );
  return fixture;
}

async function createFixtureAtCap() {
  const fixture = await createFixtureWithTeams();
  await countStatuses(50, index => addFavourite(fixture.user, index));
  return fixture;
}

describe('/favourites', () => {
  it.each([
    ['team', 'wolves', { team: { name: 'Sample Wolves' }, nextMatch: { id: 'm1' } }],
    ['team', 'tigers', { team: { name: 'Sample Tigers' }, nextMatch: null }],
    ['league', 'lck', { league: { code: 'LCK' } }],
    ['player', 'fenrir', { player: { handle: 'Fenrir', team: { code: 'WLF' } } }],
  ])('returns and lists the %s "%s" with its record', async (kind, targetId, record) => {
    const { user, addFavourite } = await createNotificationFixture();

    const { favourite } = (await addFavourite(kind, targetId)).json();

    expect(favourite).toMatchObject({
      userId: user.userId,
      kind,
      targetId,
      createdAt: getTimeAfter(0),
      ...record,
    });
    expect(await user.listItems('/favourites')).toEqual([favourite]);
  });

  it('prefers a live match to an overdue one as the next match', async () => {
    const { pool, addFavourite } = await createNotificationFixture();
    await insertMatch(pool, { team_a_id: 'wolves', start_time: getTimeAfter(-120) });
    await insertMatch(pool, {
      id: 'live',
      team_b_id: 'wolves',
      status: 'live',
      start_time: getTimeAfter(-10),
    });

    expect((await addFavourite('team', 'wolves')).json().favourite.nextMatch.id).toBe('live');
  });

  it("accepts a league's code for its id", async () => {
    const { addFavourite } = await createNotificationFixture();

    expect((await addFavourite('league', 'LEC')).json().favourite.targetId).toBe('lec');
  });

  it('removes a favourite', async () => {
    const { user } = await createNotificationFixture();
    await user.put('/favourites', WOLVES);

    const response = await user.delete('/favourites', WOLVES);

    expect(response.json()).toEqual({ favourite: null });
    expect(await user.listItems('/favourites')).toEqual([]);
  });

  it.each(['team', 'league', 'player'])('answers 404 for an unknown %s', async kind => {
    const { addFavourite } = await createNotificationFixture();

    const response = await addFavourite(kind, 'unknown');

    expect(response.statusCode).toBe(404);
    expect(response.json().message).toBe(`No ${kind} with id "unknown"`);
  });
});

describe('the cap of 50 per kind', () => {
  it('leaves exactly 50 of 52 concurrent additions', async () => {
    const { user } = await createFixtureWithTeams();

    const counts = await countStatuses(52, index => addFavourite(user, index));

    expect(counts).toEqual({ 200: 50, 409: 2 });
    expect(await user.listItems('/favourites')).toHaveLength(50);
  });

  it('accepts an existing favourite at the cap', async () => {
    const { user } = await createFixtureAtCap();

    expect((await addFavourite(user, 0)).statusCode).toBe(200);
  });

  it('accepts another kind at the cap', async () => {
    const { addFavourite } = await createFixtureAtCap();

    expect((await addFavourite('player', 'fenrir')).statusCode).toBe(200);
  });

  it('accepts a refused favourite after a removal', async () => {
    const { user } = await createFixtureAtCap();
    expect((await addFavourite(user, 50)).json().code).toBe('favourite_limit');

    await user.delete('/favourites', { kind: 'team', targetId: 'team-0' });

    expect((await addFavourite(user, 50)).statusCode).toBe(200);
  });
});
