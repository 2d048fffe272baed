import { beforeEach, describe, expect, it } from 'vitest';
import { createFeedContext, type FeedContext } from './support/feedContext.js';
import { respondWith } from './support/provider.js';
import {
  buildLeague,
  buildMatch,
  buildPlayer,
  buildResult,
  buildSerie,
  buildTeam,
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
const getCurrentSplitId = async () =>
  (await feed.queryValues(`select current_split_id from leagues where id = 'lec'`))[0];

describe('first import', () => {
  it('reads every page with the bearer token', async () => {
    feed.provider.matches = Array.from({ length: 250 }, (_, index) => buildMatch(index + 1));

    await feed.runJobs('catalog');

    expect(await feed.queryValues('select count(*)::int from matches')).toEqual([250]);
    expect(new Set(feed.provider.requests.map(request => request.authorization))).toEqual(
      new Set(['Bearer test-token']),
    );
  });

  it('records no notification event', async () => {
    feed.provider.teams = [buildTeam(1, { players: [buildPlayer(11)] })];
    feed.provider.matches = [
      buildResult(1, 1, 2, { end_at: '2027-01-20T11:55:00Z' }),
      buildMatch(2, { status: 'running' }),
      buildMatch(3, { status: 'canceled' }),
    ];

    await feed.runJobs('live', 'changes', 'catalog', 'rosters', 'reconciliation');

    expect(await feed.queryValues('select count(*)::int from matches')).toEqual([3]);
    expect(await feed.queryRows('table notification_events')).toEqual([]);
  });

  it('writes nothing on a second read', async () => {
    feed.provider.teams = [buildTeam(1, { name: 'Renamed', players: [buildPlayer(11)] })];
    feed.provider.matches = [buildResult(1, 1, 2), buildMatch(2, { tournament: PLAYOFFS })];
    feed.provider.brackets = { 200: [{ id: 2, previous_matches: [{ match_id: 1, type: 'winner' }] }] };
    await feed.runJobs('catalog');
    const versions = await feed.listRowVersions();

    await feed.runJobs('live', 'changes', 'catalog', 'rosters', 'reconciliation');

    expect(await feed.listRowVersions()).toEqual(versions);
  });

  it('leaves out a split that ended more than 24 months ago', async () => {
    const oldSerie = buildSerie(9, { begin_at: '2024-06-01T00:00:00Z', end_at: '2025-01-19T00:00:00Z' });
    feed.provider.leagues = [buildLeague(LEC_ID, [oldSerie, buildSerie()])];
    feed.provider.matches = [buildMatch(1, { serie: oldSerie, modified_at: '2027-01-20T11:59:00Z' })];

    await feed.runJobs('catalog', 'changes');

    expect(await feed.queryValues('select id from splits')).toEqual(['10']);
  });

  it('does not read a backfilled split again', async () => {
    feed.provider.matches = [buildMatch(1)];
    await feed.runJobs('catalog');
    feed.provider.requests = [];

    await feed.runJobs('catalog');

    expect(feed.provider.requests.map(request => request.url.pathname)).toEqual(['/lol/leagues']);
  });

  it.each([
    ['a best-of-2', { number_of_games: 2 }],
    ['another format', { match_type: 'first_to' }],
    ['an unknown status', { status: 'paused' }],
    ['no start time', { scheduled_at: null }],
    ['year zero', { scheduled_at: '0000-01-01T00:00:00Z' }],
    ['one team on both sides', { teamIds: [1, 1] }],
    ['a negative score', { results: [{ team_id: 1, score: -1 }] }],
  ])('skips, logs and counts a match with %s', async (_description, overrides) => {
    feed.provider.matches = [buildMatch(1, overrides), buildMatch(2)];

    await feed.runJobs('catalog');

    expect(await feed.queryValues('select id from matches')).toEqual(['2']);
    expect((await feed.getHealth()).jobs.catalog).toMatchObject({ status: 'ok', skippedRecordCount: 1 });
    expect(feed.logLines.join()).toContain('"record":"match 1"');
  });

  it('stores a name with quotes and without its NUL', async () => {
    feed.provider.matches = [buildMatch(1)];
    feed.provider.teams = [buildTeam(1, { name: `Wolves'\u0000 "A" \ud800` })];

    await feed.runJobs('catalog');

    expect(await feed.queryValues(`select name from teams where id = '1'`)).toEqual([`Wolves' "A"`]);
  });
});

describe('current split', () => {
  it('is the latest regular split that has begun', async () => {
    const promotion = buildSerie(11, { full_name: 'Promotion 2027', begin_at: '2027-01-15T00:00:00Z' });
    const previous = buildSerie(9, { begin_at: '2026-07-01T00:00:00Z' });
    const next = buildSerie(12, { begin_at: '2027-04-01T00:00:00Z' });
    feed.provider.leagues = [buildLeague(LEC_ID, [previous, buildSerie(10), promotion, next])];

    await feed.runJobs('catalog');

    expect(await getCurrentSplitId()).toBe('10');
  });

  it('changes at the first live poll after the next split begins', async () => {
    feed.provider.leagues = [
      buildLeague(LEC_ID, [buildSerie(10), buildSerie(12, { begin_at: '2027-04-01T00:00:00Z' })]),
    ];
    await feed.runJobs('catalog');
    feed.clock.set('2027-04-01T00:00:00Z');

    await feed.runJobs('live');

    expect(await getCurrentSplitId()).toBe('12');
  });
});

describe('standings', () => {
  it('count forfeits and leave out playoffs', async () => {
    feed.provider.matches = [
      buildMatch(1, { status: 'canceled', forfeit: true, winner_id: 2 }),
      buildResult(2, 1, 2, { tournament: PLAYOFFS }),
    ];

    await feed.runJobs('catalog');

    expect(await listStandings()).toEqual(['1 2 1-0 2', '2 1 0-1 -2']);
  });

  it('merge the groups, and keep a table for each', async () => {
    feed.provider.matches = [
      buildResult(1, 1, 2, { tournament: buildTournament(101, 'Group A') }),
      buildResult(2, 3, 4, { tournament: buildTournament(102, 'Group B'), gameWinnerIds: [3, 4, 3] }),
    ];

    await feed.runJobs('catalog');

    expect(await listStandings()).toEqual(['1 1 1-0 2', '2 3 1-0 1', '3 4 0-1 -1', '4 2 0-1 -2']);
    expect(
      await feed.queryValues(`select team_id from stage_standings where stage_id = '102' order by rank`),
    ).toEqual(['3', '4']);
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
