import type { Queryable } from '../db/pool.js';
import { withTransaction } from '../db/transaction.js';
import type { BaseDependencies } from '../baseDependencies.js';
import type { PushDelivery } from './pushDelivery.js';
import { computeRetryDelayMs } from '../jobs/backoff.js';
import { addMilliseconds, MINUTE_MS, SECOND_MS } from '../time.js';
import { listUserDevices } from './devices/queries.js';
import { findMessage } from './messages.js';

const PUSH_BACKOFF = { firstDelayMs: SECOND_MS, maxDelayMs: 4 * MINUTE_MS };

interface QueuedBatch {
  id: string;
  eventKey: string;
  userIds: string[];
  attemptCount: number;
}

/** Start alerts come first, because they are the ones with a deadline. */
async function lockNextBatch(db: Queryable, now: Date): Promise<QueuedBatch | undefined> {
  const { rows } = await db.query<QueuedBatch>(
    `select batch.id, event.event_key as "eventKey", batch.user_ids as "userIds",
            batch.attempt_count as "attemptCount"
       from push_batches batch
       join notification_events event on event.id = batch.event_id
      where batch.next_attempt_at <= $1
      order by event.type = 'match-start' desc, batch.id
      limit 1
        for update of batch skip locked`,
    [now],
  );
  return rows[0];
}

async function postponeBatch(db: Queryable, batch: QueuedBatch, now: Date): Promise<void> {
  await db.query(
    `update push_batches
        set attempt_count = attempt_count + 1, next_attempt_at = $2
      where id = $1`,
    [batch.id, addMilliseconds(now, computeRetryDelayMs(batch.attemptCount, PUSH_BACKOFF))],
  );
}

async function deleteBatch(db: Queryable, batchId: string): Promise<void> {
  await db.query('delete from push_batches where id = $1', [batchId]);
}

/** Hands one queued batch to the delivery adapter, or drops it if its event is not current. Returns false when idle. */
export function pushNextBatch({
  pool,
  clock,
  logger,
  pushDelivery,
}: BaseDependencies & { pushDelivery: PushDelivery }): Promise<boolean> {
  return withTransaction(pool, async client => {
    const batch = await lockNextBatch(client, clock.now());
    if (!batch) return false;

    const message = await findMessage(client, batch.eventKey, clock.now());
    if (message) {
      const devices = await listUserDevices(client, batch.userIds);
      await client.query('savepoint before_send');
      try {
        await pushDelivery.send({ message, userIds: batch.userIds, devices }, client);
      } catch (error) {
        logger.error({ err: error, eventKey: batch.eventKey }, 'Push delivery failed');
        await client.query('rollback to savepoint before_send');
        await postponeBatch(client, batch, clock.now());
        return true;
      }
    }
    await deleteBatch(client, batch.id);
    return true;
  });
}
