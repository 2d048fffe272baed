import { useFavouriteIds } from '@data/queries/favourites';
import { selectQueue } from '@data/store/queue';
import { sessionStarted } from '@data/store/session';
import { setFollowed } from '@data/sync/setFollowed';
import type { FavouriteTarget } from '@domain/followChanges';
import type { UserProfile } from '@domain/types';

import { buildUser } from './accountBuilders';
import { buildTeam } from './builders';
import { getFakeToken } from './fakeAccount';
import type { DeviceOptions } from './fakeDevice';
import { renderDataHook } from './renderDataHook';

export function buildTeamTarget(id: string): FavouriteTarget {
  return { kind: 'team', team: buildTeam({ id }) };
}

/** Runs the data layer for a signed-in user. `getValue` returns the ids of the teams that show a star. */
export async function renderFavouriteQueue(options: DeviceOptions = {}) {
  const app = await renderDataHook(() => useFavouriteIds('team'), { user: buildUser(), ...options });
  const { store } = app.dataLayer;
  return {
    ...app,
    setStar: (id: string, isActive = true) =>
      app.runAction(() => setFollowed(app.dataLayer, buildTeamTarget(id), isActive)),
    signIn: (user: UserProfile) =>
      app.runAction(() => store.dispatch(sessionStarted({ token: getFakeToken(user), user }))),
    getQueue: () => selectQueue(store.getState()),
    getServerIds: () => app.api.account.favourites.map(favourite => favourite.targetId),
  };
}
