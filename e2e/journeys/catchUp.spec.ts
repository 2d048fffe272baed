import { expect } from '@playwright/test';
import { addMatch } from '../../dev/feed/control/commands';
import { MINUTE_MS } from '../../dev/feed/season/time';
import { getButton, getText, hideSpoilers } from '../support/phone';
import { waitForReplays } from '../support/replays';
import { test } from '../support/test';

const TITLE = 'Night Owls vs Toro Madrid';
const SERIES_RESULT_PATTERN = new RegExp(`^${TITLE}, .*\\d to \\d`);

// The series would otherwise share "While you were away" with those that other tests add.
test.use({ needsOwnStack: true });

async function watchGame(page, { number, startTime, winner }) {
  await expect(page.frameLocator('iframe').getByText(new RegExp(` at ${startTime}$`))).toBeVisible();
  await expect(getButton(page, 'Pause')).toBeVisible();
  await expect(page.getByLabel(/won by/)).toHaveCount(number - 1);
  await expect(page.getByLabel(SERIES_RESULT_PATTERN)).toHaveCount(0);
  await expect(getButton(page, 'Next game')).toBeVisible();
  await expect(getButton(page, 'Game 5')).toBeVisible();

  await getButton(page, `Show winner of game ${number}`).click();

  await expect(getButton(page, `Game ${number}, won by ${winner}, watched`)).toBeVisible();
}

test('a best of five is watched game by game, and its winner is known only at the last reveal', async ({
  page,
  stack,
}) => {
  await hideSpoilers(page);
  await page.goto('about:blank');
  const match = addMatch(stack.feed, {
    teams: ['OWL', 'BUL'],
    bestOf: 5,
    games: ['B', 'A', 'B', 'B'],
    channel: 'sample_channel',
    startTime: new Date(Date.now() - 160 * MINUTE_MS).toISOString(),
  });
  await waitForReplays(stack, match);

  await page.goto('/');
  await getButton(page, `Play ${TITLE}`).click();
  await getButton(page, 'Play game 1').click();
  await watchGame(page, { number: 1, startTime: '00:20:00', winner: 'Toro Madrid' });
  await getButton(page, 'Next game').click();
  await watchGame(page, { number: 2, startTime: '00:58:00', winner: 'Night Owls' });
  await page.reload();
  await getButton(page, 'Play game 3').click();
  await watchGame(page, { number: 3, startTime: '01:36:00', winner: 'Toro Madrid' });
  await getButton(page, 'Next game').click();
  await watchGame(page, { number: 4, startTime: '02:14:00', winner: 'Toro Madrid' });

  await expect(getButton(page, `${TITLE}, LEC, Completed, 1 to 3`)).toBeVisible();
  await expect(getText(page, 'Not played')).toBeVisible();
});
