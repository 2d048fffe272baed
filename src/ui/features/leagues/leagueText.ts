import type { TFunction } from 'i18next';

import type { League } from '@domain/types';
import { getRegionName } from '@ui/shared/i18n/regionName';

/** The league's full name, or its region when the name only repeats the code. */
export function getLeagueSubtitle(t: TFunction, league: League): string {
  return league.name.toUpperCase() === league.code ? getRegionName(t, league.region) : league.name;
}
