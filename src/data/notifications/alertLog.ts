import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import type { LocalNotification } from '@platform/pushChannel';

import { ALERT_LOG_STORAGE_KEY } from '../storage/keys';
import { readRow, writeRow } from '../storage/rows';

// Longer than the server keeps a message for the device.
const RETENTION_MS = 7 * 24 * 3_600_000;

const entrySchema = z.object({
  state: z.enum(['shown', 'scheduled']),
  alertAt: z.number(),
  path: z.string().optional(),
  /** What a summary stands for. */
  items: z.array(z.custom<LocalNotification>()).optional(),
});
const storedLogSchema = z.array(z.tuple([z.string(), entrySchema]));

/** For each event key, its notification's link path, and the device time at which it was or will be shown. */
export type AlertLog = Map<string, z.infer<typeof entrySchema>>;

/** A missing or corrupt row reads as an empty log. */
export async function readAlertLog(): Promise<AlertLog> {
  const entries = (await readRow(ALERT_LOG_STORAGE_KEY, storedLogSchema)) ?? [];
  return new Map(entries.filter(([, { alertAt }]) => alertAt > Date.now() - RETENTION_MS));
}

export async function writeAlertLog(log: AlertLog): Promise<void> {
  await writeRow(ALERT_LOG_STORAGE_KEY, [...log]);
}

export async function clearAlertLog(): Promise<void> {
  await AsyncStorage.removeItem(ALERT_LOG_STORAGE_KEY);
}
