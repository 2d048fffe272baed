import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { publishMessage } from '../../src/db/pubSub.js';
import { DEFAULT_FEED_INTERVALS } from '../../src/ingest/intervals.js';
import { startWorker } from '../../src/worker.js';
import { logInClient, signUpClient } from '../support/accounts.js';
import { openEventStream } from '../support/eventStream.js';
import { createNotificationFixture, getTimeAfter } from '../support/notificationFixture.js';
import { insertMatch } from '../support/rows.js';
import { createTestApp } from '../support/testApp.js';

async function startApp(options?: Parameters<typeof createTestApp>[0]) {
  const context = await createTestApp(options);
  return { ...context, address: await context.app.listen({ host: '127.0.0.1', port: 0 }) };
}

/** The streams are held by a second server, so everything reaches them through PostgreSQL. */
async function startTwoServers() {
  const fixture = await createNotificationFixture();
  const { address } = await startApp({
    environment: { DATABASE_URL: fixture.databaseUrl },
    clock: fixture.clock,
  });
  const publishMatch = () => publishMessage(fixture.pool, 'match_changed', '["m1"]');
  return { ...fixture, address, publishMatch };
}

describe('GET /events', () => {
  it('opens an uncached stream with the security headers', async () => {
    const { address } = await startApp();

    const { response } = await openEventStream(address);

    expect(response.headers).toMatchObject({
      'content-type': 'text/event-stream; charset=utf-8',
      'cache-control': 'no-store, no-transform',
      'x-content-type-options': 'nosniff',
    });
  });

  it('sends a match change to guests and users', async () => {
    const { app, address, user, changeMatch, publishMatch } = await startTwoServers();
    const guestStream = await openEventStream(address);
    const userStream = await openEventStream(address, user.headers);

    await changeMatch({ status: 'live', score_a: 1 });
    await publishMatch();

    const { items } = (await app.inject('/matches')).json();
    expect(await guestStream.waitForEvents('match')).toEqual(items);
    expect(await userStream.waitForEvents('match')).toMatchObject([{ id: 'm1', scoreA: 1 }]);
  });

  it("sends a notification to its recipient's stream only", async () => {
    const { app, address, user, dependencies, addFavourite, changeMatch, publishMatch } =
      await startTwoServers();
    const userStream = await openEventStream(address, user.headers);
    const otherStream = await openEventStream(
      address,
      (await signUpClient(app, 'other@example.com')).headers,
    );
    onTestFinished(startWorker(dependencies).stop);
    await addFavourite('team', 'wolves');

    await changeMatch({ start_time: getTimeAfter(15) });

    expect(await userStream.waitForEvents('notification')).toEqual(await user.listItems('/notifications'));
    await publishMatch();
    await otherStream.waitForEvents('match');
    expect(otherStream.listEvents('notification')).toEqual([]);
  });

  it('sends heartbeats', async () => {
    const { address } = await startApp({
      intervals: { ...DEFAULT_FEED_INTERVALS, dispatchMs: 500, heartbeatMs: 10 },
    });

    const stream = await openEventStream(address);

    await expect.poll(stream.getText).toMatch(/: heartbeat\n\n.*: heartbeat\n\n/s);
  });

  it('drops a client that does not read', async () => {
    const { app, address, pool } = await startApp();
    await insertMatch(pool, { id: 'large', round: 'x'.repeat(500_000) });
    const countConnections = () =>
      new Promise(resolve => app.server.getConnections((_, count) => resolve(count)));

    (await openEventStream(address)).response.pause();

    await expect
      .poll(() => publishMessage(pool, 'match_changed', '["large"]').then(countConnections))
      .toBe(0);
  });
});

describe('an event stream closes', () => {
  it('when its session ends', async () => {
    const { address, user } = await startTwoServers();
    const stream = await openEventStream(address, user.headers);

    await user.post('/auth/logout');

    await expect.poll(() => stream.response.closed).toBe(true);
  });

  it('not when another session of its user ends', async () => {
    const { app, address, user, publishMatch } = await startTwoServers();
    const phoneStream = await openEventStream(address, user.headers);
    const tabletStream = await openEventStream(address, (await logInClient(app)).headers);

    await user.post('/auth/logout');
    await expect.poll(() => phoneStream.response.closed).toBe(true);

    await publishMatch();

    expect(await tabletStream.waitForEvents('match')).toHaveLength(1);
  });

  it('when its account is deleted', async () => {
    const { address, user } = await startTwoServers();
    const stream = await openEventStream(address, user.headers);

    await user.delete('/account');

    await expect.poll(() => stream.response.closed).toBe(true);
  });

  it('cleanly at shutdown', async () => {
    const { app, address } = await startApp();
    const stream = await openEventStream(address);

    await app.close();

    await expect.poll(() => stream.response.complete).toBe(true);
  });

  it('after the LISTEN connection was lost', async () => {
    const { address, pool } = await startApp();
    const stream = await openEventStream(address);

    await pool.query(
      `select pg_terminate_backend(pid)
         from pg_stat_activity
        where datname = current_database() and application_name = 'laneside-listener'`,
    );

    await expect.poll(() => stream.response.closed).toBe(true);
  });

  it('when its session opens a fifth', async () => {
    const { app, address } = await startApp();
    const { headers } = await signUpClient(app);
    const oldestStream = await openEventStream(address, headers);

    await Promise.all(Array.from({ length: 4 }, () => openEventStream(address, headers)));

    await expect.poll(() => oldestStream.response.closed).toBe(true);
  });
});

describe('the limit on open streams', () => {
  it('refuses one more', async () => {
    const { address } = await startApp({ environment: { MAX_EVENT_STREAMS: '1' } });
    await openEventStream(address);

    const refusedStream = await openEventStream(address);

    await expect.poll(refusedStream.getText).toContain('The limit of 1 open streams is reached');
  });

  it('accepts a stream after another has closed', async () => {
    const { address } = await startApp({ environment: { MAX_EVENT_STREAMS: '1' } });
    const firstStream = await openEventStream(address);

    firstStream.response.destroy();

    await expect.poll(async () => (await openEventStream(address)).response.statusCode).toBe(200);
  });

  it('applies to each client, also in a later window of the rate limit', async () => {
    const { address } = await startApp({ environment: { RATE_LIMIT_PER_MINUTE: '1' } });
    await openEventStream(address);
    vi.setSystemTime(Date.now() + 61_000);
    onTestFinished(() => void vi.useRealTimers());

    const refusedStream = await openEventStream(address);

    await expect.poll(refusedStream.getText).toContain('The limit of 1 open streams per client is reached');
  });
});
