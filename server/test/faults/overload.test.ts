import pLimit from 'p-limit';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { publishMessage } from '../../src/db/pubSub.js';
import { countStatuses } from '../support/accounts.js';
import { openEventStream } from '../support/eventStream.js';
import { holdLocks, waitForBlockedBackends } from '../support/locks.js';
import { insertMatch } from '../support/rows.js';
import { createTestApp } from '../support/testApp.js';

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

function sendSearch(app, index: number, remoteAddress = '203.0.113.1') {
  return app.inject({ url: `/search?q=team${index}`, remoteAddress });
}

describe("a client's flood of distinct uncached requests", () => {
  /** Sends 60 searches, one at a time, within one second, under the default rate limit. */
  async function sendConcurrentSearches() {
    const { app } = await createTestApp({ environment: { RATE_LIMIT_PER_MINUTE: '6000' } });
    vi.setSystemTime(Date.now());
    onTestFinished(() => void vi.useRealTimers());
    const enqueue = pLimit(1);
    return { app, statusCounts: await countStatuses(60, index => enqueue(() => sendSearch(app, index))) };
  }

  it('is served while it comes one request at a time', async () => {
    const { statusCounts } = await sendConcurrentSearches();

    expect(statusCounts).toEqual({ 200: 60 });
  });

  it('gets one request at a time past 50 a second', async () => {
    const { app } = await sendConcurrentSearches();

    expect(await countStatuses(5, index => sendSearch(app, 60 + index))).toEqual({ 200: 1, 503: 4 });
  });

  it('is told when to retry', async () => {
    const { app } = await sendConcurrentSearches();

    const [, refusal] = await Promise.all([sendSearch(app, 60), sendSearch(app, 61)]);

    expect(refusal.headers['retry-after']).toBe('1');
  });

  it("does not affect another client's", async () => {
    const { app } = await sendConcurrentSearches();

    expect(await countStatuses(5, index => sendSearch(app, 60 + index, '203.0.113.2'))).toEqual({ 200: 5 });
  });

  it('does not affect its cached reads', async () => {
    const { app } = await sendConcurrentSearches();

    expect(await countStatuses(5, index => sendSearch(app, index))).toEqual({ 200: 5 });
  });

  it('is served again a second later', async () => {
    const { app } = await sendConcurrentSearches();

    vi.setSystemTime(Date.now() + 1001);

    expect(await countStatuses(5, index => sendSearch(app, 60 + index))).toEqual({ 200: 5 });
  });
});

it.each([
  ['its client has 50', 50, '6000'],
  ['the process has 256', 256, '1000000'],
])(
  'refuses an uncached request without waiting while %s in progress',
  async (_case, loadCount, rateLimit) => {
    const { app, pool } = await createTestApp({ environment: { RATE_LIMIT_PER_MINUTE: rateLimit } });
    const releaseClients = await exhaustPool(pool);
    const responses = Array.from({ length: loadCount + 1 }, async (_, index) => sendSearch(app, index));

    const firstResponse = await Promise.race(responses);
    releaseClients();
    await Promise.all(responses);

    expect(firstResponse.json().message).toBe('Too many uncached requests');
  },
);
