import { withTransaction } from '../db/transaction.js';
import type { BaseDependencies } from '../baseDependencies.js';
import { HttpError } from '../errors.js';
import { countAttempt, verifyPasswordAttempt } from './attemptLimits.js';
import type { Language } from './locales/registry.js';
import { insertMagicLink } from './magicLinkQueries.js';
import { hashPassword } from './passwords.js';
import { createSession } from './sessions.js';
import { findUserByEmail, insertUser, lockUserByEmail, type User } from './users.js';

interface Credentials {
  email: string;
  password: string;
}

export interface SignInResult {
  token: string;
  user: User;
}

function createInvalidCredentialsError(): HttpError {
  return new HttpError(401, 'invalid_credentials', 'No account matches this email and password.');
}

/** Signs in at once, and mails a link that confirms the address. */
export async function signUp(
  dependencies: BaseDependencies,
  { email, password, language }: Credentials & { language: Language },
  clientAddress: string,
): Promise<SignInResult> {
  await countAttempt(dependencies.pool, { action: 'sign-up', subject: email, clientAddress });
  const passwordHash = await hashPassword(password);
  const now = dependencies.clock.now();

  return withTransaction(dependencies.pool, async client => {
    const user = await insertUser(client, { email, passwordHash, isEmailVerified: false, createdAt: now });
    if (!user) throw new HttpError(409, 'email_taken', 'An account with this email already exists.');
    await insertMagicLink(client, { email, intent: 'confirm-email', requestSecretHash: null, language }, now);
    return { token: await createSession(client, user.id, now), user };
  });
}

export async function logIn(
  dependencies: BaseDependencies,
  { email, password }: Credentials,
  clientAddress: string,
): Promise<SignInResult> {
  const passwordHash = (await findUserByEmail(dependencies.pool, email))?.passwordHash ?? null;
  const isValid = await verifyPasswordAttempt(
    dependencies.pool,
    { email, passwordHash },
    password,
    clientAddress,
  );
  if (!isValid) throw createInvalidCredentialsError();

  return withTransaction(dependencies.pool, async client => {
    // The password can be replaced or cleared, or the account deleted, during the verification.
    const user = await lockUserByEmail(client, email);
    if (!user || user.passwordHash !== passwordHash) throw createInvalidCredentialsError();
    return { token: await createSession(client, user.id, dependencies.clock.now()), user };
  });
}
