import { fireEvent, screen } from '@testing-library/react-native';

import { buildMatch } from '@testing/builders';
import { buildGame, buildGamePlayer, buildGameTeam } from '@testing/gameBuilders';
import { advanceTime } from '@testing/launchElement';
import { buildSeries } from '@testing/matchDetail';
import { renderApp } from '@testing/renderApp';
import { renderHiddenContent } from '@testing/renderHiddenContent';

const ROUTE = 'GET /matches/match-1/games';
const TITLE = 'Sample Wolves vs Lisbon Ravens';
const HIDDEN_SPOILERS = { preferences: { spoilers: { isEnabled: true } } };

function buildMatchGames(winnerIds, status = 'completed') {
  return {
    match: buildMatch(buildSeries(status, winnerIds)),
    games: winnerIds.map((winnerTeamId, index) => buildGame({ number: index + 1, winnerTeamId })),
  };
}

async function renderGame(gameNumber, response, options = {}) {
  const app = await renderApp(`matches/match-1/games/${gameNumber}`, {
    routes: { [ROUTE]: response },
    ...options,
  });
  await screen.findByText(TITLE);
  return app;
}

function renderGameWith(overrides) {
  return renderGame(1, { ...buildMatchGames(['wolves', 'wolves']), games: [buildGame(overrides)] });
}

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-23T20:00:00Z') }));

it.each([
  'Sample Wolves, Blue side, Win',
  'Lisbon Ravens, Red side',
  'Kills: Sample Wolves 18, Lisbon Ravens 9',
  'Gold: Sample Wolves 62.4k, Lisbon Ravens 53.1k',
  'Barons: Sample Wolves 1, Lisbon Ravens 0',
  'Kestrel, Sample Wolves, Ember, kills 7, deaths 1, assists 6, 301 CS',
  'Lisbon Ravens bans: Gale',
])('shows "%s"', async label => {
  await renderGameWith({});

  expect(screen.getByLabelText(label)).toBeOnTheScreen();
});

it("writes numbers in the app's language", async () => {
  await renderApp('matches/match-1/games/1', {
    routes: { [ROUTE]: buildMatchGames(['wolves', 'wolves']) },
    preferences: { language: 'fr' },
  });

  expect(await screen.findByText('62,4 k')).toBeOnTheScreen();
});

it('leaves out a total that one team lacks', async () => {
  await renderGameWith({ teamA: buildGameTeam({ gold: null, towers: null }) });

  expect(screen.queryByText(/^(Gold|Towers)$/)).not.toBeOnTheScreen();
});

it("leaves out a player's missing numbers", async () => {
  const line = buildGamePlayer({ deaths: null, creepScore: null });
  await renderGameWith({ teamA: buildGameTeam({ players: [line] }) });

  expect(screen.getByLabelText('Kestrel, Sample Wolves, Ember, 7/–/6')).toBeOnTheScreen();
});

it('has no section without players or bans', async () => {
  const team = buildGameTeam({ players: [], bans: [] });
  await renderGameWith({ teamA: team, teamB: team });

  expect(screen.queryByText(/^(Players|Bans)$/)).not.toBeOnTheScreen();
});

it.each([
  ['Ahri', 'Ah'],
  ['Jarvan IV', 'Ja'],
  ['Miss Fortune', 'MF'],
  ["K'Sante", 'KS'],
])('draws %s without an image as %s', async (name, initials) => {
  await renderGameWith({ teamA: buildGameTeam({ bans: [{ id: '1', name, imageUrl: null }] }) });

  expect(screen.getByText(initials, { includeHiddenElements: true })).toBeOnTheScreen();
});

it('changes game without another request', async () => {
  const app = await renderGame(1, buildMatchGames(['wolves', 'ravens', 'wolves']));

  fireEvent.press(screen.getByRole('tab', { name: 'Game 2' }));

  expect(await screen.findByLabelText('Lisbon Ravens, Red side, Win')).toBeOnTheScreen();
  expect(app.api.getRequests(ROUTE)).toHaveLength(1);
});

it('has tabs only for the games that were played', async () => {
  await renderGame(1, buildMatchGames(['wolves', 'wolves']));

  expect(screen.getAllByRole('tab', { name: /^Game/ })).toHaveLength(2);
});

it('opens a player', async () => {
  const app = await renderGameWith({});

  fireEvent.press(screen.getByRole('link', { name: /^Fado/ }));
  await advanceTime(100);

  expect(app.api.getRequests('GET /players/fado')).toHaveLength(1);
});

it.each([
  [2, 'No statistics for game 2'],
  [3, 'Game 3 was not played'],
  [4, 'Nothing here'],
])('explains a link to game %i of a sweep without statistics', async (gameNumber, expected) => {
  await renderGame(gameNumber, { ...buildMatchGames(['wolves', 'wolves']), games: [] });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

describe('with spoilers hidden', () => {
  it.each([1, 3])('renders game %i identically for opposite results and lengths', async gameNumber => {
    const path = `matches/match-1/games/${gameNumber}`;

    const afterSweep = await renderHiddenContent(
      path,
      { [ROUTE]: buildMatchGames(['wolves', 'wolves']) },
      TITLE,
    );
    const afterDecider = await renderHiddenContent(
      path,
      { [ROUTE]: buildMatchGames(['ravens', 'wolves', 'ravens']) },
      TITLE,
    );

    expect(afterSweep).toEqual(afterDecider);
  });

  it('keeps a tab for every game of the format after one is shown', async () => {
    await renderGame(1, buildMatchGames(['wolves', 'wolves']), HIDDEN_SPOILERS);

    fireEvent.press(screen.getByRole('button', { name: 'Show game 1' }));

    expect(await screen.findByText('31:12')).toBeOnTheScreen();
    expect(screen.getAllByRole('tab', { name: /^Game/ })).toHaveLength(3);
  });

  it('keeps the next game hidden', async () => {
    await renderGame(1, buildMatchGames(['wolves', 'wolves']), HIDDEN_SPOILERS);
    fireEvent.press(screen.getByRole('button', { name: 'Show game 1' }));

    fireEvent.press(screen.getByRole('tab', { name: 'Game 2' }));

    expect(await screen.findByText('Game 2 is hidden')).toBeOnTheScreen();
  });
});
