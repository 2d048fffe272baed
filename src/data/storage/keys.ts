export const STORAGE_KEY_PREFIX = 'laneside/';
export const QUERY_CACHE_STORAGE_KEY = `${STORAGE_KEY_PREFIX}query-cache`;
export const ALERT_LOG_STORAGE_KEY = `${STORAGE_KEY_PREFIX}alert-log`;
export const SAVED_ALERTS_STORAGE_KEY = `${STORAGE_KEY_PREFIX}saved-alerts`;

export function getSliceStorageKey(sliceName: string): string {
  return `${STORAGE_KEY_PREFIX}state/${sliceName}`;
}
