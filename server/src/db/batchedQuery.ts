import DataLoader from 'dataloader';
import type { Pool } from 'pg';

/**
 * Defines a prepared lookup whose calls in one turn of the event loop share a round trip. No result is kept.
 * `text` receives the keys as the array `$1` and returns one row per key, in order, with one column.
 */
export function defineBatchedQuery<Key, Value>(
  name: string,
  text: string,
): (pool: Pool, key: Key) => Promise<Value> {
  const loaders = new WeakMap<Pool, DataLoader<Key, Value>>();

  function createLoader(pool: Pool): DataLoader<Key, Value> {
    const loader = new DataLoader<Key, Value>(
      async keys => {
        const { rows } = await pool.query<[Value]>({ name, text, values: [keys], rowMode: 'array' });
        return rows.map(([value]) => value);
      },
      { cache: false, batchScheduleFn: dispatch => setImmediate(dispatch) },
    );
    loaders.set(pool, loader);
    return loader;
  }

  return (pool, key) => (loaders.get(pool) ?? createLoader(pool)).load(key);
}
