import { z } from 'zod';
import { teamSchema } from '../teams/schemas.js';

const formResultSchema = z.enum(['win', 'loss']).meta({ id: 'FormResult' });

export const formSchema = z.array(formResultSchema).describe('The last five results, oldest first');

export const standingRowSchema = z
  .object({
    splitId: z.string(),
    teamId: z.string(),
    groupName: z.string().nullable().describe('Null when the phase has one table'),
    rank: z.int().describe('Within the group'),
    isRanked: z
      .boolean()
      .describe(
        "False before the table's first result and while its phase's groups are uncertain. Every rank is then 1.",
      ),
    wins: z.int(),
    losses: z.int(),
    gameDiff: z.int(),
    form: formSchema,
    remainingMatchCount: z.int(),
    qualification: z.enum(['qualified', 'eliminated']).nullable().describe('Null until it is certain'),
    team: teamSchema,
  })
  .meta({ id: 'StandingRow' });

export type FormResult = z.infer<typeof formResultSchema>;
export type StandingRow = z.infer<typeof standingRowSchema>;
