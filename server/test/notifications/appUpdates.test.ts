import { describe, expect, it } from 'vitest';
import { publishMessage } from '../../src/db/pubSub.js';
import { formatRetryField } from '../../src/notifications/stream/pacing.js';
import { logInClient, signUpClient } from '../support/accounts.js';
import { openEventStream } from '../support/eventStream.js';
import { createNotificationFixture } from '../support/notificationFixture.js';

const WOLVES = { kind: 'team', targetId: 'wolves' };

async function startServer() {
  const fixture = await createNotificationFixture();
  return { ...fixture, address: await fixture.app.listen({ host: '127.0.0.1', port: 0 }) };
}

it('sends the id of a deleted match', async () => {
  const { address, pool } = await startServer();
  const stream = await openEventStream(address);

  await publishMessage(pool, 'match_deleted', '["m1"]');

  expect(await stream.waitForEvents('match-deleted')).toEqual([{ id: 'm1' }]);
});

describe('a follows-changed event', () => {
  it.each([
    { method: 'PUT', url: '/favourites', body: WOLVES },
    { method: 'DELETE', url: '/favourites', query: WOLVES },
    { method: 'PUT', url: '/reminders', body: { matchId: 'm1' } },
    { method: 'DELETE', url: '/reminders', query: { matchId: 'm1' } },
    { method: 'PUT', url: '/notification-prefs', body: { matchStart: false } },
  ] as const)("reaches the user's other session after $method $url", async request => {
    const { app, address, user } = await startServer();
    const tabletStream = await openEventStream(address, (await logInClient(app)).headers);

    await user.send(request);

    expect(await tabletStream.waitForEvents('follows-changed')).toHaveLength(1);
  });

  it.each([
    ['the session that made the change', ({ user }) => user],
    ['another user', ({ app }) => signUpClient(app, 'other@example.com')],
  ])('does not reach %s', async (_description, getClient) => {
    const server = await startServer();
    const stream = await openEventStream(server.address, (await getClient(server)).headers);

    await server.user.put('/favourites', WOLVES);
    await publishMessage(server.pool, 'match_changed', '["m1"]');
    await stream.waitForEvents('match');

    expect(stream.listEvents('follows-changed')).toEqual([]);
  });
});

describe('the retry field', () => {
  it.each([
    [1, 500],
    [5_000, 15_000],
    [50_000, 50_000],
  ])('spreads the requests of %i apps over %i ms', (streamCount, spreadMs) => {
    expect(formatRetryField(streamCount)).toBe(`retry: ${spreadMs}\n\n`);
  });

  it('is sent on connection and before a match event', async () => {
    const { address, pool } = await startServer();
    const stream = await openEventStream(address);

    await publishMessage(pool, 'match_changed', '["m1"]');

    await expect.poll(stream.getText).toMatch(/^retry: 500\n\nretry: 500\n\nevent: match\n/);
  });
});

it.each(['/notifications/scheduled', '/notifications', '/favourites'])(
  'answers an unchanged %s with a 304',
  async url => {
    const { app, user } = await createNotificationFixture();
    await user.put('/favourites', WOLVES);
    const { etag = '' } = (await user.get(url)).headers;

    const response = await app.inject({ url, headers: { ...user.headers, 'if-none-match': etag } });

    expect(response.statusCode).toBe(304);
  },
);

it('lists the reminders with the favourites', async () => {
  const { user } = await createNotificationFixture();

  await user.put('/reminders', { matchId: 'm1' });

  expect((await user.get('/favourites')).json().reminderMatchIds).toEqual(['m1']);
});
