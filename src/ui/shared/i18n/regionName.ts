import type { TFunction } from 'i18next';

const REGION_KEYS = [
  ['Korea', 'leagues.regions.korea'],
  ['China', 'leagues.regions.china'],
  ['North America', 'leagues.regions.northAmerica'],
  ['Asia-Pacific', 'leagues.regions.asiaPacific'],
  ['International', 'common.international'],
] as const;

/** The API names regions in English. One without a translation, such as "EMEA", is returned as it is. */
export function getRegionName(t: TFunction, region: string): string {
  const key = REGION_KEYS.find(([englishName]) => englishName === region)?.[1];
  return key ? t(key) : region;
}
