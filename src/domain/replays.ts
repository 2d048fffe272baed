import { countDecidedGames } from './reveals';
import type { Match, MatchReplays, Replay, Stream } from './types';

/** For this long after a match's start, a missing video may still be published. */
const PUBLICATION_WINDOW_MS = 24 * 60 * 60_000;

export type WatchedGame = { matchId: string; number: number };

/** Why a game cannot be played. */
export type ReplayUnavailableReason = 'notPlayed' | 'pending' | 'expired' | 'noStream';

/** Every game of the format, played or not, so that the list does not reveal the length of the series. */
export function listFormatGameNumbers(match: Match): number[] {
  return Array.from({ length: match.bestOf }, (_, index) => index + 1);
}

export function isGameUnplayed(match: Match, gameNumber: number): boolean {
  return match.status === 'completed' && (match.isForfeit || gameNumber > countDecidedGames(match));
}

/** The game's video on the first of `rankedStreams` that has it. */
export function findReplay(
  replays: Replay[],
  rankedStreams: Stream[],
  gameNumber: number,
): Replay | undefined {
  return rankedStreams.flatMap(({ channel }) =>
    replays.filter(replay => replay.channel === channel && replay.gameNumber === gameNumber),
  )[0];
}

/** For a game without a replay. */
export function getUnavailableReason(
  { match, streams }: MatchReplays,
  gameNumber: number,
  now: number,
): ReplayUnavailableReason {
  if (isGameUnplayed(match, gameNumber)) return 'notPlayed';
  if (streams.length === 0) return 'noStream';
  const isRecent = now < Date.parse(match.startTime) + PUBLICATION_WINDOW_MS;
  return match.status !== 'completed' || isRecent ? 'pending' : 'expired';
}

/**
 * The game to offer first: the furthest watched one while its winner is hidden, else the next, else the first.
 * It depends on the length of the series only once the user knows the result.
 */
export function getResumeGameNumber(
  match: Match,
  watchedNumbers: number[],
  isHidden: (gameNumber: number) => boolean,
): number {
  const lastNumber = Math.max(0, ...watchedNumbers);
  if (lastNumber > 0 && isHidden(lastNumber)) return lastNumber;
  const nextNumber = lastNumber + 1;
  const isSeriesOver =
    nextNumber > match.bestOf || (!isHidden(nextNumber) && isGameUnplayed(match, nextNumber));
  return isSeriesOver ? 1 : nextNumber;
}
