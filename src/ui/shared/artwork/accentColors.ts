import type { Match } from '@domain/types';

/** The `accentColors` of a match's `AccentGlow`. Null stands for a team that is undecided or has no colour. */
export function getAccentColors({ teamA, teamB }: Match): (string | null)[] {
  return [teamA?.accentColor ?? null, teamB?.accentColor ?? null];
}
