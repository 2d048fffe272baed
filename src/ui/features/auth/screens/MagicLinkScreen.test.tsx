import { fireEvent, screen } from '@testing-library/react-native';

import { buildTeamDetail, buildUser } from '@testing/builders';
import { buildFailure, neverRespond } from '@testing/fakeResponses';
import { renderApp } from '@testing/renderApp';
import { fillField, pressControl } from '@testing/userActions';

const LINK_PATH = 'auth/magic?token=link-token';
const REDEEM_ROUTE = 'POST /auth/magic/redeem';

const clearedPassword = { wasPasswordCleared: true, user: buildUser({ hasPassword: false }) };

function buildRedemption(overrides = {}) {
  return {
    token: 'session-token',
    user: buildUser(),
    isNewAccount: false,
    isPasswordReset: false,
    wasPasswordCleared: false,
    ...overrides,
  };
}

function openLink(responder, options = {}) {
  return renderApp(LINK_PATH, { routes: { [REDEEM_ROUTE]: responder }, ...options });
}

async function requestLinkByStar(redemption) {
  const app = await renderApp('teams/wolves', {
    routes: { 'GET /teams/wolves': buildTeamDetail(), [REDEEM_ROUTE]: redemption },
  });
  await pressControl('Add Sample Wolves to favourites');
  await fillField('Email', 'fan@example.com');
  await pressControl('Email me a sign-in link');
  return app;
}

it('shows progress while redeeming', async () => {
  await openLink(neverRespond);

  expect(await screen.findByRole('progressbar', { name: 'Signing you in…' })).toBeOnTheScreen();
});

it("completes a guest's star with the stored secret after the app was killed", async () => {
  const first = await requestLinkByStar(buildRedemption());

  const app = await renderApp(LINK_PATH, await first.kill());
  await pressControl('Continue');

  expect(app.api.getRequests(REDEEM_ROUTE)).toMatchObject([
    { body: { token: 'link-token', requestSecret: 'request-secret' } },
  ]);
  expect(app.api.account.favourites).toMatchObject([{ targetId: 'wolves' }]);
});

it('drops the star when the sheet was dismissed', async () => {
  const first = await requestLinkByStar(buildRedemption());
  fireEvent(screen.getByText('Check your email'), 'accessibilityEscape');

  const app = await renderApp(LINK_PATH, await first.kill());
  await pressControl('Continue');

  expect(app.api.account.favourites).toEqual([]);
});

it('opens the team picker for a new account', async () => {
  await openLink(buildRedemption({ isNewAccount: true }));

  expect(await screen.findByText('Who do you follow?')).toBeOnTheScreen();
});

it('explains a cleared password', async () => {
  await openLink(buildRedemption(clearedPassword));

  expect(await screen.findByText(/we removed the old password/)).toBeOnTheScreen();
});

it('replaces a cleared password', async () => {
  const app = await openLink(buildRedemption(clearedPassword));

  await fillField('New password', 'a-new-password');
  await pressControl('Save password');

  expect(app.api.getRequests('PUT /account/password')).toMatchObject([
    { token: 'session-token', body: { password: 'a-new-password' } },
  ]);
});

it('replaces a forgotten password without asking for it', async () => {
  const app = await openLink(buildRedemption());

  await pressControl('Set a new password');
  await fillField('New password', 'a-new-password');
  await pressControl('Save password');

  expect(app.api.getRequests('PUT /account/password')[0].body).toEqual({ password: 'a-new-password' });
});

it('sends a new link when this one has expired', async () => {
  const first = await requestLinkByStar(buildFailure(410, 'link_expired'));
  const app = await renderApp(LINK_PATH, await first.kill());

  await pressControl('Send a new link');

  expect(screen.getByText('Check your email')).toBeOnTheScreen();
  expect(app.api.getRequests('POST /auth/magic')).toHaveLength(2);
});

it('explains a link that another device requested', async () => {
  await openLink(buildFailure(403, 'link_other_device'));

  expect(await screen.findByText('Use the phone that asked for this link')).toBeOnTheScreen();
});

it('offers to sign in after a link that another device requested', async () => {
  await openLink(buildFailure(403, 'link_other_device'));

  await pressControl('Sign in');

  expect(screen.getByLabelText('Email')).toBeOnTheScreen();
});

it('retries a link that was opened offline', async () => {
  const app = await openLink(buildRedemption(), { isOnline: false });
  expect(await screen.findByText("You're offline. Connect and try again.")).toBeOnTheScreen();
  await app.setOnline(true);

  await pressControl('Retry');

  expect(screen.getByText("You're signed in")).toBeOnTheScreen();
});

it('does not redeem the token for a signed-in user', async () => {
  const app = await openLink(buildRedemption(), { user: buildUser() });

  expect(await screen.findByText("You're signed in")).toBeOnTheScreen();
  expect(app.api.getRequests(REDEEM_ROUTE)).toEqual([]);
});
