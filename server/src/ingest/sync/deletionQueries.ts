import type { Queryable } from '../../db/pool.js';
import { MAX_RECREATION_SHIFT } from '../../follows/reminders/orphans.js';

/** One match of each of the latest splits, so that the deletion of a whole split leaves some of them. */
export async function listControlMatchIds(
  db: Queryable,
  excludedIds: string[],
  limit: number,
): Promise<string[]> {
  const { rows } = await db.query<{ id: string }>(
    `select control.id
       from splits
      cross join lateral (
              select id
                from matches
               where split_id = splits.id and id <> all($1)
               order by start_time
               limit 1) as control
      order by splits.starts_at desc nulls last
      limit $2`,
    [excludedIds, limit],
  );
  return rows.map(row => row.id);
}

/** The earlier stored matches that the new ones could be re-creations of. */
export async function listPossibleOriginalIds(db: Queryable, newMatchIds: string[]): Promise<string[]> {
  const { rows } = await db.query<{ id: string }>(
    `select distinct original.id
       from matches as successor
       join matches as original on original.pairing_key = successor.pairing_key
      where successor.id = any($1)
        and original.created_at < successor.created_at
        and original.start_time between successor.start_time - $2::interval and successor.start_time + $2::interval`,
    [newMatchIds, MAX_RECREATION_SHIFT],
  );
  return rows.map(row => row.id);
}

/** The stored splits of `leagueIds` that are not in `listedSplitIds`. */
export async function listOmittedSplitIds(
  db: Queryable,
  leagueIds: string[],
  listedSplitIds: string[],
): Promise<string[]> {
  const { rows } = await db.query<{ id: string }>(
    'select id from splits where league_id = any($1) and id <> all($2)',
    [leagueIds, listedSplitIds],
  );
  return rows.map(row => row.id);
}

export async function deleteSplitIfEmpty(db: Queryable, splitId: string): Promise<void> {
  await db.query(
    'delete from splits where id = $1 and not exists (select from matches where split_id = $1)',
    [splitId],
  );
}
