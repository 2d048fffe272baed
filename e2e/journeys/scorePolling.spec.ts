import { expect } from '@playwright/test';
import { addMatch, changeMatch } from '../../dev/feed/control/commands';
import { waitForIngest } from '../support/server';
import { test } from '../support/test';

const POLL_INTERVAL_MS = 30_000;

const SCREENS = [
  { name: 'Home', getPath: () => '/', teams: ['VKG', 'BER'], title: 'Fjord Vikings vs Berlin Bears' },
  {
    name: 'Match detail',
    getPath: id => `/matches/${id}`,
    teams: ['LYR', 'GRF'],
    title: 'Lyon Royale vs Kraków Griffins',
  },
];

test.use({ needsOwnStack: true });

for (const { name, getPath, teams, title } of SCREENS) {
  test(`${name} shows a new score at its next poll when the event stream is blocked`, async ({
    page,
    stack,
  }) => {
    const match = addMatch(stack.feed, { teams, bestOf: 5, games: ['A', 'A', 'B'] });
    const getScore = score => page.getByLabel(`${title}, LEC, Live, ${score}`).filter({ visible: true });
    await waitForIngest(stack, [match]);
    await page.route('**/events', route => route.abort());
    await page.clock.install();
    await page.goto(getPath(match.id));
    await expect(getScore('2 to 1')).toBeVisible();

    await waitForIngest(stack, [changeMatch(stack.feed, match.id, { action: 'advance', winner: 'B' })]);
    await page.clock.fastForward(POLL_INTERVAL_MS);

    await expect(getScore('2 to 2')).toBeVisible();
  });
}
