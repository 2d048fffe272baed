export const REGIONAL_LEAGUE_IDS: readonly string[] = ['lec', 'lck', 'lpl', 'lcs', 'lcp'];
export const INTERNATIONAL_LEAGUE_IDS: readonly string[] = ['worlds', 'msi', 'fst'];

/** The API defines a league's id as its code in lower case. */
export function getLeagueCode(leagueId: string): string {
  return leagueId.toUpperCase();
}
