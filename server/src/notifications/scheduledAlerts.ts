import type { Match } from '../content/matches/schemas.js';
import type { RecordLoader } from '../content/recordCache.js';
import type { Queryable } from '../db/pool.js';
import { getNotificationPrefs } from '../follows/preferences/queries.js';
import { addMilliseconds, MINUTE_MS } from '../time.js';
import type { ScheduledAlert } from './schemas.js';

/** Android keeps at most 50 pending notifications, and iOS 64. */
const MAX_SCHEDULED_ALERT_COUNT = 40;

interface UndeliveredStart {
  eventKey: string;
  matchId: string;
  startTime: Date;
  isPlayoff: boolean;
}

async function listUndeliveredStarts(
  db: Queryable,
  userId: string,
  after: Date,
): Promise<UndeliveredStart[]> {
  const { rows } = await db.query<UndeliveredStart>({
    name: 'list-undelivered-starts',
    text: `select distinct coalesce(event.event_key, 'match-start:' || match_id) as "eventKey",
                  match_id as "matchId", start_time as "startTime",
                  exists (select
                            from matches
                            join stages on stages.id = matches.stage_id
                           where matches.id = match_id and stages.kind = 'knockout') as "isPlayoff"
             from match_followers
             left join latest_events event on event.type = 'match-start' and event.subject_id = match_id
            where user_id = $1 and alert_level = 'all' and status = 'scheduled' and start_time > $2
              and not exists (select from notification_deliveries where event_id = event.id and user_id = $1)
            order by start_time, match_id
            limit $3`,
    values: [userId, after, MAX_SCHEDULED_ALERT_COUNT],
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
  const { enabled, matchStart, matchStartLeadMin } = await getNotificationPrefs(db, userId);
  if (!enabled || !matchStart) return [];

  const leadMs = matchStartLeadMin * MINUTE_MS;
  const starts = await listUndeliveredStarts(db, userId, addMilliseconds(now, leadMs));
  const matches = await loadMatches(starts.map(start => start.matchId));
  const matchesById = new Map(matches.map(match => [match.id, match]));
  return starts.flatMap(({ eventKey, matchId, startTime, isPlayoff }) => {
    const match = matchesById.get(matchId);
    return match
      ? [{ eventKey, fireAt: addMilliseconds(startTime, -leadMs).toISOString(), match, isPlayoff }]
      : [];
  });
}
