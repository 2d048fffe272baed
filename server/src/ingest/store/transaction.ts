import type { Pool } from 'pg';
import { publishMessage } from '../../db/pubSub.js';
import { selectValue, type Queryable } from '../../db/pool.js';
import { withTransaction } from '../../db/transaction.js';

/** Runs `work` after every other content transaction, and publishes `content_changed` if it wrote a row. */
export async function withContentTransaction<Result>(
  pool: Pool,
  work: (db: Queryable) => Promise<Result>,
): Promise<Result> {
  return withTransaction(pool, async db => {
    await db.query(`select pg_advisory_xact_lock(hashtext('laneside:content'))`);
    const result = await work(db);
    // PostgreSQL assigns a transaction id at the first write.
    const transactionId = await selectValue(db, 'select pg_current_xact_id_if_assigned()');
    if (transactionId !== null) await publishMessage(db, 'content_changed');
    return result;
  });
}
