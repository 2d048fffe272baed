import { fireEvent, screen } from '@testing-library/react-native';

import { buildFavourite, buildUser } from '@testing/accountBuilders';
import { buildLeague, buildPage, buildPlayerWithTeam, buildTeam } from '@testing/builders';
import { renderApp } from '@testing/renderApp';
import { pressControl } from '@testing/userActions';

function listPlayers({ query }) {
  return buildPage(query.league === 'lec' ? [buildPlayerWithTeam({ id: 'tundra', handle: 'Tundra' })] : []);
}

async function openAddPlayers(favourites = []) {
  const routes = { 'GET /players': listPlayers };
  const app = await renderApp('favourites', { user: buildUser(), routes, account: { favourites } });
  await pressControl(/^Players/, 'tab');
  await pressControl('Add players');
  return app;
}

it('lists players to star from "Add players"', async () => {
  const app = await openAddPlayers();

  await pressControl('Add Tundra to favourites');

  expect(app.api.account.favourites).toMatchObject([{ kind: 'player', targetId: 'tundra' }]);
});

it('finds a listed player offline', async () => {
  const app = await openAddPlayers();
  await screen.findByRole('button', { name: 'Add Tundra to favourites' });
  await app.setOnline(false);

  fireEvent.changeText(screen.getByLabelText(/^Search teams/), 'tund');

  expect(await screen.findByRole('button', { name: 'Add Tundra to favourites' })).toBeOnTheScreen();
});

it('says that the chosen league has no players yet', async () => {
  await openAddPlayers();

  await pressControl('LCK', 'radio');

  expect(screen.getByText('No players yet')).toBeOnTheScreen();
});

it.each([
  ['team', 'LCK', { kind: 'team', team: buildTeam({ leagueId: 'lck' }) }],
  ['league', 'LPL', { kind: 'league', league: buildLeague({ id: 'lpl', code: 'LPL' }) }],
  ['event', 'LEC', { kind: 'league', league: buildLeague({ id: 'msi', code: 'MSI' }) }],
])('with a favourite %s, opens on %s', async (_case, leagueCode, favourite) => {
  await openAddPlayers([buildFavourite(favourite)]);

  expect(screen.getByRole('radio', { name: leagueCode })).toBeChecked();
});
