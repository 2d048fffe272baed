import type { RecordLoader } from '../content/recordCache.js';
import { createSharedRecords, type SharedRecords } from '../content/sharedRecords.js';
import type { Dependencies } from '../dependencies.js';
import { createMessageCache } from '../notifications/messages.js';
import type { PushMessage } from '../notifications/schemas.js';

export interface RouteDependencies extends Dependencies {
  /** One cache for each kind of record that several routes send. */
  records: SharedRecords & { loadMessages: RecordLoader<PushMessage> };
}

export function createRouteDependencies(dependencies: Dependencies): RouteDependencies {
  const records = { ...createSharedRecords(dependencies), loadMessages: createMessageCache(dependencies) };
  return { ...dependencies, records };
}
