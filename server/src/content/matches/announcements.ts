import { chunk } from 'es-toolkit';
import type { Queryable } from '../../db/pool.js';
import { publishMessage } from '../../db/pubSub.js';

/** Keeps a message under the size limit of a NOTIFY payload. */
const MATCH_IDS_PER_MESSAGE = 200;

/** Notifies every open app, on commit, that the matches changed or were deleted. `matchIds` are distinct. */
export async function announceMatches(
  db: Queryable,
  topic: 'match_changed' | 'match_deleted',
  matchIds: string[],
): Promise<void> {
  for (const messageIds of chunk(matchIds, MATCH_IDS_PER_MESSAGE)) {
    await db.query(
      `insert into match_announcements (match_id)
       select unnest($1::text[])
           on conflict (match_id) do update
          set announced_at = excluded.announced_at`,
      [messageIds],
    );
    await publishMessage(db, topic, JSON.stringify(messageIds));
  }
}
