import { inject, onTestFinished } from 'vitest';
import { createApp } from '../../src/app.js';
import { parseConfig } from '../../src/config.js';
import { closeConnections, createDependencies, type DependencyOverrides } from '../../src/dependencies.js';
import { createLogger } from '../../src/logger.js';
import { createTemporaryDatabase } from './databases.js';
import { TEST_ENVIRONMENT } from './environment.js';
import { startServerProcess } from './serverProcess.js';

export const TEST_NOW = new Date('2027-01-20T12:00:00.000Z');

interface TestOptions extends DependencyOverrides {
  /** Variables to add to TEST_ENVIRONMENT. With DATABASE_URL, that database is used instead of a clone. */
  environment?: Record<string, string>;
}

/** A clock that is fixed at TEST_NOW until the test moves it. */
function createTestClock() {
  let time = TEST_NOW.getTime();
  return {
    now: () => new Date(time),
    set: (date: Date | string) => void (time = new Date(date).getTime()),
    advance: (durationMs: number) => void (time += durationMs),
  };
}

/** Clones the migrated template, and drops the clone when the current test ends. */
export async function createTestDatabase() {
  const database = await createTemporaryDatabase(`template ${inject('templateDatabaseName')}`);
  onTestFinished(database.drop);
  return database;
}

/** Real dependencies on a database of the current test's own. Call it in a test or in `beforeEach`. */
export async function createTestDependencies({ environment, ...overrides }: TestOptions = {}) {
  const databaseUrl = environment?.DATABASE_URL ?? (await createTestDatabase()).url;
  const config = parseConfig({ ...TEST_ENVIRONMENT, ...environment, DATABASE_URL: databaseUrl });
  const logLines: string[] = [];
  const logger = createLogger('info', { write: line => logLines.push(line) });
  const clock = createTestClock();
  const dependencies = createDependencies(config, { logger, clock, ...overrides });
  await dependencies.pubSub.start();
  onTestFinished(() => closeConnections(dependencies));
  return { dependencies, pool: dependencies.pool, databaseUrl, clock, logLines };
}

/** The real app, for `app.inject`, without the job worker and the feed polling. */
export async function createTestApp(options?: TestOptions) {
  const context = await createTestDependencies(options);
  const app = await createApp(context.dependencies);
  onTestFinished(() => app.close());
  return { ...context, app };
}

/** The real server as a child process, which is killed when the current test ends. */
export async function startTestServer(environment: Parameters<typeof startServerProcess>[0]) {
  const server = await startServerProcess(environment);
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  return server;
}
