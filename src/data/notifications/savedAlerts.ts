import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { RESPONSE_SCHEMA_HASH } from '../api/validation';
import type { StartAlert } from '../queries/notifications';
import { SAVED_ALERTS_STORAGE_KEY } from '../storage/keys';
import { readRow, writeRow } from '../storage/rows';

export interface SavedAlerts {
  /** The server's last list, with the newest version of each match that the device has received. */
  alerts: StartAlert[];
  unfollowedKeys: string[];
  /** The zone in which the device scheduled the alerts. */
  timeZone: string;
}

// Like the query cache, the row holds a validated response and is discarded when the response schemas change.
const storedSchema = z.object({
  schemaHash: z.literal(RESPONSE_SCHEMA_HASH),
  alerts: z.array(z.custom<StartAlert>()),
  unfollowedKeys: z.array(z.string()),
  timeZone: z.string(),
});

export async function readSavedAlerts(): Promise<SavedAlerts | undefined> {
  return readRow(SAVED_ALERTS_STORAGE_KEY, storedSchema);
}

export async function writeSavedAlerts(saved: SavedAlerts): Promise<void> {
  await writeRow(SAVED_ALERTS_STORAGE_KEY, { ...saved, schemaHash: RESPONSE_SCHEMA_HASH });
}

export async function clearSavedAlerts(): Promise<void> {
  await AsyncStorage.removeItem(SAVED_ALERTS_STORAGE_KEY);
}
