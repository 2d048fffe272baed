import { describe, expect, it } from 'vitest';
import { getJson, listIds } from '../support/requests.js';
import { insertNews, insertPlayer, insertTeam } from '../support/rows.js';
import { createTestApp } from '../support/testApp.js';

async function createNews() {
  const { app, pool } = await createTestApp();
  await insertNews(pool, { id: 'oldest', category: 'highlight', published_at: '2027-01-01T00:00:00Z' });
  await insertNews(pool, { id: 'tied-a', category: 'roster' });
  await insertNews(pool, { id: 'tied-b', category: 'highlight' });
  return { app, pool };
}

describe('GET /news', () => {
  it.each([
    ['/news', ['tied-b', 'tied-a', 'oldest']],
    ['/news?category=highlight', ['tied-b', 'oldest']],
    ['/news?category=result', []],
  ])('answers %s newest first', async (url, expectedIds) => {
    const { app } = await createNews();

    expect(listIds((await getJson(app, url)).items)).toEqual(expectedIds);
  });

  it('continues after the cursor when a newer item arrives between pages', async () => {
    const { app, pool } = await createNews();
    const first = await getJson(app, '/news?limit=1');
    await insertNews(pool, { published_at: '2027-01-20T11:00:00Z' });

    const second = await getJson(app, `/news?cursor=${first.nextCursor}`);

    expect(listIds(second.items)).toEqual(['tied-a', 'oldest']);
  });
});

describe('a long article', () => {
  const body = 'é'.repeat(1000);

  it.each([
    ['/news', 'items'],
    ['/home', 'news'],
  ])('is cut to 300 characters in %s', async (url, field) => {
    const { app, pool } = await createTestApp();
    await insertNews(pool, { body });

    expect((await getJson(app, url))[field][0].body).toBe(`${'é'.repeat(299)}…`);
  });

  it('is whole in its own response', async () => {
    const { app, pool } = await createTestApp();
    const id = await insertNews(pool, { body });

    expect((await getJson(app, `/news/${id}`)).body).toBe(body);
  });
});

describe('GET /news/:id', () => {
  it('has the tagged teams and players, and the leagues of both', async () => {
    const { app, pool } = await createTestApp();
    await insertTeam(pool, { id: 'wolves' });
    await insertTeam(pool, { id: 'tigers', league_id: 'lck' });
    await insertPlayer(pool, { id: 'fenrir', team_id: 'tigers' });
    const id = await insertNews(pool, { body: 'One.\n\nTwo.', teamIds: ['wolves'], playerIds: ['fenrir'] });

    expect(await getJson(app, `/news/${id}`)).toMatchObject({
      body: 'One.\n\nTwo.',
      imageUrl: null,
      publishedAt: '2027-01-20T09:00:00.000Z',
      teamIds: ['wolves'],
      playerIds: ['fenrir'],
      leagueIds: ['lck', 'lec'],
      teams: [{ id: 'wolves' }],
      players: [{ id: 'fenrir', team: { id: 'tigers' } }],
    });
  });
});
