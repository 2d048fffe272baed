import type { TFunction } from 'i18next';

import { getLeagueCode, INTERNATIONAL_LEAGUE_IDS, REGIONAL_LEAGUE_IDS } from '@domain/leagues';

export type LeagueGroup = { label: string; leagueIds: readonly string[] };

/** Each regional league is one option, and the international events together are another. */
export function listLeagueGroups(t: TFunction): LeagueGroup[] {
  return [
    ...REGIONAL_LEAGUE_IDS.map(id => ({ label: getLeagueCode(id), leagueIds: [id] })),
    { label: t('common.international'), leagueIds: INTERNATIONAL_LEAGUE_IDS },
  ];
}
