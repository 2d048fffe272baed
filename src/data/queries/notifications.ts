import { queryOptions } from '@tanstack/react-query';

import type { PushMessage, ScheduledAlert } from '@domain/types';

import type { Viewer } from '../dataContext';
import { TRANSIENT_QUERY_META } from './cachePersistence';
import { getPollDelayMs } from './polling';
import { ALWAYS_STALE, createQueryKey, type TypedQuery } from './queryClient';

// Covers a blocked event stream and a failed request.
const SYNC_INTERVAL_MS = 5 * 60_000;

const SHARED_OPTIONS = {
  staleTime: ALWAYS_STALE,
  // A paused request would hang the background task, in which the known connectivity can be out of date.
  networkMode: 'always',
  // A stored copy would be older than what the background task has since scheduled.
  meta: TRANSIENT_QUERY_META,
} as const;

/** Due `leadMs` before the start of its match, so a newer version of the match moves it. */
export type StartAlert = Omit<ScheduledAlert, 'fireAt'> & { leadMs: number };

function toStartAlert({ fireAt, ...alert }: ScheduledAlert): StartAlert {
  return { ...alert, leadMs: Date.parse(alert.match.startTime) - Date.parse(fireAt) };
}

/** The user's unexpired messages, whether or not this device has shown them. */
export function getMessagesQuery({ api, userId }: Viewer): TypedQuery<PushMessage[]> {
  return queryOptions({
    ...SHARED_OPTIONS,
    refetchInterval: query => getPollDelayMs(query, SYNC_INTERVAL_MS),
    queryKey: createQueryKey(userId, 'messages'),
    queryFn: async () => (await api.GET('/notifications')).items,
  });
}

export function getScheduledAlertsQuery({ api, userId }: Viewer): TypedQuery<StartAlert[]> {
  return queryOptions({
    ...SHARED_OPTIONS,
    refetchInterval: query => getPollDelayMs(query, SYNC_INTERVAL_MS),
    queryKey: createQueryKey(userId, 'scheduled-alerts'),
    queryFn: async () => (await api.GET('/notifications/scheduled')).items.map(toStartAlert),
  });
}
