import { revokeAllCredentials } from '../accounts/revocation.js';
import { parseDatabaseUrl } from '../config.js';
import { createPool } from '../db/pool.js';
import { createLogger } from '../logger.js';
import { exitWithError } from './exit.js';

try {
  const pool = createPool(parseDatabaseUrl(process.env), createLogger('warn'));
  await revokeAllCredentials(pool);
  await pool.end();
  console.log('Every session, sign-in link and password is revoked');
} catch (error) {
  exitWithError('Cannot revoke the credentials', error);
}
