import type { Queryable } from '../db/pool.js';

export type JobName =
  | 'live'
  | 'changes'
  | 'catalog'
  | 'reconciliation'
  | 'rosters'
  | 'news'
  | 'images'
  | 'statistics'
  | 'replays';

export async function recordJobSuccess(
  db: Queryable,
  job: JobName,
  startedAt: Date,
  skippedRecordCount: number,
): Promise<void> {
  await db.query(
    `insert into ingest_status (job, last_attempt_at, last_success_at, skipped_record_count)
     values ($1, $2, $2, $3)
     on conflict (job) do update
        set last_attempt_at = $2, last_success_at = $2, last_error = null, skipped_record_count = $3`,
    [job, startedAt, skippedRecordCount],
  );
}

export async function recordJobFailure(
  db: Queryable,
  job: JobName,
  startedAt: Date,
  message: string,
): Promise<void> {
  await db.query(
    `insert into ingest_status (job, last_attempt_at, last_error)
     values ($1, $2, $3)
     on conflict (job) do update
        set last_attempt_at = $2, last_error = $3`,
    [job, startedAt, message],
  );
}

/** The time at which the job's last successful run started. */
export async function getLastSuccessTime(db: Queryable, job: JobName): Promise<Date | null> {
  const { rows } = await db.query<{ lastSuccessAt: Date | null }>(
    'select last_success_at as "lastSuccessAt" from ingest_status where job = $1',
    [job],
  );
  return rows[0]?.lastSuccessAt ?? null;
}
