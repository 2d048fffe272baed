import type { Queryable } from '../db/pool.js';
import type { Language } from './locales/registry.js';

/** The intents of links that create a session. */
export const SIGN_IN_INTENTS = ['sign-in', 'sign-up', 'reset-password'] as const;

export type MagicLinkIntent = (typeof SIGN_IN_INTENTS)[number] | 'confirm-email';

interface MagicLink {
  email: string;
  intent: MagicLinkIntent;
  /** Null for the intent `confirm-email`, and for a batch's link. */
  requestSecretHash: Buffer | null;
  language: Language;
}

interface StoredMagicLink extends MagicLink {
  id: string;
}

/** The link has no token yet. The mail job finds the row, creates the token and sends it. */
export async function insertMagicLink(db: Queryable, link: MagicLink, now: Date): Promise<void> {
  await db.query(
    `insert into magic_links (id, email, intent, request_secret_hash, language, requested_at, next_attempt_at)
     values (gen_random_uuid(), $1, $2, $3, $4, $5, $5)`,
    [link.email, link.intent, link.requestSecretHash, link.language, now],
  );
}

/** Adds the request to the one link that is mailed to its address at `batchTime`. */
export async function insertBatchedRequest(
  db: Queryable,
  request: MagicLink,
  { now, batchTime }: { now: Date; batchTime: Date },
): Promise<void> {
  await db.query(
    `with link as (
       insert into magic_links (id, email, intent, language, requested_at, next_attempt_at, batch_time)
       values (gen_random_uuid(), $1, $2, $4, $5, $6, $6)
           on conflict (email, batch_time) where batch_time is not null
           do update set requested_at = excluded.requested_at
       returning id)
     insert into batched_link_requests (link_id, request_secret_hash, intent)
     select id, $3, $2 from link
         on conflict (link_id, request_secret_hash) do update set intent = excluded.intent`,
    [request.email, request.intent, request.requestSecretHash, request.language, now, batchTime],
  );
}

export async function lockValidMagicLink(
  db: Queryable,
  tokenHash: Buffer,
  now: Date,
): Promise<StoredMagicLink | undefined> {
  const { rows } = await db.query<StoredMagicLink>(
    `select id, email, intent, request_secret_hash as "requestSecretHash", language
       from magic_links
      where token_hash = $1 and token_expires_at > $2
        for update`,
    [tokenHash, now],
  );
  return rows[0];
}

/** Undefined when no request with this secret led to the link. */
export async function findRequestIntent(
  db: Queryable,
  link: StoredMagicLink,
  requestSecretHash: Buffer,
): Promise<MagicLinkIntent | undefined> {
  if (link.requestSecretHash?.equals(requestSecretHash)) return link.intent;
  const { rows } = await db.query<{ intent: MagicLinkIntent }>(
    'select intent from batched_link_requests where link_id = $1 and request_secret_hash = $2',
    [link.id, requestSecretHash],
  );
  return rows[0]?.intent;
}

export async function deleteMagicLink(db: Queryable, linkId: string): Promise<void> {
  await db.query('delete from magic_links where id = $1', [linkId]);
}

/** Deletes the link and its resends, except one that a concurrent redemption holds. */
export async function deleteLinksOfRequest(
  db: Queryable,
  email: string,
  requestSecretHash: Buffer,
): Promise<void> {
  await db.query(
    `delete from magic_links
      where id in (select id
                     from magic_links
                    where email = $1
                      and (request_secret_hash = $2
                           or exists (select from batched_link_requests as batched
                                       where link_id = id and batched.request_secret_hash = $2))
                      for update skip locked)`,
    [email, requestSecretHash],
  );
}

/** Skips a link that a concurrent request holds, as that request waits for the user's row. */
export async function deleteConfirmationLinks(db: Queryable, email: string): Promise<void> {
  await db.query(
    `delete from magic_links
      where id in (select id
                     from magic_links
                    where email = $1 and intent = 'confirm-email'
                      for update skip locked)`,
    [email],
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
