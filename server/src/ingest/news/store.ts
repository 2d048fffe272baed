import { keyBy, uniq, uniqBy } from 'es-toolkit';
import type { Queryable } from '../../db/pool.js';
import { recordNewsEvents } from '../../notifications/events.js';
import { hashIdentifier, type NewsEntry } from './mapping.js';
import {
  listStoredDates,
  registerDocument,
  replacePlayerLinks,
  replaceTeamLinks,
  resolveTags,
  upsertNews,
} from './queries.js';

async function storeTags(db: Queryable, entries: NewsEntry[]): Promise<void> {
  const targets = await resolveTags(db, uniq(entries.flatMap(entry => entry.tags)));
  const links = entries.flatMap(entry =>
    targets
      .filter(target => entry.tags.includes(target.tag))
      .map(target => ({ newsId: entry.id, kind: target.kind, targetId: target.id })),
  );
  const newsIds = entries.map(entry => entry.id);
  const teamLinks = links.filter(link => link.kind === 'team');
  const playerLinks = links.filter(link => link.kind === 'player');
  await replaceTeamLinks(db, newsIds, teamLinks);
  await replacePlayerLinks(db, newsIds, playerLinks);
}

/** Items that have left the document stay stored. */
export async function storeNews(
  db: Queryable,
  documentUrl: string,
  entries: NewsEntry[],
  now: Date,
): Promise<void> {
  const newsIds = entries.map(entry => entry.id);
  const storedById = keyBy(await listStoredDates(db, newsIds), stored => stored.id);
  // Documents list the newest item first, so the first of two items with one id wins.
  const items = uniqBy(entries, entry => entry.id).map(entry => ({
    ...entry,
    // An item without a date, or dated in the future, takes the time at which it was first read.
    publishedAt:
      entry.publishedAt && entry.publishedAt <= now
        ? entry.publishedAt
        : (storedById[entry.id]?.publishedAt ?? now),
  }));
  await upsertNews(db, items);
  await storeTags(db, items);

  const isFirstRead = await registerDocument(db, hashIdentifier(documentUrl));
  const newIds = items.map(item => item.id).filter(id => !storedById[id]);
  if (!isFirstRead && newIds.length > 0) await recordNewsEvents(db, newIds, now);
}
