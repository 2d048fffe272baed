import { deleteExpiredAttemptCounters } from '../accounts/attemptLimits.js';
import { deleteExpiredMagicLinks } from '../accounts/magicLinkQueries.js';
import { endExpiredSessions } from '../accounts/sessions.js';
import type { Dependencies } from '../dependencies.js';
import { requeueUnsentMail } from '../accounts/mail/magicLinkJob.js';
import { deleteOldEvents } from '../notifications/deliveries.js';

/** Deletes expired rows and queues unsent mail again. */
export async function runMaintenance({ pool, clock }: Dependencies): Promise<void> {
  const now = clock.now();
  await deleteExpiredMagicLinks(pool, now);
  await requeueUnsentMail(pool, now);
  await deleteExpiredAttemptCounters(pool, now);
  await endExpiredSessions(pool, now);
  await deleteOldEvents(pool, now);
}
