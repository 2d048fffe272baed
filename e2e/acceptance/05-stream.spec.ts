import { expect } from '@playwright/test';
import { addMatch } from '../../dev/feed/control/commands';
import { getButton, getText } from '../support/phone';
import { waitForIngest } from '../support/server';
import { test } from '../support/test';

test.beforeEach(async ({ page, stack }) => {
  const match = addMatch(stack.feed, { teams: ['FOX', 'BUL'], games: [], channel: 'sample_channel' });
  await waitForIngest(stack, [match]);
  await page.goto(`/matches/${match.id}`);
});

test("Watch loads the match's channel in the app", async ({ page }) => {
  await getButton(page, 'Watch').click();

  await expect(page.frameLocator('iframe').getByText('twitch.tv/sample_channel')).toBeVisible();
  await expect(page.getByLabel('Loading the stream')).toBeHidden();
  await expect(getText(page, "Couldn't play the stream")).toBeHidden();
});

test('an offline channel shows "Stream not live yet"', async ({ page, stack }) => {
  stack.feed.twitchMode = 'offline';

  await getButton(page, 'Watch').click();

  await expect(getText(page, 'Stream not live yet')).toBeVisible();
});

test('a broken embed offers Open in Twitch', async ({ page, stack }) => {
  stack.feed.twitchMode = 'broken';

  await getButton(page, 'Watch').click();

  await expect(getText(page, "Couldn't play the stream")).toBeVisible();
  await expect(getButton(page, 'Open in Twitch')).toBeVisible();
});
