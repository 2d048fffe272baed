import { describe, expect, it } from 'vitest';
import { createMailSender } from '../../src/accounts/mail/magicLinkJob.js';
import { MINUTE_MS } from '../../src/time.js';
import { countStatuses, EMAIL, signUpClient } from '../support/accounts.js';
import { extractToken } from '../support/magicLinks.js';
import { startSmtpServer } from '../support/smtpServer.js';
import { createTestApp } from '../support/testApp.js';

const OWNER_NETWORK = '192.0.2.0';

/** An account without pending mail, and no job worker, so that a test decides when mail is sent. */
async function createAccount() {
  const smtp = await startSmtpServer();
  const { app, pool, clock, dependencies } = await createTestApp({ environment: { SMTP_URL: smtp.url } });
  const sendNextMail = createMailSender(dependencies);
  await signUpClient(app);

  const postMagic = (body = {}, remoteAddress = OWNER_NETWORK) =>
    app.inject({ method: 'POST', url: '/auth/magic', body: { email: EMAIL, ...body }, remoteAddress });
  const redeemLink = body => app.inject({ method: 'POST', url: '/auth/magic/redeem', body });

  async function sendRequests(count, getRequest = () => []) {
    await countStatuses(count, index => postMagic(...getRequest(index)));
    await pool.query('delete from magic_links');
  }

  async function sendMailAfter(delayMs = 2 * MINUTE_MS) {
    clock.advance(delayMs);
    while (await sendNextMail());
    return smtp.mails;
  }

  async function requestLink(body?) {
    const { requestSecret } = (await postMagic(body)).json();
    return { requestSecret, token: extractToken((await sendMailAfter()).at(-1)) };
  }

  return { postMagic, redeemLink, sendRequests, sendMailAfter, requestLink };
}

async function createAccountAtLimit() {
  const context = await createAccount();
  await context.sendRequests(5);
  return context;
}

describe('a link request past a limit', () => {
  it.each([
    ["on the owner's network", 5, () => []],
    ['on fifty networks', 50, index => [{}, `198.51.100.${index}`]],
    ["for other addresses on the owner's network", 200, index => [{ email: `${index}@example.com` }]],
  ])('signs the owner in after requests %s', async (_description, requestCount, getRequest) => {
    const { sendRequests, requestLink, redeemLink } = await createAccount();
    await sendRequests(requestCount, getRequest);

    const response = await redeemLink(await requestLink());

    expect(response.json()).toMatchObject({ user: { email: EMAIL } });
  });

  it('shares one mail with the other requests of two minutes', async () => {
    const { postMagic, sendMailAfter } = await createAccountAtLimit();

    await countStatuses(20, () => postMagic());

    expect(await sendMailAfter()).toHaveLength(1);
  });

  it('is not mailed before the two minutes end', async () => {
    const { postMagic, sendMailAfter } = await createAccountAtLimit();

    await postMagic();

    expect(await sendMailAfter(2 * MINUTE_MS - 1)).toEqual([]);
  });

  it('keeps its intent in a mail that another request began', async () => {
    const { postMagic, requestLink, redeemLink } = await createAccountAtLimit();
    await postMagic({ intent: 'sign-in' });

    const response = await redeemLink(await requestLink({ intent: 'reset-password' }));

    expect(response.json().isPasswordReset).toBe(true);
  });

  it('cannot redeem a link that was mailed before it', async () => {
    const { postMagic, requestLink, redeemLink } = await createAccountAtLimit();
    const { token } = await requestLink();

    const { requestSecret } = (await postMagic()).json();

    expect((await redeemLink({ token, requestSecret })).json().code).toBe('link_other_device');
  });

  it('redeems its link once', async () => {
    const { requestLink, redeemLink } = await createAccountAtLimit();
    const link = await requestLink();

    expect(await countStatuses(3, () => redeemLink(link))).toEqual({ 200: 1, 410: 2 });
  });

  it('is answered alike for an unknown address', async () => {
    const { postMagic } = await createAccount();

    expect(await countStatuses(6, () => postMagic({ email: 'nobody@example.com' }))).toEqual({ 202: 6 });
  });

  it('mails nothing to an unknown address', async () => {
    const { postMagic, sendRequests, sendMailAfter } = await createAccount();
    await sendRequests(5, () => [{ email: 'nobody@example.com' }]);

    await postMagic({ email: 'nobody@example.com' });

    expect(await sendMailAfter()).toEqual([]);
  });
});
