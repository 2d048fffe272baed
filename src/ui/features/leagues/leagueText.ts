import type { TFunction } from 'i18next';

import type { League } from '@domain/types';
import { capitalizeFirstLetter } from '@ui/shared/i18n/capitalizeFirstLetter';
import { getRegionName } from '@ui/shared/i18n/regionName';
import { translateStageName } from '@ui/shared/i18n/stageName';

/** The league's full name, or its region when the name only repeats the code. */
export function getLeagueSubtitle(t: TFunction, league: League): string {
  return league.name.toUpperCase() === league.code ? getRegionName(t, league.region) : league.name;
}

/** Under a bracket's headings, "Upper bracket semifinal 1" is shortened to fit. The finals keep their side. */
export function formatShortRound(t: TFunction, round: string): string {
  if (/^upper bracket final$/i.test(round)) return t('stages.upperFinal');
  if (/^lower bracket final$/i.test(round)) return t('stages.lowerFinal');
  const name = translateStageName(t, round.replace(/^(upper|lower) bracket /i, '')).replace(
    t('stages.quarterfinal'),
    t('stages.quarterfinalShort'),
  );
  return capitalizeFirstLetter(name).replace(/ (?=\d)/g, '\u00a0');
}
