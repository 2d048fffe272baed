import type { Queryable } from '../../db/pool.js';
import { addMilliseconds, SECOND_MS } from '../../time.js';
import type { Language } from '../locales/registry.js';
import type { MagicLinkIntent } from '../magicLinkQueries.js';

/** An attempt that has recorded no outcome after this long has lost its process or connection. */
const SEND_LEASE_MS = 90 * SECOND_MS;

export interface PendingMail {
  linkId: string;
  email: string;
  intent: MagicLinkIntent;
  language: Language;
  isBatch: boolean;
  earlierAttemptCount: number;
}

/**
 * Takes the lease on one unsent link that is due, stores its token and starts its lifetime. New links come before
 * retries, and single requests before batches.
 */
export async function claimNextMail(
  db: Queryable,
  tokenHash: Buffer,
  now: Date,
): Promise<PendingMail | undefined> {
  const { rows } = await db.query<PendingMail>(
    `update magic_links
        set token_hash = $2,
            -- A confirmation link cannot create a session, and nobody is waiting for it. The mails state both times.
            token_expires_at = $1::timestamptz + case intent when 'confirm-email' then interval '24 hours'
                                                             else interval '15 minutes' end,
            next_attempt_at = $3,
            attempt_count = attempt_count + 1
      where id = (select id
                    from magic_links
                   where not is_sent and next_attempt_at <= $1
                   order by attempt_count, batch_time is not null, requested_at
                   limit 1
                     for update skip locked)
     returning id as "linkId", email, intent, language, batch_time is not null as "isBatch",
               attempt_count - 1 as "earlierAttemptCount"`,
    [now, tokenHash, addMilliseconds(now, SEND_LEASE_MS)],
  );
  return rows[0];
}

/** Withdraws the token of a failed attempt, and ends its lease at `nextAttemptAt`. */
export async function postponeMail(
  db: Queryable,
  tokenHash: Buffer,
  { nextAttemptAt, hasRelayFailed }: { nextAttemptAt: Date; hasRelayFailed: boolean },
): Promise<void> {
  await db.query(
    `update magic_links
        set token_hash = null, next_attempt_at = $2, has_relay_failed = $3
      where token_hash = $1`,
    [tokenHash, nextAttemptAt, hasRelayFailed],
  );
}

export async function markLinkSent(db: Queryable, linkId: string): Promise<void> {
  await db.query('update magic_links set is_sent = true where id = $1', [linkId]);
}

/** `failingCount` is the part of the pending mail that waits because of the relay. */
export async function countPendingMail(
  db: Queryable,
): Promise<{ pendingCount: number; failingCount: number }> {
  const { rows } = await db.query<{ pendingCount: number; failingCount: number }>(
    `select count(*)::int as "pendingCount", count(*) filter (where has_relay_failed)::int as "failingCount"
       from magic_links
      where not is_sent`,
  );
  return rows[0] ?? { pendingCount: 0, failingCount: 0 };
}
