import { buildUser } from '@testing/accountBuilders';
import { buildMatch, buildPage, getTimeFromNow } from '@testing/builders';
import { buildFailure } from '@testing/fakeResponses';
import { advanceTime } from '@testing/launchElement';
import { buildLeagueDetail, buildStandingRow } from '@testing/leagueBuilders';
import { renderDataHook } from '@testing/renderDataHook';

import { useLeague } from '../queries/leagues';

const LEAGUE_ROUTE = 'GET /leagues/lec';
const liveMatch = buildMatch({ status: 'live', bestOf: 5, scoreA: 1 });
const league = buildLeagueDetail({ upcoming: buildPage([liveMatch]) });
const updatedLeague = { ...league, standings: [buildStandingRow()] };

function renderLeague() {
  return renderDataHook(() => useLeague('lec').data, {
    user: buildUser(),
    routes: { [LEAGUE_ROUTE]: league },
  });
}

async function reconnectStream(app) {
  app.api.stream.disconnect();
  await advanceTime(3_000);
}

beforeEach(() => jest.spyOn(Math, 'random').mockReturnValue(0));
afterEach(() => jest.mocked(Math.random).mockRestore());

describe('a reconnection', () => {
  it('asks for the time since the last heartbeat', async () => {
    const app = await renderLeague();
    await advanceTime(27_000);

    await reconnectStream(app);

    expect(app.api.stream.connections.map(connection => connection.missedSeconds)).toEqual([null, 8]);
  });

  it('asks again for the time of a connection that ended before it resumed', async () => {
    const app = await renderLeague();
    app.api.stream.state.missedEvents = [['match', liveMatch]];
    await reconnectStream(app);

    await reconnectStream(app);

    expect(app.api.stream.connections.at(-1).missedSeconds).toBeGreaterThanOrEqual(4);
  });

  it('shows a missed score', async () => {
    const app = await renderLeague();
    app.api.stream.state.missedEvents.unshift([
      'match',
      { ...liveMatch, scoreA: 2, updatedAt: getTimeFromNow(0) },
    ]);

    await reconnectStream(app);

    expect(app.getValue().upcoming.items[0].scoreA).toBe(2);
  });

  it('sends no request when the server has sent every missed event', async () => {
    const app = await renderLeague();
    const requestCount = app.api.requests.length;

    await reconnectStream(app);

    expect(app.api.requests.slice(requestCount)).toEqual([]);
  });

  it('repeats a request that failed meanwhile', async () => {
    const app = await renderLeague();
    app.api.setRoute(LEAGUE_ROUTE, buildFailure());
    await app.runAction(() => app.dataLayer.queryClient.refetchQueries({ type: 'active' }));
    app.api.setRoute(LEAGUE_ROUTE, updatedLeague);

    await reconnectStream(app);

    expect(app.getValue().standings).toHaveLength(1);
  });

  it('refetches the open screen when the server has not sent every missed event', async () => {
    const app = await renderLeague();
    app.api.setRoute(LEAGUE_ROUTE, updatedLeague);
    app.api.stream.state.missedEvents = [['resumed', { isComplete: false }]];

    await reconnectStream(app);

    expect(app.getValue().standings).toHaveLength(1);
  });
});
