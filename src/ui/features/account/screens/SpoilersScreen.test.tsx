import { screen } from '@testing-library/react-native';

import { loadStore } from '@data/store/persistence';
import { selectSpoilerSettings } from '@data/store/preferences';
import { renderApp } from '@testing/renderApp';
import { pressControl } from '@testing/userActions';

function renderSpoilers(spoilers, options = {}) {
  return renderApp('account/spoilers', { preferences: { spoilers }, ...options });
}

it.each([
  ['LEC', null, ['lck', 'lpl', 'lcs', 'lcp', 'worlds', 'msi', 'fst']],
  ['International', ['lck'], ['lck', 'worlds', 'msi', 'fst']],
  ['International', ['lec', 'lck', 'lpl', 'lcs', 'lcp'], null],
])('toggles %s in the selection %j, offline too', async (name, leagueIds, expected) => {
  await renderSpoilers({ isEnabled: true, leagueIds }, { isOnline: false });

  await pressControl(name, 'checkbox');

  expect(selectSpoilerSettings((await loadStore()).getState()).leagueIds).toEqual(expected);
});

it('disables the leagues while protection is off', async () => {
  await renderSpoilers({ isEnabled: false });

  expect(await screen.findByRole('checkbox', { name: 'LCK' })).toBeDisabled();
});

it.each([
  [[], 'None'],
  [['lck', 'lpl'], 'LCK, LPL'],
  [['lec', 'lck', 'lpl'], '3 of 6'],
])('summarises the selection %j on Account', async (leagueIds, summary) => {
  await renderApp('account', { preferences: { spoilers: { isEnabled: true, leagueIds } } });

  expect(await screen.findByRole('button', { name: `Leagues to hide, ${summary}` })).toBeOnTheScreen();
});
