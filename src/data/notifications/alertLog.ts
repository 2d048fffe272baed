import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

const STORAGE_KEY = 'laneside/alert-log';

// Longer than the server keeps a message for the device.
const RETENTION_MS = 7 * 24 * 3_600_000;

const entrySchema = z.object({ state: z.enum(['shown', 'scheduled']), alertAt: z.number() });
const storedLogSchema = z.array(z.tuple([z.string(), entrySchema]));

/** For each event key, the device time at which its notification was shown or is scheduled to be. */
export type AlertLog = Map<string, z.infer<typeof entrySchema>>;

/** A missing or corrupt row reads as an empty log. */
export async function readAlertLog(): Promise<AlertLog> {
  try {
    const entries = storedLogSchema.parse(JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? '[]'));
    return new Map(entries.filter(([, { alertAt }]) => alertAt > Date.now() - RETENTION_MS));
  } catch {
    return new Map();
  }
}

export async function writeAlertLog(log: AlertLog): Promise<void> {
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify([...log]));
}

export async function clearAlertLog(): Promise<void> {
  await AsyncStorage.removeItem(STORAGE_KEY);
}
