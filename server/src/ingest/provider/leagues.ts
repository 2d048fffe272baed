/** The provider's league ids for each of ours. The first id supplies the name and the logo. */
const PROVIDER_IDS_BY_LEAGUE_ID: Record<string, string[]> = {
  lec: ['4197'],
  lck: ['293'],
  lpl: ['294'],
  // The LCS played its 2025 season as LTA North, with cross-conference playoffs under the LTA.
  lcs: ['4198', '5345', '5347'],
  lcp: ['5351'],
  worlds: ['297'],
  msi: ['300'],
  fst: ['5369'],
};

export const PROVIDER_LEAGUE_IDS = Object.values(PROVIDER_IDS_BY_LEAGUE_ID).flat();

export function findLeagueId(providerId: string): string | undefined {
  return Object.entries(PROVIDER_IDS_BY_LEAGUE_ID).find(([, ids]) => ids.includes(providerId))?.[0];
}

export function isPrimaryLeague(providerId: string): boolean {
  return Object.values(PROVIDER_IDS_BY_LEAGUE_ID).some(([primaryId]) => primaryId === providerId);
}
