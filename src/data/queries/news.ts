import type { NewsDetail, NewsItem } from '@domain/types';

import { readBody } from '../api/client';
import { usePublicApi } from '../dataContext';
import { createQueryKey } from './queryClient';
import { usePagedResource, useResource, type PagedResource, type Resource } from './resource';

export function useNewsList(category?: NewsItem['category']): PagedResource<NewsItem> {
  const api = usePublicApi();
  return usePagedResource({
    queryKey: createQueryKey(null, 'news', category ?? null),
    fetchPage: cursor => readBody(api.GET('/news', { params: { query: { category, cursor } } })),
  });
}

export function useNewsItem(id: string): Resource<NewsDetail> {
  const api = usePublicApi();
  return useResource({
    queryKey: createQueryKey(null, 'news-item', id),
    queryFn: () => readBody(api.GET('/news/{id}', { params: { path: { id } } })),
  });
}
