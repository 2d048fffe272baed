import { expect } from '@playwright/test';
import { getTeamTarget } from '../../dev/accounts';
import { TEAMS } from '../../dev/feed/season/teams';
import { getButton, getTab, getText, signIn } from '../support/phone';
import { createUser, listFavouriteIds } from '../support/server';
import { test } from '../support/test';

test('the 51st team is refused with a toast, and the count stays 50', async ({ page, stack }) => {
  const otherTeams = TEAMS.filter(team => team.code !== 'WLF').slice(0, 50);
  const user = await createUser(
    stack,
    otherTeams.map(team => getTeamTarget(team.code)),
  );
  await signIn(page, user);
  await page.goto(`/teams/${getTeamTarget('WLF').targetId}`);

  await getButton(page, 'Add Sample Wolves to favourites').click();

  await expect(getText(page, "Couldn't add Sample Wolves: you can follow up to 50 teams")).toBeVisible();
  await expect(getButton(page, 'Add Sample Wolves to favourites')).toBeVisible();
  await page.goto('/favourites');
  await expect(getTab(page, 'Teams, 50')).toBeVisible();
  expect(await listFavouriteIds(stack, user)).toHaveLength(50);
});
