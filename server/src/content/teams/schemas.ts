import { z } from 'zod';
import { artworkFields } from '../../schemas.js';

export const teamSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    code: z.string(),
    leagueId: z.string().nullable(),
    region: z.string().nullable(),
    ...artworkFields,
  })
  .meta({ id: 'Team' });

export type Team = z.infer<typeof teamSchema>;
