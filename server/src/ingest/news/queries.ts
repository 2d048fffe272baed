import type { Queryable } from '../../db/pool.js';
import type { NewsEntry } from './mapping.js';

export type NewsRecord = NewsEntry & { publishedAt: Date; tagTargets: TagTarget[] };

export type StoredNews = Pick<NewsRecord, 'id' | 'publishedAt' | 'tagTargets'>;

export interface TagTarget {
  tag: string;
  kind: 'team' | 'player';
  id: string;
}

export interface NewsLink {
  newsId: string;
  targetId: string;
}

/** A tag resolves when exactly one team or player has that name, or when it is `team:<id>` or `player:<id>`. */
export async function resolveTags(db: Queryable, tags: string[]): Promise<TagTarget[]> {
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
    [tags],
  );
  return rows;
}

export async function listStoredNews(db: Queryable, newsIds: string[]): Promise<StoredNews[]> {
  const { rows } = await db.query<StoredNews>(
    'select id, published_at as "publishedAt", tag_targets as "tagTargets" from news where id = any($1)',
    [newsIds],
  );
  return rows;
}

export async function upsertNews(db: Queryable, entries: NewsRecord[]): Promise<void> {
  await db.query(
    `insert into news (id, title, body, category, source_url, image_source_url, published_at, tag_targets)
     select *
       from jsonb_to_recordset($1) as incoming (
              id text, title text, body text, category text,
              "sourceUrl" text, "imageSourceUrl" text, "publishedAt" timestamptz, "tagTargets" jsonb)
     except
     select id, title, body, category, source_url, image_source_url, published_at, tag_targets
       from news
      where id = any($2)
         on conflict (id) do update
        set title = excluded.title, body = excluded.body, category = excluded.category,
            source_url = excluded.source_url, image_source_url = excluded.image_source_url,
            published_at = excluded.published_at, tag_targets = excluded.tag_targets`,
    [JSON.stringify(entries), entries.map(entry => entry.id)],
  );
}

/** Makes `links` the only team links of the items in `newsIds`. */
export async function replaceTeamLinks(db: Queryable, newsIds: string[], links: NewsLink[]): Promise<void> {
  await db.query(
    `with incoming as (
            select * from jsonb_to_recordset($2) as link ("newsId" text, "targetId" text)),
          deleted as (
            delete from news_teams
             where news_id = any($1) and (news_id, team_id) not in (select * from incoming))
     insert into news_teams (news_id, team_id, published_at)
     select news.id, incoming."targetId", news.published_at
       from incoming
       join news on news.id = incoming."newsId"
         on conflict do nothing`,
    [newsIds, JSON.stringify(links)],
  );
}

/** Makes `links` the only player links of the items in `newsIds`. */
export async function replacePlayerLinks(db: Queryable, newsIds: string[], links: NewsLink[]): Promise<void> {
  await db.query(
    `with incoming as (
            select * from jsonb_to_recordset($2) as link ("newsId" text, "targetId" text)),
          deleted as (
            delete from news_players
             where news_id = any($1) and (news_id, player_id) not in (select * from incoming))
     insert into news_players (news_id, player_id, published_at)
     select news.id, incoming."targetId", news.published_at
       from incoming
       join news on news.id = incoming."newsId"
         on conflict do nothing`,
    [newsIds, JSON.stringify(links)],
  );
}

/** Returns true at the document's first read. */
export async function registerDocument(db: Queryable, urlHash: string): Promise<boolean> {
  const { rowCount } = await db.query(
    'insert into news_documents (url_hash) values ($1) on conflict do nothing',
    [urlHash],
  );
  return rowCount === 1;
}
