import type { Queryable } from '../db/pool.js';
import { withTransaction } from '../db/transaction.js';
import type { BaseDependencies } from '../baseDependencies.js';
import { HttpError } from '../errors.js';
import { addMilliseconds, HOUR_MS } from '../time.js';
import { countAttempt } from './attemptLimits.js';
import type { Language } from './locales/registry.js';
import {
  deleteLinksOfRequest,
  insertMagicLink,
  lockValidMagicLink,
  type MagicLinkIntent,
} from './magicLinkQueries.js';
import type { SignInResult } from './passwordSignIn.js';
import { createSession, endUserSessions } from './sessions.js';
import { generateToken, computeSha256 } from './tokens.js';
import { insertUser, lockUserByEmail, updateCredentials, type User } from './users.js';

const PASSWORD_RESET_WINDOW_MS = HOUR_MS;

interface Redemption extends SignInResult {
  isPasswordReset: boolean;
  isNewAccount: boolean;
  wasPasswordCleared: boolean;
}

export function createLinkExpiredError(): HttpError {
  return new HttpError(410, 'link_expired', 'This link has expired or was already used. Request a new one.');
}

/** Does the same work for every address, and returns the secret that the redemption must present. */
export async function requestMagicLink(
  dependencies: BaseDependencies,
  request: { email: string; intent: MagicLinkIntent; language: Language; requestSecret?: string },
  clientAddress: string,
): Promise<string> {
  const { email, intent, language, requestSecret = generateToken() } = request;
  await countAttempt(dependencies.pool, { action: 'magic-link', subject: email, clientAddress });
  const link = { email, intent, language, requestSecretHash: computeSha256(requestSecret) };
  await insertMagicLink(dependencies.pool, link, dependencies.clock.now());
  return requestSecret;
}

/** Whoever chose the password of an unverified account may not own its address, so their access ends. */
async function verifyAddress(db: Queryable, user: User): Promise<User> {
  const verifiedUser = { ...user, passwordHash: null, isEmailVerified: true };
  await updateCredentials(db, verifiedUser);
  await endUserSessions(db, user.id);
  return verifiedUser;
}

export function redeemMagicLink(
  { pool, clock }: BaseDependencies,
  { token, requestSecret = '' }: { token: string; requestSecret?: string },
): Promise<Redemption> {
  const now = clock.now();
  return withTransaction(pool, async client => {
    const link = await lockValidMagicLink(client, computeSha256(token), now);
    if (!link) throw createLinkExpiredError();
    if (link.requestSecretHash === null) {
      throw new HttpError(403, 'link_needs_session', 'Sign in, then open this link to confirm your email.');
    }
    if (!link.requestSecretHash.equals(computeSha256(requestSecret))) {
      throw new HttpError(403, 'link_other_device', 'Open this link on the phone that asked for it.');
    }
    await deleteLinksOfRequest(client, link);

    const { email, intent } = link;
    const newUser =
      intent === 'sign-up'
        ? await insertUser(client, { email, passwordHash: null, isEmailVerified: true, createdAt: now })
        : undefined;
    const storedUser = newUser ?? (await lockUserByEmail(client, email));
    if (!storedUser) throw createLinkExpiredError();

    const user = storedUser.isEmailVerified ? storedUser : await verifyAddress(client, storedUser);
    const passwordResetExpiresAt = addMilliseconds(now, PASSWORD_RESET_WINDOW_MS);
    return {
      token: await createSession(client, user.id, now, passwordResetExpiresAt),
      user,
      isPasswordReset: intent === 'reset-password',
      isNewAccount: newUser !== undefined,
      wasPasswordCleared: user.passwordHash !== storedUser.passwordHash,
    };
  });
}
