import { deleteExpiredAttemptCounters } from './accounts/attemptLimits.js';
import { deleteExpiredMagicLinks } from './accounts/magicLinkQueries.js';
import { endExpiredSessions } from './accounts/sessions.js';
import type { Dependencies } from './dependencies.js';
import { deleteOldEvents } from './notifications/deliveries.js';

/** Deletes expired rows. */
export async function runMaintenance({ pool, clock }: Dependencies): Promise<void> {
  const now = clock.now();
  await deleteExpiredMagicLinks(pool, now);
  await deleteExpiredAttemptCounters(pool);
  await endExpiredSessions(pool, now);
  await deleteOldEvents(pool, now);
}
