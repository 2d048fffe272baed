import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@platform/services';

import { useViewer } from '../dataContext';
import { getFavouritesQuery } from '../queries/follows';
import { useActionListener, useStoreDispatch } from '../store/hooks';
import { changeQueued } from '../store/queue';
import { requestPermission } from './permission';

/** Asks for the permission at the first star or bell, or on signing in to an account that has favourites. */
export function usePermissionPrompt(): void {
  const { pushChannel } = useServices();
  const dispatch = useStoreDispatch();
  const { data: hasFavourites } = useQuery({
    ...getFavouritesQuery(useViewer()),
    enabled: false,
    select: favourites => favourites.length > 0,
  });

  useActionListener(changeQueued, ({ payload }) => {
    if (payload.change.isActive) void dispatch(requestPermission(pushChannel));
  });

  useEffect(() => {
    if (hasFavourites) void dispatch(requestPermission(pushChannel));
  }, [hasFavourites, dispatch, pushChannel]);
}
