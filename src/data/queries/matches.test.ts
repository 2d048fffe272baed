import { buildUser } from '@testing/accountBuilders';
import { buildMatch, buildMatchDetail, buildPage, getTimeFromNow } from '@testing/builders';
import { advanceTime } from '@testing/launchElement';
import { buildLeagueDetail } from '@testing/leagueBuilders';
import { renderDataHook } from '@testing/renderDataHook';

import { useLeague } from './leagues';
import { useMatch, useMatches, useSplitMatches } from './matches';

const YESTERDAY = '2027-01-22T23:00:00.000Z';
const TODAY = '2027-01-23T23:00:00.000Z';
const match = buildMatch();

describe('useMatch', () => {
  it.each([
    ['live', 'live', -30, 3],
    ['about to start', 'scheduled', 10, 3],
    ['overdue', 'scheduled', -20, 3],
    ['a day away', 'scheduled', 24 * 60, 1],
    ['completed', 'completed', -300, 1],
  ])('polls a match that is %s as needed', async (_description, status, minutesToStart, requestCount) => {
    const detail = buildMatchDetail({ status, startTime: getTimeFromNow(minutesToStart) });
    const app = await renderDataHook(() => useMatch(detail.id), {
      routes: { 'GET /matches/match-1': detail },
    });

    await advanceTime(61_000);

    expect(app.api.getRequests('GET /matches/match-1')).toHaveLength(requestCount);
  });

  it('starts polling when the start approaches while the screen stays open', async () => {
    const detail = buildMatchDetail({ startTime: getTimeFromNow(65) });
    const app = await renderDataHook(() => useMatch(detail.id), {
      routes: { 'GET /matches/match-1': detail },
    });

    await advanceTime(6 * 60_000);

    expect(app.api.getRequests('GET /matches/match-1').length).toBeGreaterThan(2);
  });
});

describe('useMatches', () => {
  async function cacheYesterdaysList() {
    const app = await renderDataHook(() => useMatches({ from: YESTERDAY, isDefaultRange: true }), {
      routes: { 'GET /matches': buildPage([match]) },
    });
    return { ...(await app.kill()), isOnline: false };
  }

  it('sends the filter, with a bearer only for favourites', async () => {
    const filter = { leagueIds: ['lec', 'lck'], teamId: 'wolves', from: YESTERDAY, to: TODAY };
    const app = await renderDataHook(() => [useMatches(filter), useMatches({ favouritesOnly: true })], {
      user: buildUser(),
    });

    expect(app.api.getRequests('GET /matches')).toMatchObject([
      { query: { league: 'lck,lec', team: 'wolves', from: YESTERDAY, to: TODAY }, token: null },
      { query: { favourites: 'true' }, token: expect.any(String) },
    ]);
  });

  it('shows the latest cached default list offline after midnight', async () => {
    const app = await renderDataHook(
      () => useMatches({ from: TODAY, isDefaultRange: true }),
      await cacheYesterdaysList(),
    );

    expect(app.getValue()).toMatchObject({ data: [match], failure: { kind: 'offline' } });
    expect(app.getValue().failure.updatedAt).toBeGreaterThan(0);
  });

  it('does not show that list for an earlier date', async () => {
    const filter = { from: '2027-01-21T23:00:00.000Z', to: YESTERDAY };

    const app = await renderDataHook(() => useMatches(filter), await cacheYesterdaysList());

    expect(app.getValue().data).toBeUndefined();
  });
});

describe('a day offline', () => {
  const TOMORROW = '2027-01-24T23:00:00.000Z';
  const [early, onDay, otherLeague, late] = [
    { id: 'early', startTime: '2027-01-23T12:00:00.000Z' },
    { id: 'on-day', startTime: '2027-01-24T12:00:00.000Z' },
    { id: 'other-league', startTime: '2027-01-24T14:00:00.000Z', leagueId: 'lck' },
    { id: 'late', startTime: '2027-01-25T12:00:00.000Z' },
  ].map(fields => buildMatch(fields));
  const day = { from: TODAY, to: TOMORROW };

  async function renderOffline(filter, storedPage, storedFilter = {}) {
    const app = await renderDataHook(
      () => useMatches({ from: YESTERDAY, isDefaultRange: true, ...storedFilter }),
      {
        routes: { 'GET /matches': storedPage },
      },
    );
    return renderDataHook(() => useMatches(filter), { ...(await app.kill()), isOnline: false });
  }

  it.each([
    ['the day', day, [onDay, otherLeague]],
    ['the day in one league', { ...day, leagueIds: ['lck'] }, [otherLeague]],
    ['the day of a team that does not play', { ...day, teamId: 'foxes' }, []],
    ['the following days', { from: TODAY }, [onDay, otherLeague, late]],
  ])('answers %s from the stored list', async (_description, filter, expected) => {
    const app = await renderOffline(filter, buildPage([early, onDay, otherLeague, late], 'next'));

    expect(app.getValue()).toMatchObject({ data: expected, failure: { kind: 'offline' } });
  });

  it('has no answer when the stored list ends within the day', async () => {
    const app = await renderOffline(day, buildPage([early, onDay], 'next'));

    expect(app.getValue().data).toBeUndefined();
  });

  it('has no answer from the list of one league', async () => {
    const app = await renderOffline(day, buildPage([early, onDay, late]), { leagueIds: ['lec'] });

    expect(app.getValue().data).toBeUndefined();
  });
});

describe('useSplitMatches', () => {
  const firstPage = buildPage([match], 'cursor-1');
  const olderMatch = buildMatch({ id: 'older' });

  function renderResults() {
    return renderDataHook(() => useSplitMatches('winter', 'results', firstPage), {
      routes: { 'GET /matches': buildPage([olderMatch]) },
    });
  }

  it('shows the first page without a request', async () => {
    const app = await renderResults();

    expect(app.getValue()).toMatchObject({ data: [match], hasMore: true });
    expect(app.api.getRequests('GET /matches')).toEqual([]);
  });

  it('keeps the later pages when a new result moves the cursor', async () => {
    const newest = buildMatch({ id: 'newest', status: 'completed' });
    const routes = {
      'GET /leagues/lec': buildLeagueDetail({ results: firstPage }),
      'GET /matches': ({ query }) =>
        buildPage(query.cursor === 'cursor-1' ? [olderMatch] : [match, olderMatch]),
    };
    const app = await renderDataHook(
      () => useSplitMatches('winter', 'results', useLeague('lec').data?.results ?? firstPage),
      { routes },
    );
    await app.runAction(app.getValue().loadMore);
    app.api.setRoute('GET /leagues/lec', buildLeagueDetail({ results: buildPage([newest], 'cursor-0') }));

    await app.sendEvent('match', newest);
    await advanceTime(2_000);

    expect(app.getValue().data).toEqual([newest, match, olderMatch]);
  });

  it("continues from the first page's cursor", async () => {
    const app = await renderResults();

    await app.runAction(app.getValue().loadMore);

    expect(app.getValue()).toMatchObject({ data: [match, olderMatch], hasMore: false });
    expect(app.api.getRequests('GET /matches')).toMatchObject([
      { query: { splitId: 'winter', status: 'completed', order: 'desc', cursor: 'cursor-1' } },
    ]);
  });
});
