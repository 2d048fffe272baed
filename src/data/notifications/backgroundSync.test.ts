import { buildUser } from '@testing/accountBuilders';
import { buildMatch, buildPage } from '@testing/builders';
import { setUpDevice } from '@testing/fakeDevice';
import { buildFailure } from '@testing/fakeResponses';
import { buildPushMessage, buildScheduledAlert } from '@testing/notificationBuilders';
import { renderDataHook } from '@testing/renderDataHook';
import { createApp } from '@ui/app/createApp';

import { signOut } from '../account/sessionActions';
import { getSliceStorageKey } from '../storage/keys';
import { writeRow } from '../storage/rows';
import { syncNotificationsOnce } from './notificationSync';

const user = buildUser();
const routes = {
  'GET /notifications': buildPage([buildPushMessage({ match: buildMatch({ status: 'live' }) })]),
  'GET /notifications/scheduled': buildPage([buildScheduledAlert(buildMatch({ id: 'match-2' }))]),
};

/** Runs the task in a new process, as Android does while the app is closed. */
function syncInBackground(services) {
  return createApp(services).syncInBackground();
}

it('shows pending messages in the stored language', async () => {
  const { services } = await setUpDevice({ user, routes, preferences: { language: 'es' } });

  await syncInBackground(services);

  expect(services.pushChannel.displayed).toMatchObject([{ body: expect.stringContaining('En directo') }]);
});

it('shows a message once when two syncs overlap', async () => {
  const { services } = await setUpDevice({ user, routes });
  const app = createApp(services);

  await Promise.all([app.syncInBackground(), app.syncInBackground()]);

  expect(services.pushChannel.displayed).toHaveLength(1);
});

it('schedules start alerts even when the messages fail to load', async () => {
  const { services } = await setUpDevice({
    user,
    routes: { ...routes, 'GET /notifications': buildFailure(503) },
  });

  await syncInBackground(services);

  expect([...services.pushChannel.scheduled.keys()]).toEqual(['match-start:match-2']);
});

it('keeps scheduled alerts when the server is unreachable', async () => {
  const { services, setOnline } = await setUpDevice({ user, routes });
  await syncInBackground(services);
  setOnline(false);

  await syncInBackground(services);

  expect(services.pushChannel.scheduled.size).toBe(1);
});

it('cancels scheduled alerts when the account was deleted on another device', async () => {
  const { services, api } = await setUpDevice({ user, routes });
  await syncInBackground(services);
  api.setRoute('GET /notifications', buildFailure(401, 'invalid_session'));

  await syncInBackground(services);

  expect(services.pushChannel.scheduled.size).toBe(0);
});

it('leaves no alert when the user signs out during its requests', async () => {
  const app = await renderDataHook(() => null, { user, routes });
  app.api.setRoute('GET /notifications/scheduled', request => {
    signOut(app.dataLayer);
    return routes[request.route];
  });

  await app.runAction(() => syncNotificationsOnce(app.dataLayer));

  expect(app.services.pushChannel.scheduled.size).toBe(0);
});

it('cancels the alerts of an interrupted sign-out', async () => {
  const { services } = await setUpDevice({ user, routes });
  await syncInBackground(services);
  await writeRow(getSliceStorageKey('session'), { current: null });

  await syncInBackground(services);

  expect(services.pushChannel.scheduled.size).toBe(0);
});

it('sends no request for a guest', async () => {
  const { services, api } = await setUpDevice();

  await syncInBackground(services);

  expect(api.requests).toEqual([]);
});
