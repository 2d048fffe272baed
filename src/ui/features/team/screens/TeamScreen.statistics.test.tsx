import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { buildTeamDetail } from '@testing/builders';
import { buildTeamStatistics } from '@testing/gameBuilders';
import { advanceTime } from '@testing/launchElement';
import { renderApp } from '@testing/renderApp';
import { pressControl } from '@testing/userActions';

const ROUTE = 'GET /teams/wolves';

async function renderTeam(statistics, options = {}) {
  const app = await renderApp('teams/wolves', {
    routes: { [ROUTE]: buildTeamDetail({ statistics }) },
    ...options,
  });
  await screen.findByRole('heading', { name: 'Roster' });
  return app;
}

it.each([
  'Win rate, 65%',
  'Average game, 32:05',
  'Blue side, 80% · 10 games, won 8, lost 2',
  'Red side, 50% · 10 games, won 5, lost 5',
  'Ember, 7 picks, won 6, lost 1',
  'Omen, 11 bans',
])('shows "%s"', async label => {
  await renderTeam(buildTeamStatistics());

  expect(screen.getByLabelText(label)).toBeOnTheScreen();
});

it('leaves out a side without games, a missing length and missing bans', async () => {
  await renderTeam(
    buildTeamStatistics({ redSide: { gameCount: 0, winCount: 0 }, averageLengthSeconds: null, bans: [] }),
  );

  expect(screen.queryByText(/^(Red side|Average game|Most banned)/)).not.toBeOnTheScreen();
});

it('has no section without statistics', async () => {
  await renderTeam(null);

  expect(screen.queryByText(/Statistics/)).not.toBeOnTheScreen();
});

it('shows the numbers of the chosen split', async () => {
  const app = await renderTeam(buildTeamStatistics());
  const statistics = buildTeamStatistics({ splitId: 'worlds-2026', winCount: 5 });
  app.api.setRoute(ROUTE, buildTeamDetail({ statistics }));

  fireEvent.press(screen.getByRole('button', { name: 'Split: LEC Winter 2027' }));
  fireEvent.press(await screen.findByRole('radio', { name: 'WORLDS 2026' }));

  expect(await screen.findByLabelText('Win rate, 25%')).toBeOnTheScreen();
});

it('refreshes the chosen split on a pull', async () => {
  jest.useFakeTimers();
  const app = await renderTeam(buildTeamStatistics());
  await pressControl('Split: LEC Winter 2027');
  await pressControl('WORLDS 2026', 'radio');
  await advanceTime(61_000);
  const statistics = buildTeamStatistics({ splitId: 'worlds-2026', winCount: 5 });
  app.api.setRoute(ROUTE, ({ query }) =>
    buildTeamDetail({ statistics: query.splitId ? statistics : buildTeamStatistics() }),
  );

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  expect(await screen.findByLabelText('Win rate, 25%')).toBeOnTheScreen();
});

it('hides the statistics while spoilers are hidden', async () => {
  await renderTeam(buildTeamStatistics(), { preferences: { spoilers: { isEnabled: true } } });

  expect(screen.getByText('Statistics hidden')).toBeOnTheScreen();
  expect(screen.queryByText('Win rate')).not.toBeOnTheScreen();
});
