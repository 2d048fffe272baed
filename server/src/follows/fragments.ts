import { computeEtag } from '../plugins/conditionalResponse.js';
import type { Match } from '../content/matches/schemas.js';
import type { NewsItem } from '../content/news/schemas.js';

/** One record, serialised once and then shared by the responses of every user who follows it. */
export interface Fragment {
  /** Unique to the record, and in chronological order when compared as text. */
  sortKey: string;
  json: Buffer;
  etag: string;
}

export interface FragmentList {
  fragments: Fragment[];
  byteCount: number;
}

const OBJECT_OVERHEAD_BYTES = 256;
const COMMA = Buffer.from(',');

export function createFragmentList(records: (Match | NewsItem)[]): FragmentList {
  const fragments = records.map(record => {
    const json = Buffer.from(JSON.stringify(record));
    const time = 'startTime' in record ? record.startTime : record.publishedAt;
    return { sortKey: `${time} ${record.id}`, json, etag: computeEtag(json) };
  });
  const byteCount = fragments.reduce(
    (sum, { json }) => sum + json.length + OBJECT_OVERHEAD_BYTES,
    OBJECT_OVERHEAD_BYTES,
  );
  return { fragments, byteCount };
}

/** The first `limit` distinct records of all `lists`. */
export function mergeFragments(lists: FragmentList[], order: 'asc' | 'desc', limit: number): Fragment[] {
  const fragmentsByKey = new Map<string, Fragment>();
  for (const list of lists) {
    for (const fragment of list.fragments) fragmentsByKey.set(fragment.sortKey, fragment);
  }
  const direction = order === 'asc' ? 1 : -1;
  return [...fragmentsByKey.values()]
    .sort((first, second) => (first.sortKey < second.sortKey ? -direction : direction))
    .slice(0, limit);
}

export function computeSectionsEtag(sections: Record<string, Fragment[]>): string {
  const sectionTags = Object.values(sections).map(fragments => fragments.map(({ etag }) => etag).join(''));
  return computeEtag(sectionTags.join(','));
}

/** The JSON of a personalised `Home` whose lists are `sections`. */
export function serializeSections(sections: Record<string, Fragment[]>): Buffer {
  const parts: Buffer[] = [Buffer.from('{"isPersonalised":true')];
  for (const [name, fragments] of Object.entries(sections)) {
    parts.push(Buffer.from(`,"${name}":[`));
    fragments.forEach(({ json }, index) => (index === 0 ? parts.push(json) : parts.push(COMMA, json)));
    parts.push(Buffer.from(']'));
  }
  parts.push(Buffer.from('}'));
  return Buffer.concat(parts);
}
