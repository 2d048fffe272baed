import { isEqual, isSubset } from 'es-toolkit';
import {
  countEarlierMatches,
  getWinnerId,
  hasTeam,
  isPending,
  listTeamIds,
  omitCancelled,
} from './matches.js';
import type { SplitMatch } from './types.js';

const MIN_TEAM_COUNT = 8;
/** A missing match leaves two of a round's four pairings with complete records. A bracket's byes leave fewer. */
const MIN_COMPARED_SHARE = 0.5;
/** An odd number of teams with one record forces a pairing of unequal records. */
const MIN_EQUAL_PAIRING_SHARE = 0.75;
/** Later rounds have too few teams left to pair equal records. */
const COMPARED_ROUND_COUNT = 3;
/** The formats in which `resultCount` wins qualify half of the teams, and as many losses eliminate the others. */
const HALVING_FORMATS = [
  { resultCount: 2, roundSizes: [4, 4, 2] },
  { resultCount: 3, roundSizes: [8, 8, 8, 6, 3] },
];

/** False for the tiebreakers and seeding matches that follow the rounds. */
export function isSwissMatch(match: SplitMatch): boolean {
  return !match.isTiebreaker && !/seeding/i.test(match.round ?? '');
}

function parseRoundNumber(match: SplitMatch): number | null {
  const digits = match.round?.match(/^(?:swiss )?round (\d+)/i)?.[1];
  return digits ? Number(digits) : null;
}

/** The matches of each round, in order. A match without a round name or a team is in none. */
export function listRounds(stageMatches: SplitMatch[]): SplitMatch[][] {
  const matches = omitCancelled(stageMatches).filter(isSwissMatch);
  const numbers = matches.map(match => parseRoundNumber(match) ?? countEarlierMatches(matches, match) + 1);
  return [...new Set(numbers.filter(Number.isFinite))]
    .toSorted((a, b) => a - b)
    .map(number => matches.filter((_, index) => numbers[index] === number));
}

/** A round robin also numbers its rounds, but pairs its teams before it knows their records. */
function pairsEqualRecords(match: SplitMatch, earlierMatches: SplitMatch[]): boolean {
  const histories = listTeamIds([match]).map(teamId => {
    const ownMatches = earlierMatches.filter(other => hasTeam(other, teamId));
    return {
      isKnown: !ownMatches.some(isPending),
      wins: ownMatches.filter(other => getWinnerId(other) === teamId).length,
    };
  });
  return histories.every(history => history.isKnown && history.wins === histories[0]?.wins);
}

/** False when a team of `match` is absent from one of `rounds`: it has a bye, or its match is cancelled or deleted. */
function hasCompleteRecords(match: SplitMatch, rounds: SplitMatch[][]): boolean {
  return rounds.map(listTeamIds).every(teamIds => isSubset(teamIds, listTeamIds([match])));
}

/** True when the first round's losers play again, in fewer rounds than a round robin has. One match can be missing. */
function hasSwissRoundSizes(rounds: SplitMatch[][]): boolean {
  const [firstSize = 0, secondSize = 0] = rounds.map(round => round.length);
  const teamCount = 2 * Math.max(firstSize, secondSize);
  return (
    teamCount >= MIN_TEAM_COUNT && Math.abs(firstSize - secondSize) <= 1 && rounds.length < teamCount - 1
  );
}

/** True for numbered rounds in which the first round's losers play again, against teams with their record. */
export function hasSwissPairings(matches: SplitMatch[]): boolean {
  const numberedMatches = matches.filter(match => parseRoundNumber(match) !== null);
  const rounds = listRounds(numberedMatches);
  if (!hasSwissRoundSizes(rounds)) return false;

  const laterRounds = rounds.slice(1, COMPARED_ROUND_COUNT);
  const outcomes = laterRounds.flatMap((round, index) => {
    const earlierRounds = rounds.slice(0, index + 1);
    return round
      .filter(match => hasCompleteRecords(match, earlierRounds))
      .map(match => pairsEqualRecords(match, earlierRounds.flat()));
  });
  return (
    outcomes.length >= laterRounds.flat().length * MIN_COMPARED_SHARE &&
    outcomes.filter(Boolean).length >= outcomes.length * MIN_EQUAL_PAIRING_SHARE
  );
}

/** The number of wins that qualifies a team and of losses that eliminates it. Null for another format. */
export function findDecisiveResultCount(matches: SplitMatch[]): number | null {
  const roundSizes = listRounds(matches).map(round => round.length);
  return HALVING_FORMATS.find(format => isEqual(format.roundSizes, roundSizes))?.resultCount ?? null;
}
