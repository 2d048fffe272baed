import { fireEvent, screen } from '@testing-library/react-native';

import { buildMatchDetail } from '@testing/builders';
import { advanceTime } from '@testing/launchElement';
import { renderApp } from '@testing/renderApp';

const english = { channel: 'lec', language: 'en', isOfficial: true };
const french = { channel: 'sample_fr', language: 'fr', isOfficial: false };
const portuguese = { channel: 'sample_pt', language: 'pt-br', isOfficial: false };

async function renderStreams(streams, preferences = {}, overrides = {}) {
  const twitchChannel = streams.find(stream => stream.isOfficial)?.channel ?? null;
  const app = await renderApp('matches/match-1', {
    routes: {
      'GET /matches/match-1': buildMatchDetail({ status: 'live', twitchChannel, streams, ...overrides }),
    },
    preferences,
  });
  fireEvent.press(await screen.findByRole('button', { name: /^(Watch|Regarder|Ver en directo)$/ }));
  await advanceTime(0);
  return app;
}

function getPlayingChannel() {
  return screen.getByTestId('stream-view').props.url.split('/').at(-1);
}

it.each([
  ['the language chosen last', { streamLanguage: 'pt', language: 'fr' }, 'sample_pt'],
  ["the app's language without the one chosen last", { streamLanguage: 'ko', language: 'fr' }, 'sample_fr'],
  ["English without the app's language", { language: 'es' }, 'lec'],
])('plays %s', async (_name, preferences, expectedChannel) => {
  await renderStreams([english, french, portuguese], preferences);

  expect(getPlayingChannel()).toBe(expectedChannel);
});

it('offers Watch for a match with only an unofficial stream', async () => {
  await renderStreams([french]);

  expect(getPlayingChannel()).toBe('sample_fr');
});

it('names each language in its own words', async () => {
  await renderStreams([english, portuguese, { channel: 'sample_xx', language: null, isOfficial: false }]);

  expect(screen.getByRole('radio', { name: 'English, Official · lec' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'Português, sample_pt' })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Other language, sample_xx' })).toBeOnTheScreen();
});

it('switches to a second channel of the same language', async () => {
  await renderStreams([english, { channel: 'sample_en', language: 'en', isOfficial: false }]);

  fireEvent.press(screen.getByRole('radio', { name: 'English, sample_en' }));

  expect(getPlayingChannel()).toBe('sample_en');
});

it('remembers the language after a restart', async () => {
  const app = await renderStreams([english, french]);
  fireEvent.press(screen.getByRole('radio', { name: /^Français/ }));

  await renderApp('matches/match-1', await app.kill());
  fireEvent.press(await screen.findByRole('button', { name: 'Watch' }));
  await advanceTime(0);

  expect(getPlayingChannel()).toBe('sample_fr');
});

it('says when the running game started', async () => {
  const liveGame = { startTime: new Date(Date.now() - 14 * 60_000).toISOString() };

  await renderStreams([english], {}, { scoreA: 1, scoreB: 1, liveGame });

  expect(screen.getByRole('link', { name: 'LEC, Game 3 · started 14 min ago' })).toBeOnTheScreen();
});
