import type { BaseDependencies } from '../baseDependencies.js';
import { withTransaction } from '../db/transaction.js';
import { HttpError } from '../errors.js';
import { countAttempt } from './attemptLimits.js';
import type { Language } from './locales/registry.js';
import { deleteConfirmationLinks, insertMagicLink, lockValidMagicLink } from './magicLinkQueries.js';
import { createLinkExpiredError } from './magicLinks.js';
import { lockSessionUser, withUserLock, type UserSession } from './sessions.js';
import { computeSha256 } from './tokens.js';
import { getSessionUser, updateCredentials } from './users.js';

/** Mails a new confirmation link, unless the address is confirmed. */
export async function requestEmailConfirmation(
  { pool, clock }: BaseDependencies,
  session: UserSession,
  language: Language,
  clientAddress: string,
): Promise<void> {
  const { email, isEmailVerified } = await getSessionUser(pool, session);
  if (isEmailVerified) return;

  await countAttempt(pool, { action: 'magic-link', subject: email, clientAddress });
  await withUserLock(pool, session, client =>
    insertMagicLink(
      client,
      { email, intent: 'confirm-email', requestSecretHash: null, language },
      clock.now(),
    ),
  );
}

/**
 * A link of any intent proves that the session's user receives the address's mail. One that another phone
 * requested stays valid for that phone.
 */
export function confirmEmail(
  { pool, clock }: BaseDependencies,
  session: UserSession,
  token: string,
): Promise<void> {
  return withTransaction(pool, async client => {
    const link = await lockValidMagicLink(client, computeSha256(token), clock.now());
    if (!link) throw createLinkExpiredError();

    await lockSessionUser(client, session);
    const user = await getSessionUser(client, session);
    if (link.email !== user.email) {
      throw new HttpError(403, 'link_other_account', 'This link belongs to another account.');
    }
    await updateCredentials(client, { ...user, isEmailVerified: true });
    await deleteConfirmationLinks(client, user.email);
  });
}
