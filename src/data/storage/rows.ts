import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { QUERY_CACHE_STORAGE_KEY } from './keys';
import { MIGRATIONS } from './migrations';

const FORMAT_VERSION = MIGRATIONS.length + 1;

const rowSchema = z.object({ version: z.int().min(1).max(FORMAT_VERSION), state: z.unknown() });

/** Resolves to the state under `key` in the current format, or undefined when the row is missing or corrupt. */
export async function readRow<State>(key: string, stateSchema: z.ZodType<State>): Promise<State | undefined> {
  try {
    const json = await AsyncStorage.getItem(key);
    if (json === null) return undefined;
    const row = rowSchema.parse(JSON.parse(json));
    const pendingMigrations = MIGRATIONS.slice(row.version - 1);
    return stateSchema.parse(pendingMigrations.reduce((state, migrate) => migrate(key, state), row.state));
  } catch {
    return undefined;
  }
}

export async function writeRow(key: string, state: unknown): Promise<void> {
  const json = JSON.stringify({ version: FORMAT_VERSION, state });
  try {
    await AsyncStorage.setItem(key, json);
  } catch {
    // When storage is full the query cache is removed to free space, because it can be fetched again.
    await AsyncStorage.removeItem(QUERY_CACHE_STORAGE_KEY);
    await AsyncStorage.setItem(key, json);
  }
}
