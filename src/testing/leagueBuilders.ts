import type { LeagueDetail, LeagueOverview, StageTable, StandingRow } from '@domain/types';

import { buildLeague, buildPage, buildSplit, buildTeam } from './builders';

export function buildStandingRow(overrides: Partial<StandingRow> = {}): StandingRow {
  const { team = buildTeam() } = overrides;
  return {
    splitId: 'winter',
    team,
    teamId: team.id,
    groupName: null,
    rank: 1,
    isRanked: true,
    remainingMatchCount: 0,
    qualification: null,
    wins: 5,
    losses: 2,
    gameDiff: 4,
    form: [],
    ...overrides,
  };
}

export function buildStageTable(overrides: Partial<StageTable> = {}): StageTable {
  return {
    stageId: 'regular',
    name: 'Regular Season',
    phaseNumber: 1,
    phaseName: 'Regular Season',
    isDefault: true,
    qualifyingLine: null,
    swissRound: null,
    rows: [buildStandingRow()],
    ...overrides,
  };
}

export function buildLeagueOverview(overrides: Partial<LeagueOverview> = {}): LeagueOverview {
  return { currentSplit: buildSplit(), featuredMatch: null, ...buildLeague(overrides) };
}

export function buildLeagueDetail(overrides: Partial<LeagueDetail> = {}): LeagueDetail {
  return {
    splits: [buildSplit()],
    split: buildSplit(),
    standings: [],
    stageTables: overrides.standings ? [buildStageTable({ rows: overrides.standings })] : [],
    results: buildPage([]),
    upcoming: buildPage([]),
    brackets: [],
    statistics: null,
    ...buildLeague(overrides),
  };
}
