import type { Queryable } from '../db/pool.js';
import type { OpenEvent } from './fanOutQueries.js';

const PUSH_BATCH_SIZE = 1000;

/** One transaction at a time inserts deliveries. The lock ends with the transaction. */
export async function tryLockFanOut(db: Queryable): Promise<boolean> {
  const { rows } = await db.query<{ isLocked: boolean }>(
    `select pg_try_advisory_xact_lock(hashtext('laneside.fan-out')) as "isLocked"`,
  );
  return rows[0]?.isLocked === true;
}

/** Waits for the fan-out in progress, and blocks the next one until the transaction ends. */
async function blockFanOut(db: Queryable): Promise<void> {
  await db.query(`select pg_advisory_xact_lock_shared(hashtext('laneside.fan-out'))`);
}

/**
 * Inserts a delivery for each recipient who is due and has none, and queues the new ones in push batches.
 * Needs the fan-out lock. `userIds` narrows the recipients to those users.
 */
export async function insertDeliveries(
  db: Queryable,
  event: OpenEvent,
  now: Date,
  userIds: string[] | null = null,
): Promise<void> {
  const { rowCount: batchCount } = await db.query(
    `with inserted as (
       insert into notification_deliveries (event_id, user_id, delivered_at)
       select $1, user_id, $2
         from list_event_recipients($3, $4)
        where lead_min >= $5 and ($6::uuid[] is null or user_id = any($6))
        group by user_id
        order by user_id
           on conflict do nothing
       returning user_id
     ), numbered as (
       select user_id, (row_number() over () - 1) / $7 as batch_index
         from inserted
     )
     insert into push_batches (event_id, user_ids)
     select $1, array_agg(user_id)
       from numbered
      group by batch_index`,
    [event.id, now, event.type, event.subjectId, event.dueLeadMin, userIds, PUSH_BATCH_SIZE],
  );
  // Statements that were prepared while the table was small scan all of it. New statistics make them plan again at
  // this commit, where autovacuum would take up to a minute.
  if (Number(batchCount) > 1) await db.query('analyze (skip_locked) notification_deliveries');
}

/** Call it first in the transaction that deletes the user. */
export async function deleteUserDeliveries(db: Queryable, userId: string): Promise<void> {
  await blockFanOut(db);
  // The only index starts with event_id, so naming the events avoids a scan of every delivery.
  await db.query(
    `delete from notification_deliveries
      where user_id = $1 and event_id = any(array(select id from notification_events))`,
    [userId],
  );
  await db.query(
    `update push_batches
        set user_ids = array_remove(user_ids, $1)
      where $1 = any(user_ids)`,
    [userId],
  );
}

/** Deletes the expired events that are seven days old, with their deliveries. */
export async function deleteOldEvents(db: Queryable, now: Date): Promise<void> {
  await db.query(
    `with deleted as (
       delete from notification_events
        where expires_at <= $1 and created_at <= $1::timestamptz - interval '7 days'
       returning id
     )
     delete from notification_deliveries
      where event_id = any(array(select id from deleted))`,
    [now],
  );
}
