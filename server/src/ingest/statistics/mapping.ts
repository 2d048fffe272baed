import { uniqBy } from 'es-toolkit';
import { mapPlayer, mapRole } from '../mapping/teams.js';
import type { ProviderChampion } from '../provider/schemas.js';
import type { PlayerRecord } from '../records.js';
import type { ProviderGameStatistics } from './schemas.js';

export interface ChampionVersionRecord {
  id: number;
  championId: string;
  name: string;
  imageSourceUrl: string | null;
}

export interface GameTeamRecord {
  gameNumber: number;
  teamId: string;
  side: 'blue' | 'red' | null;
  banVersionIds: number[];
  kills: number | null;
  gold: number | null;
  towers: number | null;
  dragons: number | null;
  barons: number | null;
  inhibitors: number | null;
}

export interface GamePlayerRecord {
  gameNumber: number;
  playerId: string;
  teamId: string;
  role: PlayerRecord['role'];
  championVersionId: number | null;
  kills: number | null;
  deaths: number | null;
  assists: number | null;
  creepScore: number | null;
}

/** The statistics of a match's games, with the records that they reference. */
export interface StatisticsBundle {
  gameTeams: GameTeamRecord[];
  gamePlayers: GamePlayerRecord[];
  players: PlayerRecord[];
  championVersions: ChampionVersionRecord[];
}

/** A champion's name is all that its versions share, and its punctuation varies between them. */
export function mapChampionVersion({ id, name, image_url }: ProviderChampion): ChampionVersionRecord {
  return {
    id,
    championId: name.toLowerCase().replace(/[^\p{L}\p{N}]/gu, ''),
    name,
    imageSourceUrl: image_url,
  };
}

function mapGameTeams(game: ProviderGameStatistics): GameTeamRecord[] {
  return game.teams.map(totals => ({
    gameNumber: game.position,
    teamId: totals.team.id,
    side: totals.color,
    banVersionIds: totals.bans.filter(versionId => versionId !== null),
    kills: totals.kills,
    gold: totals.gold_earned,
    towers: totals.tower_kills,
    dragons: totals.dragon_kills,
    barons: totals.baron_kills,
    inhibitors: totals.inhibitor_kills,
  }));
}

function mapGamePlayers(game: ProviderGameStatistics): GamePlayerRecord[] {
  return uniqBy(game.players, line => line.player.id).map(line => ({
    gameNumber: game.position,
    playerId: line.player.id,
    teamId: line.team.id,
    role: mapRole(line.role ?? line.player.role),
    championVersionId: line.champion?.id ?? null,
    kills: line.kills,
    deaths: line.deaths,
    assists: line.assists,
    creepScore: line.creep_score,
  }));
}

export function mapStatistics(games: ProviderGameStatistics[]): StatisticsBundle {
  const lines = games.flatMap(game => game.players);
  return {
    gameTeams: games.flatMap(mapGameTeams),
    gamePlayers: games.flatMap(mapGamePlayers),
    // Only the rosters say who is on a team now.
    players: lines.map(line => ({ ...mapPlayer(line.player, line.team.id), teamId: null })),
    championVersions: lines.flatMap(line => line.champion ?? []).map(mapChampionVersion),
  };
}
