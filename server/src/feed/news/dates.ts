/** Zone names that feeds use beyond those of RFC 822, which `Date` reads itself. */
const OFFSET_BY_ZONE_NAME: Record<string, string> = {
  WET: '+0000',
  WEST: '+0100',
  BST: '+0100',
  CET: '+0100',
  CEST: '+0200',
  EET: '+0200',
  EEST: '+0300',
  MSK: '+0300',
  HKT: '+0800',
  SGT: '+0800',
  JST: '+0900',
  KST: '+0900',
  AEST: '+1000',
  AEDT: '+1100',
  BRT: '-0300',
};

/** Returns null for a missing or unreadable date. */
export function parseNewsDate(text: string | undefined): Date | null {
  const withOffset = text
    ?.trim()
    .replace(/(?<=\s)[a-z]+$/i, name => OFFSET_BY_ZONE_NAME[name.toUpperCase()] ?? name);
  const date = new Date(withOffset ?? NaN);
  return date.getTime() > 0 ? date : null;
}
