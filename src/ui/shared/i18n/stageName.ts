import type { TFunction } from 'i18next';

const TERM_PATTERNS = [
  [/^regular season$/i, 'regularSeason'],
  [/^group stage$/i, 'groupStage'],
  [/^swiss stage$/i, 'swissStage'],
  [/^knockout stage$/i, 'knockoutStage'],
  [/^play-?offs$/i, 'playoffs'],
  [/^promotion$/i, 'promotion'],
  [/^group$/i, 'group'],
  [/^week$/i, 'week'],
  [/^round$/i, 'round'],
  [/^rounds$/i, 'rounds'],
  [/^quarter-?finals?$/i, 'quarterfinal'],
  [/^semi-?finals?$/i, 'semifinal'],
  [/^finals?$/i, 'final'],
  [/^grand finals?$/i, 'grandFinal'],
  [/^regional finals$/i, 'regionalFinals'],
  [/^tie-?breakers?$/i, 'tiebreaker'],
  [/^elimination$/i, 'elimination'],
  [/^qualifying$/i, 'qualifying'],
  [/^qualification$/i, 'qualification'],
  [/^placements$/i, 'placements'],
  [/^qualification match$/i, 'qualificationMatch'],
  [/^winners match$/i, 'winnersMatch'],
  [/^elimination match$/i, 'eliminationMatch'],
  [/^decider match$/i, 'deciderMatch'],
] as const;

// A term with an optional bracket side, number, range or letter, and match number: "Lower bracket round 1 match 2".
const NAME_PATTERN =
  /^(?:(upper|lower) bracket )?(qualification match|elimination match|.+?)( \d+(?:-\d+)?| [a-z])?(?: match (\d+))?$/i;

/** The feed names stages and rounds in English. A `name` with an unknown term is returned unchanged. */
export function translateStageName(t: TFunction, name: string): string {
  const [, side, term = '', suffix = '', matchNumber] = NAME_PATTERN.exec(name) ?? [];
  const key = TERM_PATTERNS.find(([pattern]) => pattern.test(term))?.[1];
  if (key === undefined) return name;

  const termText = t(`stages.${key}`);
  const round = `${side ? termText.toLowerCase() : termText}${suffix}`;
  const match = matchNumber ? t('stages.numberedMatch', { round, number: matchNumber }) : round;
  if (!side) return match;
  return t(side.toLowerCase() === 'upper' ? 'stages.upperBracket' : 'stages.lowerBracket', { round: match });
}
