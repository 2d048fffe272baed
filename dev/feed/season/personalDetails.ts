import { getSeededFraction, pickItem } from './random';
import { DAY_MS } from './time';
import type { PersonalDetails } from './types';

/** Nationalities, first names and last names. Other nationalities use `DEFAULT_NAMES`. */
// prettier-ignore
const NAME_TABLE = [
  ['KR', 'Min-jun Seo-jin Do-yun Ji-ho Ha-jun Eun-woo Tae-yang Si-woo', 'Kang Yoon Seo Hwang Bae Noh Ahn Ryu'],
  ['CN TW HK', 'Haoran Zixuan Yuchen Junjie Mingze Tianyu Wenbo Zhiyuan', 'Tang Luo Deng Shen Qian Cao Xiong Bai'],
  ['VN', 'Khang Phúc Tuấn Bảo Quân', 'Huỳnh Đặng Bùi Hồ Dương'],
  ['JP', 'Haruto Ren Sōta Itsuki', 'Morita Fujii Okada Nishimura'],
  ['DK SE NO FI IS', 'Asger Eskil Viggo Joakim Sindre Aksel', 'Lindqvist Brøndum Halvorsen Nyholm Ekdal Søgaard'],
  ['ES PT BR MX CU DO PH', 'Iker Duarte Nicolás Tiago Adrián Caio', 'Quintana Valente Roldán Barreto Olmedo Seixas'],
  ['FR BE', 'Maël Corentin Léandre Titouan', 'Delorme Vasseur Aubry Marchal'],
  ['DE AT CH NL', 'Jannik Till Lasse Moritz', 'Brückner Hollander Vogler Reinke'],
  ['PL CZ LT LV EE SI BG RO', 'Kacper Matas Ondřej Igor Tomas', 'Zawada Kalnins Vrba Sobol Petraitis'],
] as const;
const DEFAULT_NAMES = [
  '',
  'Owen Miles Theo Callum Jude Rowan Ellis',
  'Ashby Whitlock Mercer Dunmore Harlow Pryce',
] as const;

const FIRST_BIRTH_TIME = Date.UTC(2000, 0);
const BIRTH_RANGE_DAYS = 8 * 365;
const MISSING_DETAILS_FRACTION = 0.1;

export function buildPersonalDetails(handle: string, nationality: string): PersonalDetails | null {
  if (getSeededFraction(`has-details:${handle}`) < MISSING_DETAILS_FRACTION) return null;
  const [, firstNames, lastNames] =
    NAME_TABLE.find(([nationalities]) => nationalities.includes(nationality)) ?? DEFAULT_NAMES;
  return {
    firstName: pickItem(firstNames.split(' '), `first-name:${handle}`),
    lastName: pickItem(lastNames.split(' '), `last-name:${handle}`),
    bornAt: FIRST_BIRTH_TIME + Math.floor(getSeededFraction(`birth:${handle}`) * BIRTH_RANGE_DAYS) * DAY_MS,
  };
}
