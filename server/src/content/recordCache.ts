import type { BaseDependencies } from '../baseDependencies.js';
import { SECOND_MS } from '../time.js';
import { storeFingerprint } from './fingerprint.js';

/** Resolves to the records of `ids`, in that order. An unknown id is left out. */
export type RecordLoader<Item> = (ids: string[]) => Promise<Item[]>;

/** Some records follow the clock: an overdue match stops being a team's next match. */
const MAX_AGE_MS = 30 * SECOND_MS;

/**
 * Shares records between personal responses, whose own queries then select only ids. The records are kept until
 * any process changes content.
 */
export function createRecordCache<Item extends object>(
  { pubSub, clock }: Pick<BaseDependencies, 'pubSub' | 'clock'>,
  listRecords: (ids: string[]) => Promise<Item[]>,
  getId: (record: Item) => string,
): RecordLoader<Item> {
  let currentCache = new Map<string, Item>();
  let expiryTime = 0;

  function replaceCache(): void {
    currentCache = new Map();
    expiryTime = clock.now().getTime() + MAX_AGE_MS;
  }
  pubSub.subscribe('content_changed', replaceCache);
  pubSub.onReconnect(replaceCache);

  return async ids => {
    if (clock.now().getTime() >= expiryTime) replaceCache();
    // A load that began before a change may have read the old rows, and finishes in the discarded cache.
    const cache = currentCache;
    const missingIds = ids.filter(id => !cache.has(id));
    if (missingIds.length > 0) {
      for (const record of await listRecords(missingIds)) {
        storeFingerprint(record);
        cache.set(getId(record), record);
      }
    }
    return ids.map(id => cache.get(id)).filter(record => record !== undefined);
  };
}
