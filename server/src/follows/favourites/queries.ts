import type { Queryable } from '../../db/pool.js';
import type { FavouriteAddition, FavouriteChange } from './schemas.js';

export type FavouriteTarget = Pick<FavouriteChange, 'kind' | 'targetId'>;

export interface FavouriteIds {
  teamIds: string[];
  leagueIds: string[];
  playerIds: string[];
  /** The current teams of the favourite players. */
  playerTeamIds: string[];
}

/** Null for a user without favourites. */
export async function findFavouriteIds(db: Queryable, userId: string): Promise<FavouriteIds | null> {
  const { rows } = await db.query<FavouriteIds>({
    name: 'find-favourite-ids',
    text: `with targets as (select kind, target_id as id from favourites where user_id = $1)
           select array(select id from targets where kind = 'team') as "teamIds",
                  array(select id from targets where kind = 'league' order by id) as "leagueIds",
                  array(select id from targets where kind = 'player') as "playerIds",
                  array(select team_id
                          from targets
                          join players using (id)
                         where kind = 'player' and team_id is not null) as "playerTeamIds"
            where exists (select from targets)`,
    values: [userId],
  });
  return rows[0] ?? null;
}

export async function countOtherFavourites(
  db: Queryable,
  userId: string,
  { kind, targetId }: FavouriteTarget,
): Promise<number> {
  const { rows } = await db.query<{ count: number }>(
    `select count(*)::integer
       from favourites
      where user_id = $1 and kind = $2 and target_id <> $3`,
    [userId, kind, targetId],
  );
  return rows[0]?.count ?? 0;
}

/** Without `alertLevel`, a stored favourite keeps its level. */
export async function upsertFavourite(
  db: Queryable,
  userId: string,
  { kind, targetId, alertLevel }: FavouriteAddition,
  now: Date,
): Promise<void> {
  await db.query(
    `insert into favourites (user_id, kind, target_id, alert_level, created_at)
     values ($1, $2, $3, coalesce($4, 'all'), $5)
         on conflict (user_id, kind, target_id) do update
        set alert_level = coalesce($4, favourites.alert_level)`,
    [userId, kind, targetId, alertLevel, now],
  );
}

export async function deleteFavourite(
  db: Queryable,
  userId: string,
  { kind, targetId }: FavouriteTarget,
): Promise<void> {
  await db.query('delete from favourites where user_id = $1 and kind = $2 and target_id = $3', [
    userId,
    kind,
    targetId,
  ]);
}
