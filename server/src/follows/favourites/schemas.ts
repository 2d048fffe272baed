import { z } from 'zod';
import { leagueSchema } from '../../content/leagues/schemas.js';
import { matchSchema } from '../../content/matches/schemas.js';
import { playerWithTeamSchema } from '../../content/players/schemas.js';
import { idSchema, timestampSchema } from '../../schemas.js';
import { teamSchema } from '../../content/teams/schemas.js';
import { timestampInputSchema } from '../../timestampInput.js';

const alertLevelSchema = z.enum(['all', 'results', 'playoffs', 'muted']).meta({ id: 'AlertLevel' });

export const favouriteChangeSchema = z
  .object({
    kind: z.enum(['team', 'league', 'player']),
    targetId: idSchema,
    changedAt: timestampInputSchema.optional(),
  })
  .overwrite(change =>
    change.kind === 'league' ? { ...change, targetId: change.targetId.toLowerCase() } : change,
  );

export const favouriteAdditionSchema = favouriteChangeSchema
  .safeExtend({
    alertLevel: z
      .enum(alertLevelSchema.options)
      .optional()
      .describe('By default the stored level, or "all" for a new favourite'),
  })
  .refine(({ kind, alertLevel }) => alertLevel !== 'playoffs' || kind === 'league', {
    path: ['alertLevel'],
    message: '"playoffs" applies only to the kind "league"',
  });

const recordShape = {
  userId: z.string(),
  targetId: z.string(),
  alertLevel: alertLevelSchema,
  createdAt: timestampSchema,
};

export const favouriteSchema = z
  .discriminatedUnion('kind', [
    z.object({
      ...recordShape,
      kind: z.literal('team'),
      team: teamSchema,
      nextMatch: matchSchema.nullable(),
      nextTableMatch: matchSchema
        .nullable()
        .describe('When other results decide the teams of nextMatch, the next one for which none do'),
    }),
    z.object({ ...recordShape, kind: z.literal('league'), league: leagueSchema }),
    z.object({ ...recordShape, kind: z.literal('player'), player: playerWithTeamSchema }),
  ])
  .meta({ id: 'Favourite' });

export const favouriteStateSchema = z.object({ favourite: favouriteSchema.nullable() });

export type FavouriteChange = z.infer<typeof favouriteChangeSchema>;
export type FavouriteAddition = z.infer<typeof favouriteAdditionSchema>;
export type Favourite = z.infer<typeof favouriteSchema>;
export type FavouriteState = z.infer<typeof favouriteStateSchema>;
