import { z } from 'zod';
import { teamSchema } from '../teams/schemas.js';

/** In roster order. */
export const PLAYER_ROLES = ['top', 'jungle', 'mid', 'bot', 'support', 'coach'] as const;

export const playerSchema = z
  .object({
    id: z.string(),
    handle: z.string(),
    fullName: z.string().nullable(),
    role: z.enum(PLAYER_ROLES).nullable(),
    teamId: z.string().nullable(),
    nationality: z.string().nullable().describe('ISO 3166-1 alpha-2'),
    photoUrl: z.string().nullable().describe('Relative to the API'),
  })
  .meta({ id: 'Player' });

export const playerWithTeamSchema = playerSchema
  .extend({ team: teamSchema.nullable() })
  .meta({ id: 'PlayerWithTeam' });

export type Player = z.infer<typeof playerSchema>;
export type PlayerWithTeam = z.infer<typeof playerWithTeamSchema>;
