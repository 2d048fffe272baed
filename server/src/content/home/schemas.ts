import { z } from 'zod';
import { matchSchema } from '../matches/schemas.js';
import { newsItemSchema } from '../news/schemas.js';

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
    news: z.array(newsItemSchema),
  })
  .meta({ id: 'Home' });

export type Home = z.infer<typeof homeSchema>;
