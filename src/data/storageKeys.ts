export const QUERY_CACHE_STORAGE_KEY = 'laneside/query-cache';

export function getSliceStorageKey(sliceName: string): string {
  return `laneside/state/${sliceName}`;
}
