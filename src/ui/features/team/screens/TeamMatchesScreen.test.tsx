import { fireEvent, screen } from '@testing-library/react-native';

import { buildMatch, buildPage } from '@testing/builders';
import { buildPlayoffs, foxes, ravens, wolves } from '@testing/knockoutBuilders';
import { buildLeagueDetail } from '@testing/leagueBuilders';
import { renderApp } from '@testing/renderApp';
import { renderHiddenContent } from '@testing/renderHiddenContent';

const result = buildMatch({ status: 'completed', scoreA: 2 });
const page = buildPage([result]);

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-23T12:00:00Z') }));

it.each(['results', 'upcoming'])("requests the team's %s", async list => {
  const app = await renderApp(`teams/wolves/${list}`, { routes: { 'GET /teams/wolves/matches': page } });
  await screen.findByText('Winter 2027');

  expect(app.api.getRequests('GET /teams/wolves/matches')).toMatchObject([{ query: { list } }]);
});

it('loads the previous split at the end of the list', async () => {
  const olderResult = buildMatch({
    id: 'match-2',
    teamB: foxes,
    splitId: 'autumn',
    splitName: 'Autumn 2026',
  });
  const listMatches = ({ query }) => (query.cursor ? buildPage([olderResult]) : buildPage([result], 'next'));
  await renderApp('teams/wolves/results', { routes: { 'GET /teams/wolves/matches': listMatches } });

  fireEvent(await screen.findByText('Winter 2027'), 'endReached');

  expect(await screen.findByText('Autumn 2026')).toBeOnTheScreen();
});

it('loads the next page when spoiler protection omits the whole first one', async () => {
  const seededPage = buildPage(
    [{ ...result, id: 'match-2', seededPhaseId: 'groups', splitName: 'Spring 2027' }],
    'next',
  );

  await renderApp('teams/wolves/results', {
    routes: { 'GET /teams/wolves/matches': ({ query }) => (query.cursor ? page : seededPage) },
    preferences: { spoilers: { isEnabled: true } },
  });

  expect(await screen.findByText('Winter 2027')).toBeOnTheScreen();
});

it('opens the league of a group of matches', async () => {
  await renderApp('teams/wolves/results', {
    routes: { 'GET /teams/wolves/matches': page, 'GET /leagues/lec': buildLeagueDetail() },
  });

  fireEvent.press(await screen.findByRole('link', { name: 'LEC, Winter 2027' }));

  expect(await screen.findByRole('tab', { name: 'Standings' })).toBeOnTheScreen();
});

it('says when the team has no upcoming match', async () => {
  await renderApp('teams/wolves/upcoming', { routes: { 'GET /teams/wolves/matches': buildPage([]) } });

  expect(await screen.findByText('No upcoming matches')).toBeOnTheScreen();
});

it('renders opposite results identically while spoilers are hidden', async () => {
  function renderMatches(matches) {
    return renderHiddenContent(
      'teams/wolves/results',
      { 'GET /teams/wolves/matches': buildPage(matches) },
      'Winter 2027',
    );
  }
  const { semifinal, final } = buildPlayoffs(wolves);

  const afterWin = await renderMatches([{ ...final, status: 'completed', scoreA: 3 }, semifinal]);
  const afterLoss = await renderMatches([buildPlayoffs(ravens).semifinal]);

  expect(afterWin).toEqual(afterLoss);
});
