import { expect } from '@playwright/test';
import { getTeamTarget } from '../../dev/accounts';
import { publishArticle } from '../../dev/feed/control/commands';
import { getButton, getText, signIn, submitCredentials } from '../support/phone';
import { createUser, createReferenceUser, listPushes } from '../support/server';
import { test } from '../support/test';

const FAVOURITES = [getTeamTarget('KRK')];

async function deleteAccount(page, stack) {
  const user = await createUser(stack, FAVOURITES);
  await signIn(page, user);
  await getButton(page, 'Delete account').click();
  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('DELETE');
  await getButton(page, 'Delete account').last().click();
  await expect(getText(page, 'Your account has been deleted')).toBeVisible();
  return user;
}

test('a deleted account is signed out and cannot sign in again', async ({ page, stack }) => {
  const user = await deleteAccount(page, stack);

  await submitCredentials(page, 'Sign in', user);

  await expect(getText(page, 'No account matches this email and password.')).toBeVisible();
});

test('a deleted account gets no push', async ({ page, stack }) => {
  const referenceUser = await createReferenceUser(stack, FAVOURITES);
  const user = await deleteAccount(page, stack);

  publishArticle(stack.feed, { title: 'A highlight for Baltic Kraken', category: 'highlight', team: 'KRK' });

  await expect.poll(() => listPushes(stack, referenceUser, 'news:')).toHaveLength(1);
  expect(listPushes(stack, user, 'news:')).toEqual([]);
});
