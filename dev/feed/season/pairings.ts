import type { TablePhaseFormat } from './formats';
import { getCyclicItem, getSeededFraction, sortByScore } from './random';
import type { Stage, Team } from './types';

export type Pairing = [Team, Team];

/** Divides `rankedTeams` into one group per stage of the phase. */
export function listGroups({ kind, stageNames }: TablePhaseFormat, rankedTeams: Team[]): Team[][] {
  const groupSize = rankedTeams.length / stageNames.length;
  const getGroupIndex = (teamIndex: number): number =>
    kind === 'tiers' ? Math.floor(teamIndex / groupSize) : teamIndex % stageNames.length;
  return stageNames.map((_, groupIndex) =>
    rankedTeams.filter((_team, teamIndex) => getGroupIndex(teamIndex) === groupIndex),
  );
}

/** Lists a round robin by the circle method. With an odd team count, one team rests in each round. */
function listRoundRobinPairings(teams: Team[]): Pairing[] {
  const circleSize = teams.length % 2 === 0 ? teams.length - 1 : teams.length;
  const circleTeams = teams.slice(0, circleSize);
  const centreTeam = teams[circleSize];
  return circleTeams.flatMap((roundTeam, roundIndex) => {
    const pairings = Array.from({ length: (circleSize - 1) / 2 }, (_, index): Pairing => [
      getCyclicItem(circleTeams, roundIndex + index + 1),
      getCyclicItem(circleTeams, roundIndex + circleSize - index - 1),
    ]);
    return centreTeam ? [[roundTeam, centreTeam], ...pairings] : pairings;
  });
}

function listCrossGroupPairings(teams: Team[]): Pairing[] {
  const firstHalf = teams.slice(0, teams.length / 2);
  const secondHalf = teams.slice(teams.length / 2);
  return firstHalf.flatMap((_, roundIndex) =>
    firstHalf.map((team, index): Pairing => [team, getCyclicItem(secondHalf, index + roundIndex)]),
  );
}

/** Lists each meeting of the stage once, in playing order. */
export function listPairings({ kind }: TablePhaseFormat, stage: Stage, teams: Team[]): Pairing[] {
  const drawnTeams = sortByScore(teams, team => getSeededFraction(`draw:${stage.id}:${team.id}`));
  return kind === 'cross-group' ? listCrossGroupPairings(drawnTeams) : listRoundRobinPairings(drawnTeams);
}
