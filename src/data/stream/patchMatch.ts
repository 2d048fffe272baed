import { replaceEqualDeep, type QueryClient } from '@tanstack/react-query';

import type { Match } from '@domain/types';

import { containsMatches } from '../queries/queryClient';

function isCopyOf(value: object, match: Match): value is Match {
  return 'bestOf' in value && 'id' in value && value.id === match.id;
}

/** Replaces each copy of `match` inside `value`. Parts without a changed copy keep their references. */
function mapCopies(value: unknown, match: Match, updateCopy: (copy: Match) => Match): unknown {
  if (typeof value !== 'object' || value === null) return value;
  if (isCopyOf(value, match)) return updateCopy(value);

  const entries = Object.entries(value);
  const mapped = entries.map(([key, child]) => [key, mapCopies(child, match, updateCopy)] as const);
  if (mapped.every(([, child], index) => child === entries[index]?.[1])) return value;
  return Array.isArray(value) ? mapped.map(([, child]) => child) : Object.fromEntries(mapped);
}

/** The fields that decide which lists hold a match, and its effect on the standings. */
function getListSignature({ status, startTime, teamAId, teamBId, scoreA, scoreB }: Match): string {
  return JSON.stringify([status, startTime, teamAId, teamBId, status === 'completed' && [scoreA, scoreB]]);
}

/** Updates `match` wherever it is cached. `areListsOutdated` tells whether lists and standings need a refetch. */
export function patchMatch(queryClient: QueryClient, match: Match): { areListsOutdated: boolean } {
  const cachedSignatures: string[] = [];

  function updateCopy(copy: Match): Match {
    const isCopyNewer = Date.parse(copy.updatedAt) > Date.parse(match.updatedAt);
    cachedSignatures.push(getListSignature(isCopyNewer ? match : copy));
    // Spreading keeps the fields that a detail or bracket adds to the match.
    return isCopyNewer ? copy : replaceEqualDeep(copy, { ...copy, ...match });
  }

  for (const query of queryClient.getQueryCache().findAll({ predicate: containsMatches })) {
    const data = mapCopies(query.state.data, match, updateCopy);
    if (data === query.state.data) continue;
    // Unlike setQueryData, this keeps the fetch time and the error, which describe the rest of the data.
    query.setState({ data });
    // A response in flight may predate the event, so its request is restarted.
    if (query.state.fetchStatus === 'fetching' && !query.state.fetchMeta) {
      void queryClient.invalidateQueries({ queryKey: query.queryKey, exact: true });
    }
  }

  const signature = getListSignature(match);
  return {
    areListsOutdated: cachedSignatures.length === 0 || cachedSignatures.some(other => other !== signature),
  };
}
