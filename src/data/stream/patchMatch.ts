import { createNextState } from '@reduxjs/toolkit';
import { replaceEqualDeep } from '@tanstack/react-query';

import type { Home, Match } from '@domain/types';

import { listCopies, listMatches } from '../queries/matchLocations';
import { getResourceName, type CachedQuery } from '../queries/queryClient';
import { isNewerThan, isStartOrEnd } from './refreshPolicy';

function isListedOnHome({ isPersonalised, listedTeamIds, listedLeagueIds }: Home, match: Match): boolean {
  return (
    !isPersonalised ||
    listedLeagueIds.includes(match.leagueId) ||
    listedTeamIds.some(teamId => teamId === match.teamAId || teamId === match.teamBId)
  );
}

/** Moves a series that starts or ends to its new list. */
function patchHome(home: Home, match: Match): Home {
  if (!isStartOrEnd(home, match)) return home;
  const omitMatch = (matches: Match[]): Match[] => matches.filter(({ id }) => id !== match.id);

  if (match.status === 'completed') {
    const results = isListedOnHome(home, match) ? [match] : [];
    return {
      ...home,
      liveMatches: omitMatch(home.liveMatches),
      recentResults: [...results, ...home.recentResults],
    };
  }
  if (home.liveMatches.some(({ id }) => id === match.id)) return home;
  return {
    ...home,
    liveMatches: [...home.liveMatches, match],
    nextMatches: omitMatch(home.nextMatches),
    recentResults: omitMatch(home.recentResults),
  };
}

/** Keeps the fields that a detail or bracket adds to `copy` and to its games. */
function mergeMatch(copy: Match, match: Match): void {
  const games = match.games.map(game => ({
    ...copy.games.find(({ number }) => number === game.number),
    ...game,
  }));
  Object.assign(copy, match, { games });
}

/** Returns the data of `query` with `match` in place of its copies. Unchanged parts keep their references. */
export function patchMatch(query: CachedQuery, match: Match): unknown {
  const { data } = query.state;
  const resource = getResourceName(query);
  if (data === undefined || listCopies(query, match.id).some(copy => isNewerThan(copy, match))) return data;

  const draftedData = createNextState(data, draft => {
    for (const copy of listMatches(resource, draft)) if (copy.id === match.id) mergeMatch(copy, match);
  });
  const patchedData = replaceEqualDeep(data, draftedData);
  return resource === 'home' ? patchHome(patchedData as Home, match) : patchedData;
}
