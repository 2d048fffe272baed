import pg from 'pg';
import type { Logger } from 'pino';
import { CONNECTION_TIMEOUT_MS } from '../db/pool.js';
import { waitUnlessAborted } from '../time.js';

/** PostgreSQL ends a session that is silent for this long, which frees the lock of a frozen or unreachable process. */
const SESSION_TIMEOUT_MS = 10_000;

interface LockOptions {
  databaseUrl: string;
  /** Between attempts to take the lock, and between checks that it is still held. */
  checkIntervalMs: number;
  logger: Logger;
}

type LockedWork = (signal: AbortSignal) => Promise<void>;

async function tryAcquireLock(connection: pg.Client): Promise<boolean> {
  const { rows } = await connection.query<{ isAcquired: boolean }>(
    `select pg_try_advisory_lock(hashtext('laneside:polling')) as "isAcquired"`,
  );
  return rows[0]?.isAcquired === true;
}

/** Waits for the lock on one connection, then runs `work` until `stopSignal` aborts or the connection fails. */
async function runLockSession(
  { databaseUrl, checkIntervalMs, logger }: LockOptions,
  stopSignal: AbortSignal,
  work: LockedWork,
): Promise<void> {
  const connection = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: CONNECTION_TIMEOUT_MS,
    application_name: 'laneside-polling',
  });
  const workController = new AbortController();
  let workCompletion: Promise<void> | undefined;
  connection.on('error', () => workController.abort());
  try {
    await connection.connect();
    await connection.query(`set idle_session_timeout = ${SESSION_TIMEOUT_MS}`);
    while (!stopSignal.aborted) {
      if (workCompletion) {
        await connection.query('select 1');
      } else if (await tryAcquireLock(connection)) {
        logger.info('Polling lock acquired');
        workCompletion = work(workController.signal);
      }
      await waitUnlessAborted(checkIntervalMs, stopSignal);
    }
  } finally {
    workController.abort();
    await workCompletion;
    await connection.end();
  }
}

/** Runs `work`, which must not reject, whenever this process holds the lock. Resolves after `stopSignal` aborts. */
export async function runWithPollingLock(
  options: LockOptions,
  stopSignal: AbortSignal,
  work: LockedWork,
): Promise<void> {
  while (!stopSignal.aborted) {
    await runLockSession(options, stopSignal, work).catch((error: unknown) =>
      options.logger.warn({ err: error }, 'Polling lock connection failed'),
    );
    await waitUnlessAborted(options.checkIntervalMs, stopSignal);
  }
}
