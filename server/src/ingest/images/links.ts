import type { Queryable } from '../../db/pool.js';

async function linkLeagueLogos(db: Queryable): Promise<void> {
  await db.query(
    `update leagues
        set logo_hash = images.media_hash,
            accent_color = images.accent_color,
            logo_background = coalesce(images.logo_background, 'dark')
       from leagues as source
       left join images on images.source_url = source.logo_source_url and images.kind = 'logo'
      where leagues.id = source.id
        and (source.logo_source_url is null or images.status <> 'pending')
        and leagues.logo_hash is distinct from images.media_hash`,
  );
}

async function linkTeamLogos(db: Queryable): Promise<void> {
  await db.query(
    `update teams
        set logo_hash = images.media_hash,
            accent_color = images.accent_color,
            logo_background = coalesce(images.logo_background, 'dark')
       from teams as source
       left join images on images.source_url = source.logo_source_url and images.kind = 'logo'
      where teams.id = source.id
        and (source.logo_source_url is null or images.status <> 'pending')
        and teams.logo_hash is distinct from images.media_hash`,
  );
}

async function linkPlayerPhotos(db: Queryable): Promise<void> {
  await db.query(
    `update players
        set photo_hash = images.media_hash
       from players as source
       left join images on images.source_url = source.photo_source_url and images.kind = 'photo'
      where players.id = source.id
        and (source.photo_source_url is null or images.status <> 'pending')
        and players.photo_hash is distinct from images.media_hash`,
  );
}

async function linkNewsImages(db: Queryable): Promise<void> {
  await db.query(
    `update news
        set image_hash = images.media_hash
       from news as source
       left join images on images.source_url = source.image_source_url and images.kind = 'news'
      where news.id = source.id
        and (source.image_source_url is null or images.status <> 'pending')
        and news.image_hash is distinct from images.media_hash`,
  );
}

async function linkChampionImages(db: Queryable): Promise<void> {
  await db.query(
    `update champions
        set image_hash = images.media_hash
       from images
      where images.source_url = champions.image_source_url and images.kind = 'champion'
        and images.status <> 'pending'
        and champions.image_hash is distinct from images.media_hash`,
  );
}

/**
 * Copies each outcome to the records that reference it.
 * A record keeps its previous image until the first attempt at its new URL.
 */
export async function linkImages(db: Queryable): Promise<void> {
  await linkLeagueLogos(db);
  await linkTeamLogos(db);
  await linkPlayerPhotos(db);
  await linkNewsImages(db);
  await linkChampionImages(db);
}
