import { fireEvent, screen } from '@testing-library/react-native';

import { buildSplit } from '@testing/builders';
import { buildSplitStatistics } from '@testing/gameBuilders';
import { buildLeagueDetail } from '@testing/leagueBuilders';
import { renderApp } from '@testing/renderApp';

const ROUTE = 'GET /leagues/lec';
const splits = [buildSplit(), buildSplit({ id: 'summer', name: 'Summer 2026' })];

async function renderStatistics(statistics, options = {}) {
  const app = await renderApp('leagues/lec?tab=statistics', {
    routes: { [ROUTE]: buildLeagueDetail({ splits, statistics }) },
    ...options,
  });
  await screen.findByRole('tab', { name: 'Standings' });
  return app;
}

it('shows the leaders with their minimum number of games', async () => {
  await renderStatistics(buildSplitStatistics());

  expect(screen.getByRole('link', { name: 'Kestrel, Sample Wolves · 19 games, KDA 5.4' })).toBeOnTheScreen();
  expect(screen.getByText(/at least 6 games/)).toBeOnTheScreen();
});

it('ranks by the chosen metric', async () => {
  await renderStatistics(buildSplitStatistics());

  fireEvent.press(screen.getByRole('radio', { name: 'Kill part.' }));

  expect(screen.getByText('71%')).toBeOnTheScreen();
});

it('offers no metric without leaders', async () => {
  await renderStatistics(buildSplitStatistics());

  expect(screen.queryByRole('radio', { name: 'CS/min' })).not.toBeOnTheScreen();
});

it('shows the champions', async () => {
  await renderStatistics(buildSplitStatistics());

  expect(screen.getByLabelText('Ember, 23 picks · 31 bans, won 12, lost 11')).toBeOnTheScreen();
});

it('has no tab without statistics', async () => {
  await renderStatistics(null);

  expect(screen.queryByRole('tab', { name: 'Statistics' })).not.toBeOnTheScreen();
});

it('returns to the standings for a split without statistics', async () => {
  const app = await renderStatistics(buildSplitStatistics());
  app.api.setRoute(ROUTE, buildLeagueDetail({ splits, split: splits[1] }));

  fireEvent.press(screen.getByRole('button', { name: 'Split: Winter 2027' }));
  fireEvent.press(await screen.findByRole('radio', { name: 'Summer 2026' }));

  expect(await screen.findByRole('tab', { name: 'Standings', selected: true })).toBeOnTheScreen();
});

it('hides the statistics while spoilers are hidden', async () => {
  await renderStatistics(buildSplitStatistics(), { preferences: { spoilers: { isEnabled: true } } });

  expect(screen.getByText('Statistics are hidden')).toBeOnTheScreen();
  expect(screen.queryByText(/Kestrel|Ember/)).not.toBeOnTheScreen();
});
