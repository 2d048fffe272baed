import { expect } from '@playwright/test';
import { getButton, getTab, submitCredentials } from '../support/phone';
import { createCredentials } from '../support/server';
import { test } from '../support/test';

test.use({ isFreshInstall: true });

test('the teams picked at the first launch are favourites of the new account', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Next: pick your teams').click();
  await page.getByRole('checkbox', { name: 'Sample Wolves' }).click();
  await page.getByRole('checkbox', { name: 'Ember Foxes' }).click();
  await getButton(page, 'Follow 2 teams').click();

  await submitCredentials(page, 'Create account', createCredentials());

  await getTab(page, /Favourites/).click();
  await expect(getTab(page, 'Teams, 2')).toBeVisible();
});
