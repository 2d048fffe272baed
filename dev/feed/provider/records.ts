import { DAY_MS } from '../season/time';
import type { League, Player, Split, Stage, Team } from '../season/types';

/** A record in the provider's JSON format. */
export type ProviderRecord = Record<string, unknown>;

// The provider has photos of only some players.
const TEAM_ID_WITH_PHOTOS = 101;
const YEAR_MS = 365.25 * DAY_MS;

export function formatTime(time: number | null): string | null {
  return time === null ? null : new Date(time).toISOString().replace('.000', '');
}

export function formatLeague(league: League, origin: string): ProviderRecord {
  return {
    id: league.id,
    name: league.name,
    slug: `league-of-legends-${league.code.toLowerCase()}`,
    image_url: `${origin}/images/logos/${league.code}.png`,
    url: null,
  };
}

export function formatSerie(split: Split, champion: Team | undefined): ProviderRecord {
  return {
    id: split.id,
    league_id: split.league.id,
    full_name: `${split.name} ${split.year}`.trim(),
    name: null,
    season: split.name || null,
    year: split.year,
    begin_at: formatTime(split.startsAt),
    end_at: formatTime(split.endsAt),
    winner_id: champion?.id ?? null,
  };
}

export function formatTournament(stage: Stage): ProviderRecord {
  return {
    id: stage.id,
    name: stage.name,
    serie_id: stage.split.id,
    league_id: stage.split.league.id,
    begin_at: formatTime(stage.startsAt),
    end_at: formatTime(stage.endsAt),
    has_bracket: stage.hasBracket,
    tier: 'a',
  };
}

export function formatTeam(team: Team, origin: string): ProviderRecord {
  return {
    id: team.id,
    name: team.name,
    acronym: team.code,
    location: team.country,
    slug: team.code.toLowerCase(),
    image_url: `${origin}/images/logos/${team.code}.png`,
    dark_mode_image_url: null,
  };
}

export function formatPlayer(player: Player, origin: string): ProviderRecord {
  const { details } = player;
  return {
    id: player.id,
    name: player.handle,
    first_name: details?.firstName ?? null,
    last_name: details?.lastName ?? null,
    birthday: details && new Date(details.bornAt).toISOString().slice(0, 10),
    age: details && Math.floor((Date.now() - details.bornAt) / YEAR_MS),
    role: player.role,
    nationality: player.nationality,
    image_url: player.teamId === TEAM_ID_WITH_PHOTOS ? `${origin}/images/portraits/WLF.png` : null,
    active: player.isActive,
  };
}
