import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions, Linking } from 'react-native';

import { buildMatchDetail, getTimeFromNow } from '@testing/builders';
import { buildFailure, neverRespond } from '@testing/fakeResponses';
import { advanceTime } from '@testing/launchElement';
import { renderApp } from '@testing/renderApp';
import { buildMatchReplays } from '@testing/replays';
import { ICON_GLYPHS } from '@ui/shared/components/iconGlyphs';

const PATH = 'matches/match-1/replay';
const series = buildMatchReplays('ABAA');
const defaultWindow = Dimensions.get('window');

afterEach(() => act(() => Dimensions.set({ window: defaultWindow })));

function renderReplay(responder = series, preferences = {}) {
  return renderApp(PATH, { routes: { 'GET /matches/match-1/replays': responder }, preferences });
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await advanceTime(0);
}

function postPlayerEvent(type) {
  fireEvent(screen.getByTestId('stream-view'), 'message', JSON.stringify({ type }));
}

function getPageUrl() {
  return screen.getByTestId('stream-view').props.url;
}

it('opens from a finished match', async () => {
  await renderApp('matches/match-1', {
    routes: {
      'GET /matches/match-1': buildMatchDetail(series.match),
      'GET /matches/match-1/replays': series,
    },
  });

  await pressButton('Watch the replay');

  expect(await screen.findByRole('button', { name: 'Play game 1' })).toBeOnTheScreen();
});

it.each([[{ isForfeit: true }], [{ twitchChannel: null }]])(
  'is not offered for a match with %j',
  async change => {
    await renderApp('matches/match-1', {
      routes: { 'GET /matches/match-1': buildMatchDetail({ ...series.match, ...change }) },
    });
    await screen.findByText('Head to head');

    expect(screen.queryByRole('button', { name: 'Watch the replay' })).toBeNull();
  },
);

it('loads no player before a tap', async () => {
  await renderReplay();
  await screen.findByRole('button', { name: 'Play game 1' });

  expect(screen.queryByTestId('stream-view')).toBeNull();
});

it("plays a game from its start with Twitch's controls", async () => {
  await renderReplay();

  await pressButton('Game 2, won by Lisbon Ravens');

  expect(getPageUrl()).toBe('https://api.laneside.test/streams/videos/100?startSeconds=6000&controls=true');
  expect(screen.getByLabelText('Loading the replay')).toBeOnTheScreen();
});

it('plays in the remembered language', async () => {
  await renderReplay(series, { streamLanguage: 'fr' });

  await pressButton('Play game 1');

  expect(getPageUrl()).toContain('/videos/101?');
});

it('plays another channel, and says so, when the chosen one lacks the game', async () => {
  await renderReplay({ ...series, replays: series.replays.slice(0, 4) }, { streamLanguage: 'fr' });

  await pressButton('Play game 1');

  expect(getPageUrl()).toContain('/videos/100?');
  expect(screen.getByText("sample_fr doesn't have this game, so it plays on lec.")).toBeOnTheScreen();
});

it('offers the game after the one that played before a restart', async () => {
  const app = await renderReplay();
  await pressButton('Play game 1');
  postPlayerEvent('playing');

  await renderApp(PATH, await app.kill());

  expect(await screen.findByRole('button', { name: 'Play game 2' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Game 1, won by Sample Wolves, watched' })).toBeOnTheScreen();
});

it('offers the first game again after the last', async () => {
  await renderReplay(series, { watchedGames: [{ matchId: 'match-1', number: 4 }] });

  expect(await screen.findByRole('button', { name: 'Play game 1' })).toBeOnTheScreen();
});

it('offers no next game after the last', async () => {
  await renderReplay();

  await pressButton(/^Game 4/);

  expect(screen.queryByRole('button', { name: 'Next game' })).toBeNull();
});

it('offers the next game in the heading on a narrow phone', async () => {
  Dimensions.set({ window: { ...defaultWindow, width: 320, fontScale: 1 } });
  await renderReplay();
  await pressButton('Play game 1');

  fireEvent.press(screen.getByRole('link', { name: 'Next game, Replay' }));

  expect(getPageUrl()).toContain('startSeconds=6000');
});

it.each([
  [4, 'a stream', {}],
  [0, 'no stream', { streams: [], replays: [] }],
  [0, 'no Twitch credentials', { areReplaysEnabled: false, replays: [] }],
])('shows %i play icons for four games with %s', async (iconCount, _name, change) => {
  const playGlyph = String.fromCodePoint(ICON_GLYPHS['play-circle-outline']);
  await renderReplay({ ...series, ...change });
  await screen.findByText('Game 5');

  expect(screen.queryAllByText(playGlyph, { includeHiddenElements: true })).toHaveLength(iconCount);
});

it('plays a replay that has appeared on Reload', async () => {
  const getReplays = jest.fn(() => ({ ...series, replays: [] }));
  await renderReplay(getReplays);
  await pressButton('Play game 1');
  await screen.findByText('Replay not available yet');
  getReplays.mockReturnValue(series);

  await pressButton('Reload');

  expect(await screen.findByTestId('stream-view')).toBeOnTheScreen();
});

it('says that the replay of an old match has expired', async () => {
  await renderReplay({
    ...buildMatchReplays('AAA', { startTime: getTimeFromNow(-90 * 24 * 60) }),
    replays: [],
  });

  await pressButton('Play game 1');

  expect(screen.getByText('Replay no longer available')).toBeOnTheScreen();
});

it('says that a match without a stream has no replay', async () => {
  await renderReplay({ ...series, streams: [], replays: [] });

  expect(await screen.findByText('No replay for this match')).toBeOnTheScreen();
});

it("offers the channel's videos when the server has no Twitch credentials", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderReplay({ ...series, areReplaysEnabled: false, replays: [] });

  await pressButton('See the videos on Twitch');

  expect(openUrl).toHaveBeenLastCalledWith('https://www.twitch.tv/lec/videos');
});

it("offers the game's start in Twitch after 15 s without a player event", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderReplay();
  await pressButton('Play game 1');
  await advanceTime(15_000);

  await pressButton('Open in Twitch');

  expect(openUrl).toHaveBeenLastCalledWith('https://www.twitch.tv/videos/100?t=3000s');
});

it('removes the player when the video ends', async () => {
  await renderReplay();
  await pressButton('Play game 1');

  postPlayerEvent('offline');

  expect(screen.getByText(/^End of game/)).toBeOnTheScreen();
  expect(screen.queryByTestId('stream-view')).toBeNull();
});

it('says that a game needs a connection', async () => {
  const app = await renderReplay();
  await app.setOnline(false);

  await pressButton('Play game 1');

  expect(screen.getByText('Replays need a connection.')).toBeOnTheScreen();
});

it('keeps a running player when the connection drops', async () => {
  const app = await renderReplay();
  await pressButton('Play game 1');
  postPlayerEvent('ready');

  await app.setOnline(false);

  expect(screen.getByTestId('stream-view')).toBeOnTheScreen();
});

it('shows a skeleton while the match loads', async () => {
  await renderReplay(neverRespond);

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

it('reports a failed request', async () => {
  await renderReplay(buildFailure());

  expect(await screen.findByText("Couldn't load")).toBeOnTheScreen();
});
