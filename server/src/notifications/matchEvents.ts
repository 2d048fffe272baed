import type { Queryable } from '../db/pool.js';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '../time.js';
import { findLatestEvent, updateAnnouncedStartTime, upsertEvent } from './eventQueries.js';
import { generateEventKey, MAX_EVENT_AGE_MS, MESSAGE_LIFETIME_MS } from './events.js';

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

export const START_ALERT_LIFETIME_MINUTES = 30;
const START_ALERT_LIFETIME_MS = START_ALERT_LIFETIME_MINUTES * MINUTE_MS;
/** A start that moves by no more than this is not announced again. */
const MAX_START_DRIFT_MS = 2 * HOUR_MS;

function hasJustBegun({ previous, current }: MatchChange, now: Date): boolean {
  const hadBegun = previous.status === 'live' || previous.status === 'completed';
  if (hadBegun || current.status !== 'live') return false;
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
    const isStarting = hasBegun || current.status === 'scheduled';
    if (isStarting && isRescheduled(change, announcedStartTime, now)) {
      // Another time was announced, so a new key notifies the recipients again.
      await upsertEvent(db, { ...event, eventKey: generateEventKey(event.type, current.id) }, now);
      return;
    }
    // Several small moves are measured from the announced time.
    await updateAnnouncedStartTime(db, latest.id, announcedStartTime);
  }
  if (hasBegun) {
    // The same key notifies only the users who have had no alert.
    await upsertEvent(db, { ...event, eventKey: latest?.eventKey ?? `match-start:${current.id}` }, now);
  }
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
    // Another winner was announced, so a new key notifies the recipients again.
    const eventKey = generateEventKey(event.type, current.id);
    await upsertEvent(db, { ...event, eventKey, isCorrection: true }, now);
  } else if (hasWinnerChanged || hasJustEnded) {
    const eventKey = latest?.eventKey ?? `match-result:${current.id}`;
    await upsertEvent(db, { ...event, eventKey }, now);
  }
}

async function recordCancellation(
  db: Queryable,
  { previous, current }: MatchChange,
  now: Date,
): Promise<void> {
  if (previous.status === 'cancelled') return;
  const event = {
    eventKey: `match-cancelled:${current.id}`,
    type: 'match-cancelled' as const,
    subjectId: current.id,
    expiresAt: addMilliseconds(now, MESSAGE_LIFETIME_MS),
  };
  await upsertEvent(db, event, now);
}

/** `previous` is null for a match that is stored for the first time, which records no event. */
export async function recordMatchEvents(
  db: Queryable,
  changes: { previous: MatchState | null; current: MatchState }[],
  now: Date,
): Promise<void> {
  for (const { previous, current } of changes) {
    if (previous === null) continue;
    const change = { previous, current };
    if (current.status === 'completed') await recordResult(db, change, now);
    else if (current.status === 'cancelled') await recordCancellation(db, change, now);
    else await recordStart(db, change, now);
  }
}
