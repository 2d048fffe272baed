import type { Queryable } from '../../db/pool.js';
import type { ChampionVersionRecord } from './mapping.js';

export async function listUnknownVersionIds(db: Queryable, versionIds: number[]): Promise<string[]> {
  const { rows } = await db.query<{ id: string }>(
    `select unnest($1::bigint[]) as id
     except
     select id from champion_versions where id = any ($1)
      order by id`,
    [versionIds],
  );
  return rows.map(row => row.id);
}

/** A champion takes the name and the image of its latest version. */
export async function insertChampionVersions(
  db: Queryable,
  versions: ChampionVersionRecord[],
): Promise<void> {
  await db.query(
    `with incoming as (
            select *
              from jsonb_to_recordset($1) as version (id bigint, "championId" text, name text, "imageSourceUrl" text)
             where not exists (select from champion_versions where id = version.id)),
          upserted as (
            insert into champions (id, latest_version_id, name, image_source_url)
            select distinct on ("championId") "championId", id, name, "imageSourceUrl"
              from incoming
             order by "championId", id desc
                on conflict (id) do update
               set latest_version_id = excluded.latest_version_id, name = excluded.name,
                   image_source_url = coalesce(excluded.image_source_url, champions.image_source_url)
             where excluded.latest_version_id > champions.latest_version_id)
     insert into champion_versions (id, champion_id)
     select id, "championId" from incoming
         on conflict do nothing`,
    [JSON.stringify(versions)],
  );
}
