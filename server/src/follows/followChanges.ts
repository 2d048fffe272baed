import type { Queryable } from '../db/pool.js';
import { createNotFoundError } from '../errors.js';

const TABLE_BY_KIND = { team: 'teams', league: 'leagues', player: 'players', match: 'matches' } as const;

/** A change to a favourite, or to the reminder of a match. */
interface FollowChange {
  kind: keyof typeof TABLE_BY_KIND;
  targetId: string;
  /** When the user made the change; defaults to now, and is clamped to now. */
  changedAt?: Date;
}

/**
 * Records the change as the target's latest and returns true, or returns false when a later one is stored.
 * Throws 404 for an unknown target. Call it under `withUserLock`.
 */
export async function acceptFollowChange(
  db: Queryable,
  userId: string,
  { kind, targetId, changedAt }: FollowChange,
  now: Date,
): Promise<boolean> {
  const target = await db.query(`select from ${TABLE_BY_KIND[kind]} where id = $1`, [targetId]);
  if (target.rowCount === 0) throw createNotFoundError(kind, targetId);

  const { rowCount } = await db.query(
    `insert into follow_changes (user_id, kind, target_id, changed_at)
     values ($1, $2, $3, least($4::timestamptz, $5))
         on conflict (user_id, kind, target_id) do update
        set changed_at = excluded.changed_at
      where follow_changes.changed_at <= excluded.changed_at`,
    [userId, kind, targetId, changedAt, now],
  );
  return rowCount === 1;
}
