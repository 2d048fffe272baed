import { z } from 'zod';
import { leagueSchema, leagueSummarySchema } from '../leagues/schemas.js';
import { matchSchema } from '../matches/schemas.js';
import { newsItemSchema } from '../news/schemas.js';
import { createLimitSchema, timeCursorSchema } from '../paging.js';
import { playerSchema } from '../players/schemas.js';
import { formSchema, standingRowSchema } from '../standings/schemas.js';
import { teamStatisticsSchema } from '../statistics/schemas.js';
import { teamSchema } from './schemas.js';

const titleSchema = z
  .object({
    splitId: z.string(),
    splitName: z.string(),
    league: leagueSummarySchema,
    hasMatches: z
      .boolean()
      .describe('False for a split older than the stored history, which cannot be opened'),
  })
  .meta({ id: 'Title' });

export const teamDetailSchema = teamSchema
  .extend({
    league: leagueSchema.nullable(),
    roster: z.array(playerSchema),
    standing: standingRowSchema.nullable(),
    form: formSchema,
    titles: z.array(titleSchema).describe('Newest first'),
    upcomingMatches: z.array(matchSchema).describe('Live first'),
    recentResults: z.array(matchSchema),
    statistics: teamStatisticsSchema.nullable(),
    news: z.array(newsItemSchema),
  })
  .meta({ id: 'TeamDetail' });

export const teamMatchQuerySchema = z.object({
  list: z.enum(['upcoming', 'results']),
  cursor: timeCursorSchema.optional(),
  limit: createLimitSchema(50),
});

export type Title = z.infer<typeof titleSchema>;
export type TeamDetail = z.infer<typeof teamDetailSchema>;
export type TeamMatchQuery = z.infer<typeof teamMatchQuerySchema>;
