import { randomUUID } from 'node:crypto';
import type { Queryable } from '../db/pool.js';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '../time.js';
import {
  deletePendingTransfer,
  findLatestEvent,
  updateAnnouncedStartTime,
  upsertEvent,
} from './eventQueries.js';

interface MatchState {
  id: string;
  status: 'scheduled' | 'live' | 'completed' | 'postponed' | 'cancelled';
  startTime: Date;
  endedAt: Date | null;
  teamAId: string | null;
  teamBId: string | null;
  scoreA: number;
  scoreB: number;
}

interface MatchChange {
  previous: MatchState;
  current: MatchState;
}

interface Transfer {
  playerId: string;
  /** Null stands for no team. */
  teamId: string | null;
  previousTeamId: string | null;
}

/** An older change, as after a backfill or an outage, records no event. */
const MAX_EVENT_AGE_MS = 6 * HOUR_MS;
const MESSAGE_LIFETIME_MS = 48 * HOUR_MS;
export const START_ALERT_LIFETIME_MINUTES = 30;
const START_ALERT_LIFETIME_MS = START_ALERT_LIFETIME_MINUTES * MINUTE_MS;
/** A start that moves by no more than this is not announced again. */
const MAX_START_DRIFT_MS = 2 * HOUR_MS;
/** The provider can list a roster as empty for a while, so a release waits for further hourly reads. */
const RELEASE_DELAY_MS = 3 * HOUR_MS;

/** A phone shows each key once, so an event that replaces an announced one needs a key that was never used. */
function generateEventKey(type: string, subjectId: string): string {
  return `${type}:${subjectId}:${randomUUID()}`;
}

function hasJustBegun({ previous, current }: MatchChange, now: Date): boolean {
  if (current.status !== 'live' || previous.status === 'live' || previous.status === 'completed')
    return false;
  if (previous.status === 'postponed') return true;
  // A series can begin hours after its start time; while no game is won, it has only just begun.
  const maxDelayMs = current.scoreA + current.scoreB === 0 ? MAX_EVENT_AGE_MS : START_ALERT_LIFETIME_MS;
  return addMilliseconds(current.startTime, maxDelayMs) > now;
}

function isRescheduled({ previous, current }: MatchChange, announcedStartTime: Date, now: Date): boolean {
  const driftMs = Math.abs(current.startTime.getTime() - announcedStartTime.getTime());
  if (previous.status !== 'postponed') return driftMs > MAX_START_DRIFT_MS;
  // The provider can take a postponed match live without giving it a new start time.
  const isLiveLate =
    current.status === 'live' && now > addMilliseconds(announcedStartTime, MAX_START_DRIFT_MS);
  return driftMs > 0 || isLiveLate;
}

/** Records a start that the fan-out cannot derive from the schedule: going live, or a new time after an alert. */
async function recordStart(db: Queryable, change: MatchChange, now: Date): Promise<void> {
  const { previous, current } = change;
  const latest = await findLatestEvent(db, 'match-start', current.id);
  const hasBegun = hasJustBegun(change, now);
  const event = {
    type: 'match-start' as const,
    subjectId: current.id,
    expiresAt: addMilliseconds(hasBegun ? now : current.startTime, START_ALERT_LIFETIME_MS),
  };

  if (latest?.hasDeliveries) {
    const announcedStartTime = latest.announcedStartTime ?? previous.startTime;
    if ((hasBegun || current.status === 'scheduled') && isRescheduled(change, announcedStartTime, now)) {
      return upsertEvent(db, { ...event, eventKey: generateEventKey(event.type, current.id) }, now);
    }
    await updateAnnouncedStartTime(db, latest.id, announcedStartTime);
  }
  if (hasBegun)
    await upsertEvent(db, { ...event, eventKey: latest?.eventKey ?? `match-start:${current.id}` }, now);
}

function getWinnerId({ teamAId, teamBId, scoreA, scoreB }: MatchState): string | null {
  if (scoreA === scoreB) return null;
  return scoreA > scoreB ? teamAId : teamBId;
}

async function recordResult(db: Queryable, { previous, current }: MatchChange, now: Date): Promise<void> {
  const latest = await findLatestEvent(db, 'match-result', current.id);
  const event = {
    type: 'match-result' as const,
    subjectId: current.id,
    teamId: getWinnerId(current),
    expiresAt: addMilliseconds(now, MESSAGE_LIFETIME_MS),
  };
  const hasWinnerChanged = latest !== undefined && latest.teamId !== event.teamId;
  const hasJustEnded =
    previous.status !== 'completed' &&
    addMilliseconds(current.endedAt ?? current.startTime, MAX_EVENT_AGE_MS) > now;

  if (hasWinnerChanged && latest.hasDeliveries) {
    await upsertEvent(
      db,
      { ...event, eventKey: generateEventKey(event.type, current.id), isCorrection: true },
      now,
    );
  } else if (hasWinnerChanged || hasJustEnded) {
    await upsertEvent(db, { ...event, eventKey: latest?.eventKey ?? `match-result:${current.id}` }, now);
  }
}

function recordCancellation(db: Queryable, matchId: string, now: Date): Promise<void> {
  const expiresAt = addMilliseconds(now, MESSAGE_LIFETIME_MS);
  return upsertEvent(
    db,
    { eventKey: `match-cancelled:${matchId}`, type: 'match-cancelled', subjectId: matchId, expiresAt },
    now,
  );
}

/** `previous` is null for a match that is stored for the first time, which is no event. */
export async function recordMatchEvents(
  db: Queryable,
  changes: { previous: MatchState | null; current: MatchState }[],
  now: Date,
): Promise<void> {
  for (const { previous, current } of changes) {
    if (previous === null) continue;
    if (current.status === 'completed') await recordResult(db, { previous, current }, now);
    else if (current.status !== 'cancelled') await recordStart(db, { previous, current }, now);
    else if (previous.status !== 'cancelled') await recordCancellation(db, current.id, now);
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

/** A move that follows an unannounced one merges with it, so leaving and coming back is no move. */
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
