import { fireEvent, screen } from '@testing-library/react-native';

import { buildFavourite, buildUser } from '@testing/accountBuilders';
import { buildPage, buildSplit, buildTeamDetail } from '@testing/builders';
import { buildFailure } from '@testing/fakeResponses';
import { buildPlayoffs, foxes, ravens, wolves } from '@testing/knockoutBuilders';
import { buildLeagueDetail, buildStandingRow } from '@testing/leagueBuilders';
import { renderApp } from '@testing/renderApp';
import { renderHiddenContent } from '@testing/renderHiddenContent';

const standings = [
  buildStandingRow({ team: wolves, rank: 1, gameDiff: 6, form: [] }),
  buildStandingRow({ team: ravens, rank: 2, wins: 2, losses: 5, gameDiff: -4, form: [] }),
];
const autumn = buildSplit({ id: 'autumn', name: 'Autumn 2026' });
const league = buildLeagueDetail({ standings, splits: [buildSplit(), autumn] });
const routes = { 'GET /leagues/lec': league };

function getRowLabels() {
  return screen.getAllByRole('button', { name: /game difference/ }).map(row => row.props.accessibilityLabel);
}

async function selectAutumn() {
  fireEvent.press(await screen.findByRole('button', { name: 'Split: Winter 2027' }));
  fireEvent.press(await screen.findByRole('radio', { name: 'Autumn 2026' }));
}

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-23T12:00:00Z') }));

it('lists the rank, record and game difference of each team', async () => {
  await renderApp('leagues/lec', { routes });
  await screen.findByText(/Official tiebreakers may differ/);

  expect(getRowLabels()).toEqual([
    '1st, Sample Wolves, won 5, lost 2, game difference +6',
    '2nd, Lisbon Ravens, won 2, lost 5, game difference −4',
  ]);
});

it('marks a favourite team', async () => {
  await renderApp('leagues/lec', { routes, user: buildUser(), account: { favourites: [buildFavourite()] } });

  expect(await screen.findByRole('button', { name: /, favourite$/ })).toHaveTextContent(/Sample Wolves/);
});

it('opens a team from the table', async () => {
  await renderApp('leagues/lec', { routes: { ...routes, 'GET /teams/wolves': buildTeamDetail() } });

  fireEvent.press(await screen.findByRole('button', { name: /^1st, Sample Wolves/ }));

  expect(await screen.findByRole('heading', { name: 'Roster' })).toBeOnTheScreen();
});

it('loads the chosen split', async () => {
  const autumnLeague = buildLeagueDetail({
    splits: league.splits,
    split: autumn,
    standings: [buildStandingRow({ team: foxes })],
  });
  await renderApp('leagues/lec', {
    routes: { 'GET /leagues/lec': ({ query }) => (query.splitId === 'autumn' ? autumnLeague : league) },
  });

  await selectAutumn();

  expect(await screen.findByText('Ember Foxes')).toBeOnTheScreen();
});

it('opens on the split that its link names', async () => {
  await renderApp('leagues/lec?splitId=autumn', {
    routes: {
      'GET /leagues/lec': ({ query }) => (query.splitId === 'autumn' ? { ...league, split: autumn } : league),
    },
  });

  expect(await screen.findByRole('button', { name: 'Split: Autumn 2026' })).toBeOnTheScreen();
});

it('keeps the split picker when the chosen split fails to load', async () => {
  await renderApp('leagues/lec', {
    routes: { 'GET /leagues/lec': ({ query }) => (query.splitId ? buildFailure() : league) },
  });

  await selectAutumn();

  expect(await screen.findByText("Couldn't load")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Split: Autumn 2026' })).toBeOnTheScreen();
});

it('says when the league has no split', async () => {
  const detail = buildLeagueDetail({ currentSplitId: null, split: null, splits: [] });
  await renderApp('leagues/lec', { routes: { 'GET /leagues/lec': detail } });

  expect(await screen.findByText('No season yet')).toBeOnTheScreen();
});

it.each([
  ['Standings', 'No standings'],
  ['Results', 'No results yet'],
  ['Upcoming', 'No upcoming matches'],
  ['Playoffs', 'No playoffs yet'],
])('says when the %s tab is empty', async (tab, message) => {
  await renderApp('leagues/lec', { routes: { 'GET /leagues/lec': buildLeagueDetail() } });

  fireEvent.press(await screen.findByRole('tab', { name: tab }));

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

describe('with spoilers hidden', () => {
  function renderWinner(winner, loser, tab) {
    const { semifinal, final } = buildPlayoffs(winner);
    const detail = buildLeagueDetail({
      split: buildSplit({ champion: winner }),
      standings: [
        buildStandingRow({ team: winner, form: ['win'], qualification: 'qualified' }),
        buildStandingRow({ team: loser, rank: 2, wins: 4, form: ['loss'] }),
      ],
      results: buildPage([semifinal]),
      upcoming: buildPage([final]),
      brackets: [{ stageId: 'playoffs', name: 'Playoffs', matches: [semifinal, final] }],
    });
    return renderHiddenContent('leagues/lec', { 'GET /leagues/lec': detail }, 'Standings hidden', tab);
  }

  it.each(['Standings', 'Results', 'Upcoming', 'Playoffs'])(
    'renders opposite results identically under %s',
    async tab => {
      expect(await renderWinner(wolves, ravens, tab)).toEqual(await renderWinner(ravens, wolves, tab));
    },
  );

  it('reveals the table on a tap', async () => {
    await renderApp('leagues/lec', { routes, preferences: { spoilers: { isEnabled: true } } });

    fireEvent.press(await screen.findByRole('button', { name: 'Show standings' }));

    expect(getRowLabels()).toHaveLength(2);
  });
});
