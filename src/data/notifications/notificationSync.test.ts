import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildFavourite,
  buildMatch,
  buildPage,
  buildTeamDetail,
  buildUser,
  getTimeFromNow,
} from '@testing/builders';
import { createFakeApi } from '@testing/fakeApi';
import { createFakePushChannel, FAKE_CHANNEL_TOKEN } from '@testing/fakePushChannel';
import { buildFailure, respondAfter } from '@testing/fakeResponses';
import { advanceTime } from '@testing/launchElement';
import { buildPushMessage, buildScheduledAlert } from '@testing/notificationBuilders';
import { renderApp } from '@testing/renderApp';
import { renderDataHook } from '@testing/renderDataHook';

import { languageChosen } from '../store/preferences';
import { sessionStarted } from '../store/session';
import { setFollowed } from '../sync/setFollowed';

const user = buildUser();
const ALERT = buildScheduledAlert();
const SCHEDULED_ROUTE = 'GET /notifications/scheduled';
const ALERT_ROUTES = { [SCHEDULED_ROUTE]: buildPage([ALERT]) };
const TEAM_ROUTES = { 'GET /teams/wolves': buildTeamDetail() };

async function addFavourite() {
  fireEvent.press(await screen.findByLabelText(/Sample Wolves.*favourites/));
}

it.each(['PUT /devices', 'GET /notifications', SCHEDULED_ROUTE])('sends %s once at launch', async route => {
  const { api } = await renderApp('', { user });

  await advanceTime(5_000);

  expect(api.getRequests(route)).toHaveLength(1);
});

it('sends four requests at a signed-in relaunch', async () => {
  const { api, storage } = await (await renderApp('', { user })).kill();
  api.requests.length = 0;

  await renderApp('', { api, storage });
  await advanceTime(5_000);

  expect(api.requests.map(request => request.route).sort()).toEqual([
    'GET /favourites',
    'GET /home',
    'GET /notifications',
    SCHEDULED_ROUTE,
  ]);
});

describe('registration', () => {
  it('registers again for the next session', async () => {
    const app = await renderDataHook(() => null, { user });

    await app.runAction(() => app.dataLayer.store.dispatch(sessionStarted({ token: 'next-token', user })));

    expect(app.api.getRequests('PUT /devices').at(-1).token).toBe('next-token');
  });

  it('registers the device of a signed-in user', async () => {
    const { api } = await renderApp('', { user });

    await waitFor(() => expect(api.getRequests('PUT /devices')[0]?.body).toEqual(FAKE_CHANNEL_TOKEN));
  });

  it('registers again after a failure', async () => {
    const { api } = await renderApp('', { user, routes: { 'PUT /devices': buildFailure() } });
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

    await addFavourite();

    await waitFor(() => expect(pushChannel.requestPermission).toHaveBeenCalledTimes(1));
  });

  it('is not requested when a bell is removed', async () => {
    const pushChannel = createFakePushChannel('undetermined');
    const app = await renderDataHook(() => null, { user, services: { pushChannel } });

    await app.runAction(() => setFollowed(app.dataLayer, { kind: 'reminder', matchId: 'match-1' }, false));

    expect(pushChannel.requestPermission).not.toHaveBeenCalled();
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

    await addFavourite();

    await waitFor(() => expect(services.pushChannel.scheduled.size).toBe(1));
  });

  it('follow a change of the preferences', async () => {
    const { api, services } = await renderApp('account/notifications', { user, routes: ALERT_ROUTES });
    await waitFor(() => expect(services.pushChannel.scheduled.size).toBe(1));
    api.setRoute(SCHEDULED_ROUTE, buildPage([]));

    fireEvent.press(await screen.findByRole('switch', { name: 'Match start' }));

    await waitFor(() => expect(services.pushChannel.scheduled.size).toBe(0));
  });

  it('are rewritten in a newly chosen language while offline', async () => {
    const app = await renderDataHook(() => null, { user, routes: ALERT_ROUTES });
    const englishBody = app.services.pushChannel.scheduled.get(ALERT.eventKey).body;
    await app.setOnline(false);

    await app.runAction(() => app.dataLayer.store.dispatch(languageChosen('fr')));

    expect(app.services.pushChannel.scheduled.get(ALERT.eventKey).body).not.toBe(englishBody);
  });

  it('are not restored at launch from a list that the background task has replaced', async () => {
    const device = await (await renderApp('', { user, routes: ALERT_ROUTES })).kill();

    const app = await renderDataHook(() => null, { ...device, isOnline: false });
    await app.runAction(() => app.dataLayer.store.dispatch(languageChosen('fr')));

    expect(app.services.pushChannel.scheduled.size).toBe(0);
  });

  it('follow a postponement', async () => {
    const app = await renderApp('', { user, routes: ALERT_ROUTES });
    await waitFor(() => expect(app.services.pushChannel.scheduled.size).toBe(1));
    app.api.setRoute(SCHEDULED_ROUTE, buildPage([]));

    await app.sendEvent('match', buildMatch({ status: 'postponed', updatedAt: getTimeFromNow(1) }));

    await waitFor(() => expect(app.services.pushChannel.scheduled.size).toBe(0));
  });

  it('are not restored by an older response that arrives late', async () => {
    const respondLate = respondAfter(5_000, buildPage([ALERT]));
    const app = await renderApp('', { user, routes: { [SCHEDULED_ROUTE]: respondLate } });
    await advanceTime(1_000);
    app.api.setRoute(SCHEDULED_ROUTE, buildPage([]));

    await app.setAppState('background');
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
    app.api.setRoute('GET /notifications', buildFailure(401, 'invalid_session'));

    await app.setAppState('background');
    await app.setAppState('active');
    await advanceTime(1_000);

    expect(app.services.pushChannel.scheduled.size).toBe(0);
  });

  it("are cancelled at a guest's launch after an interrupted sign-out", async () => {
    const pushChannel = createFakePushChannel();
    await pushChannel.schedule({ id: ALERT.eventKey }, Date.parse(ALERT.fireAt));

    await renderDataHook(() => null, { services: { pushChannel } });

    expect(pushChannel.scheduled.size).toBe(0);
  });

  it('are not scheduled by a response that arrives after the session ends', async () => {
    const routes = {
      [SCHEDULED_ROUTE]: respondAfter(2_000, buildPage([ALERT])),
      'GET /notifications': buildFailure(401, 'invalid_session'),
    };
    const { services } = await renderApp('', { user, routes });

    await advanceTime(5_000);

    expect(services.pushChannel.scheduled.size).toBe(0);
  });
});
