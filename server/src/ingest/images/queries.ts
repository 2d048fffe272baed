import { hash } from 'node:crypto';
import type { Queryable } from '../../db/pool.js';
import type { EncodedImage, ImageKind } from './encode.js';

export interface ImageSource {
  sourceUrl: string;
  kind: ImageKind;
  attemptCount: number;
}

const REFERENCED_SOURCES = `
  select logo_source_url as source_url, 'logo' as kind from leagues
  union select logo_source_url, 'logo' from teams
  union select photo_source_url, 'photo' from players
  union select image_source_url, 'news' from news`;

/** Adds the URLs that records have started to reference, and removes those that none references any more. */
export async function registerImageSources(db: Queryable): Promise<void> {
  await db.query(
    `with referenced as (${REFERENCED_SOURCES}),
          removed as (
            delete from images
             where not exists (
                     select from referenced
                      where (referenced.source_url, referenced.kind) = (images.source_url, images.kind)))
     insert into images (source_url, kind)
     select source_url, kind from referenced where source_url is not null
     except
     select source_url, kind from images`,
  );
}

/** New images come before retries, and logos before news images and photos. */
export async function listDueImages(db: Queryable, now: Date, limit: number): Promise<ImageSource[]> {
  const { rows } = await db.query<ImageSource>(
    `select source_url as "sourceUrl", kind, attempt_count as "attemptCount"
       from images
      where status <> 'ready' and next_attempt_at <= $1
      order by attempt_count, kind, source_url
      limit $2`,
    [now, limit],
  );
  return rows;
}

export async function storeImage(db: Queryable, source: ImageSource, image: EncodedImage): Promise<void> {
  const contentHash = hash('sha256', image.content).slice(0, 32);
  await db.query(
    `with inserted as (insert into media (hash, content) values ($3, $4) on conflict do nothing)
     update images
        set status = 'ready', media_hash = $3, accent_color = $5, logo_background = $6
      where source_url = $1 and kind = $2`,
    [source.sourceUrl, source.kind, contentHash, image.content, image.accentColor, image.logoBackground],
  );
}

export async function storeImageFailure(
  db: Queryable,
  source: ImageSource,
  status: 'failed' | 'refused',
  nextAttemptAt: Date,
): Promise<void> {
  await db.query(
    `update images
        set status = $3, attempt_count = attempt_count + 1, next_attempt_at = $4
      where source_url = $1 and kind = $2`,
    [source.sourceUrl, source.kind, status, nextAttemptAt],
  );
}

/**
 * Copies each outcome to the records that reference it, and returns the number of changed records.
 * A record keeps its previous image until the first attempt at its new URL.
 */
export async function linkImages(db: Queryable): Promise<number> {
  const logoStatements = ['leagues', 'teams'].map(
    table => `
      update ${table} as target
         set logo_hash = images.media_hash,
             accent_color = images.accent_color,
             logo_background = coalesce(images.logo_background, 'dark')
        from ${table} as source
        left join images on images.source_url = source.logo_source_url and images.kind = 'logo'
       where target.id = source.id
         and (source.logo_source_url is null or images.status <> 'pending')
         and target.logo_hash is distinct from images.media_hash`,
  );
  const pictureStatements = [
    { table: 'players', column: 'photo', kind: 'photo' },
    { table: 'news', column: 'image', kind: 'news' },
  ].map(
    ({ table, column, kind }) => `
      update ${table} as target
         set ${column}_hash = images.media_hash
        from ${table} as source
        left join images on images.source_url = source.${column}_source_url and images.kind = '${kind}'
       where target.id = source.id
         and (source.${column}_source_url is null or images.status <> 'pending')
         and target.${column}_hash is distinct from images.media_hash`,
  );
  let rowCount = 0;
  for (const statement of [...logoStatements, ...pictureStatements]) {
    rowCount += (await db.query(statement)).rowCount ?? 0;
  }
  return rowCount;
}

export async function deleteUnusedMedia(db: Queryable): Promise<void> {
  await db.query(
    `delete from media
      where hash in (
              select hash from media
              except select media_hash from images
              except select logo_hash from leagues
              except select logo_hash from teams
              except select photo_hash from players
              except select image_hash from news)`,
  );
}
