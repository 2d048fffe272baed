import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildUser } from '@testing/accountBuilders';
import { buildMatch, buildNewsItem, buildPlayerDetail, buildTeamDetail } from '@testing/builders';
import { buildPlayoffs, ravens, wolves } from '@testing/knockoutBuilders';
import { buildStandingRow } from '@testing/leagueBuilders';
import { renderApp } from '@testing/renderApp';
import { renderHiddenContent } from '@testing/renderHiddenContent';

const player = buildPlayerDetail({
  standing: buildStandingRow(),
  recentMatches: [buildMatch({ status: 'completed', scoreA: 2 })],
  news: [buildNewsItem()],
});
const routes = { 'GET /players/kestrel': player };

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-23T12:00:00Z') }));

it.each([
  ['team and its standing', 'Sample Wolves, LEC · 1st · 5–2'],
  ["team's last result", /^Sample Wolves vs Lisbon Ravens, LEC, Completed, 2 to 0/],
  ['news', /^Sample Wolves promote Kestrel/],
])("shows the player's %s", async (_, name) => {
  await renderApp('players/kestrel', { routes });

  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

it("names the country in the app's language", async () => {
  await renderApp('players/kestrel', { routes, preferences: { language: 'es' } });

  expect(await screen.findByText(/Dinamarca/)).toBeOnTheScreen();
});

it('shows a player without a team, role or nationality as a free agent', async () => {
  const freeAgent = buildPlayerDetail({ team: null, role: null, nationality: null });
  await renderApp('players/kestrel', { routes: { 'GET /players/kestrel': freeAgent } });

  expect(await screen.findByText('Free agent')).toBeOnTheScreen();
});

it('says when the team has no recent match', async () => {
  await renderApp('players/kestrel', { routes: { 'GET /players/kestrel': buildPlayerDetail() } });

  expect(await screen.findByText('Sample Wolves has no recent matches.')).toBeOnTheScreen();
});

it('opens the team', async () => {
  await renderApp('players/kestrel', { routes: { ...routes, 'GET /teams/wolves': buildTeamDetail() } });

  fireEvent.press(await screen.findByRole('button', { name: /^Sample Wolves, LEC/ }));

  expect(await screen.findByRole('heading', { name: 'Roster' })).toBeOnTheScreen();
});

it('stars the player', async () => {
  const app = await renderApp('players/kestrel', { routes, user: buildUser() });

  fireEvent.press(await screen.findByRole('button', { name: 'Add Kestrel to favourites' }));

  await waitFor(() =>
    expect(app.api.getRequests('PUT /favourites')).toMatchObject([
      { body: { kind: 'player', targetId: 'kestrel' } },
    ]),
  );
});

it('renders opposite results identically while spoilers are hidden', async () => {
  function renderPlayer(overrides) {
    return renderHiddenContent(
      'players/kestrel',
      { 'GET /players/kestrel': buildPlayerDetail(overrides) },
      'Recent matches',
    );
  }
  const { semifinal, final } = buildPlayoffs(wolves);

  const afterWin = await renderPlayer({
    standing: buildStandingRow(),
    recentMatches: [{ ...final, status: 'live' }, semifinal],
  });
  const afterLoss = await renderPlayer({
    standing: buildStandingRow({ rank: 4, wins: 4 }),
    recentMatches: [buildPlayoffs(ravens).semifinal],
  });

  expect(afterWin).toEqual(afterLoss);
});
