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

function wrapWords(text: string, lineWidthEm: number): string[] {
  const lines: string[] = [];
  for (const word of text.split(' ')) {
    const extendedLine = `${lines.at(-1)} ${word}`;
    if (lines.length > 0 && estimateWidthEm(extendedLine) <= lineWidthEm)
      lines[lines.length - 1] = extendedLine;
    else lines.push(word);
  }
  return lines;
}

/** The team's name when it fits the lines without breaking a word, or else its code. */
export function getTeamLabel(
  { name, code }: Pick<Team, 'name' | 'code'>,
  lineWidthEm: number,
  maxLineCount = 2,
): string {
  const lines = wrapWords(name, lineWidthEm);
  const isNameWithinBounds =
    lines.length <= maxLineCount && lines.every(line => estimateWidthEm(line) <= lineWidthEm);
  return isNameWithinBounds ? name : code;
}
