import { getLinkToken, TEST_LOGIN, waitForMailLink } from '../../dev/accounts';
import { getButton } from '../support/phone';
import { createCredentials, createUser } from '../support/server';
import { createScene, type Scene, type SceneContext } from './scene';

async function submitEmail({ page, openPath, t }: SceneContext, buttonLabel: string): Promise<void> {
  await openPath('/account');
  await page.getByRole('textbox', { name: t('auth.email'), exact: true }).fill(createCredentials().email);
  await page.getByLabel(t('auth.password'), { exact: true }).fill(TEST_LOGIN.password);
  await getButton(page, buttonLabel).click();
}

async function openAnotherUsersLink({ stack, openPath }: SceneContext): Promise<void> {
  const { email } = await createUser(stack);
  await openPath(`/auth/magic?token=${getLinkToken(await waitForMailLink(stack.feed, email))}`);
}

export const ACCOUNT_SCENES: Scene[] = [
  createScene('favourites-guest', 'guest', '/favourites'),
  createScene('favourites-teams', 'user', '/favourites'),
  createScene('favourites-leagues', 'user', '/favourites', t => [`${t('favourites.tabs.league')}, `]),
  createScene('favourites-players', 'user', '/favourites', t => [`${t('favourites.tabs.player')}, `]),
  createScene('favourites-add-players', 'user', '/search?list=players'),
  createScene('favourites-empty', 'newUser', '/favourites'),
  createScene('sign-in-sheet', 'guest', '/leagues', t => [t('favourites.star.add', { name: 'LEC' })]),
  createScene('account-guest', 'guest', '/account'),
  createScene('account-sign-up', 'guest', '/account', t => [t('auth.createAccount')]),
  {
    name: 'account-wrong-password',
    async show(context) {
      await submitEmail(context, context.t('auth.signIn'));
      await context.waitForText(context.t('auth.errors.invalid_credentials'));
    },
  },
  {
    name: 'account-check-email',
    async show(context) {
      await submitEmail(context, context.t('auth.sendLink.sign-in'));
      await context.waitForText(context.t('auth.checkEmail.title'));
    },
  },
  createScene('account-unusable-link', 'guest', '/auth/magic?token=unknown'),
  { name: 'account-link-needs-sign-in', show: openAnotherUsersLink },
  { name: 'account-link-other-account', viewer: 'user', show: openAnotherUsersLink },
  createScene('account-link-expired', 'user', '/auth/magic?token=unknown'),
  createScene('account-unconfirmed', 'newUser', '/account'),
  createScene('account-user', 'user', '/account'),
  createScene('account-appearance', 'user', '/account', t => [t('account.appearance')]),
  createScene('account-password', 'user', '/account', t => [t('auth.setPassword.change')]),
  createScene('account-deletion', 'user', '/account', t => [t('account.deletion.title')]),
  createScene('account-spoilers', 'spoilerFreeUser', '/account/spoilers'),
  createScene('account-privacy', 'guest', '/account/privacy'),
  createScene('account-about', 'guest', '/account/about'),
  createScene('onboarding', 'newUser', '/onboarding', () => ['Sample Wolves', 'Ember Foxes']),
  createScene('notifications', 'user', '/account/notifications'),
  {
    name: 'notifications-quiet-hours',
    viewer: 'user',
    async show({ page, openPath, waitForText, t }) {
      await openPath('/account/notifications');
      await page.getByRole('button', { name: /\b0?8:00/ }).click();
      await waitForText(t('notifications.quietHours.scope'));
    },
  },
  createScene('notifications-alert-level', 'user', '/account/notifications', () => ['LEC']),
  createScene('notifications-guest', 'guest', '/account/notifications'),
  {
    name: 'notifications-blocked',
    viewer: 'user',
    async show({ page, openPath }) {
      await page.addInitScript(() => localStorage.setItem('preview:permission', 'denied'));
      await openPath('/account/notifications');
    },
  },
];
