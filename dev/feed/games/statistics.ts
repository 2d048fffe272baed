import { getCyclicItem, getSeededFraction, pickInteger, pickItem } from '../season/random';
import type { Player, Team } from '../season/types';
import type { Champion } from './champions';
import { listLineUp, planDraft, type TeamDraft } from './draft';

/** Indexes into a line-up (top, jungle, mid, bot, support), each repeated by its share of kills or deaths. */
const KILLER_INDEXES = [0, 0, 0, 1, 1, 1, 2, 2, 2, 2, 3, 3, 3, 3, 3, 4];
const VICTIM_INDEXES = [0, 0, 0, 1, 1, 1, 2, 2, 3, 3, 4, 4, 4, 4];
const ASSIST_PROBABILITIES = [0.4, 0.65, 0.55, 0.5, 0.75];
const CREEPS_PER_MINUTE = [8.1, 6.3, 9, 9.6, 1.1];

interface PlayerStatistics {
  player: Player;
  champion: Champion;
  kills: number;
  deaths: number;
  assists: number;
  creepScore: number;
  gold: number;
}

export interface TeamStatistics {
  team: Team;
  bans: Champion[];
  players: PlayerStatistics[];
  objectives: Record<'towers' | 'inhibitors' | 'dragons' | 'barons', number>;
}

export interface FinishedGame {
  matchId: number;
  index: number;
  /** The blue side, then the red side. */
  teams: Team[];
  winner: Team;
  patchIndex: number;
}

export function getGameLengthSeconds(matchId: number, index: number): number {
  return pickInteger(24 * 60, 38 * 60, `length:${matchId}:${index}`);
}

function getTeamKey(game: FinishedGame, team: Team): string {
  return `${game.matchId}:${game.index}:${team.id}`;
}

function listKills(
  game: FinishedGame,
  team: Team,
): { key: string; killerIndex: number; victimIndex: number }[] {
  const teamKey = getTeamKey(game, team);
  const killCount =
    team === game.winner ? pickInteger(12, 25, `kills:${teamKey}`) : pickInteger(3, 15, `kills:${teamKey}`);
  return Array.from({ length: killCount }, (_, index) => ({
    key: `${teamKey}:${index}`,
    killerIndex: pickItem(KILLER_INDEXES, `killer:${teamKey}:${index}`),
    victimIndex: pickItem(VICTIM_INDEXES, `victim:${teamKey}:${index}`),
  }));
}

function planObjectives(game: FinishedGame, team: Team): TeamStatistics['objectives'] {
  const pickCount = (name: string, winnerRange: [number, number], loserRange: [number, number]): number =>
    pickInteger(...(team === game.winner ? winnerRange : loserRange), `${name}:${getTeamKey(game, team)}`);
  return {
    towers: pickCount('towers', [7, 11], [0, 5]),
    inhibitors: pickCount('inhibitors', [1, 3], [0, 0]),
    dragons: pickCount('dragons', [2, 4], [0, 2]),
    barons: pickCount('barons', [1, 2], [0, 1]),
  };
}

function planTeamStatistics(game: FinishedGame, side: number, { bans, picks }: TeamDraft): TeamStatistics {
  const team = getCyclicItem(game.teams, side);
  const teamKills = listKills(game, team);
  const opponentKills = listKills(game, getCyclicItem(game.teams, side + 1));
  const objectives = planObjectives(game, team);
  const minuteCount = getGameLengthSeconds(game.matchId, game.index) / 60;
  const players = picks.map(({ player, champion }, index): PlayerStatistics => {
    const kills = teamKills.filter(kill => kill.killerIndex === index).length;
    const deaths = opponentKills.filter(kill => kill.victimIndex === index).length;
    const assists = teamKills.filter(
      kill =>
        kill.killerIndex !== index &&
        getSeededFraction(`assist:${kill.key}:${index}`) < getCyclicItem(ASSIST_PROBABILITIES, index),
    ).length;
    const creepFactor = 0.88 + 0.24 * getSeededFraction(`creeps:${getTeamKey(game, team)}:${index}`);
    const creepScore = Math.round(minuteCount * getCyclicItem(CREEPS_PER_MINUTE, index) * creepFactor);
    const gold = Math.round(
      minuteCount * 160 + creepScore * 21 + kills * 300 + assists * 70 + objectives.towers * 130,
    );
    return { player, champion, kills, deaths, assists, creepScore, gold };
  });
  return { team, bans, players, objectives };
}

/** Decides a game's draft and statistics, blue side first. One team's kills are the other's deaths. */
export function planGameStatistics(game: FinishedGame): TeamStatistics[] {
  const lineUps = game.teams.map(team => listLineUp(team, game.matchId));
  return planDraft(lineUps, game.patchIndex, `${game.matchId}:${game.index}`).map((draft, side) =>
    planTeamStatistics(game, side, draft),
  );
}
