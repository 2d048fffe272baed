import type { Queryable } from '../db/pool.js';
import { withTransaction } from '../db/transaction.js';
import type { BaseDependencies } from '../baseDependencies.js';
import { insertDeliveries, tryLockFanOut } from './deliveries.js';
import {
  listOpenEvents,
  markEventDispatched,
  recordStartEvents,
  dequeueUserIdsToCheck,
} from './fanOutQueries.js';

const MAX_CHECKS_PER_TRANSACTION = 200;

/** Call it with every change that can make the user a recipient of a start alert that is already due. */
export async function requestStartAlertCheck(db: Queryable, userId: string): Promise<void> {
  await db.query('insert into start_alert_checks (user_id) values ($1)', [userId]);
}

/**
 * Fans out one due event, or else checks the users who changed what they follow. It is one transaction, so
 * the work of a killed process is redone by the next pass of any process. Returns false when idle.
 */
export async function fanOutNextEvent({
  pool,
  clock,
}: Pick<BaseDependencies, 'pool' | 'clock'>): Promise<boolean> {
  await recordStartEvents(pool, clock.now());

  return withTransaction(pool, async client => {
    if (!(await tryLockFanOut(client))) return false;
    const now = clock.now();
    const events = await listOpenEvents(client, now);

    const dueEvent = events.find(event => event.state !== event.dispatchedState);
    if (dueEvent) {
      await insertDeliveries(client, dueEvent, now);
      await markEventDispatched(client, dueEvent);
      return true;
    }

    const userIds = await dequeueUserIdsToCheck(client, MAX_CHECKS_PER_TRANSACTION);
    if (userIds.length === 0) return false;
    // With no event due, the open ones are all start alerts.
    for (const event of events) await insertDeliveries(client, event, now, userIds);
    return true;
  });
}
