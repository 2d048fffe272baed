import { z } from 'zod';
import { playerWithTeamSchema } from '../players/schemas.js';
import { timestampSchema } from '../../schemas.js';
import { teamSchema } from '../teams/schemas.js';

export const newsCategorySchema = z.enum(['roster', 'announcement', 'highlight', 'result']);

export const newsItemSchema = z
  .object({
    id: z.string(),
    title: z.string(),
    body: z
      .string()
      .describe(
        'Plain paragraphs separated by an empty line. Cut to 300 characters, except in GET /news/{id}',
      ),
    imageUrl: z.string().nullable().describe('Relative to the API'),
    category: newsCategorySchema,
    sourceUrl: z.string().nullable(),
    publishedAt: timestampSchema,
    teamIds: z.array(z.string()),
    playerIds: z.array(z.string()),
    leagueIds: z.array(z.string()).describe('The leagues of the tagged teams and players'),
    eventLeagueIds: z
      .array(z.string())
      .describe('The international events with a match in the 14 days before publishedAt'),
  })
  .meta({ id: 'NewsItem' });

export const newsDetailSchema = newsItemSchema
  .extend({ teams: z.array(teamSchema), players: z.array(playerWithTeamSchema) })
  .meta({ id: 'NewsDetail' });

export type NewsItem = z.infer<typeof newsItemSchema>;
export type NewsDetail = z.infer<typeof newsDetailSchema>;
