import { getSliceStorageKey } from '@data/storage/keys';
import { writeRow } from '@data/storage/rows';
import { buildMatch, buildPage, buildUser } from '@testing/builders';
import { setUpDevice } from '@testing/fakeDevice';
import { fail } from '@testing/fakeResponses';
import { buildPushMessage, buildScheduledAlert } from '@testing/notificationBuilders';

import { syncInBackground } from './syncInBackground';

const user = buildUser();
const routes = {
  'GET /notifications': buildPage([buildPushMessage({ match: buildMatch({ status: 'live' }) })]),
  'GET /notifications/scheduled': buildPage([buildScheduledAlert(buildMatch({ id: 'match-2' }))]),
};

function storeSignOut() {
  return writeRow(getSliceStorageKey('session'), { current: null });
}

it('shows pending messages in the stored language', async () => {
  const { services } = await setUpDevice({ user, routes, preferences: { language: 'es' } });

  await syncInBackground(services);

  expect(services.pushChannel.displayed).toMatchObject([{ body: expect.stringContaining('En directo') }]);
});

it('shows a message once when two syncs overlap', async () => {
  const { services } = await setUpDevice({ user, routes });

  await Promise.all([syncInBackground(services), syncInBackground(services)]);

  expect(services.pushChannel.displayed).toHaveLength(1);
});

it('schedules start alerts even when the messages fail to load', async () => {
  const { services } = await setUpDevice({ user, routes: { ...routes, 'GET /notifications': fail(503) } });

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
  api.setRoute('GET /notifications', fail(401, 'invalid_session'));

  await syncInBackground(services);

  expect(services.pushChannel.scheduled.size).toBe(0);
});

it('leaves no alert when the user signs out during its requests', async () => {
  const { services, api } = await setUpDevice({ user, routes });
  api.setRoute('GET /notifications', () => storeSignOut().then(() => buildPage([])));

  await syncInBackground(services);

  expect(services.pushChannel.scheduled.size).toBe(0);
});

it('cancels the alerts of an interrupted sign-out', async () => {
  const { services } = await setUpDevice({ user, routes });
  await syncInBackground(services);
  await storeSignOut();

  await syncInBackground(services);

  expect(services.pushChannel.scheduled.size).toBe(0);
});

it('sends no request for a guest', async () => {
  const { services, api } = await setUpDevice();

  await syncInBackground(services);

  expect(api.requests).toEqual([]);
});
