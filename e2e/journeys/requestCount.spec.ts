import { expect } from '@playwright/test';
import { getMiddayTimeZone } from '../support/browser';
import { waitForContent } from '../support/phone';
import { test } from '../support/test';
import { CONTENT_SCREENS } from './contentScreens';

// At local midnight, Calendar requests the new day.
test.use({ timezoneId: getMiddayTimeZone() });

for (const { name, parentPath, getLink, apiPathPattern, getContent } of CONTENT_SCREENS) {
  test(`${name} opens with one API request, images aside`, async ({ page, stack }) => {
    await Promise.all([page.waitForResponse('**/events'), page.goto(parentPath)]);
    await waitForContent(page);
    const urls = [];
    page.on('request', request => urls.push(new URL(request.url())));

    await getLink(page).click();
    await expect(getContent(page)).toBeVisible();
    await waitForContent(page);

    const apiPaths = urls
      .filter(url => url.origin === stack.apiUrl && !url.pathname.startsWith('/media/'))
      .map(url => url.pathname);
    expect(apiPaths).toEqual([expect.stringMatching(apiPathPattern)]);
  });
}
