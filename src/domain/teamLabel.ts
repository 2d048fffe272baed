import type { Team } from './types';

// The advances of the app's typeface, rounded up. The first pattern that matches a character applies.
const CHARACTER_WIDTHS_EM: [RegExp, number][] = [
  [/[ijlI'. ]/, 0.28],
  [/[frt]/, 0.4],
  [/[mwMW]/, 0.95],
  [/\p{Lu}/u, 0.72],
];
const DEFAULT_WIDTH_EM = 0.61;

function estimateWidthEm(text: string): number {
  return [...text]
    .map(
      character => CHARACTER_WIDTHS_EM.find(([pattern]) => pattern.test(character))?.[1] ?? DEFAULT_WIDTH_EM,
    )
    .reduce((sum, width) => sum + width, 0);
}

/** The team's name when it fits two lines of `lineWidthEm` without breaking a word, or else its code. */
export function getTeamLabel({ name, code }: Pick<Team, 'name' | 'code'>, lineWidthEm: number): string {
  const words = name.split(' ');
  const fitsTwoLines = words.some((_, breakIndex) =>
    [words.slice(0, breakIndex), words.slice(breakIndex)].every(
      line => estimateWidthEm(line.join(' ')) <= lineWidthEm,
    ),
  );
  return fitsTwoLines ? name : code;
}
