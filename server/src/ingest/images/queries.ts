import { hash } from 'node:crypto';
import type { Queryable } from '../../db/pool.js';
import type { EncodedImage, ImageKind } from './encode.js';

export interface ImageSource {
  sourceUrl: string;
  kind: ImageKind;
  attemptCount: number;
}

/** Adds the URLs that records have started to reference, and removes those that none references any more. */
export async function registerImageSources(db: Queryable): Promise<void> {
  await db.query(
    `with referenced (source_url, kind) as (
            select logo_source_url, 'logo' from leagues
            union select logo_source_url, 'logo' from teams
            union select photo_source_url, 'photo' from players
            union select image_source_url, 'news' from news
            union select image_source_url, 'champion' from champions),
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

/** New images come before retries, and logos before the other kinds. */
export async function listDueImages(db: Queryable, now: Date, limit: number): Promise<ImageSource[]> {
  const { rows } = await db.query<ImageSource>(
    `select source_url as "sourceUrl", kind, attempt_count as "attemptCount"
       from images
      where status <> 'ready' and next_attempt_at <= $1
      order by attempt_count, kind <> 'logo', kind, source_url
      limit $2`,
    [now, limit],
  );
  return rows;
}

export async function recordImageAttempt(
  db: Queryable,
  source: ImageSource,
  nextAttemptAt: Date,
): Promise<void> {
  await db.query(
    `update images
        set attempt_count = attempt_count + 1, next_attempt_at = $3
      where source_url = $1 and kind = $2`,
    [source.sourceUrl, source.kind, nextAttemptAt],
  );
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
        set status = $3, next_attempt_at = $4
      where source_url = $1 and kind = $2`,
    [source.sourceUrl, source.kind, status, nextAttemptAt],
  );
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
              except select image_hash from news
              except select image_hash from champions)`,
  );
}
