import { expect } from '@playwright/test';
import { getTeamTarget } from '../../dev/accounts';
import { getButton, getText, reinstallApp, waitForPutResponse } from '../support/phone';
import { createCredentials } from '../support/server';
import { test } from '../support/test';

/** Stars a team as a guest, asks for a sign-up link, and returns the link from the mail. */
async function requestSignUpLink(page, stack) {
  const { email } = createCredentials();
  const findMail = () => stack.feed.mails.find(mail => mail.to === email);
  await page.goto(`/teams/${getTeamTarget('WLF').targetId}`);
  await getButton(page, 'Add Sample Wolves to favourites').click();
  await page.getByRole('radio', { name: 'Create account' }).click();
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await getButton(page, 'Email me a sign-up link').click();
  await expect(getText(page, 'Check your email')).toBeVisible();
  await expect.poll(findMail).toBeDefined();
  return findMail().links[0];
}

async function openLink(page, link) {
  await page.goto(link);
  await page.getByRole('link', { name: 'Open Laneside' }).click();
}

test('a sign-up link creates the account and completes the star that began it', async ({ page, stack }) => {
  const link = await requestSignUpLink(page, stack);

  await Promise.all([waitForPutResponse(page, '/favourites'), openLink(page, link)]);

  await page.goto('/favourites');
  await expect(getButton(page, /^Sample Wolves, /)).toBeVisible();
});

test('a link opened on another phone says to use the phone that asked', async ({ page, stack }) => {
  const link = await requestSignUpLink(page, stack);
  const otherPage = await reinstallApp(page);

  await openLink(otherPage, link);

  await expect(getText(otherPage, 'Use the phone that asked for this link')).toBeVisible();
});
