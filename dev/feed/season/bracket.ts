import { getCyclicItem } from './random';
import { planMatch } from './series';
import type { Entrant, PlannedMatch, Slot, Stage } from './types';

/** `S2` is the second seed; `W3` and `L3` are the winner and the loser of the bracket's third match. */
type EntrantReference = `${'S' | 'W' | 'L'}${number}`;

/** The matches in playing order: the round's name and its two entrants. */
export type BracketFormat = [string, EntrantReference, EntrantReference][];

export const SINGLE_ELIMINATION_4: BracketFormat = [
  ['Semifinal 1', 'S1', 'S4'],
  ['Semifinal 2', 'S2', 'S3'],
  ['Grand final', 'W1', 'W2'],
];

export const SINGLE_ELIMINATION_8: BracketFormat = [
  ['Quarterfinal 1', 'S1', 'S8'],
  ['Quarterfinal 2', 'S4', 'S5'],
  ['Quarterfinal 3', 'S2', 'S7'],
  ['Quarterfinal 4', 'S3', 'S6'],
  ['Semifinal 1', 'W1', 'W2'],
  ['Semifinal 2', 'W3', 'W4'],
  ['Grand final', 'W5', 'W6'],
];

export const DOUBLE_ELIMINATION_4: BracketFormat = [
  ['Upper bracket semifinal 1', 'S1', 'S4'],
  ['Upper bracket semifinal 2', 'S2', 'S3'],
  ['Upper bracket final', 'W1', 'W2'],
  ['Lower bracket semifinal', 'L1', 'L2'],
  ['Lower bracket final', 'L3', 'W4'],
  ['Grand final', 'W3', 'W5'],
];

export const DOUBLE_ELIMINATION_6: BracketFormat = [
  ['Upper bracket semifinal 1', 'S1', 'S4'],
  ['Upper bracket semifinal 2', 'S2', 'S3'],
  ['Lower bracket round 1 match 1', 'S5', 'L1'],
  ['Lower bracket round 1 match 2', 'S6', 'L2'],
  ['Upper bracket final', 'W1', 'W2'],
  ['Lower bracket semifinal', 'W3', 'W4'],
  ['Lower bracket final', 'L5', 'W6'],
  ['Grand final', 'W5', 'W7'],
];

export const DOUBLE_ELIMINATION_8: BracketFormat = [
  ['Upper bracket quarterfinal 1', 'S1', 'S8'],
  ['Upper bracket quarterfinal 2', 'S4', 'S5'],
  ['Upper bracket quarterfinal 3', 'S2', 'S7'],
  ['Upper bracket quarterfinal 4', 'S3', 'S6'],
  ['Lower bracket round 1 match 1', 'L1', 'L2'],
  ['Lower bracket round 1 match 2', 'L3', 'L4'],
  ['Upper bracket semifinal 1', 'W1', 'W2'],
  ['Upper bracket semifinal 2', 'W3', 'W4'],
  ['Lower bracket quarterfinal 1', 'L8', 'W5'],
  ['Lower bracket quarterfinal 2', 'L7', 'W6'],
  ['Upper bracket final', 'W7', 'W8'],
  ['Lower bracket semifinal', 'W9', 'W10'],
  ['Lower bracket final', 'L11', 'W12'],
  ['Grand final', 'W11', 'W13'],
];

function resolveEntrant(reference: EntrantReference, seeds: Entrant[], matches: PlannedMatch[]): Entrant {
  const index = Number(reference.slice(1)) - 1;
  if (reference.startsWith('S')) return getCyclicItem(seeds, index);
  const match = getCyclicItem(matches, index);
  const outcome = reference.startsWith('W') ? 'winner' : 'loser';
  return { team: match[outcome], knownAt: match.endsAt, source: { matchId: match.id, outcome } };
}

export function planBracket(
  stage: Stage,
  format: BracketFormat,
  seeds: Entrant[],
  getSlot: (index: number) => Slot,
): PlannedMatch[] {
  const matches: PlannedMatch[] = [];
  for (const [round, referenceA, referenceB] of format) {
    matches.push(
      planMatch({
        ...getSlot(matches.length),
        stage,
        round,
        bestOf: 5,
        entrants: [resolveEntrant(referenceA, seeds, matches), resolveEntrant(referenceB, seeds, matches)],
      }),
    );
  }
  return matches;
}
