import { FIRST_YEAR } from '../season/ids';

const PATCHES_PER_YEAR = 24;
const MID_MONTH_DAY = 16;

/** Counts the patches since the start of `FIRST_YEAR`. There are two a month. */
export function getPatchIndex(time: number): number {
  const date = new Date(time);
  const monthIndex = (date.getUTCFullYear() - FIRST_YEAR) * 12 + date.getUTCMonth();
  return 2 * monthIndex + (date.getUTCDate() < MID_MONTH_DAY ? 0 : 1);
}

/** The provider appends a build number: the first patch of 2027 is "27.1.1". */
export function formatPatchName(patchIndex: number): string {
  const year = FIRST_YEAR + Math.floor(patchIndex / PATCHES_PER_YEAR);
  return `${year % 100}.${(patchIndex % PATCHES_PER_YEAR) + 1}.1`;
}
