import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../../src/time.js';
import { logInClient, signUpClient, type Client } from '../support/accounts.js';
import { countRows } from '../support/databaseSearch.js';
import { createNotificationFixture, getTimeAfter } from '../support/notificationFixture.js';
import { insertMatch } from '../support/rows.js';
import { createTestApp } from '../support/testApp.js';

const PERSONAL_ROUTES = [
  'GET /account',
  'DELETE /account',
  'PUT /account/password',
  'POST /account/confirmation',
  'POST /account/confirmation-link',
  'POST /auth/logout',
  'GET /favourites',
  'PUT /favourites',
  'DELETE /favourites',
  'GET /reminders',
  'PUT /reminders',
  'DELETE /reminders',
  'GET /notification-prefs',
  'PUT /notification-prefs',
  'PUT /devices',
  'DELETE /devices',
  'GET /notifications',
  'GET /notifications/scheduled',
];
const OPTIONALLY_PERSONAL_ROUTES = ['GET /events', 'GET /home', 'GET /matches?favourites=true'];

/** Lists the routes that answer anything but 401 invalid_session. */
async function listAcceptingRoutes(app, routes: string[], headers = {}) {
  const responses = await Promise.all(
    routes.map(route => app.inject({ method: route.split(' ')[0], url: route.split(' ')[1], headers })),
  );
  return routes.filter(
    (_, index) => responses[index].statusCode !== 401 || responses[index].json().code !== 'invalid_session',
  );
}

function listSecuredRoutes(document) {
  return Object.entries(document.paths).flatMap(([path, operations]) =>
    Object.entries(operations)
      .filter(([, { security }]) => security?.every(requirement => 'bearer' in requirement))
      .map(([method]) => `${method.toUpperCase()} ${path}`),
  );
}

describe('personal routes', () => {
  const allRoutes = [...PERSONAL_ROUTES, ...OPTIONALLY_PERSONAL_ROUTES];

  it('are the routes that the OpenAPI document secures', async () => {
    const { app } = await createTestApp();
    await app.ready();

    expect(listSecuredRoutes(app.swagger()).sort()).toEqual(PERSONAL_ROUTES.toSorted());
  });

  it('refuse a missing token', async () => {
    const { app } = await createTestApp();

    expect(await listAcceptingRoutes(app, PERSONAL_ROUTES)).toEqual([]);
  });

  it.each(['', 'Bearer', 'Bearer unknown', 'Bearer \xff%', 'Basic Zm9vOmJhcg=='])(
    'refuse the header %j',
    async authorization => {
      const { app } = await createTestApp();

      expect(await listAcceptingRoutes(app, allRoutes, { authorization })).toEqual([]);
    },
  );

  it('refuse a token that was unused for 90 days', async () => {
    const { app, clock } = await createTestApp();
    const user = await signUpClient(app);

    clock.advance(90 * DAY_MS);

    expect(await listAcceptingRoutes(app, allRoutes, user.headers)).toEqual([]);
  });

  it('refuse a signed-out token', async () => {
    const { app } = await createTestApp();
    const user = await signUpClient(app);

    await user.post('/auth/logout');

    expect(await listAcceptingRoutes(app, allRoutes, user.headers)).toEqual([]);
  });
});

describe('isolation of users', () => {
  const LISTS = ['/favourites', '/reminders', '/notifications', '/notifications/scheduled'];

  async function createTwoUsers() {
    const fixture = await createNotificationFixture();
    const other = await signUpClient(fixture.app, 'other@example.com');
    await insertMatch(fixture.pool, { team_a_id: 'wolves' });
    await fixture.addFavourite('team', 'wolves');
    await fixture.user.put('/reminders', { matchId: 'm1' });
    await fixture.changeMatch({ status: 'completed', ended_at: getTimeAfter(0) });
    await fixture.dispatchEvents();
    return { ...fixture, other };
  }

  function readRecords(client: Client) {
    return Promise.all(
      [...LISTS, '/account', '/notification-prefs'].map(async url => (await client.get(url)).body),
    );
  }

  it.each(LISTS)('shows the items of %s to their owner only', async url => {
    const { user, other } = await createTwoUsers();

    expect(await user.listItems(url)).toHaveLength(1);
    expect(await other.listItems(`${url}?userId=${user.userId}`)).toEqual([]);
  });

  it("changes nothing of another user's, whatever id the request names", async () => {
    const { pool, user, other } = await createTwoUsers();
    const { userId } = user;
    const recordsBefore = await readRecords(user);

    await other.put('/favourites', { userId, kind: 'team', targetId: 'tigers' });
    await other.delete('/favourites', { userId, kind: 'team', targetId: 'wolves' });
    await other.delete('/reminders', { userId, matchId: 'm1' });
    await other.put('/notification-prefs', { userId, enabled: false });
    await other.delete('/devices', { userId, channelId: 'user-phone' });
    await other.delete('/account', { userId });

    expect(await readRecords(user)).toEqual(recordsBefore);
    expect(await countRows(pool, 'device_registrations')).toBe(1);
  });

  it('shows the same favourites after a reinstall and sign-in', async () => {
    const { app, user } = await createTwoUsers();

    const newPhone = await logInClient(app);

    expect(await newPhone.listItems('/favourites')).toEqual(await user.listItems('/favourites'));
  });
});
