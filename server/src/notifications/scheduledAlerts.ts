import { buildMatchJson } from '../content/contentJson.js';
import type { Queryable } from '../db/pool.js';
import { RECIPIENTS_SQL } from './recipients.js';
import type { ScheduledAlert } from './schemas.js';

/** Android keeps at most 50 pending notifications, and iOS 64. */
const MAX_SCHEDULED_ALERT_COUNT = 40;

/** Lists the user's nearest start alerts that are neither due nor delivered. */
export async function listScheduledAlerts(
  db: Queryable,
  userId: string,
  now: Date,
): Promise<ScheduledAlert[]> {
  const { rows } = await db.query<Omit<ScheduledAlert, 'fireAt'> & { fireAt: Date }>({
    name: 'list-scheduled-alerts',
    text: `select event.event_key as "eventKey", alert.fire_at as "fireAt", ${buildMatchJson('upcoming')} as match
             from matches upcoming,
                  lateral (select 'match-start' as type, upcoming.id as subject_id,
                                  'match-start:' || upcoming.id as event_key) event,
                  lateral (select upcoming.start_time - make_interval(mins => recipient.lead_min) as fire_at
                             from (${RECIPIENTS_SQL}) recipient
                            where recipient.user_id = $1
                            limit 1) alert
            where upcoming.status = 'scheduled' and upcoming.start_time > $2
              and alert.fire_at > $2
              and not exists (select
                                from notification_deliveries
                               where user_id = $1
                                 and event_id = (select id from notification_events where event_key = event.event_key))
            order by upcoming.start_time, upcoming.id
            limit ${MAX_SCHEDULED_ALERT_COUNT}`,
    values: [userId, now],
  });
  return rows.map(row => ({ ...row, fireAt: row.fireAt.toISOString() }));
}
