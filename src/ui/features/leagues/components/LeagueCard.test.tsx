import { fireEvent, screen } from '@testing-library/react-native';

import { buildMatch, buildPage, buildSplit } from '@testing/builders';
import { wolves } from '@testing/knockoutBuilders';
import { buildLeagueDetail, buildLeagueOverview } from '@testing/leagueBuilders';
import { renderApp } from '@testing/renderApp';

const routes = {
  'GET /leagues': buildPage([buildLeagueOverview({ currentSplit: buildSplit({ champion: wolves }) })]),
};

it("names the current split's champion", async () => {
  await renderApp('leagues', { routes });

  expect(await screen.findByRole('button', { name: 'Champions, Sample Wolves' })).toBeOnTheScreen();
});

it('omits the champion while spoilers are hidden', async () => {
  await renderApp('leagues', { routes, preferences: { spoilers: { isEnabled: true } } });
  await screen.findByText('No match scheduled');

  expect(screen.queryByText('Sample Wolves')).toBeNull();
});

it('names the stage of a next match that has no team yet', async () => {
  const featuredMatch = buildMatch({ teamA: null, teamB: null, stage: 'Playoffs', round: 'Grand final' });
  await renderApp('leagues', {
    routes: { 'GET /leagues': buildPage([{ ...buildLeagueOverview(), featuredMatch }]) },
  });

  expect(await screen.findByText('Playoffs · Grand final')).toBeOnTheScreen();
});

it('opens an international event on the split of its next match', async () => {
  const featuredMatch = buildMatch({ splitId: 'next', splitName: '2028' });
  const event = { ...buildLeagueOverview({ code: 'FST', kind: 'international' }), featuredMatch };
  const app = await renderApp('leagues', {
    routes: { 'GET /leagues': buildPage([event]), 'GET /leagues/fst': buildLeagueDetail({ code: 'FST' }) },
  });

  fireEvent.press(await screen.findByRole('button', { name: /^FST, .*2028$/ }));
  await screen.findByRole('tab', { name: 'Standings' });

  expect(app.api.getRequests('GET /leagues/fst')).toMatchObject([{ query: { splitId: 'next' } }]);
});
