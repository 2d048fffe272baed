import type { Queryable } from '../../db/pool.js';
import { HttpError } from '../../errors.js';
import { acceptFollowChange } from '../followChanges.js';
import { countOtherFavourites, deleteFavourite, upsertFavourite } from './queries.js';
import { findFavourite } from './records.js';
import type { FavouriteAddition, FavouriteChange, FavouriteState } from './schemas.js';

const MAX_FAVOURITES_PER_KIND = 50;

/** Returns the stored state, which a later change may have decided. */
export async function addFavourite(
  db: Queryable,
  userId: string,
  change: FavouriteAddition,
  now: Date,
): Promise<FavouriteState> {
  if (await acceptFollowChange(db, userId, change, now)) {
    if ((await countOtherFavourites(db, userId, change)) >= MAX_FAVOURITES_PER_KIND) {
      const message = `The limit of ${MAX_FAVOURITES_PER_KIND} favourites of kind "${change.kind}" is reached`;
      throw new HttpError(409, 'favourite_limit', message);
    }
    await upsertFavourite(db, userId, change, now);
  }
  return { favourite: await findFavourite(db, userId, change, now) };
}

/** Returns the stored state, which a later change may have decided. */
export async function removeFavourite(
  db: Queryable,
  userId: string,
  change: FavouriteChange,
  now: Date,
): Promise<FavouriteState> {
  if (await acceptFollowChange(db, userId, change, now)) await deleteFavourite(db, userId, change);
  return { favourite: await findFavourite(db, userId, change, now) };
}
