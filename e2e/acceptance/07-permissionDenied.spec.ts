import { expect } from '@playwright/test';
import { getButton, getText, setNotificationPermission, signIn } from '../support/phone';
import { createUser } from '../support/server';
import { test } from '../support/test';

test.beforeEach(async ({ page, stack }) => {
  await setNotificationPermission(page, 'denied');
  await signIn(page, await createUser(stack));
  await getButton(page, /^Notification settings/).click();
});

test('a refused permission shows the blocked banner', async ({ page }) => {
  await expect(getText(page, 'Notifications blocked')).toBeVisible();
});

test("the blocked banner's button opens system settings", async ({ page }) => {
  await getButton(page, 'Open system settings').click();

  await expect(page.getByRole('dialog', { name: 'System settings' })).toBeVisible();
});

test('the banner goes once system settings grant the permission', async ({ page }) => {
  await getButton(page, 'Open system settings').click();

  await page.getByRole('checkbox', { name: 'Allow notifications from Laneside' }).check();
  await getButton(page, 'Back to Laneside').click();

  await expect(getText(page, 'Notifications blocked')).toBeHidden();
});
