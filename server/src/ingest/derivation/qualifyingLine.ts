import type { Cutoff } from './cutoff.js';
import { hasTeam, isPending, omitCancelled } from './matches.js';
import type { Standing } from './standings.js';
import type { Phase, Qualification } from './types.js';

/** The top `teamCount` teams of a table reach the stage `stageName`. */
export interface QualifyingLine {
  teamCount: number;
  stageName: string;
}

export type MarkedStanding = Standing & { qualification: Qualification };

/** The line below the top teams, when they enter one bracket and the next team is known not to enter with them. */
function findLineOfNamedTeams(rows: MarkedStanding[], laterPhases: Phase[]): QualifyingLine | null {
  const entryPhases = rows.map(({ teamId }) =>
    laterPhases.find(phase => omitCancelled(phase.matches).some(match => hasTeam(match, teamId))),
  );
  const [bracket] = entryPhases;
  const teamCount = entryPhases.findIndex(phase => phase !== bracket);
  const nextRow = rows[teamCount];
  if (bracket?.kind !== 'knockout' || !nextRow || entryPhases.includes(bracket, teamCount)) return null;

  const isTied = nextRow.rank === rows[teamCount - 1]?.rank;
  const isNextRowDecided = entryPhases[teamCount] !== undefined || nextRow.qualification === 'eliminated';
  return isNextRowDecided && !isTied ? { teamCount, stageName: bracket.stages[0].name } : null;
}

/** `rows` are those of one table of `phase`, in rank order. */
export function findQualifyingLine(
  rows: MarkedStanding[],
  phase: Phase,
  laterPhases: Phase[],
  cutoff: Cutoff | null,
): QualifyingLine | null {
  if (cutoff?.isExact) return { teamCount: cutoff.teamCount, stageName: cutoff.stageName };
  return phase.matches.some(isPending) ? null : findLineOfNamedTeams(rows, laterPhases);
}
