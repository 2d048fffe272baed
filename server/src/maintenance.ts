import { deleteExpiredAttemptCounters } from './accounts/attemptLimits.js';
import { deleteExpiredMagicLinks } from './accounts/magicLinkQueries.js';
import { endExpiredSessions } from './accounts/sessions.js';
import type { Dependencies } from './dependencies.js';
import { deleteExpiredOrphanedReminders } from './follows/reminders/orphans.js';
import { deletePastReminders } from './follows/reminders/queries.js';
import { deleteOldEvents } from './notifications/deliveries.js';
import { deleteOldAnnouncements } from './notifications/stream/missedEvents.js';

/** Deletes expired rows. */
export async function runMaintenance({ pool, clock }: Dependencies): Promise<void> {
  const now = clock.now();
  await deleteExpiredMagicLinks(pool, now);
  await deleteExpiredAttemptCounters(pool);
  await endExpiredSessions(pool, now);
  await deletePastReminders(pool, now);
  await deleteExpiredOrphanedReminders(pool, now);
  await deleteOldEvents(pool, now);
  await deleteOldAnnouncements(pool);
}
