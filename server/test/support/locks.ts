import pg from 'pg';
import { expect, onTestFinished } from 'vitest';
import type { Queryable } from '../../src/db/pool.js';

/** Holds the locks of `statement` until the returned function is called. */
export async function holdLocks(databaseUrl: string, statement: string) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query(`begin; ${statement}`);
  return () => client.query('rollback');
}

/** Returns the process ids of the backends that wait for a lock, once there are `count` of them. */
export async function waitForBlockedBackends(db: Queryable, count: number) {
  async function listProcessIds() {
    const { rows } = await db.query(
      `select pid from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
    );
    return rows.map(row => row.pid);
  }
  await expect.poll(listProcessIds).toHaveLength(count);
  return listProcessIds();
}
