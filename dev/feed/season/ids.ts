import { LEAGUES } from './leagues';
import type { League, Split, Stage } from './types';

/** A split's index counts the league's splits from the start of this year. */
export const FIRST_YEAR = 2020;

// Each id contains its parent's id, so a request for any id finds the split to generate.
const ID_RADIX = 1000;

export function encodeSplitId(league: League, splitIndex: number): number {
  return (LEAGUES.indexOf(league) + 1) * ID_RADIX + splitIndex;
}

export function decodeSplitId(splitId: number): { league: League | undefined; splitIndex: number } {
  return { league: LEAGUES[getParentId(splitId) - 1], splitIndex: splitId % ID_RADIX };
}

/** Returns the id of the stage or match at `index` of `split`. */
export function encodeChildId(split: Split, index: number): number {
  return split.id * ID_RADIX + index + 1;
}

export function getParentId(id: number): number {
  return Math.floor(id / ID_RADIX);
}

/** Builds a stage that lasts as long as `split`. */
export function buildStage(split: Split, index: number, name: string): Stage {
  const { startsAt, endsAt, publishedAt } = split;
  return { id: encodeChildId(split, index), split, name, hasBracket: false, startsAt, endsAt, publishedAt };
}
