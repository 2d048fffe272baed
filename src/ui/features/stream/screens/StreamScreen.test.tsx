import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions, Linking } from 'react-native';

import { buildMatch, buildMatchDetail } from '@testing/builders';
import { buildFailure, neverRespond } from '@testing/fakeResponses';
import { advanceTime } from '@testing/launchElement';
import { renderApp } from '@testing/renderApp';
import { getScreenContent } from '@testing/screenContent';

const match = buildMatchDetail({ status: 'live', twitchChannel: 'lec' });
const otherMatch = { id: 'match-2', status: 'live', twitchChannel: 'lck', scoreA: 1 };
const portraitWindow = Dimensions.get('window');

afterEach(() => act(() => Dimensions.set({ window: portraitWindow })));

async function renderStream(matchDetail = match, { routes, preferences } = {}) {
  const app = await renderApp('matches/match-1', {
    routes: { 'GET /matches/match-1': matchDetail, ...routes },
    preferences,
  });
  fireEvent.press(await screen.findByRole('button', { name: 'Watch' }));
  await advanceTime(0);
  return app;
}

async function switchToOtherMatch(responder) {
  const otherLiveMatches = [buildMatch(otherMatch)];
  await renderStream({ ...match, otherLiveMatches }, { routes: { 'GET /matches/match-2': responder } });
  fireEvent.press(await screen.findByRole('button', { name: /1 to 0/ }));
  await advanceTime(0);
}

async function postPlayerEvent(type) {
  fireEvent(await screen.findByTestId('stream-view'), 'message', JSON.stringify({ type }));
}

it.each(['matches/match-1/stream', 'Stream?matchId=match-1'])(
  'does not open from the link %s',
  async path => {
    await renderApp(path, { routes: { 'GET /matches/match-1': match } });

    expect(await screen.findByText('Nothing here')).toBeOnTheScreen();
  },
);

it('shows a skeleton while another match loads', async () => {
  await switchToOtherMatch(neverRespond);

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

it("loads the API's page for the channel under the match title", async () => {
  await renderStream();

  expect(await screen.findByTestId('stream-view')).toHaveProp('url', 'https://api.laneside.test/streams/lec');
  expect(screen.getByRole('heading', { name: 'Sample Wolves vs Lisbon Ravens' })).toBeOnTheScreen();
});

it('uncovers the player when it is ready', async () => {
  await renderStream();

  await postPlayerEvent('ready');

  expect(screen.queryByLabelText('Loading the stream')).toBeNull();
});

it('keeps waiting after a message that is not a player event', async () => {
  await renderStream();

  await postPlayerEvent('advertisement');

  expect(screen.getByLabelText('Loading the stream')).toBeOnTheScreen();
});

it('reports an offline channel, also when the player becomes ready afterwards', async () => {
  await renderStream();

  await postPlayerEvent('offline');
  await postPlayerEvent('ready');

  expect(screen.getByText('Stream not live yet')).toBeOnTheScreen();
});

it.each([
  [{ status: 'completed', scoreA: 2 }],
  [{ status: 'completed', scoreA: 2, isForfeit: true }],
  [{ status: 'cancelled' }],
  [{ status: 'postponed' }],
])('reports a channel that goes offline after the match became %j', async change => {
  const app = await renderStream();
  await postPlayerEvent('online');
  await app.sendEvent('match', buildMatch(change));
  await advanceTime(100);

  await postPlayerEvent('offline');

  expect(screen.getByText('The stream has ended')).toBeOnTheScreen();
});

it('plays when an offline channel goes live', async () => {
  await renderStream();
  await postPlayerEvent('offline');

  await postPlayerEvent('online');

  expect(screen.queryByText('Stream not live yet')).toBeNull();
});

it('fails after 15 s without a player event', async () => {
  await renderStream();
  await screen.findByTestId('stream-view');

  await advanceTime(15_000);

  expect(screen.getByText("Couldn't play the stream")).toBeOnTheScreen();
});

it('loads the page again on Reload', async () => {
  await renderStream();
  fireEvent(await screen.findByTestId('stream-view'), 'failure');

  fireEvent.press(screen.getByRole('button', { name: 'Reload' }));

  expect(screen.getByTestId('stream-view')).toBeOnTheScreen();
});

it('opens the website when the Twitch app is not installed', async () => {
  const openUrl = jest
    .spyOn(Linking, 'openURL')
    .mockRejectedValueOnce(new Error('No handler'))
    .mockResolvedValue(true);
  await renderStream();
  await postPlayerEvent('error');

  fireEvent.press(screen.getByRole('button', { name: 'Open in Twitch' }));

  await waitFor(() =>
    expect(openUrl.mock.calls).toEqual([['twitch://stream/lec'], ['https://www.twitch.tv/lec']]),
  );
});

it('removes the player when another screen covers it', async () => {
  await renderStream();
  await postPlayerEvent('online');

  fireEvent.press(screen.getByRole('link', { name: /^LEC/ }));
  await advanceTime(0);

  expect(screen.queryByTestId('stream-view', { includeHiddenElements: true })).toBeNull();
});

it('fills the screen in landscape without reloading the player', async () => {
  await renderStream();
  await postPlayerEvent('online');

  act(() => Dimensions.set({ window: { ...portraitWindow, width: 844, height: 390 } }));

  expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
  expect(screen.queryByLabelText('Loading the stream')).toBeNull();
});

it('switches to another live match', async () => {
  await switchToOtherMatch(buildMatchDetail(otherMatch));

  await waitFor(() =>
    expect(screen.getByTestId('stream-view')).toHaveProp('url', expect.stringMatching(/lck$/)),
  );
});

it('explains that a match has lost its channel', async () => {
  const getMatch = jest.fn(() => match);
  await renderStream(match, { routes: { 'GET /matches/match-1': getMatch } });
  getMatch.mockReturnValue(buildMatchDetail({ status: 'live', twitchChannel: null }));

  await advanceTime(30_000);

  expect(await screen.findByText('No stream for this match')).toBeOnTheScreen();
});

it('reports a failed request', async () => {
  await switchToOtherMatch(buildFailure());

  expect(await screen.findByText("Couldn't load")).toBeOnTheScreen();
});

it('shows the banner when the connection drops', async () => {
  const app = await renderStream();
  await postPlayerEvent('online');

  await app.setOnline(false);

  expect(screen.getByText(/^Offline – last updated/)).toBeOnTheScreen();
});

it('renders opposite scores identically while spoilers are hidden', async () => {
  async function renderScore(score) {
    const app = await renderStream(
      { ...match, ...score },
      { preferences: { spoilers: { isEnabled: true } } },
    );
    await screen.findByText('? – ?');
    const content = getScreenContent();
    await app.kill();
    return content;
  }

  expect(await renderScore({ scoreA: 1 })).toEqual(await renderScore({ scoreB: 1 }));
});
