import { expect } from '@playwright/test';
import { addMatch, addSplit } from '../../dev/feed/control/commands';
import { getButton, listLabels } from '../support/phone';
import { waitForIngest } from '../support/server';
import { test } from '../support/test';

const OPPONENTS = ['BUL', 'KRK', 'OWL', 'STG', 'VKG', 'BER', 'SPT'];

test.use({ needsOwnStack: true });

test('of two teams at 5–2, the one at +6 ranks above the one at +4', async ({ page, stack }) => {
  const addResults = (team, results) =>
    results.map((games, index) =>
      addMatch(stack.feed, { teams: [team, OPPONENTS[index]], games: [...games] }),
    );
  addSplit(stack.feed, { league: 'LEC', name: 'Showcase' });
  // Ember Foxes would come first by name.
  await waitForIngest(stack, [
    ...addResults('FOX', ['AA', 'ABA', 'ABA', 'ABA', 'ABA', 'BAB', 'BAB']),
    ...addResults('WLF', ['AA', 'AA', 'AA', 'ABA', 'ABA', 'BAB', 'BAB']),
  ]);

  await page.goto('/leagues');
  await getButton(page, /^LEC, /).click();

  await expect
    .poll(() => listLabels(getButton(page, /won 5, lost 2/)))
    .toEqual([
      expect.stringContaining('1st, Sample Wolves, won 5, lost 2, game difference +6'),
      expect.stringContaining('2nd, Ember Foxes, won 5, lost 2, game difference +4'),
    ]);
});
