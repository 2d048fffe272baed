import type { Queryable } from '../db/pool.js';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '../time.js';

interface MatchState {
  id: string;
  status: 'scheduled' | 'live' | 'completed' | 'postponed' | 'cancelled';
  startTime: Date;
  endedAt: Date | null;
}

interface MatchChange {
  /** Null for a match that is stored for the first time. */
  previous: MatchState | null;
  current: MatchState & { scoreA: number; scoreB: number };
}

type MatchEventType = 'match-start' | 'match-result' | 'match-cancelled';

/** An older change, as after a backfill or an outage, records no event. */
const MAX_EVENT_AGE_MS = 6 * HOUR_MS;
const MESSAGE_LIFETIME_MS = 48 * HOUR_MS;
export const START_ALERT_LIFETIME_MINUTES = 30;
const START_ALERT_LIFETIME_MS = START_ALERT_LIFETIME_MINUTES * MINUTE_MS;

function findEventType({ previous, current }: MatchChange, now: Date): MatchEventType | null {
  if (previous === null || previous.status === current.status) return null;
  switch (current.status) {
    case 'live': {
      // A series can begin hours after its start time; while no game is won, it has only just begun.
      const maxDelayMs = current.scoreA + current.scoreB === 0 ? MAX_EVENT_AGE_MS : START_ALERT_LIFETIME_MS;
      const isRecent = addMilliseconds(current.startTime, maxDelayMs) > now;
      return isRecent && previous.status !== 'completed' ? 'match-start' : null;
    }
    case 'completed': {
      const isRecent = addMilliseconds(current.endedAt ?? current.startTime, MAX_EVENT_AGE_MS) > now;
      return isRecent ? 'match-result' : null;
    }
    case 'cancelled':
      return 'match-cancelled';
    case 'scheduled':
    case 'postponed':
      return null;
  }
}

/** An event that recurs keeps its row, and with it the record of who has been notified. */
export async function recordMatchEvents(db: Queryable, changes: MatchChange[], now: Date): Promise<void> {
  for (const change of changes) {
    const type = findEventType(change, now);
    if (type === null) continue;
    const lifetimeMs = type === 'match-start' ? START_ALERT_LIFETIME_MS : MESSAGE_LIFETIME_MS;
    await db.query(
      `insert into notification_events (event_key, type, subject_id, created_at, expires_at)
       values ($1 || ':' || $2, $1, $2, $3, $4)
           on conflict (event_key) do update set expires_at = excluded.expires_at`,
      [type, change.current.id, now, addMilliseconds(now, lifetimeMs)],
    );
  }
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

/** `teamId` is null for a player who becomes a free agent; the event key then ends in "none". */
export async function recordTransferEvents(
  db: Queryable,
  transfers: { playerId: string; teamId: string | null }[],
  now: Date,
): Promise<void> {
  for (const { playerId, teamId } of transfers) {
    await db.query(
      `insert into notification_events (event_key, type, subject_id, team_id, created_at, expires_at)
       values ($1, 'player-team', $2, $3, $4, $5)
           on conflict (event_key) do nothing`,
      [
        `player-team:${playerId}:${teamId ?? 'none'}`,
        playerId,
        teamId,
        now,
        addMilliseconds(now, MESSAGE_LIFETIME_MS),
      ],
    );
  }
}
