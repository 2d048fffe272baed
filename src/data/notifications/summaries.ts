import type { LocalNotification, PushChannel } from '@platform/pushChannel';

import type { AlertLog } from './alertLog';

/** A longer backlog arrives as one summary. */
const MAX_SEPARATE_MESSAGE_COUNT = 3;

/** `items` are oldest first. */
export type SummaryComposer = (items: LocalNotification[]) => LocalNotification;

/** Returns the notifications that show `backlog`. A summary is logged with its items. */
export function summarizeBacklog(
  backlog: LocalNotification[],
  log: AlertLog,
  composeSummary: SummaryComposer,
): LocalNotification[] {
  if (backlog.length <= MAX_SEPARATE_MESSAGE_COUNT) return backlog;
  const summary = composeSummary(backlog);
  log.set(summary.id, { state: 'shown', alertAt: Date.now(), items: backlog });
  return [summary];
}

/** Silently rewrites the summaries in the tray without the items whose subject has a notification in `arrivals`. */
export async function removeSupersededItems(
  channel: PushChannel,
  arrivals: LocalNotification[],
  log: AlertLog,
  composeSummary: SummaryComposer,
): Promise<void> {
  for (const [id, entry] of log) {
    const items = entry.items?.filter(item => !arrivals.some(({ path }) => path === item.path));
    if (!items || items.length === entry.items?.length) continue;
    log.set(id, { ...entry, items });

    const replacement = items.length > 1 ? composeSummary(items) : items[0];
    const isDisplayed = (await channel.listDisplayedIds()).includes(id);
    if (replacement && isDisplayed) await channel.display({ ...replacement, id, category: 'quiet' });
    else await channel.dismiss(id);
  }
}
