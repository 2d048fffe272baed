import { fireEvent, screen } from '@testing-library/react-native';

import { buildFavourite, buildUser } from '@testing/accountBuilders';
import { buildLeague, buildMatch, buildPlayerWithTeam, buildTeam, buildTeamDetail } from '@testing/builders';
import { buildFailure, neverRespond } from '@testing/fakeResponses';
import { advanceTime } from '@testing/launchElement';
import { renderApp } from '@testing/renderApp';
import { getScreenContent } from '@testing/screenContent';
import { pressControl } from '@testing/userActions';

const user = buildUser();
const wolves = buildFavourite();

function renderFavourites(favourites, options = {}) {
  return renderApp('favourites', { user, account: { favourites }, ...options });
}

function buildWolves(nextMatch) {
  return buildFavourite({ kind: 'team', team: buildTeam(), nextMatch });
}

async function removeByAccessibilityAction() {
  const row = await screen.findByRole('button', { name: /^Sample Wolves/ });
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'remove' } });
  await advanceTime(500);
}

it('prompts a guest to sign in', async () => {
  await renderApp('favourites');

  await pressControl('Sign in');

  expect(screen.getByLabelText('Email')).toBeOnTheScreen();
});

it('shows a skeleton while loading', async () => {
  await renderFavourites([], { routes: { 'GET /favourites': neverRespond } });

  expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

it.each([
  ['Teams, 1', 'Sample Wolves, WLF · LEC'],
  ['Leagues, 1', 'LEC, EMEA Championship'],
  ['Players, 1', 'Kestrel, Mid · Sample Wolves'],
])('lists the tab "%s"', async (tabName, rowName) => {
  await renderFavourites([
    wolves,
    buildFavourite({ kind: 'league', league: buildLeague() }),
    buildFavourite({ kind: 'player', player: buildPlayerWithTeam() }),
  ]);

  await pressControl(tabName, 'tab');

  expect(screen.getByRole('button', { name: rowName })).toBeOnTheScreen();
});

it.each([
  [{ status: 'live' }, 'Live vs Lisbon Ravens'],
  [{ startTime: '2027-01-24T12:00:00Z' }, /^Tomorrow \d.* vs Lisbon Ravens$/],
  [{ status: 'postponed', teamB: null }, 'Postponed vs TBD'],
  [{ status: 'completed' }, 'WLF · LEC'],
])("describes a team's next match %j", async (overrides, subtitle) => {
  jest.useFakeTimers({ now: new Date('2027-01-23T12:00:00Z') });

  await renderFavourites([buildWolves(buildMatch(overrides))]);

  expect(await screen.findByText(subtitle)).toBeOnTheScreen();
});

it('renders a team that advanced like one that was eliminated while spoilers are hidden', async () => {
  const preferences = { spoilers: { isEnabled: true } };
  const first = await renderFavourites([buildWolves(buildMatch({ previousMatchIds: ['semi-final'] }))], {
    preferences,
  });
  await advanceTime(1_000);
  const contentAfterWin = getScreenContent();
  await first.kill();

  await renderFavourites([buildWolves(null)], { preferences });
  await advanceTime(1_000);

  expect(getScreenContent()).toBe(contentAfterWin);
  expect(contentAfterWin).toContain('Sample Wolves');
});

it('opens a profile', async () => {
  const app = await renderFavourites([wolves]);

  await pressControl(/^Sample Wolves/);

  expect(app.api.getRequests('GET /teams/wolves')).toHaveLength(1);
});

it('shows the empty state of a tab', async () => {
  await renderFavourites([]);

  await pressControl('Leagues, 0', 'tab');

  expect(screen.getByText('No leagues yet')).toBeOnTheScreen();
});

it('leads from an empty tab to where favourites are added', async () => {
  await renderFavourites([]);
  await pressControl('Leagues, 0', 'tab');

  await pressControl('Add leagues');

  expect(screen.getByRole('heading', { name: 'Leagues' })).toBeOnTheScreen();
});

it('removes a favourite with the button behind its row', async () => {
  const app = await renderFavourites([wolves]);

  fireEvent.press(await screen.findByLabelText('Remove', { includeHiddenElements: true }));
  await advanceTime(500);

  expect(screen.getByText('No teams yet')).toBeOnTheScreen();
  expect(app.api.account.favourites).toEqual([]);
});

it('undoes a removal made by the accessibility action', async () => {
  const app = await renderFavourites([wolves]);
  await removeByAccessibilityAction();
  expect(screen.getByText('Sample Wolves removed')).toBeOnTheScreen();

  await pressControl('Undo');

  expect(screen.getByRole('button', { name: /^Sample Wolves/ })).toBeOnTheScreen();
  expect(app.api.account.favourites).toEqual([wolves]);
});

it('retries after a failure', async () => {
  const app = await renderFavourites([wolves], { routes: { 'GET /favourites': buildFailure() } });
  await screen.findByText("Couldn't load");
  app.api.resetRoute('GET /favourites');

  await pressControl('Retry');

  expect(screen.getByText('Sample Wolves')).toBeOnTheScreen();
});

it.each([
  ['has been cached', {}],
  ['has never loaded', { 'GET /favourites': buildFailure() }],
])('lists a team starred offline when the list %s', async (_description, routes) => {
  jest.useFakeTimers({ now: new Date('2027-01-23T12:00:00Z') });
  const first = await renderApp('teams/wolves', {
    user,
    routes: { 'GET /teams/wolves': buildTeamDetail(), ...routes },
  });
  await advanceTime(500);
  await first.setOnline(false);
  await pressControl('Add Sample Wolves to favourites');

  await renderApp('favourites', { ...(await first.kill()), isOnline: false });

  expect(await screen.findByText('Sample Wolves')).toBeOnTheScreen();
  expect(screen.getByText(/^Offline – last updated \d+:\d\d/)).toBeOnTheScreen();
});
