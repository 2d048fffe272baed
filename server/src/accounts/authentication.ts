import DataLoader from 'dataloader';
import type { FastifyRequest } from 'fastify';
import type { BaseDependencies } from '../baseDependencies.js';
import type { Queryable } from '../db/pool.js';
import { DAY_MS } from '../time.js';
import { createInvalidSessionError, IDLE_TIMEOUT_MS, type UserSession } from './sessions.js';
import { computeSha256 } from './tokens.js';

/** Resolves to null for a request without an Authorization header, and rejects with 401 for an invalid one. */
type Authenticator = (request: Pick<FastifyRequest, 'headers'>) => Promise<UserSession | null>;

interface StoredSession extends UserSession {
  lastUsedAt: Date;
}

/** `last_used_at` is written at most this often, so that reads cause no writes. */
const RENEWAL_INTERVAL_MS = DAY_MS;
const BEARER_HEADER = /^bearer +(\S+)$/i;

/** Returns an entry for each token, in order: undefined for an unknown one. */
async function listSessions(
  db: Queryable,
  tokens: readonly string[],
): Promise<(StoredSession | undefined)[]> {
  const { rows } = await db.query<StoredSession>({
    name: 'list-sessions',
    text: `select id as "sessionId", user_id as "userId", last_used_at as "lastUsedAt"
             from unnest($1::bytea[]) with ordinality as tokens (token_hash, number)
             left join sessions using (token_hash)
            order by number`,
    values: [tokens.map(computeSha256)],
  });
  return rows.map(row => (row.sessionId ? row : undefined));
}

export function createAuthenticator({
  pool,
  clock,
}: Pick<BaseDependencies, 'pool' | 'clock'>): Authenticator {
  // The requests of one event loop iteration share a query, so a busy process sends fewer. Nothing is cached,
  // because a session that has ended must be refused at once.
  const sessionLoader = new DataLoader((tokens: readonly string[]) => listSessions(pool, tokens), {
    cache: false,
    batchScheduleFn: setImmediate,
  });

  return async ({ headers: { authorization } }) => {
    if (authorization === undefined) return null;
    const token = BEARER_HEADER.exec(authorization)?.[1];
    const row = token && (await sessionLoader.load(token));
    if (!row) throw createInvalidSessionError();

    const now = clock.now();
    const idleMs = now.getTime() - row.lastUsedAt.getTime();
    if (idleMs >= IDLE_TIMEOUT_MS) throw createInvalidSessionError();
    if (idleMs >= RENEWAL_INTERVAL_MS) {
      await pool.query('update sessions set last_used_at = $2 where id = $1', [row.sessionId, now]);
    }
    return { sessionId: row.sessionId, userId: row.userId };
  };
}
