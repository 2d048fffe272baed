import { z } from 'zod';
import { teamSchema } from '../teams/schemas.js';

const formResultSchema = z.enum(['win', 'loss']).meta({ id: 'FormResult' });

export const formSchema = z.array(formResultSchema).describe('The last five results, oldest first');

export const standingRowSchema = z
  .object({
    splitId: z.string(),
    teamId: z.string(),
    rank: z.int(),
    wins: z.int(),
    losses: z.int(),
    gameDiff: z.int(),
    form: formSchema,
    team: teamSchema,
  })
  .meta({ id: 'StandingRow' });

export const stageTableSchema = z
  .object({ stageId: z.string(), name: z.string(), rows: z.array(standingRowSchema) })
  .meta({ id: 'StageTable' });

export type FormResult = z.infer<typeof formResultSchema>;
export type StandingRow = z.infer<typeof standingRowSchema>;
export type StageTable = z.infer<typeof stageTableSchema>;
