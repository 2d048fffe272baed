import type { BaseDependencies } from '../../baseDependencies.js';
import { createRecordCache, type RecordLoader } from '../../content/recordCache.js';
import type { Queryable } from '../../db/pool.js';
import type { FavouriteTarget } from './queries.js';
import type { Favourite } from './schemas.js';

type FavouriteRow = Pick<Favourite, 'userId' | 'kind' | 'targetId' | 'alertLevel' | 'createdAt'>;

/** The part of a favourite that is the same for every user. */
interface TargetRecord {
  key: string;
  fields: Omit<Favourite, keyof FavouriteRow>;
}

function getTargetKey({ kind, targetId }: FavouriteTarget): string {
  return `${kind}:${targetId}`;
}

async function listTargetRecords(db: Queryable, keys: string[], now: Date): Promise<TargetRecord[]> {
  const { rows } = await db.query<TargetRecord>(
    `select key, build_favourite_target_json(split_part(key, ':', 1), split_part(key, ':', 2), $2) as fields
       from unnest($1::text[]) as key`,
    [keys, now],
  );
  return rows;
}

async function listFavouriteRows(db: Queryable, userId: string): Promise<FavouriteRow[]> {
  const { rows } = await db.query<FavouriteRow>({
    name: 'list-favourite-rows',
    text: `select user_id as "userId", kind, target_id as "targetId", alert_level as "alertLevel",
                  format_timestamp(created_at) as "createdAt"
             from favourites
            where user_id = $1
            order by created_at, kind, target_id`,
    values: [userId],
  });
  return rows;
}

export function createTargetCache(dependencies: BaseDependencies): RecordLoader<TargetRecord> {
  const { pool, clock } = dependencies;
  return createRecordCache(
    dependencies,
    keys => listTargetRecords(pool, keys, clock.now()),
    target => target.key,
  );
}

export async function listFavourites(
  db: Queryable,
  loadTargets: RecordLoader<TargetRecord>,
  userId: string,
): Promise<Favourite[]> {
  const rows = await listFavouriteRows(db, userId);
  const targets = await loadTargets(rows.map(getTargetKey));
  return rows.map((row, index) => ({ ...row, ...targets[index]?.fields }) as Favourite);
}

export async function findFavourite(
  db: Queryable,
  userId: string,
  target: FavouriteTarget,
  now: Date,
): Promise<Favourite | null> {
  const key = getTargetKey(target);
  const row = (await listFavouriteRows(db, userId)).find(favourite => getTargetKey(favourite) === key);
  if (!row) return null;

  const [record] = await listTargetRecords(db, [key], now);
  return { ...row, ...record?.fields } as Favourite;
}
