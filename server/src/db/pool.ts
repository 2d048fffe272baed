import pg from 'pg';
import type { Logger } from 'pino';

/** A pool, or the client of a transaction. */
export type Queryable = Pick<pg.Pool, 'query'>;

const MAX_CONNECTION_COUNT = 20;
/** Also bounds the wait for a free connection, so that an overloaded server answers 503 early. */
export const CONNECTION_TIMEOUT_MS = 5000;
/** Frees a connection that the network dropped without a reset. Longer than the largest fan-out. */
const QUERY_TIMEOUT_MS = 60_000;
/** PostgreSQL ends a transaction that is silent for this long, which frees the locks of a frozen process. */
const IDLE_TRANSACTION_TIMEOUT_MS = 10_000;

export function createPool(databaseUrl: string, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: MAX_CONNECTION_COUNT,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    idleTimeoutMillis: 300_000,
    keepAlive: true,
    application_name: 'laneside',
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
