import { screen } from '@testing-library/react-native';

import { buildFavourite, buildNotificationPrefs, buildUser } from '@testing/accountBuilders';
import { buildHome, buildMatch, buildTeam, buildTeamDetail } from '@testing/builders';
import { buildFailure } from '@testing/fakeResponses';
import { createFakePushChannel } from '@testing/fakePushChannel';
import { renderApp } from '@testing/renderApp';
import { pressControl } from '@testing/userActions';

const ADD_STAR = 'Add Sample Wolves to favourites';
const REMOVE_STAR = 'Remove Sample Wolves from favourites';
const LIMIT_MESSAGE = "Couldn't add Sample Wolves: you can follow up to 50 teams";
const user = buildUser();

describe('the star', () => {
  function renderTeam({ routes, ...options } = {}) {
    return renderApp('teams/wolves', {
      user,
      routes: { 'GET /teams/wolves': buildTeamDetail(), ...routes },
      ...options,
    });
  }

  it('adds a favourite', async () => {
    const app = await renderTeam();

    await pressControl(ADD_STAR);

    expect(screen.getByRole('button', { name: REMOVE_STAR })).toBeOnTheScreen();
    expect(app.api.account.favourites).toMatchObject([{ kind: 'team', targetId: 'wolves' }]);
  });

  it('removes a favourite', async () => {
    const app = await renderTeam({ account: { favourites: [buildFavourite()] } });

    await pressControl(REMOVE_STAR);

    expect(app.api.account.favourites).toEqual([]);
  });

  it('refuses the 51st team without a request', async () => {
    const favourites = Array.from({ length: 50 }, (_, index) =>
      buildFavourite({ kind: 'team', team: buildTeam({ id: `team-${index}` }) }),
    );
    const app = await renderTeam({ account: { favourites } });

    await pressControl(ADD_STAR);

    expect(screen.getByText(LIMIT_MESSAGE)).toBeOnTheScreen();
    expect(app.api.getRequests('PUT /favourites')).toEqual([]);
  });

  it('rolls back with a toast that names the team when the server refuses it', async () => {
    await renderTeam({ routes: { 'PUT /favourites': buildFailure(409, 'favourite_limit') } });

    await pressControl(ADD_STAR);

    expect(screen.getByText(LIMIT_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: ADD_STAR })).toBeOnTheScreen();
  });

  it('offers to sign in again when the session has expired', async () => {
    await renderTeam({ routes: { 'PUT /favourites': buildFailure(401, 'invalid_session') } });
    await pressControl(ADD_STAR);
    await screen.findByText('Your session has ended');

    await pressControl('Sign in');

    expect(screen.getByLabelText('Email')).toBeOnTheScreen();
  });
});

describe('the bell', () => {
  const routes = { 'GET /home': buildHome({ nextMatches: [buildMatch()] }) };

  it('sets a reminder', async () => {
    const app = await renderApp('', { user, routes });

    await pressControl('Remind me about Sample Wolves vs Lisbon Ravens');

    expect(screen.getByText('Reminder set')).toBeOnTheScreen();
    expect(app.api.account.reminderMatchIds).toEqual(['match-1']);
  });

  it('says that notifications are blocked', async () => {
    await renderApp('', { user, routes, services: { pushChannel: createFakePushChannel('denied') } });

    await pressControl(/^Remind me/);

    expect(screen.getByText('Reminder set, but notifications are blocked')).toBeOnTheScreen();
  });

  it.each([
    ['denied', 'Reminder set, but notifications are blocked'],
    ['granted', 'Reminder set'],
  ])('waits for the system prompt to be %s', async (answer, expected) => {
    const pushChannel = createFakePushChannel('undetermined');
    pushChannel.requestPermission.mockImplementation(async () => pushChannel.setPermission(answer));
    await renderApp('', { user, routes, services: { pushChannel } });

    await pressControl(/^Remind me/);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('removes a reminder', async () => {
    const app = await renderApp('', { user, routes, account: { reminderMatchIds: ['match-1'] } });

    await pressControl(/^Remove the reminder/);

    expect(app.api.account.reminderMatchIds).toEqual([]);
  });

  it.each([{ matchStart: false }, { enabled: false }])('links to the settings with %j', async prefs => {
    await renderApp('', { user, routes, account: { notificationPrefs: buildNotificationPrefs(prefs) } });
    await pressControl(/^Remind me/);
    await screen.findByText('Reminder set, but match start alerts are off');

    await pressControl('Settings');

    expect(screen.getByRole('heading', { name: 'Notification settings' })).toBeOnTheScreen();
  });
});
