import { expect } from '@playwright/test';
import { getButton, getTab, getText, submitCredentials } from '../support/phone';
import { createCredentials } from '../support/server';
import { test } from '../support/test';

test.use({ isFreshInstall: true });

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Next: pick your teams').click();
  await page.getByRole('checkbox', { name: 'Sample Wolves' }).click();
  await page.getByRole('checkbox', { name: 'Ember Foxes' }).click();
  await getButton(page, 'Follow 2 teams').click();
});

test('the teams picked at the first launch are favourites of the new account', async ({ page }) => {
  await submitCredentials(page, 'Create account', createCredentials());

  await getTab(page, /Favourites/).click();
  await expect(getTab(page, 'Teams, 2')).toBeVisible();
});

test('"Not now" leaves the guest on Home', async ({ page }) => {
  await getButton(page, 'Not now').click();

  await expect(getText(page, 'Keep your 2 teams')).toBeHidden();
  await expect(getText(page, 'Next matches')).toBeVisible();
});
