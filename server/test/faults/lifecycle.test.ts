import { once } from 'node:events';
import { connect } from 'node:net';
import { describe, expect, it, onTestFinished } from 'vitest';
import { countRows } from '../support/databaseSearch.js';
import { createTemporaryDatabase } from '../support/databases.js';
import { insertNews } from '../support/rows.js';
import { createTestDependencies, startTestServer } from '../support/testApp.js';

describe('start', () => {
  it('fails with the name of an invalid variable', async () => {
    const start = startTestServer({ DATABASE_URL: 'postgres://database.invalid/unused', PORT: 'eighty' });

    await expect(start).rejects.toThrow(/code 1: Cannot start the server: Invalid PORT "eighty"/);
  });

  it('fails on a database that lacks migrations, and says what to run', async () => {
    const database = await createTemporaryDatabase();
    onTestFinished(database.drop);

    await expect(startTestServer({ DATABASE_URL: database.url })).rejects.toThrow(
      /001_content.*npm run migrate/,
    );
  });
});

describe('SIGTERM', () => {
  it('finishes the request in flight, refuses new connections and exits with code 0', async () => {
    const { pool, databaseUrl } = await createTestDependencies();
    await insertNews(pool, { id: 'item' });
    const server = await startTestServer({ DATABASE_URL: databaseUrl });
    const lockHolder = await pool.connect();
    onTestFinished(() => lockHolder.release());
    await lockHolder.query('begin; lock table news_teams');
    const pendingResponse = fetch(`${server.address}/news/item`);
    await expect
      .poll(() =>
        countRows(pool, `pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`),
      )
      .toBeGreaterThan(0);

    const exit = server.stop('SIGTERM');
    await expect
      .poll(() => fetch(`${server.address}/about`).catch(error => error.cause.code))
      .toBe('ECONNREFUSED');
    await lockHolder.query('commit');

    expect(await (await pendingResponse).json()).toMatchObject({ id: 'item' });
    expect(await exit).toBe(0);
  });

  it('does not wait for a connection that has sent no request', async () => {
    const { databaseUrl } = await createTestDependencies();
    const server = await startTestServer({ DATABASE_URL: databaseUrl });
    const { port, hostname } = new URL(server.address);
    const socket = connect(Number(port), hostname);
    onTestFinished(() => void socket.destroy());
    await once(socket, 'connect');
    // Connections are accepted in order, so the server holds the first once it answers on a second.
    await fetch(`${server.address}/about`);

    expect(await server.stop('SIGTERM')).toBe(0);
  });
});
