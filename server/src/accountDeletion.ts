import type { BaseDependencies } from './baseDependencies.js';
import { withTransaction } from './db/transaction.js';
import { deleteUserDeliveries } from './notifications/deliveries.js';
import { deleteLinksOfUser } from './accounts/magicLinkQueries.js';
import { logRevocation } from './accounts/revocationLog.js';
import { endUserSessions } from './accounts/sessions.js';
import { deleteUser, lockUserForDeletion } from './accounts/users.js';

/** Removes every record of the user in one transaction; the tables not named here cascade. */
export function deleteAccount(
  { pool, logger }: Pick<BaseDependencies, 'pool' | 'logger'>,
  userId: string,
): Promise<void> {
  // Locks are taken in the order of the fan-out (deliveries first) and of a redemption (link, then user).
  return withTransaction(pool, async client => {
    await deleteUserDeliveries(client, userId);
    await deleteLinksOfUser(client, userId);
    await lockUserForDeletion(client, userId);
    await endUserSessions(client, userId);
    await deleteUser(client, userId);
    logRevocation(logger, { revoked: 'account', userId });
  });
}
