import type { z } from 'zod';
import type { ProviderClient } from '../provider/client.js';
import { identifiedSchema } from '../provider/schemas.js';
import type { SplitRecord } from '../records.js';
import type { JobContext } from '../feedJob.js';

const HISTORY_MONTH_COUNT = 24;

export interface SyncContext extends JobContext {
  client: ProviderClient;
  /** For each match, when the latest read that was stored began. Shared by every job. */
  readTimesByMatchId: Map<string, number>;
}

export function getRecordId(record: unknown): string | undefined {
  return identifiedSchema.safeParse(record).data?.id;
}

/** Validates each record on its own, and reports the invalid ones as skipped. */
export function parseRecords<Output>(
  { reportSkippedRecord }: JobContext,
  recordType: string,
  schema: z.ZodType<Output>,
  records: unknown[],
): Output[] {
  return records.flatMap(record => {
    const result = schema.safeParse(record);
    if (result.success) return [result.data];

    const reason = result.error.issues.map(issue => `${issue.path.join('.')}: ${issue.message}`).join('; ');
    reportSkippedRecord(`${recordType} ${getRecordId(record) ?? 'without id'}`, reason);
    return [];
  });
}

export function isWithinHistory({ startsAt, endsAt }: SplitRecord, now: Date): boolean {
  const historyStart = new Date(now);
  historyStart.setUTCMonth(now.getUTCMonth() - HISTORY_MONTH_COUNT);
  return (endsAt ?? startsAt ?? now) >= historyStart;
}
