import type { Queryable } from '../db/pool.js';
import { createNotFoundError } from '../errors.js';

/** A change to a favourite, or to the reminder of a match. */
interface FollowChange {
  kind: 'team' | 'league' | 'player' | 'match';
  targetId: string;
  /** When the user made the change; defaults to now, and is clamped to now. */
  changedAt?: Date;
}

async function hasTarget(db: Queryable, { kind, targetId }: FollowChange): Promise<boolean> {
  const { rowCount } = await db.query(
    `select
      where case $1
              when 'team' then exists (select from teams where id = $2)
              when 'league' then exists (select from leagues where id = $2)
              when 'player' then exists (select from players where id = $2)
              when 'match' then exists (select from matches where id = $2)
            end`,
    [kind, targetId],
  );
  return rowCount === 1;
}

/**
 * Records the change as the target's latest and returns true, or returns false when a later one is stored.
 * Throws 404 for an unknown target. The caller holds the lock on the user's row.
 */
export async function acceptFollowChange(
  db: Queryable,
  userId: string,
  { kind, targetId, changedAt }: FollowChange,
  now: Date,
): Promise<boolean> {
  if (!(await hasTarget(db, { kind, targetId }))) throw createNotFoundError(kind, targetId);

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
