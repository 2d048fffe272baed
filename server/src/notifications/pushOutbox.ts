import { selectValue, type Queryable } from '../db/pool.js';
import { withTransaction } from '../db/transaction.js';
import type { Dependencies } from '../dependencies.js';
import { findMessage } from './messages.js';
import type { PushDevice } from './pushDelivery.js';

interface QueuedBatch {
  id: string;
  eventKey: string;
  userIds: string[];
}

// Lists are selected as JSON, which parses with far less garbage than pg's arrays and rows.
function lockNextBatch(db: Queryable, now: Date): Promise<QueuedBatch | null> {
  return selectValue(
    db,
    `select json_build_object('id', id::text, 'eventKey', event_key, 'userIds', user_ids)
       from (select batch.id, event.event_key, batch.user_ids
               from push_batches batch
               join notification_events event on event.id = batch.event_id
              where batch.next_attempt_at <= $1
              order by event.type <> 'match-start', batch.id
              limit 1
                for update of batch skip locked) next_batch`,
    [now],
  );
}

async function listBatchDevices(db: Queryable, batchId: string): Promise<PushDevice[]> {
  const devices = await selectValue<PushDevice[]>(
    db,
    `select json_agg(device)
       from (select user_id as "userId", channel_id as "channelId", platform
               from device_registrations
              where user_id = any((select user_ids from push_batches where id = $1)::uuid[])) device`,
    [batchId],
  );
  return devices ?? [];
}

/** The delay doubles from one second to about four minutes. */
async function postponeBatch(db: Queryable, batchId: string, now: Date): Promise<void> {
  await db.query(
    `update push_batches
        set attempt_count = attempt_count + 1,
            next_attempt_at = $2::timestamptz + make_interval(secs => 2 ^ least(attempt_count, 8))
      where id = $1`,
    [batchId, now],
  );
}

/** Hands one queued batch to the delivery adapter, or drops it if its event is not current. Returns false when idle. */
export function pushNextBatch({ pool, clock, logger, pushDelivery }: Dependencies): Promise<boolean> {
  return withTransaction(pool, async client => {
    const batch = await lockNextBatch(client, clock.now());
    if (!batch) return false;

    const message = await findMessage(client, batch.eventKey, clock.now());
    if (message) {
      const devices = await listBatchDevices(client, batch.id);
      await client.query('savepoint before_send');
      try {
        await pushDelivery.send({ message, userIds: batch.userIds, devices }, client);
      } catch (error) {
        logger.error({ err: error, eventKey: batch.eventKey }, 'Push delivery failed');
        await client.query('rollback to savepoint before_send');
        await postponeBatch(client, batch.id, clock.now());
        return true;
      }
    }
    await client.query('delete from push_batches where id = $1', [batch.id]);
    return true;
  });
}
