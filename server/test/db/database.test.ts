import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { publishMessage } from '../../src/db/pubSub.js';
import { migrateDatabase } from '../../src/db/migrate.js';
import { withTransaction } from '../../src/db/transaction.js';
import { createTemporaryDatabase } from '../support/databases.js';
import { insertTeam } from '../support/rows.js';
import { createTestDependencies } from '../support/testApp.js';

describe('migrateDatabase', () => {
  it('applies each migration once', async () => {
    const database = await createTemporaryDatabase();
    onTestFinished(database.drop);

    await migrateDatabase(database.url);

    expect(await migrateDatabase(database.url)).toEqual([]);
  });

  it('refuses a database that is not UTF-8, and says how to create one', async () => {
    const database = await createTemporaryDatabase(`template template0 encoding 'SQL_ASCII' locale 'C'`);
    onTestFinished(database.drop);

    await expect(migrateDatabase(database.url)).rejects.toThrow(/"SQL_ASCII".*--encoding=UTF8/);
  });
});

describe('withTransaction', () => {
  it('rolls back and rethrows when the work fails', async () => {
    const { pool } = await createTestDependencies();

    const transaction = withTransaction(pool, async client => {
      await insertTeam(client);
      throw new Error('Work failed');
    });

    await expect(transaction).rejects.toThrow('Work failed');
    expect((await pool.query('select id from teams')).rows).toEqual([]);
  });

  it('leaves the pool usable when its connection is terminated', async () => {
    const { pool } = await createTestDependencies();

    const transaction = withTransaction(pool, client =>
      client.query('select pg_terminate_backend(pg_backend_pid())'),
    );

    await expect(transaction).rejects.toMatchObject({ code: '57P01' });
    expect((await pool.query('select')).rowCount).toBe(1);
  });
});

describe('pub/sub', () => {
  it("delivers only the committed messages of a listener's channel while it is subscribed", async () => {
    const { dependencies, pool } = await createTestDependencies();
    const payloads = [];
    dependencies.pubSub.subscribe('match', payload => payloads.push(payload));
    dependencies.pubSub.subscribe('match', () => payloads.push('unsubscribed'))();

    await pool.query(`begin; select pg_notify('laneside_changes', 'match:rolled back'); rollback`);
    await publishMessage(pool, 'match_changed', 'other channel');
    await publishMessage(pool, 'match', '{"id":"1"}');

    await expect.poll(() => payloads).toEqual(['{"id":"1"}']);
  });

  it('reconnects, reports it and delivers again after its connection is terminated', async () => {
    const { dependencies, pool } = await createTestDependencies();
    const listener = vi.fn();
    dependencies.pubSub.subscribe('match', listener);
    const reconnection = new Promise(resolve => dependencies.pubSub.onReconnect(resolve));

    await pool.query(
      `select pg_terminate_backend(pid)
         from pg_stat_activity
        where datname = current_database() and application_name = 'laneside-listener'`,
    );
    await reconnection;
    await publishMessage(pool, 'match', 'after');

    await expect.poll(() => listener).toHaveBeenCalledExactlyOnceWith('after');
  });
});
