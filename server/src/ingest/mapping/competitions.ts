import type { ProviderSerie, ProviderTournament } from '../provider/schemas.js';
import type { SplitRecord, StageKind, StageRecord } from '../records.js';

const IRREGULAR_SPLIT_NAME = /promotion|regional finals|qualifier|all-?star/i;

/** The provider has no field for a stage's format, so its name decides. The first rule that matches wins. */
const STAGE_KIND_RULES: [pattern: RegExp, kind: StageKind][] = [
  [/promotion|relegation|all-?star|show ?match|tie-?break|play[- ]?in.*group/i, 'other'],
  [/swiss/i, 'swiss'],
  [
    /play[- ]?(off|in)|knockout|final|bracket|elimination|qualifier|gauntlet|road to|knights? rivals/i,
    'knockout',
  ],
];

export function mapSplit(serie: ProviderSerie, leagueId: string): SplitRecord {
  return {
    id: serie.id,
    leagueId,
    name: serie.full_name,
    startsAt: serie.begin_at ?? null,
    endsAt: serie.end_at ?? null,
    isRegular: !IRREGULAR_SPLIT_NAME.test(serie.full_name),
  };
}

export function classifyStage(name: string, leagueId: string): StageKind {
  // The provider lists the Swiss stage of Worlds under the name of the format that it replaced in 2023.
  if (leagueId === 'worlds' && /^group stage$/i.test(name)) return 'swiss';
  return STAGE_KIND_RULES.find(([pattern]) => pattern.test(name))?.[1] ?? 'table';
}

export function mapStage(tournament: ProviderTournament, split: SplitRecord): StageRecord {
  return {
    id: tournament.id,
    splitId: split.id,
    name: tournament.name,
    kind: classifyStage(tournament.name, split.leagueId),
    startsAt: tournament.begin_at ?? null,
  };
}
