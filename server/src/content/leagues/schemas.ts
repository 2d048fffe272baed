import { z } from 'zod';
import { artworkFields, createEnumListSchema, idSchema, timestampSchema } from '../../schemas.js';
import { teamSchema } from '../teams/schemas.js';

const LEAGUE_CODES = ['LEC', 'LCK', 'LPL', 'LCS', 'LCP', 'WORLDS', 'MSI', 'FST'] as const;

export const leagueParamsSchema = z.object({ id: idSchema.toLowerCase() });
export const leagueIdListSchema = createEnumListSchema(LEAGUE_CODES.map(code => code.toLowerCase()));

export const leagueSummarySchema = z
  .object({
    id: z.string(),
    code: z.enum(LEAGUE_CODES),
    kind: z.enum(['regional', 'international']),
    ...artworkFields,
  })
  .meta({ id: 'LeagueSummary' });

export const leagueSchema = leagueSummarySchema
  .extend({ name: z.string(), region: z.string(), currentSplitId: z.string().nullable() })
  .meta({ id: 'League' });

export const splitSchema = z
  .object({
    id: z.string(),
    leagueId: z.string(),
    name: z.string(),
    startsAt: timestampSchema.nullable(),
    endsAt: timestampSchema.nullable(),
    championTeamId: z.string().nullable(),
    champion: teamSchema.nullable(),
  })
  .meta({ id: 'Split' });

export type League = z.infer<typeof leagueSchema>;
export type Split = z.infer<typeof splitSchema>;
