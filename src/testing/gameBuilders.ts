import type {
  Champion,
  Game,
  GamePlayer,
  GameSummary,
  GameTeam,
  PlayerStatistics,
  RecentGame,
  SplitStatistics,
  TeamStatistics,
} from '@domain/types';

import { buildMatch, buildPlayer, buildSplit, buildTeam } from './builders';

const SPLITS = [buildSplit(), buildSplit({ id: 'worlds-2026', leagueId: 'worlds', name: '2026' })];

function buildChampion(name = 'Ember'): Champion {
  return { id: name.toLowerCase(), name, imageUrl: null };
}

export function buildGamePlayer(overrides: Partial<GamePlayer> = {}): GamePlayer {
  return {
    player: buildPlayer(),
    role: 'mid',
    champion: buildChampion(),
    kills: 7,
    deaths: 1,
    assists: 6,
    creepScore: 301,
    ...overrides,
  };
}

export function buildGameTeam(overrides: Partial<GameTeam> = {}): GameTeam {
  return {
    teamId: 'wolves',
    side: 'blue',
    kills: 18,
    gold: 62_400,
    towers: 9,
    dragons: 3,
    barons: 1,
    inhibitors: 2,
    bans: [buildChampion('Omen')],
    players: [buildGamePlayer()],
    ...overrides,
  };
}

/** Sample Wolves beat Lisbon Ravens in 31:12. */
export function buildGame(overrides: Partial<Game> = {}): Game {
  return {
    number: 1,
    status: 'completed',
    winnerTeamId: 'wolves',
    startTime: '2027-01-23T16:00:00Z',
    lengthSeconds: 1872,
    teamA: buildGameTeam(),
    teamB: buildGameTeam({
      teamId: 'ravens',
      side: 'red',
      kills: 9,
      gold: 53_100,
      towers: 3,
      barons: 0,
      bans: [buildChampion('Gale')],
      players: [
        buildGamePlayer({
          player: buildPlayer({ id: 'fado', handle: 'Fado' }),
          champion: buildChampion('Rime'),
        }),
      ],
    }),
    ...overrides,
  };
}

export function buildGameSummary(overrides: Partial<GameSummary> = {}): GameSummary {
  return {
    ...buildGame(),
    teamA: { kills: 18, picks: [buildChampion()] },
    teamB: { kills: 9, picks: [buildChampion('Rime')] },
    ...overrides,
  };
}

export function buildRecentGame(overrides: Partial<RecentGame> = {}): RecentGame {
  return {
    match: buildMatch({ status: 'completed', scoreA: 2, startTime: '2027-01-22T16:00:00Z' }),
    number: 2,
    teamId: 'wolves',
    isWin: true,
    champion: buildChampion(),
    kills: 9,
    deaths: 0,
    assists: 8,
    ...overrides,
  };
}

export function buildPlayerStatistics(overrides: Partial<PlayerStatistics> = {}): PlayerStatistics {
  return {
    splits: SPLITS,
    splitId: 'winter',
    gameCount: 19,
    winCount: 12,
    kda: 5.42,
    creepScorePerMinute: 9.3,
    killParticipation: 0.71,
    champions: [{ champion: buildChampion(), gameCount: 7, winCount: 6, kda: 7.1 }],
    recentGames: [buildRecentGame()],
    ...overrides,
  };
}

export function buildTeamStatistics(overrides: Partial<TeamStatistics> = {}): TeamStatistics {
  return {
    splits: SPLITS,
    splitId: 'winter',
    gameCount: 20,
    winCount: 13,
    blueSide: { gameCount: 10, winCount: 8 },
    redSide: { gameCount: 10, winCount: 5 },
    averageLengthSeconds: 1925,
    picks: [{ champion: buildChampion(), gameCount: 7, winCount: 6 }],
    bans: [{ champion: buildChampion('Omen'), gameCount: 11 }],
    ...overrides,
  };
}

export function buildSplitStatistics(overrides: Partial<SplitStatistics> = {}): SplitStatistics {
  const leader = { player: buildPlayer(), team: buildTeam(), gameCount: 19 };
  return {
    gameCount: 90,
    minimumGameCount: 6,
    leaders: {
      kda: [{ ...leader, value: 5.42 }],
      killsPerGame: [{ ...leader, value: 4.8 }],
      creepScorePerMinute: [],
      killParticipation: [{ ...leader, value: 0.71 }],
    },
    champions: [{ champion: buildChampion(), gameCount: 23, winCount: 12, banCount: 31 }],
    ...overrides,
  };
}
