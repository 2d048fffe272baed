import { queryOptions } from '@tanstack/react-query';

import type { About } from '@domain/types';

import { usePublicApi } from '../dataContext';
import { createQueryKey } from './queryClient';
import { useResource, type Resource } from './resource';

export function useAbout(): Resource<About> {
  const api = usePublicApi();
  return useResource(
    queryOptions({ queryKey: createQueryKey(null, 'about'), queryFn: () => api.GET('/about') }),
  );
}
