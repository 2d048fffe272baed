import { attachMatches } from '../content/matches/attachMatches.js';
import type { Match } from '../content/matches/schemas.js';
import type { RecordLoader } from '../content/recordCache.js';
import type { Queryable } from '../db/pool.js';
import { DEFAULT_NOTIFICATION_PREFS } from '../follows/preferences/schemas.js';
import type { ScheduledAlert } from './schemas.js';

/** Android keeps at most 50 pending notifications, and iOS 64. */
const MAX_SCHEDULED_ALERT_COUNT = 40;

type AlertRow = Omit<ScheduledAlert, 'match'> & { matchId: string };

async function listAlertRows(db: Queryable, userId: string, now: Date): Promise<AlertRow[]> {
  const { rows } = await db.query<AlertRow>({
    name: 'list-alert-rows',
    text: `with settings as (
             select coalesce(enabled and match_start, true) as is_enabled,
                    make_interval(mins => coalesce(match_start_lead_min, $4::integer)) as lead_time
               from (select $1::uuid as user_id) viewer
               left join notification_prefs using (user_id)
           ), starts as (
             select distinct start_time, match_id
               from match_followers
              where user_id = $1 and alert_level = 'all' and status = 'scheduled' and start_time > $2)
           select coalesce(event.event_key, 'match-start:' || match_id) as "eventKey",
                  match_id as "matchId", format_timestamp(start_time - lead_time) as "fireAt",
                  (select stage_id in (select id from stages where kind = 'knockout')
                     from matches
                    where id = match_id) as "isPlayoff"
             from starts
             join settings on is_enabled and start_time - lead_time > $2
             left join latest_events event on event.type = 'match-start' and event.subject_id = match_id
            where event.id is null
               or not exists (select from notification_deliveries where event_id = event.id and user_id = $1)
            order by start_time, match_id
            limit $3`,
    values: [userId, now, MAX_SCHEDULED_ALERT_COUNT, DEFAULT_NOTIFICATION_PREFS.matchStartLeadMin],
  });
  return rows;
}

/** Lists the user's nearest start alerts that are neither due nor delivered. */
export async function listScheduledAlerts(
  db: Queryable,
  loadMatches: RecordLoader<Match>,
  userId: string,
  now: Date,
): Promise<ScheduledAlert[]> {
  return attachMatches(await listAlertRows(db, userId, now), loadMatches);
}
