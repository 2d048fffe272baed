import {
  DOUBLE_ELIMINATION_6,
  DOUBLE_ELIMINATION_8,
  SINGLE_ELIMINATION_4,
  SINGLE_ELIMINATION_8,
  type BracketFormat,
} from './bracket';

export interface TablePhaseFormat {
  /**
   * `groups`: round robins in groups of equal strength. `tiers`: round robins in groups that the previous
   * phase's ranking fills from the top. `cross-group`: each team meets only the other half of the league.
   */
  kind: 'groups' | 'tiers' | 'cross-group';
  /** One stage per name. */
  stageNames: string[];
  /** By default, the phase takes every slot that the other phases leave. */
  matchCount?: number;
  carriesRecords?: boolean;
}

export interface BracketPhaseFormat {
  kind: 'bracket';
  stageName: string;
  bracket: BracketFormat;
  /** Whether the previous phase's ranking decides the entrants. */
  isSeeded: boolean;
}

export type PhaseFormat = TablePhaseFormat | BracketPhaseFormat;

const REGULAR_SEASON: PhaseFormat = { kind: 'groups', stageNames: ['Regular Season'] };

function buildPlayoffs(bracket: BracketFormat): PhaseFormat {
  return { kind: 'bracket', stageName: 'Playoffs', bracket, isSeeded: true };
}

export const SINGLE_TABLE_PHASES: PhaseFormat[] = [REGULAR_SEASON, buildPlayoffs(DOUBLE_ELIMINATION_6)];

export const CARRY_OVER_PHASES: PhaseFormat[] = [
  { kind: 'groups', stageNames: ['Opening Round'], matchCount: 45 },
  { kind: 'tiers', stageNames: ['Legend Group', 'Rise Group'], carriesRecords: true },
  buildPlayoffs(DOUBLE_ELIMINATION_6),
];

export const PLACEMENT_PHASES: PhaseFormat[] = [
  { kind: 'groups', stageNames: ['Group A', 'Group B'], matchCount: 42 },
  { kind: 'tiers', stageNames: ['Group Ascend', 'Group Nirvana'] },
  buildPlayoffs(SINGLE_ELIMINATION_8),
];

export const OPENING_BRACKET_PHASES: PhaseFormat[] = [
  { kind: 'bracket', stageName: 'Group Stage', bracket: DOUBLE_ELIMINATION_8, isSeeded: false },
  REGULAR_SEASON,
  buildPlayoffs(SINGLE_ELIMINATION_4),
];

export const CROSS_GROUP_PHASES: PhaseFormat[] = [
  { kind: 'cross-group', stageNames: ['Group Stage'] },
  buildPlayoffs(DOUBLE_ELIMINATION_6),
];
