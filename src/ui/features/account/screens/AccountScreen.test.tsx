import { screen, waitFor } from '@testing-library/react-native';

import { buildFavourite, buildNotificationPrefs, buildUser } from '@testing/accountBuilders';
import { buildTeamDetail } from '@testing/builders';
import { buildFailure } from '@testing/fakeResponses';
import { createFakePushChannel } from '@testing/fakePushChannel';
import { renderApp } from '@testing/renderApp';
import { enterCredentials, fillField, pressControl } from '@testing/userActions';

const user = buildUser();

it('signs a guest in', async () => {
  await renderApp('account');

  await enterCredentials();
  await pressControl('Sign in');

  expect(screen.getByText('fan@example.com')).toBeOnTheScreen();
  expect(screen.getByText('Member since January 2026')).toBeOnTheScreen();
});

it('shows whether notifications are on', async () => {
  await renderApp('account', {
    user,
    account: { notificationPrefs: buildNotificationPrefs({ enabled: false }) },
  });

  expect(await screen.findByRole('button', { name: 'Notification settings, Off' })).toBeOnTheScreen();
});

describe('preferences', () => {
  it('changes the language at once', async () => {
    await renderApp('account');

    await pressControl('Language, System');
    await pressControl('Français', 'radio');

    expect(screen.getByRole('heading', { name: 'Compte' })).toBeOnTheScreen();
  });

  it("keeps a guest's appearance across launches", async () => {
    const first = await renderApp('account');
    await pressControl('Appearance, System');
    await pressControl('Light', 'radio');

    await renderApp('account', await first.kill());

    expect(await screen.findByRole('button', { name: 'Appearance, Light' })).toBeOnTheScreen();
  });

  it('offers the choice of leagues once spoilers are hidden', async () => {
    await renderApp('account');

    await pressControl('Hide spoilers', 'switch');

    expect(screen.getByRole('button', { name: 'Leagues to hide, All' })).toBeOnTheScreen();
  });
});

describe('changing the password', () => {
  async function changePassword(routes = {}) {
    const app = await renderApp('account', { user, routes });
    await pressControl('Change password');
    await fillField('Current password', 'old-password');
    await fillField('New password', 'new-password');
    await pressControl('Save password');
    return app;
  }

  it('sends the current and the new one', async () => {
    const app = await changePassword();

    expect(app.api.getRequests('PUT /account/password')[0].body).toEqual({
      currentPassword: 'old-password',
      password: 'new-password',
    });
  });

  it('confirms the change', async () => {
    await changePassword();

    expect(screen.getByText('Password saved')).toBeOnTheScreen();
  });

  it('says when the current one is wrong', async () => {
    await changePassword({ 'PUT /account/password': buildFailure(403, 'wrong_password') });

    expect(screen.getByText('This is not your current password.')).toBeOnTheScreen();
  });
});

describe('signing out', () => {
  async function launchWithUnsentStar() {
    const routes = { 'GET /teams/wolves': buildTeamDetail(), 'PUT /favourites': buildFailure() };
    const first = await renderApp('teams/wolves', { user, routes });
    await pressControl('Add Sample Wolves to favourites');
    return renderApp('account', await first.kill());
  }

  it('ends the session on the server', async () => {
    const app = await renderApp('account', { user });

    await pressControl('Sign out');

    expect(screen.getByLabelText('Email')).toBeOnTheScreen();
    expect(app.api.getRequests('POST /auth/logout')).toMatchObject([{ token: expect.any(String) }]);
  });

  it('ends it at the next launch when the phone was offline', async () => {
    const first = await renderApp('account', { user, isOnline: false });
    await pressControl('Sign out');

    const app = await renderApp('account', await first.kill());

    await waitFor(() => expect(app.api.getRequests('POST /auth/logout')).toHaveLength(1));
    expect(screen.getByLabelText('Email')).toBeOnTheScreen();
  });

  it('sends an unsent change first', async () => {
    const app = await launchWithUnsentStar();
    await screen.findByText('fan@example.com');
    app.api.resetRoute('PUT /favourites');

    await pressControl('Sign out');

    expect(app.api.account.favourites).toHaveLength(1);
    expect(screen.getByLabelText('Email')).toBeOnTheScreen();
  });

  it('asks before discarding a change that cannot be sent', async () => {
    const app = await launchWithUnsentStar();

    await pressControl('Sign out');

    expect(screen.getByText(/^1 change to your favourites or reminders/)).toBeOnTheScreen();
    expect(app.api.getRequests('POST /auth/logout')).toEqual([]);
  });

  it('discards it when confirmed', async () => {
    const app = await launchWithUnsentStar();
    await pressControl('Sign out');

    await pressControl('Sign out anyway');

    expect(JSON.stringify((await app.kill()).storage)).not.toContain(user.userId);
  });
});

describe('deleting the account', () => {
  async function confirmDeletion(text, options = {}) {
    const app = await renderApp('account', { user, account: { favourites: [buildFavourite()] }, ...options });
    await pressControl('Delete account');
    await fillField('Type DELETE to confirm', text);
    await pressControl('Delete account');
    return app;
  }

  it.each(['', 'DELET', 'delete'])('is not confirmed by "%s"', async text => {
    const app = await confirmDeletion(text);

    expect(app.api.getRequests('DELETE /account')).toEqual([]);
  });

  it('is confirmed by "DELETE"', async () => {
    await confirmDeletion('DELETE');

    expect(screen.getByText('Your account has been deleted')).toBeOnTheScreen();
  });

  it("removes the user's data from storage", async () => {
    const app = await confirmDeletion('DELETE');

    expect(JSON.stringify((await app.kill()).storage)).not.toMatch(
      new RegExp(`${user.userId}|${user.email}`),
    );
  });

  it.each([
    ['offline', { isOnline: false }, "You're offline. Deleting your account needs a connection."],
    [
      'after a 5xx',
      { routes: { 'DELETE /account': buildFailure() } },
      "We couldn't confirm the deletion. Try again.",
    ],
  ])('reports no deletion %s', async (_description, options, message) => {
    await confirmDeletion('DELETE', options);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.queryByText('Your account has been deleted')).toBeNull();
  });
});

it.each([
  ['granted', 'On'],
  ['denied', 'Blocked'],
  ['undetermined', 'Off'],
])('shows notifications whose permission is %s as %s', async (permission, expected) => {
  const services = { pushChannel: createFakePushChannel(permission) };

  await renderApp('account', { user: buildUser(), services });

  expect(await screen.findByRole('button', { name: `Notification settings, ${expected}` })).toBeOnTheScreen();
});
