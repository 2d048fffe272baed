import { expect } from '@playwright/test';
import { getTeamTarget } from '../../dev/accounts';
import { addMatch } from '../../dev/feed/control/commands';
import { MINUTE_MS } from '../../dev/feed/season/time';
import { getMiddayTimeZone } from '../support/browser';
import { setNotificationPermission, signIn, waitForPutResponse } from '../support/phone';
import { createUser, createReferenceUser, listPushes, waitForIngest } from '../support/server';
import { test } from '../support/test';

const FAVOURITES = [getTeamTarget('WLF')];

// Within quiet hours an alert has no banner.
test.use({ needsOwnStack: true, timezoneId: getMiddayTimeZone() });

/** Adds a match in 20 minutes. The generated season never pairs these two teams. */
async function addFavouriteMatch(stack) {
  const match = addMatch(stack.feed, {
    teams: ['WLF', 'WSP'],
    startTime: new Date(Date.now() + 20 * MINUTE_MS).toISOString(),
  });
  await waitForIngest(stack, [match]);
  return { eventKey: `match-start:${match.id}`, alertTime: match.scheduledAt - 15 * MINUTE_MS };
}

/** Moves the server's clock to 3 s before `time`, and returns its offset. */
function moveServerClock(stack, time) {
  const offsetMs = time - 3000 - Date.now();
  stack.setClockOffset(offsetMs);
  return offsetMs;
}

async function openSettings(page, user) {
  await page.clock.install();
  await setNotificationPermission(page, 'granted');
  await signIn(page, user);
  await Promise.all([page.waitForResponse('**/events'), page.goto('/account/notifications')]);
}

const getBanners = page => page.getByTestId('preview-notification').filter({ hasText: /Kowloon Wasps|WSP/ });

test('one push arrives 15 minutes before the start', async ({ page, stack }) => {
  const user = await createUser(stack, FAVOURITES);
  const { eventKey, alertTime } = await addFavouriteMatch(stack);
  await openSettings(page, user);
  await expect(page.getByRole('radio', { name: '15 min before' })).toBeChecked();

  const offsetMs = moveServerClock(stack, alertTime);

  await expect(getBanners(page)).toHaveCount(1);
  // Passes the time at which the phone had scheduled the same alert; the first banner expires meanwhile.
  await page.clock.fastForward(6 * MINUTE_MS);
  expect(await getBanners(page).count()).toBe(0);
  await expect.poll(() => listPushes(stack, user, eventKey)).toHaveLength(1);
  expect(Date.parse(listPushes(stack, user, eventKey)[0].sentAt) + offsetMs).toBeGreaterThanOrEqual(
    alertTime,
  );
});

test('no push arrives with Match start switched off', async ({ page, stack }) => {
  const user = await createUser(stack, FAVOURITES);
  const referenceUser = await createReferenceUser(stack, FAVOURITES);
  const { eventKey, alertTime } = await addFavouriteMatch(stack);
  await openSettings(page, user);
  await Promise.all([
    waitForPutResponse(page, '/notification-prefs'),
    page.getByRole('switch', { name: 'Match start' }).click(),
  ]);

  moveServerClock(stack, alertTime);
  await expect.poll(() => listPushes(stack, referenceUser, eventKey)).toHaveLength(1);
  await page.clock.fastForward(6 * MINUTE_MS);

  expect(listPushes(stack, user, eventKey)).toEqual([]);
  expect(await getBanners(page).count()).toBe(0);
});
