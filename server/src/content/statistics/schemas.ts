import { z } from 'zod';
import { idSchema, timestampSchema } from '../../schemas.js';
import { championSchema, kdaFields } from '../games/schemas.js';
import { splitSchema } from '../leagues/schemas.js';
import { matchSchema } from '../matches/schemas.js';
import { playerSchema } from '../players/schemas.js';
import { teamSchema } from '../teams/schemas.js';

export const statisticsQuerySchema = z.object({
  splitId: idSchema.optional().describe('The split of the statistics; the latest with a game by default'),
});

const recordFields = { gameCount: z.int(), winCount: z.int() };
const splitFields = {
  splits: z.array(splitSchema).describe('The splits with statistics, latest game first'),
  splitId: z.string(),
};
const kdaSchema = z.number().nullable().describe('(kills + assists) / deaths, counting at least one death');

const recentGameSchema = z
  .object({
    match: matchSchema,
    number: z.int(),
    teamId: z.string().describe("The player's team in this game"),
    isWin: z.boolean(),
    champion: championSchema.nullable(),
    ...kdaFields,
  })
  .meta({ id: 'RecentGame' });

export const playerStatisticsSchema = z
  .object({
    ...splitFields,
    ...recordFields,
    kda: kdaSchema,
    creepScorePerMinute: z.number().nullable(),
    killParticipation: z.number().nullable().describe('From 0 to 1'),
    champions: z
      .array(z.object({ champion: championSchema, ...recordFields, kda: kdaSchema }))
      .describe('Most played first'),
    recentGames: z.array(recentGameSchema).describe('Of this split, newest first'),
  })
  .meta({ id: 'PlayerStatistics' });

export const formerTeamSchema = z
  .object({ team: teamSchema, firstGameTime: timestampSchema, lastGameTime: timestampSchema })
  .meta({ id: 'FormerTeam' });

export const teamStatisticsSchema = z
  .object({
    ...splitFields,
    ...recordFields,
    blueSide: z.object(recordFields),
    redSide: z.object(recordFields),
    averageLengthSeconds: z.int().nullable(),
    picks: z.array(z.object({ champion: championSchema, ...recordFields })).describe('Most picked first'),
    bans: z
      .array(z.object({ champion: championSchema, gameCount: z.int() }))
      .describe('Most banned by this team first'),
  })
  .meta({ id: 'TeamStatistics' });

const leaderSchema = z
  .object({
    player: playerSchema,
    team: teamSchema.describe("The player's last team in this split"),
    gameCount: z.int(),
    value: z.number(),
  })
  .meta({ id: 'Leader' });

export const splitStatisticsSchema = z
  .object({
    gameCount: z.int(),
    minimumGameCount: z.int().describe('The games that a leader must have played'),
    leaders: z.object({
      kda: z.array(leaderSchema),
      killsPerGame: z.array(leaderSchema),
      creepScorePerMinute: z.array(leaderSchema),
      killParticipation: z.array(leaderSchema),
    }),
    champions: z
      .array(z.object({ champion: championSchema, ...recordFields, banCount: z.int() }))
      .describe('Most picked or banned first; gameCount counts the picks'),
  })
  .meta({ id: 'SplitStatistics' });

export type PlayerStatistics = z.infer<typeof playerStatisticsSchema>;
export type FormerTeam = z.infer<typeof formerTeamSchema>;
export type TeamStatistics = z.infer<typeof teamStatisticsSchema>;
export type Leader = z.infer<typeof leaderSchema>;
export type SplitStatistics = z.infer<typeof splitStatisticsSchema>;
