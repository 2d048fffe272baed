import { sortBy, uniqBy } from 'es-toolkit';
import { PLAYER_ROLES, type Player } from '../players/schemas.js';
import type { StoredGame } from './queries.js';
import type { Game, GameSummary, GameTeam } from './schemas.js';

export function hasStatistics(game: StoredGame): game is Game {
  return game.teamA !== null && game.teamB !== null;
}

function summarizeTeam({ kills, players }: GameTeam): GameSummary['teamA'] {
  return { kills, picks: players.flatMap(line => line.champion ?? []) };
}

export function summarizeGame(game: StoredGame): GameSummary {
  return hasStatistics(game)
    ? { ...game, teamA: summarizeTeam(game.teamA), teamB: summarizeTeam(game.teamB) }
    : { ...game, teamA: null, teamB: null };
}

/** Everyone who played for the team in `games`, with and by the role of their first game. */
export function listLineUp(games: StoredGame[], teamId: string): Player[] {
  const players = games
    .flatMap(game => [game.teamA, game.teamB])
    .flatMap(team => (team?.teamId === teamId ? team.players : []))
    .map(({ player, role }) => ({ ...player, role: role ?? player.role }));
  return sortBy(
    uniqBy(players, player => player.id),
    [({ role }) => (role ? PLAYER_ROLES.indexOf(role) : PLAYER_ROLES.length)],
  );
}
