import { onTestFinished } from 'vitest';
import { DEFAULT_FEED_INTERVALS, type FeedIntervals } from '../../../src/ingest/intervals.js';
import { createFeedJobs } from '../../../src/ingest/jobs.js';
import { createJobRunner } from '../../../src/jobs/runner.js';
import type { JobName } from '../../../src/ingest/status.js';
import { createTestApp } from '../../support/testApp.js';
import { startFakeProvider } from './provider.js';
import { buildLeague, buildSerie, buildTeam, LEC_ID } from './records.js';

const CONTENT_TABLES = [
  'leagues',
  'splits',
  'stages',
  'teams',
  'players',
  'matches',
  'standings',
  'standing_tables',
  'news',
  'news_teams',
  'news_players',
];

export type FeedContext = Awaited<ReturnType<typeof createFeedContext>>;

/** The real jobs and app on a database of their own, against a provider with one LEC split and four teams. */
export async function createFeedContext(
  intervals: Partial<FeedIntervals> = {},
  environment = {},
  overrides = {},
) {
  const provider = await startFakeProvider();
  onTestFinished(provider.stop);
  provider.leagues = [buildLeague(LEC_ID, [buildSerie()])];
  provider.teams = [1, 2, 3, 4].map(id => buildTeam(id));

  const context = await createTestApp({
    environment: { FEED_URL: provider.url, NEWS_FEED_URL: `${provider.url}/news`, ...environment },
    intervals: { ...DEFAULT_FEED_INTERVALS, ...intervals },
    ...overrides,
  });
  const { dependencies, pool, app } = context;
  const { signal } = new AbortController();
  const runnerOptions = { logger: dependencies.logger, retryMs: dependencies.intervals.retryMs, signal };
  const runners = new Map(
    createFeedJobs(dependencies, signal).map(job => [job.name, createJobRunner(job, runnerOptions)]),
  );
  const queryRows = async (sql: string) => (await pool.query(sql)).rows;

  return {
    ...context,
    provider,
    queryRows,
    queryValues: async (sql: string) => (await queryRows(sql)).flatMap(row => Object.values(row)),
    getHealth: async () => (await app.inject('/health')).json(),

    /** Runs the jobs in order, and returns the delay that the last one asks for. */
    async runJobs(...names: (JobName | 'score-delay')[]) {
      let delayMs;
      for (const name of names) delayMs = await runners.get(name)?.();
      return delayMs;
    },

    /** Changes when a content row is inserted, updated or deleted. */
    listRowVersions: () =>
      queryRows(
        CONTENT_TABLES.map(table => `select '${table}', ctid::text, xmin::text from ${table}`).join(
          ' union all ',
        ),
      ),
  };
}
