import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildUser } from '@testing/accountBuilders';
import { buildMatch, buildPage, buildTeamDetail, getTimeFromNow } from '@testing/builders';
import { createFakeApi } from '@testing/fakeApi';
import { readStorage, setUpDevice } from '@testing/fakeDevice';
import { createFakePushChannel } from '@testing/fakePushChannel';
import { buildFailure, respondAfter } from '@testing/fakeResponses';
import { advanceTime } from '@testing/launchElement';
import { buildPushMessage, buildScheduledAlert } from '@testing/notificationBuilders';
import { renderApp } from '@testing/renderApp';
import { renderDataHook } from '@testing/renderDataHook';
import { createApp } from '@ui/app/createApp';

import { languageChosen } from '../store/preferences';

const user = buildUser();
const ALERT = buildScheduledAlert();
const SCHEDULED_ROUTE = 'GET /notifications/scheduled';
const ALERT_ROUTES = { [SCHEDULED_ROUTE]: buildPage([ALERT]) };
const TEAM_ROUTES = { 'GET /teams/wolves': buildTeamDetail() };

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

    fireEvent.press(await screen.findByLabelText(/Sample Wolves.*favourites/));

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
    device.api.setRoute(SCHEDULED_ROUTE, buildPage([]));
    await createApp((await setUpDevice(device)).services).syncInBackground();

    const app = await renderDataHook(() => null, {
      api: device.api,
      storage: await readStorage(),
      isOnline: false,
    });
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
