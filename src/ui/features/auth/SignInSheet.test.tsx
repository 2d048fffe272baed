import { fireEvent, screen } from '@testing-library/react-native';

import { buildFavourite } from '@testing/accountBuilders';
import { buildHome, buildMatch, buildTeamDetail } from '@testing/builders';
import { buildFailure, neverRespond } from '@testing/fakeResponses';
import { advanceTime } from '@testing/launchElement';
import { renderApp } from '@testing/renderApp';
import { enterCredentials, fillField, pressControl } from '@testing/userActions';

async function openByStar({ routes, ...options } = {}) {
  const app = await renderApp('teams/wolves', {
    routes: { 'GET /teams/wolves': buildTeamDetail(), ...routes },
    ...options,
  });
  await pressControl('Add Sample Wolves to favourites');
  return app;
}

async function signIn(email?, password?) {
  await enterCredentials(email, password);
  await pressControl('Sign in');
}

async function signUp(email?, password?) {
  await pressControl('Create account', 'radio');
  await enterCredentials(email, password);
  await pressControl('Create account');
}

describe("a guest's action", () => {
  it('is named in the sheet', async () => {
    await openByStar();

    expect(screen.getByRole('heading', { name: 'Follow Sample Wolves' })).toBeOnTheScreen();
  });

  it('completes after sign-up, without the team picker', async () => {
    const app = await openByStar();

    await signUp();

    expect(app.api.account.favourites).toMatchObject([{ targetId: 'wolves' }]);
    expect(screen.queryByText('Who do you follow?')).toBeNull();
  });

  it('keeps a favourite that the account already has', async () => {
    const app = await openByStar({ account: { favourites: [buildFavourite()] } });

    await signIn();

    expect(app.api.getRequests('PUT /favourites')).toHaveLength(1);
    expect(app.api.account.favourites).toHaveLength(1);
  });

  it('completes for a bell', async () => {
    const app = await renderApp('', { routes: { 'GET /home': buildHome({ nextMatches: [buildMatch()] }) } });
    await pressControl(/^Remind me/);

    await signIn();

    expect(app.api.account.reminderMatchIds).toEqual(['match-1']);
  });
});

it('opens the team picker after a sign-up that no star began', async () => {
  await renderApp('favourites');
  await pressControl('Sign in');

  await signUp();

  expect(screen.getByText('Who do you follow?')).toBeOnTheScreen();
});

it('trims the email and leaves the password as typed', async () => {
  const app = await openByStar();

  await signIn(' Fan@Example.com ', ' pass word ');

  expect(app.api.getRequests('POST /auth/login')[0].body).toEqual({
    email: 'Fan@Example.com',
    password: ' pass word ',
  });
});

describe('reopening a dismissed sheet', () => {
  async function reopenSheet() {
    await openByStar();
    await enterCredentials();
    // The sheet reports the end of a swipe down with this event.
    fireEvent(screen.getByLabelText('Email'), 'close');
    await advanceTime(500);
    await pressControl('Add Sample Wolves to favourites');
  }

  it('restores the typed email', async () => {
    await reopenSheet();

    expect(screen.getByLabelText('Email')).toHaveDisplayValue('fan@example.com');
  });

  it('clears the typed password', async () => {
    await reopenSheet();

    expect(screen.getByLabelText('Password')).toHaveDisplayValue('');
  });
});

it('shows a spinner while signing in', async () => {
  await openByStar({ routes: { 'POST /auth/login': neverRespond } });

  await signIn();

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeBusy();
});

it.each([
  ['fan.example.com', 'sample-wolves', 'Enter an email address, like name@example.com.'],
  ['fan@example.com', 'short', 'Use 8 to 128 characters.'],
])('refuses a sign-up with %s and %s without a request', async (email, password, message) => {
  const app = await openByStar();

  await signUp(email, password);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(app.api.getRequests('POST /auth/signup')).toEqual([]);
});

it.each([
  [buildFailure(401, 'invalid_credentials'), 'No account matches this email and password.'],
  [buildFailure(429, 'too_many_attempts'), 'Too many attempts. Try again in a few minutes.'],
  [buildFailure(400, 'invalid_request'), "This email address isn't valid. Check it for spaces or typos."],
  [buildFailure(503), "Couldn't reach Laneside. Try again."],
])('shows a message for the failure %j and keeps the typed text', async (failure, message) => {
  await openByStar({ routes: { 'POST /auth/login': failure } });

  await signIn();

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('sample-wolves');
});

describe('a taken email', () => {
  beforeEach(async () => {
    await openByStar({ routes: { 'POST /auth/signup': buildFailure(409, 'email_taken') } });
    await signUp();
  });

  it('shows an error', () => {
    expect(screen.getByText(/already has an account/)).toBeOnTheScreen();
  });

  it('loses its error when it is edited', async () => {
    await fillField('Email', 'other@example.com');

    expect(screen.queryByText(/already has an account/)).toBeNull();
  });
});

it('says that the phone is offline', async () => {
  const app = await openByStar();
  await app.setOnline(false);

  await signIn();

  expect(screen.getByText("You're offline. Connect and try again.")).toBeOnTheScreen();
});

describe('a sign-in link', () => {
  async function requestLink() {
    const app = await openByStar();
    await fillField('Email', 'fan@example.com');
    await pressControl('Email me a sign-in link');
    return app;
  }

  it('is requested without a password', async () => {
    await requestLink();

    expect(screen.getByText('fan@example.com')).toBeOnTheScreen();
  });

  it('has a random secret that the phone chose', async () => {
    const app = await requestLink();

    expect(app.api.getRequests('POST /auth/magic')[0].body.requestSecret).toMatch(/^[0-9a-f]{64}$/);
  });

  it('is resent with the same secret', async () => {
    const app = await requestLink();

    await pressControl('Send it again');

    const [first, second] = app.api.getRequests('POST /auth/magic');
    expect(second.body).toEqual(first.body);
  });
});

it('asks for a reset link from "Forgot password?"', async () => {
  const app = await openByStar();
  await fillField('Email', 'fan@example.com');

  await pressControl('Forgot password?');

  expect(app.api.getRequests('POST /auth/magic')).toMatchObject([{ body: { intent: 'reset-password' } }]);
});

it("asks for mail in the app's language", async () => {
  const app = await renderApp('account');
  await pressControl('Language, System');
  await pressControl('Français', 'radio');
  await fillField('E-mail', 'fan@example.com');

  await pressControl('Connexion par lien');

  expect(app.api.getRequests('POST /auth/magic')).toMatchObject([{ body: { language: 'fr' } }]);
});
