import { countPendingMail } from '../accounts/mail/mailQueries.js';
import type { Dependencies } from '../dependencies.js';
import { listJobIntervals } from '../ingest/jobs.js';
import { MINUTE_MS } from '../time.js';
import type { Api } from './api.js';
import { errorResponses } from '../schemas.js';
import {
  countMissingImages,
  listJobStatuses,
  listLeagueHealth,
  listStuckLiveMatchIds,
  type JobStatusRow,
} from '../health/queries.js';
import { healthSchema, type Health, type JobHealth } from '../health/schemas.js';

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

async function getHealth(dependencies: Dependencies): Promise<Health> {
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
  const isHealthy =
    Object.values(jobs).every(job => job.status === 'ok') &&
    stuckLiveMatchIds.length === 0 &&
    mail.failingCount === 0;
  return {
    status: isHealthy ? 'ok' : 'degraded',
    database: 'ok',
    jobs,
    leagues: await listLeagueHealth(pool, now),
    stuckLiveMatchIds,
    mail,
    images: await countMissingImages(pool),
  };
}

export function registerHealthRoutes(app: Api, dependencies: Dependencies): void {
  app.get(
    '/health',
    {
      schema: {
        operationId: 'getHealth',
        description:
          'Answers 200 while the database is reachable, even when ingest or mail is degraded, and 503 otherwise.',
        response: { 200: healthSchema, ...errorResponses },
      },
    },
    async (_request, reply) => {
      reply.header('cache-control', 'no-store');
      return getHealth(dependencies);
    },
  );
}
