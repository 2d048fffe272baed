import type { Pool, PoolClient } from 'pg';
import { isDatabaseUnavailable } from './unavailability.js';

/** Commits when `work` resolves and rolls back when it rejects. */
export async function withTransaction<Result>(
  pool: Pool,
  work: (client: PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  let isConnectionBroken = false;
  try {
    await client.query('begin');
    const result = await work(client);
    await client.query('commit');
    return result;
  } catch (error) {
    // Closing the connection also rolls back, without waiting for a database that does not answer.
    isConnectionBroken = error instanceof Error && isDatabaseUnavailable(error);
    if (!isConnectionBroken) await client.query('rollback').catch(() => (isConnectionBroken = true));
    throw error;
  } finally {
    client.release(isConnectionBroken);
  }
}
