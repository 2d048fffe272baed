import { fireEvent, screen } from '@testing-library/react-native';

import { buildUser } from '@testing/accountBuilders';
import { buildTeamDetail } from '@testing/builders';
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

async function requestLinkByStar(redemption, routes = {}) {
  const app = await renderApp('teams/wolves', {
    routes: { 'GET /teams/wolves': buildTeamDetail(), [REDEEM_ROUTE]: redemption, ...routes },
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

it("completes a guest's star after the app was killed", async () => {
  const first = await requestLinkByStar(buildRedemption());

  const app = await renderApp(LINK_PATH, await first.kill());
  await pressControl('Continue');

  expect(app.api.account.favourites).toMatchObject([{ targetId: 'wolves' }]);
});

it('completes the star after "Check your email" was closed', async () => {
  const first = await requestLinkByStar(buildRedemption());
  fireEvent(screen.getByText('Check your email'), 'accessibilityEscape');

  const app = await renderApp(LINK_PATH, await first.kill());
  await pressControl('Continue');

  expect(app.api.account.favourites).toMatchObject([{ targetId: 'wolves' }]);
});

describe('a star that waits for one address', () => {
  const otherRedemption = buildRedemption({
    user: buildUser({ userId: 'other', email: 'other@example.com' }),
  });

  it('is not set by the link of another', async () => {
    const first = await requestLinkByStar(otherRedemption);

    const app = await renderApp(LINK_PATH, await first.kill());
    await pressControl('Continue');

    expect(app.api.account.favourites).toEqual([]);
  });

  it('does not pass to an address that asks for a link after a restart', async () => {
    const first = await requestLinkByStar(otherRedemption);
    const second = await renderApp('account', await first.kill());
    await fillField('Email', 'other@example.com');
    await pressControl('Email me a sign-in link');

    const app = await renderApp(LINK_PATH, await second.kill());
    await pressControl('Continue');

    expect(app.api.account.favourites).toEqual([]);
  });
});

it('redeems with the secret of a first request whose response was lost', async () => {
  const first = await requestLinkByStar(buildRedemption(), { 'POST /auth/magic': buildFailure() });
  first.api.resetRoute('POST /auth/magic');
  await pressControl('Email me a sign-in link');

  const app = await renderApp(LINK_PATH, await first.kill());
  await pressControl('Continue');

  const { requestSecret } = app.api.getRequests('POST /auth/magic')[0].body;
  expect(app.api.getRequests(REDEEM_ROUTE)[0].body).toEqual({ token: 'link-token', requestSecret });
});

it('asks for the new password at once after a reset link', async () => {
  await openLink(buildRedemption({ isPasswordReset: true }));

  expect(await screen.findByLabelText('New password')).toBeOnTheScreen();
});

it('tells a guest to sign in before confirming an address', async () => {
  await openLink(buildFailure(403, 'link_needs_session'));

  expect(await screen.findByText('Sign in to confirm your email')).toBeOnTheScreen();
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

describe('on a signed-in phone', () => {
  function openLinkSignedIn(confirmation) {
    const routes = { 'POST /account/confirmation': () => confirmation, [REDEEM_ROUTE]: buildRedemption() };
    return renderApp(LINK_PATH, { user: buildUser(), routes });
  }

  it.each([
    [undefined, 'Email confirmed'],
    [buildFailure(403, 'link_other_account'), 'This link is for another account'],
    [buildFailure(410, 'link_expired'), 'This link has expired'],
    [buildFailure(), "Couldn't check this link"],
    [buildFailure(401, 'invalid_session'), "You're signed in"],
  ])('answers the confirmation %j with "%s"', async (confirmation, title) => {
    await openLinkSignedIn(confirmation);

    expect(await screen.findByText(title)).toBeOnTheScreen();
  });

  it('does not redeem the token', async () => {
    const app = await openLinkSignedIn(undefined);

    await screen.findByText('Email confirmed');

    expect(app.api.getRequests(REDEEM_ROUTE)).toEqual([]);
  });

  it("leads to Account after another account's link", async () => {
    await openLinkSignedIn(buildFailure(403, 'link_other_account'));

    await pressControl('Open Account');

    expect(screen.getByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
  });
});
