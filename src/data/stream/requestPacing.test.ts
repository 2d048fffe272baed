import { buildFavourite, buildUser } from '@testing/accountBuilders';
import { buildHome, buildMatch, buildMatchDetail, getTimeFromNow } from '@testing/builders';
import { advanceTime } from '@testing/launchElement';
import { renderDataHook } from '@testing/renderDataHook';

import { useHome } from '../queries/home';
import { useMatch } from '../queries/matches';

const SCHEDULED_ROUTE = 'GET /notifications/scheduled';
const live = buildMatch({ status: 'live', scoreA: 1, scoreB: 1, updatedAt: getTimeFromNow(-1) });
const gameWon = { ...live, scoreA: 2, updatedAt: getTimeFromNow(0) };
const rescheduled = buildMatch({ startTime: getTimeFromNow(5_000), updatedAt: getTimeFromNow(0) });

/** Opens Home as the app that draws the longest delays in the largest audience, and clears the recorded requests. */
async function renderWithLongestDelays() {
  const app = await renderDataHook(useHome, {
    user: buildUser(),
    account: { favourites: [buildFavourite()] },
    routes: { 'GET /home': buildHome({ isPersonalised: true, listedTeamIds: ['wolves'] }) },
  });
  app.api.requests.length = 0;
  jest.spyOn(Math, 'random').mockReturnValue(0.999);
  await app.runAction(() => app.api.stream.sendRetryField(15_000));
  return app;
}

afterEach(() => jest.spyOn(Math, 'random').mockRestore());

it.each([
  [14_000, []],
  [16_000, ['GET /home', SCHEDULED_ROUTE]],
])('the last app has, %i ms after an event, requested %j', async (elapsedMs, expectedRoutes) => {
  const app = await renderWithLongestDelays();

  await app.sendEvent('match', rescheduled);
  await advanceTime(elapsedMs);

  expect(app.api.requests.map(request => request.route).sort()).toEqual(expectedRoutes);
});

it.each([
  [14_000, 0],
  [16_000, 1],
])('the last app has, %i ms after a restart, %i connections', async (elapsedMs, connectionCount) => {
  const app = await renderWithLongestDelays();

  app.api.stream.disconnect();
  await advanceTime(elapsedMs);

  expect(app.api.stream.getOpenConnections()).toHaveLength(connectionCount);
});

it.each([
  [59_000, 0],
  [61_000, 1],
])(
  'the last app has, %i ms after an incomplete resumption, read its messages %i times',
  async (elapsedMs, requestCount) => {
    const app = await renderWithLongestDelays();
    app.api.stream.state.missedEvents = [['resumed', { isComplete: false }]];

    app.api.stream.disconnect();
    await advanceTime(elapsedMs);

    expect(app.api.getRequests('GET /notifications')).toHaveLength(requestCount);
  },
);

it('the first app sends no request after an incomplete resumption while others reconnect', async () => {
  const app = await renderWithLongestDelays();
  jest.spyOn(Math, 'random').mockReturnValue(0);
  app.api.stream.state.missedEvents = [['resumed', { isComplete: false }]];

  app.api.stream.disconnect();
  await advanceTime(15_000);

  expect(app.api.requests).toEqual([]);
});

it('a resuming app keeps its window when a new process announces a shorter one', async () => {
  const app = await renderWithLongestDelays();
  app.api.stream.state.missedEvents = [];
  app.api.stream.disconnect();
  await advanceTime(15_000);

  await app.runAction(() => app.api.stream.sendRetryField(500));
  await app.sendEvent('resumed', { isComplete: false });
  await advanceTime(15_000);

  expect(app.api.getRequests('GET /notifications')).toEqual([]);
});

it.each([
  ['GET /home', useHome],
  ['GET /matches/match-1', () => useMatch('match-1')],
])(
  'an event does not move the poll of %s, which would align the polls of all apps',
  async (route, useScreen) => {
    const routes = {
      'GET /home': buildHome({ liveMatches: [live] }),
      'GET /matches/match-1': buildMatchDetail(live),
    };
    const app = await renderDataHook(useScreen, { routes });
    await advanceTime(20_000);

    await app.sendEvent('match', gameWon);
    await advanceTime(11_000);

    expect(app.api.getRequests(route)).toHaveLength(2);
  },
);
