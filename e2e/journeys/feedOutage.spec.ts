import { expect } from '@playwright/test';
import { addMatch } from '../../dev/feed/control/commands';
import { MINUTE_MS } from '../../dev/feed/season/time';
import { getText } from '../support/phone';
import { waitForIngest } from '../support/server';
import { test } from '../support/test';

test.use({ needsOwnStack: true });

async function getLiveJobStatus({ apiUrl }) {
  const health = await (await fetch(`${apiUrl}/health`)).json();
  return health.jobs.live.status;
}

test('a live match says that scores may be late while the feed fails', async ({ page, stack }) => {
  const match = addMatch(stack.feed, { teams: ['FOX', 'BUL'], games: ['A'] });
  await waitForIngest(stack, [match]);
  await page.goto(`/matches/${match.id}`);
  const notice = getText(page, /^Scores may be late/);

  stack.feed.fault = 'server-error';
  await expect.poll(() => getLiveJobStatus(stack)).toBe('failing');
  stack.setClockOffset(2 * MINUTE_MS);
  await expect(notice).toBeVisible();

  stack.feed.fault = 'none';
  await expect(notice).toBeHidden();
});
