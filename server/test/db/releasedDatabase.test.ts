import { hash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { omit } from 'es-toolkit';
import { runner } from 'node-pg-migrate';
import pg from 'pg';
import { beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { createMailSender } from '../../src/accounts/mail/magicLinkJob.js';
import { migrateDatabase } from '../../src/db/migrate.js';
import { findLatestEvent } from '../../src/notifications/eventQueries.js';
import { pushNextBatch } from '../../src/notifications/pushOutbox.js';
import { refreshOutdatedSplits } from '../../src/ingest/store/derivedData.js';
import { createTemporaryDatabase } from '../support/databases.js';
import { getJson } from '../support/requests.js';
import { startSmtpServer } from '../support/smtpServer.js';
import { createTestApp } from '../support/testApp.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));
const RELEASED_MIGRATIONS = [
  ['001_content.sql', 'e853a406ccc87e04'],
  ['002_accounts.sql', 'a27ac85273463ef7'],
  ['003_notifications.sql', '042d265231888afd'],
  ['004_jobs.sql', '1752724416871c66'],
  ['005_attempt_limits.sql', '7c0d2b3240146f25'],
  ['006_competitions.sql', '84abbaec17b1aca7'],
  ['007_alerts.sql', '764e2e78e37a7468'],
  ['008_games.sql', '6fc8a9c1a421de43'],
  ['009_replays.sql', '57dbfbaa71b0204e'],
  ['010_account_links.sql', 'a0016b23f23e4df5'],
  ['011_news.sql', 'd5be46ba3a9eca70'],
  ['012_operations.sql', 'd28dcbfbda1a2403'],
  ['013_content_records.sql', '06d32984eef6374d'],
  ['014_notification_queries.sql', 'd3ca5d2583e9b7ba'],
];
/** Those of version 1.0.0, whose schema releasedDatabase.sql fills. */
const FIRST_RELEASE_MIGRATION_COUNT = 3;
/** A migration may replace these tables: their rows last minutes, or are derived and read back through the API. */
const REPLACEABLE_TABLES = ['attempt_counters', 'start_alert_checks', 'standings', 'stage_standings'];
const HEADERS = { authorization: `Bearer ${'s'.repeat(43)}` };

let templateName;
let releasedRowCounts;
let context;

async function countRowsByTable(db) {
  const { rows } = await db.query(
    `select tablename from pg_tables where schemaname = 'public' and tablename <> 'schema_migrations'`,
  );
  const rowCounts = {};
  for (const { tablename } of rows) rowCounts[tablename] = (await db.query(`table ${tablename}`)).rowCount;
  return rowCounts;
}

beforeAll(async () => {
  const database = await createTemporaryDatabase();
  templateName = database.name;
  const client = new pg.Client(database.url);
  await client.connect();
  await runner({
    dbClient: client,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    count: FIRST_RELEASE_MIGRATION_COUNT,
    migrationsTable: 'schema_migrations',
    log: () => {},
  });
  await client.query(await readFile(new URL('releasedDatabase.sql', import.meta.url), 'utf8'));
  releasedRowCounts = await countRowsByTable(client);
  await client.end();
  await migrateDatabase(database.url);
  return database.drop;
});

it.each(RELEASED_MIGRATIONS)('leaves the released migration %s unchanged', async (fileName, expectedHash) => {
  const content = await readFile(`${MIGRATIONS_DIRECTORY}/${fileName}`);

  expect(hash('sha256', content).slice(0, 16)).toBe(expectedHash);
});

it('has rows in every released table', () => {
  expect(Object.values(releasedRowCounts)).not.toContain(0);
});

describe('a database of version 1.0.0, after all migrations', () => {
  beforeEach(async ({ onTestFinished }) => {
    const database = await createTemporaryDatabase(`template ${templateName}`);
    onTestFinished(database.drop);
    context = await createTestApp({ environment: { DATABASE_URL: database.url } });
    await refreshOutdatedSplits(context.pool, context.clock.now());
  });

  it('keeps every row', async () => {
    expect(await countRowsByTable(context.pool)).toMatchObject(omit(releasedRowCounts, REPLACEABLE_TABLES));
  });

  it.each([
    ['/leagues/lec', { currentSplitId: '10', splits: [{ name: 'Winter 2027' }] }],
    [
      '/matches/1',
      {
        stage: 'Regular Season',
        status: 'completed',
        startTime: '2027-01-20T09:00:00.000Z',
        scoreA: 2,
        games: [{ winnerTeamId: '1' }, { winnerTeamId: '1' }],
        twitchChannel: 'lec',
      },
    ],
    ['/matches/4', { stage: 'Playoffs', round: 'Final', previousMatchIds: ['3'] }],
    [
      '/standings?splitId=10',
      {
        items: [
          { teamId: '1', rank: 1, wins: 1, gameDiff: 2, form: ['win'] },
          { teamId: '2', rank: 2, losses: 1, gameDiff: -2, form: ['loss'] },
        ],
      },
    ],
    [
      '/teams/1',
      { name: 'Sample Wolves', leagueId: 'lec', logoUrl: '/media/0123456789abcdef0123456789abcdef' },
    ],
    ['/players/11', { handle: 'Zoé', role: 'mid', teamId: '1', nationality: 'FR' }],
    ['/search?q=wolves', { teams: [{ id: '1' }] }],
    ['/news/6b86b273ff34fce19d6b', { body: 'One\n\nTwo', teamIds: ['1'], playerIds: ['11'] }],
    [
      '/health',
      { jobs: { live: { lastSuccessAt: '2027-01-20T11:59:00.000Z' } }, images: { failedCount: 1 } },
    ],
    ['/account', { email: 'user@example.com', hasPassword: true }],
    ['/favourites', { items: [{ targetId: '1' }, { targetId: 'lec' }, { targetId: '11' }] }],
    ['/reminders', { items: [{ matchId: '2' }] }],
    ['/notification-prefs', { matchStartLeadMin: 60, results: true, highlights: false, players: false }],
    ['/notifications', { items: [{ eventKey: 'match-result:1', match: { id: '1' } }] }],
  ])('answers %s with the stored data', async (url, expected) => {
    expect(await getJson(context.app, url, HEADERS)).toMatchObject(expected);
  });

  it('serves a stored image', async () => {
    const response = await context.app.inject('/media/0123456789abcdef0123456789abcdef');

    expect(response.body).toBe('image bytes');
  });

  it('accepts the stored password', async () => {
    const body = { email: 'user@example.com', password: 'correct horse battery' };

    const response = await context.app.inject({ method: 'POST', url: '/auth/login', body });

    expect(response.statusCode).toBe(200);
  });

  it('redeems a link that was sent before the upgrade', async () => {
    const body = { token: 't'.repeat(43), requestSecret: 'r'.repeat(43) };

    const response = await context.app.inject({ method: 'POST', url: '/auth/magic/redeem', body });

    expect(response.statusCode).toBe(200);
  });

  it('sends the mail that was pending', async () => {
    const smtp = await startSmtpServer();
    const config = { ...context.dependencies.config, smtpUrl: smtp.url };

    await createMailSender({ ...context.dependencies, config })();

    expect(smtp.mails).toMatchObject([{ recipients: ['new@example.com'] }]);
  });

  it('leaves every favourite with all its alerts', async () => {
    const { items } = await getJson(context.app, '/favourites', HEADERS);

    expect(items.map(favourite => favourite.alertLevel)).toEqual(['all', 'all', 'all']);
  });

  it('knows the winner that it announced, so that an unchanged result is no correction', async () => {
    expect(await findLatestEvent(context.pool, 'match-result', '1')).toMatchObject({ teamId: '1' });
  });

  it('sends the push batch that was pending', async () => {
    const send = vi.fn();

    await pushNextBatch({ ...context.dependencies, pushDelivery: { send } });

    expect(send.mock.lastCall[0]).toMatchObject({ message: { eventKey: 'match-result:1' }, devices: [{}] });
  });

  it('ignores an addition older than a stored removal', async () => {
    const body = { kind: 'team', targetId: '2', changedAt: '2027-01-20T09:00:00Z' };

    await context.app.inject({ method: 'PUT', url: '/favourites', headers: HEADERS, body });

    expect((await getJson(context.app, '/favourites', HEADERS)).items).toHaveLength(3);
  });
});
