import { describe, expect, it } from 'vitest';
import { getJson, listIds } from '../support/requests.js';
import {
  insertCurrentSplit,
  insertMany,
  insertMatch,
  insertSplit,
  insertStage,
  insertStanding,
  insertStandingTable,
  insertTeams,
} from '../support/rows.js';
import { createTestApp } from '../support/testApp.js';

async function createLeague() {
  const { app, pool } = await createTestApp();
  await insertCurrentSplit(pool, { id: 'lec-split' });
  await insertTeams(pool, ['wolves', 'owls']);
  return { app, pool };
}

describe('GET /leagues', () => {
  it.each([
    ['/leagues', ['lec', 'lck', 'lpl', 'lcs', 'lcp']],
    ['/leagues?kind=international', ['worlds', 'msi', 'fst']],
    ['/leagues?kind=all', ['lec', 'lck', 'lpl', 'lcs', 'lcp', 'worlds', 'msi', 'fst']],
  ])('answers %s in display order', async (url, expectedIds) => {
    const { app } = await createTestApp();

    expect(listIds((await getJson(app, url)).items)).toEqual(expectedIds);
  });

  it('features the live match, else the next one, else none', async () => {
    const { app, pool } = await createLeague();
    await insertMatch(pool, { start_time: '2027-01-20T10:00:00Z' });
    await insertMatch(pool, { id: 'live', status: 'live', start_time: '2027-01-20T11:00:00Z' });
    await insertMatch(pool, { league_id: 'lck', start_time: '2027-01-01T10:00:00Z' });
    await insertMatch(pool, { id: 'next', league_id: 'lck' });

    const { items } = await getJson(app, '/leagues');

    expect(items.slice(0, 3)).toMatchObject([
      { currentSplit: { name: 'Winter 2027' }, featuredMatch: { id: 'live' } },
      { featuredMatch: { id: 'next' } },
      { currentSplit: null, featuredMatch: null },
    ]);
  });
});

describe('GET /leagues/:id', () => {
  it('accepts the id in upper case', async () => {
    const { app } = await createTestApp();

    expect((await getJson(app, '/leagues/LCP')).id).toBe('lcp');
  });

  it('has empty lists for a league without a split', async () => {
    const { app } = await createTestApp();

    expect(await getJson(app, '/leagues/lcp')).toMatchObject({
      splits: [],
      split: null,
      standings: [],
      results: { items: [], nextCursor: null },
    });
  });

  it('offers the current split and those with matches, newest first', async () => {
    const { app, pool } = await createLeague();
    await insertSplit(pool, { id: 'previous', starts_at: '2026-06-01T00:00:00Z' });
    await insertMatch(pool, { split_id: 'previous' });
    await insertSplit(pool, { id: 'announced', starts_at: '2027-06-01T00:00:00Z' });

    expect(listIds((await getJson(app, '/leagues/lec')).splits)).toEqual(['lec-split', 'previous']);
  });

  it('selects the current split by default', async () => {
    const { app, pool } = await createLeague();
    await insertSplit(pool, { id: 'next', starts_at: '2027-06-01T00:00:00Z' });
    await insertMatch(pool, { split_id: 'next' });

    expect((await getJson(app, '/leagues/lec')).split.id).toBe('lec-split');
  });

  it('shows the table and results of the chosen split', async () => {
    const { app, pool } = await createLeague();
    await insertMatch(pool, { id: 'old', split_id: 'previous', status: 'completed' });
    await insertMatch(pool, { status: 'completed' });
    await insertStanding(pool, { split_id: 'previous', team_id: 'owls' });

    expect(await getJson(app, '/leagues/lec?splitId=previous')).toMatchObject({
      standings: [{ teamId: 'owls' }],
      results: { items: [{ id: 'old' }] },
    });
  });

  it("refuses another league's split", async () => {
    const { app } = await createLeague();

    expect((await app.inject('/leagues/lck?splitId=lec-split')).statusCode).toBe(404);
  });

  it('continues the results in /matches', async () => {
    const { app, pool } = await createLeague();
    const ids = await insertMany(22, () => insertMatch(pool, { status: 'completed' }));

    const { results } = await getJson(app, '/leagues/lec');
    const rest = await getJson(
      app,
      `/matches?splitId=lec-split&status=completed&order=desc&cursor=${results.nextCursor}`,
    );

    expect(listIds([...results.items, ...rest.items])).toEqual(ids.toReversed());
  });

  it('puts a live match before earlier upcoming ones', async () => {
    const { app, pool } = await createLeague();
    await insertMatch(pool, { id: 'postponed', status: 'postponed', start_time: '2027-01-10T17:00:00Z' });
    await insertMatch(pool, { id: 'live', status: 'live', start_time: '2027-01-20T11:00:00Z' });
    await insertMatch(pool, { id: 'scheduled' });

    expect(listIds((await getJson(app, '/leagues/lec')).upcoming.items)).toEqual([
      'live',
      'postponed',
      'scheduled',
    ]);
  });

  it('leaves a cancelled match out of the upcoming ones', async () => {
    const { app, pool } = await createLeague();
    await insertMatch(pool, { status: 'cancelled' });

    expect((await getJson(app, '/leagues/lec')).upcoming.items).toEqual([]);
  });

  it('leaves a match that is more than 6 hours overdue out of the upcoming ones', async () => {
    const { app, pool } = await createLeague();
    await insertMatch(pool, { start_time: '2027-01-20T05:59:00Z' });
    await insertMatch(pool, { id: 'late', start_time: '2027-01-20T06:01:00Z' });

    expect(listIds((await getJson(app, '/leagues/lec')).upcoming.items)).toEqual(['late']);
  });

  it('continues the upcoming matches in /matches without the overdue ones', async () => {
    const { app, pool } = await createLeague();
    const postponed = { status: 'postponed', start_time: '2027-01-05T17:00:00Z' };
    const postponedIds = await insertMany(21, () => insertMatch(pool, postponed));
    await insertMatch(pool, { start_time: '2027-01-10T17:00:00Z' });
    const scheduledIds = await insertMany(21, () => insertMatch(pool));

    const { upcoming } = await getJson(app, '/leagues/lec');
    const rest = await getJson(
      app,
      `/matches?splitId=lec-split&status=scheduled,postponed&cursor=${upcoming.nextCursor}`,
    );

    expect(listIds([...upcoming.items, ...rest.items])).toEqual([...postponedIds, ...scheduledIds]);
  });

  it('lists a match that went live early once across the upcoming pages', async () => {
    const { app, pool } = await createLeague();
    const scheduledIds = await insertMany(21, () => insertMatch(pool));
    await insertMatch(pool, { id: 'early', status: 'live', start_time: '2027-03-01T17:00:00Z' });

    const { upcoming } = await getJson(app, '/leagues/lec');
    const rest = await getJson(
      app,
      `/matches?splitId=lec-split&status=scheduled,postponed&cursor=${upcoming.nextCursor}`,
    );

    expect(listIds([...upcoming.items, ...rest.items])).toEqual(['early', ...scheduledIds]);
  });

  it("has every table, and the default tables' rows as standings", async () => {
    const { app, pool } = await createLeague();
    const stage = { split_id: 'lec-split', stage_id: await insertStage(pool, { split_id: 'lec-split' }) };
    await insertStandingTable(pool, { ...stage, id: 'first', is_default: false });
    await insertStandingTable(pool, { ...stage, id: 'second', name: 'Group A', position: 1, is_group: true });
    await insertStanding(pool, { table_id: 'first', team_id: 'wolves' });
    await insertStanding(pool, { table_id: 'second', team_id: 'owls' });

    expect(await getJson(app, '/leagues/lec')).toMatchObject({
      standings: [{ teamId: 'owls', groupName: 'Group A' }],
      stageTables: [
        { stageId: 'first', isDefault: false, rows: [{ teamId: 'wolves', groupName: null }] },
        { stageId: 'second', isDefault: true, rows: [{ teamId: 'owls' }] },
      ],
    });
  });

  it("has the pairings of a Swiss stage's current round", async () => {
    const { app, pool } = await createLeague();
    await insertMatch(pool, { id: 'pairing' });
    await insertMatch(pool);
    const swiss_round = { number: 2, count: 5, matchIds: ['pairing'] };
    await insertStandingTable(pool, { split_id: 'lec-split', stage_id: 'lec-split-stage', swiss_round });

    const { stageTables } = await getJson(app, '/leagues/lec');

    expect(stageTables).toMatchObject([
      { swissRound: { number: 2, count: 5, matches: [{ id: 'pairing' }] } },
    ]);
  });

  it('has a bracket for each knockout stage with matches', async () => {
    const { app, pool } = await createLeague();
    const stage_id = await insertStage(pool, { split_id: 'lec-split', name: 'Playoffs', kind: 'knockout' });
    await insertStage(pool, { split_id: 'lec-split', name: 'Play-in', kind: 'knockout' });
    const sources = [{ matchId: 'semifinal', outcome: 'winner' }];
    await insertMatch(pool, { id: 'final', stage_id, sources, start_time: '2027-02-02T17:00:00Z' });
    await insertMatch(pool, { id: 'semifinal', stage_id });
    await insertMatch(pool);

    const { brackets } = await getJson(app, '/leagues/lec');

    expect(brackets).toMatchObject([
      {
        name: 'Playoffs',
        matches: [
          { id: 'semifinal', sources: [] },
          { id: 'final', sources },
        ],
      },
    ]);
  });
});
