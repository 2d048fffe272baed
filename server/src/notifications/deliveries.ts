import type { Queryable } from '../db/pool.js';
import { buildCurrentEventsSql } from './currentEvents.js';
import { RECIPIENTS_SQL } from './recipients.js';

const FAN_OUT_LOCK = "hashtext('laneside.fan-out')";
const PUSH_BATCH_SIZE = 1000;

/** One transaction at a time inserts deliveries. The lock ends with the transaction or its process. */
export async function tryLockFanOut(db: Queryable): Promise<boolean> {
  const { rows } = await db.query<{ isLocked: boolean }>(
    `select pg_try_advisory_xact_lock(${FAN_OUT_LOCK}) as "isLocked"`,
  );
  return rows[0]?.isLocked === true;
}

/** Waits for the fan-out in progress, and holds off the next one until the transaction ends. */
async function blockFanOut(db: Queryable): Promise<void> {
  await db.query(`select pg_advisory_xact_lock_shared(${FAN_OUT_LOCK})`);
}

/** SQL: whether the user with the id expression `userId` has been notified of the row named `event`. */
export function buildDeliveredCondition(userId: string): string {
  return `exists (select from notification_deliveries where event_id = event.id and user_id = ${userId})`;
}

/**
 * Inserts a delivery for each recipient who is due and has none, and queues them in push batches.
 * Needs the fan-out lock. `userId` narrows the recipients to one user.
 */
export async function insertDeliveries(
  db: Queryable,
  eventIds: string[],
  now: Date,
  userId: string | null = null,
): Promise<void> {
  await db.query(
    `with delivery as (
       insert into notification_deliveries (event_id, user_id, delivered_at)
       select event.id, recipient.user_id, $2
         from (${buildCurrentEventsSql('$2::timestamptz')}) event
        cross join lateral (${RECIPIENTS_SQL}) recipient
        where event.id = any($1)
          and ($3::uuid is null or recipient.user_id = $3)
          and recipient.lead_min >= event.due_lead_min
          and not ${buildDeliveredCondition('recipient.user_id')}
       returning event_id, user_id
     )
     insert into push_batches (event_id, user_ids)
     select event_id, array_agg(user_id)
       from (select *, (row_number() over () - 1) / ${PUSH_BATCH_SIZE} as batch_index from delivery) numbered
      group by event_id, batch_index`,
    [eventIds, now, userId],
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
