import { describe, expect, it } from 'vitest';
import { countStatuses, type Client } from '../support/accounts.js';
import { createNotificationScene, getTimeAfter } from '../support/notificationScene.js';
import { insertMatch, insertTeam } from '../support/rows.js';

const WOLVES = { kind: 'team', targetId: 'wolves' };

function starTeam(fan: Client, index: number) {
  return fan.put('/favourites', { kind: 'team', targetId: `team-${index}` });
}

async function createSceneWithTeams() {
  const scene = await createNotificationScene();
  await Promise.all(
    Array.from({ length: 52 }, (_, index) => insertTeam(scene.pool, { id: `team-${index}` })),
  );
  return scene;
}

async function createSceneAtCap() {
  const scene = await createSceneWithTeams();
  await countStatuses(50, index => starTeam(scene.fan, index));
  return scene;
}

describe('/favourites', () => {
  it.each([
    ['team', 'wolves', { team: { name: 'Sample Wolves' }, nextMatch: { id: 'm1' } }],
    ['team', 'tigers', { team: { name: 'Sample Tigers' }, nextMatch: null }],
    ['league', 'lck', { league: { code: 'LCK' } }],
    ['player', 'fenrir', { player: { handle: 'Fenrir', team: { code: 'WLF' } } }],
  ])('returns and lists the %s "%s" with its record', async (kind, targetId, record) => {
    const { fan, follow } = await createNotificationScene();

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
    const { pool, follow } = await createNotificationScene();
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
    const { follow } = await createNotificationScene();

    expect((await follow('league', 'LEC')).json().favourite.targetId).toBe('lec');
  });

  it('removes a favourite', async () => {
    const { fan } = await createNotificationScene();
    await fan.put('/favourites', WOLVES);

    const response = await fan.delete('/favourites', WOLVES);

    expect(response.json()).toEqual({ favourite: null });
    expect(await fan.listItems('/favourites')).toEqual([]);
  });

  it.each(['team', 'league', 'player'])('answers 404 for an unknown %s', async kind => {
    const { follow } = await createNotificationScene();

    const response = await follow(kind, 'unknown');

    expect([response.statusCode, response.json().message]).toEqual([404, `No ${kind} with id "unknown"`]);
  });
});

describe('the cap of 50 per kind', () => {
  it('leaves exactly 50 of 52 concurrent stars', async () => {
    const { fan } = await createSceneWithTeams();

    const counts = await countStatuses(52, index => starTeam(fan, index));

    expect(counts).toEqual({ 200: 50, 409: 2 });
    expect(await fan.listItems('/favourites')).toHaveLength(50);
  });

  it('accepts an existing favourite and another kind at the cap', async () => {
    const { fan, follow } = await createSceneAtCap();

    expect((await starTeam(fan, 0)).statusCode).toBe(200);
    expect((await follow('player', 'fenrir')).statusCode).toBe(200);
  });

  it('accepts a refused star after a removal', async () => {
    const { fan } = await createSceneAtCap();
    expect((await starTeam(fan, 50)).json().code).toBe('favourite_limit');

    await fan.delete('/favourites', { kind: 'team', targetId: 'team-0' });

    expect((await starTeam(fan, 50)).statusCode).toBe(200);
  });
});

describe('/reminders', () => {
  it('sets and lists a reminder', async () => {
    const { fan } = await createNotificationScene();

    const response = await fan.put('/reminders', { matchId: 'm1' });

    expect(response.json()).toEqual({ isSet: true });
    expect(await fan.listItems('/reminders')).toEqual([{ userId: fan.userId, matchId: 'm1' }]);
  });

  it('ignores a change that is older than the removal', async () => {
    const { fan } = await createNotificationScene();
    await fan.delete('/reminders', { matchId: 'm1', changedAt: getTimeAfter(-1) });

    const response = await fan.put('/reminders', { matchId: 'm1', changedAt: getTimeAfter(-2) });

    expect(response.json()).toEqual({ isSet: false });
  });

  it('answers 404 for an unknown match', async () => {
    const { fan } = await createNotificationScene();

    expect((await fan.put('/reminders', { matchId: 'unknown' })).statusCode).toBe(404);
  });
});
