import type { BaseDependencies } from '../baseDependencies.js';
import { createRecordCache, type RecordLoader } from '../content/recordCache.js';
import type { Queryable } from '../db/pool.js';
import type { PushMessage } from './schemas.js';

const MAX_PENDING_MESSAGE_COUNT = 100;

/** Returns undefined when the event has expired or is no longer true. */
export async function findMessage(
  db: Queryable,
  eventKey: string,
  now: Date,
): Promise<PushMessage | undefined> {
  const { rows } = await db.query<{ message: PushMessage }>({
    name: 'find-message',
    text: `select build_message_json(event) as message
             from list_current_events($2) event
            where event.event_key = $1`,
    values: [eventKey, now],
  });
  return rows[0]?.message;
}

async function listMessagesByKeys(db: Queryable, eventKeys: string[]): Promise<PushMessage[]> {
  const { rows } = await db.query<{ message: PushMessage }>(
    `select message
       from notification_events event, build_message_json(event) as message
      where event_key = any ($1) and message is not null`,
    [eventKeys],
  );
  return rows.map(row => row.message);
}

export function createMessageCache(dependencies: BaseDependencies): RecordLoader<PushMessage> {
  return createRecordCache(
    dependencies,
    eventKeys => listMessagesByKeys(dependencies.pool, eventKeys),
    message => message.eventKey,
  );
}

/** Lists the latest current events that were delivered since the session began, oldest first. */
export async function listSessionEventKeys(db: Queryable, sessionId: string, now: Date): Promise<string[]> {
  const { rows } = await db.query<{ eventKey: string }>({
    name: 'list-session-event-keys',
    text: `select event.event_key as "eventKey"
             from list_current_events($2) event
             join notification_deliveries delivery on delivery.event_id = event.id
             join sessions on sessions.user_id = delivery.user_id
            where sessions.id = $1 and delivery.delivered_at >= sessions.created_at
            order by delivery.delivered_at desc, event.id desc
            limit $3`,
    values: [sessionId, now, MAX_PENDING_MESSAGE_COUNT],
  });
  return rows.map(row => row.eventKey).reverse();
}
