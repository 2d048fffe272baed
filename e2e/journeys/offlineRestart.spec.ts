import { expect } from '@playwright/test';
import { getMiddayTimeZone } from '../support/browser';
import {
  getButton,
  getMatchRows,
  getText,
  goOffline,
  OFFLINE_BANNER_PATTERN,
  waitForStoredText,
} from '../support/phone';
import { test } from '../support/test';
import { CONTENT_SCREENS } from './contentScreens';

// After local midnight, the offline banner also names the day of the last update.
test.use({ timezoneId: getMiddayTimeZone() });

for (const { name, parentPath, getLink, apiPathPattern, getContent } of CONTENT_SCREENS) {
  test(`${name} is readable after a restart with no connection`, async ({ page, stack }) => {
    await page.goto(parentPath);
    const [response] = await Promise.all([
      page.waitForResponse(
        candidate =>
          candidate.url().startsWith(stack.apiUrl) && apiPathPattern.test(new URL(candidate.url()).pathname),
      ),
      getLink(page).click(),
    ]);
    const body = await response.json();
    await waitForStoredText(page, JSON.stringify(body.items ?? body));
    await goOffline(page, stack);

    await page.reload();

    await expect(getContent(page)).toBeVisible();
    await expect(getText(page, OFFLINE_BANNER_PATTERN)).toBeVisible();
  });
}

test('Watch is disabled with no connection', async ({ page, stack }) => {
  await page.goto('/');
  await getMatchRows(page).first().click();
  await expect(getButton(page, 'Watch')).toBeEnabled();

  await goOffline(page, stack);

  await expect(getButton(page, 'Watch')).toBeDisabled();
});
