import type { Pool, PoolClient } from 'pg';
import { publishMessage } from '../db/pubSub.js';
import type { Queryable } from '../db/pool.js';
import { withTransaction } from '../db/transaction.js';
import { HttpError } from '../errors.js';
import { addMilliseconds, DAY_MS } from '../time.js';
import { generateToken, computeSha256 } from './tokens.js';

export interface UserSession {
  sessionId: string;
  userId: string;
}

export const IDLE_TIMEOUT_MS = 90 * DAY_MS;

export function createInvalidSessionError(): HttpError {
  return new HttpError(401, 'invalid_session', 'The session token is missing, expired or signed out');
}

/** Returns the token, of which only the hash is stored. */
export async function createSession(
  db: Queryable,
  userId: string,
  now: Date,
  passwordResetExpiresAt: Date | null = null,
): Promise<string> {
  const token = generateToken();
  await db.query(
    `insert into sessions (user_id, token_hash, created_at, last_used_at, password_reset_expires_at)
     values ($1, $2, $3, $3, $4)`,
    [userId, computeSha256(token), now, passwordResetExpiresAt],
  );
  return token;
}

/**
 * Holds the user's row until the transaction ends, so one user's writes are serial.
 * Throws 401 when the session has ended since the request was authenticated.
 */
export async function lockSessionUser(client: PoolClient, session: UserSession): Promise<void> {
  await client.query('select from users where id = $1 for no key update', [session.userId]);
  if (!(await hasSession(client, session.sessionId))) throw createInvalidSessionError();
}

/** Runs `work` in a transaction that begins with `lockSessionUser`. */
export function withUserLock<Result>(
  pool: Pool,
  session: UserSession,
  work: (client: PoolClient, userId: string) => Promise<Result>,
): Promise<Result> {
  return withTransaction(pool, async client => {
    await lockSessionUser(client, session);
    return work(client, session.userId);
  });
}

async function hasSession(db: Queryable, sessionId: string): Promise<boolean> {
  const { rowCount } = await db.query({
    name: 'has-session',
    text: 'select from sessions where id = $1',
    values: [sessionId],
  });
  return rowCount === 1;
}

/** Closes the event streams of deleted sessions in every process. Their device registrations cascade. */
async function announceEndedSessions(db: Queryable, sessions: { id: string }[]): Promise<void> {
  for (const { id } of sessions) await publishMessage(db, 'session_ended', id);
}

export async function endSession(db: Queryable, sessionId: string): Promise<void> {
  const { rows } = await db.query<{ id: string }>('delete from sessions where id = $1 returning id', [
    sessionId,
  ]);
  await announceEndedSessions(db, rows);
}

export async function endUserSessions(db: Queryable, userId: string, keptSessionId?: string): Promise<void> {
  const { rows } = await db.query<{ id: string }>(
    'delete from sessions where user_id = $1 and id is distinct from $2 returning id',
    [userId, keptSessionId],
  );
  await announceEndedSessions(db, rows);
}

export async function endExpiredSessions(db: Queryable, now: Date): Promise<void> {
  const { rows } = await db.query<{ id: string }>(
    'delete from sessions where last_used_at <= $1 returning id',
    [addMilliseconds(now, -IDLE_TIMEOUT_MS)],
  );
  await announceEndedSessions(db, rows);
}
