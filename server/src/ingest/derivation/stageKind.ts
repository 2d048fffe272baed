import { consistsOfRoundRobins } from './groups.js';
import { isKnockoutRound } from './matches.js';
import { hasSwissPairings } from './swiss.js';
import type { SplitMatch, StageKind } from './types.js';

/** The first rule that matches wins. */
const KINDS_BY_NAME: [pattern: RegExp, kind: StageKind][] = [
  [/promotion|relegation|all-?star|show ?match|tie-?break/i, 'other'],
  [/swiss/i, 'swiss'],
  [/group/i, 'table'],
  [/play[- ]?(off|in)|knockout|final|bracket|elimination|qualifier|gauntlet|road to|wild ?card/i, 'knockout'],
];

/** The kind that a stage's name suggests. */
export function guessStageKind(name: string): StageKind {
  return KINDS_BY_NAME.find(([pattern]) => pattern.test(name))?.[1] ?? 'table';
}

/** The provider has no field for a stage's format. The name decides only what the matches leave open. */
export function detectStageKind(name: string, matches: SplitMatch[]): StageKind {
  const guessedKind = guessStageKind(name);
  if (guessedKind === 'other' || guessedKind === 'swiss') return guessedKind;

  const sourceIds = matches.flatMap(match => match.sources.map(source => source.matchId));
  const knockoutMatches = matches.filter(match => isKnockoutRound(match) || sourceIds.includes(match.id));
  if (knockoutMatches.length * 2 > matches.length) return 'knockout';
  if (hasSwissPairings(matches)) return 'swiss';
  return consistsOfRoundRobins(matches) ? 'table' : guessedKind;
}
