import { z } from 'zod';
import { matchSchema } from '../matches/schemas.js';
import { createPageSchema } from '../../schemas.js';
import { stageTableSchema, standingRowSchema } from '../standings/schemas.js';
import { leagueSchema, splitSchema } from './schemas.js';

const knockoutMatchSchema = matchSchema
  .extend({ sources: z.array(z.object({ matchId: z.string(), outcome: z.enum(['winner', 'loser']) })) })
  .meta({ id: 'KnockoutMatch' });

const bracketSchema = z
  .object({ stageId: z.string(), name: z.string(), matches: z.array(knockoutMatchSchema) })
  .meta({ id: 'Bracket' });

export const leagueOverviewSchema = leagueSchema
  .extend({ currentSplit: splitSchema.nullable(), featuredMatch: matchSchema.nullable() })
  .meta({ id: 'LeagueOverview' });

export const leagueDetailSchema = leagueSchema
  .extend({
    splits: z.array(splitSchema).describe('Newest first'),
    split: splitSchema.nullable(),
    standings: z.array(standingRowSchema),
    stageTables: z.array(stageTableSchema).describe('Empty unless the split has groups or a Swiss stage'),
    results: createPageSchema(matchSchema),
    upcoming: createPageSchema(matchSchema),
    brackets: z.array(bracketSchema),
  })
  .meta({ id: 'LeagueDetail' });

export type Bracket = z.infer<typeof bracketSchema>;
export type LeagueOverview = z.infer<typeof leagueOverviewSchema>;
export type LeagueDetail = z.infer<typeof leagueDetailSchema>;
