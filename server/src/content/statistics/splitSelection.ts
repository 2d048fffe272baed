import { createNotFoundError } from '../../errors.js';
import type { Split } from '../leagues/schemas.js';

/** Returns `requestedId`, or else the first split's id. `owner` names the team or player in an error. */
export function selectSplitId(
  splits: Split[],
  requestedId: string | undefined,
  owner: string,
): string | undefined {
  if (requestedId && !splits.some(split => split.id === requestedId)) {
    throw createNotFoundError(`split with statistics of ${owner}`, requestedId);
  }
  return requestedId ?? splits[0]?.id;
}
