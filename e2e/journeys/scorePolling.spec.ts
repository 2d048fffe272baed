import { expect } from '@playwright/test';
import { addMatch, changeMatch } from '../../dev/feed/control/commands';
import { waitForIngest } from '../support/server';
import { test } from '../support/test';

const POLL_INTERVAL_MS = 30_000;

// The generated season never pairs these teams, so no other live match has the same label.
const TEAMS = ['VKG', 'WSP'];
const TITLE = 'Fjord Vikings vs Kowloon Wasps';

const SCREENS = [
  { name: 'Home', getPath: () => '/' },
  { name: 'Match detail', getPath: id => `/matches/${id}` },
];

test.use({ needsOwnStack: true });

for (const { name, getPath } of SCREENS) {
  test(`${name} shows a new score at its next poll when the event stream is blocked`, async ({
    page,
    stack,
  }) => {
    const match = addMatch(stack.feed, { teams: TEAMS, bestOf: 5, games: ['A', 'A', 'B'] });
    const getScore = score => page.getByLabel(`${TITLE}, LEC, Live, ${score}`).filter({ visible: true });
    await waitForIngest(stack, [match]);
    await page.route('**/events*', route => route.abort());
    await page.clock.install();
    await page.goto(getPath(match.id));
    await expect(getScore('2 to 1')).toBeVisible();

    await waitForIngest(stack, [changeMatch(stack.feed, match.id, { action: 'advance', winner: 'B' })]);
    await page.clock.fastForward(POLL_INTERVAL_MS);

    await expect(getScore('2 to 2')).toBeVisible();
  });
}
