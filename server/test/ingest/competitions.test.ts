import { beforeEach, describe, expect, it } from 'vitest';
import { refreshOutdatedSplits } from '../../src/ingest/store/derivedData.js';
import { listTitles } from '../../src/content/teams/queries.js';
import { createFeedContext, type FeedContext } from './support/feedContext.js';
import {
  buildLeague,
  buildMatch,
  buildResult,
  buildSerie,
  buildTournament,
  LEC_ID,
  PLAYOFFS,
} from './support/records.js';

let feed: FeedContext;

beforeEach(async () => {
  feed = await createFeedContext();
});

describe('the current split', () => {
  const endedSerie = buildSerie(10, { end_at: '2027-01-17T00:00:00Z' });

  async function importSeries(firstSerie, laterSerie, laterMatch) {
    feed.provider.leagues = [buildLeague(LEC_ID, [firstSerie, laterSerie])];
    feed.provider.matches = [
      buildResult(1, 1, 2, { serie: firstSerie }),
      buildMatch(2, { serie: laterSerie, tournament: buildTournament(300), ...laterMatch }),
    ];
    await feed.runJobs('catalog');
    return (await feed.queryValues(`select current_split_id from leagues where id = 'lec'`))[0];
  }

  it.each([
    ['the next one, with a match in 5 days', endedSerie, '2027-01-25T00:00:00Z', '11'],
    ['the last one, with a match in 15 days', endedSerie, '2027-02-04T13:00:00Z', '10'],
    ['the one under way', buildSerie(10, { end_at: '2027-01-22T00:00:00Z' }), '2027-01-25T00:00:00Z', '10'],
  ])('is %s', async (_description, firstSerie, time, expectedId) => {
    expect(await importSeries(firstSerie, buildSerie(11, { begin_at: time }), { scheduled_at: time })).toBe(
      expectedId,
    );
  });

  it('is never an event of brackets alone', async () => {
    const event = buildSerie(11, { full_name: 'Last Stand 2027', begin_at: '2027-01-19T00:00:00Z' });

    expect(await importSeries(endedSerie, event, { tournament: PLAYOFFS })).toBe('10');
  });
});

describe('titles', () => {
  const final = buildResult(1, 1, 2, { name: 'Grand final: T1 vs T2', tournament: PLAYOFFS });

  async function importTitles(series) {
    feed.provider.leagues = [buildLeague(LEC_ID, series)];
    feed.provider.matches = [final];
    await feed.runJobs('catalog');
    return listTitles(feed.pool, '1');
  }

  it("join a final's winner and the provider's winners of older splits", async () => {
    const oldSerie = buildSerie(1, { begin_at: '2019-01-18T00:00:00Z', winner_id: 1 });

    expect(await importTitles([oldSerie, buildSerie(10)])).toMatchObject([
      { splitId: '10', hasMatches: true, league: { id: 'lec' } },
      { splitId: '1', hasMatches: false },
    ]);
  });

  it("prefer the provider's winner to the final's", async () => {
    expect(await importTitles([buildSerie(10, { winner_id: 2 })])).toEqual([]);
  });

  it('omit a promotion', async () => {
    expect(await importTitles([buildSerie(10, { full_name: 'Promotion 2027' })])).toEqual([]);
  });
});

describe('when the provider names a winner that did not win the final', () => {
  async function importSerie(serie) {
    feed.provider.leagues = [buildLeague(LEC_ID, [serie])];
    feed.provider.matches = [buildResult(1, 1, 2, { name: 'Grand final: T1 vs T2', tournament: PLAYOFFS })];
    await feed.runJobs('catalog');
  }

  it("a promotion's champion is the final's winner", async () => {
    await importSerie(buildSerie(10, { full_name: 'Promotion 2027', winner_id: 3 }));

    expect(await feed.queryValues('select team_id from split_champions')).toEqual(['1']);
  });

  it("a regular split's final no longer claims the title", async () => {
    await importSerie(buildSerie(10));

    await importSerie(buildSerie(10, { winner_id: 2 }));

    expect(await feed.queryValues(`select stakes -> 'winner' from matches`)).toEqual([null]);
  });
});

it('ranks no teams while their stage ends long after its listed matches', async () => {
  const tournament = { ...buildTournament(), end_at: '2027-03-01T00:00:00Z' };
  feed.provider.matches = [buildResult(1, 1, 2, { tournament }), buildResult(2, 3, 4, { tournament })];

  await feed.runJobs('catalog');

  expect(await feed.queryValues('select is_ranked from standing_tables')).toEqual([false]);
});

it('reads the links of a stage that only has_bracket marks as a bracket', async () => {
  const tournament = { ...buildTournament(100, 'Group Stage'), has_bracket: true };
  feed.provider.matches = [
    buildResult(1, 1, 2, { tournament }),
    buildMatch(2, { teamIds: [1, 3], tournament }),
  ];
  feed.provider.brackets = { 100: [{ id: 2, previous_matches: [{ match_id: 1, type: 'winner' }] }] };

  await feed.runJobs('catalog');

  expect(await feed.queryValues('select kind from stages')).toEqual(['knockout']);
});

it('derives an outdated split again without a change to its matches', async () => {
  feed.provider.matches = [buildResult(1, 1, 2)];
  await feed.runJobs('catalog');
  await feed.queryRows('delete from standing_tables');
  await feed.queryRows('update splits set is_outdated = true');

  await refreshOutdatedSplits(feed.pool, feed.clock.now());

  expect(await feed.queryValues('select team_id from standings order by rank')).toEqual(['1', '2']);
});
