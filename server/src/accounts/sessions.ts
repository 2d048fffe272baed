import type { FastifyRequest } from 'fastify';
import type { Pool, PoolClient } from 'pg';
import { defineBatchedQuery } from '../db/batchedQuery.js';
import { publishMessage } from '../db/pubSub.js';
import type { Queryable } from '../db/pool.js';
import { withTransaction } from '../db/transaction.js';
import type { Dependencies } from '../dependencies.js';
import { HttpError } from '../errors.js';
import { addMilliseconds, DAY_MS } from '../time.js';
import { generateToken, hashToken } from './tokens.js';

export interface UserSession {
  sessionId: string;
  userId: string;
}

const IDLE_TIMEOUT_MS = 90 * DAY_MS;
/** `last_used_at` is written at most this often, so that reads cause no writes. */
const RENEWAL_INTERVAL_MS = DAY_MS;
const BEARER_HEADER = /^bearer +(\S+)$/i;

const findSessionByTokenHash = defineBatchedQuery<Buffer, (UserSession & { lastUsedAtMs: number }) | null>(
  'find-session',
  `select (select json_build_object('sessionId', id,
                                    'userId', user_id,
                                    'lastUsedAtMs', extract(epoch from last_used_at) * 1000)
             from sessions
            where token_hash = keys.token_hash)
     from unnest($1::bytea[]) with ordinality as keys (token_hash, position)
    order by position`,
);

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
    [userId, hashToken(token), now, passwordResetExpiresAt],
  );
  return token;
}

/** Returns null for a request without an Authorization header, and throws 401 for an invalid one. */
export async function authenticateRequest(
  { pool, clock }: Pick<Dependencies, 'pool' | 'clock'>,
  request: Pick<FastifyRequest, 'headers'>,
): Promise<UserSession | null> {
  const { authorization } = request.headers;
  if (authorization === undefined) return null;
  const token = BEARER_HEADER.exec(authorization)?.[1];
  if (token === undefined) throw createInvalidSessionError();

  const row = await findSessionByTokenHash(pool, hashToken(token));
  if (!row) throw createInvalidSessionError();

  const now = clock.now();
  const idleMs = now.getTime() - row.lastUsedAtMs;
  if (idleMs >= IDLE_TIMEOUT_MS) throw createInvalidSessionError();
  if (idleMs >= RENEWAL_INTERVAL_MS) {
    await pool.query('update sessions set last_used_at = $2 where id = $1', [row.sessionId, now]);
  }
  return { sessionId: row.sessionId, userId: row.userId };
}

/**
 * Runs `work` in a transaction that holds the user's row, so one user's writes are serial.
 * Throws 401 when the session has ended since the request was authenticated.
 */
export function withUserLock<Result>(
  pool: Pool,
  session: UserSession,
  work: (client: PoolClient, userId: string) => Promise<Result>,
): Promise<Result> {
  return withTransaction(pool, async client => {
    await client.query('select from users where id = $1 for no key update', [session.userId]);
    if (!(await hasSession(client, session.sessionId))) throw createInvalidSessionError();
    return work(client, session.userId);
  });
}

export async function hasSession(db: Queryable, sessionId: string): Promise<boolean> {
  const { rowCount } = await db.query('select from sessions where id = $1', [sessionId]);
  return rowCount === 1;
}

/** Deletes sessions with their device registrations, and closes their event streams in every process. */
async function endSessionsWhere(db: Queryable, condition: string, values: unknown[]): Promise<void> {
  const { rows } = await db.query<{ id: string }>(
    `delete from sessions where ${condition} returning id`,
    values,
  );
  for (const { id } of rows) await publishMessage(db, 'session_ended', id);
}

export function endSession(db: Queryable, sessionId: string): Promise<void> {
  return endSessionsWhere(db, 'id = $1', [sessionId]);
}

export function endUserSessions(db: Queryable, userId: string, keptSessionId?: string): Promise<void> {
  return endSessionsWhere(db, 'user_id = $1 and id is distinct from $2', [userId, keptSessionId]);
}

export function endExpiredSessions(db: Queryable, now: Date): Promise<void> {
  return endSessionsWhere(db, 'last_used_at <= $1', [addMilliseconds(now, -IDLE_TIMEOUT_MS)]);
}
