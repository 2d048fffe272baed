import type { BaseDependencies } from '../baseDependencies.js';
import { listMatchesByIds } from './matches/queries.js';
import { matchSchema, type Match } from './matches/schemas.js';
import { listNewsByIds } from './news/queries.js';
import { newsItemSchema, type NewsItem } from './news/schemas.js';
import { createRecordCache, type RecordLoader } from './recordCache.js';

export interface SharedRecords {
  loadMatches: RecordLoader<Match>;
  loadNews: RecordLoader<NewsItem>;
}

/** Each record passes its schema here, once, so the routes that send many of them use `sendWithRecords`. */
export function createSharedRecords(dependencies: BaseDependencies): SharedRecords {
  const { pool } = dependencies;
  return {
    loadMatches: createRecordCache(
      dependencies,
      async ids => (await listMatchesByIds(pool, ids)).map(match => matchSchema.parse(match)),
      match => match.id,
    ),
    loadNews: createRecordCache(
      dependencies,
      async ids => (await listNewsByIds(pool, ids)).map(item => newsItemSchema.parse(item)),
      item => item.id,
    ),
  };
}
