import { fireEvent, screen } from '@testing-library/react-native';

import { buildUser } from '@testing/accountBuilders';
import { buildTeamDetail } from '@testing/builders';
import { buildAccount } from '@testing/fakeAccount';
import { buildFailure, neverRespond, respondAfter } from '@testing/fakeResponses';
import { advanceTime } from '@testing/launchElement';
import { renderApp } from '@testing/renderApp';
import { fillField, pressControl } from '@testing/userActions';

const user = buildUser();
const SLOW_RESPONSE_MS = 5_000;
const REQUEST_TIMEOUT_MS = 10_000;

/** Closes the sheet that holds the field, as a swipe down does. */
async function closeSheet(fieldLabel) {
  fireEvent(screen.getByLabelText(fieldLabel), 'close');
  await advanceTime(500);
}

describe('an unconfirmed address', () => {
  const routes = { 'GET /account': buildAccount({ isEmailVerified: false }) };

  it('is pointed out', async () => {
    await renderApp('account', { user, routes });

    expect(await screen.findByText('Confirm your email')).toBeOnTheScreen();
  });

  it('gets a new link on request', async () => {
    const app = await renderApp('account', { user, routes });

    await pressControl('Email me a link');

    expect(app.api.getRequests('POST /account/confirmation-link')).toMatchObject([
      { body: { language: 'en' } },
    ]);
  });
});

describe('the password form', () => {
  const userWithoutPassword = buildUser({ hasPassword: false });

  it('asks for the password that another phone has set', async () => {
    await renderApp('account', { user: userWithoutPassword });

    await pressControl('Change password');

    expect(screen.getByLabelText('Current password')).toBeOnTheScreen();
  });

  it('asks for it when only the refusal reveals it', async () => {
    await renderApp('account', {
      user: userWithoutPassword,
      routes: { 'GET /account': neverRespond, 'PUT /account/password': buildFailure(403, 'wrong_password') },
    });
    await pressControl('Set a password');
    await fillField('New password', 'a-new-password');

    await pressControl('Save password');

    expect(screen.getByText('Enter your current password to set a new one.')).toBeOnTheScreen();
  });

  it('does not ask for a forgotten one after a sign-in by link', async () => {
    await renderApp('account', {
      user,
      routes: { 'GET /account': buildAccount({ needsCurrentPassword: false }) },
    });
    await advanceTime(0);

    await pressControl('Change password');

    expect(screen.queryByLabelText('Current password')).toBeNull();
  });

  it.each([
    [undefined, 'Password saved'],
    [buildFailure(), "Couldn't save your password. Try again."],
  ])('reports the response %j after its sheet has closed', async (response, message) => {
    await renderApp('account', {
      user,
      routes: { 'PUT /account/password': respondAfter(SLOW_RESPONSE_MS, response) },
    });
    await pressControl('Change password');
    await fillField('Current password', 'old-password');
    await fillField('New password', 'new-password');
    await pressControl('Save password');

    await closeSheet('New password');
    await advanceTime(SLOW_RESPONSE_MS);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});

describe('leaving the screen while a sign-out sends a change', () => {
  async function signOutAndLeave(responder) {
    const routes = { 'GET /teams/wolves': buildTeamDetail(), 'PUT /favourites': buildFailure() };
    const first = await renderApp('teams/wolves', { user, routes });
    await pressControl('Add Sample Wolves to favourites');
    const device = await first.kill();
    device.api.setRoute('PUT /favourites', responder);
    const app = await renderApp('account', device);
    await pressControl('Sign out');
    await pressControl('Back');
    return app;
  }

  it('still signs out', async () => {
    const app = await signOutAndLeave(respondAfter(SLOW_RESPONSE_MS, { favourite: null }));

    await advanceTime(SLOW_RESPONSE_MS);

    expect(app.api.getRequests('POST /auth/logout')).toHaveLength(1);
  });

  it('still asks about a change that cannot be sent', async () => {
    await signOutAndLeave(neverRespond);

    await advanceTime(REQUEST_TIMEOUT_MS);

    expect(await screen.findByRole('button', { name: 'Sign out anyway' })).toBeOnTheScreen();
  });
});

describe('a deletion', () => {
  async function confirmDeletion(routes) {
    await renderApp('account', { user, routes });
    await pressControl('Delete account');
    await fillField('Type DELETE to confirm', 'DELETE');
    await pressControl('Delete account');
  }

  it('reports a failure after its sheet has closed', async () => {
    await confirmDeletion({ 'DELETE /account': respondAfter(SLOW_RESPONSE_MS, buildFailure()) });

    await closeSheet('Type DELETE to confirm');
    await advanceTime(SLOW_RESPONSE_MS);

    expect(screen.getByText("We couldn't confirm the deletion. Try again.")).toBeOnTheScreen();
  });

  it('is reported when its response is lost', async () => {
    await confirmDeletion({
      'DELETE /account': neverRespond,
      'GET /auth/account-status': { isDeleted: true },
    });

    await advanceTime(REQUEST_TIMEOUT_MS);

    expect(screen.getByText('Your account has been deleted')).toBeOnTheScreen();
  });
});

it('names the operator on the Privacy screen', async () => {
  const about = {
    feedAttribution: null,
    operatorName: 'Sample Operator',
    operatorEmail: 'privacy@example.com',
  };

  await renderApp('account/privacy', { routes: { 'GET /about': about } });

  expect(await screen.findByText(/Sample Operator\s+privacy@example.com/)).toBeOnTheScreen();
});
