import { useState } from 'react';

import { useStoreSelector } from '@data/store/hooks';
import { selectSpoilerSettings } from '@data/store/preferences';
import type { MatchScope } from '@domain/matchScope';
import { listGameRevealKeys, listMatchRevealKeys, revealKeys } from '@domain/reveals';
import {
  concealMatch,
  isGameHidden,
  isLeagueProtected,
  isListingRevealing,
  isNewsHidden,
  isTeamHistoryProtected,
  type ShownMatch,
} from '@domain/spoilers';
import type { Match, NewsItem } from '@domain/types';

import { useReveal } from './useReveal';

export type Concealment = { isHidden: boolean; reveal: () => void };

type MatchListing<T> = { listedMatches: T[]; omittedMatches: T[] };

export function useShownMatch<T extends Match>(match: T): { match: ShownMatch<T>; reveal: () => void } {
  const settings = useStoreSelector(selectSpoilerSettings);
  const reveal = useReveal();
  return { match: concealMatch(settings, match), reveal: () => reveal(listMatchRevealKeys(match)) };
}

/** For one game's winner and statistics. `match` is the API's record, not a `ShownMatch`. */
export function useGameConcealment(match: Match, gameNumber: number): Concealment {
  const isHidden = useStoreSelector(state => isGameHidden(selectSpoilerSettings(state), match, gameNumber));
  const reveal = useReveal();
  return { isHidden, reveal: () => reveal(listGameRevealKeys(match, gameNumber)) };
}

/** Splits a list that `scope` selected. Null stands for a list of all teams, which omits nothing. */
export function useMatchListing<T extends Match>(matches: T[], scope: MatchScope | null): MatchListing<T> {
  const settings = useStoreSelector(selectSpoilerSettings);
  const omittedMatches = scope ? matches.filter(match => isListingRevealing(settings, match, scope)) : [];
  return { listedMatches: matches.filter(match => !omittedMatches.includes(match)), omittedMatches };
}

export function useIsLeagueProtected(leagueId: string): boolean {
  return useStoreSelector(state => isLeagueProtected(selectSpoilerSettings(state), leagueId));
}

export function useIsTeamHistoryProtected(homeLeagueIds: (string | null)[]): boolean {
  return useStoreSelector(state => isTeamHistoryProtected(selectSpoilerSettings(state), homeLeagueIds));
}

export function useNewsConcealment(item: NewsItem): Concealment {
  const isHidden = useStoreSelector(state => isNewsHidden(selectSpoilerSettings(state), item));
  const reveal = useReveal();
  return { isHidden, reveal: () => reveal([revealKeys.news(item)]) };
}

// An aggregate changes with every result, so its reveal ends when `content` changes or the component unmounts.
function useTemporaryReveal(isProtected: boolean, content: unknown): Concealment {
  const [revealedJson, setRevealedJson] = useState<string>();
  const contentJson = JSON.stringify([content]);
  return {
    isHidden: isProtected && revealedJson !== contentJson,
    reveal: () => setRevealedJson(contentJson),
  };
}

/** For an aggregate of one league's results: a table, rank, champion or statistics. `content` is that data. */
export function useTableConcealment(leagueId: string, content: unknown): Concealment {
  return useTemporaryReveal(useIsLeagueProtected(leagueId), content);
}

/** For an aggregate of teams' home leagues and international events: form, head-to-head, titles, statistics. */
export function useTeamHistoryConcealment(homeLeagueIds: (string | null)[], content: unknown): Concealment {
  return useTemporaryReveal(useIsTeamHistoryProtected(homeLeagueIds), content);
}
