import { expect } from '@playwright/test';
import { getTeamTarget, sendJson } from '../../dev/accounts';
import { runStatement } from '../../dev/database';
import { addMatch, changeMatch, deleteMatch } from '../../dev/feed/control/commands';
import { getButton, getText, signIn } from '../support/phone';
import { createUser, waitForIngest } from '../support/server';
import { test } from '../support/test';

test('a favourite added on another phone lights the star of an open screen', async ({ page, stack }) => {
  const user = await createUser(stack);
  const wolves = getTeamTarget('WLF');
  await signIn(page, user);
  await Promise.all([page.waitForResponse('**/events'), page.goto(`/teams/${wolves.targetId}`)]);
  await expect(getButton(page, 'Add Sample Wolves to favourites')).toBeVisible();

  await sendJson('PUT', `${stack.apiUrl}/favourites`, wolves, user.token);

  await expect(getButton(page, 'Remove Sample Wolves from favourites')).toBeVisible();
});

test('the open screen of a deleted match says that it is gone', async ({ page, stack }) => {
  const match = addMatch(stack.feed, { teams: ['WLF', 'RVN'], games: ['A'] });
  await waitForIngest(stack, [match]);
  await Promise.all([page.waitForResponse('**/events'), page.goto(`/matches/${match.id}`)]);
  await expect(getButton(page, 'Watch')).toBeVisible();

  deleteMatch(stack.feed, match.id);

  // Shorter than the screen's poll interval, so the event must have caused the request.
  await expect(getText(page, 'Nothing here')).toBeVisible({ timeout: 20_000 });
});

test('a stream that connects late brings the score that it missed', async ({ page, stack }) => {
  // The first import has just changed more matches than the server sends again.
  await runStatement(stack.databaseUrl, 'delete from match_announcements');
  const match = addMatch(stack.feed, { teams: ['WLF', 'RVN'], games: ['A'] });
  await waitForIngest(stack, [match]);
  await page.route('**/events*', route => route.abort());
  await page.goto(`/matches/${match.id}`);
  await expect(page.getByRole('region', { name: /1 to 0$/ })).toBeVisible();
  // Without its requests, the screen can learn the score only from the stream.
  await page.route(`${stack.apiUrl}/matches/*`, route => route.abort());
  changeMatch(stack.feed, match.id, { action: 'advance', winner: 'B' });
  await waitForIngest(stack, [match]);

  await page.unroute('**/events*');

  await expect(page.getByRole('region', { name: /1 to 1$/ })).toBeVisible({ timeout: 40_000 });
});
