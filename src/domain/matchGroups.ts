import type { Match } from './types';

export type MatchGroup = { key: string; matches: [Match, ...Match[]] };

/** Keeps the order of `matches`, so a key that recurs later starts another group. */
export function groupAdjacentMatches(matches: Match[], getKey: (match: Match) => string): MatchGroup[] {
  const groups: MatchGroup[] = [];
  for (const match of matches) {
    const key = getKey(match);
    const lastGroup = groups.at(-1);
    if (lastGroup?.key === key) lastGroup.matches.push(match);
    else groups.push({ key, matches: [match] });
  }
  return groups;
}

/** "Semifinal 2" and "Round 1 match 2" number a match of a round, whereas "Round 2" names a round. */
export function getRoundName({ round }: Match): string | null {
  return round?.replace(/(finals?) \d+$/i, '$1').replace(/ match \d+$/i, '') ?? null;
}
