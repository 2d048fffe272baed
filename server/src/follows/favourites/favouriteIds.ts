import { defineBatchedQuery } from '../../db/batchedQuery.js';

export interface FavouriteIds {
  teamIds: string[];
  leagueIds: string[];
  playerIds: string[];
  /** The current teams of the favourite players. */
  playerTeamIds: string[];
}

/** The key is a user id. */
export const findFavouriteIds = defineBatchedQuery<string, FavouriteIds>(
  'find-favourite-ids',
  `select (select json_build_object(
                    'teamIds', coalesce(array_agg(target_id) filter (where kind = 'team'), '{}'),
                    'leagueIds', coalesce(array_agg(target_id) filter (where kind = 'league'), '{}'),
                    'playerIds', coalesce(array_agg(target_id) filter (where kind = 'player'), '{}'),
                    'playerTeamIds', array_remove(coalesce(
                      array_agg((select team_id from players where id = target_id)) filter (where kind = 'player'),
                      '{}'), null))
             from favourites
            where user_id = keys.user_id)
     from unnest($1::uuid[]) with ordinality as keys (user_id, position)
    order by position`,
);
