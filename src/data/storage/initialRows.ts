import AsyncStorage from '@react-native-async-storage/async-storage';

import { getSliceStorageKey, STORAGE_KEY_PREFIX } from './keys';
import { writeRow } from './rows';

const FIRST_LAUNCH_KEY = getSliceStorageKey('firstLaunch');
const PREFERENCES_KEY = getSliceStorageKey('preferences');

// Version 1 stored its preferences only once one had changed.
const VERSION_1_DEFAULT_PREFERENCES_ROW = {
  version: 1,
  state: {
    theme: 'system',
    language: 'system',
    spoilers: { isEnabled: false, leagueIds: null, revealedKeys: [] },
  },
};

/**
 * Marks a fresh install, and gives an upgrade from version 1, which has no such mark, the preferences that it
 * ran with. It must precede every other write.
 */
export async function writeInitialRows(): Promise<void> {
  try {
    const keys = await AsyncStorage.getAllKeys();
    if (!keys.some(key => key.startsWith(STORAGE_KEY_PREFIX))) {
      await writeRow(FIRST_LAUNCH_KEY, { isPending: true });
    } else if (!keys.includes(FIRST_LAUNCH_KEY) && !keys.includes(PREFERENCES_KEY)) {
      await AsyncStorage.setItem(PREFERENCES_KEY, JSON.stringify(VERSION_1_DEFAULT_PREFERENCES_ROW));
    }
  } catch {
    // Without storage, the app starts with its defaults and asks no question whose answer it could not keep.
  }
}
