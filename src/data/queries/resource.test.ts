import { screen } from '@testing-library/react-native';

import { buildHome, buildMatch, buildNewsItem, buildPage, buildTeamDetail } from '@testing/builders';
import { buildFailure, neverRespond } from '@testing/fakeResponses';
import { advanceTime } from '@testing/launchElement';
import { renderApp } from '@testing/renderApp';
import { renderDataHook } from '@testing/renderDataHook';
import { pressControl } from '@testing/userActions';

import { useHome } from './home';
import { useNewsList } from './news';
import { useTeam } from './teams';

const TEAM_ROUTE = 'GET /teams/wolves';
const team = buildTeamDetail();

function renderTeam(responder = team) {
  return renderDataHook(() => useTeam('wolves'), { routes: { [TEAM_ROUTE]: responder } });
}

describe('polling', () => {
  it('shows a change of Home at the next 30-second poll', async () => {
    const app = await renderDataHook(useHome);
    app.api.setRoute('GET /home', buildHome({ liveMatches: [buildMatch({ status: 'live' })] }));

    await advanceTime(29_000);
    expect(app.getValue().data.liveMatches).toHaveLength(0);
    await advanceTime(1_000);
    expect(app.getValue().data.liveMatches).toHaveLength(1);
  });

  it('gets a 304 and renders nothing when a poll is unchanged', async () => {
    const app = await renderDataHook(useHome, {
      routes: { 'GET /home': buildHome({ nextMatches: [buildMatch()] }) },
    });
    const renderCount = app.getRenderCount();

    await advanceTime(30_000);

    expect(app.api.getRequests('GET /home').map(request => request.status)).toEqual([200, 304]);
    expect(app.getRenderCount()).toBe(renderCount);
  });

  it('does not poll while another screen covers Home', async () => {
    const app = await renderApp();
    await pressControl('Account');
    const requestCount = app.api.getRequests('GET /home').length;

    await advanceTime(65_000);

    expect(app.api.getRequests('GET /home')).toHaveLength(requestCount);
  });

  it('does not poll in the background', async () => {
    const app = await renderDataHook(useHome);

    await app.setAppState('background');
    await advanceTime(120_000);

    expect(app.api.getRequests('GET /home')).toHaveLength(1);
  });
});

describe('the one-minute limit', () => {
  it.each([
    [59_000, 1],
    [61_000, 2],
  ])('makes a refresh after %i ms total %i requests', async (delayMs, requestCount) => {
    const app = await renderTeam();
    await advanceTime(delayMs);

    await app.runAction(app.getValue().refresh);

    expect(app.api.getRequests(TEAM_ROUTE)).toHaveLength(requestCount);
  });

  it('does not apply to a retry', async () => {
    const app = await renderTeam();

    await app.runAction(app.getValue().retry);

    expect(app.api.getRequests(TEAM_ROUTE)).toHaveLength(2);
  });

  it('does not block a refresh after the device clock is set back', async () => {
    const app = await renderTeam();
    jest.setSystemTime(Date.now() - 24 * 3_600_000);
    await advanceTime(61_000);

    await app.runAction(app.getValue().refresh);

    expect(app.api.getRequests(TEAM_ROUTE)).toHaveLength(2);
  });
});

describe('failures', () => {
  it.each([
    ['a 5xx', buildFailure(500, 'internal')],
    ['a body of the wrong shape', { id: 'wolves' }],
    ['a timeout', neverRespond],
  ])('keeps the data and reports its age after %s', async (_description, responder) => {
    const app = await renderTeam();
    const fetchedBy = Date.now();
    await advanceTime(5_000);
    app.api.setRoute(TEAM_ROUTE, responder);

    await app.runAction(app.getValue().retry);
    await advanceTime(10_000);

    expect(app.getValue()).toMatchObject({ data: team, failure: { kind: 'unreachable' } });
    expect(app.getValue().failure.updatedAt).toBeLessThanOrEqual(fetchedBy);
  });

  it('reports an unknown id', async () => {
    const app = await renderTeam(buildFailure(404, 'not_found'));

    expect(app.getValue().failure.kind).toBe('not-found');
  });

  it('ends a refresh at once while offline', async () => {
    const app = await renderTeam();
    await app.setOnline(false);

    await app.getValue().refresh();

    expect(app.getValue()).toMatchObject({ data: team, failure: { kind: 'offline' } });
  });

  it('loads when the connection returns', async () => {
    const app = await renderDataHook(() => useTeam('wolves'), {
      routes: { [TEAM_ROUTE]: team },
      isOnline: false,
    });

    await app.setOnline(true);
    await advanceTime(50);

    expect(app.getValue()).toMatchObject({ data: team, failure: null });
  });
});

describe('paging', () => {
  const [first, second] = [buildNewsItem({ id: 'first' }), buildNewsItem({ id: 'second' })];
  const getPage = ({ query }) => (query.cursor ? buildPage([first, second]) : buildPage([first], 'cursor-1'));

  it('appends the next page without repeating an item', async () => {
    const app = await renderDataHook(useNewsList, { routes: { 'GET /news': getPage } });

    await app.runAction(app.getValue().loadMore);

    expect(app.getValue()).toMatchObject({ data: [first, second], hasMore: false });
  });

  it('loads a page that was requested offline when the connection returns', async () => {
    const app = await renderDataHook(useNewsList, { routes: { 'GET /news': getPage } });
    await app.setOnline(false);
    await app.runAction(app.getValue().loadMore);

    await app.setOnline(true);
    await advanceTime(50);

    expect(app.getValue().data).toEqual([first, second]);
  });

  it('loads a page that failed as the connection dropped when the connection returns', async () => {
    const app = await renderDataHook(useNewsList, { routes: { 'GET /news': getPage } });
    app.api.state.isReachable = false;
    await app.runAction(app.getValue().loadMore);
    await app.setOnline(false);

    await app.setOnline(true);
    await advanceTime(50);
    await advanceTime(50);

    expect(app.getValue().data).toEqual([first, second]);
  });

  it('says at the end of an offline list that it has more', async () => {
    const app = await renderApp('news', { routes: { 'GET /news': getPage } });

    await app.setOnline(false);

    expect(await screen.findByText("More will load when you're back online.")).toBeOnTheScreen();
  });

  it('retries the page that failed', async () => {
    const app = await renderDataHook(useNewsList, { routes: { 'GET /news': getPage } });
    app.api.setRoute('GET /news', buildFailure());
    await app.runAction(app.getValue().loadMore);
    app.api.setRoute('GET /news', getPage);

    await app.runAction(app.getValue().retry);

    expect(app.getValue()).toMatchObject({ data: [first, second], failure: null });
  });
});
