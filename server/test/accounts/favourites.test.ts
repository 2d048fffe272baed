import { describe, expect, it } from 'vitest';
import { countStatuses, type Client } from '../support/accounts.js';
import { createNotificationFixture, getTimeAfter } from '../support/notificationFixture.js';
import { insertMatch, insertTeam } from '../support/rows.js';

const WOLVES = { kind: 'team', targetId: 'wolves' };

function starTeam(fan: Client, index: number) {
  return fan.put('/favourites', { kind: 'team', targetId: `team-${index}` });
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
  await countStatuses(50, index => starTeam(fixture.fan, index));
  return fixture;
}

describe('/favourites', () => {
  it.each([
    ['team', 'wolves', { team: { name: 'Sample Wolves' }, nextMatch: { id: 'm1' } }],
    ['team', 'tigers', { team: { name: 'Sample Tigers' }, nextMatch: null }],
    ['league', 'lck', { league: { code: 'LCK' } }],
    ['player', 'fenrir', { player: { handle: 'Fenrir', team: { code: 'WLF' } } }],
  ])('returns and lists the %s "%s" with its record', async (kind, targetId, record) => {
    const { fan, follow } = await createNotificationFixture();

    const { favourite } = (await follow(kind, targetId)).json();

    expect(favourite).toMatchObject({
      userId: fan.userId,
      kind,
      targetId,
      createdAt: getTimeAfter(0),
      ...record,
    });
    expect(await fan.listItems('/favourites')).toEqual([favourite]);
  });

  it('prefers a live match to an overdue one as the next match', async () => {
    const { pool, follow } = await createNotificationFixture();
    await insertMatch(pool, { team_a_id: 'wolves', start_time: getTimeAfter(-120) });
    await insertMatch(pool, {
      id: 'live',
      team_b_id: 'wolves',
      status: 'live',
      start_time: getTimeAfter(-10),
    });

    expect((await follow('team', 'wolves')).json().favourite.nextMatch.id).toBe('live');
  });

  it("accepts a league's code for its id", async () => {
    const { follow } = await createNotificationFixture();

    expect((await follow('league', 'LEC')).json().favourite.targetId).toBe('lec');
  });

  it('removes a favourite', async () => {
    const { fan } = await createNotificationFixture();
    await fan.put('/favourites', WOLVES);

    const response = await fan.delete('/favourites', WOLVES);

    expect(response.json()).toEqual({ favourite: null });
    expect(await fan.listItems('/favourites')).toEqual([]);
  });

  it.each(['team', 'league', 'player'])('answers 404 for an unknown %s', async kind => {
    const { follow } = await createNotificationFixture();

    const response = await follow(kind, 'unknown');

    expect([response.statusCode, response.json().message]).toEqual([404, `No ${kind} with id "unknown"`]);
  });
});

describe('the cap of 50 per kind', () => {
  it('leaves exactly 50 of 52 concurrent stars', async () => {
    const { fan } = await createFixtureWithTeams();

    const counts = await countStatuses(52, index => starTeam(fan, index));

    expect(counts).toEqual({ 200: 50, 409: 2 });
    expect(await fan.listItems('/favourites')).toHaveLength(50);
  });

  it('accepts an existing favourite at the cap', async () => {
    const { fan } = await createFixtureAtCap();

    expect((await starTeam(fan, 0)).statusCode).toBe(200);
  });

  it('accepts another kind at the cap', async () => {
    const { follow } = await createFixtureAtCap();

    expect((await follow('player', 'fenrir')).statusCode).toBe(200);
  });

  it('accepts a refused star after a removal', async () => {
    const { fan } = await createFixtureAtCap();
    expect((await starTeam(fan, 50)).json().code).toBe('favourite_limit');

    await fan.delete('/favourites', { kind: 'team', targetId: 'team-0' });

    expect((await starTeam(fan, 50)).statusCode).toBe(200);
  });
});
