import type { Queryable } from '../../db/pool.js';
import { addMilliseconds, MINUTE_MS, SECOND_MS } from '../../time.js';
import { LINK_LIFETIME_MINUTES, type MagicLinkIntent } from '../magicLinkQueries.js';

/** An attempt that has recorded no outcome after this long has died with its process or connection. */
const SEND_LEASE_MS = 90 * SECOND_MS;

export interface PendingMail {
  linkId: string;
  email: string;
  intent: MagicLinkIntent;
  earlierAttemptCount: number;
}

/** Takes the lease on one unsent link that is due, stores its token and starts its lifetime. New links come first. */
export async function claimNextMail(
  db: Queryable,
  tokenHash: Buffer,
  now: Date,
): Promise<PendingMail | undefined> {
  const tokenExpiresAt = addMilliseconds(now, LINK_LIFETIME_MINUTES * MINUTE_MS);
  const { rows } = await db.query<PendingMail>(
    `update magic_links
        set token_hash = $2, token_expires_at = $3, next_attempt_at = $4, attempt_count = attempt_count + 1
      where id = (select id
                    from magic_links
                   where not is_sent and next_attempt_at <= $1
                   order by attempt_count, requested_at
                   limit 1
                     for update skip locked)
     returning id as "linkId", email, intent, attempt_count - 1 as "earlierAttemptCount"`,
    [now, tokenHash, tokenExpiresAt, addMilliseconds(now, SEND_LEASE_MS)],
  );
  return rows[0];
}

/** Withdraws the token of a failed attempt, and ends its lease at `nextAttemptAt`. */
export async function postponeMail(db: Queryable, tokenHash: Buffer, nextAttemptAt: Date): Promise<void> {
  await db.query(
    `update magic_links
        set token_hash = null, next_attempt_at = $2
      where token_hash = $1`,
    [tokenHash, nextAttemptAt],
  );
}

export async function markLinkSent(db: Queryable, linkId: string): Promise<void> {
  await db.query('update magic_links set is_sent = true where id = $1', [linkId]);
}
