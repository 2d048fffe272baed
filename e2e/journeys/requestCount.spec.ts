import { expect } from '@playwright/test';
import { addMatch } from '../../dev/feed/control/commands';
import { getMiddayTimeZone } from '../support/browser';
import { getText, waitForContent } from '../support/phone';
import { waitForIngest } from '../support/server';
import { ingestStatistics } from '../support/statistics';
import { test } from '../support/test';
import { CONTENT_SCREENS } from './contentScreens';

// At local midnight, Calendar requests the new day.
test.use({ timezoneId: getMiddayTimeZone() });

/** Opens a screen from its parent, and returns the paths of the API requests that follow, images aside. */
async function listApiPaths(page, stack, { parentPath, getLink, getContent }) {
  await Promise.all([page.waitForResponse('**/events'), page.goto(parentPath)]);
  await waitForContent(page);
  const urls = [];
  page.on('request', request => urls.push(new URL(request.url())));

  await getLink(page).click();
  await expect(getContent(page)).toBeVisible();
  await waitForContent(page);

  return urls
    .filter(url => url.origin === stack.apiUrl && !url.pathname.startsWith('/media/'))
    .map(url => url.pathname);
}

for (const screen of CONTENT_SCREENS) {
  test(`${screen.name} opens with one API request, images aside`, async ({ page, stack }) => {
    expect(await listApiPaths(page, stack, screen)).toEqual([expect.stringMatching(screen.apiPathPattern)]);
  });
}

test.describe('with statistics', () => {
  test.use({ needsOwnStack: true });

  test('Game detail and Player profile open with one API request each', async ({ page, stack }) => {
    test.slow();
    const startTime = new Date(Date.now() - 5 * 3_600_000).toISOString();
    const match = addMatch(stack.feed, { teams: ['WLF', 'RVN'], games: ['A', 'A'], startTime });
    await waitForIngest(stack, [match]);
    await ingestStatistics(stack, match.id);

    const gamePaths = await listApiPaths(page, stack, {
      parentPath: `/matches/${match.id}`,
      getLink: () => page.getByRole('link', { name: /^Game 1, / }),
      getContent: () => getText(page, 'Towers'),
    });
    const playerPaths = await listApiPaths(page, stack, {
      parentPath: `/matches/${match.id}/games/1`,
      getLink: () => page.getByRole('link', { name: /^Kestrel, / }),
      getContent: () => getText(page, 'Recent games'),
    });

    expect([gamePaths, playerPaths]).toEqual([[`/matches/${match.id}/games`], ['/players/1013']]);
  });
});
