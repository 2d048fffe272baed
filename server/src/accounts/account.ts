import type { z } from 'zod';
import type { Queryable } from '../db/pool.js';
import { buildUserProfile, type accountSchema } from './accountSchemas.js';
import { needsCurrentPassword } from './passwordChange.js';
import type { UserSession } from './sessions.js';
import { getSessionUser } from './users.js';

export async function loadAccount(
  db: Queryable,
  session: UserSession,
  now: Date,
): Promise<z.infer<typeof accountSchema>> {
  const user = await getSessionUser(db, session);
  return {
    ...buildUserProfile(user),
    isEmailVerified: user.isEmailVerified,
    needsCurrentPassword: await needsCurrentPassword(db, user, session, now),
  };
}
