import { z } from 'zod';
import { timestampSchema } from '../schemas.js';

const jobHealthSchema = z.object({
  status: z.enum(['ok', 'pending', 'failing', 'stale']),
  lastAttemptAt: timestampSchema.nullable(),
  lastSuccessAt: timestampSchema.nullable(),
  lastError: z.string().nullable(),
  skippedRecordCount: z.int(),
});

const leagueHealthSchema = z.object({
  id: z.string(),
  lastMatchUpdateAt: timestampSchema.nullable(),
  overdueMatchCount: z.int(),
});

const imageHealthSchema = z.object({ pendingCount: z.int(), failedCount: z.int(), refusedCount: z.int() });

export const healthSchema = z
  .object({
    status: z.enum(['ok', 'degraded']),
    database: z.literal('ok'),
    jobs: z.record(z.string(), jobHealthSchema),
    leagues: z.array(leagueHealthSchema),
    stuckLiveMatchIds: z.array(z.string()),
    stalledConnectionCount: z.int(),
    mail: z.object({ pendingCount: z.int(), failingCount: z.int() }),
    images: imageHealthSchema,
  })
  .meta({ id: 'Health' });

export type Health = z.infer<typeof healthSchema>;
export type JobHealth = z.infer<typeof jobHealthSchema>;
