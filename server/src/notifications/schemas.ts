import { z } from 'zod';
import { matchSchema } from '../content/matches/schemas.js';
import { newsItemSchema } from '../content/news/schemas.js';
import { playerWithTeamSchema } from '../content/players/schemas.js';
import { timestampSchema } from '../schemas.js';

const eventShape = { eventKey: z.string(), createdAt: timestampSchema, expiresAt: timestampSchema };

export const pushMessageSchema = z
  .discriminatedUnion('type', [
    z.object({
      ...eventShape,
      type: z.enum(['match-start', 'match-result', 'match-cancelled']),
      match: matchSchema,
      isCorrection: z.boolean().describe('True for a result that follows the announcement of another winner'),
    }),
    z.object({ ...eventShape, type: z.literal('news'), news: newsItemSchema }),
    z.object({ ...eventShape, type: z.literal('player-team'), player: playerWithTeamSchema }),
  ])
  .meta({ id: 'PushMessage' });

export const scheduledAlertSchema = z
  .object({ eventKey: z.string(), fireAt: timestampSchema, match: matchSchema })
  .meta({ id: 'ScheduledAlert' });

export type PushMessage = z.infer<typeof pushMessageSchema>;
export type ScheduledAlert = z.infer<typeof scheduledAlertSchema>;
