import { buildMatchJson, buildNewsJson, buildPlayerWithTeamJson } from '../content/contentJson.js';
import type { Queryable } from '../db/pool.js';
import type { PushMessage } from './schemas.js';
import { buildCurrentEventsSql } from './currentEvents.js';

const MAX_PENDING_MESSAGE_COUNT = 100;

interface MessageRow {
  eventKey: string;
  type: PushMessage['type'];
  createdAt: Date;
  expiresAt: Date;
  subject: object;
}

/** The subject is read when the message is, so a corrected score or start time is the one shown. */
const MESSAGES_SQL = `
  select event.event_key as "eventKey", event.type, event.created_at as "createdAt",
         event.expires_at as "expiresAt",
         case event.type
           when 'news' then (select json_build_object('news', ${buildNewsJson('item')})
                               from news item
                              where item.id = event.subject_id)
           when 'player-team' then (select json_build_object('player', ${buildPlayerWithTeamJson('item')})
                                      from players item
                                     where item.id = event.subject_id)
           else (select json_build_object('match', ${buildMatchJson('item')})
                   from matches item
                  where item.id = event.subject_id)
         end as subject
    from (${buildCurrentEventsSql('$1::timestamptz')}) event`;

function toMessage({ subject, createdAt, expiresAt, ...event }: MessageRow): PushMessage {
  const timestamps = { createdAt: createdAt.toISOString(), expiresAt: expiresAt.toISOString() };
  return { ...event, ...timestamps, ...subject } as PushMessage;
}

/** Returns undefined when the event has expired or is no longer true. */
export async function findMessage(
  db: Queryable,
  eventKey: string,
  now: Date,
): Promise<PushMessage | undefined> {
  const { rows } = await db.query<MessageRow>({
    name: 'find-message',
    text: `${MESSAGES_SQL} where event.event_key = $2`,
    values: [now, eventKey],
  });
  return rows.map(toMessage)[0];
}

/** Lists the latest messages delivered since the session began, oldest first. */
export async function listSessionMessages(
  db: Queryable,
  sessionId: string,
  now: Date,
): Promise<PushMessage[]> {
  const { rows } = await db.query<MessageRow>({
    name: 'list-session-messages',
    text: `${MESSAGES_SQL}
             join sessions on sessions.id = $2
             join notification_deliveries delivery
               on delivery.event_id = event.id and delivery.user_id = sessions.user_id
            where delivery.delivered_at >= sessions.created_at
            order by delivery.delivered_at desc, event.id desc
            limit ${MAX_PENDING_MESSAGE_COUNT}`,
    values: [now, sessionId],
  });
  return rows.map(toMessage).reverse();
}
