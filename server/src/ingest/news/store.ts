import type { Queryable } from '../../db/pool.js';
import { recordNewsEvents } from '../../notifications/events.js';
import { deduplicateById, indexById } from '../../collections.js';
import { replaceChildRows, upsertRows } from '../store/rows.js';
import { hashIdentifier, type NewsEntry } from './mapping.js';

interface TagTarget {
  tag: string;
  kind: 'team' | 'player';
  id: string;
}

/** A tag resolves when exactly one team or player has that name, or when it is `team:<id>` or `player:<id>`. */
async function resolveTags(db: Queryable, tags: string[]): Promise<Map<string, TagTarget>> {
  const { rows } = await db.query<TagTarget>(
    `select tag, min(target.kind) as kind, min(target.id) as id
       from unnest($1::text[]) as tag
      cross join normalize_search_text(tag) as search_text
      cross join lateral (
              select 'team' as kind, id
                from teams
               where search_name = search_text or id = substring(search_text from '^team ?: ?(.+)')
              union all
              select 'player', id
                from players
               where search_handle = search_text or id = substring(search_text from '^player ?: ?(.+)')) as target
      group by tag
     having count(*) = 1`,
    [[...new Set(tags)]],
  );
  return new Map(rows.map(target => [target.tag, target]));
}

async function listStoredDates(
  db: Queryable,
  newsIds: string[],
): Promise<{ id: string; publishedAt: Date }[]> {
  const { rows } = await db.query<{ id: string; publishedAt: Date }>(
    'select id, published_at as "publishedAt" from news where id = any($1)',
    [newsIds],
  );
  return rows;
}

/** Returns true at the document's first read. */
async function registerDocument(db: Queryable, documentUrl: string): Promise<boolean> {
  const { rowCount } = await db.query(
    'insert into news_documents (url_hash) values ($1) on conflict do nothing',
    [hashIdentifier(documentUrl)],
  );
  return rowCount === 1;
}

async function storeTags(db: Queryable, items: (NewsEntry & { publishedAt: Date })[]): Promise<void> {
  const newsIds = items.map(item => item.id);
  const allTags = items.flatMap(item => item.tags);
  const targetsByTag = await resolveTags(db, allTags);
  for (const kind of ['team', 'player'] as const) {
    const targetKey = `${kind}Id`;
    const rows = items.flatMap(({ id, tags, publishedAt }) => {
      const targets = tags.flatMap(tag => targetsByTag.get(tag) ?? []).filter(target => target.kind === kind);
      return deduplicateById(targets).map(target => ({ newsId: id, [targetKey]: target.id, publishedAt }));
    });
    await replaceChildRows(db, `news_${kind}s`, ['newsId', targetKey], newsIds, rows);
  }
}

/** Items that have left the document stay stored. */
export async function storeNews(
  db: Queryable,
  documentUrl: string,
  entries: NewsEntry[],
  now: Date,
): Promise<void> {
  const newsIds = entries.map(entry => entry.id);
  const storedById = indexById(await listStoredDates(db, newsIds));
  // Documents list the newest item first, so the first of two items with one id wins.
  const items = deduplicateById(entries.toReversed()).map(entry => ({
    ...entry,
    // An item without a date, or dated in the future, takes the time at which it was first read.
    publishedAt:
      entry.publishedAt && entry.publishedAt <= now
        ? entry.publishedAt
        : (storedById.get(entry.id)?.publishedAt ?? now),
  }));
  const rows = items.map(({ tags, ...row }) => row);
  await upsertRows(db, 'news', rows);
  await storeTags(db, items);

  const isFirstRead = await registerDocument(db, documentUrl);
  const newIds = items.map(item => item.id).filter(id => !storedById.has(id));
  if (!isFirstRead && newIds.length > 0) await recordNewsEvents(db, newIds, now);
}
