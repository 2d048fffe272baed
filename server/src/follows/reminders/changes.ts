import type { Queryable } from '../../db/pool.js';
import { acceptFollowChange } from '../followChanges.js';
import { deleteReminder, hasReminder, insertReminder } from './queries.js';
import type { ReminderChange, ReminderState } from './schemas.js';

/** Returns the stored state, which a later change may have decided. */
export async function addReminder(
  db: Queryable,
  userId: string,
  { matchId, changedAt }: ReminderChange,
  now: Date,
): Promise<ReminderState> {
  if (await acceptFollowChange(db, userId, { kind: 'match', targetId: matchId, changedAt }, now)) {
    await insertReminder(db, userId, matchId);
  }
  return { isSet: await hasReminder(db, userId, matchId) };
}

/** Returns the stored state, which a later change may have decided. */
export async function removeReminder(
  db: Queryable,
  userId: string,
  { matchId, changedAt }: ReminderChange,
  now: Date,
): Promise<ReminderState> {
  if (await acceptFollowChange(db, userId, { kind: 'match', targetId: matchId, changedAt }, now)) {
    await deleteReminder(db, userId, matchId);
  }
  return { isSet: await hasReminder(db, userId, matchId) };
}
