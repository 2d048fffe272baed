import type { Queryable } from '../db/pool.js';
import { getNotificationPrefs } from '../follows/preferences/queries.js';
import type { ScheduledAlert } from './schemas.js';

/** Android keeps at most 50 pending notifications, and iOS 64. */
const MAX_SCHEDULED_ALERT_COUNT = 40;

/** Lists the user's nearest start alerts that are neither due nor delivered. */
export async function listScheduledAlerts(
  db: Queryable,
  userId: string,
  now: Date,
): Promise<ScheduledAlert[]> {
  const { enabled, matchStart, matchStartLeadMin } = await getNotificationPrefs(db, userId);
  if (!enabled || !matchStart) return [];

  const { rows } = await db.query<ScheduledAlert>({
    name: 'list-scheduled-alerts',
    text: `select 'match-start:' || matches.id as "eventKey",
                  format_timestamp(matches.start_time - $3::interval) as "fireAt",
                  build_match_json(matches) as match
             from matches
             left join notification_events event on event.event_key = 'match-start:' || matches.id
            where matches.id in (select match_id
                                   from match_followers
                                  where user_id = $1 and status = 'scheduled' and start_time > $2::timestamptz + $3::interval)
              and not exists (select from notification_deliveries where event_id = event.id and user_id = $1)
            order by matches.start_time, matches.id
            limit $4`,
    values: [userId, now, `${matchStartLeadMin} minutes`, MAX_SCHEDULED_ALERT_COUNT],
  });
  return rows;
}
