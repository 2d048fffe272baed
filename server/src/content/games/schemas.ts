import { z } from 'zod';
import { timestampSchema } from '../../schemas.js';
import { PLAYER_ROLES, playerSchema } from '../players/schemas.js';

/** Null when the feed does not give the number. */
const countSchema = z.int().nullable();

export const championSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    imageUrl: z.string().nullable().describe('Relative to the API'),
  })
  .meta({ id: 'Champion' });

export const gameResultSchema = z.object({
  number: z.int(),
  winnerTeamId: z.string().nullable(),
});

const timedGameSchema = gameResultSchema.extend({
  status: z.enum(['scheduled', 'live', 'completed']),
  startTime: timestampSchema.nullable().describe('The start of the draft'),
  lengthSeconds: countSchema.describe('Without the draft'),
});

export const kdaFields = { kills: countSchema, deaths: countSchema, assists: countSchema };

const gamePlayerSchema = z
  .object({
    player: playerSchema,
    role: z.enum(PLAYER_ROLES).nullable().describe('In this game'),
    champion: championSchema.nullable(),
    ...kdaFields,
    creepScore: countSchema,
  })
  .meta({ id: 'GamePlayer' });

const gameTeamSchema = z
  .object({
    teamId: z.string(),
    side: z.enum(['blue', 'red']).nullable(),
    kills: countSchema,
    gold: countSchema,
    towers: countSchema,
    dragons: countSchema,
    barons: countSchema,
    inhibitors: countSchema,
    bans: z.array(championSchema),
    players: z.array(gamePlayerSchema).describe('By role'),
  })
  .meta({ id: 'GameTeam' });

export const gameSchema = timedGameSchema
  .extend({ teamA: gameTeamSchema, teamB: gameTeamSchema })
  .meta({ id: 'Game' });

const gameTeamSummarySchema = z
  .object({ kills: countSchema, picks: z.array(championSchema).describe('By role') })
  .meta({ id: 'GameTeamSummary' });

export const gameSummarySchema = timedGameSchema
  .extend({
    teamA: gameTeamSummarySchema.nullable().describe('Null, like teamB, for a game without statistics'),
    teamB: gameTeamSummarySchema.nullable(),
  })
  .meta({ id: 'GameSummary' });

export type TimedGame = z.infer<typeof timedGameSchema>;
export type GameTeam = z.infer<typeof gameTeamSchema>;
export type Game = z.infer<typeof gameSchema>;
export type GameSummary = z.infer<typeof gameSummarySchema>;
