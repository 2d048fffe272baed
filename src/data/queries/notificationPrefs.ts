import {
  useMutation,
  useMutationState,
  useQueryClient,
  type QueryKey,
  type UseMutationResult,
} from '@tanstack/react-query';

import type { NotificationPrefs } from '@domain/types';

import { readBody, type ApiClient } from '../api/client';
import { useSessionApi } from '../dataContext';
import { useStoreSelector } from '../store/hooks';
import { selectUserId } from '../store/session';
import { createQueryKey } from './queryClient';
import { useResource, type Resource } from './resource';

type PrefsChange = Partial<Omit<NotificationPrefs, 'userId'>>;

const MUTATION_KEY = ['notification-prefs'];

export function getNotificationPrefsQuery(
  api: ApiClient,
  userId: string | null,
): { queryKey: QueryKey; queryFn(): Promise<NotificationPrefs>; enabled: boolean } {
  return {
    queryKey: createQueryKey(userId, 'notification-prefs'),
    queryFn: () => readBody(api.GET('/notification-prefs')),
    enabled: userId !== null,
  };
}

/** The stored preferences with the changes in flight applied, so a failed change rolls back by itself. */
export function useNotificationPrefs(): Resource<NotificationPrefs> {
  const resource = useResource(getNotificationPrefsQuery(useSessionApi(), useStoreSelector(selectUserId)));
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
  const api = useSessionApi();
  const queryClient = useQueryClient();
  const { queryKey } = getNotificationPrefsQuery(api, useStoreSelector(selectUserId));
  return useMutation({
    mutationKey: MUTATION_KEY,
    // Changes are sent one at a time, so the last response holds them all.
    scope: { id: 'notification-prefs' },
    mutationFn: change => readBody(api.PUT('/notification-prefs', { body: change })),
    async onSuccess(prefs) {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData<NotificationPrefs>(queryKey, stored => stored && prefs);
    },
    onError,
  });
}
