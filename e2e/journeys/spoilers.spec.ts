import { expect } from '@playwright/test';
import { addMatch } from '../../dev/feed/control/commands';
import { getButton, getTab, getText, hideSpoilers } from '../support/phone';
import { waitForIngest } from '../support/server';
import { test } from '../support/test';

const TITLE = 'Ember Foxes vs Night Owls';

async function openFinishedMatch(page, stack) {
  const match = addMatch(stack.feed, { teams: ['FOX', 'OWL'], games: ['B', 'A', 'B'] });
  await waitForIngest(stack, [match]);
  await page.goto(`/matches/${match.id}`);
}

test.beforeEach(({ page }) => hideSpoilers(page));

test('a finished match hides its score and its games', async ({ page, stack }) => {
  await openFinishedMatch(page, stack);

  await expect(page.getByRole('region', { name: `${TITLE}, LEC, Completed, score hidden` })).toBeVisible();
  await expect(page.getByLabel(/won by|\d to \d/)).toHaveCount(0);
});

test('a revealed match stays revealed after a restart', async ({ page, stack }) => {
  await openFinishedMatch(page, stack);
  const summary = page.getByRole('region', { name: `${TITLE}, LEC, Completed, 1 to 2` });

  await getButton(page, `Show ${TITLE}`).first().click();
  await expect(summary).toBeVisible();
  await page.reload();

  await expect(summary).toBeVisible();
});

test('a table is hidden until it is revealed', async ({ page }) => {
  await page.goto('/leagues/lck');
  await expect(getText(page, 'Standings hidden')).toBeVisible();
  await expect(getButton(page, /won \d+, lost \d+/)).toHaveCount(0);

  await getButton(page, 'Show standings').click();

  await expect(getButton(page, /Seoul Tigers, won \d+, lost \d+/)).toBeVisible();
});

test('a finished bracket does not tell who reached the final', async ({ page }) => {
  await page.goto('/leagues/lck');
  await getButton(page, /^Split: /).click();
  await page.getByRole('radio').last().click();

  await getTab(page, 'Playoffs').click();

  await expect(getButton(page, /^Grand final, Hidden vs Hidden, LCK, Completed, score hidden/)).toBeVisible();
});

test('result and highlight headlines are hidden', async ({ page }) => {
  await page.goto('/news');

  await page.getByRole('radio', { name: 'Highlights' }).click();

  await expect(getText(page, 'Headline hidden to avoid spoilers').first()).toBeVisible();
  await expect(page.getByText('The Baron steal')).toHaveCount(0);
});

test('a tap on the centre of a live card opens the match and reveals nothing', async ({ page, stack }) => {
  const match = addMatch(stack.feed, { teams: ['FOX', 'OWL'], games: ['B'] });
  await waitForIngest(stack, [match]);
  await page.goto('/');
  const card = getButton(page, `${TITLE}, LEC, Live, score hidden`).first();
  await card.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await card.boundingBox();

  await page.mouse.click(x + width / 2, y + height / 2);

  await expect(page.getByRole('region', { name: `${TITLE}, LEC, Live, score hidden` })).toBeVisible();
});
