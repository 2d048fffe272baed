import type { BaseDependencies } from '../baseDependencies.js';
import { listMatchesByIds } from './matches/queries.js';
import type { Match } from './matches/schemas.js';
import { listNewsByIds } from './news/queries.js';
import type { NewsItem } from './news/schemas.js';
import { createRecordCache, type RecordLoader } from './recordCache.js';

export interface SharedRecords {
  loadMatches: RecordLoader<Match>;
  loadNews: RecordLoader<NewsItem>;
}

export function createSharedRecords(dependencies: BaseDependencies): SharedRecords {
  const { pool } = dependencies;
  return {
    loadMatches: createRecordCache(
      dependencies,
      ids => listMatchesByIds(pool, ids),
      match => match.id,
    ),
    loadNews: createRecordCache(
      dependencies,
      ids => listNewsByIds(pool, ids),
      item => item.id,
    ),
  };
}
