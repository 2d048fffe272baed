import { useState } from 'react';

import { useStoreSelector } from '@data/store/hooks';
import { selectSpoilerSettings, selectWatchedGames } from '@data/store/preferences';
import { findReplay, getResumeGameNumber } from '@domain/replays';
import { isGameHidden } from '@domain/spoilers';
import type { MatchReplays, Replay } from '@domain/types';

import { useStreamChoice, type StreamChoice } from './useStreamChoice';

export type ReplaySelection = {
  /** The open game, or until there is one, the game to offer. */
  gameNumber: number;
  isOpen: boolean;
  /** The open game's video. */
  replay: Replay | undefined;
  watchedNumbers: number[];
  streamChoice: StreamChoice;
  openGame: (gameNumber: number) => void;
};

export function useReplaySelection({ match, streams, replays }: MatchReplays): ReplaySelection {
  const settings = useStoreSelector(selectSpoilerSettings);
  const watchedNumbers = useStoreSelector(selectWatchedGames)
    .filter(game => game.matchId === match.id)
    .map(game => game.number);
  const streamChoice = useStreamChoice(streams);
  const [openNumber, openGame] = useState<number>();
  const isOpen = openNumber !== undefined;
  return {
    gameNumber:
      openNumber ??
      getResumeGameNumber(match, watchedNumbers, number => isGameHidden(settings, match, number)),
    isOpen,
    replay: isOpen ? findReplay(replays, streamChoice.rankedStreams, openNumber) : undefined,
    watchedNumbers,
    streamChoice,
    openGame,
  };
}
