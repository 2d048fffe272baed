import { useState } from 'react';

import { useStoreDispatch, useStoreSelector } from '@data/store/hooks';
import { selectSpoilerSettings, spoilerRevealed } from '@data/store/preferences';
import {
  concealMatch,
  getMatchRevealKey,
  getNewsRevealKey,
  isLeagueProtected,
  isNewsHidden,
  isTeamHistoryProtected,
  omitRevealingMatches,
  type ShownMatch,
} from '@domain/spoilers';
import type { Match, NewsItem } from '@domain/types';

export type Concealment = { isHidden: boolean; reveal: () => void };

export function useShownMatch<T extends Match>(match: T): { match: ShownMatch<T>; reveal: () => void } {
  const settings = useStoreSelector(selectSpoilerSettings);
  const dispatch = useStoreDispatch();
  return {
    match: concealMatch(settings, match),
    reveal: () => dispatch(spoilerRevealed(getMatchRevealKey(match))),
  };
}

/** Filters a list that was selected by team or by favourite. */
export function useSpoilerFreeMatches<T extends Match>(matches: T[], selectedLeagueIds?: string[]): T[] {
  const settings = useStoreSelector(selectSpoilerSettings);
  return omitRevealingMatches(settings, matches, selectedLeagueIds);
}

export function useNewsConcealment(item: NewsItem): Concealment {
  const isHidden = useStoreSelector(state => isNewsHidden(selectSpoilerSettings(state), item));
  const dispatch = useStoreDispatch();
  return { isHidden, reveal: () => dispatch(spoilerRevealed(getNewsRevealKey(item))) };
}

// Tables and form change with every result, so a reveal lasts only while the component is mounted.
function useTemporaryReveal(isProtected: boolean): Concealment {
  const [isRevealed, setIsRevealed] = useState(false);
  return { isHidden: isProtected && !isRevealed, reveal: () => setIsRevealed(true) };
}

/** For a league's table, and a rank or record taken from it. */
export function useTableConcealment(leagueId: string): Concealment {
  return useTemporaryReveal(
    useStoreSelector(state => isLeagueProtected(selectSpoilerSettings(state), leagueId)),
  );
}

/** For form and head-to-head, which span the teams' home leagues and international events. */
export function useTeamHistoryConcealment(homeLeagueIds: (string | null)[]): Concealment {
  return useTemporaryReveal(
    useStoreSelector(state => isTeamHistoryProtected(selectSpoilerSettings(state), homeLeagueIds)),
  );
}
