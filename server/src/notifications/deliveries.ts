import { selectValue, type Queryable } from '../db/pool.js';
import { buildCurrentEventsSql } from './currentEvents.js';
import { RECIPIENTS_SQL } from './recipients.js';

const FAN_OUT_LOCK = "hashtext('laneside.fan-out')";
const PUSH_BATCH_SIZE = 1000;

/** One transaction at a time inserts deliveries. The lock ends with the transaction or its process. */
export async function tryLockFanOut(db: Queryable): Promise<boolean> {
  return (await selectValue<boolean>(db, `select pg_try_advisory_xact_lock(${FAN_OUT_LOCK})`)) === true;
}

/** Waits for the fan-out in progress, and blocks the next one until the transaction ends. */
async function blockFanOut(db: Queryable): Promise<void> {
  await db.query(`select pg_advisory_xact_lock_shared(${FAN_OUT_LOCK})`);
}

/**
 * Inserts a delivery for each recipient who is due and has none, and queues them in push batches.
 * Needs the fan-out lock. `userIds` narrows the recipients to those users.
 */
export async function insertDeliveries(
  db: Queryable,
  eventId: string,
  now: Date,
  userIds: string[] | null = null,
): Promise<void> {
  // The planner has no statistics for a new event, so an anti-join can get a quadratic plan; `except` cannot.
  // One in-memory sort serves both `except` and the key order, which makes the insert about twice as fast.
  await db.query("set local enable_hashagg = off; set local work_mem = '32MB'");
  await db.query(
    `with event as materialized (
       select * from (${buildCurrentEventsSql('$2::timestamptz')}) current_event where id = $1
     ), pending as materialized (
       select array(
                select recipient.user_id
                  from event
                 cross join lateral (${RECIPIENTS_SQL}) recipient
                 where recipient.lead_min >= event.due_lead_min
                   and ($3::uuid[] is null or recipient.user_id = any($3))
                except
                select user_id
                  from notification_deliveries
                 where event_id = $1 and ($3 is null or user_id = any($3))
                 order by 1
              ) as user_ids
     ), delivery as (
       insert into notification_deliveries (event_id, user_id, delivered_at)
       select $1, unnest(user_ids), $2 from pending
     )
     insert into push_batches (event_id, user_ids)
     select $1, user_ids[first_index : first_index + $4 - 1]
       from pending, generate_series(1, cardinality(user_ids), $4) as first_index`,
    [eventId, now, userIds, PUSH_BATCH_SIZE],
  );
}

/** Call it first in the transaction that deletes the user. */
export async function deleteUserDeliveries(db: Queryable, userId: string): Promise<void> {
  await blockFanOut(db);
  await db.query(
    `delete from notification_deliveries
      where user_id = $1 and event_id = any(array(select id from notification_events))`,
    [userId],
  );
  await db.query('update push_batches set user_ids = array_remove(user_ids, $1) where $1 = any(user_ids)', [
    userId,
  ]);
}

/** Deletes the expired events that are seven days old, with their deliveries. */
export async function deleteOldEvents(db: Queryable, now: Date): Promise<void> {
  await db.query(
    `with event as (
       delete from notification_events
        where expires_at <= $1 and created_at <= $1::timestamptz - interval '7 days'
       returning id
     )
     delete from notification_deliveries
      where event_id = any(array(select id from event))`,
    [now],
  );
}
