import { describe, expect, it } from 'vitest';
import { getJson } from '../support/requests.js';
import {
  insertSplit,
  insertStage,
  insertStanding,
  insertStandingTable,
  insertTeams,
} from '../support/rows.js';
import { createTestApp } from '../support/testApp.js';

async function createSplit() {
  const { app, pool } = await createTestApp();
  await insertSplit(pool, { id: 'lec-split' });
  await insertTeams(pool, ['wolves', 'owls']);
  return { app, pool };
}

describe('GET /standings', () => {
  it('orders rows by rank, then by team name in any case', async () => {
    const { app, pool } = await createSplit();
    await insertTeams(pool, ['Zebras']);
    await insertStanding(pool, { split_id: 'lec-split', team_id: 'Zebras', rank: 2 });
    await insertStanding(pool, { split_id: 'lec-split', team_id: 'owls', rank: 2 });
    await insertStanding(pool, {
      split_id: 'lec-split',
      team_id: 'wolves',
      wins: 5,
      game_diff: 6,
      form: ['loss', 'win'],
    });

    const { items } = await getJson(app, '/standings?splitId=lec-split');

    expect(items).toMatchObject([
      { rank: 1, wins: 5, losses: 0, gameDiff: 6, form: ['loss', 'win'], team: { id: 'wolves' } },
      { rank: 2, teamId: 'owls' },
      { rank: 2, teamId: 'Zebras' },
    ]);
  });

  it.each([
    ["the default tables' rows", '', ['wolves']],
    ["one stage's rows", '&stageId=groups', ['owls']],
    ["one group's rows", '&stageId=groups-A', ['owls']],
  ])('returns %s', async (_description, query, expectedTeamIds) => {
    const { app, pool } = await createSplit();
    const stage_id = await insertStage(pool, { id: 'groups', split_id: 'lec-split' });
    await insertStandingTable(pool, { id: 'groups-A', split_id: 'lec-split', stage_id, is_default: false });
    await insertStanding(pool, { table_id: 'groups-A', team_id: 'owls' });
    await insertStanding(pool, { split_id: 'lec-split', team_id: 'wolves' });

    const { items } = await getJson(app, `/standings?splitId=lec-split${query}`);

    expect(items.map(row => row.teamId)).toEqual(expectedTeamIds);
  });

  it('is empty for a split without a table', async () => {
    const { app } = await createSplit();

    expect(await getJson(app, '/standings?splitId=lec-split')).toEqual({ items: [], nextCursor: null });
  });
});
