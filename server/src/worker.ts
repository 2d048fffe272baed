import { createMailSender } from './accounts/mail/magicLinkJob.js';
import type { Dependencies } from './dependencies.js';
import { runJobs, type Job } from './jobs/runner.js';
import { startService, type BackgroundService } from './jobs/service.js';
import { runMaintenance } from './maintenance.js';
import { fanOutNextEvent } from './notifications/fanOut.js';
import { pushNextBatch } from './notifications/pushOutbox.js';
import { MINUTE_MS } from './time.js';

/** An SMTP exchange takes about a second, and a slow one must not block the others. */
const MAIL_CONCURRENCY = 4;

/** Starts the jobs that every process runs. Row locks and leases divide the work between the processes. */
export function startWorker(dependencies: Dependencies): BackgroundService {
  const { intervals, logger } = dependencies;

  /** `processNext` returns false when it finds nothing to do; until then it is repeated at once. */
  function createDrainingJob(name: string, processNext: () => Promise<boolean>): Job {
    return {
      name,
      intervalMs: intervals.dispatchMs,
      run: async () => ({ nextDelayMs: (await processNext()) ? 0 : intervals.dispatchMs }),
    };
  }

  const sendNextMail = createMailSender(dependencies);
  const jobs = [
    createDrainingJob('fan-out', () => fanOutNextEvent(dependencies)),
    createDrainingJob('push', () => pushNextBatch(dependencies)),
    { name: 'maintenance', intervalMs: MINUTE_MS, run: () => runMaintenance(dependencies) },
    ...Array.from({ length: MAIL_CONCURRENCY }, () => createDrainingJob('mail', sendNextMail)),
  ];
  return startService(signal => runJobs(jobs, { logger, retryMs: intervals.retryMs, signal }));
}
