import { z } from 'zod';
import { matchSchema } from '../matches/schemas.js';
import { newsItemSchema } from '../news/schemas.js';
import { standingRowSchema } from '../standings/schemas.js';
import { playerWithTeamSchema } from './schemas.js';

export const playerDetailSchema = playerWithTeamSchema
  .extend({
    standing: standingRowSchema.nullable(),
    recentMatches: z.array(matchSchema).describe("The team's live match, then its latest results"),
    news: z.array(newsItemSchema),
  })
  .meta({ id: 'PlayerDetail' });

export type PlayerDetail = z.infer<typeof playerDetailSchema>;
