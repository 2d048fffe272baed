import type { Bracket, KnockoutMatch, Match } from './types';

type Source = KnockoutMatch['sources'][number];

export function isStillToFinish({ status }: Match): boolean {
  return status === 'scheduled' || status === 'live';
}

/** The bracket under way, else the next one, else the last. `brackets` are in start order. */
export function findCurrentBracket(brackets: Bracket[]): Bracket | undefined {
  const hasBegun = brackets.map(({ matches }) => matches.some(match => match.status === 'completed'));
  const candidates = brackets.slice(Math.max(hasBegun.lastIndexOf(true), 0));
  return candidates.find(({ matches }) => matches.some(isStillToFinish)) ?? brackets.at(-1);
}

/** The match that will fill an undecided side. The feed lists a decided team first, whichever its source. */
export function findSlotSource(match: KnockoutMatch, side: 'A' | 'B'): Source | undefined {
  if (match[`team${side}`] !== null) return undefined;
  if (match.teamA === null && match.teamB === null) return match.sources[side === 'A' ? 0 : 1];
  return match.sources.find(source => !source.isPlayed);
}

export function findFinal(brackets: Bracket[]): KnockoutMatch | undefined {
  return brackets.flatMap(bracket => bracket.matches).find(match => match.stakes?.winner?.kind === 'title');
}
