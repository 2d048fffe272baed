import { screen } from '@testing-library/react-native';

import { buildMatch, buildPage, buildPlayer, buildPlayerDetail, buildTeamDetail } from '@testing/builders';
import { buildFailure, neverRespond } from '@testing/fakeResponses';
import { buildLeagueDetail, buildLeagueOverview, buildStandingRow } from '@testing/leagueBuilders';
import { renderApp } from '@testing/renderApp';
import { pressControl } from '@testing/userActions';

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-23T12:00:00Z') }));

describe.each([
  ['leagues', 'GET /leagues', buildPage([buildLeagueOverview()]), 'EMEA · Winter 2027'],
  [
    'leagues/lec',
    'GET /leagues/lec',
    buildLeagueDetail({ standings: [buildStandingRow()] }),
    'Sample Wolves',
  ],
  ['teams/wolves', 'GET /teams/wolves', buildTeamDetail({ roster: [buildPlayer()] }), 'Kestrel'],
  ['teams/wolves/results', 'GET /teams/wolves/matches', buildPage([buildMatch()]), 'Sample Wolves · Results'],
  ['players/kestrel', 'GET /players/kestrel', buildPlayerDetail(), 'Mid · Denmark'],
])('the screen at %s', (path, route, response, expectedText) => {
  async function renderLoadedScreen() {
    const app = await renderApp(path, { routes: { [route]: response } });
    await screen.findByText(expectedText);
    return app;
  }

  it('shows a skeleton while loading', async () => {
    await renderApp(path, { routes: { [route]: neverRespond } });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('loads on Retry after an error', async () => {
    const app = await renderApp(path, { routes: { [route]: buildFailure() } });
    await screen.findByText("Couldn't load");
    app.api.setRoute(route, response);

    await pressControl('Retry');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('shows cached data under the banner after an offline restart', async () => {
    const app = await renderLoadedScreen();

    await renderApp(path, { ...(await app.kill()), isOnline: false });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByText(/^Offline – last updated/)).toBeOnTheScreen();
  });
});
