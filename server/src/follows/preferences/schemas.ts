import { z } from 'zod';

const settingsSchema = z.object({
  enabled: z.boolean(),
  matchStart: z.boolean(),
  matchStartLeadMin: z.literal([0, 15, 60], 'expected 0, 15 or 60'),
  results: z.boolean(),
  highlights: z.boolean(),
  news: z.boolean(),
  players: z.boolean(),
});

export const prefsChangeSchema = settingsSchema.partial();
export const notificationPrefsSchema = z
  .object({ userId: z.string(), ...settingsSchema.shape })
  .meta({ id: 'NotificationPrefs' });

export type PrefsChange = z.infer<typeof prefsChangeSchema>;
export type NotificationPrefs = z.infer<typeof notificationPrefsSchema>;

export const DEFAULT_NOTIFICATION_PREFS: z.infer<typeof settingsSchema> = {
  enabled: true,
  matchStart: true,
  matchStartLeadMin: 15,
  results: true,
  highlights: true,
  news: true,
  players: true,
};
