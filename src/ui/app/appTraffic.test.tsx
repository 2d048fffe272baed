// The server's `finalsDay` benchmark replays `appTraffic.json`. These tests keep that file equal to what the app sends.
import { useHome } from '@data/queries/home';
import { useMatch } from '@data/queries/matches';
import traffic from '@testing/appTraffic.json';
import { buildFavourite, buildUser } from '@testing/accountBuilders';
import { buildHome, buildMatch, buildMatchDetail, buildTeam, getTimeFromNow } from '@testing/builders';
import { advanceTime } from '@testing/launchElement';
import { buildPushMessage } from '@testing/notificationBuilders';
import { renderApp } from '@testing/renderApp';
import { renderDataHook } from '@testing/renderDataHook';

// Ends before the first poll.
const EVENT_TIMING = { durationMs: 20_000, stepMs: 250 };
const POLL_TIMING = { durationMs: 300_000, stepMs: 10_000 };

const followedMatch = buildMatch({ id: 'final', status: 'live', updatedAt: getTimeFromNow(-1) });
const otherMatch = buildMatch({
  id: 'other',
  status: 'live',
  teamA: buildTeam({ id: 'otters' }),
  teamB: buildTeam({ id: 'herons' }),
  updatedAt: getTimeFromNow(-1),
});

function buildResult(match) {
  return { ...match, status: 'completed', scoreA: 2, updatedAt: getTimeFromNow(0) };
}

const TRIGGERS = {
  async followedResult(app) {
    await app.sendEvent('match', buildResult(followedMatch));
    await app.sendEvent(
      'notification',
      buildPushMessage({ type: 'match-result', match: buildResult(followedMatch) }),
    );
  },
  otherResult: app => app.sendEvent('match', buildResult(otherMatch)),
  disconnection: app => app.api.stream.disconnect(),
  incompleteResumption: app => app.sendEvent('resumed', { isComplete: false }),
};

const DEVICE_OPTIONS = {
  user: buildUser(),
  account: { favourites: [buildFavourite({ kind: 'team', team: followedMatch.teamA })] },
  routes: {
    'GET /home': buildHome({ isPersonalised: true, liveMatches: [followedMatch, otherMatch] }),
    'GET /matches/final': buildMatchDetail({ ...followedMatch, otherLiveMatches: [otherMatch] }),
  },
};

/** Returns a function that lists the routes requested from now on. */
function recordRoutes({ requests, stream }) {
  const [requestCount, connectionCount] = [requests.length, stream.connections.length];
  return () => [
    ...stream.connections.slice(connectionCount).map(() => 'GET /events'),
    ...requests.slice(requestCount).map(request => request.route),
  ];
}

/** Returns the delay of the first request to each route. */
async function recordDelays(listRoutes, { durationMs, stepMs }) {
  const delaysByRoute = {};
  for (let elapsedMs = stepMs; elapsedMs <= durationMs; elapsedMs += stepMs) {
    await advanceTime(stepMs);
    for (const route of listRoutes()) delaysByRoute[route] ??= elapsedMs;
  }
  return delaysByRoute;
}

async function recordDelaysAfterTrigger(path, triggerName, randomValue) {
  const app = await renderApp(path, DEVICE_OPTIONS);
  app.api.stream.sendRetryField(traffic.spreadMs);
  await advanceTime(0);

  const listRoutes = recordRoutes(app.api);
  const random = jest.spyOn(Math, 'random').mockReturnValue(randomValue);
  await TRIGGERS[triggerName](app);
  return recordDelays(listRoutes, EVENT_TIMING).finally(() => random.mockRestore());
}

describe.each([
  ['home', '', useHome],
  ['match', 'matches/final', () => useMatch('final')],
])('the recorded traffic of the %s screen', (screenName, path, useScreenData) => {
  const recording = traffic.screens[screenName];

  it('has the requests of a relaunch', async () => {
    const device = await (await renderApp(path, DEVICE_OPTIONS)).kill();
    const listRoutes = recordRoutes(device.api);

    await renderApp(path, device);
    await advanceTime(EVENT_TIMING.durationMs);

    expect(listRoutes().sort()).toEqual(recording.launch);
  });

  // Without the screen, whose animations are slow to run for five minutes.
  it('has the poll intervals', async () => {
    const { api } = await renderDataHook(useScreenData, DEVICE_OPTIONS);

    expect(await recordDelays(recordRoutes(api), POLL_TIMING)).toEqual(recording.pollIntervalsMs);
  });

  it.each(Object.keys(TRIGGERS))('has the shortest delays after %s', async triggerName => {
    expect(await recordDelaysAfterTrigger(path, triggerName, 0)).toEqual(recording[triggerName].minDelaysMs);
  });

  it.each(Object.keys(TRIGGERS))('has the longest delays after %s', async triggerName => {
    expect(await recordDelaysAfterTrigger(path, triggerName, 0.9999)).toEqual(
      recording[triggerName].maxDelaysMs,
    );
  });
});
