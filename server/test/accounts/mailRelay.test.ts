import { describe, expect, it } from 'vitest';
import { createMailSender } from '../../src/accounts/mail/magicLinkJob.js';
import { MINUTE_MS } from '../../src/time.js';
import { EMAIL } from '../support/accounts.js';
import { getJson } from '../support/requests.js';
import { startSmtpServer } from '../support/smtpServer.js';
import { createTestApp } from '../support/testApp.js';

/** A requested link whose job only the test runs. */
async function createPendingMail(SMTP_URL: string) {
  const { app, clock, dependencies } = await createTestApp({ environment: { SMTP_URL } });
  await app.inject({ method: 'POST', url: '/auth/magic', body: { email: EMAIL, intent: 'sign-up' } });
  return {
    clock,
    sendNextMail: createMailSender(dependencies),
    getMailHealth: async () => (await getJson(app, '/health')).mail,
  };
}

describe("the relay's reply to the recipient", () => {
  const RETRIED_AND_REPORTED = { pendingCount: 1, failingCount: 1 };
  const RETRIED = { pendingCount: 1, failingCount: 0 };
  const DROPPED = { pendingCount: 0, failingCount: 0 };

  it.each([
    ['530 5.7.0 Authentication required', RETRIED_AND_REPORTED],
    ['530 Must issue a STARTTLS command first', RETRIED_AND_REPORTED],
    ['554 5.7.1 Relay access denied', RETRIED_AND_REPORTED],
    ['454 4.7.1 Relay access denied', RETRIED_AND_REPORTED],
    ['550 relay not permitted', RETRIED_AND_REPORTED],
    ['550 5.1.0 Sender address rejected', RETRIED_AND_REPORTED],
    ['550 5.4.5 Daily sending quota exceeded', RETRIED_AND_REPORTED],
    ['450 4.1.2 Domain not found', RETRIED],
    ['550 5.1.1 User unknown in relay recipient table', DROPPED],
    ['550 Unrouteable address', DROPPED],
  ])('"%s" leaves the mail as %j', async (recipientReply, expectedHealth) => {
    const smtp = await startSmtpServer();
    smtp.state.recipientReply = recipientReply;
    const { sendNextMail, getMailHealth } = await createPendingMail(smtp.url);

    await sendNextMail();

    expect(await getMailHealth()).toEqual(expectedHealth);
  });

  it('no longer holds the mail back once the relay is repaired', async () => {
    const smtp = await startSmtpServer();
    smtp.state.recipientReply = '530 5.7.0 Authentication required';
    const { clock, sendNextMail } = await createPendingMail(smtp.url);
    await sendNextMail();
    smtp.state.recipientReply = undefined;
    clock.advance(2 * MINUTE_MS);

    await sendNextMail();

    expect(smtp.mails).toHaveLength(1);
  });
});

describe('a relay with authentication', () => {
  const PASSWORD = 'p@ss/word: 100%';
  /** The test server's certificate is self-signed. */
  const TRUST_ANY_CERTIFICATE = '?tls.rejectUnauthorized=false';

  async function sendThroughRelay({
    password = PASSWORD,
    urlQuery = TRUST_ANY_CERTIFICATE,
    hasStartTls = true,
  }) {
    const logins: { username?: string; isEncrypted: boolean }[] = [];
    const smtp = await startSmtpServer({
      disabledCommands: hasStartTls ? [] : ['STARTTLS'],
      allowInsecureAuth: true,
      onAuth(credentials, session, callback) {
        logins.push({ username: credentials.username, isEncrypted: session.secure });
        callback(credentials.password === PASSWORD ? null : new Error('Invalid login'), {
          user: credentials.username,
        });
      },
    });
    const userInfo = `mailer%40laneside.test:${encodeURIComponent(password)}@`;
    const { sendNextMail, getMailHealth } = await createPendingMail(
      smtp.url.replace('//', `//${userInfo}`) + urlQuery,
    );
    await sendNextMail();
    return { logins, mails: smtp.mails, getMailHealth };
  }

  it('gets the login after STARTTLS', async () => {
    const { logins } = await sendThroughRelay({});

    expect(logins).toEqual([{ username: 'mailer@laneside.test', isEncrypted: true }]);
  });

  it('gets the mail', async () => {
    const { mails } = await sendThroughRelay({});

    expect(mails).toMatchObject([{ recipients: [EMAIL] }]);
  });

  it('is reported when it refuses the password', async () => {
    const { getMailHealth } = await sendThroughRelay({ password: 'wrong' });

    expect(await getMailHealth()).toEqual({ pendingCount: 1, failingCount: 1 });
  });

  it.each([
    ['an untrusted certificate', { urlQuery: '' }],
    ['no STARTTLS', { hasStartTls: false }],
  ])('gets no password with %s', async (_name, options) => {
    const { logins } = await sendThroughRelay(options);

    expect(logins).toEqual([]);
  });

  it('gets the mail without STARTTLS when the URL allows it', async () => {
    const { mails } = await sendThroughRelay({ hasStartTls: false, urlQuery: '?requireTLS=false' });

    expect(mails).toHaveLength(1);
  });
});
