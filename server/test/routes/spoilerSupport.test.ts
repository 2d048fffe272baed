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

it("gives a favourite team's next table match after a seeded phase", async () => {
  const { app, pool } = await createTestApp();
  await insertTeams(pool, ['wolves']);
  await insertMatch(pool, { id: 'seeded', team_a_id: 'wolves', seeded_phase_id: 'groups' });
  await insertMatch(pool, { id: 'table-next', team_a_id: 'wolves', start_time: '2027-03-01T17:00:00Z' });

  const { items } = await getJson(app, '/favourites', await insertSignedInUser(pool, { team: ['wolves'] }));

  expect(items).toMatchObject([{ nextMatch: { id: 'seeded' }, nextTableMatch: { id: 'table-next' } }]);
});

it('names the international events of the 14 days before a story', async () => {
  const { app, pool } = await createTestApp();
  await insertMatch(pool, { league_id: 'msi', start_time: '2027-01-10T08:00:00Z' });
  await insertMatch(pool, { league_id: 'worlds', start_time: '2026-11-09T08:00:00Z' });
  await insertNews(pool, { id: 'story', published_at: '2027-01-17T00:00:00Z' });

  expect((await getJson(app, '/news/story')).eventLeagueIds).toEqual(['msi']);
});

describe('a list that seeded phases fill', () => {
  async function createSeededPhases() {
    const { app, pool } = await createTestApp();
    await insertTeams(pool, ['wolves', 'owls']);
    const insertPhase = (name, count, month, seeded_phase_id = name) =>
      insertMany(count, async index => {
        const day = String(index + 1).padStart(2, '0');
        await insertResult(pool, 'wolves', 'owls', {
          seeded_phase_id,
          start_time: `2026-0${9 - month}-${day}T17:00:00Z`,
        });
        await insertMatch(pool, {
          team_a_id: 'wolves',
          seeded_phase_id,
          start_time: `2027-0${2 + month}-${day}T17:00:00Z`,
        });
      });
    await insertPhase('nearest', 12, 0);
    await insertPhase('second', 6, 1);
    await insertPhase('table', 6, 2, null);
    await insertPhase('furthest', 1, 3);
    return { app, headers: await insertSignedInUser(pool, { team: ['wolves'] }) };
  }

  it.each(['recentResults', 'nextMatches'])(
    'continues %s with five matches of each phase, up to the fifth table match',
    async field => {
      const { app, headers } = await createSeededPhases();

      const matches = (await getJson(app, '/home', headers))[field];

      expect(matches.slice(10).map(match => match.seededPhaseId)).toEqual([
        ...Array(5).fill('second'),
        ...Array(5).fill(null),
      ]);
    },
  );
});

it.each(['/home', '/teams/wolves', '/players/mid'])(
  'continues the news of %s past five result stories',
  async url => {
    const { app, pool } = await createTestApp();
    await insertTeams(pool, ['wolves']);
    await insertPlayer(pool, { id: 'mid', team_id: 'wolves' });
    const tags = { teamIds: ['wolves'], playerIds: ['mid'] };
    await insertMany(6, () => insertNews(pool, { ...tags, published_at: '2027-01-01T00:00:00Z' }));
    await insertMany(6, () => insertNews(pool, { ...tags, category: 'result' }));

    const { news } = await getJson(app, url, await insertSignedInUser(pool, { team: ['wolves'] }));

    expect(news.map(item => item.category)).toEqual([...Array(5).fill('result'), ...Array(5).fill('roster')]);
  },
);
