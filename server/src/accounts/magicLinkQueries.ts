import type { Queryable } from '../db/pool.js';

export const LINK_LIFETIME_MINUTES = 15;

export type MagicLinkIntent = 'sign-in' | 'sign-up';

interface MagicLink {
  email: string;
  intent: MagicLinkIntent;
  requestSecretHash: Buffer;
}

/** The link has no token yet. The mail job finds the row, creates the token and sends it. */
export async function insertMagicLink(db: Queryable, link: MagicLink, now: Date): Promise<void> {
  await db.query(
    `insert into magic_links (id, email, intent, request_secret_hash, requested_at, next_attempt_at)
     values (gen_random_uuid(), $1, $2, $3, $4, $4)`,
    [link.email, link.intent, link.requestSecretHash, now],
  );
}

export async function lockValidMagicLink(
  db: Queryable,
  tokenHash: Buffer,
  now: Date,
): Promise<MagicLink | undefined> {
  const { rows } = await db.query<MagicLink>(
    `select email, intent, request_secret_hash as "requestSecretHash"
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
