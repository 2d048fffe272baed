import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildUser } from '@testing/accountBuilders';
import {
  buildLeague,
  buildMatch,
  buildNewsItem,
  buildPlayer,
  buildPlayerDetail,
  buildTeamDetail,
} from '@testing/builders';
import { buildPlayoffs, foxes, ravens, wolves } from '@testing/knockoutBuilders';
import { buildLeagueDetail, buildStandingRow } from '@testing/leagueBuilders';
import { renderApp } from '@testing/renderApp';
import { renderHiddenContent } from '@testing/renderHiddenContent';

const team = buildTeamDetail({
  standing: buildStandingRow({ rank: 2 }),
  form: ['win', 'loss'],
  roster: [buildPlayer()],
  upcomingMatches: [buildMatch({ id: 'next', teamB: foxes })],
  recentResults: [buildMatch({ status: 'completed', scoreA: 2 })],
  news: [buildNewsItem()],
});
const routes = { 'GET /teams/wolves': team };

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-23T12:00:00Z') }));

it("shows the team's name", async () => {
  await renderApp('teams/wolves', { routes });

  expect(await screen.findByRole('heading', { name: 'Sample Wolves' })).toBeOnTheScreen();
});

it.each([
  ['code and region', 'WLF · EMEA ·'],
  ['position', '2nd'],
  ['record', '5–2'],
  ['news', 'Sample Wolves promote Kestrel'],
])("shows the team's %s", async (_, text) => {
  await renderApp('teams/wolves', { routes });

  expect(await screen.findByText(text)).toBeOnTheScreen();
});

it.each([
  ['form', 'Form: win, loss'],
  ['next match', /^Sample Wolves vs Ember Foxes/],
  ['last result', /^Sample Wolves vs Lisbon Ravens, LEC, Completed, 2 to 0/],
])("labels the team's %s", async (_, label) => {
  await renderApp('teams/wolves', { routes });

  expect(await screen.findByLabelText(label)).toBeOnTheScreen();
});

it.each([
  'The next match is not scheduled yet.',
  'No players are listed yet.',
  'Finished matches appear here.',
])('says "%s" for a team without data', async message => {
  await renderApp('teams/wolves', { routes: { 'GET /teams/wolves': buildTeamDetail() } });

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

it('shows only the code of a team from another region', async () => {
  const teamWithoutLeague = buildTeamDetail({ league: null, leagueId: null, region: null });
  await renderApp('teams/wolves', { routes: { 'GET /teams/wolves': teamWithoutLeague } });

  expect(await screen.findByText('WLF')).toBeOnTheScreen();
  expect(screen.queryByRole('link', { name: 'LEC' })).toBeNull();
});

it('names the event of a match outside the home league', async () => {
  const match = buildMatch({ league: buildLeague({ code: 'MSI', kind: 'international' }), stage: 'Play-in' });
  await renderApp('teams/wolves', {
    routes: { 'GET /teams/wolves': buildTeamDetail({ upcomingMatches: [match] }) },
  });

  expect(await screen.findByRole('link', { name: 'MSI, Play-in' })).toBeOnTheScreen();
});

it('says when the team does not exist', async () => {
  await renderApp('teams/unknown');

  expect(await screen.findByText('Nothing here')).toBeOnTheScreen();
});

it('opens a player', async () => {
  await renderApp('teams/wolves', { routes: { ...routes, 'GET /players/kestrel': buildPlayerDetail() } });

  fireEvent.press(await screen.findByRole('button', { name: 'Kestrel, Mid' }));

  expect(await screen.findByText('Mid · Denmark')).toBeOnTheScreen();
});

it('opens the league', async () => {
  await renderApp('teams/wolves', { routes: { ...routes, 'GET /leagues/lec': buildLeagueDetail() } });

  fireEvent.press(await screen.findByRole('link', { name: 'LEC' }));

  expect(await screen.findByRole('tab', { name: 'Standings' })).toBeOnTheScreen();
});

it('opens all results', async () => {
  await renderApp('teams/wolves', { routes });

  fireEvent.press(await screen.findByRole('link', { name: 'See all, Recent results' }));

  expect(await screen.findByRole('heading', { name: 'Results' })).toBeOnTheScreen();
});

it('stars the team', async () => {
  const app = await renderApp('teams/wolves', { routes, user: buildUser() });

  fireEvent.press(await screen.findByRole('button', { name: 'Add Sample Wolves to favourites' }));

  await waitFor(() =>
    expect(app.api.getRequests('PUT /favourites')).toMatchObject([
      { body: { kind: 'team', targetId: 'wolves' } },
    ]),
  );
});

describe('with spoilers hidden', () => {
  it('renders opposite results identically', async () => {
    function renderTeam(overrides) {
      return renderHiddenContent(
        'teams/wolves',
        { 'GET /teams/wolves': buildTeamDetail(overrides) },
        'Roster',
      );
    }
    const { semifinal, final } = buildPlayoffs(wolves);

    const afterWin = await renderTeam({
      standing: buildStandingRow(),
      form: ['win'],
      recentResults: [semifinal],
      upcomingMatches: [final],
    });
    const afterLoss = await renderTeam({
      standing: buildStandingRow({ rank: 4, wins: 4 }),
      form: ['loss'],
      recentResults: [buildPlayoffs(ravens).semifinal],
    });

    expect(afterWin).toEqual(afterLoss);
  });

  it('reveals the standing and form on a tap', async () => {
    await renderApp('teams/wolves', { routes, preferences: { spoilers: { isEnabled: true } } });

    fireEvent.press(await screen.findByRole('button', { name: 'Show standing and form' }));

    expect(screen.getByText('2nd')).toBeOnTheScreen();
    expect(screen.getByLabelText('Form: win, loss')).toBeOnTheScreen();
  });

  it('hides the form but not the standing when only an international event is protected', async () => {
    await renderApp('teams/wolves', {
      routes,
      preferences: { spoilers: { isEnabled: true, leagueIds: ['worlds'] } },
    });

    expect(await screen.findByText('2nd')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Form: win, loss')).toBeNull();
  });
});
