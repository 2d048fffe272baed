import { z } from 'zod';
import { leagueSchema } from '../leagues/schemas.js';
import { matchSchema } from '../matches/schemas.js';
import { newsItemSchema } from '../news/schemas.js';
import { playerSchema } from '../players/schemas.js';
import { formSchema, standingRowSchema } from '../standings/schemas.js';
import { teamSchema } from './schemas.js';

export const teamDetailSchema = teamSchema
  .extend({
    league: leagueSchema.nullable(),
    roster: z.array(playerSchema),
    standing: standingRowSchema.nullable(),
    form: formSchema,
    upcomingMatches: z.array(matchSchema).describe('Live first'),
    recentResults: z.array(matchSchema),
    news: z.array(newsItemSchema),
  })
  .meta({ id: 'TeamDetail' });

export type TeamDetail = z.infer<typeof teamDetailSchema>;
