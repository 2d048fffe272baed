import { getChampionVersion, type ChampionVersion } from '../games/champions';
import { getPatchIndex } from '../games/patches';
import { getGameLengthSeconds, planGameStatistics, type TeamStatistics } from '../games/statistics';
import type { MatchState } from '../season/types';
import { formatPlayer, formatTeam, formatTime, type ProviderRecord } from './records';

export const GAME_IDS_PER_MATCH = 10;

export function formatChampion({ id, champion }: ChampionVersion, origin: string): ProviderRecord {
  return { id, name: champion.name, image_url: `${origin}/images/champions/${champion.code}.png` };
}

/** The provider lists bestOf games until the series ends, and then only those that were played. */
export function listGameIndexes(match: MatchState): number[] {
  const gameCount = match.status === 'finished' ? match.gameWinners.length : match.bestOf;
  return Array.from({ length: gameCount }, (_, index) => index);
}

export function formatGame(match: MatchState, index: number): ProviderRecord {
  const winner = match.gameWinners[index];
  const times = match.gameTimes[index];
  const unfinishedStatus = times ? 'running' : 'not_started';
  return {
    id: match.id * GAME_IDS_PER_MATCH + index,
    match_id: match.id,
    position: index + 1,
    status: winner ? 'finished' : unfinishedStatus,
    finished: winner !== undefined,
    complete: winner !== undefined,
    detailed_stats: true,
    forfeit: false,
    begin_at: formatTime(times?.startedAt ?? null),
    end_at: formatTime(times?.endedAt ?? null),
    length: winner ? getGameLengthSeconds(match.id, index) : null,
    winner: { id: winner?.id ?? null, type: 'Team' },
  };
}

function formatTeamTotals(
  { team, bans, players, objectives }: TeamStatistics,
  patchIndex: number,
  origin: string,
): ProviderRecord {
  return {
    team: formatTeam(team, origin),
    bans: bans.map(champion => getChampionVersion(champion, patchIndex).id),
    kills: players.reduce((sum, line) => sum + line.kills, 0),
    gold_earned: players.reduce((sum, line) => sum + line.gold, 0),
    tower_kills: objectives.towers,
    inhibitor_kills: objectives.inhibitors,
    dragon_kills: objectives.dragons,
    baron_kills: objectives.barons,
    player_ids: players.map(line => line.player.id),
  };
}

function formatPlayerLines(
  { team, players }: TeamStatistics,
  patchIndex: number,
  origin: string,
): ProviderRecord[] {
  return players.map(line => ({
    player_id: line.player.id,
    player: formatPlayer(line.player, origin),
    team: formatTeam(team, origin),
    role: line.player.role,
    champion: formatChampion(getChampionVersion(line.champion, patchIndex), origin),
    kills: line.kills,
    deaths: line.deaths,
    assists: line.assists,
    creep_score: line.creepScore,
    gold_earned: line.gold,
  }));
}

export function formatGameWithStatistics(match: MatchState, index: number, origin: string): ProviderRecord {
  const winner = match.gameWinners[index];
  if (!winner) return { ...formatGame(match, index), teams: [], players: [] };
  const patchIndex = getPatchIndex(match.startedAt ?? match.scheduledAt);
  // The teams change sides after each game.
  const teams = index % 2 === 0 ? match.teams : match.teams.toReversed();
  const sides = planGameStatistics({ matchId: match.id, index, teams, winner, patchIndex });
  return {
    ...formatGame(match, index),
    teams: sides.map((side, sideIndex) => ({
      ...formatTeamTotals(side, patchIndex, origin),
      color: sideIndex === 0 ? 'blue' : 'red',
    })),
    // The provider lists the players in no order.
    players: sides.flatMap(side => formatPlayerLines(side, patchIndex, origin)).toReversed(),
  };
}
