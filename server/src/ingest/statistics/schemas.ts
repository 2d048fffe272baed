import { z } from 'zod';
import { championSchema, gameSchema, identifiedSchema, playerSchema } from '../provider/schemas.js';

const MAX_COUNT = 10_000;
const MAX_GOLD = 1_000_000;

// A missing or malformed number becomes null, never 0.
const count = z.int().min(0).max(MAX_COUNT).nullable().catch(null);

const teamTotalsSchema = z.object({
  team: identifiedSchema,
  color: z.enum(['blue', 'red']).nullable().catch(null),
  // A team can lose or skip a ban.
  bans: z.array(z.int().positive().nullable().catch(null)).catch([]),
  kills: count,
  gold_earned: z.int().positive().max(MAX_GOLD).nullable().catch(null),
  tower_kills: count,
  dragon_kills: count,
  baron_kills: count,
  inhibitor_kills: count,
});

const playerLineSchema = z.object({
  player: playerSchema,
  team: identifiedSchema,
  role: z.string().nullable().catch(null),
  champion: championSchema.nullable().catch(null),
  kills: count,
  deaths: count,
  assists: count,
  creep_score: count,
});

export const gameStatisticsSchema = gameSchema.extend({
  teams: z
    .array(teamTotalsSchema)
    .nullish()
    .transform(teams => teams ?? []),
  // An invalid line is left out, and the rest of the game is kept.
  players: z
    .array(playerLineSchema.nullable().catch(null))
    .catch([])
    .transform(lines => lines.filter(line => line !== null)),
});

export type ProviderGameStatistics = z.output<typeof gameStatisticsSchema>;
