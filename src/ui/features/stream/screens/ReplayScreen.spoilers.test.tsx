import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from '@testing/launchElement';
import { renderApp } from '@testing/renderApp';
import { buildMatchReplays } from '@testing/replays';
import { getScreenContent } from '@testing/screenContent';

async function renderReplay(series, { revealedKeys = [], watchedGames = [] } = {}) {
  const app = await renderApp('matches/match-1/replay', {
    routes: { 'GET /matches/match-1/replays': series },
    preferences: { spoilers: { isEnabled: true, revealedKeys }, watchedGames },
  });
  await screen.findByText('Game 5');
  return app;
}

async function getContent(series, preferences) {
  const app = await renderReplay(series, preferences);
  const content = getScreenContent();
  await app.kill();
  return content;
}

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(0);
}

async function playFirstGame() {
  await renderReplay(buildMatchReplays('ABAA'));
  await pressButton('Play game 1');
  fireEvent(screen.getByTestId('stream-view'), 'message', '{"type":"ready"}');
  fireEvent(screen.getByTestId('stream-view'), 'message', '{"type":"playing"}');
}

it.each([
  ['five games that the other team won', buildMatchReplays('BABAB')],
  ['a series without replays', { ...buildMatchReplays('BBB'), replays: [] }],
  ['a forfeit', buildMatchReplays('', { isForfeit: true, scoreB: 3 })],
])('renders a sweep like %s', async (_name, series) => {
  expect(await getContent(series)).toEqual(await getContent(buildMatchReplays('AAA')));
});

it('renders a deciding game like any other until its winner is shown', async () => {
  const preferences = {
    revealedKeys: ['game:match-1:1', 'game:match-1:2'],
    watchedGames: [1, 2, 3].map(number => ({ matchId: 'match-1', number })),
  };

  expect(await getContent(buildMatchReplays('AAA'), preferences)).toEqual(
    await getContent(buildMatchReplays('AABBB'), preferences),
  );
});

it("hides Twitch's controls", async () => {
  await playFirstGame();

  expect(screen.getByTestId('stream-view')).toHaveProp('url', expect.stringMatching(/&controls=false$/));
});

it('has the page stop before the next game', async () => {
  await playFirstGame();

  expect(screen.getByTestId('stream-view')).toHaveProp('url', expect.stringContaining('&endSeconds=6000&'));
});

it.each([
  ['Pause', 'pause'],
  ['Back 30 seconds', 'seek:-30'],
  ['Forward 5 minutes', 'seek:300'],
])('sends %s to the player', async (name, command) => {
  await playFirstGame();

  await pressButton(name);

  expect(screen.getByTestId('stream-view')).toHaveProp('lastCommand', command);
});

it('resumes a paused player', async () => {
  await playFirstGame();
  fireEvent(screen.getByTestId('stream-view'), 'message', '{"type":"paused"}');

  await pressButton('Resume');

  expect(screen.getByTestId('stream-view')).toHaveProp('lastCommand', 'play');
});

it('shows the winner of one game only', async () => {
  await playFirstGame();

  await pressButton('Show winner of game 1');

  expect(screen.getAllByText(/ win$/)).toHaveLength(1);
  expect(screen.getByText('WLF win')).toBeOnTheScreen();
});

it('offers a next game after the deciding one', async () => {
  await renderReplay(buildMatchReplays('AAA'));

  await pressButton('Game 3');

  expect(screen.getByRole('button', { name: 'Next game' })).toBeOnTheScreen();
});

it('says that the series is over for an unplayed game, without naming the winner', async () => {
  await renderReplay(buildMatchReplays('ABAA'));

  await pressButton('Game 5');

  expect(screen.getByText('The series is over')).toBeOnTheScreen();
  expect(screen.queryByText('Show winner')).toBeNull();
  expect(screen.queryByText(/ win$/)).toBeNull();
});

it('shows the result from an unplayed game', async () => {
  await renderReplay(buildMatchReplays('ABAA'));
  await pressButton('Game 5');

  await pressButton('Show the result');

  expect(screen.getByRole('button', { name: /Completed, 3 to 1/ })).toBeOnTheScreen();
});
