import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../../src/time.js';
import { EMAIL } from '../support/accounts.js';
import { countRows, listTablesContaining } from '../support/databaseSearch.js';
import { createMailApp, extractToken } from '../support/magicLinks.js';
import { startSmtpServer } from '../support/smtpServer.js';
import { startTcpProxy } from '../support/tcpProxy.js';
import { createTestDatabase, startTestServer } from '../support/testApp.js';

function waitForFailedJob(pool) {
  return expect
    .poll(() => countRows(pool, 'magic_links where attempt_count > 0 and token_hash is null'))
    .toBe(1);
}

describe('a failing mail server', () => {
  it('delays the mail, whose link is valid from when it is sent', async () => {
    const { pool, clock, smtp, postMagic, redeemLink } = await createMailApp();
    smtp.state.isDown = true;
    const { requestSecret } = (await postMagic({ intent: 'sign-up' })).json();
    await waitForFailedJob(pool);

    clock.advance(60 * MINUTE_MS);
    smtp.state.isDown = false;
    const token = extractToken(await smtp.waitForMail());

    expect((await redeemLink({ token, requestSecret })).statusCode).toBe(200);
  });

  it('is tried again within two minutes, however often it has failed', async () => {
    const { pool, clock, smtp, postMagic } = await createMailApp();
    smtp.state.isDown = true;
    await postMagic({ intent: 'sign-up' });
    await waitForFailedJob(pool);
    await pool.query('update magic_links set attempt_count = 50, next_attempt_at = $1', [clock.now()]);
    await expect.poll(() => countRows(pool, 'magic_links where attempt_count = 51')).toBe(1);
    await waitForFailedJob(pool);

    smtp.state.isDown = false;
    clock.advance(2 * MINUTE_MS);

    expect((await smtp.waitForMail()).recipients).toEqual([EMAIL]);
  });

  it('keeps the address that an SMTP reply quotes out of other tables and the log', async () => {
    const { pool, smtp, logLines, postMagic } = await createMailApp();
    smtp.state.recipientReply = '451 Try later';

    await postMagic({ intent: 'sign-up' });
    await waitForFailedJob(pool);

    expect(await listTablesContaining(pool, EMAIL)).toEqual(['magic_links']);
    expect(logLines.join('')).not.toContain(EMAIL);
  });
});

describe('a database outage during a mail job', () => {
  it('ends neither the process nor its mail job', async () => {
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
    await expect.poll(server.readLog).toContain('"job":"mail"');

    smtp.state.onMail = undefined;
    proxy.resume();

    await expect.poll(() => requestLink('other@example.com')).toBe(202);
    await expect.poll(() => smtp.mails.flatMap(mail => mail.recipients)).toContain('other@example.com');
  });
});
