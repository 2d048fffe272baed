import type { MatchRecord, MatchSource } from '../records.js';

export type KnockoutMatch = Pick<MatchRecord, 'id' | 'teamAId' | 'teamBId' | 'status'> & {
  sources: MatchSource[];
};

/**
 * For each match of one knockout stage, in start order, the matches whose results decide its teams:
 * the provider's bracket links or, without any, each team's previous match.
 */
export function derivePreviousMatchIds(matches: KnockoutMatch[]): Map<string, string[]> {
  const latestMatchIdByTeamId = new Map<string, string>();
  const previousIdsByMatchId = new Map<string, string[]>();
  for (const match of matches) {
    const teamIds = [match.teamAId, match.teamBId].filter(teamId => teamId !== null);
    const previousIds =
      match.sources.length > 0
        ? match.sources.map(source => source.matchId)
        : teamIds.flatMap(teamId => latestMatchIdByTeamId.get(teamId) ?? []);
    previousIdsByMatchId.set(match.id, [...new Set(previousIds)]);

    if (match.status === 'cancelled') continue;
    for (const teamId of teamIds) latestMatchIdByTeamId.set(teamId, match.id);
  }
  return previousIdsByMatchId;
}
