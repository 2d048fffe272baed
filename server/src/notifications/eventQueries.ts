import type { Queryable } from '../db/pool.js';
import type { PushMessage } from './schemas.js';

type EventType = PushMessage['type'];

interface NewEvent {
  eventKey: string;
  type: EventType;
  subjectId: string;
  expiresAt: Date;
  dueAt?: Date;
  /** The winner of a match, or the new team of a player. */
  teamId?: string | null;
  previousTeamId?: string | null;
  isCorrection?: boolean;
}

interface StoredEvent {
  id: string;
  eventKey: string;
  teamId: string | null;
  announcedStartTime: Date | null;
  hasDeliveries: boolean;
}

/** An event that recurs under its key keeps its row, and with it the record of who has been notified. */
export async function upsertEvent(db: Queryable, event: NewEvent, now: Date): Promise<void> {
  const { eventKey, type, subjectId, expiresAt, dueAt, teamId, previousTeamId, isCorrection = false } = event;
  await db.query(
    `insert into notification_events
            (event_key, type, subject_id, created_at, expires_at, due_at, team_id, previous_team_id, is_correction)
     values ($1, $2, $3, $4, $5, coalesce($6::timestamptz, '-infinity'), $7, $8, $9)
         on conflict (event_key) do update
        set expires_at = excluded.expires_at, team_id = excluded.team_id`,
    [eventKey, type, subjectId, now, expiresAt, dueAt, teamId, previousTeamId, isCorrection],
  );
}

export async function findLatestEvent(
  db: Queryable,
  type: EventType,
  subjectId: string,
): Promise<StoredEvent | undefined> {
  const { rows } = await db.query<StoredEvent>(
    `select id, event_key as "eventKey", team_id as "teamId", announced_start_time as "announcedStartTime",
            exists (select from notification_deliveries where event_id = latest_events.id) as "hasDeliveries"
       from latest_events
      where type = $1 and subject_id = $2`,
    [type, subjectId],
  );
  return rows[0];
}

export async function updateAnnouncedStartTime(
  db: Queryable,
  eventId: string,
  startTime: Date,
): Promise<void> {
  await db.query(
    `update notification_events
        set announced_start_time = $2
      where id = $1`,
    [eventId, startTime],
  );
}

/** Deletes the player's move that has not been fanned out, if there is one, and returns it. */
export async function deletePendingTransfer(
  db: Queryable,
  playerId: string,
): Promise<{ previousTeamId: string | null } | undefined> {
  const { rows } = await db.query<{ previousTeamId: string | null }>(
    `delete from notification_events
      where type = 'player-team' and subject_id = $1 and dispatched_state is null
     returning previous_team_id as "previousTeamId"`,
    [playerId],
  );
  return rows[0];
}
