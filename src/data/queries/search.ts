import { queryOptions, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { SearchResults } from '@domain/types';

import { usePublicApi } from '../dataContext';
import { createQueryKey } from './queryClient';
import { useResource, type Resource } from './resource';
import { searchStoredRecords } from './storedSearch';

export const MIN_SEARCH_LENGTH = 2;
const MAX_SEARCH_LENGTH = 100;
const DEBOUNCE_MS = 200;

/** Until the server answers, the data is what the cache holds for the text. A text under `MIN_SEARCH_LENGTH` has none. */
export function useSearch(enteredText: string): Resource<SearchResults> {
  const api = usePublicApi();
  const queryClient = useQueryClient();
  const text = enteredText.trim().slice(0, MAX_SEARCH_LENGTH);
  const isSearchable = text.length >= MIN_SEARCH_LENGTH;

  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  const resource = useResource(
    queryOptions({
      queryKey: createQueryKey(null, 'search', text.toLowerCase()),
      queryFn: () => api.GET('/search', { params: { query: { q: text } } }),
      enabled: isSearchable && text === debouncedText,
    }),
  );

  const stored = isSearchable && !resource.data ? searchStoredRecords(queryClient, text) : undefined;
  if (!stored) return resource;
  const failure = resource.failure && { ...resource.failure, updatedAt: stored.updatedAt };
  return { ...resource, data: stored.results, failure };
}
