// Games in the provider's format. Team 1 has the players 11 and 12, and team 2 has 21 and 22.
import { buildPlayer, buildResult } from './records.js';

type Overrides = Record<string, unknown>;

export function buildChampion(id: number, name: string, image_url: string | null = null) {
  return { id, name, image_url };
}

export function buildGame(position: number, overrides: Overrides = {}) {
  return {
    id: position,
    position,
    status: 'finished',
    complete: true,
    begin_at: `2027-01-16T1${position + 2}:05:00Z`,
    length: 1800,
    winner: { id: 1 },
    ...overrides,
  };
}

export function buildTeamTotals(teamId: number, overrides: Overrides = {}) {
  return {
    team: { id: teamId },
    color: teamId === 1 ? 'blue' : 'red',
    bans: [],
    kills: 10,
    gold_earned: 60_000,
    tower_kills: 9,
    dragon_kills: 3,
    baron_kills: 1,
    inhibitor_kills: 2,
    ...overrides,
  };
}

export function buildPlayerLine(playerId: number, overrides: Overrides = {}) {
  return {
    player: buildPlayer(playerId),
    team: { id: Math.floor(playerId / 10) },
    role: 'mid',
    champion: buildChampion(playerId, `Champion ${playerId}`),
    kills: 4,
    deaths: 2,
    assists: 3,
    creep_score: 270,
    ...overrides,
  };
}

export function buildGameWithStatistics(position: number, overrides: Overrides = {}) {
  return buildGame(position, {
    teams: [buildTeamTotals(1), buildTeamTotals(2)],
    players: [buildPlayerLine(11), buildPlayerLine(21)],
    ...overrides,
  });
}

/** Team 1 won both games against team 2, and their statistics are final. */
export function buildCompleteResult(id: number, overrides: Overrides = {}) {
  return buildResult(id, 1, 2, { games: [buildGame(1), buildGame(2)], ...overrides });
}
