import { z } from 'zod';
import { matchSchema } from '../matches/schemas.js';
import { newsItemSchema } from '../news/schemas.js';

/** More than the app shows: the spare rows replace those that spoiler protection removes. */
export const HOME_MATCH_COUNT = 10;

export const homeSchema = z
  .object({
    isPersonalised: z.boolean().describe('The user has a favourite'),
    liveMatches: z.array(matchSchema),
    nextMatches: z.array(matchSchema),
    recentResults: z.array(matchSchema),
    news: z.array(newsItemSchema),
  })
  .meta({ id: 'Home' });

export type Home = z.infer<typeof homeSchema>;
