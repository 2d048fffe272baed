import pg from 'pg';
import type { Logger } from 'pino';

/** A pool, or the client of a transaction. */
export type Queryable = Pick<pg.Pool, 'query'>;

interface PoolLimits {
  maxConnectionCount: number;
  /** Covers connecting, and the wait for a free connection. */
  connectionTimeoutMs: number;
  /** PostgreSQL cancels a statement that runs, or waits for a lock, for this long. */
  statementTimeoutMs: number;
}

/** Each kind of work has its own connections, so that no number of requests can delay a score. */
const POOL_LIMITS = {
  // The app's request timeout is 10 s, so a request gets its 503 before that.
  requests: { maxConnectionCount: 12, connectionTimeoutMs: 3000, statementTimeoutMs: 4000 },
  // The largest fan-out is one statement.
  jobs: { maxConnectionCount: 6, connectionTimeoutMs: 10_000, statementTimeoutMs: 60_000 },
  relay: { maxConnectionCount: 2, connectionTimeoutMs: 3000, statementTimeoutMs: 4000 },
} satisfies Record<string, PoolLimits>;

/** For a connection outside the pools: the timeout of connecting, and of each query. */
export const CONNECTION_TIMEOUT_MS = 5000;
/** A frozen or unreachable database cancels nothing, so the client times out this long after statementTimeoutMs. */
const CANCELLATION_MARGIN_MS = 500;
/** PostgreSQL ends a transaction that is silent for this long, which frees the locks of a frozen process. */
const IDLE_TRANSACTION_TIMEOUT_MS = 10_000;

export function createPool(
  databaseUrl: string,
  logger: Logger,
  purpose: keyof typeof POOL_LIMITS = 'jobs',
): pg.Pool {
  const { maxConnectionCount, connectionTimeoutMs, statementTimeoutMs } = POOL_LIMITS[purpose];
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: maxConnectionCount,
    connectionTimeoutMillis: connectionTimeoutMs,
    statement_timeout: statementTimeoutMs,
    query_timeout: statementTimeoutMs + CANCELLATION_MARGIN_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    idleTimeoutMillis: 300_000,
    keepAlive: true,
    application_name: `laneside-${purpose}`,
    // Queries are short index lookups on data that fits in memory: JIT compilation only delays them.
    options: '-c jit=off -c random_page_cost=1.1',
  });
  // An `error` event without a listener ends the process. The pool covers idle clients only.
  pool.on('error', error => logger.debug({ err: error }, 'Idle database connection removed'));
  pool.on('connect', client => {
    client.on('error', error => logger.warn({ err: error }, 'Database connection lost'));
  });
  return pool;
}
