import { buildFavourite, buildUser } from '@testing/accountBuilders';
import {
  buildHome,
  buildMatch,
  buildMatchDetail,
  buildPage,
  buildTeam,
  getTimeFromNow,
} from '@testing/builders';
import { buildFailure, neverRespond, respondAfter } from '@testing/fakeResponses';
import { advanceTime } from '@testing/launchElement';
import { buildScheduledAlert } from '@testing/notificationBuilders';
import { renderDataHook } from '@testing/renderDataHook';

import { useFavouriteIds, useFavourites } from '../queries/favourites';
import { useHome } from '../queries/home';
import { useMatch, useMatches } from '../queries/matches';
import { useNotificationPrefs } from '../queries/notificationPrefs';

const SCHEDULED_ROUTE = 'GET /notifications/scheduled';
const user = buildUser();
const scheduled = buildMatch();
const live = { ...scheduled, status: 'live', scoreA: 1, scoreB: 1, updatedAt: getTimeFromNow(-1) };
const gameWon = { ...live, scoreA: 2, updatedAt: getTimeFromNow(0) };
const completed = { ...gameWon, status: 'completed' };
const rescheduled = { ...scheduled, startTime: getTimeFromNow(5_000), updatedAt: getTimeFromNow(0) };

const useList = () => useMatches({}).data;

/** Opens Home for a user whose one favourite is `teamId`, and clears the recorded requests. */
async function renderHome(teamId, homeFields, useScreen = useHome) {
  const favourite = buildFavourite({ kind: 'team', team: buildTeam({ id: teamId }) });
  const home = buildHome({ isPersonalised: true, listedTeamIds: [teamId], ...homeFields });
  const app = await renderDataHook(useScreen, {
    user,
    account: { favourites: [favourite] },
    routes: { 'GET /home': home },
  });
  app.api.requests.length = 0;
  return { ...app, listRoutes: () => app.api.requests.map(request => request.route).sort() };
}

describe('a change that the stream did not deliver', () => {
  it('is fetched at a relaunch within a minute', async () => {
    const device = await (
      await renderDataHook(useList, { routes: { 'GET /matches': buildPage([live]) } })
    ).kill();
    device.api.setRoute('GET /matches', buildPage([gameWon]));

    const app = await renderDataHook(useList, device);

    expect(app.getValue()).toEqual([gameWon]);
  });

  it('is fetched on return from the background while the stream is refused', async () => {
    const app = await renderDataHook(useList, { routes: { 'GET /matches': buildPage([live]) } });
    await app.setAppState('background');
    app.api.setRoute('GET /matches', buildPage([gameWon]));
    app.api.stream.state.status = 503;

    await app.setAppState('active');
    await advanceTime(50);

    expect(app.getValue()).toEqual([gameWon]);
  });

  it('costs one request for each resource on return from the background', async () => {
    const app = await renderHome('wolves');
    await app.setAppState('background');

    await app.setAppState('active');
    await advanceTime(5_000);

    expect(app.listRoutes()).toEqual(['GET /favourites', 'GET /home', 'GET /notifications', SCHEDULED_ROUTE]);
  });
});

describe('while a list is first loading', () => {
  it.each([
    ['a game that is won', buildPage([live]), gameWon],
    ['a match that is added', buildPage([]), scheduled],
  ])('%s is shown', async (_description, slowPage, match) => {
    const app = await renderDataHook(useList, { routes: { 'GET /matches': respondAfter(3_000, slowPage) } });
    app.api.setRoute('GET /matches', buildPage([match]));

    await app.sendEvent('match', match);
    await advanceTime(5_000);

    expect(app.getValue()).toEqual([match]);
  });
});

describe('a deleted match', () => {
  it('leaves an open list', async () => {
    const app = await renderDataHook(useList, { routes: { 'GET /matches': buildPage([scheduled]) } });
    app.api.setRoute('GET /matches', buildPage([]));

    await app.sendEvent('match-deleted', { id: scheduled.id });
    await advanceTime(2_000);

    expect(app.getValue()).toEqual([]);
  });

  it('is not found on its own screen', async () => {
    const app = await renderDataHook(() => useMatch('match-1'), {
      routes: { 'GET /matches/match-1': buildMatchDetail() },
    });
    app.api.setRoute('GET /matches/match-1', buildFailure(404, 'not_found'));

    await app.sendEvent('match-deleted', { id: 'match-1' });
    await advanceTime(2_000);

    expect(app.getValue().failure).toMatchObject({ kind: 'not-found' });
  });
});

describe('a change on another phone', () => {
  it('updates the stars', async () => {
    const app = await renderDataHook(() => useFavouriteIds('team'), { user });
    app.api.account.favourites.push(buildFavourite());

    await app.sendEvent('follows-changed', {});
    await advanceTime(2_000);

    expect(app.getValue()).toEqual(['wolves']);
  });

  it('updates the notification settings', async () => {
    const app = await renderDataHook(useNotificationPrefs, { user });
    app.api.account.notificationPrefs.matchStart = false;

    await app.sendEvent('follows-changed', {});
    await advanceTime(2_000);

    expect(app.getValue().data.matchStart).toBe(false);
  });

  it('cancels an alert that was switched off', async () => {
    const routes = { [SCHEDULED_ROUTE]: buildPage([buildScheduledAlert()]) };
    const app = await renderDataHook(() => null, { user, routes });
    app.api.setRoute(SCHEDULED_ROUTE, buildPage([]));

    await app.sendEvent('follows-changed', {});
    await advanceTime(2_000);

    expect(app.services.pushChannel.scheduled.size).toBe(0);
  });
});

describe('a series that the user does not follow', () => {
  it.each([
    ['starts', [], live],
    ['has a game won', [live], gameWon],
    ['ends', [live], completed],
    ['is rescheduled', [], rescheduled],
    ['is cancelled', [], { ...scheduled, status: 'cancelled' }],
  ])('causes no request when it %s', async (_description, liveMatches, match) => {
    const app = await renderHome('foxes', { liveMatches });

    await app.sendEvent('match', match);
    await advanceTime(20_000);

    expect(app.listRoutes()).toEqual([]);
  });

  it("joins Home's live matches", async () => {
    const app = await renderHome('foxes');

    await app.sendEvent('match', live);
    await advanceTime(50);

    expect(app.getValue().data.liveMatches).toEqual([live]);
  });

  it("stays out of Home's results", async () => {
    const app = await renderHome('foxes', { liveMatches: [live] });

    await app.sendEvent('match', completed);
    await advanceTime(50);

    expect(app.getValue().data).toMatchObject({ liveMatches: [], recentResults: [] });
  });
});

describe('a series that the user follows', () => {
  it.each([
    ['starts', { nextMatches: [scheduled] }, live, { nextMatches: [], liveMatches: [live] }],
    ['ends', { liveMatches: [live] }, completed, { liveMatches: [], recentResults: [completed] }],
  ])("moves between Home's lists when it %s", async (_description, before, match, after) => {
    const app = await renderHome('wolves', before);
    app.api.setRoute('GET /home', neverRespond);

    await app.sendEvent('match', match);
    await advanceTime(50);

    expect(app.getValue().data).toMatchObject(after);
  });

  it('causes no request when it ends', async () => {
    const app = await renderHome('wolves', { liveMatches: [live] });

    await app.sendEvent('match', completed);
    await advanceTime(20_000);

    expect(app.listRoutes()).toEqual([]);
  });

  it('refetches Home and the alerts when it is rescheduled', async () => {
    const app = await renderHome('wolves', { nextMatches: [scheduled] });

    await app.sendEvent('match', rescheduled);
    await advanceTime(2_000);

    expect(app.listRoutes()).toEqual(['GET /home', SCHEDULED_ROUTE]);
  });

  it("refetches a team's next match within 30 seconds on the Favourites screen", async () => {
    const app = await renderHome('wolves', {}, useFavourites);

    await app.sendEvent('match', completed);
    await advanceTime(30_000);

    expect(app.listRoutes()).toEqual(['GET /favourites']);
  });
});
