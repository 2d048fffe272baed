import { expect, it } from 'vitest';
import { getJson, listIds } from '../support/requests.js';
import { insertPlayer, insertTeams } from '../support/rows.js';
import { createTestApp } from '../support/testApp.js';

it.each([
  ['/players?league=lec', ['owl-mid', 'wolf-top', 'wolf-support']],
  ['/players?league=lec&limit=1', ['owl-mid']],
  ['/players?league=lec&cursor=owls', ['wolf-top', 'wolf-support']],
])('answers %s by team and role', async (url, expectedIds) => {
  const { app, pool } = await createTestApp();
  await insertTeams(pool, ['wolves', 'owls']);
  await insertTeams(pool, ['cranes'], { league_id: 'lck' });
  await insertPlayer(pool, { id: 'wolf-support', team_id: 'wolves', role: 'support' });
  await insertPlayer(pool, { id: 'wolf-top', team_id: 'wolves', role: 'top' });
  await insertPlayer(pool, { id: 'owl-mid', team_id: 'owls', role: 'mid' });
  await insertPlayer(pool, { id: 'crane-mid', team_id: 'cranes', role: 'mid' });
  await insertPlayer(pool, { id: 'free-agent', team_id: null });

  expect(listIds((await getJson(app, url)).items)).toEqual(expectedIds);
});
