import { useIsFocused } from '@react-navigation/native';
import {
  hashKey,
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type QueryKey,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { Page } from '@domain/types';

import { useQueryResource, type PagedResource } from './resource';

interface PagedResourceOptions<Item> {
  queryKey: QueryKey;
  fetchPage(cursor: string | undefined): Promise<Page<Item>>;
  /** A first page that came with another resource. It is the list's data, without a request, until `loadMore`. */
  firstPage?: Page<Item>;
}

/** A rescheduled item can appear on two pages that were fetched at different times. */
export function mergePages<Item extends { id: string }>(pages: Page<Item>[]): Item[] {
  return [...new Map(pages.flatMap(page => page.items).map(item => [item.id, item])).values()];
}

export function usePagedResource<Item extends { id: string }>({
  queryKey,
  fetchPage,
  firstPage,
}: PagedResourceOptions<Item>): PagedResource<Item> {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const result = useInfiniteQuery<Page<Item>, Error, InfiniteData<Page<Item>>, QueryKey, string | null>({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    enabled: query => !firstPage || query.state.data !== undefined,
    subscribed: isFocused,
    notifyOnChangeProps: ['data', 'error', 'fetchStatus'],
  });
  const { hasNextPage, fetchStatus, fetchNextPage } = result;
  const resource = useQueryResource(queryKey, result, () =>
    result.isFetchNextPageError ? fetchNextPage() : result.refetch({ cancelRefetch: false }),
  );
  const pages = result.data?.pages ?? (firstPage && [firstPage]);
  const hasMore = Boolean(pages?.at(-1)?.nextCursor);

  // A list reports its end once, so the request stays pending through a refetch, a failure or a lost connection.
  const listEnd = hashKey([queryKey, pages?.length]);
  const [requestedListEnd, setRequestedListEnd] = useState<string>();
  const isNextPageDue = requestedListEnd === listEnd && hasNextPage && resource.failure === null;
  useEffect(() => {
    if (isNextPageDue && fetchStatus === 'idle') void fetchNextPage({ cancelRefetch: false });
  }, [isNextPageDue, fetchStatus, fetchNextPage]);

  function loadMore(): void {
    if (!hasMore) return;
    if (!result.data) queryClient.setQueryData(queryKey, { pages, pageParams: [null] });
    setRequestedListEnd(listEnd);
    if (resource.failure?.kind === 'unreachable') void fetchNextPage({ cancelRefetch: false });
  }

  return {
    ...resource,
    data: pages && mergePages(pages),
    hasMore,
    isLoadingMore: isNextPageDue || (result.isFetchingNextPage && fetchStatus === 'fetching'),
    loadMore,
  };
}
