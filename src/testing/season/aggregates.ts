// What the server derives from a season's results. Every number differs when a result does.
import type { Match, Team } from '@domain/types';

import { buildPlayer, buildSplit } from '../builders';
import { buildStandingRow } from '../leagueBuilders';
import { getWinner, rankTeams } from './generateSeason';

export function listTeamMatches(matches: Match[], team: Team): Match[] {
  return matches.filter(match => match.teamAId === team.id || match.teamBId === team.id);
}

export function getForm(results: Match[], team: Team) {
  return listTeamMatches(results, team).map(match => (getWinner(match) === team ? 'win' : 'loss'));
}

export function getPlayer(team: Team) {
  return buildPlayer({ id: `${team.id}-mid`, handle: `${team.code} Mid`, teamId: team.id });
}

export function listStandingRows(results: Match[]) {
  return rankTeams(results).map((team, index) => {
    const form = getForm(results, team);
    const wins = form.filter(result => result === 'win').length;
    const qualification = index < 4 ? 'qualified' : 'eliminated';
    return buildStandingRow({ team, rank: index + 1, wins, losses: form.length - wins, form, qualification });
  });
}

function getChampion(number: number) {
  return { id: `champion-${number}`, name: `Champion ${number}`, imageUrl: null };
}

function getGameTeam(team: Team, winnerTeamId: string) {
  const kills = team.id === winnerTeamId ? 20 : 5;
  const champion = getChampion(kills);
  const counts = { kills, gold: kills * 3_000, towers: kills / 5, dragons: 2, barons: 1, inhibitors: 0 };
  const player = {
    player: getPlayer(team),
    role: 'mid',
    champion,
    kills,
    deaths: 1,
    assists: 2,
    creepScore: 300,
  };
  return { teamId: team.id, side: null, ...counts, picks: [champion], bans: [champion], players: [player] };
}

/** Each record is both a Game and a GameSummary. */
export function listGames(match: Match) {
  return match.games.map(game => ({
    ...game,
    status: 'completed',
    startTime: match.startTime,
    lengthSeconds: 1_500 + 60 * match.games.length,
    teamA: getGameTeam(match.teamA, game.winnerTeamId),
    teamB: getGameTeam(match.teamB, game.winnerTeamId),
  }));
}

function countGames(results: Match[], team: Team) {
  const games = listTeamMatches(results, team).flatMap(match => match.games);
  return { gameCount: games.length, winCount: games.filter(game => game.winnerTeamId === team.id).length };
}

function getSplitFields(results: Match[], team: Team) {
  const splitIds = [...new Set(listTeamMatches(results, team).map(match => match.splitId))].reverse();
  return { splits: splitIds.map(id => buildSplit({ id, name: id })), splitId: splitIds[0] };
}

export function getTeamStatistics(results: Match[], team: Team) {
  const record = countGames(results, team);
  const picks = [{ champion: getChampion(record.winCount), ...record }];
  const sides = { blueSide: record, redSide: record };
  return {
    ...getSplitFields(results, team),
    ...record,
    ...sides,
    averageLengthSeconds: 1_800,
    picks,
    bans: picks,
  };
}

export function getPlayerStatistics(results: Match[], team: Team) {
  const record = { ...countGames(results, team), kda: countGames(results, team).winCount };
  const champion = getChampion(record.winCount);
  const line = { teamId: team.id, champion, kills: record.winCount, deaths: 1, assists: 2 };
  const recentGames = listTeamMatches(results, team).flatMap(match =>
    match.games.map(({ number, winnerTeamId }) => ({
      match,
      number,
      isWin: winnerTeamId === team.id,
      ...line,
    })),
  );
  return {
    ...getSplitFields(results, team),
    ...record,
    creepScorePerMinute: record.kda,
    killParticipation: 0.5,
    champions: [{ champion, ...record }],
    recentGames: recentGames.reverse().slice(0, 10),
  };
}

export function getSplitStatistics(results: Match[]) {
  const [team] = rankTeams(results);
  const record = countGames(results, team);
  const kda = [{ player: getPlayer(team), team, gameCount: record.gameCount, value: record.winCount }];
  return {
    gameCount: results.flatMap(match => match.games).length,
    minimumGameCount: 1,
    leaders: { kda, killsPerGame: kda, creepScorePerMinute: kda, killParticipation: kda },
    champions: [{ champion: getChampion(record.winCount), ...record, banCount: 1 }],
  };
}
