import { z } from 'zod';
import { leagueSchema } from '../leagues/schemas.js';
import { playerWithTeamSchema } from '../players/schemas.js';
import { teamSchema } from '../teams/schemas.js';

const LENGTH_ERROR = 'expected 2 to 100 characters';

export const searchTextQuerySchema = z.object({
  q: z
    .string()
    .trim()
    .min(2, LENGTH_ERROR)
    .max(100, LENGTH_ERROR)
    .refine(text => !text.includes('\0'), 'expected text without NUL characters')
    .transform(text => text.replace(/\s+/g, ' ')),
});

export const searchResultsSchema = z
  .object({
    leagues: z.array(leagueSchema),
    teams: z.array(teamSchema),
    players: z.array(playerWithTeamSchema),
  })
  .meta({ id: 'SearchResults' });

export type SearchResults = z.infer<typeof searchResultsSchema>;
