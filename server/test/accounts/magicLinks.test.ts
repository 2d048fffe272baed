import { describe, expect, it } from 'vitest';
import { countStatuses, EMAIL } from '../support/accounts.js';
import { listTablesContaining } from '../support/databaseSearch.js';
import { createMailApp } from '../support/magicLinks.js';
import { createTestApp } from '../support/testApp.js';

describe('POST /auth/magic', () => {
  it('mails the link in a text part and an HTML part', async () => {
    const { smtp, postMagic, signUpUser } = await createMailApp();
    await signUpUser();

    const response = await postMagic();
    const mail = await smtp.waitForMail();

    expect(response.statusCode).toBe(202);
    expect(mail).toEqual({
      recipients: [EMAIL],
      subject: 'Your Laneside sign-in link',
      text: expect.stringMatching(/\nhttps:\/\/api\.laneside\.test\/auth\/magic#token=[\w-]{43}\n/),
      html: expect.stringMatching(/href="https:\/\/api\.laneside\.test\/auth\/magic#token=[\w-]{43}"/),
    });
  });

  it.each(["o'brien+lec@example.ie", 'fan@bücher.example', 'josé@example.es'])(
    'delivers to %s',
    async email => {
      const { smtp, postMagic } = await createMailApp();

      await postMagic({ email, intent: 'sign-up' });

      expect((await smtp.waitForMail()).recipients).toEqual([email]);
    },
  );

  it('answers a sign-in for an unknown address like any other', async () => {
    const { postMagic } = await createMailApp();

    const response = await postMagic();

    expect(response.statusCode).toBe(202);
    expect(response.json()).toEqual({ requestSecret: expect.any(String) });
  });

  it('mails an unknown address a notice without a link', async () => {
    const { smtp, postMagic } = await createMailApp();

    await postMagic();
    const mail = await smtp.waitForMail();

    expect(mail.subject).toBe('No Laneside account for this address');
    expect(mail.text + mail.html).not.toContain('token');
  });

  it.each(['token', 'requestSecret'])('does not store the %s', async name => {
    const { pool, requestLink } = await createMailApp();

    const link = await requestLink({ intent: 'sign-up' });

    expect(await listTablesContaining(pool, link[name])).toEqual([]);
  });

  it('does not log the token', async () => {
    const { logLines, requestLink } = await createMailApp();

    const { token } = await requestLink({ intent: 'sign-up' });

    expect(logLines.join('')).not.toContain(token);
  });

  it("redeems with a secret of the client's choice", async () => {
    const { requestLink, redeemLink } = await createMailApp();
    const requestSecret = '0f'.repeat(32);

    const { token } = await requestLink({ intent: 'sign-up', requestSecret });

    expect((await redeemLink({ token, requestSecret })).statusCode).toBe(200);
  });

  it.each([
    ['fr', 'Terminez la création de votre compte Laneside'],
    ['es-MX', 'Termina de crear tu cuenta de Laneside'],
    ['ko', 'Finish creating your Laneside account'],
  ])('writes to the language %s', async (language, subject) => {
    const { smtp, postMagic } = await createMailApp();

    await postMagic({ intent: 'sign-up', language });

    expect((await smtp.waitForMail()).subject).toBe(subject);
  });

  it('allows five sign-up mails to one address in a window', async () => {
    const { postMagic } = await createMailApp();

    expect(await countStatuses(6, () => postMagic({ intent: 'sign-up' }))).toEqual({ 202: 5, 429: 1 });
  });
});

describe('GET /auth/magic', () => {
  it('serves a page that opens the app and may load nothing', async () => {
    const { app } = await createTestApp();

    const response = await app.inject('/auth/magic');

    expect(response.body).toContain('data-url="laneside://auth/magic?token="');
    expect(response.headers).toMatchObject({
      'content-type': 'text/html; charset=utf-8',
      'content-security-policy': expect.stringContaining("default-src 'none'; style-src 'sha256-"),
      'referrer-policy': 'no-referrer',
    });
  });
});
