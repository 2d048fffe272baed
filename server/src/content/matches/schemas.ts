import { z } from 'zod';
import { gameResultSchema, gameSchema, gameSummarySchema } from '../games/schemas.js';
import { leagueIdListSchema, leagueSummarySchema } from '../leagues/schemas.js';
import { createLimitSchema, timeCursorSchema } from '../paging.js';
import { playerSchema } from '../players/schemas.js';
import { createEnumListSchema, idSchema, timestampSchema } from '../../schemas.js';
import { formSchema, standingRowSchema } from '../standings/schemas.js';
import { teamSchema } from '../teams/schemas.js';
import { timestampInputSchema } from '../../timestampInput.js';

const MATCH_STATUSES = ['scheduled', 'live', 'completed', 'postponed', 'cancelled'] as const;

export const matchSchema = z
  .object({
    id: z.string(),
    leagueId: z.string(),
    splitId: z.string(),
    splitName: z.string(),
    stageId: z.string(),
    stage: z.string(),
    round: z.string().nullable(),
    teamAId: z.string().nullable(),
    teamBId: z.string().nullable(),
    startTime: timestampSchema.describe('As scheduled'),
    actualStartTime: timestampSchema.nullable().describe('When a live or played series began'),
    overdueAt: timestampSchema.describe(
      'After this time, a match that is still scheduled is not a next match',
    ),
    bestOf: z.literal([1, 3, 5]),
    status: z.enum(MATCH_STATUSES),
    scoreA: z.int(),
    scoreB: z.int(),
    games: z.array(gameResultSchema),
    liveGame: z
      .object({
        startTime: timestampSchema.nullable().describe('Draft included; null when the feed omits it'),
      })
      .nullable()
      .describe('The game in progress; null between games'),
    twitchChannel: z.string().nullable(),
    isForfeit: z.boolean(),
    isScoreDelayed: z.boolean().describe('The series is live and the feed is not answering'),
    isUpNext: z.boolean().describe('Follows a live series of its league, so startTime is an estimate'),
    previousMatchIds: z
      .array(z.string())
      .describe("The knockout matches, or the Swiss round, that decide this one's teams"),
    hasSeededTeam: z
      .boolean()
      .describe('A team comes from results that previousMatchIds omits: a table, another stage or event'),
    seededPhaseId: z
      .string()
      .nullable()
      .describe(
        "Shared by the matches of a regional league's phase whose groups follow from earlier results",
      ),
    updatedAt: timestampSchema,
    league: leagueSummarySchema,
    teamA: teamSchema.nullable(),
    teamB: teamSchema.nullable(),
  })
  .meta({ id: 'Match' });

const sourceSchema = z
  .object({
    matchId: z.string(),
    outcome: z.enum(['winner', 'loser']),
    round: z.string().nullable(),
    isPlayed: z.boolean(),
  })
  .meta({ id: 'MatchSource' });

const destinationSchema = z
  .discriminatedUnion('kind', [
    z.object({ kind: z.literal('match'), matchId: z.string(), name: z.string().nullable() }),
    z.object({ kind: z.literal('stage'), name: z.string() }),
    z.object({ kind: z.literal('elimination'), name: z.string() }),
    z.object({ kind: z.literal('title') }),
  ])
  .meta({ id: 'Destination' });

export const knockoutMatchSchema = matchSchema
  .extend({
    sources: z.array(sourceSchema).describe('The matches whose winners or losers play this one'),
    stakes: z
      .object({ winner: destinationSchema.nullable(), loser: destinationSchema.nullable() })
      .nullable()
      .describe('Where each team goes, as far as the feed proves it. Null outside a bracket.'),
  })
  .meta({ id: 'KnockoutMatch' });

const matchSideSchema = z
  .object({
    standing: standingRowSchema.nullable(),
    form: formSchema,
    roster: z.array(playerSchema),
    lineUp: z.array(playerSchema).describe('Who played, by role; empty without statistics'),
  })
  .meta({ id: 'MatchSide' });

export const streamSchema = z
  .object({
    channel: z.string().describe('On Twitch'),
    language: z.string().nullable().describe('ISO 639-1'),
    isOfficial: z.boolean(),
  })
  .meta({ id: 'Stream' });

export const matchDetailSchema = knockoutMatchSchema
  .extend({
    games: z.array(gameSummarySchema),
    patch: z.string().nullable().describe('Such as "15.17"'),
    streams: z.array(streamSchema).describe('Official first, then English'),
    headToHead: z.array(matchSchema),
    sideA: matchSideSchema.nullable(),
    sideB: matchSideSchema.nullable(),
    otherLiveMatches: z.array(matchSchema),
  })
  .meta({ id: 'MatchDetail' });

export const matchGamesSchema = z
  .object({ match: matchSchema, games: z.array(gameSchema).describe('The games that have statistics') })
  .meta({ id: 'MatchGames' });

export const matchListQuerySchema = z
  .object({
    league: leagueIdListSchema.optional(),
    team: idSchema.optional().describe('Leaves out matches whose other team is not decided'),
    from: timestampInputSchema.optional().describe('Inclusive'),
    to: timestampInputSchema.optional().describe('Exclusive'),
    includeOngoing: z
      .enum(['true', 'false'])
      .optional()
      .describe('true adds the matches of the day before from that are due, live or ended within the hour'),
    splitId: idSchema.optional(),
    status: createEnumListSchema(MATCH_STATUSES).optional(),
    order: z.enum(['asc', 'desc']).default('asc'),
    favourites: z.enum(['true', 'false']).optional().describe('true needs a bearer token'),
    cursor: timeCursorSchema.optional(),
    limit: createLimitSchema(50),
  })
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ['to'],
    error: 'expected a time at or after from',
  });

export type Match = z.infer<typeof matchSchema>;
export type KnockoutMatch = z.infer<typeof knockoutMatchSchema>;
export type MatchSide = z.infer<typeof matchSideSchema>;
export type MatchDetail = z.infer<typeof matchDetailSchema>;
export type MatchGames = z.infer<typeof matchGamesSchema>;
