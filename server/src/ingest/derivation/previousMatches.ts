import { hasFixedPairing, listTeamIds } from './matches.js';
import { listRounds } from './swiss.js';
import type { SplitMatch, Stage } from './types.js';

/** The results that decide who plays a match. */
export interface TeamOrigins {
  previousMatchIds: string[];
  /** True when a team comes from results that `previousMatchIds` omits: a table, another stage or event. */
  hasSeededTeam: boolean;
}

type OriginsEntry = [matchId: string, origins: TeamOrigins];

/** The provider's bracket links or, without any, each team's previous match. */
function listKnockoutOrigins(matches: SplitMatch[]): OriginsEntry[] {
  const latestMatchIdByTeamId = new Map<string, string>();
  return matches.map(match => {
    const teamIds = listTeamIds([match]);
    const previousIds =
      match.sources.length > 0
        ? match.sources.map(source => source.matchId)
        : teamIds.flatMap(teamId => latestMatchIdByTeamId.get(teamId) ?? []);
    if (match.status !== 'cancelled') teamIds.forEach(teamId => latestMatchIdByTeamId.set(teamId, match.id));
    return [match.id, { previousMatchIds: [...new Set(previousIds)], hasSeededTeam: previousIds.length < 2 }];
  });
}

/** A round is drawn from the records after the whole previous round. */
function listSwissOrigins(matches: SplitMatch[]): OriginsEntry[] {
  const rounds = listRounds(matches);
  return rounds.flatMap((round, index) => {
    const previousMatchIds = rounds[index - 1]?.map(match => match.id) ?? [];
    return round.map((match): OriginsEntry => [match.id, { previousMatchIds, hasSeededTeam: index === 0 }]);
  });
}

/** The teams of an international event's table qualified through their regional leagues. */
export function deriveTeamOrigins(
  { kind, matches }: Stage,
  isInternational: boolean,
): Map<string, TeamOrigins> {
  if (kind === 'knockout') return new Map(listKnockoutOrigins(matches));
  const seededMatches =
    kind === 'table' && !isInternational ? matches.filter(match => !hasFixedPairing(match)) : matches;
  return new Map([
    ...seededMatches.map((match): OriginsEntry => [match.id, { previousMatchIds: [], hasSeededTeam: true }]),
    ...(kind === 'swiss' ? listSwissOrigins(matches) : []),
  ]);
}
