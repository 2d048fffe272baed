import { readRevocations } from '../accounts/revocationLog.js';
import { parseDatabaseUrl } from '../config.js';
import { createPool } from '../db/pool.js';
import { createLogger } from '../logger.js';
import { replayRevocation, revokeAllPasswords, revokeSessionsAndLinks } from '../restoredCredentials.js';
import { exitWithError } from './exit.js';

try {
  const logPaths = process.argv.slice(2);
  const revocations = (await Promise.all(logPaths.map(readRevocations))).flat();
  const logger = createLogger('warn');
  const pool = createPool(parseDatabaseUrl(process.env), logger);

  await revokeSessionsAndLinks(pool);
  if (logPaths.length === 0) await revokeAllPasswords(pool);
  for (const revocation of revocations) await replayRevocation(pool, logger, revocation);
  await pool.end();
  console.log(
    logPaths.length === 0
      ? 'Revoked every session and link, and every password, since no log file says which were replaced'
      : `Revoked every session and link, and replayed ${revocations.length} revocations from the logs`,
  );
} catch (error) {
  exitWithError('Cannot revoke the credentials', error);
}
