import DataLoader from 'dataloader';
import { keyBy } from 'es-toolkit';
import type { BaseDependencies } from '../baseDependencies.js';
import { SECOND_MS } from '../time.js';
import { storeRecordJson } from './recordJson.js';

/** Resolves to the records of `ids`, in that order. An unknown id is left out. */
export type RecordLoader<Item> = (ids: string[]) => Promise<Item[]>;

/** Some records follow the clock: an overdue match stops being a team's next match. */
const MAX_AGE_MS = 30 * SECOND_MS;

/**
 * Shares records between personal responses, whose own queries then select only ids. Concurrent misses share one
 * query. The records are kept until any process changes content.
 */
export function createRecordCache<Item extends object>(
  { pubSub, clock }: Pick<BaseDependencies, 'pubSub' | 'clock'>,
  listRecords: (ids: string[]) => Promise<Item[]>,
  getId: (record: Item) => string,
): RecordLoader<Item> {
  const loader = new DataLoader<string, Item | undefined>(async ids => {
    const records = await listRecords([...ids]);
    records.forEach(storeRecordJson);
    const recordsById = keyBy(records, getId);
    return ids.map(id => recordsById[id]);
  });
  let expiryTime = 0;

  function clearCache(): void {
    loader.clearAll();
    expiryTime = clock.now().getTime() + MAX_AGE_MS;
  }
  pubSub.subscribe('content_changed', clearCache);
  pubSub.onReconnect(clearCache);

  return async ids => {
    if (clock.now().getTime() >= expiryTime) clearCache();
    const records = await Promise.all(ids.map(id => loader.load(id)));
    return records.filter(record => record !== undefined);
  };
}
