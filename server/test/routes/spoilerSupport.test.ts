import { describe, expect, it } from 'vitest';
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

describe('a list that playoff matches fill', () => {
  async function createPlayoffRun() {
    const { app, pool } = await createTestApp();
    await insertTeams(pool, ['wolves', 'owls']);
    await insertPlayer(pool, { id: 'mid', team_id: 'wolves' });
    await insertResult(pool, 'wolves', 'owls', { id: 'table', start_time: '2027-01-01T17:00:00Z' });
    await insertMany(12, () => insertResult(pool, 'wolves', 'owls', { has_seeded_team: true }));
    await insertMany(10, () => insertMatch(pool, { team_a_id: 'wolves', previous_match_ids: ['earlier'] }));
    await insertMatch(pool, { id: 'table-next', team_a_id: 'wolves', start_time: '2027-03-01T17:00:00Z' });
    return { app, headers: await insertSignedInUser(pool, { team: ['wolves'] }) };
  }

  it.each([
    ['/home', 'recentResults', 'table'],
    ['/home', 'nextMatches', 'table-next'],
    ['/teams/wolves', 'recentResults', 'table'],
    ['/players/mid', 'recentMatches', 'table'],
  ])('in %s ends %s with the table match', async (url, field, expected) => {
    const { app, headers } = await createPlayoffRun();

    expect(listIds((await getJson(app, url, headers))[field]).at(-1)).toBe(expected);
  });

  it("gives a favourite team's next table match", async () => {
    const { app, headers } = await createPlayoffRun();

    const { items } = await getJson(app, '/favourites', headers);

    expect(items).toMatchObject([{ nextTableMatch: { id: 'table-next' } }]);
  });
});

it('names the international events of the 14 days before a story', async () => {
  const { app, pool } = await createTestApp();
  await insertMatch(pool, { league_id: 'msi', start_time: '2027-01-10T08:00:00Z' });
  await insertMatch(pool, { league_id: 'worlds', start_time: '2026-11-09T08:00:00Z' });
  await insertNews(pool, { id: 'story', published_at: '2027-01-17T00:00:00Z' });

  expect((await getJson(app, '/news/story')).eventLeagueIds).toEqual(['msi']);
});
