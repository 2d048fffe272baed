import type { MatchRecord, MatchSource } from '../records.js';

/** `other` is a promotion or an exhibition, which has neither a table nor a bracket. */
export type StageKind = 'table' | 'swiss' | 'knockout' | 'other';

export type SplitMatch = Pick<
  MatchRecord,
  'id' | 'stageId' | 'round' | 'teamAId' | 'teamBId' | 'status' | 'scoreA' | 'scoreB' | 'isTiebreaker'
> & {
  startTime: Date;
  sources: MatchSource[];
  /** A match that follows a stage's groups and counts in none of their tables. */
  isCrossover?: boolean;
  /** A match that counts in a table whose earlier results decide its teams. */
  isPairedByResults?: boolean;
};

/** A stage with at least one match. `matches` are in start order. */
export interface Stage {
  id: string;
  name: string;
  kind: StageKind;
  /** The provider's planned end. */
  endsAt: Date | null;
  matches: SplitMatch[];
}

/** Stages that form one step of a split: parallel groups, a Swiss stage or a bracket. */
export interface Phase {
  kind: StageKind;
  stages: [Stage, ...Stage[]];
  matches: SplitMatch[];
}

export type Qualification = 'qualified' | 'eliminated' | null;
