import { describe, expect, it } from 'vitest';
import { getJson, listIds } from '../support/requests.js';
import {
  insertCurrentSplit,
  insertMany,
  insertMatch,
  insertNews,
  insertPlayer,
  insertResult,
  insertStanding,
  insertTeam,
  insertTeams,
} from '../support/rows.js';
import { createTestApp } from '../support/testApp.js';

/** LEC has a table that omits a former team; LCK has no table yet; one team has no league. */
async function createTeams() {
  const { app, pool } = await createTestApp();
  await insertCurrentSplit(pool, { id: 'lec-split' });
  await insertTeams(pool, ['Wolves', 'owls', 'former']);
  await insertTeams(pool, ['cranes'], { league_id: 'lck' });
  await insertTeam(pool, { id: 'visitors', league_id: null });
  await insertStanding(pool, { split_id: 'lec-split', team_id: 'Wolves', rank: 2 });
  await insertStanding(pool, { split_id: 'lec-split', team_id: 'owls' });
  await insertPlayer(pool, { id: 'fenrir', team_id: 'Wolves', nationality: 'DK' });
  return { app, pool };
}

describe('GET /teams', () => {
  it.each([
    ['/teams', ['owls', 'Wolves', 'cranes']],
    ['/teams?league=LCK', ['cranes']],
  ])('lists the current teams for %s by league and name', async (url, expectedIds) => {
    const { app } = await createTeams();

    expect(listIds((await getJson(app, url)).items)).toEqual(expectedIds);
  });

  it('pages through every team with a match for scope=all', async () => {
    const { app, pool } = await createTeams();
    await insertMatch(pool, { team_a_id: 'visitors', team_b_id: 'former' });

    const first = await getJson(app, '/teams?scope=all&limit=1');
    const second = await getJson(app, `/teams?scope=all&cursor=${first.nextCursor}`);

    expect(listIds([...first.items, ...second.items])).toEqual(['former', 'visitors']);
  });

  it('pages across leagues', async () => {
    const { app } = await createTeams();

    const first = await getJson(app, '/teams?limit=1');
    const second = await getJson(app, `/teams?limit=2&cursor=${first.nextCursor}`);

    expect(second).toMatchObject({ items: [{ id: 'Wolves' }, { id: 'cranes' }], nextCursor: null });
  });
});

describe('GET /teams/:id', () => {
  it('embeds the league, roster and standing', async () => {
    const { app } = await createTeams();

    expect(await getJson(app, '/teams/Wolves')).toMatchObject({
      league: { code: 'LEC' },
      roster: [{ handle: 'Fenrir' }],
      standing: { rank: 2 },
    });
  });

  it('lists the news tagged with the team', async () => {
    const { app, pool } = await createTeams();
    await insertNews(pool, { id: 'tagged', teamIds: ['Wolves'] });
    await insertNews(pool, { teamIds: ['owls'] });

    expect(listIds((await getJson(app, '/teams/Wolves')).news)).toEqual(['tagged']);
  });

  it('lists the live match first, then upcoming ones, TBD opponents included', async () => {
    const { app, pool } = await createTeams();
    await insertMatch(pool, { id: 'tbd', team_b_id: 'Wolves' });
    await insertMatch(pool, {
      id: 'live',
      team_a_id: 'Wolves',
      status: 'live',
      start_time: '2027-01-22T17:00:00Z',
    });
    await insertMatch(pool, { team_a_id: 'Wolves', start_time: '2026-12-01T17:00:00Z' });

    expect(listIds((await getJson(app, '/teams/Wolves')).upcomingMatches)).toEqual(['live', 'tbd']);
  });

  it('keeps the latest 12 results', async () => {
    const { app, pool } = await createTeams();
    const winIds = await insertMany(12, () => insertResult(pool, 'Wolves', 'owls'));
    const lossId = await insertResult(pool, 'owls', 'Wolves', { start_time: '2027-01-16T17:00:00Z' });

    const { recentResults } = await getJson(app, '/teams/Wolves');

    expect(listIds(recentResults)).toEqual([lossId, ...winIds.slice(1).toReversed()]);
  });

  it('has the latest 5 results as form, oldest first', async () => {
    const { app, pool } = await createTeams();
    await insertMany(5, () => insertResult(pool, 'Wolves', 'owls'));
    await insertResult(pool, 'owls', 'Wolves', { start_time: '2027-01-16T17:00:00Z' });

    const { form } = await getJson(app, '/teams/Wolves');

    expect(form).toEqual(['win', 'win', 'win', 'win', 'loss']);
  });

  it('has a profile for a team from outside the leagues', async () => {
    const { app } = await createTeams();

    expect(await getJson(app, '/teams/visitors')).toMatchObject({ league: null, standing: null, roster: [] });
  });
});

describe('GET /players/:id', () => {
  it('embeds the team with its standing', async () => {
    const { app } = await createTeams();

    expect(await getJson(app, '/players/fenrir')).toMatchObject({
      handle: 'Fenrir',
      role: 'mid',
      nationality: 'DK',
      team: { id: 'Wolves' },
      standing: { rank: 2 },
    });
  });

  it("lists the team's live match, then its results", async () => {
    const { app, pool } = await createTeams();
    await insertResult(pool, 'owls', 'Wolves', { id: 'result' });
    await insertMatch(pool, { id: 'live', team_a_id: 'Wolves', status: 'live' });
    await insertMatch(pool, { team_a_id: 'Wolves' });

    expect(listIds((await getJson(app, '/players/fenrir')).recentMatches)).toEqual(['live', 'result']);
  });

  it('lists the news tagged with the player', async () => {
    const { app, pool } = await createTeams();
    await insertNews(pool, { id: 'tagged', playerIds: ['fenrir'] });

    expect(listIds((await getJson(app, '/players/fenrir')).news)).toEqual(['tagged']);
  });

  it('has no team and no matches for a free agent', async () => {
    const { app, pool } = await createTeams();
    const id = await insertPlayer(pool);

    expect(await getJson(app, `/players/${id}`)).toMatchObject({
      team: null,
      standing: null,
      recentMatches: [],
    });
  });
});
