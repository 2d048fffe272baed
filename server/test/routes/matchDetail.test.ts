import { describe, expect, it } from 'vitest';
import { getJson, listIds } from '../support/requests.js';
import {
  insertMany,
  insertMatch,
  insertPlayer,
  insertResult,
  insertStanding,
  insertTeams,
} from '../support/rows.js';
import { createTestApp } from '../support/testApp.js';

async function createMatch() {
  const { app, pool } = await createTestApp();
  await insertTeams(pool, ['wolves', 'owls', 'tigers']);
  await insertResult(pool, 'wolves', 'owls', { id: 'subject', start_time: '2027-01-18T17:00:00Z' });
  return { app, pool };
}

describe('GET /matches/:id', () => {
  it('lists the last six earlier meetings, newest first, whichever side each team had', async () => {
    const { app, pool } = await createMatch();
    await insertMany(7, index =>
      insertResult(pool, 'owls', 'wolves', {
        id: `day${index + 1}`,
        start_time: `2027-01-0${index + 1}T17:00:00Z`,
      }),
    );
    await insertResult(pool, 'wolves', 'owls', { id: 'day10', start_time: '2027-01-10T17:00:00Z' });
    await insertResult(pool, 'wolves', 'tigers');
    await insertResult(pool, 'wolves', 'owls', { start_time: '2027-01-19T17:00:00Z' });

    const { headToHead } = await getJson(app, '/matches/subject');

    expect(listIds(headToHead)).toEqual(['day10', 'day7', 'day6', 'day5', 'day4', 'day3']);
  });

  it("gives each side's form before the match, oldest first", async () => {
    const { app, pool } = await createMatch();
    await insertResult(pool, 'tigers', 'wolves', { start_time: '2027-01-10T17:00:00Z' });
    await insertResult(pool, 'owls', 'wolves', {
      start_time: '2027-01-11T17:00:00Z',
      score_a: 0,
      score_b: 2,
    });

    expect(await getJson(app, '/matches/subject')).toMatchObject({
      sideA: { form: ['loss', 'win'] },
      sideB: { form: ['loss'] },
    });
  });

  it("gives each side's row in the table of the match's split", async () => {
    const { app, pool } = await createMatch();
    await insertStanding(pool, { split_id: 'lec-split', team_id: 'wolves', rank: 3 });

    expect(await getJson(app, '/matches/subject')).toMatchObject({
      sideA: { standing: { rank: 3 } },
      sideB: { standing: null },
    });
  });

  it('orders a roster by role, with players without one last', async () => {
    const { app, pool } = await createMatch();
    const roles = [null, 'coach', 'support', 'top', 'bot', 'jungle', 'mid'];
    await insertMany(roles.length, index => insertPlayer(pool, { team_id: 'owls', role: roles[index] }));

    const { sideB } = await getJson(app, '/matches/subject');

    expect(sideB.roster.map(player => player.role)).toEqual([
      'top',
      'jungle',
      'mid',
      'bot',
      'support',
      'coach',
      null,
    ]);
  });

  it('has no side and no head-to-head for an undecided team', async () => {
    const { app, pool } = await createMatch();
    const id = await insertMatch(pool, { team_a_id: 'wolves' });

    expect(await getJson(app, `/matches/${id}`)).toMatchObject({
      sideA: { form: ['win'] },
      sideB: null,
      headToHead: [],
    });
  });

  it('lists the other live matches', async () => {
    const { app, pool } = await createMatch();
    await insertMatch(pool, { id: 'this', status: 'live' });
    await insertMatch(pool, { id: 'other', status: 'live', league_id: 'lck' });

    const { otherLiveMatches } = await getJson(app, '/matches/this');

    expect(listIds(otherLiveMatches)).toEqual(['other']);
  });
});
