import { fireEvent, screen } from '@testing-library/react-native';

import { buildMatch, buildPage } from '@testing/builders';
import { buildFailure } from '@testing/fakeResponses';
import { foxes } from '@testing/knockoutBuilders';
import { buildLeagueDetail } from '@testing/leagueBuilders';
import { renderApp } from '@testing/renderApp';

const firstMatch = buildMatch({ startTime: '2027-01-24T12:00:00.000Z' });
const nextPage = buildPage([
  buildMatch({ id: 'match-2', teamB: foxes, startTime: '2027-01-30T12:00:00.000Z' }),
]);

async function renderUpcoming(matchesResponder) {
  const league = buildLeagueDetail({ upcoming: buildPage([firstMatch], 'next') });
  const app = await renderApp('leagues/lec', {
    routes: { 'GET /leagues/lec': league, 'GET /matches': matchesResponder },
  });
  fireEvent.press(await screen.findByRole('tab', { name: 'Upcoming' }));
  return app;
}

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-23T12:00:00Z') }));

it('shows the day and the round above a group of matches', async () => {
  await renderUpcoming(buildPage([]));

  expect(await screen.findByRole('heading', { name: 'Tomorrow' })).toBeOnTheScreen();
  expect(screen.getByText('Regular Season · Week 3')).toBeOnTheScreen();
});

it('heads live and overdue postponed matches by their state, so that the days stay in order', async () => {
  const upcoming = buildPage([
    buildMatch({ id: 'live', status: 'live', startTime: '2027-01-23T11:00:00Z' }),
    buildMatch({ id: 'postponed', status: 'postponed', startTime: '2027-01-22T20:00:00Z' }),
    buildMatch({ id: 'next', startTime: '2027-01-23T14:00:00Z' }),
  ]);
  await renderApp('leagues/lec', { routes: { 'GET /leagues/lec': buildLeagueDetail({ upcoming }) } });

  fireEvent.press(await screen.findByRole('tab', { name: 'Upcoming' }));

  const headings = await screen.findAllByRole('heading', { name: /^(Live|Postponed|Today|Yesterday)$/ });
  expect(headings.map(heading => heading.props.children)).toEqual(['Live', 'Postponed', 'Today']);
});

it('loads the next page at the end of the list', async () => {
  await renderUpcoming(({ query }) => (query.cursor === 'next' ? nextPage : buildFailure()));

  fireEvent(await screen.findByText('Tomorrow'), 'endReached');

  expect(await screen.findByRole('button', { name: /^Sample Wolves vs Ember Foxes/ })).toBeOnTheScreen();
});

it('loads a failed page on Retry', async () => {
  const app = await renderUpcoming(buildFailure());
  fireEvent(await screen.findByText('Tomorrow'), 'endReached');
  const retryButton = await screen.findByRole('button', { name: /Retry$/ });
  app.api.setRoute('GET /matches', nextPage);

  fireEvent.press(retryButton);

  expect(await screen.findByRole('button', { name: /^Sample Wolves vs Ember Foxes/ })).toBeOnTheScreen();
});
