import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { deleteAccount } from './accountDeletion.js';
import type { Revocation } from './accounts/revocationLog.js';

/** Nothing records which sessions and links of a backup have been ended or used since. */
export async function revokeSessionsAndLinks(pool: Pool): Promise<void> {
  await pool.query('delete from magic_links');
  await pool.query('delete from sessions');
}

export async function revokeAllPasswords(pool: Pool): Promise<void> {
  await pool.query('update users set password_hash = null');
}

/** Changes nothing when the backup is newer than the revocation. */
export async function replayRevocation(pool: Pool, logger: Logger, revocation: Revocation): Promise<void> {
  if (revocation.revoked === 'account') return deleteAccount({ pool, logger }, revocation.userId);
  await pool.query(
    `update users
        set password_hash = null
      where id = $1 and sha256(convert_to(password_hash, 'UTF8')) = decode($2, 'hex')`,
    [revocation.userId, revocation.fingerprint],
  );
}
