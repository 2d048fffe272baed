import type { UserSession } from '../../accounts/sessions.js';
import type { Match } from '../../content/matches/schemas.js';
import type { RecordLoader } from '../../content/recordCache.js';
import type { Queryable } from '../../db/pool.js';
import { addMilliseconds, SECOND_MS } from '../../time.js';
import { listSessionEventKeys } from '../messages.js';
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

interface Announcements {
  matchIds: string[];
  hasFollowChange: boolean;
}

async function selectAnnouncements(
  db: Queryable,
  maxAgeSeconds: number,
  userId: string | undefined,
): Promise<Announcements> {
  const { rows } = await db.query<Announcements>({
    name: 'select-announcements',
    text: `select array(select match_id
                          from match_announcements
                         where announced_at > now() - make_interval(secs => $1)
                         order by announced_at
                         limit $3) as "matchIds",
                  exists (select
                            from follow_announcements
                           where user_id = $2
                             and announced_at > now() - make_interval(secs => $1)) as "hasFollowChange"`,
    values: [maxAgeSeconds, userId, MAX_MISSED_MATCH_COUNT + 1],
  });
  return rows[0] as Announcements;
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
  session: UserSession | null,
  missedSeconds: number,
  now: Date,
): Promise<string> {
  if (missedSeconds > MAX_MISSED_SECONDS) return formatEvent('resumed', { isComplete: false });

  const maxAgeSeconds = missedSeconds + MAX_RELAY_DELAY_SECONDS;
  const { matchIds, hasFollowChange } = await selectAnnouncements(db, maxAgeSeconds, session?.userId);
  if (matchIds.length > MAX_MISSED_MATCH_COUNT) return formatEvent('resumed', { isComplete: false });

  const since = addMilliseconds(now, -maxAgeSeconds * SECOND_MS);
  const eventKeys = session ? await listSessionEventKeys(db, session.sessionId, now, since) : [];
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
