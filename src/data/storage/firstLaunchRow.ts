import AsyncStorage from '@react-native-async-storage/async-storage';

import { getSliceStorageKey, STORAGE_KEY_PREFIX } from './keys';
import { writeRow } from './rows';

/** Marks the first launch as pending when the app has stored nothing. It must precede every other write. */
export async function markFreshInstall(): Promise<void> {
  try {
    const keys = await AsyncStorage.getAllKeys();
    if (keys.some(key => key.startsWith(STORAGE_KEY_PREFIX))) return;
    await writeRow(getSliceStorageKey('firstLaunch'), { isPending: true });
  } catch {
    // Without storage an answer could not be kept, so the question is left out.
  }
}
