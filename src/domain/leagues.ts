export const REGIONAL_LEAGUE_IDS: readonly string[] = ['lec', 'lck', 'lpl', 'lcs', 'lcp'];
export const INTERNATIONAL_LEAGUE_IDS: readonly string[] = ['worlds', 'msi', 'fst'];

/** The API defines a league's id as its code in lower case. */
export function getLeagueCode(leagueId: string): string {
  return leagueId.toUpperCase();
}

export function includesLeagues(selectedIds: readonly string[], leagueIds: readonly string[]): boolean {
  return leagueIds.every(leagueId => selectedIds.includes(leagueId));
}

export function toggleLeagues(selectedIds: readonly string[], leagueIds: readonly string[]): string[] {
  const otherIds = selectedIds.filter(leagueId => !leagueIds.includes(leagueId));
  return includesLeagues(selectedIds, leagueIds) ? otherIds : [...otherIds, ...leagueIds];
}
