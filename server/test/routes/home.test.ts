import { describe, expect, it } from 'vitest';
import { publishMessage } from '../../src/db/pubSub.js';
import { homeSchema } from '../../src/follows/home/schemas.js';
import { getJson, insertSignedInUser, listIds } from '../support/requests.js';
import {
  insertMany,
  insertMatch,
  insertNews,
  insertPlayer,
  insertResult,
  insertTeams,
} from '../support/rows.js';
import { createTestApp } from '../support/testApp.js';

async function createContent() {
  const context = await createTestApp();
  const { pool } = context;
  await insertTeams(pool, ['wolves', 'owls']);
  await insertTeams(pool, ['tigers', 'cranes'], { league_id: 'lck' });
  await insertPlayer(pool, { id: 'tiger-mid', team_id: 'tigers' });
  await insertMatch(pool, { id: 'live', league_id: 'lpl', status: 'live' });
  await insertMatch(pool, { id: 'lec-next', team_a_id: 'owls', team_b_id: 'wolves' });
  await insertMatch(pool, {
    id: 'lck-next',
    league_id: 'lck',
    team_a_id: 'tigers',
    start_time: '2027-01-22T08:00:00Z',
  });
  await insertMatch(pool, {
    id: 'msi-next',
    league_id: 'msi',
    team_b_id: 'wolves',
    start_time: '2027-01-23T08:00:00Z',
  });
  await insertResult(pool, 'wolves', 'owls', { id: 'lec-result' });
  await insertResult(pool, 'tigers', 'cranes', {
    id: 'lck-result',
    league_id: 'lck',
    start_time: '2027-01-16T08:00:00Z',
  });
  await insertNews(pool, {
    id: 'lec-news',
    teamIds: ['wolves', 'owls'],
    published_at: '2027-01-17T00:00:00Z',
  });
  await insertNews(pool, { id: 'lck-news', teamIds: ['cranes'], published_at: '2027-01-18T00:00:00Z' });
  await insertNews(pool, {
    id: 'player-news',
    playerIds: ['tiger-mid'],
    published_at: '2027-01-19T00:00:00Z',
  });
  return context;
}

function summarizeHome(home) {
  return {
    live: listIds(home.liveMatches),
    next: listIds(home.nextMatches),
    results: listIds(home.recentResults),
    news: listIds(home.news),
  };
}

describe('GET /home as a guest', () => {
  it('lists matches and news across all leagues', async () => {
    const { app } = await createContent();

    expect(summarizeHome(await getJson(app, '/home'))).toEqual({
      live: ['live'],
      next: ['lec-next', 'lck-next', 'msi-next'],
      results: ['lck-result', 'lec-result'],
      news: ['player-news', 'lck-news', 'lec-news'],
    });
  });

  it('counts a scheduled match as next until it is 6 hours overdue', async () => {
    const { app, pool } = await createTestApp();
    await insertMatch(pool, { id: 'late', start_time: '2027-01-20T06:01:00Z' });
    await insertMatch(pool, { start_time: '2027-01-20T05:59:00Z' });

    expect(listIds((await getJson(app, '/home')).nextMatches)).toEqual(['late']);
  });

  it.each(['postponed', 'cancelled'])('does not count a %s match as next', async status => {
    const { app, pool } = await createTestApp();
    await insertMatch(pool, { status });

    expect((await getJson(app, '/home')).nextMatches).toEqual([]);
  });

  it("is unaffected by a user's earlier request", async () => {
    const { app, pool } = await createContent();
    await getJson(app, '/home', await insertSignedInUser(pool, { team: ['wolves'] }));

    expect(await getJson(app, '/home')).toMatchObject({ isPersonalised: false });
  });
});

describe('GET /home with a bearer', () => {
  it.each([
    [
      { team: ['wolves', 'owls'] },
      { next: ['lec-next', 'msi-next'], results: ['lec-result'], news: ['lec-news'] },
    ],
    [{ league: ['lck'] }, { next: ['lck-next'], results: ['lck-result'], news: ['lck-news'] }],
    [{ player: ['tiger-mid'] }, { next: ['lck-next'], results: ['lck-result'], news: ['player-news'] }],
    [
      { league: ['lec'], player: ['tiger-mid'] },
      {
        next: ['lec-next', 'lck-next'],
        results: ['lck-result', 'lec-result'],
        news: ['player-news', 'lec-news'],
      },
    ],
    [
      { team: ['owls'], league: ['lck'], player: ['tiger-mid'] },
      { next: ['lec-next'], results: ['lec-result'], news: ['player-news', 'lck-news', 'lec-news'] },
    ],
  ])('follows the favourites %j', async (favourites, expected) => {
    const { app, pool } = await createContent();

    const home = await getJson(app, '/home', await insertSignedInUser(pool, favourites));

    expect(summarizeHome(home)).toEqual({ live: ['live'], ...expected });
  });

  it.each([
    [{ league: ['lec', 'lck'], player: ['tiger-mid'] }, ['lck', 'lec']],
    [{ team: ['owls'], league: ['lck'] }, []],
  ])('names the leagues that select the matches for the favourites %j', async (favourites, expectedIds) => {
    const { app, pool } = await createContent();

    const home = await getJson(app, '/home', await insertSignedInUser(pool, favourites));

    expect(home.listedLeagueIds).toEqual(expectedIds);
  });

  it('names the teams that select the matches', async () => {
    const { app, pool } = await createContent();

    const home = await getJson(
      app,
      '/home',
      await insertSignedInUser(pool, { team: ['owls'], player: ['tiger-mid'] }),
    );

    expect(home.listedTeamIds).toEqual(['owls']);
  });

  it('conforms to the response schema', async () => {
    const { app, pool } = await createContent();

    const home = await getJson(app, '/home', await insertSignedInUser(pool, { team: ['wolves'] }));

    expect(home).toEqual({ ...homeSchema.parse(home), isPersonalised: true });
  });

  it("gives a user without favourites the guest's lists", async () => {
    const { app, pool } = await createContent();

    expect(await getJson(app, '/home', await insertSignedInUser(pool, {}))).toEqual(
      await getJson(app, '/home'),
    );
  });

  it('keeps the earliest 10 matches of several teams', async () => {
    const { app, pool } = await createTestApp();
    const teams = ['wolves', 'owls'];
    await insertTeams(pool, teams);
    const ids = await insertMany(12, index =>
      insertMatch(pool, { team_a_id: teams[index % 2], start_time: `2027-02-${10 + index}T17:00:00Z` }),
    );

    const home = await getJson(app, '/home', await insertSignedInUser(pool, { team: teams }));

    expect(listIds(home.nextMatches)).toEqual(ids.slice(0, 10));
  });

  it.each([{}, { team: ['wolves', 'owls'] }])(
    'keeps the latest 5 news items for the favourites %j',
    async favourites => {
      const { app, pool } = await createTestApp();
      const teams = ['wolves', 'owls'];
      await insertTeams(pool, teams);
      const ids = await insertMany(7, index =>
        insertNews(pool, { teamIds: [teams[index % 2]], published_at: `2027-01-1${index}T00:00:00Z` }),
      );

      const home = await getJson(app, '/home', await insertSignedInUser(pool, favourites));

      expect(listIds(home.news)).toEqual(ids.slice(-5).toReversed());
    },
  );

  it('gives concurrent users each their own lists', async () => {
    const { app, pool } = await createContent();
    const users = [
      await insertSignedInUser(pool, { team: ['tigers'] }),
      await insertSignedInUser(pool, { team: ['owls'] }),
    ];

    const homes = await Promise.all(users.map(headers => getJson(app, '/home', headers)));

    expect(homes.map(home => listIds(home.nextMatches))).toEqual([['lck-next'], ['lec-next']]);
  });

  it('answers an unchanged poll with a 304 that no cache may store', async () => {
    const { app, pool } = await createContent();
    const headers = await insertSignedInUser(pool, { team: ['wolves'] });
    const { etag } = (await app.inject({ url: '/home', headers })).headers;

    const response = await app.inject({ url: '/home', headers: { ...headers, 'if-none-match': etag } });

    expect(response).toMatchObject({ statusCode: 304, headers: { 'cache-control': 'private, no-store' } });
  });

  it('changes its ETag when a score changes', async () => {
    const { app, pool } = await createContent();
    const headers = await insertSignedInUser(pool, { team: ['wolves'] });
    const { etag } = (await app.inject({ url: '/home', headers })).headers;

    await pool.query(`update matches set score_a = 1 where id = 'live'`);
    await publishMessage(pool, 'content_changed');

    await expect
      .poll(
        async () =>
          (await getJson(app, '/home', { ...headers, 'if-none-match': etag })).liveMatches[0].scoreA,
      )
      .toBe(1);
  });

  it('shows a new favourite at once', async () => {
    const { app, pool } = await createContent();
    const headers = await insertSignedInUser(pool, { team: ['owls'] });
    await getJson(app, '/home', headers);

    await app.inject({
      method: 'PUT',
      url: '/favourites',
      headers,
      body: { kind: 'team', targetId: 'tigers' },
    });

    expect(listIds((await getJson(app, '/home', headers)).nextMatches)).toEqual(['lec-next', 'lck-next']);
  });
});
