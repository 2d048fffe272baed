import { describe, expect, it } from 'vitest';
import { selectValues } from '../../src/db/pool.js';
import { runMaintenance } from '../../src/jobs/maintenance.js';
import { EMAIL } from '../support/accounts.js';
import { countRows, listTablesContaining } from '../support/databaseSearch.js';
import { createMailApp, extractToken } from '../support/magicLinks.js';
import { startSmtpServer } from '../support/smtpServer.js';
import { startTcpProxy } from '../support/tcpProxy.js';
import { createTestDatabase, startTestServer } from '../support/testApp.js';

function waitForFailedJob(pool) {
  return expect.poll(() => countRows(pool, 'graphile_worker.jobs where last_error is not null')).toBe(1);
}

describe('a failing mail server', () => {
  it('delays the mail, whose link is valid from when it is sent', async () => {
    const { pool, clock, smtp, postMagic, redeemLink } = await createMailApp();
    smtp.state.isDown = true;
    const { requestSecret } = (await postMagic({ intent: 'sign-up' })).json();
    await waitForFailedJob(pool);

    clock.advance(60 * 60_000);
    smtp.state.isDown = false;
    const token = extractToken(await smtp.waitForMail());

    expect((await redeemLink({ token, requestSecret })).statusCode).toBe(200);
  });

  it('sends a mail whose job is hours away at the next maintenance', async () => {
    const { pool, clock, dependencies, smtp, postMagic } = await createMailApp();
    smtp.state.isDown = true;
    await postMagic({ intent: 'sign-up' });
    await waitForFailedJob(pool);
    const jobIds = await selectValues(pool, 'select id from graphile_worker.jobs');
    await pool.query("select graphile_worker.reschedule_jobs($1, run_at => now() + '6 hours')", [jobIds]);

    smtp.state.isDown = false;
    clock.advance(2 * 60_000);
    await runMaintenance(dependencies);

    expect((await smtp.waitForMail()).recipients).toEqual([EMAIL]);
  });

  it('keeps the address that an SMTP reply quotes out of the queue and the log', async () => {
    const { pool, smtp, logLines, postMagic } = await createMailApp();
    smtp.state.recipientResponseCode = 451;

    await postMagic({ intent: 'sign-up' });
    await waitForFailedJob(pool);

    expect(await listTablesContaining(pool, EMAIL)).toEqual(['magic_links']);
    expect(logLines.join('')).not.toContain(EMAIL);
  });

  it('drops the request of a permanently refused recipient', async () => {
    const { pool, smtp, postMagic } = await createMailApp();
    smtp.state.recipientResponseCode = 550;

    await postMagic({ intent: 'sign-up' });

    await expect.poll(() => countRows(pool, 'magic_links')).toBe(0);
  });
});

describe('a database outage during a mail job', () => {
  it('ends neither the process nor its job queue', async () => {
    const { url: databaseUrl } = await createTestDatabase();
    const proxy = await startTcpProxy(databaseUrl);
    const smtp = await startSmtpServer();
    const server = await startTestServer({ DATABASE_URL: proxy.url, SMTP_URL: smtp.url });
    const requestLink = (email: string) =>
      fetch(`${server.address}/auth/magic`, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ email }),
      }).then(response => response.status);
    smtp.state.onMail = proxy.interrupt;
    await requestLink(EMAIL);
    await expect.poll(server.readLog).toContain('Failed to fail jobs');

    smtp.state.onMail = undefined;
    proxy.resume();

    await expect.poll(() => requestLink('other@example.com')).toBe(202);
    await expect.poll(() => smtp.mails.flatMap(mail => mail.recipients)).toContain('other@example.com');
  });
});
