import { expect } from '@playwright/test';
import { getTeamTarget, waitForMailLink } from '../../dev/accounts';
import { getButton, getText, reinstallApp, signIn, waitForPutResponse } from '../support/phone';
import { createCredentials, createUser } from '../support/server';
import { test } from '../support/test';

/** Stars a team as a guest, asks for a sign-up link, and returns the link from the mail. */
async function requestSignUpLink(page, stack) {
  const { email } = createCredentials();
  await page.goto(`/teams/${getTeamTarget('WLF').targetId}`);
  await getButton(page, 'Add Sample Wolves to favourites').click();
  await page.getByRole('radio', { name: 'Create account' }).click();
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await getButton(page, 'Email me a sign-up link').click();
  await expect(getText(page, 'Check your email')).toBeVisible();
  return waitForMailLink(stack.feed, email);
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

test('the link that follows a sign-up confirms the address', async ({ page, stack }) => {
  const user = await createUser(stack);
  await signIn(page, user);

  await openLink(page, await waitForMailLink(stack.feed, user.email));

  await expect(getText(page, 'Email confirmed')).toBeVisible();
});

test('"Forgot password?" leads to a password that signs in', async ({ page, stack }) => {
  const { email } = await createUser(stack);
  await page.goto('/account');
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await getButton(page, 'Forgot password?').click();
  await openLink(page, await waitForMailLink(stack.feed, email, /password/));
  await page.getByLabel('New password', { exact: true }).fill('a new password');
  await getButton(page, 'Save password').click();
  await expect(getText(page, 'Password saved')).toBeVisible();
  const otherPage = await reinstallApp(page);

  await signIn(otherPage, { email, password: 'a new password' });

  await expect(getButton(otherPage, 'Sign out')).toBeVisible();
});
