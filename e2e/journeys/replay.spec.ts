import { expect } from '@playwright/test';
import { addMatch } from '../../dev/feed/control/commands';
import { MINUTE_MS } from '../../dev/feed/season/time';
import { getButton, hideSpoilers } from '../support/phone';
import { waitForReplays } from '../support/replays';
import { test } from '../support/test';

test.beforeEach(async ({ page, stack }) => {
  const startTime = new Date(Date.now() - 120 * MINUTE_MS).toISOString();
  const match = addMatch(stack.feed, {
    teams: ['FOX', 'BUL'],
    games: ['A', 'A'],
    channel: 'sample_channel',
    startTime,
  });
  await waitForReplays(stack, match);
  await hideSpoilers(page);
  await page.goto(`/matches/${match.id}/replay`);
  await getButton(page, 'Play game 1').click();
});

test("the app's controls move the player", async ({ page }) => {
  await getButton(page, 'Forward 5 minutes').click();

  await expect(page.frameLocator('iframe').getByText(/ at 00:25:00$/)).toBeVisible();
});

test("the app's controls pause the player", async ({ page }) => {
  await getButton(page, 'Pause').click();

  await expect(getButton(page, 'Resume')).toBeVisible();
});

test('skipping into the next game ends the replay', async ({ page }) => {
  await getButton(page, 'Forward 5 minutes').click({ clickCount: 8 });

  await expect(page.getByText('End of game 1')).toBeVisible();
});
