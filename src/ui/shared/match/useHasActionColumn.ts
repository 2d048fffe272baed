import { useStoreSelector } from '@data/store/hooks';
import { selectSpoilerSettings } from '@data/store/preferences';
import { isLeagueProtected } from '@domain/spoilers';
import type { Match } from '@domain/types';

export function hasReminderBell({ status }: Match): boolean {
  return status === 'scheduled' || status === 'postponed';
}

/** Whether a row of `matches` can have a bell or a reveal button. A reveal does not change it, so no row moves. */
export function useHasActionColumn(matches: Match[]): boolean {
  return useStoreSelector(state =>
    matches.some(
      match => hasReminderBell(match) || isLeagueProtected(selectSpoilerSettings(state), match.leagueId),
    ),
  );
}
