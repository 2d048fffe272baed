import type { ProviderSerie, ProviderTournament } from '../provider/schemas.js';
import type { SplitRecord, StageRecord } from '../records.js';

const IRREGULAR_SPLIT_NAME = /promotion|relegation|regional finals|qualifier|wild ?card|all-?star|scrim/i;

export function mapSplit(serie: ProviderSerie, leagueId: string): SplitRecord {
  const isRegular = !IRREGULAR_SPLIT_NAME.test(serie.full_name);
  return {
    id: serie.id,
    leagueId,
    name: serie.full_name,
    startsAt: serie.begin_at ?? null,
    endsAt: serie.end_at ?? null,
    isRegular,
    // A promotion or a qualifier can have several winners, of which the provider names any one.
    winnerTeamId: isRegular ? serie.winner_id : null,
  };
}

export function mapStage(tournament: ProviderTournament, split: SplitRecord): StageRecord {
  return {
    id: tournament.id,
    splitId: split.id,
    name: tournament.name,
    hasBracket: tournament.has_bracket,
    startsAt: tournament.begin_at ?? null,
    endsAt: tournament.end_at,
  };
}
