import { describe, expect, it, onTestFinished } from 'vitest';
import { migrateDatabase } from '../../src/db/migrate.js';
import { createTemporaryDatabase } from '../support/databases.js';
import { getJson } from '../support/requests.js';
import { insertMany, insertPlayer, insertTeam } from '../support/rows.js';
import { createTestApp } from '../support/testApp.js';

async function searchNames(app, text) {
  const { teams, players } = await getJson(app, `/search?q=${encodeURIComponent(text)}`);
  return [...teams.map(team => team.name), ...players.map(player => player.handle)];
}

describe('GET /search', () => {
  it.each([
    ['WOLVES', ['Sample Wolves']],
    ['  sample   wolves ', ['Sample Wolves']],
    ['wlf', ['Sample Wolves']],
    ['ＷＬＦ', ['Sample Wolves']],
    ['lv', ['Sample Wolves']],
    ['elyoya', ['Élyoyá']],
    ['ÉLY', ['Élyoyá']],
    ['e\u0301ly', ['Élyoyá']],
    ['이커', ['페이커']],
    ['0%', ['100% Win']],
    ['%%', []],
    ['x_', ['x_ray']],
    ['__', []],
    ['dart', ["D'Artagnan"]],
    ['..', []],
    ["d'a", ["D'Artagnan"]],
    ['d’a', ["D'Artagnan"]],
    ['\\\\', []],
    ['wolves wlf', []],
    ['\u0301\u0301', []],
  ])('finds %j', async (text, expectedNames) => {
    const { app, pool } = await createTestApp();
    await insertTeam(pool);
    const handles = ['Élyoyá', '페이커', '100% Win', 'x_ray', 'xyray', "D'Artagnan"];
    await insertMany(handles.length, index => insertPlayer(pool, { handle: handles[index] }));

    expect(await searchNames(app, text)).toEqual(expectedNames);
  });

  it.each(['фнатик', 'ωμεγ', 'ely'])('finds %j in any case in a database whose locale is C', async text => {
    const database = await createTemporaryDatabase(`template template0 encoding 'UTF8' locale 'C'`);
    onTestFinished(database.drop);
    await migrateDatabase(database.url);
    const { app, pool } = await createTestApp({ environment: { DATABASE_URL: database.url } });
    await insertPlayer(pool, { handle: 'ФНАТИК ΩΜΕΓΑ ÉLY' });

    expect(await searchNames(app, text)).toEqual(['ФНАТИК ΩΜΕΓΑ ÉLY']);
  });

  it('ranks an exact match, a prefix, a later word and a substring in that order', async () => {
    const { app, pool } = await createTestApp();
    const handles = ['Array', 'Big Ray', 'Rayner', 'Ray'];
    await insertMany(handles.length, index => insertPlayer(pool, { handle: handles[index] }));

    expect(await searchNames(app, 'ray')).toEqual(['Ray', 'Rayner', 'Big Ray', 'Array']);
  });

  it.each([
    ['worlds', ['worlds']],
    ['first st', ['fst']],
    ['mid season', ['msi']],
    ['lc', ['lck', 'lcs', 'lcp']],
    ['ir', []],
  ])('finds the leagues for %j', async (text, expectedIds) => {
    const { app } = await createTestApp();

    const { leagues } = await getJson(app, `/search?q=${encodeURIComponent(text)}`);

    expect(leagues.map(league => league.id)).toEqual(expectedIds);
  });

  it('ranks an exact code above a name prefix', async () => {
    const { app, pool } = await createTestApp();
    await insertTeam(pool, { name: 'Genesis', code: 'GNS' });
    await insertTeam(pool, { name: 'Seoul Tigers', code: 'GEN' });

    expect(await searchNames(app, 'gen')).toEqual(['Seoul Tigers', 'Genesis']);
  });

  it('keeps an exact player match among the 30 results', async () => {
    const { app, pool } = await createTestApp();
    await insertMany(35, index => insertTeam(pool, { name: `Zeta ${index}` }));
    await insertPlayer(pool, { handle: 'Zeta' });

    const { teams, players } = await getJson(app, '/search?q=zeta');

    expect(teams).toHaveLength(29);
    expect(players).toHaveLength(1);
  });

  it("embeds a player's team", async () => {
    const { app, pool } = await createTestApp();
    await insertPlayer(pool, { team_id: await insertTeam(pool) });

    expect((await getJson(app, '/search?q=fenrir')).players).toMatchObject([{ team: { code: 'WLF' } }]);
  });
});
