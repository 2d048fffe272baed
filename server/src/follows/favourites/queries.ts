import {
  buildLeagueJson,
  buildMatchJson,
  buildPlayerWithTeamJson,
  buildTeamJson,
} from '../../content/contentJson.js';
import { selectValue, type Queryable } from '../../db/pool.js';
import { getOverdueThreshold } from '../../content/matches/queries.js';
import type { Favourite, FavouriteChange } from './schemas.js';

type FavouriteTarget = Pick<FavouriteChange, 'kind' | 'targetId'>;

interface FavouriteRow extends FavouriteTarget {
  userId: string;
  createdAt: Date;
  target: object;
}

const NEXT_MATCH_SQL = `
  select ${buildMatchJson('next_match')}
    from (select *
            from matches
           where (team_a_id = item.id or team_b_id = item.id)
             and (status = 'live' or status = 'scheduled' and start_time >= $2)
           order by status <> 'live', start_time, id
           limit 1) next_match`;

const FAVOURITES_SQL = `
  select user_id as "userId", kind, target_id as "targetId", created_at as "createdAt",
         case kind
           when 'team' then (select json_build_object('team', ${buildTeamJson('item')},
                                                      'nextMatch', (${NEXT_MATCH_SQL}))
                               from teams item
                              where item.id = target_id)
           when 'league' then (select json_build_object('league', ${buildLeagueJson('item')})
                                 from leagues item
                                where item.id = target_id)
           when 'player' then (select json_build_object('player', ${buildPlayerWithTeamJson('item')})
                                 from players item
                                where item.id = target_id)
         end as target
    from favourites
   where user_id = $1`;

function toFavourite({ target, createdAt, ...record }: FavouriteRow): Favourite {
  return { ...record, createdAt: createdAt.toISOString(), ...target } as Favourite;
}

export async function listFavourites(db: Queryable, userId: string, now: Date): Promise<Favourite[]> {
  const { rows } = await db.query<FavouriteRow>({
    name: 'list-favourites',
    text: `${FAVOURITES_SQL} order by created_at, kind, target_id`,
    values: [userId, getOverdueThreshold(now)],
  });
  return rows.map(toFavourite);
}

export async function findFavourite(
  db: Queryable,
  userId: string,
  { kind, targetId }: FavouriteTarget,
  now: Date,
): Promise<Favourite | null> {
  const { rows } = await db.query<FavouriteRow>({
    name: 'find-favourite',
    text: `${FAVOURITES_SQL} and kind = $3 and target_id = $4`,
    values: [userId, getOverdueThreshold(now), kind, targetId],
  });
  return rows.map(toFavourite)[0] ?? null;
}

export async function countOtherFavourites(
  db: Queryable,
  userId: string,
  { kind, targetId }: FavouriteTarget,
): Promise<number> {
  const count = await selectValue<number>(
    db,
    `select count(*)::integer
       from favourites
      where user_id = $1 and kind = $2 and target_id <> $3`,
    [userId, kind, targetId],
  );
  return count ?? 0;
}

export async function insertFavourite(
  db: Queryable,
  userId: string,
  { kind, targetId }: FavouriteTarget,
  now: Date,
): Promise<void> {
  await db.query(
    `insert into favourites (user_id, kind, target_id, created_at)
     values ($1, $2, $3, $4)
         on conflict do nothing`,
    [userId, kind, targetId, now],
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
