import { describe, expect, it, onTestFinished } from 'vitest';
import { withTransaction } from '../../src/db/transaction.js';
import { withContentTransaction } from '../../src/ingest/store/transaction.js';
import { tryLockFanOut } from '../../src/notifications/deliveries.js';
import { signUpClient } from '../support/accounts.js';
import { holdLocks, waitForBlockedBackends } from '../support/locks.js';
import { startTcpProxy } from '../support/tcpProxy.js';
import { createTestApp, createTestDatabase, createTestDependencies } from '../support/testApp.js';

describe('when the database freezes', () => {
  async function createProxiedApp() {
    const proxy = await startTcpProxy((await createTestDatabase()).url);
    const context = await createTestApp({ environment: { DATABASE_URL: proxy.url } });
    onTestFinished(proxy.interrupt);
    return { ...context, proxy };
  }

  it.each(['/health', '/leagues'])('%s gets 503 on an open connection', async url => {
    const { app, pool, proxy } = await createProxiedApp();
    await pool.query('select');
    proxy.freeze();

    expect((await app.inject(url)).statusCode).toBe(503);
  });

  it('a request that needs a new connection gets 503', async () => {
    const { app, proxy } = await createProxiedApp();
    proxy.freeze();

    expect((await app.inject('/health')).statusCode).toBe(503);
  });

  it('a transaction releases its connection', async () => {
    const { pool, proxy } = await createProxiedApp();

    const transaction = withTransaction(pool, client => {
      proxy.freeze();
      return client.query('select');
    });

    await expect(transaction).rejects.toThrow('Query read timeout');
    expect(pool.totalCount).toBe(0);
  });
});

describe('when another process is frozen in a fan-out', () => {
  /** To PostgreSQL, a frozen process is a transaction that sends nothing more. */
  async function createAppWithFrozenFanOut() {
    const context = await createTestApp();
    const user = await signUpClient(context.app);
    const client = await context.dependencies.jobPool.connect();
    onTestFinished(() => client.release(true));
    await client.query('begin');
    await tryLockFanOut(client);
    return { ...context, user };
  }

  it('an account deletion gets 503 instead of waiting', async () => {
    const { user } = await createAppWithFrozenFanOut();

    expect((await user.delete('/account')).statusCode).toBe(503);
  });

  it('an account deletion succeeds once PostgreSQL has ended the transaction', async () => {
    const { user } = await createAppWithFrozenFanOut();

    await expect.poll(async () => (await user.delete('/account')).statusCode).toBe(204);
  });

  it('/health counts the stalled connection', async () => {
    const { app } = await createAppWithFrozenFanOut();

    await expect.poll(async () => (await app.inject('/health')).json().stalledConnectionCount).toBe(1);
  });
});

it('keeps one transaction of a process at the content lock, so that a freeze costs one timeout', async () => {
  const { pool, databaseUrl, dependencies } = await createTestDependencies();
  const releaseLock = await holdLocks(
    databaseUrl,
    `select pg_advisory_xact_lock(hashtext('laneside:content'))`,
  );

  const transactions = [1, 2, 3].map(() => withContentTransaction(dependencies.jobPool, async () => {}));
  await waitForBlockedBackends(pool, 1);
  await releaseLock();
  await Promise.all(transactions);

  expect(dependencies.jobPool.totalCount).toBe(1);
});
