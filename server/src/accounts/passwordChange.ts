import type { Queryable } from '../db/pool.js';
import type { BaseDependencies } from '../baseDependencies.js';
import { HttpError } from '../errors.js';
import { verifyPasswordAttempt } from './attemptLimits.js';
import { hashPassword } from './passwords.js';
import { logPasswordRevocation } from './revocationLog.js';
import { endUserSessions, withUserLock, type UserSession } from './sessions.js';
import { getSessionUser, updateCredentials, type User } from './users.js';

/** False for an account without a password, and for a session that a link has just created. */
export async function needsCurrentPassword(
  db: Queryable,
  user: User,
  session: UserSession,
  now: Date,
): Promise<boolean> {
  if (user.passwordHash === null) return false;
  const { rowCount } = await db.query(
    'select from sessions where id = $1 and password_reset_expires_at > $2',
    [session.sessionId, now],
  );
  return rowCount === 0;
}

/** Replacing a password ends the user's other sessions. */
export async function changePassword(
  dependencies: BaseDependencies,
  session: UserSession,
  { password, currentPassword }: { password: string; currentPassword?: string },
  clientAddress: string,
): Promise<void> {
  const { pool, clock, logger } = dependencies;
  const user = await getSessionUser(pool, session);

  const isAllowed =
    !(await needsCurrentPassword(pool, user, session, clock.now())) ||
    (currentPassword !== undefined &&
      (await verifyPasswordAttempt(pool, user, currentPassword, clientAddress)));
  if (!isAllowed) throw new HttpError(403, 'wrong_password', 'The current password is missing or wrong.');

  const newPasswordHash = await hashPassword(password);
  await withUserLock(pool, session, async client => {
    const lockedUser = await getSessionUser(client, session);
    await updateCredentials(client, { ...lockedUser, passwordHash: newPasswordHash });
    if (lockedUser.passwordHash !== null) await endUserSessions(client, user.id, session.sessionId);
    logPasswordRevocation(logger, lockedUser);
  });
}
