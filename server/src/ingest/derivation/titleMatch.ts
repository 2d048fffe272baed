import { DAY_MS } from '../../time.js';
import { findFinal, findUnnamedFinal } from './brackets.js';
import type { Phase, SplitMatch } from './types.js';

const PRELIMINARY_STAGE_NAME = /play[- ]?in|qualifier|road to|group/i;

/** The match of a split's last phase that decides its title. `splitEndsAt` is the provider's end date. */
export function findTitleMatch(lastPhase: Phase, splitEndsAt: Date | null): SplitMatch | undefined {
  if (lastPhase.kind !== 'knockout') return findFinal(lastPhase.matches);
  if (PRELIMINARY_STAGE_NAME.test(lastPhase.stages[0].name)) return undefined;

  // Without a name, only the end date shows that no further round follows.
  const unnamedFinal = findUnnamedFinal(lastPhase.matches);
  const endsSplit =
    unnamedFinal && splitEndsAt && splitEndsAt.getTime() - unnamedFinal.startTime.getTime() < DAY_MS;
  return findFinal(lastPhase.matches) ?? (endsSplit ? unnamedFinal : undefined);
}
