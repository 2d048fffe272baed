import { keepPreviousData } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { SearchResults } from '@domain/types';

import { readBody } from '../api/client';
import { usePublicApi } from '../dataContext';
import { useIsOnline } from '../useIsOnline';
import { createQueryKey } from './queryClient';
import { useResource, type Resource } from './resource';

export const MIN_SEARCH_LENGTH = 2;
const DEBOUNCE_MS = 200;

/** Keeps the previous results while the next ones load. Has no data for a text under `MIN_SEARCH_LENGTH`. */
export function useSearch(text: string): Resource<SearchResults> {
  const api = usePublicApi();
  const [searchText, setSearchText] = useState(text.trim());
  const isSearchable = searchText.length >= MIN_SEARCH_LENGTH;

  useEffect(() => {
    const timer = setTimeout(() => setSearchText(text.trim()), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  // Offline, a new search never completes, and the previous results would pass for its answer.
  const keepsPreviousResults = useIsOnline() && isSearchable;
  return useResource<SearchResults>({
    queryKey: createQueryKey(null, 'search', searchText.toLowerCase()),
    queryFn: () => readBody(api.GET('/search', { params: { query: { q: searchText } } })),
    enabled: isSearchable,
    placeholderData: keepsPreviousResults ? keepPreviousData : undefined,
  });
}
