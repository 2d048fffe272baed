import { z } from 'zod';
import { matchSchema } from '../../content/matches/schemas.js';
import { newsItemSchema } from '../../content/news/schemas.js';

const priorRankSchema = z
  .int()
  .nullable()
  .describe("The team's rank when the series began; null outside a table");

const catchUpSeriesSchema = z
  .object({
    match: matchSchema,
    rankA: priorRankSchema,
    rankB: priorRankSchema,
    isElimination: z.boolean().describe('The loser leaves the bracket'),
  })
  .meta({ id: 'CatchUpSeries' });

export const homeSchema = z
  .object({
    isPersonalised: z.boolean().describe('The user has a favourite'),
    listedTeamIds: z.array(z.string()).describe('The teams that select nextMatches and recentResults'),
    listedLeagueIds: z
      .array(z.string())
      .describe('The favourite leagues that select nextMatches and recentResults, whichever teams play'),
    liveMatches: z.array(matchSchema),
    nextMatches: z.array(matchSchema),
    recentResults: z.array(matchSchema),
    catchUp: z
      .array(catchUpSeriesSchema)
      .describe("The last seven days' results of every favourite, newest first"),
    news: z.array(newsItemSchema),
  })
  .meta({ id: 'Home' });

export type CatchUpSeries = z.infer<typeof catchUpSeriesSchema>;
export type Home = z.infer<typeof homeSchema>;
