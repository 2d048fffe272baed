import type { Queryable } from '../db/pool.js';
import type { BaseDependencies } from '../baseDependencies.js';
import { HttpError } from '../errors.js';
import { limitFailedAttempts } from './attemptLimits.js';
import { hashPassword, verifyPassword } from './passwords.js';
import { endUserSessions, withUserLock, type UserSession } from './sessions.js';
import { getSessionUser, updateCredentials } from './users.js';

async function canResetPassword(db: Queryable, sessionId: string, now: Date): Promise<boolean> {
  const { rowCount } = await db.query(
    'select from sessions where id = $1 and password_reset_expires_at > $2',
    [sessionId, now],
  );
  return rowCount === 1;
}

/**
 * Needs `currentPassword` unless the account has none or the session was just created by a link.
 * Replacing a password ends the user's other sessions.
 */
export async function changePassword(
  dependencies: BaseDependencies,
  session: UserSession,
  { password, currentPassword }: { password: string; currentPassword?: string },
  clientAddress: string,
): Promise<void> {
  const { pool, clock } = dependencies;
  const { email, passwordHash } = await getSessionUser(pool, session);

  const isAllowed =
    passwordHash === null ||
    (await canResetPassword(pool, session.sessionId, clock.now())) ||
    (currentPassword !== undefined &&
      (await limitFailedAttempts(pool, { action: 'password', email, clientAddress }, () =>
        verifyPassword(passwordHash, currentPassword),
      )));
  if (!isAllowed) throw new HttpError(403, 'wrong_password', 'The current password is missing or wrong.');

  const newPasswordHash = await hashPassword(password);
  await withUserLock(pool, session, async client => {
    const user = await getSessionUser(client, session);
    await updateCredentials(client, { ...user, passwordHash: newPasswordHash });
    if (user.passwordHash !== null) await endUserSessions(client, user.id, session.sessionId);
  });
}
