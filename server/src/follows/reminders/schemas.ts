import { z } from 'zod';
import { idSchema } from '../../schemas.js';
import { timestampInputSchema } from '../../timestampInput.js';

export const reminderSchema = z
  .object({ userId: z.string(), matchId: z.string() })
  .meta({ id: 'MatchReminder' });

export const reminderChangeSchema = z.object({
  matchId: idSchema,
  changedAt: timestampInputSchema.optional(),
});

export const reminderStateSchema = z.object({ isSet: z.boolean() });

export type MatchReminder = z.infer<typeof reminderSchema>;
export type ReminderChange = z.infer<typeof reminderChangeSchema>;
export type ReminderState = z.infer<typeof reminderStateSchema>;
