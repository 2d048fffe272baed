import { expect, it } from 'vitest';
import { refreshSplit } from '../../src/ingest/store/derivedData.js';
import { getJson, insertSignedInUser } from '../support/requests.js';
import { insertMatch, insertPlayer, insertResult, insertTeams } from '../support/rows.js';
import { createTestApp } from '../support/testApp.js';

async function createWeek() {
  const context = await createTestApp();
  const { pool } = context;
  await insertTeams(pool, ['wolves', 'owls', 'foxes', 'tigers', 'cranes', 'dragons', 'cobras']);
  await insertPlayer(pool, { id: 'dragon-mid', team_id: 'dragons' });
  await insertResult(pool, 'wolves', 'owls', { id: 'old', start_time: '2027-01-13T11:00:00Z' });
  await insertResult(pool, 'owls', 'foxes', { id: 'other', start_time: '2027-01-14T17:00:00Z' });
  await insertResult(pool, 'foxes', 'wolves', { id: 'team', start_time: '2027-01-15T17:00:00Z' });
  await insertResult(pool, 'dragons', 'cobras', {
    id: 'player',
    league_id: 'lpl',
    start_time: '2027-01-19T08:00:00Z',
    stakes: { winner: null, loser: { kind: 'elimination', name: 'Playoffs' } },
  });
  await insertResult(pool, 'tigers', 'cranes', {
    id: 'league',
    league_id: 'lck',
    start_time: '2027-01-20T08:00:00Z',
  });
  await insertMatch(pool, { id: 'live', league_id: 'lck', status: 'live' });
  return context;
}

const listMatchIds = series => series.map(({ match }) => match.id);

it("lists a guest the last seven days' results of all leagues, newest first", async () => {
  const { app } = await createWeek();

  const { catchUp } = await getJson(app, '/home');

  expect(listMatchIds(catchUp)).toEqual(['league', 'player', 'team', 'other']);
});

it('lists the series of favourite teams, players and leagues together', async () => {
  const { app, pool } = await createWeek();
  const headers = await insertSignedInUser(pool, {
    team: ['wolves'],
    league: ['lck'],
    player: ['dragon-mid'],
  });

  const { catchUp } = await getJson(app, '/home', headers);

  expect(listMatchIds(catchUp)).toEqual(['league', 'player', 'team']);
});

it('marks a series whose loser is eliminated', async () => {
  const { app } = await createWeek();

  const { catchUp } = await getJson(app, '/home');

  expect(listMatchIds(catchUp.filter(series => series.isElimination))).toEqual(['player']);
});

it('gives the ranks from before the series', async () => {
  const { app, pool } = await createWeek();
  const { rows } = await pool.query(`select split_id from matches where id = 'team'`);
  await refreshSplit(pool, rows[0].split_id);

  const { catchUp } = await getJson(app, '/home');

  expect(catchUp.find(series => series.match.id === 'team')).toMatchObject({ rankA: 3, rankB: 1 });
});

it('keeps the ETag while only time passes', async () => {
  const { app, pool, clock } = await createWeek();
  const headers = await insertSignedInUser(pool, { league: ['lck'] });
  const { etag } = (await app.inject({ url: '/home', headers })).headers;
  clock.advance(60_000);

  const response = await app.inject({ url: '/home', headers: { ...headers, 'if-none-match': etag } });

  expect(response.statusCode).toBe(304);
});
