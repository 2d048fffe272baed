import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { getSliceStorageKey, QUERY_CACHE_STORAGE_KEY } from '../storageKeys';
import { createAppStore, type AppStore, type StoreState } from './store';
import { storedSliceSchemas } from './storedSchemas';

const FORMAT_VERSION = 1;

type SliceName = keyof StoreState;

// Each slice has its own row, so a corrupt row resets only that slice.
const SLICE_NAMES = Object.keys(storedSliceSchemas) as SliceName[];

async function readSlice(name: SliceName): Promise<Partial<StoreState>> {
  const rowSchema = z.object({ version: z.literal(FORMAT_VERSION), state: storedSliceSchemas[name] });
  try {
    const row = await AsyncStorage.getItem(getSliceStorageKey(name));
    return row === null ? {} : { [name]: rowSchema.parse(JSON.parse(row)).state };
  } catch {
    return {};
  }
}

export async function writeSlice<Name extends SliceName>(name: Name, state: StoreState[Name]): Promise<void> {
  const key = getSliceStorageKey(name);
  const row = JSON.stringify({ version: FORMAT_VERSION, state });
  try {
    await AsyncStorage.setItem(key, row);
  } catch {
    // When storage is full the query cache yields its space, because it can be fetched again.
    await AsyncStorage.removeItem(QUERY_CACHE_STORAGE_KEY);
    await AsyncStorage.setItem(key, row);
  }
}

/** Creates a store from the persisted state. It writes nothing until it is passed to `persistStore`. */
export async function loadStore(): Promise<AppStore> {
  const slices = await Promise.all(SLICE_NAMES.map(readSlice));
  return createAppStore(Object.assign({}, ...slices));
}

/** Writes each slice when it changes, and again after the next action if the write fails. */
export function persistStore(store: AppStore): () => void {
  const writtenState: Partial<Record<SliceName, unknown>> = { ...store.getState() };
  let lastWrite = Promise.resolve();

  async function writeChangedSlices(): Promise<void> {
    for (const name of SLICE_NAMES) {
      const state = store.getState()[name];
      if (state === writtenState[name]) continue;
      writtenState[name] = await writeSlice(name, state).then(
        () => state,
        () => undefined,
      );
    }
  }

  return store.subscribe(() => {
    lastWrite = lastWrite.then(writeChangedSlices);
  });
}
