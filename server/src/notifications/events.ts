import { randomUUID } from 'node:crypto';
import type { Queryable } from '../db/pool.js';
import { addMilliseconds, HOUR_MS } from '../time.js';
import { deletePendingTransfer, upsertEvent } from './eventQueries.js';

interface Transfer {
  playerId: string;
  /** Null stands for no team. */
  teamId: string | null;
  previousTeamId: string | null;
}

/** An older change, as after a backfill or an outage, records no event. */
export const MAX_EVENT_AGE_MS = 6 * HOUR_MS;
export const MESSAGE_LIFETIME_MS = 48 * HOUR_MS;
/** The provider can list a roster as empty for a while, so a release waits for further hourly reads. */
const RELEASE_DELAY_MS = 3 * HOUR_MS;

/** A phone shows each key once, so an event that replaces an announced one needs a key that was never used. */
export function generateEventKey(type: string, subjectId: string): string {
  return `${type}:${subjectId}:${randomUUID()}`;
}

/** `newsIds` are the items read for the first time. */
export async function recordNewsEvents(db: Queryable, newsIds: string[], now: Date): Promise<void> {
  await db.query(
    `insert into notification_events (event_key, type, subject_id, created_at, expires_at)
     select 'news:' || id, 'news', id, $2, $3
       from news
      where id = any($1) and category <> 'result' and published_at > $4
         on conflict (event_key) do nothing`,
    [newsIds, now, addMilliseconds(now, MESSAGE_LIFETIME_MS), addMilliseconds(now, -MAX_EVENT_AGE_MS)],
  );
}

/** A move that follows an unannounced one merges with it, so a return to the same team records no event. */
export async function recordTransferEvents(db: Queryable, transfers: Transfer[], now: Date): Promise<void> {
  for (const transfer of transfers) {
    const { playerId, teamId } = transfer;
    const { previousTeamId } = (await deletePendingTransfer(db, playerId)) ?? transfer;
    if (teamId === previousTeamId) continue;

    const dueAt = teamId === null ? addMilliseconds(now, RELEASE_DELAY_MS) : now;
    const event = {
      eventKey: generateEventKey('player-team', playerId),
      type: 'player-team' as const,
      subjectId: playerId,
      teamId,
      previousTeamId,
      dueAt,
      expiresAt: addMilliseconds(dueAt, MESSAGE_LIFETIME_MS),
    };
    await upsertEvent(db, event, now);
  }
}
