import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildUser } from '@testing/accountBuilders';
import { buildMatch, buildMatchDetail, buildPage } from '@testing/builders';
import { buildPlayoffs, ravens, wolves } from '@testing/knockoutBuilders';
import { buildLeagueDetail, buildLeagueOverview } from '@testing/leagueBuilders';
import { renderApp } from '@testing/renderApp';
import { renderHiddenContent } from '@testing/renderHiddenContent';

const lec = buildLeagueOverview({ featuredMatch: buildMatch({ status: 'live' }) });
const lck = buildLeagueOverview({ code: 'LCK', region: 'Korea', currentSplit: null });
const msi = buildLeagueOverview({ code: 'MSI', kind: 'international', name: 'Mid-Season Invitational' });
const leagues = buildPage([lec, lck, msi]);
const routes = { 'GET /leagues': leagues };

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-23T12:00:00Z') }));

it('marks a league that has a live match', async () => {
  await renderApp('leagues', { routes });

  expect(await screen.findByText('Live')).toBeOnTheScreen();
});

it('shows when the next match starts', async () => {
  const featuredMatch = buildMatch({ startTime: '2027-01-24T12:00:00.000Z' });
  await renderApp('leagues', { routes: { 'GET /leagues': buildPage([{ ...lec, featuredMatch }]) } });

  expect(await screen.findByText(/^Tomorrow \d/)).toBeOnTheScreen();
});

it('says when a league has no match', async () => {
  await renderApp('leagues', { routes: { 'GET /leagues': buildPage([lck]) } });

  expect(await screen.findByText('No match scheduled')).toBeOnTheScreen();
});

it('lists international events in their own section', async () => {
  await renderApp('leagues', { routes });

  expect(await screen.findByRole('heading', { name: 'International events' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^MSI, Mid-Season Invitational/ })).toBeOnTheScreen();
});

it.each([
  ['before', '2027-01-24T08:00:00.000Z', /^MSI, /],
  ['after', '2027-05-01T08:00:00.000Z', /^LEC, /],
])('picks the first card when an event plays %s the next regional match', async (_, startTime, expected) => {
  const regionalMatch = buildMatch({ startTime: '2027-01-25T17:00:00.000Z' });
  const page = buildPage([
    { ...lec, featuredMatch: regionalMatch },
    { ...msi, featuredMatch: buildMatch({ id: 'event-match', startTime }) },
  ]);
  await renderApp('leagues', { routes: { 'GET /leagues': page } });

  const [firstCard] = await screen.findAllByRole('button', { name: /^(LEC|MSI), / });

  expect(firstCard).toHaveAccessibleName(expected);
});

it('translates the region', async () => {
  await renderApp('leagues', { routes, preferences: { language: 'fr' } });

  expect(await screen.findByText('Corée')).toBeOnTheScreen();
});

it('says when there are no leagues', async () => {
  await renderApp('leagues', { routes: { 'GET /leagues': buildPage([]) } });

  expect(await screen.findByText('No leagues yet')).toBeOnTheScreen();
});

it('opens a league', async () => {
  await renderApp('leagues', { routes: { ...routes, 'GET /leagues/lec': buildLeagueDetail() } });

  fireEvent.press(await screen.findByRole('button', { name: 'LEC, EMEA · Winter 2027' }));

  expect(await screen.findByRole('tab', { name: 'Standings' })).toBeOnTheScreen();
});

it('opens the match on a card', async () => {
  await renderApp('leagues', {
    routes: { ...routes, 'GET /matches/match-1': buildMatchDetail({ status: 'live' }) },
  });

  fireEvent.press(await screen.findByRole('button', { name: /^Sample Wolves vs Lisbon Ravens/ }));

  expect(await screen.findByText('Watch')).toBeOnTheScreen();
});

it('stars a league', async () => {
  const app = await renderApp('leagues', { routes, user: buildUser() });

  fireEvent.press(await screen.findByRole('button', { name: 'Add LCK to favourites' }));

  await waitFor(() =>
    expect(app.api.getRequests('PUT /favourites')).toMatchObject([
      { body: { kind: 'league', targetId: 'lck' } },
    ]),
  );
});

it('renders opposite results identically while spoilers are hidden', async () => {
  function renderWinner(winner) {
    const page = buildPage([{ ...lec, featuredMatch: buildPlayoffs(winner).final }]);
    return renderHiddenContent('leagues', { 'GET /leagues': page }, 'EMEA · Winter 2027');
  }

  expect(await renderWinner(wolves)).toEqual(await renderWinner(ravens));
});
