import { LRUCache } from 'lru-cache';
import type { Dependencies } from '../dependencies.js';

/** Some content follows the clock (an overdue match stops being a next match), so entries also expire. */
const ENTRY_TTL_MS = 30_000;

export interface ContentCache<Value> {
  find(key: string): Value | undefined;
  /** Returns a stored value synchronously. Concurrent misses on one key share one call of `load`. */
  get(key: string, load: () => Promise<Value>): Value | Promise<Value>;
}

/** A bounded cache of values derived from content, emptied when any process changes that content. */
export function createContentCache<Value extends { byteCount: number }>(
  { pubSub, clock }: Dependencies,
  maxByteCount: number,
): ContentCache<Value> {
  const pendingLoads = new Map<string, Promise<Value>>();
  const entries = new LRUCache<string, Value>({
    maxSize: maxByteCount,
    sizeCalculation: (value, key) => value.byteCount + key.length,
    ttl: ENTRY_TTL_MS,
    ttlResolution: 0,
    perf: { now: () => clock.now().getTime() },
  });

  function clearEntries(): void {
    entries.clear();
    pendingLoads.clear();
  }

  async function loadEntry(key: string, load: () => Promise<Value>): Promise<Value> {
    const pendingLoad = load();
    pendingLoads.set(key, pendingLoad);
    try {
      const value = await pendingLoad;
      // A load that began before a change may have read the old rows, so its value is not stored.
      if (pendingLoads.get(key) === pendingLoad) entries.set(key, value);
      return value;
    } finally {
      if (pendingLoads.get(key) === pendingLoad) pendingLoads.delete(key);
    }
  }

  pubSub.subscribe('content_changed', clearEntries);
  pubSub.onReconnect(clearEntries);

  return {
    find: key => entries.get(key),
    get: (key, load) => entries.get(key) ?? pendingLoads.get(key) ?? loadEntry(key, load),
  };
}
