import { describe, expect, it } from 'vitest';
import { getJson, listIds } from '../support/requests.js';
import { insertMany, insertMatch, insertResult, insertTeams } from '../support/rows.js';
import { createTestApp } from '../support/testApp.js';

async function createTeams() {
  const { app, pool } = await createTestApp();
  await insertTeams(pool, ['wolves', 'owls']);
  return { app, pool };
}

describe.each([
  ['/teams/wolves', body => body.upcomingMatches],
  ['/teams/wolves/matches?list=upcoming', body => body.items],
  ['/leagues/lec', body => body.upcoming.items],
])('the upcoming matches of %s', (url, selectMatches) => {
  it.each([
    ['a postponed match that was due 8 hours ago', { status: 'postponed', start_time: '2027-01-20T04:00Z' }],
    ['a scheduled match that was due 5 hours ago', { start_time: '2027-01-20T07:00Z' }],
    ['a final against TBD', { team_b_id: null }],
  ])('include %s', async (_name, overrides) => {
    const { app, pool } = await createTeams();
    const id = await insertMatch(pool, { team_a_id: 'wolves', team_b_id: 'owls', ...overrides });

    expect(listIds(selectMatches(await getJson(app, url)))).toEqual([id]);
  });

  it.each([
    ['an overdue match', { start_time: '2027-01-20T04:00Z' }],
    ['a cancelled match', { status: 'cancelled' }],
    ["tomorrow's forfeit", { status: 'completed', is_forfeit: true, score_a: 2 }],
  ])('leave out %s', async (_name, overrides) => {
    const { app, pool } = await createTeams();
    await insertMatch(pool, { team_a_id: 'wolves', team_b_id: 'owls', ...overrides });

    expect(selectMatches(await getJson(app, url))).toEqual([]);
  });

  it('start with the live match', async () => {
    const { app, pool } = await createTeams();
    await insertMatch(pool, { id: 'due', team_a_id: 'wolves', start_time: '2027-01-20T10:00Z' });
    await insertMatch(pool, { id: 'live', team_a_id: 'wolves', status: 'live' });

    expect(listIds(selectMatches(await getJson(app, url)))).toEqual(['live', 'due']);
  });
});

describe('GET /teams/:id/matches', () => {
  it.each([
    ['upcoming', 'scheduled'],
    ['results', 'completed'],
  ])('pages through the %s, TBD opponents included', async (list, status) => {
    const { app, pool } = await createTeams();
    await insertMatch(pool, { team_a_id: 'owls', status });
    const ids = await insertMany(3, () => insertMatch(pool, { team_a_id: 'wolves', status }));

    const first = await getJson(app, `/teams/wolves/matches?list=${list}&limit=2`);
    const second = await getJson(app, `/teams/wolves/matches?list=${list}&cursor=${first.nextCursor}`);

    expect(listIds([...first.items, ...second.items]).sort()).toEqual(ids);
  });

  it('answers 404 for an unknown team', async () => {
    const { app } = await createTeams();

    expect((await app.inject('/teams/unknown/matches?list=results')).statusCode).toBe(404);
  });
});

describe("Home's results", () => {
  it('start with the series that ended last', async () => {
    const { app, pool } = await createTeams();
    const short = { start_time: '2027-01-20T09:00Z', ended_at: '2027-01-20T10:00Z' };
    const long = { start_time: '2027-01-20T07:00Z', ended_at: '2027-01-20T11:59Z' };
    await insertResult(pool, 'wolves', 'owls', { id: 'short', ...short });
    await insertResult(pool, 'wolves', 'owls', { id: 'long', ...long });

    expect(listIds((await getJson(app, '/home')).recentResults)).toEqual(['long', 'short']);
  });
});

describe('GET /matches?includeOngoing=true', () => {
  const url = '/matches?from=2027-01-20T11:50:00Z&includeOngoing=true';

  it.each([
    ['is live', { status: 'live' }],
    ['is yet to begin', { status: 'scheduled' }],
    ['ended minutes ago', { status: 'completed', ended_at: '2027-01-20T11:55Z' }],
  ])('keeps an earlier match that %s', async (_name, overrides) => {
    const { app, pool } = await createTeams();
    const id = await insertMatch(pool, { start_time: '2027-01-20T09:00Z', ...overrides });

    expect(listIds((await getJson(app, url)).items)).toEqual([id]);
  });

  it.each([
    ['is overdue', { start_time: '2027-01-20T05:00Z' }],
    ['is postponed', { status: 'postponed' }],
    ['ended two hours ago', { status: 'completed', ended_at: '2027-01-20T10:00Z' }],
  ])('leaves out an earlier match that %s', async (_name, overrides) => {
    const { app, pool } = await createTeams();
    await insertMatch(pool, { start_time: '2027-01-20T09:00Z', ...overrides });

    expect((await getJson(app, url)).items).toEqual([]);
  });
});
