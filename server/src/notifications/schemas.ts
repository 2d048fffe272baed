import { z } from 'zod';
import { matchSchema } from '../content/matches/schemas.js';
import { newsItemSchema } from '../content/news/schemas.js';
import { playerWithTeamSchema } from '../content/players/schemas.js';
import { timestampSchema } from '../schemas.js';

const eventShape = { eventKey: z.string(), createdAt: timestampSchema, expiresAt: timestampSchema };

const isPlayoffSchema = z.boolean().describe('The alert level "playoffs" includes the match');

export const pushMessageSchema = z
  .discriminatedUnion('type', [
    z.object({
      ...eventShape,
      type: z.enum(['match-start', 'match-result', 'match-cancelled']),
      match: matchSchema,
      isPlayoff: isPlayoffSchema,
      isCorrection: z.boolean().describe('True for a result that follows the announcement of another winner'),
    }),
    z.object({ ...eventShape, type: z.literal('news'), news: newsItemSchema }),
    z.object({ ...eventShape, type: z.literal('player-team'), player: playerWithTeamSchema }),
  ])
  .meta({ id: 'PushMessage' });

export const scheduledAlertSchema = z
  .object({ eventKey: z.string(), fireAt: timestampSchema, match: matchSchema, isPlayoff: isPlayoffSchema })
  .meta({ id: 'ScheduledAlert' });

export type PushMessage = z.infer<typeof pushMessageSchema>;
export type ScheduledAlert = z.infer<typeof scheduledAlertSchema>;
