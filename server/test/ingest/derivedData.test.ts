import { beforeEach, describe, expect, it } from 'vitest';
import { createFeedContext, type FeedContext } from './support/feedContext.js';
import { respondWith } from './support/provider.js';
import {
  buildLeague,
  buildMatch,
  buildResult,
  buildSerie,
  buildTournament,
  LCK_ID,
  LEC_ID,
  PLAYOFFS,
  WORLDS_ID,
} from './support/records.js';

let feed: FeedContext;

beforeEach(async () => {
  feed = await createFeedContext();
});

const listStandings = () =>
  feed.queryValues(
    `select concat_ws(' ', rank, team_id, wins || '-' || losses, game_diff) from standings order by rank, team_id`,
  );

describe('standings', () => {
  it('count forfeits and leave out playoffs', async () => {
    feed.provider.matches = [
      buildMatch(1, { status: 'canceled', forfeit: true, winner_id: 2 }),
      buildResult(2, 1, 2, { tournament: PLAYOFFS }),
    ];

    await feed.runJobs('catalog');

    expect(await listStandings()).toEqual(['1 2 1-0 2', '2 1 0-1 -2']);
  });

  it('rank each group on its own', async () => {
    feed.provider.matches = [
      buildResult(1, 1, 2, { tournament: buildTournament(101, 'Group A') }),
      buildResult(2, 3, 4, { tournament: buildTournament(102, 'Group B'), gameWinnerIds: [3, 4, 3] }),
    ];

    await feed.runJobs('catalog');

    expect(await listStandings()).toEqual(['1 1 1-0 2', '1 3 1-0 1', '2 2 0-1 -2', '2 4 0-1 -1']);
  });

  it('follow a corrected result and opponent', async () => {
    feed.provider.matches = [buildResult(1, 1, 2)];
    await feed.runJobs('catalog');
    feed.provider.matches = [buildResult(1, 3, 1)];

    await feed.runJobs('reconciliation');

    expect(await listStandings()).toEqual(['1 3 1-0 2', '2 1 0-1 -2']);
  });

  it('drop a stage that is renamed to playoffs', async () => {
    feed.provider.matches = [buildResult(1, 1, 2)];
    await feed.runJobs('catalog');
    feed.provider.matches = [buildResult(1, 1, 2, { tournament: buildTournament(100, 'Playoffs') })];

    await feed.runJobs('reconciliation');

    expect(await listStandings()).toEqual([]);
  });
});

describe('a Swiss stage that the provider calls "Group Stage"', () => {
  const tournament = buildTournament(100, 'Group Stage');
  const firstRound = [1, 3, 5, 7].map(id =>
    buildResult(id, id, id + 1, { tournament, name: 'Round 1: A vs B' }),
  );
  const secondRound = [11, 12, 13, 14].map(id =>
    buildMatch(id, { teamIds: [], tournament, name: 'Round 2: TBD vs TBD' }),
  );
  const getBody = async url => (await feed.app.inject(url)).json();

  it('has one name in its matches and its table', async () => {
    feed.provider.matches = [...firstRound, ...secondRound];

    await feed.runJobs('catalog');

    expect(await getBody('/matches/1')).toMatchObject({ stage: 'Swiss Stage' });
    expect(await getBody('/leagues/lec')).toMatchObject({
      stageTables: [{ name: 'Swiss Stage', phaseName: 'Swiss Stage' }],
    });
  });

  it('announces its earlier matches when a new round shows its format', async () => {
    feed.provider.matches = firstRound;
    await feed.runJobs('catalog');
    await feed.pool.query('delete from match_announcements');
    feed.provider.matches = [...firstRound, ...secondRound];

    await feed.runJobs('reconciliation');

    expect(await feed.queryValues('select match_id from match_announcements')).toContain('1');
  });
});

describe('home league', () => {
  const laterSerie = buildSerie(20, { begin_at: '2027-01-18T00:00:00Z' });

  it.each([
    ['an international event', WORLDS_ID, 'Swiss Stage', ['lec', 'EMEA', null, null]],
    ['a promotion', LCK_ID, 'Promotion', ['lec', 'EMEA', null, null]],
    ["another league's regular season", LCK_ID, 'Regular Season', ['lck', 'Korea', 'lck', 'Korea']],
  ])('after a match in %s', async (_description, leagueId, stageName, expected) => {
    feed.provider.leagues.push(buildLeague(leagueId, [laterSerie]));
    feed.provider.matches = [
      buildResult(1, 1, 2),
      buildMatch(2, {
        teamIds: [1, 3],
        league_id: leagueId,
        serie: laterSerie,
        tournament: buildTournament(300, stageName),
      }),
    ];

    await feed.runJobs('catalog');

    expect(
      await feed.queryValues(`select league_id, region from teams where id in ('1', '3') order by id`),
    ).toEqual(expected);
  });
});

describe('bracket', () => {
  const getFinal = async () =>
    (await feed.queryRows(`select sources, previous_match_ids from matches where id = '3'`))[0];

  beforeEach(() => {
    feed.provider.matches = [
      buildResult(1, 1, 2, { tournament: PLAYOFFS }),
      buildResult(2, 3, 4, { tournament: PLAYOFFS }),
      buildMatch(3, { teamIds: [1, 3], tournament: PLAYOFFS }),
    ];
  });

  it("stores the provider's links", async () => {
    feed.provider.brackets = { 200: [{ id: 3, previous_matches: [{ match_id: 2, type: 'loser' }] }] };

    await feed.runJobs('catalog');

    expect(await getFinal()).toEqual({
      sources: [{ matchId: '2', outcome: 'loser' }],
      previous_match_ids: ['2'],
    });
  });

  it('derives the previous matches when the plan excludes brackets', async () => {
    feed.provider.files['/tournaments/200/brackets'] = respondWith('{"error":"Access Denied"}', 403);

    await feed.runJobs('catalog');

    expect(await getFinal()).toEqual({ sources: [], previous_match_ids: ['1', '2'] });
    expect((await feed.getHealth()).jobs.catalog.status).toBe('ok');
  });
});

it("seeds a split's groups from the previous split, which is imported after it", async () => {
  const previousSerie = buildSerie(9, { begin_at: '2026-09-01T00:00:00Z', end_at: '2026-10-01T00:00:00Z' });
  const previous = { serie: previousSerie, tournament: buildTournament(90) };
  feed.provider.leagues = [buildLeague(LEC_ID, [previousSerie, buildSerie()])];
  feed.provider.matches = [
    buildResult(1, 3, 4, { ...previous, scheduled_at: '2026-09-02T17:00:00Z' }),
    buildResult(2, 1, 2, { ...previous, scheduled_at: '2026-09-30T17:00:00Z' }),
    buildResult(3, 1, 2, { tournament: buildTournament(101, 'Group A') }),
    buildResult(4, 3, 4, { tournament: buildTournament(102, 'Group B') }),
  ];

  await feed.runJobs('catalog');

  expect(await feed.queryValues('select seeded_phase_id from matches order by id')).toEqual([
    null,
    null,
    '101',
    '101',
  ]);
});
