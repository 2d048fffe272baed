import { selectValues, type Queryable } from '../db/pool.js';
import { withTransaction } from '../db/transaction.js';
import type { Dependencies } from '../dependencies.js';
import { buildCurrentEventsSql, buildStartWindowCondition } from './currentEvents.js';
import { insertDeliveries, tryLockFanOut } from './deliveries.js';
import { START_ALERT_LIFETIME_MINUTES } from './events.js';

const MAX_CHECKS_PER_TRANSACTION = 200;

interface CurrentEvent {
  id: string;
  state: string;
  dispatchedState: string | null;
}

/** Call it with every change that can make the user a recipient of a start alert that is already due. */
export async function requestStartAlertCheck(db: Queryable, userId: string): Promise<void> {
  await db.query('insert into start_alert_checks (user_id) values ($1)', [userId]);
}

/** Derives start events from the stored matches, so they always follow the latest start time. */
async function recordStartEvents(db: Queryable, now: Date): Promise<void> {
  await db.query(
    `insert into notification_events (event_key, type, subject_id, created_at, expires_at)
     select alert.event_key, 'match-start', matches.id, $1, alert.expires_at
       from matches,
            lateral (select 'match-start:' || id as event_key,
                            start_time + make_interval(mins => $2) as expires_at) alert
      where ${buildStartWindowCondition('matches', '$1::timestamptz')}
        and not exists (select
                          from notification_events stored
                         where stored.event_key = alert.event_key and stored.expires_at = alert.expires_at)
         on conflict (event_key) do update set expires_at = excluded.expires_at, dispatched_state = null`,
    [now, START_ALERT_LIFETIME_MINUTES],
  );
}

/** Start alerts come first, because they are the ones with a deadline. */
async function listOpenEvents(db: Queryable, now: Date): Promise<CurrentEvent[]> {
  const { rows } = await db.query<CurrentEvent>({
    name: 'list-open-events',
    text: `select id, state, dispatched_state as "dispatchedState"
             from (${buildCurrentEventsSql('$1::timestamptz')}) event
            where type = 'match-start' or dispatched_state is null
            order by type <> 'match-start', id`,
    values: [now],
  });
  return rows;
}

function takeUsersToCheck(db: Queryable): Promise<string[]> {
  return selectValues(
    db,
    `delete from start_alert_checks
      where id in (select id from start_alert_checks order by id limit $1)
     returning user_id`,
    [MAX_CHECKS_PER_TRANSACTION],
  );
}

async function fanOutEvent(db: Queryable, event: CurrentEvent, now: Date): Promise<void> {
  await insertDeliveries(db, event.id, now);
  await db.query('update notification_events set dispatched_state = $2 where id = $1', [
    event.id,
    event.state,
  ]);
}

/**
 * Fans out one due event, or else checks the users who changed what they follow. It is one transaction, so
 * the work of a killed process is redone by the next pass of any process. Returns false when idle.
 */
export async function fanOutNext({ pool, clock }: Pick<Dependencies, 'pool' | 'clock'>): Promise<boolean> {
  await recordStartEvents(pool, clock.now());

  return withTransaction(pool, async client => {
    if (!(await tryLockFanOut(client))) return false;
    const now = clock.now();
    const events = await listOpenEvents(client, now);

    const dueEvent = events.find(event => event.state !== event.dispatchedState);
    if (dueEvent) {
      await fanOutEvent(client, dueEvent, now);
      return true;
    }

    const userIds = await takeUsersToCheck(client);
    if (userIds.length === 0) return false;
    // With no event due, the open ones are all start alerts.
    for (const event of events) await insertDeliveries(client, event.id, now, userIds);
    return true;
  });
}
