import { writeInitialRows } from '../storage/initialRows';
import { getSliceStorageKey } from '../storage/keys';
import { readRow, writeRow } from '../storage/rows';
import { createAppStore, type AppStore, type StoreState } from './store';
import { storedSliceSchemas } from './storedSchemas';

type SliceName = keyof StoreState;

// Each slice has its own row, so a corrupt row resets only that slice.
const SLICE_NAMES = Object.keys(storedSliceSchemas) as SliceName[];

async function readSlice<Name extends SliceName>(name: Name): Promise<Partial<StoreState>> {
  const state = await readRow(getSliceStorageKey(name), storedSliceSchemas[name]);
  return state === undefined ? {} : { [name]: state };
}

/** Creates a store from the persisted state. Its changes are not written until it is passed to `persistStore`. */
export async function loadStore(): Promise<AppStore> {
  await writeInitialRows();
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
      writtenState[name] = await writeRow(getSliceStorageKey(name), state).then(
        () => state,
        () => undefined,
      );
    }
  }

  return store.subscribe(() => {
    lastWrite = lastWrite.then(writeChangedSlices);
  });
}
