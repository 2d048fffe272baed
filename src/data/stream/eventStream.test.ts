import { buildUser } from '@testing/accountBuilders';
import { buildHome, buildMatch, buildMatchDetail, buildPage, getTimeFromNow } from '@testing/builders';
import { getFakeToken } from '@testing/fakeAccount';
import { createFakeApi } from '@testing/fakeApi';
import { buildFailure, respondAfter } from '@testing/fakeResponses';
import { advanceTime } from '@testing/launchElement';
import { buildLeagueDetail, buildStandingRow } from '@testing/leagueBuilders';
import { renderDataHook } from '@testing/renderDataHook';

import { useHome } from '../queries/home';
import { useLeague } from '../queries/leagues';
import { useMatch, useMatches } from '../queries/matches';
import { selectUser, sessionStarted } from '../store/session';

const LEAGUE_ROUTE = 'GET /leagues/lec';
const liveMatch = buildMatch({ status: 'live', scoreA: 1, scoreB: 1 });
const otherMatch = buildMatch({ id: 'other' });
const league = buildLeagueDetail({ upcoming: buildPage([liveMatch]) });

function renderLeague(options = {}) {
  return renderDataHook(() => useLeague('lec').data, { routes: { [LEAGUE_ROUTE]: league }, ...options });
}

describe('a match event', () => {
  const bestOfFive = { ...liveMatch, bestOf: 5, scoreA: 2, updatedAt: getTimeFromNow(0) };

  async function sendToEveryScreen(match) {
    const app = await renderDataHook(
      () => ({ home: useHome().data, list: useMatches({}).data, detail: useMatch(liveMatch.id).data }),
      {
        routes: {
          'GET /home': buildHome({ liveMatches: [liveMatch], nextMatches: [otherMatch] }),
          'GET /matches': buildPage([liveMatch, otherMatch]),
          'GET /matches/match-1': buildMatchDetail({ ...liveMatch, headToHead: [otherMatch] }),
        },
      },
    );
    const before = app.getValue();
    const requestCount = app.api.requests.length;
    await app.sendEvent('match', match);
    await advanceTime(2_000);
    return { before, after: app.getValue(), newRequests: app.api.requests.slice(requestCount) };
  }

  it.each([
    ['Home', ({ home }) => home.liveMatches[0]],
    ['a list', ({ list }) => list[0]],
    ['the detail', ({ detail }) => detail],
  ])('updates the score in %s', async (_description, selectMatch) => {
    const { after } = await sendToEveryScreen(bestOfFive);

    expect(selectMatch(after).scoreA).toBe(2);
  });

  it('causes no request for a score', async () => {
    const { newRequests } = await sendToEveryScreen(bestOfFive);

    expect(newRequests).toEqual([]);
  });

  it.each([
    ['a field of the detail', ({ detail }) => detail.headToHead],
    ['another list', ({ home }) => home.nextMatches],
    ['another match', ({ list }) => list[1]],
    ['an unchanged field of the match', ({ list }) => list[0].teamA],
  ])('keeps the reference of %s', async (_description, selectPart) => {
    const { before, after } = await sendToEveryScreen(bestOfFive);

    expect(selectPart(after)).toBe(selectPart(before));
  });

  it.each([
    ['is older than the cache', { ...bestOfFive, updatedAt: '2020-01-01T00:00:00.000Z' }],
    ['has the wrong shape', { ...bestOfFive, league: null }],
  ])('is ignored when it %s', async (_description, match) => {
    const { after } = await sendToEveryScreen(match);

    expect(after.detail.scoreA).toBe(1);
  });

  it.each([
    ['a series ends', { ...liveMatch, status: 'completed', scoreA: 2 }],
    ['a start time changes', { ...liveMatch, startTime: getTimeFromNow(600) }],
    ['an unknown match appears', otherMatch],
  ])('refreshes standings within the one-minute limit when %s', async (_description, match) => {
    const app = await renderLeague();
    app.api.setRoute(LEAGUE_ROUTE, { ...league, standings: [buildStandingRow()] });

    await app.sendEvent('match', match);
    await advanceTime(2_000);

    expect(app.getValue().standings).toHaveLength(1);
  });

  it('is not undone by a slower response that predates it', async () => {
    const app = await renderLeague();
    app.api.setRoute(LEAGUE_ROUTE, respondAfter(3_000, league));
    await app.runAction(() => app.dataLayer.queryClient.refetchQueries({ type: 'active' }));
    app.api.setRoute(LEAGUE_ROUTE, { ...league, upcoming: buildPage([bestOfFive]) });

    await app.sendEvent('match', bestOfFive);
    await advanceTime(4_000);

    expect(app.getValue().upcoming.items[0].scoreA).toBe(2);
  });
});

describe('the connection', () => {
  it('is closed in the background', async () => {
    const app = await renderLeague();

    await app.setAppState('background');

    expect(app.api.stream.getOpenConnections()).toHaveLength(0);
  });

  it('is reopened in the foreground', async () => {
    const app = await renderLeague();
    await app.setAppState('background');

    await app.setAppState('active');

    expect(app.api.stream.getOpenConnections()).toHaveLength(1);
  });

  it("is replaced by one with the user's token at sign-in", async () => {
    const user = buildUser();
    const app = await renderLeague();

    await app.runAction(() =>
      app.dataLayer.store.dispatch(sessionStarted({ token: getFakeToken(user), user })),
    );

    expect(app.api.stream.getOpenConnections()).toMatchObject([{ token: getFakeToken(user) }]);
  });

  it('recovers a failed screen when the first connection succeeds late', async () => {
    const api = createFakeApi({ [LEAGUE_ROUTE]: buildFailure() });
    api.stream.state.status = 503;
    const app = await renderLeague({ api });

    api.setRoute(LEAGUE_ROUTE, league);
    api.stream.state.status = 200;
    await advanceTime(3_000);

    expect(app.getValue()).toEqual(league);
  });

  it('backs off while the server refuses it', async () => {
    const app = await renderLeague();
    app.api.stream.state.status = 503;

    app.api.stream.disconnect();
    await advanceTime(31_000);

    // The delays are 0.5 to 1 times 1, 2, 4, 8, 16 and 30 seconds.
    expect([6, 7]).toContain(app.api.stream.connections.length);
  });

  it('is replaced when no heartbeat arrives', async () => {
    const app = await renderLeague();
    app.api.stream.state.sendsHeartbeats = false;

    await advanceTime(52_000);

    expect(app.api.stream.connections.map(connection => connection.isOpen)).toEqual([false, true]);
  });

  it('stays open while heartbeats arrive', async () => {
    const app = await renderLeague();

    await advanceTime(120_000);

    expect(app.api.stream.connections).toHaveLength(1);
  });

  it('stays open after an event with an enum value of a newer server', async () => {
    const app = await renderLeague();

    await app.sendEvent('match', { ...liveMatch, status: 'paused' });
    await advanceTime(2_000);

    expect(app.api.stream.connections).toMatchObject([{ isOpen: true }]);
  });

  it('ends the session when the token is refused', async () => {
    const app = await renderLeague({ user: buildUser() });
    app.api.stream.state.status = 401;

    app.api.stream.disconnect();
    await advanceTime(1_000);

    expect(selectUser(app.dataLayer.store.getState())).toBeNull();
  });
});
