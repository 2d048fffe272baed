import { describe, expect, it } from 'vitest';
import { getJson } from '../support/requests.js';
import { insertSplit, insertStage, insertStanding, insertTeams } from '../support/rows.js';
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

  it("returns one stage's table", async () => {
    const { app, pool } = await createSplit();
    const stage_id = await insertStage(pool, { split_id: 'lec-split' });
    await insertStanding(pool, { split_id: 'lec-split', team_id: 'wolves' });
    await insertStanding(pool, { stage_id, team_id: 'owls' });

    const { items } = await getJson(app, `/standings?splitId=lec-split&stageId=${stage_id}`);

    expect(items).toMatchObject([{ teamId: 'owls' }]);
  });

  it('is empty for a split without a table', async () => {
    const { app } = await createSplit();

    expect(await getJson(app, '/standings?splitId=lec-split')).toEqual({ items: [], nextCursor: null });
  });
});
