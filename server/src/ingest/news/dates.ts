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

/** A time of day followed by an offset or a zone name of RFC 822. */
const ZONED_TIME = /:\d\d(\.\d+)?\s*([ap]m\s*)?([+-]\d|z|gmt|ut|[ecmp][sd]t)/i;

/** Returns null for a missing or unreadable date. A date without a zone is UTC, whatever the server's zone is. */
export function parseNewsDate(input = ''): Date | null {
  const text = input
    .trim()
    .replace(/(?<=\s)[a-z]+$/i, name => OFFSET_BY_ZONE_NAME[name.toUpperCase()] ?? name);
  const date = new Date(ZONED_TIME.test(text) ? text : `${text.replace(/(?<=\d)T(?=\d)/, ' ')} GMT`);
  return date.getTime() > 0 ? date : null;
}
