import { expect } from '@playwright/test';
import { addMatch, changeMatch } from '../../dev/feed/control/commands';
import { getButton } from '../support/phone';
import { waitForIngest } from '../support/server';
import { test } from '../support/test';

test('a best-of-3 at 1–1 reads 2–1 and completed within 30 s of game 3', async ({ page, stack }) => {
  const match = addMatch(stack.feed, { teams: ['WLF', 'RVN'], games: ['A', 'B'] });
  await waitForIngest(stack, [match]);
  await page.goto(`/matches/${match.id}`);
  const summary = page.getByRole('region', { name: /^Sample Wolves vs Lisbon Ravens/ });
  await expect(summary).toHaveAccessibleName(/Live, 1 to 1$/);

  changeMatch(stack.feed, match.id, { action: 'advance', winner: 'A' });

  await expect(summary).toHaveText(/2\s*–\s*1\s*Completed/i, { timeout: 30_000 });
  await expect(page.getByRole('link', { name: 'Game 3, won by Sample Wolves' })).toBeVisible();
  await expect(getButton(page, 'Watch')).toBeHidden();
});
