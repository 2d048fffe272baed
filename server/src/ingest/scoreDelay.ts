import type { Job } from '../jobs/runner.js';
import { addMilliseconds } from '../time.js';
import type { FeedDependencies } from './feedJob.js';
import { getLastSuccessTime } from './status.js';
import { storeScoreDelay } from './store/matches.js';
import { withContentTransaction } from './store/transaction.js';

/** Marks live scores as delayed. It is separate from the live job, whose run can wait long for the provider. */
export function createScoreDelayJob({ pool, clock, intervals }: FeedDependencies): Job {
  async function checkScoreDelay(): Promise<void> {
    const lastReadTime = await getLastSuccessTime(pool, 'live');
    const isDelayed =
      lastReadTime !== null && addMilliseconds(lastReadTime, intervals.maxScoreAgeMs) < clock.now();
    await withContentTransaction(pool, db => storeScoreDelay(db, isDelayed));
  }

  return { name: 'score-delay', intervalMs: intervals.liveMs, run: checkScoreDelay };
}
