import { expect } from '@playwright/test';
import { getButton, getMatchRows, getText } from '../support/phone';
import { test } from '../support/test';

test.beforeEach(async ({ page }) => {
  await page.goto('/calendar');
  await getButton(page, 'All teams').click();
  await page.getByRole('searchbox').fill('wolves');
  await getButton(page, /^Sample Wolves, WLF/).click();
  await page.getByRole('checkbox', { name: 'LCK' }).click();
});

test('filters that match nothing show the empty state', async ({ page }) => {
  await expect(getText(page, 'No matches for these filters')).toBeVisible();
});

test('Clear filters restores the list', async ({ page }) => {
  await getButton(page, 'Clear filters').click();

  await expect(getMatchRows(page).first()).toBeVisible();
  await expect(getButton(page, 'All teams')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'LCK' })).not.toBeChecked();
});
