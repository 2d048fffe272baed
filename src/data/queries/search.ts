import { keepPreviousData, queryOptions } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { SearchResults } from '@domain/types';

import { usePublicApi } from '../dataContext';
import { useIsOnline } from '../useIsOnline';
import { createQueryKey } from './queryClient';
import { useResource, type Resource } from './resource';

export const MIN_SEARCH_LENGTH = 2;
const MAX_SEARCH_LENGTH = 100;
const DEBOUNCE_MS = 200;

/** Keeps the previous results while the next ones load. Has no data for a text under `MIN_SEARCH_LENGTH`. */
export function useSearch(text: string): Resource<SearchResults> {
  const api = usePublicApi();
  const enteredText = text.trim().slice(0, MAX_SEARCH_LENGTH);
  const [searchText, setSearchText] = useState(enteredText);
  const isSearchable = searchText.length >= MIN_SEARCH_LENGTH;

  useEffect(() => {
    const timer = setTimeout(() => setSearchText(enteredText), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [enteredText]);

  // Offline, a new search never completes, and the previous results would be mistaken for its results.
  const keepsPreviousResults = useIsOnline() && isSearchable;
  return useResource(
    queryOptions<SearchResults>({
      queryKey: createQueryKey(null, 'search', searchText.toLowerCase()),
      queryFn: () => api.GET('/search', { params: { query: { q: searchText } } }),
      enabled: isSearchable,
      placeholderData: keepsPreviousResults ? keepPreviousData : undefined,
    }),
  );
}
