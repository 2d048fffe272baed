import type { Queryable } from '../db/pool.js';
import type { Health } from './schemas.js';

export interface JobStatusRow {
  job: string;
  lastAttemptAt: Date;
  lastSuccessAt: Date | null;
  lastError: string | null;
  skippedRecordCount: number;
}

export async function listJobStatuses(db: Queryable): Promise<JobStatusRow[]> {
  const { rows } = await db.query<JobStatusRow>(
    `select job, last_attempt_at as "lastAttemptAt", last_success_at as "lastSuccessAt",
            last_error as "lastError", skipped_record_count as "skippedRecordCount"
       from ingest_status`,
  );
  return rows;
}

/** Describes each current split. Overdue matches show a league that the provider has stopped updating. */
export async function listLeagueHealth(db: Queryable, now: Date): Promise<Health['leagues']> {
  const { rows } = await db.query<{ id: string; updatedAt: Date | null; overdueMatchCount: number }>(
    `select leagues.id, split.*
       from leagues
      cross join lateral (
              select max(updated_at) as "updatedAt",
                     count(*) filter (
                       where status in ('scheduled', 'live') and start_time < $1::timestamptz - interval '12 hours'
                     )::int as "overdueMatchCount"
                from matches
               where split_id = leagues.current_split_id) as split
      order by position`,
    [now],
  );
  return rows.map(({ updatedAt, ...league }) => ({
    ...league,
    lastMatchUpdateAt: updatedAt?.toISOString() ?? null,
  }));
}

/** No series lasts 12 hours: the provider has stopped updating such a match. */
export async function listStuckLiveMatchIds(db: Queryable, now: Date): Promise<string[]> {
  const { rows } = await db.query<{ id: string }>(
    `select id
       from matches
      where status = 'live' and start_time < $1::timestamptz - interval '12 hours'
      order by start_time`,
    [now],
  );
  return rows.map(row => row.id);
}

/** The connections of a frozen process: silent in a transaction, or in the polling lock's checks, due every 2 s. */
export async function countStalledConnections(db: Queryable): Promise<number> {
  const { rowCount } = await db.query(
    `select
       from pg_stat_activity
      where datname = current_database()
        and application_name like 'laneside-%'
        and (state = 'idle in transaction' or application_name = 'laneside-polling')
        and state_change < now() - interval '4 seconds'`,
  );
  return rowCount ?? 0;
}

export async function countMissingImages(db: Queryable): Promise<Health['images']> {
  const { rows } = await db.query<{ status: string; imageCount: number }>(
    `select status, count(*)::int as "imageCount"
       from images
      where status <> 'ready'
      group by status`,
  );
  const getCount = (status: string): number => rows.find(row => row.status === status)?.imageCount ?? 0;
  return {
    pendingCount: getCount('pending'),
    failedCount: getCount('failed'),
    refusedCount: getCount('refused'),
  };
}
