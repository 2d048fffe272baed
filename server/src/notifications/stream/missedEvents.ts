import type { Match } from '../../content/matches/schemas.js';
import type { RecordLoader } from '../../content/recordCache.js';
import type { Queryable } from '../../db/pool.js';
import type { PushMessage } from '../schemas.js';
import { formatEvent } from './streamRegistry.js';

const MAX_MISSED_SECONDS = 300;
const MAX_MISSED_MATCH_COUNT = 50;
/** An event reaches the streams up to this long after its timestamp: its transaction commits, then the relay runs. */
const MAX_RELAY_DELAY_SECONDS = 90;

export interface EventRecords {
  loadMatches: RecordLoader<Match>;
  loadMessages: RecordLoader<PushMessage>;
}

interface RecentChanges {
  matchIds: string[];
  eventKeys: string[];
  hasFollowChange: boolean;
}

/** Announcements carry the database's time, and deliveries that of the server's clock, which is `now`. */
async function selectRecentChanges(
  db: Queryable,
  userId: string | undefined,
  maxAgeSeconds: number,
  now: Date,
): Promise<RecentChanges> {
  const { rows } = await db.query<{ changes: RecentChanges }>({
    name: 'select-recent-changes',
    text: `select json_build_object(
                    'matchIds', array(select match_id
                                        from match_announcements
                                       where announced_at > now() - max_age
                                       order by announced_at
                                       limit $4),
                    'eventKeys', array(select event_key
                                         from list_current_events($3) event
                                         join notification_deliveries on event_id = event.id
                                        where user_id = $1 and delivered_at > $3 - max_age
                                        order by delivered_at, event.id),
                    'hasFollowChange', exists (select
                                                 from follow_announcements
                                                where user_id = $1 and announced_at > now() - max_age)) as changes
             from make_interval(secs => $2) as max_age`,
    values: [userId, maxAgeSeconds, now, MAX_MISSED_MATCH_COUNT + 1],
  });
  return rows[0]?.changes as RecentChanges;
}

export async function deleteOldAnnouncements(db: Queryable): Promise<void> {
  await db.query('delete from follow_announcements where announced_at < now() - make_interval(secs => $1)', [
    MAX_MISSED_SECONDS + MAX_RELAY_DELAY_SECONDS,
  ]);
}

/**
 * The events of the last `missedSeconds`, then `resumed`. They cost a fraction of the requests that an app would
 * otherwise send. Past the limits there is only `resumed`, whose `isComplete` is false.
 */
export async function formatMissedEvents(
  db: Queryable,
  { loadMatches, loadMessages }: EventRecords,
  userId: string | undefined,
  missedSeconds: number,
  now: Date,
): Promise<string> {
  if (missedSeconds > MAX_MISSED_SECONDS) return formatEvent('resumed', { isComplete: false });

  const maxAgeSeconds = missedSeconds + MAX_RELAY_DELAY_SECONDS;
  const { matchIds, eventKeys, hasFollowChange } = await selectRecentChanges(db, userId, maxAgeSeconds, now);
  if (matchIds.length > MAX_MISSED_MATCH_COUNT) return formatEvent('resumed', { isComplete: false });

  const [matches, messages] = await Promise.all([loadMatches(matchIds), loadMessages(eventKeys)]);
  const deletedIds = matchIds.filter(id => !matches.some(match => match.id === id));
  return [
    ...matches.map(match => formatEvent('match', match)),
    ...deletedIds.map(id => formatEvent('match-deleted', { id })),
    ...messages.map(message => formatEvent('notification', message)),
    ...(hasFollowChange ? [formatEvent('follows-changed', {})] : []),
    formatEvent('resumed', { isComplete: true }),
  ].join('');
}
