import { TEST_LOGIN } from '../../dev/accounts';
import { getButton } from '../support/phone';
import { createCredentials } from '../support/server';
import { createScene, type Scene, type SceneContext } from './scene';

async function submitEmail({ page, openPath, t }: SceneContext, buttonLabel: string): Promise<void> {
  await openPath('/account');
  await page.getByRole('textbox', { name: t('auth.email'), exact: true }).fill(createCredentials().email);
  await page.getByLabel(t('auth.password'), { exact: true }).fill(TEST_LOGIN.password);
  await getButton(page, buttonLabel).click();
}

export const ACCOUNT_SCENES: Scene[] = [
  createScene('favourites-guest', 'guest', '/favourites'),
  createScene('favourites-teams', 'fan', '/favourites'),
  createScene('favourites-leagues', 'fan', '/favourites', t => [`${t('favourites.tabs.league')}, `]),
  createScene('favourites-players', 'fan', '/favourites', t => [`${t('favourites.tabs.player')}, `]),
  createScene('favourites-empty', 'newFan', '/favourites'),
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
  createScene('account-fan', 'fan', '/account'),
  createScene('account-appearance', 'fan', '/account', t => [t('account.appearance')]),
  createScene('account-password', 'fan', '/account', t => [t('auth.setPassword.change')]),
  createScene('account-deletion', 'fan', '/account', t => [t('account.deletion.title')]),
  createScene('account-spoilers', 'spoilerFreeFan', '/account/spoilers'),
  createScene('account-privacy', 'guest', '/account/privacy'),
  createScene('account-about', 'guest', '/account/about'),
  createScene('onboarding', 'newFan', '/onboarding', () => ['Sample Wolves', 'Ember Foxes']),
  createScene('notifications', 'fan', '/account/notifications'),
  createScene('notifications-guest', 'guest', '/account/notifications'),
  {
    name: 'notifications-blocked',
    viewer: 'fan',
    async show({ page, openPath }) {
      await page.addInitScript(() => localStorage.setItem('preview:permission', 'denied'));
      await openPath('/account/notifications');
    },
  },
];
