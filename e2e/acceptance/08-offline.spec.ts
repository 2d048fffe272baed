import { expect } from '@playwright/test';
import { getPlayer } from '../../dev/feed/season/teams';
import { getMiddayTimeZone } from '../support/browser';
import {
  getButton,
  getText,
  goOffline,
  goOnline,
  OFFLINE_BANNER_PATTERN,
  signIn,
  waitForStoredText,
} from '../support/phone';
import { createUser, listFavouriteIds } from '../support/server';
import { test } from '../support/test';

const PLAYER_ID = String(getPlayer('Kestrel').id);

// After local midnight, the offline banner also names the day of the last update.
test.use({ timezoneId: getMiddayTimeZone() });

test('offline, Standings shows the cached table under the banner', async ({ page, stack }) => {
  await page.goto('/leagues/lec');
  await waitForStoredText(page, '"standings"');
  await goOffline(page, stack);

  await page.reload();

  await expect(getText(page, OFFLINE_BANNER_PATTERN)).toBeVisible();
  await expect(getButton(page, /Sample Wolves, won \d+, lost \d+/)).toBeVisible();
});

async function starPlayerOffline(page, stack) {
  const user = await createUser(stack);
  await signIn(page, user);
  await page.goto(`/players/${PLAYER_ID}`);
  await waitForStoredText(page, '"handle":"Kestrel"');
  await goOffline(page, stack);
  await getButton(page, 'Add Kestrel to favourites').click();
  await expect(getButton(page, 'Remove Kestrel from favourites')).toBeVisible();
  return user;
}

test('a player starred offline is still starred after a restart', async ({ page, stack }) => {
  await starPlayerOffline(page, stack);

  await page.reload();

  await expect(getButton(page, 'Remove Kestrel from favourites')).toBeVisible();
});

test('a star queued before a restart syncs after reconnecting', async ({ page, stack }) => {
  const user = await starPlayerOffline(page, stack);
  await page.reload();
  await expect(getText(page, OFFLINE_BANNER_PATTERN)).toBeVisible();
  expect(await listFavouriteIds(stack, user)).toEqual([]);

  await goOnline(page, stack);

  await expect.poll(() => listFavouriteIds(stack, user)).toEqual([PLAYER_ID]);
  await expect(getText(page, OFFLINE_BANNER_PATTERN)).toBeHidden();
});
