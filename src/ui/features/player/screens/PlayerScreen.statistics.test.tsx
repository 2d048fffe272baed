import { fireEvent, screen } from '@testing-library/react-native';

import { buildPlayerDetail, buildSplit, buildTeam } from '@testing/builders';
import { buildFailure } from '@testing/fakeResponses';
import { buildPlayerStatistics, buildRecentGame } from '@testing/gameBuilders';
import { advanceTime } from '@testing/launchElement';
import { renderApp } from '@testing/renderApp';
import { renderHiddenContent } from '@testing/renderHiddenContent';

const ROUTE = 'GET /players/kestrel';

async function renderPlayer(overrides, options = {}) {
  const app = await renderApp('players/kestrel', {
    routes: { [ROUTE]: buildPlayerDetail({ statistics: buildPlayerStatistics(), ...overrides }) },
    ...options,
  });
  await screen.findByText('Recent matches');
  return app;
}

async function selectWorlds() {
  fireEvent.press(screen.getByRole('button', { name: 'Split: LEC Winter 2027' }));
  fireEvent.press(await screen.findByRole('radio', { name: 'WORLDS 2026' }));
}

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-23T12:00:00Z') }));

it('shows the full name and age', async () => {
  await renderPlayer({ fullName: 'Mikkel Holm', age: 19 });

  expect(screen.getByText('Mikkel Holm')).toBeOnTheScreen();
  expect(screen.getByText('Mid · Denmark · Age 19')).toBeOnTheScreen();
});

it.each([
  'Games, 19',
  'KDA, 5.4',
  'CS/min, 9.3',
  'Kill part., 71%',
  'Ember, 7 games · 7.1 KDA, won 6, lost 1',
  'vs Lisbon Ravens, Yesterday · Game 2, win, Ember, kills 9, deaths 0, assists 8',
])('shows "%s"', async label => {
  await renderPlayer({});

  expect(screen.getByLabelText(label)).toBeOnTheScreen();
});

it('opens with one request', async () => {
  const app = await renderPlayer({});
  await advanceTime(1_000);

  expect(app.api.getRequests(ROUTE)).toHaveLength(1);
});

it('leaves out a missing number', async () => {
  await renderPlayer({ statistics: buildPlayerStatistics({ creepScorePerMinute: null }) });

  expect(screen.queryByText('CS/min')).not.toBeOnTheScreen();
});

it('has no empty section without statistics', async () => {
  await renderPlayer({ statistics: null });

  expect(screen.queryByText(/^(Statistics|Champions|Recent games|Former teams)$/)).not.toBeOnTheScreen();
});

it('shows the numbers of the chosen split', async () => {
  const app = await renderPlayer({});
  const statistics = buildPlayerStatistics({ splitId: 'worlds-2026', gameCount: 8 });
  app.api.setRoute(ROUTE, buildPlayerDetail({ statistics }));

  await selectWorlds();

  expect(await screen.findByLabelText('Games, 8')).toBeOnTheScreen();
  expect(app.api.getRequests(ROUTE).at(-1).query).toEqual({ splitId: 'worlds-2026' });
});

it('keeps the profile when the chosen split cannot load', async () => {
  const app = await renderPlayer({});
  app.api.setRoute(ROUTE, buildFailure());

  await selectWorlds();

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.getByText('Recent matches')).toBeOnTheScreen();
});

it('lists more than five games on request', async () => {
  const recentGames = [1, 2, 3, 4, 5, 6].map(number => buildRecentGame({ number }));
  await renderPlayer({ statistics: buildPlayerStatistics({ recentGames }) });

  fireEvent.press(screen.getByRole('link', { name: 'Show all, Recent games' }));

  expect(screen.getAllByRole('link', { name: /^vs Lisbon Ravens/ })).toHaveLength(6);
});

it('opens a recent game', async () => {
  const app = await renderPlayer({});

  fireEvent.press(screen.getByRole('link', { name: /^vs Lisbon Ravens/ }));
  await advanceTime(100);

  expect(app.api.getRequests('GET /matches/match-1/games')).toHaveLength(1);
});

it('lists a former team with its years', async () => {
  const team = buildTeam({ id: 'owls', name: 'Night Owls' });
  await renderPlayer({
    formerTeams: [{ team, firstGameTime: '2025-01-18T17:00:00Z', lastGameTime: '2026-08-30T17:00:00Z' }],
  });

  expect(screen.getByRole('button', { name: 'Night Owls, 2025–2026' })).toBeOnTheScreen();
});

it('renders opposite statistics identically while spoilers are hidden', async () => {
  function renderStatistics(overrides) {
    const player = buildPlayerDetail({ statistics: buildPlayerStatistics(overrides) });
    return renderHiddenContent('players/kestrel', { [ROUTE]: player }, 'Recent matches');
  }

  const afterWin = await renderStatistics({});
  const afterLoss = await renderStatistics({
    splits: [buildSplit()],
    gameCount: 18,
    recentGames: [buildRecentGame({ isWin: false })],
  });

  expect(afterWin).toEqual(afterLoss);
});

it('shows hidden statistics on request', async () => {
  await renderPlayer({}, { preferences: { spoilers: { isEnabled: true } } });

  fireEvent.press(screen.getByRole('button', { name: 'Show Statistics' }));

  expect(screen.getByLabelText('Games, 19')).toBeOnTheScreen();
});
