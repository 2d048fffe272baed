import type { Pool } from 'pg';
import { withTransaction } from '../db/transaction.js';

/**
 * For a restored backup, which holds the sessions, links and passwords that were ended, used or replaced after it
 * was made, and does not say which. Users sign in again by link.
 */
export function revokeAllCredentials(pool: Pool): Promise<void> {
  return withTransaction(pool, async db => {
    await db.query('delete from magic_links');
    await db.query('update users set password_hash = null');
    await db.query('delete from sessions');
  });
}
