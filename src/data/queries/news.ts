import { queryOptions } from '@tanstack/react-query';

import type { NewsDetail, NewsItem } from '@domain/types';

import { usePublicApi } from '../dataContext';
import { usePagedResource } from './pagedResource';
import { createQueryKey } from './queryClient';
import { useResource, type PagedResource, type Resource } from './resource';

export function useNewsList(category?: NewsItem['category']): PagedResource<NewsItem> {
  const api = usePublicApi();
  return usePagedResource({
    queryKey: createQueryKey(null, 'news', category ?? null),
    fetchPage: cursor => api.GET('/news', { params: { query: { category, cursor } } }),
  });
}

export function useNewsItem(id: string): Resource<NewsDetail> {
  const api = usePublicApi();
  return useResource(
    queryOptions({
      queryKey: createQueryKey(null, 'news-item', id),
      queryFn: () => api.GET('/news/{id}', { params: { path: { id } } }),
    }),
  );
}
