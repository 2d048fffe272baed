import { z } from 'zod';
import { normalizeLine, parseHttpUrl } from '../text.js';

const MAX_GAME_SECONDS = 3 * 60 * 60;

const id = z.int().positive().transform(String);
const count = z.int().min(0).max(100);
const text = z.string().max(200).transform(normalizeLine);
const name = text.pipe(z.string().min(1));
const timestamp = z.iso
  .datetime({ offset: true })
  .pipe(z.coerce.date<string>().min(new Date('2000-01-01')).max(new Date('2100-01-01')));

// A malformed descriptive field becomes null instead of invalidating its record.
const optionalText = text.nullable().catch(null);
const optionalUrl = z
  .string()
  .transform(url => parseHttpUrl(url))
  .catch(null);
const flag = z.boolean().catch(false);

export const identifiedSchema = z.object({ id });

export const serieSchema = z.object({
  id,
  full_name: name,
  begin_at: timestamp.nullish(),
  end_at: timestamp.nullish(),
  winner_id: id.nullable().catch(null),
});

/** Series are validated one by one, so that an invalid serie does not discard its league. */
export const leagueSchema = z.object({ id, name, image_url: optionalUrl, series: z.array(z.unknown()) });

const tournamentSchema = z.object({
  id,
  name,
  begin_at: timestamp.nullish(),
  end_at: timestamp.nullable().catch(null),
  has_bracket: flag,
});

const teamSchema = z.object({
  id,
  name,
  acronym: optionalText,
  image_url: optionalUrl,
  dark_mode_image_url: optionalUrl,
});

/** Players are validated one by one, so that an invalid player does not discard the team. */
export const rosterSchema = teamSchema.extend({ players: z.array(z.unknown()) });

export const playerSchema = z.object({
  id,
  name,
  active: z.boolean().catch(true),
  role: optionalText,
  first_name: optionalText,
  last_name: optionalText,
  birthday: z.iso
    .date()
    .refine(date => date >= '1900')
    .nullable()
    .catch(null),
  age: z.int().min(10).max(100).nullable().catch(null),
  nationality: optionalText,
  image_url: optionalUrl,
});

const streamSchema = z.object({ raw_url: optionalUrl, language: optionalText, main: flag, official: flag });

export const championSchema = z.object({ id: z.int().positive(), name, image_url: optionalUrl });

export const gameSchema = z.object({
  position: count,
  status: optionalText,
  complete: flag,
  begin_at: timestamp.nullable().catch(null),
  length: z.int().positive().max(MAX_GAME_SECONDS).nullable().catch(null),
  winner: z.object({ id: id.nullish() }).nullish(),
});

export const matchSchema = z.object({
  id,
  name: optionalText,
  status: z.enum(['not_started', 'running', 'finished', 'postponed', 'canceled']),
  match_type: optionalText,
  number_of_games: count.catch(0),
  scheduled_at: timestamp.nullish(),
  begin_at: timestamp.nullish(),
  end_at: timestamp.nullish(),
  modified_at: timestamp,
  forfeit: flag,
  winner_id: id.nullish(),
  league_id: id,
  serie: serieSchema,
  tournament: tournamentSchema,
  opponents: z
    .array(z.object({ opponent: teamSchema }).transform(entry => entry.opponent))
    .max(2)
    .refine(([teamA, teamB]) => !teamA || teamA.id !== teamB?.id, 'expected two different teams'),
  results: z.array(z.object({ team_id: id.nullish(), score: count })),
  games: z.array(gameSchema),
  videogame_version: z.object({ name }).nullable().catch(null),
  streams_list: z.array(streamSchema).catch([]),
});

export const bracketEntrySchema = z.object({
  id,
  previous_matches: z.array(z.object({ match_id: id, type: z.enum(['winner', 'loser']) })),
});

export type ProviderChampion = z.output<typeof championSchema>;
export type ProviderMatch = z.output<typeof matchSchema>;
export type ProviderPlayer = z.output<typeof playerSchema>;
export type ProviderSerie = z.output<typeof serieSchema>;
export type ProviderStream = z.output<typeof streamSchema>;
export type ProviderTeam = z.output<typeof teamSchema>;
export type ProviderTournament = z.output<typeof tournamentSchema>;
