import { expect } from '@playwright/test';
import {
  getButton,
  getTab,
  getText,
  reinstallApp,
  signIn,
  submitCredentials,
  waitForPutResponse,
} from '../support/phone';
import { createCredentials } from '../support/server';
import { test } from '../support/test';

test.use({ isFreshInstall: true });

test('a team starred at sign-up is still a favourite after a reinstall', async ({ page }) => {
  const credentials = createCredentials();
  await page.goto('/');
  await getButton(page, 'Next: pick your teams').click();
  await expect(getText(page, 'Who do you follow?')).toBeVisible();
  await getButton(page, 'Skip').click();
  await getButton(page, 'Search').click();
  await page.getByRole('searchbox').fill('wolves');
  await getButton(page, 'Add Sample Wolves to favourites').click();
  await Promise.all([
    waitForPutResponse(page, '/favourites'),
    submitCredentials(page, 'Create account', credentials),
  ]);
  await getButton(page, 'Back').click();
  await getTab(page, /Favourites/).click();
  await expect(getTab(page, 'Teams, 1')).toBeVisible();
  await expect(getButton(page, /^Sample Wolves, /)).toBeVisible();

  const reinstalledPage = await reinstallApp(page);
  await signIn(reinstalledPage, credentials);
  await reinstalledPage.goto('/favourites');

  await expect(getButton(reinstalledPage, /^Sample Wolves, /)).toBeVisible();
});
