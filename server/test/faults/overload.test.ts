import { describe, expect, it, onTestFinished } from 'vitest';
import { publishMessage } from '../../src/db/pubSub.js';
import { countStatuses } from '../support/accounts.js';
import { openEventStream } from '../support/eventStream.js';
import { holdLocks, waitForBlockedBackends } from '../support/locks.js';
import { insertMatch } from '../support/rows.js';
import { createTestApp } from '../support/testApp.js';

const CLIENT_LOAD_LIMIT = 64;
const PROCESS_LOAD_LIMIT = 256;

/** An app with a live match and one open stream. */
async function startStreamingApp() {
  const context = await createTestApp();
  const { app, pool, dependencies } = context;
  await insertMatch(pool, { id: 'final', status: 'live', score_a: 1 });
  const stream = await openEventStream(await app.listen({ host: '127.0.0.1', port: 0 }));
  const publishScore = () => publishMessage(dependencies.jobPool, 'match_changed', '["final"]');
  return { ...context, stream, publishScore };
}

/** Takes every connection of the request pool until the returned function is called, or the test ends. */
async function exhaustPool(pool) {
  const clients = await Promise.all(Array.from({ length: pool.options.max }, () => pool.connect()));
  const releaseClients = () => clients.splice(0).forEach(client => client.release());
  onTestFinished(releaseClients);
  return releaseClients;
}

describe('a score reaches an open stream', () => {
  it('while requests hold every connection of their pool', async () => {
    const { pool, stream, publishScore } = await startStreamingApp();
    await exhaustPool(pool);

    await publishScore();

    expect(await stream.waitForEvents('match')).toMatchObject([{ id: 'final', scoreA: 1 }]);
  });

  it("after the relay's query has failed once", async () => {
    const { pool, databaseUrl, stream, publishScore } = await startStreamingApp();
    const releaseLocks = await holdLocks(databaseUrl, 'lock table matches');
    await publishScore();
    const [relayProcessId] = await waitForBlockedBackends(pool, 1);

    await pool.query('select pg_terminate_backend($1, 5000)', [relayProcessId]);
    await releaseLocks();

    expect(await stream.waitForEvents('match')).toMatchObject([{ id: 'final', scoreA: 1 }]);
  });
});

it('closes the streams when the relay keeps failing, so that phones reload', async () => {
  const { pool, stream, publishScore } = await startStreamingApp();
  await pool.query('drop table teams cascade');

  await publishScore();

  await expect.poll(() => stream.response.closed).toBe(true);
});

describe('distinct uncached requests', () => {
  /** Starts more searches than a limit allows while the pool is exhausted, and waits for the first refusal. */
  async function startFlood(requestCount: number, getAddress = (_index: number) => '203.0.113.1') {
    const { app, pool } = await createTestApp();
    const releaseClients = await exhaustPool(pool);
    const responses = Array.from({ length: requestCount }, async (_, index) =>
      app.inject({ url: `/search?q=team${index}`, remoteAddress: getAddress(index) }),
    );
    const firstResponse = await Promise.race(responses);
    function finishFlood() {
      releaseClients();
      return countStatuses(requestCount, index => responses[index]);
    }
    return { app, firstResponse, finishFlood };
  }

  it('are refused with the time to retry', async () => {
    const { firstResponse, finishFlood } = await startFlood(CLIENT_LOAD_LIMIT + 1);
    await finishFlood();

    expect(firstResponse).toMatchObject({ statusCode: 503, headers: { 'retry-after': '1' } });
  });

  it("are refused only past their client's limit", async () => {
    const { finishFlood } = await startFlood(CLIENT_LOAD_LIMIT + 1);

    expect(await finishFlood()).toEqual({ 200: CLIENT_LOAD_LIMIT, 503: 1 });
  });

  it("are refused past the process's limit, whatever their clients", async () => {
    const { firstResponse, finishFlood } = await startFlood(
      PROCESS_LOAD_LIMIT + 1,
      index => `203.0.113.${index % 10}`,
    );
    await finishFlood();

    expect(firstResponse.json().message).toBe('Too many uncached requests are in progress');
  });

  it("leave room for another client's", async () => {
    const { app, finishFlood } = await startFlood(CLIENT_LOAD_LIMIT + 1);

    const [response] = await Promise.all([
      app.inject({ url: '/leagues', remoteAddress: '203.0.113.2' }),
      finishFlood(),
    ]);

    expect(response.statusCode).toBe(200);
  });

  it('are served again after the flood', async () => {
    const { app, finishFlood } = await startFlood(CLIENT_LOAD_LIMIT + 1);
    await finishFlood();

    const response = await app.inject({ url: '/leagues', remoteAddress: '203.0.113.1' });

    expect(response.statusCode).toBe(200);
  });
});
