import { readBody } from '../api/client';
import { usePublicApi } from '../dataContext';
import { createQueryKey } from './queryClient';
import { useResource, type Resource } from './resource';

export function useAbout(): Resource<{ feedAttribution: string | null }> {
  const api = usePublicApi();
  return useResource({ queryKey: createQueryKey(null, 'about'), queryFn: () => readBody(api.GET('/about')) });
}
