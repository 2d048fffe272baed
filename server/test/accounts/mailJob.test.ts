import { describe, expect, it } from 'vitest';
import { createMailSender } from '../../src/accounts/mail/magicLinkJob.js';
import { MINUTE_MS } from '../../src/time.js';
import { EMAIL } from '../support/accounts.js';
import { extractToken } from '../support/magicLinks.js';
import { startSmtpServer } from '../support/smtpServer.js';
import { createTestApp, startTestServer } from '../support/testApp.js';

/** A requested link whose job only the test runs. */
async function createPendingMail(intent = 'sign-up') {
  const smtp = await startSmtpServer();
  const { app, pool, databaseUrl, clock, dependencies } = await createTestApp({
    environment: { SMTP_URL: smtp.url },
  });
  const receipt = await app.inject({ method: 'POST', url: '/auth/magic', body: { email: EMAIL, intent } });

  async function redeemMail(mail) {
    const body = { ...receipt.json(), token: extractToken(mail) };
    return (await app.inject({ method: 'POST', url: '/auth/magic/redeem', body })).statusCode;
  }

  return { pool, databaseUrl, clock, smtp, redeemMail, runJob: createMailSender(dependencies) };
}

describe('the mail job', () => {
  it.each(['sign-up', 'sign-in'])('sends one mail for a %s when two runs are concurrent', async intent => {
    const { smtp, runJob } = await createPendingMail(intent);

    await Promise.all([runJob(), runJob()]);

    expect(smtp.mails).toHaveLength(1);
  });

  it('does not send a sent mail again', async () => {
    const { clock, smtp, runJob } = await createPendingMail();
    await runJob();
    clock.advance(5 * MINUTE_MS);

    await runJob();

    expect(smtp.mails).toHaveLength(1);
  });

  it('keeps the link valid when a retry follows a failure to record the delivery', async () => {
    const { pool, smtp, runJob, redeemMail } = await createPendingMail();
    await runJob();
    await pool.query('update magic_links set is_sent = false');

    await runJob();

    expect(await Promise.all(smtp.mails.map(redeemMail))).toEqual([200]);
  });

  it('sends the mail of a killed server within two minutes', async () => {
    const { pool, databaseUrl, clock, smtp, runJob, redeemMail } = await createPendingMail();
    await pool.query(`update magic_links set requested_at = now(), next_attempt_at = 'infinity'`);
    const server = await startTestServer({ DATABASE_URL: databaseUrl, SMTP_URL: smtp.url });
    smtp.state.onMail = () => server.child.kill('SIGKILL');
    await pool.query('update magic_links set next_attempt_at = now()');
    await smtp.waitForMail();
    clock.set(new Date());
    clock.advance(2 * MINUTE_MS);

    await runJob();

    expect(await redeemMail(await smtp.waitForMail())).toBe(200);
  });
});
