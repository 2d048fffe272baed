import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildFavourite,
  buildMatch,
  buildMatchDetail,
  buildPage,
  buildTeamDetail,
  buildUser,
  getTimeFromNow,
} from '@testing/builders';
import { createFakeApi } from '@testing/fakeApi';
import { createFakePushChannel, FAKE_CHANNEL_TOKEN } from '@testing/fakePushChannel';
import { fail } from '@testing/fakeResponses';
import { advanceTime } from '@testing/launchElement';
import { buildPushMessage, buildScheduledAlert } from '@testing/notificationBuilders';
import { renderApp } from '@testing/renderApp';

const user = buildUser();
const ALERT = buildScheduledAlert();
const SCHEDULED_ROUTE = 'GET /notifications/scheduled';
const ALERT_ROUTES = { [SCHEDULED_ROUTE]: buildPage([ALERT]) };
const TEAM_ROUTES = { 'GET /teams/wolves': buildTeamDetail() };

async function starTeam() {
  fireEvent.press(await screen.findByLabelText(/Sample Wolves.*favourites/));
}

it.each(['PUT /devices', 'GET /notifications', SCHEDULED_ROUTE])('sends %s once at launch', async route => {
  const { api } = await renderApp('', { user });

  await advanceTime(5_000);

  expect(api.getRequests(route)).toHaveLength(1);
});

describe('registration', () => {
  it('registers the device of a signed-in user', async () => {
    const { api } = await renderApp('', { user });

    await waitFor(() => expect(api.getRequests('PUT /devices')[0]?.body).toEqual(FAKE_CHANNEL_TOKEN));
  });

  it('registers again after a failure', async () => {
    const { api } = await renderApp('', { user, routes: { 'PUT /devices': fail() } });
    api.resetRoute('PUT /devices');

    await advanceTime(60_000);

    expect(api.getRequests('PUT /devices').map(request => request.status)).toEqual([503, 204]);
  });

  it('registers once the device is online', async () => {
    const app = await renderApp('', { user, isOnline: false });

    await app.setOnline(true);

    await waitFor(() => expect(app.api.getRequests('PUT /devices')).toHaveLength(1));
  });
});

describe('permission', () => {
  it('is not requested at launch', async () => {
    const pushChannel = createFakePushChannel('undetermined');

    await renderApp('', { user, services: { pushChannel } });
    await advanceTime(1_000);

    expect(pushChannel.requestPermission).not.toHaveBeenCalled();
  });

  it('is requested at the first star', async () => {
    const pushChannel = createFakePushChannel('undetermined');
    await renderApp('teams/wolves', { user, routes: TEAM_ROUTES, services: { pushChannel } });

    await starTeam();

    await waitFor(() => expect(pushChannel.requestPermission).toHaveBeenCalledTimes(1));
  });

  it('is requested for an account that has favourites, whose alerts are then scheduled', async () => {
    const pushChannel = createFakePushChannel('undetermined');
    const account = { favourites: [buildFavourite()] };

    await renderApp('', { user, account, routes: ALERT_ROUTES, services: { pushChannel } });

    await waitFor(() => expect(pushChannel.scheduled.size).toBe(1));
  });
});

describe('messages', () => {
  it('shows a message from the event stream', async () => {
    const app = await renderApp('', { user });

    await app.sendEvent('notification', buildPushMessage());

    await waitFor(() => expect(app.services.pushChannel.displayed).toMatchObject([{ id: ALERT.eventKey }]));
  });

  it('shows a message that was sent while the app was in the background', async () => {
    const app = await renderApp('', { user });
    await advanceTime(1_000);
    await app.setAppState('background');
    app.api.setRoute('GET /notifications', buildPage([buildPushMessage()]));

    await app.setAppState('active');
    await advanceTime(1_000);

    expect(app.services.pushChannel.displayed).toHaveLength(1);
  });

  it('does not show a message again after a relaunch', async () => {
    const app = await renderApp('', {
      user,
      routes: { 'GET /notifications': buildPage([buildPushMessage()]) },
    });
    await waitFor(() => expect(app.services.pushChannel.displayed).toHaveLength(1));

    const relaunchedApp = await renderApp('', await app.kill());
    await advanceTime(1_000);

    expect(relaunchedApp.services.pushChannel.displayed).toEqual([]);
  });
});

describe('start alerts', () => {
  it("are scheduled on the server's clock", async () => {
    const api = createFakeApi(ALERT_ROUTES);
    api.state.clockOffsetMs = 600_000;

    const { services } = await renderApp('', { user, api });

    await waitFor(() => expect(services.pushChannel.scheduled.size).toBe(1));
    const { fireAt } = services.pushChannel.scheduled.get(ALERT.eventKey);
    expect(fireAt).toBeCloseTo(Date.parse(ALERT.fireAt) - 600_000, -4);
  });

  it('follow a new favourite', async () => {
    const { api, services } = await renderApp('teams/wolves', { user, routes: TEAM_ROUTES });
    await advanceTime(1_000);
    api.setRoute(SCHEDULED_ROUTE, buildPage([ALERT]));

    await starTeam();

    await waitFor(() => expect(services.pushChannel.scheduled.size).toBe(1));
  });

  it('follow a postponement', async () => {
    const app = await renderApp('', { user, routes: ALERT_ROUTES });
    await waitFor(() => expect(app.services.pushChannel.scheduled.size).toBe(1));
    app.api.setRoute(SCHEDULED_ROUTE, buildPage([]));

    await app.sendEvent('match', buildMatch({ status: 'postponed', updatedAt: getTimeFromNow(1) }));

    await waitFor(() => expect(app.services.pushChannel.scheduled.size).toBe(0));
  });

  it('are not restored by an older response that arrives late', async () => {
    const respondLate = () => new Promise(resolve => setTimeout(resolve, 5_000, buildPage([ALERT])));
    const app = await renderApp('', { user, routes: { [SCHEDULED_ROUTE]: respondLate } });
    await advanceTime(1_000);
    app.api.setRoute(SCHEDULED_ROUTE, buildPage([]));

    await app.setAppState('active');
    await advanceTime(6_000);

    expect(app.services.pushChannel.scheduled.size).toBe(0);
  });

  it('follow a change from another device within 5 minutes', async () => {
    const { api, services } = await renderApp('', { user });
    await advanceTime(1_000);
    api.setRoute(SCHEDULED_ROUTE, buildPage([ALERT]));

    await advanceTime(5 * 60_000);

    expect(services.pushChannel.scheduled.size).toBe(1);
  });

  it('are cancelled when the session ends', async () => {
    const app = await renderApp('', { user, routes: ALERT_ROUTES });
    await waitFor(() => expect(app.services.pushChannel.scheduled.size).toBe(1));
    app.api.setRoute('GET /notifications', fail(401, 'invalid_session'));

    await app.setAppState('active');
    await advanceTime(1_000);

    expect(app.services.pushChannel.scheduled.size).toBe(0);
  });

  it('are not scheduled by a response that arrives after the session ends', async () => {
    const routes = {
      [SCHEDULED_ROUTE]: () => new Promise(resolve => setTimeout(resolve, 2_000, buildPage([ALERT]))),
      'GET /notifications': fail(401, 'invalid_session'),
    };
    const { services } = await renderApp('', { user, routes });

    await advanceTime(5_000);

    expect(services.pushChannel.scheduled.size).toBe(0);
  });
});

describe('a tap', () => {
  const routes = { 'GET /matches/match-1': buildMatchDetail() };

  it('opens the match', async () => {
    const { services } = await renderApp('', { user, routes });

    await act(async () => services.pushChannel.tapNotification('/matches/match-1'));

    expect(await screen.findByText('Lisbon Ravens')).toBeOnTheScreen();
  });

  it('opens the match from a cold start', async () => {
    const pushChannel = createFakePushChannel();
    pushChannel.onOpen = listener => {
      listener('/matches/match-1');
      return () => {};
    };

    await renderApp('', { user, routes, services: { pushChannel } });

    expect(await screen.findByText('Lisbon Ravens')).toBeOnTheScreen();
  });
});
