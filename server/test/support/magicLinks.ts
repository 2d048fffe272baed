import { onTestFinished } from 'vitest';
import { startWorker } from '../../src/worker.js';
import { EMAIL, signUpClient } from './accounts.js';
import { startSmtpServer } from './smtpServer.js';
import { createTestApp } from './testApp.js';

export function extractToken(mail: { text: string }) {
  return /#token=([\w-]+)/.exec(mail.text)?.[1];
}

/** The app with its job worker and an SMTP server. */
export async function createMailApp() {
  const smtp = await startSmtpServer();
  const context = await createTestApp({ environment: { SMTP_URL: smtp.url } });
  onTestFinished(startWorker(context.dependencies).stop);

  function postMagic(body: object = {}) {
    const defaults = { email: EMAIL, intent: 'sign-in' };
    return context.app.inject({ method: 'POST', url: '/auth/magic', body: { ...defaults, ...body } });
  }

  async function requestLink(body?: object) {
    const { requestSecret } = (await postMagic(body)).json();
    return { token: extractToken(await smtp.waitForMail()), requestSecret };
  }

  /** Signs up by password, and reads the confirmation mail that follows. */
  async function signUpUser(email?: string) {
    const user = await signUpClient(context.app, email);
    return { user, confirmationToken: extractToken(await smtp.waitForMail()) };
  }

  function redeemLink(body: object) {
    return context.app.inject({ method: 'POST', url: '/auth/magic/redeem', body });
  }

  return { ...context, smtp, postMagic, requestLink, signUpUser, redeemLink };
}
