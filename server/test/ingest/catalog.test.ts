import { beforeEach, describe, expect, it } from 'vitest';
import { createFeedContext, type FeedContext } from './support/feedContext.js';
import {
  buildLeague,
  buildMatch,
  buildPlayer,
  buildResult,
  buildSerie,
  buildTeam,
  LEC_ID,
  PLAYOFFS,
} from './support/records.js';

const SKIPPED_MATCHES = [{ status: 'paused' }, { scheduled_at: null }];

let feed: FeedContext;

beforeEach(async () => {
  feed = await createFeedContext();
});

const getCurrentSplitId = async () =>
  (await feed.queryValues(`select current_split_id from leagues where id = 'lec'`))[0];

describe('first import', () => {
  it('reads every page', async () => {
    feed.provider.matches = Array.from({ length: 250 }, (_, index) => buildMatch(index + 1));

    await feed.runJobs('catalog');

    expect(await feed.queryValues('select count(*)::int from matches')).toEqual([250]);
  });

  it.each([5345, 5347])('stores the matches of the LTA league %i under the LCS', async league_id => {
    feed.provider.leagues = [buildLeague(league_id, [buildSerie()])];
    feed.provider.matches = [buildMatch(1, { league_id })];

    await feed.runJobs('catalog');

    expect(await feed.queryValues('select league_id from matches')).toEqual(['lcs']);
  });

  it('sends the bearer token with every request', async () => {
    feed.provider.matches = [buildMatch(1)];

    await feed.runJobs('catalog');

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
  ])('skips a match with %s', async (_description, overrides) => {
    feed.provider.matches = [buildMatch(1, overrides), buildMatch(2)];

    await feed.runJobs('catalog');

    expect(await feed.queryValues('select id from matches')).toEqual(['2']);
  });

  it.each(SKIPPED_MATCHES)('counts a skipped match with %j', async overrides => {
    feed.provider.matches = [buildMatch(1, overrides), buildMatch(2)];

    await feed.runJobs('catalog');

    expect((await feed.getHealth()).jobs.catalog).toMatchObject({ status: 'ok', skippedRecordCount: 1 });
  });

  it.each(SKIPPED_MATCHES)('logs a skipped match with %j', async overrides => {
    feed.provider.matches = [buildMatch(1, overrides)];

    await feed.runJobs('catalog');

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
