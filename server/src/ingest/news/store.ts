import { keyBy, uniq, uniqBy } from 'es-toolkit';
import type { Queryable } from '../../db/pool.js';
import { recordNewsEvents } from '../../notifications/events.js';
import { hashIdentifier, type NewsEntry } from './mapping.js';
import {
  listStoredNews,
  registerDocument,
  replacePlayerLinks,
  replaceTeamLinks,
  resolveTags,
  upsertNews,
  type NewsLink,
  type NewsRecord,
  type StoredNews,
  type TagTarget,
} from './queries.js';

function createNewsRecord(
  entry: NewsEntry,
  stored: StoredNews | undefined,
  targets: TagTarget[],
  now: Date,
): NewsRecord {
  // A tag keeps its first target, also after a team is renamed or another player takes the handle.
  const knownTargets = [...(stored?.tagTargets ?? []), ...targets];
  return {
    ...entry,
    // An item without a date, or dated in the future, takes the time at which it was first read.
    publishedAt:
      entry.publishedAt && entry.publishedAt <= now ? entry.publishedAt : (stored?.publishedAt ?? now),
    tagTargets: entry.tags.flatMap(tag => knownTargets.find(target => target.tag === tag) ?? []),
  };
}

function listLinks(items: NewsRecord[], kind: TagTarget['kind']): NewsLink[] {
  return items.flatMap(item =>
    item.tagTargets
      .filter(target => target.kind === kind)
      .map(target => ({ newsId: item.id, targetId: target.id })),
  );
}

/** Items that have left the document stay stored. */
export async function storeNews(
  db: Queryable,
  documentUrl: string,
  entries: NewsEntry[],
  now: Date,
): Promise<void> {
  const newsIds = entries.map(entry => entry.id);
  const storedById = keyBy(await listStoredNews(db, newsIds), stored => stored.id);
  const targets = await resolveTags(db, uniq(entries.flatMap(entry => entry.tags)));
  // Documents list the newest item first, so the first of two items with one id wins.
  const items = uniqBy(entries, entry => entry.id).map(entry =>
    createNewsRecord(entry, storedById[entry.id], targets, now),
  );
  await upsertNews(db, items);
  await replaceTeamLinks(db, newsIds, listLinks(items, 'team'));
  await replacePlayerLinks(db, newsIds, listLinks(items, 'player'));

  const isFirstRead = await registerDocument(db, hashIdentifier(documentUrl));
  const newIds = items.map(item => item.id).filter(id => !storedById[id]);
  if (!isFirstRead && newIds.length > 0) await recordNewsEvents(db, newIds, now);
}
