import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import { z } from 'zod';

import { RESPONSE_SCHEMA_HASH } from '../api/validation';
import { QUERY_CACHE_STORAGE_KEY } from '../storage/keys';
import { isOutdatedByMissedEvents } from '../stream/refreshPolicy';

type StoredQuery = DehydratedState['queries'][number];

const CACHE_VERSION = `1:${RESPONSE_SCHEMA_HASH}`;
// Leaves room under 1 MB for the envelope around the queries.
const MAX_QUERIES_BYTE_COUNT = 990_000;
const MAX_STORED_PAGE_COUNT = 3;

/** Marks a query that the size limit drops last. */
export const PINNED_QUERY_META = { isPinned: true };

/** Marks a query that is never stored. */
export const TRANSIENT_QUERY_META = { isTransient: true };

const pagedDataSchema = z.object({ pages: z.array(z.unknown()), pageParams: z.array(z.unknown()) });

/** A launch refetches every stored page of a list, so only the first pages are stored. */
function truncatePages(data: unknown): unknown {
  const paged = pagedDataSchema.safeParse(data).data;
  if (!paged) return data;
  return {
    pages: paged.pages.slice(0, MAX_STORED_PAGE_COUNT),
    pageParams: paged.pageParams.slice(0, MAX_STORED_PAGE_COUNT),
  };
}

function prepareForStorage(query: StoredQuery): StoredQuery {
  return {
    ...query,
    state: {
      ...query.state,
      data: truncatePages(query.state.data),
      status: 'success',
      fetchStatus: 'idle',
      error: null,
      fetchFailureReason: null,
      fetchMeta: null,
    },
  };
}

/** Keeps the queries that fit, from the end of `queries`, in their order. */
function limitSize(queries: StoredQuery[]): StoredQuery[] {
  const encoder = new TextEncoder();
  const retained: StoredQuery[] = [];
  let totalByteCount = 0;
  for (const query of [...queries].reverse()) {
    const byteCount = encoder.encode(`${JSON.stringify(query)},`).length;
    if (byteCount > MAX_QUERIES_BYTE_COUNT) continue;
    totalByteCount += byteCount;
    if (totalByteCount > MAX_QUERIES_BYTE_COUNT) break;
    retained.unshift(query);
  }
  return retained;
}

export async function restoreQueryCache(queryClient: QueryClient): Promise<void> {
  const persister = createAsyncStoragePersister({ storage: AsyncStorage, key: QUERY_CACHE_STORAGE_KEY });
  try {
    await persistQueryClientRestore({ queryClient, persister, buster: CACHE_VERSION, maxAge: Infinity });
  } catch {
    // The library has discarded the unreadable row; queries restored before the failure are removed too.
    queryClient.clear();
  }
  await queryClient.invalidateQueries({ predicate: isOutdatedByMissedEvents });
}

/** Stores the cache after each change, least recently used query first, which is also the order of restoration. */
export function persistQueryCache(queryClient: QueryClient): () => void {
  const queryCache = queryClient.getQueryCache();
  const accessIndexByHash = new Map(queryCache.getAll().map((query, index) => [query.queryHash, index]));
  let nextAccessIndex = accessIndexByHash.size;

  function getPriority({ queryHash, meta }: StoredQuery): number {
    return meta?.isPinned ? Number.MAX_SAFE_INTEGER : (accessIndexByHash.get(queryHash) ?? 0);
  }

  function serializeClient(client: PersistedClient): string {
    const queries = client.clientState.queries
      .map(prepareForStorage)
      .sort((first, second) => getPriority(first) - getPriority(second));
    return JSON.stringify({ ...client, clientState: { mutations: [], queries: limitSize(queries) } });
  }

  const stopAccessTracking = queryCache.subscribe(event => {
    const isAccess =
      event.type === 'observerAdded' || (event.type === 'updated' && event.action.type === 'success');
    if (isAccess) accessIndexByHash.set(event.query.queryHash, nextAccessIndex++);
  });
  const stopPersisting = persistQueryClientSubscribe({
    queryClient,
    buster: CACHE_VERSION,
    persister: createAsyncStoragePersister({
      storage: AsyncStorage,
      key: QUERY_CACHE_STORAGE_KEY,
      serialize: serializeClient,
    }),
    dehydrateOptions: {
      // The default drops a query whose refetch failed, which is when its data is needed.
      shouldDehydrateQuery: query => query.state.data !== undefined && !query.meta?.isTransient,
    },
  });

  return () => {
    stopAccessTracking();
    stopPersisting();
  };
}
