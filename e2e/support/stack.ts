import { randomBytes } from 'node:crypto';
import { startBackend, type Backend } from '../../dev/backend';
import {
  createDatabaseIfMissing,
  getDatabaseUrl,
  replaceDatabaseName,
  runStatement,
} from '../../dev/database';
import { probePort } from '../../dev/ports';
import { waitUntil } from '../../dev/waitUntil';
import { createPreviewServer } from './previewExport';

const HOST = '127.0.0.1';

export interface Stack extends Backend {
  databaseUrl: string;
  previewUrl: string;
}

async function isIngestComplete(apiUrl: string): Promise<boolean> {
  const health = await (await fetch(`${apiUrl}/health`)).json();
  return health.status === 'ok' && health.images.pendingCount === 0;
}

/**
 * Starts the exported preview, the stand-ins and the real server on free ports and a new database. The
 * generated season is stopped at the start time, so a match changes only when a test changes it.
 */
export async function startStack({ usesProductionIntervals = false } = {}): Promise<Stack> {
  const databaseName = `laneside_e2e_${randomBytes(8).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(getDatabaseUrl(), databaseName);
  const cleanupSteps: (() => Promise<unknown>)[] = [];
  async function stopStack(): Promise<void> {
    for (const cleanUp of cleanupSteps.splice(0).reverse()) await cleanUp();
  }

  try {
    await createDatabaseIfMissing(databaseUrl);
    cleanupSteps.push(() =>
      runStatement(
        replaceDatabaseName(databaseUrl, 'postgres'),
        `drop database ${databaseName} with (force)`,
      ),
    );

    const previewServer = createPreviewServer();
    const previewUrl = await previewServer.listen({ host: HOST, port: 0 });
    cleanupSteps.push(() => previewServer.close());

    const startTime = Date.now();
    const backend = await startBackend({
      databaseUrl,
      host: HOST,
      apiPort: await probePort(HOST, 0),
      feedPort: 0,
      previewOrigins: [previewUrl],
      season: { getSeasonTime: () => startTime, pastSplitCount: 1 },
      hasReplays: true,
      usesProductionIntervals,
    });
    cleanupSteps.push(backend.stop);
    // Reading every game takes long, so a test that needs statistics switches the plan itself.
    backend.feed.plan = 'free';

    await waitUntil('the first ingest', () => isIngestComplete(backend.apiUrl));
    return { ...backend, databaseUrl, previewUrl, stop: stopStack };
  } catch (error) {
    await stopStack();
    throw error;
  }
}
