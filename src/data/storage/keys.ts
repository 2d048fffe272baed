export const QUERY_CACHE_STORAGE_KEY = 'laneside/query-cache';
export const ALERT_LOG_STORAGE_KEY = 'laneside/alert-log';
export const SAVED_ALERTS_STORAGE_KEY = 'laneside/saved-alerts';

export function getSliceStorageKey(sliceName: string): string {
  return `laneside/state/${sliceName}`;
}
