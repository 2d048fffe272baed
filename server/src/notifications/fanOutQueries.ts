import type { Queryable } from '../db/pool.js';
import { START_ALERT_LIFETIME_MINUTES } from './matchEvents.js';
import type { PushMessage } from './schemas.js';

/** A current event that can still gain recipients: a start alert, or another that is not fanned out yet. */
export interface OpenEvent {
  id: string;
  type: PushMessage['type'];
  subjectId: string;
  /** The shortest lead time that has been reached, in minutes. It is 0 unless the match is yet to start. */
  dueLeadMin: number;
  /** What decides the recipients, besides their follows. The event is fanned out again when it changes. */
  state: string;
  dispatchedState: string | null;
}

/** Derives start events from the stored matches, so they always follow the latest start time. */
export async function recordStartEvents(db: Queryable, now: Date): Promise<void> {
  await db.query(
    `insert into notification_events (event_key, type, subject_id, created_at, expires_at)
     select coalesce(stored.event_key, 'match-start:' || matches.id), 'match-start', matches.id,
            $1, start_time + $2::interval
       from matches
       left join latest_events stored on stored.type = 'match-start' and stored.subject_id = matches.id
      where status = 'scheduled'
        and is_in_start_window(start_time, $1)
        and stored.expires_at is distinct from start_time + $2::interval
         on conflict (event_key) do update set expires_at = excluded.expires_at, dispatched_state = null`,
    [now, `${START_ALERT_LIFETIME_MINUTES} minutes`],
  );
}

/** Start alerts come first, because they are the ones with a deadline. */
export async function listOpenEvents(db: Queryable, now: Date): Promise<OpenEvent[]> {
  const { rows } = await db.query<OpenEvent>(
    `with open_events as (
       select event.*, matches.team_a_id, matches.team_b_id,
              case
                when matches.status is distinct from 'scheduled' or matches.start_time <= $1 then 0
                when matches.start_time <= $1 + interval '15 minutes' then 15
                else 60
              end as due_lead_min
         from list_current_events($1) event
         left join matches on event.type = 'match-start' and matches.id = event.subject_id
        where event.due_at <= $1 and (event.type = 'match-start' or event.dispatched_state is null)
     )
     select id, type, subject_id as "subjectId", due_lead_min as "dueLeadMin",
            concat_ws(' ', due_lead_min, team_a_id, team_b_id) as state, dispatched_state as "dispatchedState"
       from open_events
      order by type = 'match-start' desc, id`,
    [now],
  );
  return rows;
}

export async function markEventDispatched(db: Queryable, event: OpenEvent): Promise<void> {
  await db.query(
    `update notification_events
        set dispatched_state = $2
      where id = $1`,
    [event.id, event.state],
  );
}

/** Removes the oldest start alert checks, and returns their users. */
export async function dequeueUserIdsToCheck(db: Queryable, limit: number): Promise<string[]> {
  const { rows } = await db.query<{ userId: string }>(
    `delete from start_alert_checks
      where id in (select id from start_alert_checks order by id limit $1)
     returning user_id as "userId"`,
    [limit],
  );
  return rows.map(row => row.userId);
}
