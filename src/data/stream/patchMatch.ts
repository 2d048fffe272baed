import { createNextState } from '@reduxjs/toolkit';
import { replaceEqualDeep, type Query, type QueryClient } from '@tanstack/react-query';

import type { Match } from '@domain/types';

import { containsMatches, listMatches } from '../queries/matchLocations';
import { getResourceName } from '../queries/queryClient';

function listCopies(query: Query, data: unknown, matchId: string): Match[] {
  return listMatches(getResourceName(query), data).filter(copy => copy.id === matchId);
}

function isNewer(copy: Match, match: Match): boolean {
  return Date.parse(copy.updatedAt) > Date.parse(match.updatedAt);
}

/** The data of `query` with `match` in place of its older copies. Unchanged parts keep their references. */
function getPatchedData(query: Query, match: Match): unknown {
  const data = createNextState(query.state.data, draft => {
    // Assigning keeps the fields that a detail or bracket adds to the match.
    for (const copy of listCopies(query, draft, match.id))
      if (!isNewer(copy, match)) Object.assign(copy, match);
  });
  return replaceEqualDeep(query.state.data, data);
}

/** The fields that decide which lists hold a match, and its effect on the standings. */
function getListSignature({ status, startTime, teamAId, teamBId, scoreA, scoreB }: Match): string {
  return JSON.stringify([status, startTime, teamAId, teamBId, status === 'completed' && [scoreA, scoreB]]);
}

/** Updates `match` wherever it is cached. `areListsOutdated` tells whether lists and standings need a refetch. */
export function patchMatch(queryClient: QueryClient, match: Match): { areListsOutdated: boolean } {
  const queries = queryClient.getQueryCache().findAll({ predicate: containsMatches });
  const copies = queries.flatMap(query => listCopies(query, query.state.data, match.id));

  for (const query of queries) {
    if (listCopies(query, query.state.data, match.id).length === 0) continue;
    const data = getPatchedData(query, match);
    if (data === query.state.data) continue;
    // Unlike setQueryData, this keeps the fetch time and the error, which describe the rest of the data.
    query.setState({ data });
    // A response in flight may predate the event, so its request is restarted.
    if (query.state.fetchStatus === 'fetching' && !query.state.fetchMeta) {
      void queryClient.invalidateQueries({ queryKey: query.queryKey, exact: true });
    }
  }

  const signature = getListSignature(match);
  const isOutdated = (copy: Match): boolean => !isNewer(copy, match) && getListSignature(copy) !== signature;
  return { areListsOutdated: copies.length === 0 || copies.some(isOutdated) };
}
