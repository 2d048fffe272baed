import { screen } from '@testing-library/react-native';

import { buildLeague, buildTeamDetail } from '@testing/builders';
import { renderApp } from '@testing/renderApp';
import { renderHiddenContent } from '@testing/renderHiddenContent';

const titles = ['Winter 2027', 'Spring 2019'].map(splitName => ({
  splitId: splitName,
  splitName,
  league: buildLeague(),
  hasMatches: false,
}));
const buildRoutes = teamTitles => ({ 'GET /teams/wolves': buildTeamDetail({ titles: teamTitles }) });

it("counts a team's titles by competition", async () => {
  await renderApp('teams/wolves', { routes: buildRoutes(titles) });

  expect(await screen.findByRole('button', { name: 'LEC ×2, Winter 2027 · Spring 2019' })).toBeOnTheScreen();
});

it('renders a team with titles and one without identically while spoilers are hidden', async () => {
  const renderTitles = teamTitles =>
    renderHiddenContent('teams/wolves', buildRoutes(teamTitles), 'Titles hidden');

  expect(await renderTitles(titles)).toEqual(await renderTitles([]));
});
