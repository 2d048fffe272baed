import type { ProviderMatch } from '../provider/schemas.js';
import type { GameRecord, MatchRecord } from '../records.js';

type ProviderGame = ProviderMatch['games'][number];
type Progress = Pick<MatchRecord, 'status' | 'scoreA' | 'scoreB'>;

/** The provider can name the winner of a game that it lists as not started. */
function getGameStatus(game: ProviderGame, matchStatus: MatchRecord['status']): GameRecord['status'] {
  if (game.winner?.id || game.status === 'finished' || matchStatus === 'completed') return 'completed';
  return game.status === 'running' && matchStatus === 'live' ? 'live' : 'scheduled';
}

function mapGame(game: ProviderGame, matchStatus: MatchRecord['status']): GameRecord {
  const status = getGameStatus(game, matchStatus);
  return {
    number: game.position,
    winnerTeamId: game.winner?.id ?? null,
    status,
    startTime: status === 'scheduled' ? null : game.begin_at,
    lengthSeconds: status === 'completed' ? game.length : null,
    isComplete: status === 'completed' && game.complete,
  };
}

/** A completed series keeps only the games that were played. */
export function mapGames(games: ProviderGame[], { status, scoreA, scoreB }: Progress): GameRecord[] {
  return games
    .map(game => mapGame(game, status))
    .filter(game => status !== 'completed' || game.winnerTeamId !== null || game.number <= scoreA + scoreB)
    .toSorted((a, b) => a.number - b.number);
}

/** The provider appends a build number, as in "15.17.1". */
export function mapPatch(version: ProviderMatch['videogame_version']): string | null {
  return version?.name.match(/^\d+\.\d+/)?.[0] ?? null;
}
