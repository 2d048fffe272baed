import { z } from 'zod';
import { matchSchema } from '../matches/schemas.js';
import { newsItemSchema } from '../news/schemas.js';
import { standingRowSchema } from '../standings/schemas.js';
import { formerTeamSchema, playerStatisticsSchema } from '../statistics/schemas.js';
import { playerWithTeamSchema } from './schemas.js';

export const playerDetailSchema = playerWithTeamSchema
  .extend({
    age: z.int().nullable(),
    statistics: playerStatisticsSchema.nullable(),
    formerTeams: z.array(formerTeamSchema).describe('Latest first; empty without statistics'),
    standing: standingRowSchema.nullable(),
    recentMatches: z.array(matchSchema).describe("The team's live match, then its latest results"),
    news: z.array(newsItemSchema),
  })
  .meta({ id: 'PlayerDetail' });

export type PlayerDetail = z.infer<typeof playerDetailSchema>;
