import { randomUUID } from 'node:crypto';
import { selectValues, type Queryable } from '../db/pool.js';

export const LINK_LIFETIME_MINUTES = 15;

export type MagicLinkIntent = 'sign-in' | 'sign-up';

interface MagicLink {
  email: string;
  intent: MagicLinkIntent;
  requestSecretHash: Buffer;
}

/** An attempt to send that has recorded no outcome after this long has died with its process or connection. */
const SEND_LEASE = "interval '2 minutes'";
const LINK_COLUMNS = 'email, intent, request_secret_hash as "requestSecretHash"';

/** Returns the id of the new link, which has no token yet. */
export async function insertMagicLink(db: Queryable, link: MagicLink, now: Date): Promise<string> {
  const linkId = randomUUID();
  await db.query(
    `insert into magic_links (id, email, intent, request_secret_hash, requested_at, last_attempt_at)
     values ($1, $2, $3, $4, $5, $5)`,
    [linkId, link.email, link.intent, link.requestSecretHash, now],
  );
  return linkId;
}

/**
 * Takes the lease on sending the link, and starts its lifetime. Returns undefined when another attempt holds
 * the lease, or the link is already sent, redeemed or deleted.
 */
export async function assignLinkToken(
  db: Queryable,
  linkId: string,
  tokenHash: Buffer,
  now: Date,
): Promise<MagicLink | undefined> {
  const { rows } = await db.query<MagicLink>(
    `update magic_links
        set token_hash = $2,
            token_expires_at = $3::timestamptz + make_interval(mins => $4),
            last_attempt_at = $3
      where id = $1 and not is_sent and (token_hash is null or last_attempt_at <= $3::timestamptz - ${SEND_LEASE})
     returning ${LINK_COLUMNS}`,
    [linkId, tokenHash, now, LINK_LIFETIME_MINUTES],
  );
  return rows[0];
}

/** Releases the lease after a failed attempt, so that a retry need not wait for it. */
export async function clearLinkToken(db: Queryable, tokenHash: Buffer): Promise<void> {
  await db.query('update magic_links set token_hash = null where token_hash = $1', [tokenHash]);
}

export async function markLinkSent(db: Queryable, linkId: string): Promise<void> {
  await db.query('update magic_links set is_sent = true where id = $1', [linkId]);
}

export function listUnsentLinkIds(db: Queryable, now: Date): Promise<string[]> {
  return selectValues(
    db,
    `select id
       from magic_links
      where not is_sent and last_attempt_at <= $1::timestamptz - ${SEND_LEASE}`,
    [now],
  );
}

export async function lockValidMagicLink(
  db: Queryable,
  tokenHash: Buffer,
  now: Date,
): Promise<MagicLink | undefined> {
  const { rows } = await db.query<MagicLink>(
    `select ${LINK_COLUMNS}
       from magic_links
      where token_hash = $1 and token_expires_at > $2
        for update`,
    [tokenHash, now],
  );
  return rows[0];
}

export async function deleteMagicLink(db: Queryable, linkId: string): Promise<void> {
  await db.query('delete from magic_links where id = $1', [linkId]);
}

/** Deletes the link and its resends, except one that a concurrent redemption holds. */
export async function deleteLinksOfRequest(db: Queryable, link: MagicLink): Promise<void> {
  await db.query(
    `delete from magic_links
      where id in (select id
                     from magic_links
                    where email = $1 and request_secret_hash = $2
                      for update skip locked)`,
    [link.email, link.requestSecretHash],
  );
}

export async function deleteLinksOfUser(db: Queryable, userId: string): Promise<void> {
  await db.query('delete from magic_links where email = (select email from users where id = $1)', [userId]);
}

export async function deleteExpiredMagicLinks(db: Queryable, now: Date): Promise<void> {
  await db.query(
    `delete from magic_links
      where case when is_sent then token_expires_at else requested_at + interval '3 days' end <= $1`,
    [now],
  );
}
