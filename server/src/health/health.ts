import { countPendingMail } from '../accounts/mail/mailQueries.js';
import type { FeedDependencies } from '../ingest/feedJob.js';
import { listJobIntervals } from '../ingest/jobs.js';
import { MINUTE_MS } from '../time.js';
import {
  countMissingImages,
  countStalledConnections,
  listJobStatuses,
  listLeagueHealth,
  listStuckLiveMatchIds,
  type JobStatusRow,
} from './queries.js';
import type { Health, JobHealth } from './schemas.js';

/** Added to a job's interval before the job counts as stale, to cover the duration of a run. */
const STALE_MARGIN_MS = 5 * MINUTE_MS;

function describeJob(row: JobStatusRow | undefined, intervalMs: number, now: Date): JobHealth {
  if (!row) {
    return {
      status: 'pending',
      lastAttemptAt: null,
      lastSuccessAt: null,
      lastError: null,
      skippedRecordCount: 0,
    };
  }
  const isStale = now.getTime() - row.lastAttemptAt.getTime() > intervalMs + STALE_MARGIN_MS;
  const lastOutcome = row.lastError === null ? 'ok' : 'failing';
  return {
    status: isStale ? 'stale' : lastOutcome,
    lastAttemptAt: row.lastAttemptAt.toISOString(),
    lastSuccessAt: row.lastSuccessAt?.toISOString() ?? null,
    lastError: row.lastError,
    skippedRecordCount: row.skippedRecordCount,
  };
}

export async function getHealth(dependencies: FeedDependencies): Promise<Health> {
  const { pool, clock } = dependencies;
  const now = clock.now();
  const rows = await listJobStatuses(pool);
  const jobs = Object.fromEntries(
    listJobIntervals(dependencies).map(({ name, intervalMs }) => {
      const row = rows.find(({ job }) => job === name);
      return [name, describeJob(row, intervalMs, now)];
    }),
  );
  const stuckLiveMatchIds = await listStuckLiveMatchIds(pool, now);
  const mail = await countPendingMail(pool);
  const stalledConnectionCount = await countStalledConnections(pool);
  const isHealthy =
    Object.values(jobs).every(job => job.status === 'ok') &&
    stuckLiveMatchIds.length === 0 &&
    stalledConnectionCount === 0 &&
    mail.failingCount === 0;
  return {
    status: isHealthy ? 'ok' : 'degraded',
    database: 'ok',
    jobs,
    leagues: await listLeagueHealth(pool, now),
    stuckLiveMatchIds,
    stalledConnectionCount,
    mail,
    images: await countMissingImages(pool),
  };
}
