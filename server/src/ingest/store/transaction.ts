import pLimit from 'p-limit';
import type { Pool } from 'pg';
import type { Queryable } from '../../db/pool.js';
import { publishMessage } from '../../db/pubSub.js';
import { withTransaction } from '../../db/transaction.js';

/**
 * A process's transactions wait here, not at the lock. There they would fill the pool, and those of a frozen process
 * would take the lock in turn, each until its idle timeout.
 */
const enqueueTransaction = pLimit(1);

async function lockContent(db: Queryable): Promise<void> {
  await db.query(`select pg_advisory_xact_lock(hashtext('laneside:content'))`);
}

/** PostgreSQL assigns a transaction id at the first write or row lock. */
async function hasWrittenRows(db: Queryable): Promise<boolean> {
  const { rows } = await db.query<{ hasTransactionId: boolean }>(
    'select pg_current_xact_id_if_assigned() is not null as "hasTransactionId"',
  );
  return rows[0]?.hasTransactionId === true;
}

/**
 * Runs `work` after every other content transaction, and publishes `content_changed` if it wrote a row.
 * `on conflict do update` locks a row even when it changes nothing, so upserts first remove equal rows with `except`.
 */
export async function withContentTransaction<Result>(
  pool: Pool,
  work: (db: Queryable) => Promise<Result>,
): Promise<Result> {
  return enqueueTransaction(() =>
    withTransaction(pool, async db => {
      await lockContent(db);
      const result = await work(db);
      if (await hasWrittenRows(db)) await publishMessage(db, 'content_changed');
      return result;
    }),
  );
}
