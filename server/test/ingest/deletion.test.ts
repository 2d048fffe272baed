import { beforeEach, describe, expect, it, vi } from 'vitest';
import { signUpClient } from '../support/accounts.js';
import { createFeedContext, type FeedContext } from './support/feedContext.js';
import { respondWith } from './support/provider.js';
import {
  buildLeague,
  buildMatch,
  buildResult,
  buildSerie,
  buildTournament,
  LEC_ID,
} from './support/records.js';

const OTHER_MATCH = buildResult(9, 3, 4);
const NEXT_WEEK = '2027-01-27T13:00:00Z';
const ENDED_SERIE = buildSerie(8, { begin_at: '2026-12-01T00:00:00Z', end_at: '2027-01-05T00:00:00Z' });
const IN_ENDED_SERIE = {
  serie: ENDED_SERIE,
  tournament: buildTournament(80),
  scheduled_at: '2027-01-04T13:00:00Z',
};

let feed: FeedContext;

beforeEach(async () => {
  feed = await createFeedContext();
  feed.provider.leagues = [buildLeague(LEC_ID, [ENDED_SERIE, buildSerie()])];
});

const listMatchIds = () => feed.queryValues(`select id from matches where id <> '9' order by id`);
const listSplitIds = () => feed.queryValues('select id from splits order by id');

/** Makes `matches` and OTHER_MATCH the provider's only matches, and runs the job. */
async function readMatches(job, ...matches) {
  feed.provider.matches = [...matches, OTHER_MATCH];
  await feed.runJobs(job);
}

describe('a deleted match', () => {
  it('goes at the next live poll when it was live, also after the end of its split', async () => {
    await readMatches('catalog', buildMatch(1, { ...IN_ENDED_SERIE, status: 'running' }));

    await readMatches('live');

    expect(await listMatchIds()).toEqual([]);
  });

  it('goes at the next reconciliation when it was still scheduled at the end of its split', async () => {
    await readMatches('catalog', buildMatch(1, IN_ENDED_SERIE));

    await readMatches('reconciliation');

    expect(await listMatchIds()).toEqual([]);
  });

  it('goes at the next catalog read when it was completed in an ended split', async () => {
    const keptMatch = buildResult(2, 3, 4, IN_ENDED_SERIE);
    await readMatches('catalog', buildResult(1, 1, 2, IN_ENDED_SERIE), keptMatch);

    await readMatches('catalog', keptMatch);

    expect(await listMatchIds()).toEqual(['2']);
  });

  it('stays in an ended split while the provider lists no match at all', async () => {
    await readMatches('catalog', buildResult(1, 1, 2, IN_ENDED_SERIE));
    feed.provider.matches = [];

    await feed.runJobs('catalog');

    expect(await listMatchIds()).toEqual(['1']);
  });

  it('is published', async () => {
    const listener = vi.fn();
    feed.dependencies.pubSub.subscribe('match_deleted', listener);
    await readMatches('catalog', buildMatch(1));

    await readMatches('live');

    await expect.poll(() => listener).toHaveBeenCalledExactlyOnceWith('["1"]');
  });

  it('takes its stage along when it was the last one', async () => {
    await readMatches('catalog', buildMatch(1, { tournament: buildTournament(101) }));

    await readMatches('live');

    expect(await feed.queryValues('select id from stages')).toEqual(['100']);
  });

  it('stays while the provider answers every request with an empty list', async () => {
    await readMatches('catalog', buildMatch(1, { status: 'running' }));
    feed.provider.intercept = () => respondWith('[]');

    await feed.runJobs('live');

    expect(await listMatchIds()).toEqual(['1']);
  });

  it('includes one that has moved to a league outside the app', async () => {
    await readMatches('catalog', buildMatch(1, { status: 'running' }));

    await readMatches('live', buildMatch(1, { status: 'running', league_id: 1 }));

    expect(await listMatchIds()).toEqual([]);
  });
});

describe('a serie that its league no longer lists', () => {
  beforeEach(async () => {
    await readMatches('catalog', buildResult(1, 1, 2, IN_ENDED_SERIE));
    feed.provider.leagues = [buildLeague(LEC_ID, [buildSerie()])];
  });

  it('goes with its matches', async () => {
    await readMatches('catalog');

    expect(await listSplitIds()).toEqual(['10']);
  });

  it('stays while the provider has its matches', async () => {
    await feed.runJobs('catalog');

    expect(await listSplitIds()).toEqual(['10', '8']);
  });

  it('stops being the current split at the next reconciliation', async () => {
    feed.provider.leagues = [buildLeague(LEC_ID, [ENDED_SERIE])];
    feed.provider.matches = [buildResult(1, 1, 2, IN_ENDED_SERIE)];

    await feed.runJobs('reconciliation');

    expect(await feed.queryValues(`select current_split_id from leagues where id = 'lec'`)).toEqual(['8']);
  });
});

describe('a match that is created again under a new id', () => {
  const listReminderIds = () => feed.queryValues('select match_id from match_reminders');

  async function importWithReminder(...matches) {
    await readMatches('catalog', ...matches);
    await (await signUpClient(feed.app)).put('/reminders', { matchId: '1' });
  }

  it.each([
    ['live', { scheduled_at: '2027-01-20T08:00:00Z' }],
    ['changes', { modified_at: '2027-01-20T11:59:00Z' }],
  ])('counts once when the %s job finds it', async (job, overrides) => {
    await readMatches('catalog', buildResult(1, 1, 2, overrides));

    await readMatches(job, buildResult(2, 1, 2, overrides));

    expect(await feed.queryValues(`select max(wins) from standings where team_id = '1'`)).toEqual([1]);
  });

  it('does not replace an earlier meeting that the provider still has', async () => {
    await readMatches('catalog', buildResult(1, 1, 2));

    await readMatches('live', buildResult(1, 1, 2), buildMatch(2));

    expect(await listMatchIds()).toEqual(['1', '2']);
  });

  it.each([
    ['the same teams and time', {}, {}],
    ['the other sides, a week later', {}, { teamIds: [2, 1], scheduled_at: NEXT_WEEK }],
    [
      'undecided teams',
      { teamIds: [], name: 'Final: TBD vs TBD' },
      { teamIds: [1], name: 'Final: T1 vs TBD' },
    ],
  ])('keeps its reminders with %s', async (_description, original, successor) => {
    await importWithReminder(buildMatch(1, original));

    await readMatches('reconciliation', buildMatch(2, successor));

    expect(await listReminderIds()).toEqual(['2']);
  });

  it('keeps its reminders when the deletion is read first', async () => {
    await importWithReminder(buildMatch(1));
    await readMatches('live');

    await readMatches('live', buildMatch(2));

    expect(await listReminderIds()).toEqual(['2']);
  });

  it('keeps its reminders when the provider lists both ids for a while', async () => {
    await importWithReminder(buildMatch(1));
    await readMatches('live', buildMatch(1), buildMatch(2));

    await readMatches('live', buildMatch(2));

    expect(await listReminderIds()).toEqual(['2']);
  });

  it('is not the return match that was already scheduled', async () => {
    const returnMatch = buildMatch(2, { teamIds: [2, 1], scheduled_at: NEXT_WEEK });
    await importWithReminder(buildMatch(1), returnMatch);

    await readMatches('reconciliation', returnMatch);

    expect(await listReminderIds()).toEqual([]);
  });
});
