import type { Queryable } from '../../db/pool.js';
import { createNotFoundError } from '../../errors.js';
import { findPatchAndStreams, listMatchesByIds } from '../matches/queries.js';
import { listReplays } from './queries.js';
import type { MatchReplays } from './schemas.js';

/** While replays are disabled nothing drops an expired broadcast, so none of the stored ones is offered. */
export async function loadMatchReplays(
  db: Queryable,
  id: string,
  areReplaysEnabled: boolean,
): Promise<MatchReplays> {
  const [[match], patchAndStreams, replays] = await Promise.all([
    listMatchesByIds(db, [id]),
    findPatchAndStreams(db, id),
    areReplaysEnabled ? listReplays(db, id) : [],
  ]);
  if (!match || !patchAndStreams) throw createNotFoundError('match', id);
  return { match, streams: patchAndStreams.streams, areReplaysEnabled, replays };
}
