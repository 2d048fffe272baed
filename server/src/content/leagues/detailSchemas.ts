import { z } from 'zod';
import { knockoutMatchSchema, matchSchema } from '../matches/schemas.js';
import { createPageSchema } from '../../schemas.js';
import { standingRowSchema } from '../standings/schemas.js';
import { splitStatisticsSchema } from '../statistics/schemas.js';
import { leagueSchema, splitSchema } from './schemas.js';

const swissRoundSchema = z
  .object({ number: z.int(), count: z.int(), matches: z.array(matchSchema) })
  .describe('The first round with a match to play, or else the last')
  .meta({ id: 'SwissRound' });

const stageTableSchema = z
  .object({
    stageId: z.string().describe("The stage's id, followed by a letter when the stage has several groups"),
    name: z.string(),
    phaseNumber: z.int().describe('From 1. The groups of one phase share it.'),
    phaseName: z.string().nullable().describe("Null when the feed names only the phase's groups"),
    isDefault: z.boolean().describe('True for the tables that the split opens with'),
    qualifyingLine: z
      .object({ teamCount: z.int(), stageName: z.string() })
      .nullable()
      .describe('The top teamCount teams reach stageName. Null unless the feed proves it.'),
    swissRound: swissRoundSchema.nullable(),
    rows: z.array(standingRowSchema),
  })
  .meta({ id: 'StageTable' });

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
    standings: z.array(standingRowSchema).describe("The default tables' rows, group by group"),
    stageTables: z.array(stageTableSchema).describe('One for each group, earliest phase first'),
    results: createPageSchema(matchSchema),
    upcoming: createPageSchema(matchSchema),
    brackets: z.array(bracketSchema),
    statistics: splitStatisticsSchema.nullable(),
  })
  .meta({ id: 'LeagueDetail' });

export type StageTable = z.infer<typeof stageTableSchema>;
export type Bracket = z.infer<typeof bracketSchema>;
export type LeagueOverview = z.infer<typeof leagueOverviewSchema>;
export type LeagueDetail = z.infer<typeof leagueDetailSchema>;
