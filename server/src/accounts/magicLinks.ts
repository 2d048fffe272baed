import type { Queryable } from '../db/pool.js';
import { withTransaction } from '../db/transaction.js';
import type { BaseDependencies } from '../baseDependencies.js';
import { HttpError } from '../errors.js';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '../time.js';
import { createTooManyAttemptsError, tryCountAttempt } from './attemptLimits.js';
import type { Language } from './locales/registry.js';
import {
  deleteLinksOfRequest,
  findRequestIntent,
  insertBatchedRequest,
  insertMagicLink,
  lockValidMagicLink,
  type MagicLinkIntent,
} from './magicLinkQueries.js';
import type { SignInResult } from './passwordSignIn.js';
import { logPasswordRevocation } from './revocationLog.js';
import { createSession, endUserSessions } from './sessions.js';
import { generateToken, computeSha256 } from './tokens.js';
import { insertUser, lockUserByEmail, updateCredentials, type User } from './users.js';

const PASSWORD_RESET_WINDOW_MS = HOUR_MS;
const BATCH_INTERVAL_MS = 2 * MINUTE_MS;

interface Redemption extends SignInResult {
  isPasswordReset: boolean;
  isNewAccount: boolean;
  wasPasswordCleared: boolean;
}

export function createLinkExpiredError(): HttpError {
  return new HttpError(410, 'link_expired', 'This link has expired or was already used. Request a new one.');
}

function getNextBatchTime(now: Date): Date {
  return addMilliseconds(now, BATCH_INTERVAL_MS - (now.getTime() % BATCH_INTERVAL_MS));
}

/**
 * Does the same work for every address, and returns the secret that the redemption must present.
 * Refusing a sign-in past the limits would let others lock the owner out, so such requests share one later mail.
 */
export async function requestMagicLink(
  { pool, clock }: BaseDependencies,
  request: { email: string; intent: MagicLinkIntent; language: Language; requestSecret?: string },
  clientAddress: string,
): Promise<string> {
  const { email, intent, language, requestSecret = generateToken() } = request;
  const link = { email, intent, language, requestSecretHash: computeSha256(requestSecret) };
  const isWithinLimits = await tryCountAttempt(pool, { action: 'magic-link', subject: email, clientAddress });
  if (!isWithinLimits && intent === 'sign-up') throw createTooManyAttemptsError();

  const now = clock.now();
  if (isWithinLimits) await insertMagicLink(pool, link, now);
  else await insertBatchedRequest(pool, link, { now, batchTime: getNextBatchTime(now) });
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
  { pool, clock, logger }: BaseDependencies,
  { token, requestSecret = '' }: { token: string; requestSecret?: string },
): Promise<Redemption> {
  const now = clock.now();
  return withTransaction(pool, async client => {
    const link = await lockValidMagicLink(client, computeSha256(token), now);
    if (!link) throw createLinkExpiredError();
    if (link.intent === 'confirm-email') {
      throw new HttpError(403, 'link_needs_session', 'Sign in, then open this link to confirm your email.');
    }
    const { email } = link;
    const requestSecretHash = computeSha256(requestSecret);
    const intent = await findRequestIntent(client, link, requestSecretHash);
    if (!intent)
      throw new HttpError(403, 'link_other_device', 'Open this link on the phone that asked for it.');
    await deleteLinksOfRequest(client, email, requestSecretHash);

    const newUser =
      intent === 'sign-up'
        ? await insertUser(client, { email, passwordHash: null, isEmailVerified: true, createdAt: now })
        : undefined;
    const storedUser = newUser ?? (await lockUserByEmail(client, email));
    if (!storedUser) throw createLinkExpiredError();

    const user = storedUser.isEmailVerified ? storedUser : await verifyAddress(client, storedUser);
    const passwordResetExpiresAt = addMilliseconds(now, PASSWORD_RESET_WINDOW_MS);
    const sessionToken = await createSession(client, user.id, now, passwordResetExpiresAt);
    const wasPasswordCleared = user.passwordHash !== storedUser.passwordHash;
    if (wasPasswordCleared) logPasswordRevocation(logger, storedUser);
    return {
      token: sessionToken,
      user,
      isPasswordReset: intent === 'reset-password',
      isNewAccount: newUser !== undefined,
      wasPasswordCleared,
    };
  });
}
