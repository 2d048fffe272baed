import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { promisify } from 'node:util';
import { gzipSync } from 'node:zlib';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createClient, EMAIL, logInClient, PASSWORD, postLogin } from '../support/accounts.js';
import { runCommand } from '../support/commands.js';
import { listTablesContaining } from '../support/databaseSearch.js';
import { createMailApp } from '../support/magicLinks.js';
import { createTestApp } from '../support/testApp.js';
import { createTemporaryDatabase } from '../support/databases.js';

const runProgram = promisify(execFile);
const PASSWORD_CHANGE = { currentPassword: PASSWORD, password: 'a new password' };

/** An account, and the backup and restore steps of docs/operations.md. */
async function createAccount() {
  const context = await createMailApp();
  const { user } = await context.signUpUser();
  const directory = await mkdtemp(`${tmpdir()}/laneside-`);
  onTestFinished(() => rm(directory, { recursive: true }));
  const dumpPath = `${directory}/laneside.dump`;

  const createBackup = () =>
    runProgram('pg_dump', ['--format=custom', `--file=${dumpPath}`, context.databaseUrl]);

  async function restoreBackup(logContents = [context.logLines.join('')]) {
    const { url, drop } = await createTemporaryDatabase();
    onTestFinished(drop);
    const logPaths = logContents.map((_content, index) => `${directory}/${index}.log`);
    await Promise.all(logPaths.map((path, index) => writeFile(path, logContents[index])));
    await runProgram('pg_restore', ['--no-owner', '--dbname', url, dumpPath]);
    await runCommand('migrate', url);
    await runCommand('revokeCredentials', url, ...logPaths);
    return createTestApp({ environment: { DATABASE_URL: url } });
  }

  return { ...context, user, createBackup, restoreBackup };
}

describe('a restored backup', () => {
  it('has no session', async () => {
    const { user, createBackup, restoreBackup } = await createAccount();
    await createBackup();

    const { app } = await restoreBackup();

    expect((await createClient(app, { token: user.token, user }).get('/account')).statusCode).toBe(401);
  });

  it('has no link', async () => {
    const { requestLink, createBackup, restoreBackup } = await createAccount();
    const body = await requestLink();
    await createBackup();

    const { app } = await restoreBackup();

    expect((await app.inject({ method: 'POST', url: '/auth/magic/redeem', body })).statusCode).toBe(410);
  });

  it('gives an unchanged password its favourites', async () => {
    const { user, createBackup, restoreBackup } = await createAccount();
    await user.put('/favourites', { kind: 'league', targetId: 'lec' });
    await createBackup();

    const { app } = await restoreBackup();

    expect(await (await logInClient(app)).listItems('/favourites')).toMatchObject([{ targetId: 'lec' }]);
  });

  it('accepts a password that was set before the backup and within the log', async () => {
    const { user, createBackup, restoreBackup } = await createAccount();
    await user.put('/account/password', PASSWORD_CHANGE);
    await createBackup();

    const { app } = await restoreBackup();

    expect((await postLogin(app, EMAIL, PASSWORD_CHANGE.password)).statusCode).toBe(200);
  });

  it.each([
    ['replaced', ({ user }) => user.put('/account/password', PASSWORD_CHANGE)],
    ['cleared by a link', async ({ requestLink, redeemLink }) => redeemLink(await requestLink())],
  ])('refuses a password that was %s after the backup', async (_description, endPassword) => {
    const context = await createAccount();
    await context.createBackup();
    await endPassword(context);

    const { app } = await context.restoreBackup();

    expect((await postLogin(app)).statusCode).toBe(401);
  });

  it('lacks an account that its user deleted after the backup', async () => {
    const { user, createBackup, restoreBackup } = await createAccount();
    await createBackup();
    await user.delete('/account');

    const { pool } = await restoreBackup();

    expect(await listTablesContaining(pool, EMAIL)).toEqual([]);
  });

  it('lacks an account that the operator deleted after the backup', async () => {
    const { databaseUrl, logLines, createBackup, restoreBackup } = await createAccount();
    await createBackup();
    const { stdout } = await runCommand('deleteAccount', databaseUrl, EMAIL);

    const { pool } = await restoreBackup([logLines.join(''), stdout]);

    expect(await listTablesContaining(pool, EMAIL)).toEqual([]);
  });

  it('lacks a deleted account when a log collector has appended fields', async () => {
    const { user, logLines, createBackup, restoreBackup } = await createAccount();
    await createBackup();
    await user.delete('/account');
    const collectedLines = logLines.map(line => JSON.stringify({ ...JSON.parse(line), source: 'stdout' }));

    const { pool } = await restoreBackup([collectedLines.join('\n')]);

    expect(await listTablesContaining(pool, EMAIL)).toEqual([]);
  });

  it('refuses every password when there is no log', async () => {
    const { createBackup, restoreBackup } = await createAccount();
    await createBackup();

    const { app } = await restoreBackup([]);

    expect((await postLogin(app)).statusCode).toBe(401);
  });

  it.each([
    ['compressed', gzipSync],
    ['wrapped by a container runtime', text => JSON.stringify({ log: text })],
    ['prefixed after its first line', text => `{"level":30}\n${text.replace(/^/gm, 'laneside: ')}`],
  ])('is not completed with a log that is %s', async (_description, convertLog) => {
    const { user, logLines, createBackup, restoreBackup } = await createAccount();
    await createBackup();
    await user.delete('/account');

    await expect(restoreBackup([convertLog(logLines.join(''))])).rejects.toThrow('Invalid log file');
  });
});

describe('the log of revocations', () => {
  it('is written at any LOG_LEVEL', async () => {
    const { user, dependencies, logLines } = await createAccount();
    dependencies.logger.level = 'silent';

    await user.delete('/account');

    expect(logLines.join('')).toContain(user.userId);
  });

  it('holds no address and no password hash', async () => {
    const { user, logLines } = await createAccount();

    await user.put('/account/password', PASSWORD_CHANGE);
    await user.delete('/account');

    expect(logLines.join('')).not.toMatch(/@example|argon2/);
  });
});
