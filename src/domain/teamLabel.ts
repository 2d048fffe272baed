import type { Team } from './types';

// Generous average advances of the app's typeface, in ems.
const CAPITAL_WIDTH_EM = 0.7;
const OTHER_WIDTH_EM = 0.52;

function estimateWidthEm(text: string): number {
  const capitalCount = text.match(/[\p{Lu}\d]/gu)?.length ?? 0;
  return capitalCount * CAPITAL_WIDTH_EM + (text.length - capitalCount) * OTHER_WIDTH_EM;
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
