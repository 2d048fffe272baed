import {
  queryOptions,
  useMutation,
  useMutationState,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';

import type { NotificationPrefs } from '@domain/types';

import { getViewer, useViewer, type DataLayer, type Viewer } from '../dataContext';
import { selectSession } from '../store/session';
import { invalidateResources } from './invalidation';
import { createQueryKey, type TypedQuery } from './queryClient';
import { useResource, type Resource } from './resource';

type PrefsChange = Partial<Omit<NotificationPrefs, 'userId'>>;

const MUTATION_KEY = ['notification-prefs'];

function getNotificationPrefsQuery({ api, userId }: Viewer): TypedQuery<NotificationPrefs> {
  return queryOptions({
    queryKey: createQueryKey(userId, 'notification-prefs'),
    queryFn: () => api.GET('/notification-prefs'),
    enabled: userId !== null,
  });
}

/** For a single use, where a hook would add a request to every launch. Falls back to the cached preferences. */
export async function fetchNotificationPrefs(dataLayer: DataLayer): Promise<NotificationPrefs | undefined> {
  const { store, queryClient } = dataLayer;
  const query = getNotificationPrefsQuery(getViewer(dataLayer, selectSession(store.getState())));
  await queryClient.prefetchQuery({ ...query, networkMode: 'always' });
  return queryClient.getQueryData(query.queryKey);
}

/** The stored preferences with the changes in flight applied, so a failed change rolls back by itself. */
export function useNotificationPrefs(): Resource<NotificationPrefs> {
  const resource = useResource(getNotificationPrefsQuery(useViewer()));
  const pendingChanges = useMutationState({
    filters: { mutationKey: MUTATION_KEY, status: 'pending' },
    select: mutation => mutation.state.variables as PrefsChange,
  });
  return { ...resource, data: resource.data && Object.assign({}, resource.data, ...pendingChanges) };
}

export function useUpdateNotificationPrefs({
  onError,
}: {
  onError(): void;
}): UseMutationResult<NotificationPrefs, Error, PrefsChange> {
  const viewer = useViewer();
  const queryClient = useQueryClient();
  const { queryKey } = getNotificationPrefsQuery(viewer);
  return useMutation({
    mutationKey: MUTATION_KEY,
    // Changes are sent one at a time, so the last response holds them all.
    scope: { id: 'notification-prefs' },
    mutationFn: change => viewer.api.PUT('/notification-prefs', { body: change }),
    async onSuccess(prefs) {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, stored => stored && prefs);
      invalidateResources(queryClient, ['scheduled-alerts']);
    },
    onError,
  });
}
