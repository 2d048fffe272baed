import type { ProviderPlayer, ProviderTeam } from '../provider/schemas.js';
import type { PlayerRecord, TeamRecord } from '../records.js';

const MIN_CODE_LENGTH = 2;
const MAX_CODE_LENGTH = 5;
const DERIVED_CODE_LENGTH = 3;

const ROLES = new Map<string | undefined, PlayerRecord['role']>([
  ['top', 'top'],
  ['jun', 'jungle'],
  ['mid', 'mid'],
  ['adc', 'bot'],
  ['sup', 'support'],
  ['coach', 'coach'],
]);

function listAlphanumerics(text: string): string[] {
  return text.toUpperCase().match(/[\p{L}\p{N}]/gu) ?? [];
}

function deriveTeamCode(acronym: string, name: string): string {
  const acronymLength = [...acronym].length;
  if (acronymLength >= MIN_CODE_LENGTH && acronymLength <= MAX_CODE_LENGTH) return acronym;

  const acronymCharacters = listAlphanumerics(acronym).slice(0, MAX_CODE_LENGTH);
  if (acronymCharacters.length >= MIN_CODE_LENGTH) return acronymCharacters.join('');

  const [first = '?', second = '?', ...rest] = listAlphanumerics(name.replace(/^team /i, '')).slice(
    0,
    DERIVED_CODE_LENGTH,
  );
  return [first, second, ...rest].join('');
}

export function mapTeam(team: ProviderTeam): TeamRecord {
  return {
    id: team.id,
    name: team.name,
    code: deriveTeamCode(team.acronym ?? '', team.name),
    logoSourceUrl: team.dark_mode_image_url ?? team.image_url,
  };
}

export function mapRole(role: string | null): PlayerRecord['role'] {
  return ROLES.get(role?.toLowerCase()) ?? null;
}

/** A team's list includes its inactive players, who are free agents unless another team lists them. */
export function mapPlayer(player: ProviderPlayer, listingTeamId: string): PlayerRecord {
  return {
    id: player.id,
    handle: player.name,
    fullName: [player.first_name, player.last_name].filter(Boolean).join(' ') || null,
    birthDate: player.birthday,
    estimatedAge: player.birthday ? null : player.age,
    role: mapRole(player.role),
    teamId: player.active ? listingTeamId : null,
    nationality: player.nationality?.match(/^[A-Za-z]{2}$/)?.[0].toUpperCase() ?? null,
    photoSourceUrl: player.image_url,
  };
}
