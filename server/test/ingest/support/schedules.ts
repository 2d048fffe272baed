// Schedules for the derivation's pure functions. A team's id is one letter, and an earlier letter is the stronger team.
import { deriveSplit } from '../../../src/ingest/derivation/split.js';
import { DAY_MS, HOUR_MS } from '../../../src/time.js';

const START_MS = Date.parse('2027-01-01T00:00:00Z');

/** `teams` is two letters, with "?" for an undecided team. */
export function buildPairing(teams, overrides = {}) {
  const [teamAId, teamBId] = [...teams].map(letter => (letter === '?' ? null : letter));
  const defaults = {
    round: null,
    status: 'scheduled',
    scoreA: 0,
    scoreB: 0,
    isTiebreaker: false,
    sources: [],
  };
  return { teamAId, teamBId, ...defaults, ...overrides };
}

/** The first of `teams` won 2–0. */
export function buildWin(teams, overrides = {}) {
  return buildPairing(teams, { status: 'completed', scoreA: 2, ...overrides });
}

export function listPairs(teams) {
  return [...teams].flatMap((team, index) => [...teams.slice(index + 1)].map(other => team + other));
}

export function buildRoundRobin(teams, buildMatch = buildWin) {
  return listPairs(teams).map(pair => buildMatch(pair));
}

/** `pairs` is separated by spaces. */
export function buildRound(number, pairs, buildMatch = buildWin) {
  return pairs.split(' ').map(pair => buildMatch(pair, { round: `Round ${number}` }));
}

export const linkWinner = matchId => ({ matchId, outcome: 'winner' });
export const linkLoser = matchId => ({ matchId, outcome: 'loser' });

/** Two semifinals and a final, none of them played. */
export function buildPlayoffs(teams = '????') {
  return [
    buildPairing(teams.slice(0, 2), { id: 'semifinal-1', round: 'Semifinal 1' }),
    buildPairing(teams.slice(2), { id: 'semifinal-2', round: 'Semifinal 2' }),
    buildPairing('??', {
      id: 'final',
      round: 'Final',
      sources: ['semifinal-1', 'semifinal-2'].map(linkWinner),
    }),
  ];
}

/** A stage is `[name, matches, dayIndex, endDayIndex]`. Matches start an hour apart, and by default stages a week apart. */
export function deriveStages(stages, overrides = {}) {
  const matches = stages.flatMap(([name, stageMatches, dayIndex], stageIndex) =>
    stageMatches.map((match, index) => ({
      id: `${name} ${index}`,
      stageId: name,
      startTime: new Date(START_MS + ((dayIndex ?? stageIndex * 7) * 24 + index) * HOUR_MS),
      ...match,
    })),
  );
  return deriveSplit({
    leagueId: 'lec',
    isInternational: false,
    name: 'Winter 2027',
    endsAt: null,
    providerWinnerTeamId: null,
    stages: stages.map(([name, , , endDayIndex]) => ({
      id: name,
      name,
      endsAt: endDayIndex === undefined ? null : new Date(START_MS + endDayIndex * DAY_MS),
    })),
    matches: matches.toSorted((a, b) => a.startTime - b.startTime),
    ...overrides,
  });
}
