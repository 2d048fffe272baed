import { act, screen } from '@testing-library/react-native';

import { getSliceStorageKey, QUERY_CACHE_STORAGE_KEY } from '@data/storage/keys';
import { buildHome, buildMatch, buildMatchDetail, buildPage } from '@testing/builders';
import { foxes, wolves } from '@testing/knockoutBuilders';
import { renderApp } from '@testing/renderApp';
import { enterCredentials, pressControl } from '@testing/userActions';

const QUESTION = 'Do you watch matches later?';

const routes = {
  'GET /home': buildHome({ liveMatches: [buildMatch({ status: 'live', scoreA: 1 })] }),
  'GET /matches/match-1': buildMatchDetail(),
  'GET /teams': buildPage([wolves, foxes]),
};

function renderFreshInstall(path = '') {
  return renderApp(path, { routes, storage: {} });
}

it.each(['', null])('asks before it requests any score, when launched with the path %j', async path => {
  const app = await renderFreshInstall(path);

  expect(await screen.findByRole('heading', { name: QUESTION })).toBeOnTheScreen();
  expect(app.api.getRequests('GET /home')).toEqual([]);
});

it.each([
  [/^Hide results/, /score hidden$/],
  [/^Show results/, /1 to 0$/],
])('applies the answer %s to Home', async (choice, expectedLabel) => {
  await renderFreshInstall();

  await pressControl(choice, 'radio');
  await pressControl('Next: pick your teams');
  await pressControl('Skip');

  expect(await screen.findByRole('button', { name: expectedLabel })).toBeOnTheScreen();
});

it('shows results when the question is skipped', async () => {
  await renderFreshInstall();

  await pressControl('Skip');
  await pressControl('Skip');

  expect(await screen.findByRole('button', { name: /1 to 0$/ })).toBeOnTheScreen();
});

it("reveals the example's score on a tap", async () => {
  await renderFreshInstall();

  await pressControl('Show Example');

  expect(screen.getByText('2 – 1')).toBeOnTheScreen();
});

it.each(['Skip', 'Next: pick your teams'])('does not ask again after %s', async label => {
  const app = await renderFreshInstall();
  await pressControl(label);

  await renderApp('', await app.kill());

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});

it.each(['', 'matches/match-1'])('asks at the launch after one at "%s" without an answer', async path => {
  const app = await renderFreshInstall(path);

  await renderApp('', await app.kill());

  expect(await screen.findByText(QUESTION)).toBeOnTheScreen();
});

it.each([
  [getSliceStorageKey('clock'), '{"version":1,"state":{"offsetMs":0,"lastChangedAt":0}}'],
  [QUERY_CACHE_STORAGE_KEY, '{"buster":"1.0.0","timestamp":0,"clientState":{"queries":[],"mutations":[]}}'],
])('does not ask on a phone that has stored %s', async (key, value) => {
  await renderApp('', { routes, storage: { [key]: value } });

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});

it('opens a link directly', async () => {
  await renderFreshInstall('matches/match-1');

  expect(await screen.findByRole('button', { name: 'Share' })).toBeOnTheScreen();
});

it('opens a tapped notification above the question', async () => {
  const app = await renderFreshInstall();
  await screen.findByText(QUESTION);

  await act(async () => app.services.pushChannel.tapNotification('/matches/match-1'));

  expect(await screen.findByRole('button', { name: 'Share' })).toBeOnTheScreen();
});

it('adds every picked team once the guest has signed in', async () => {
  const app = await renderFreshInstall();
  await pressControl('Skip');
  await pressControl('Sample Wolves', 'checkbox');
  await pressControl('Ember Foxes', 'checkbox');
  await pressControl('Follow 2 teams');
  await screen.findByText('Keep your 2 teams');

  await enterCredentials();
  await pressControl('Sign in');

  expect(app.api.account.favourites.map(favourite => favourite.targetId)).toEqual(['wolves', 'foxes']);
});
