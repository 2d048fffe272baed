import { screen } from '@testing-library/react-native';

import { buildPage, buildPlayerWithTeam, buildUser } from '@testing/builders';
import { renderApp } from '@testing/renderApp';
import { pressControl } from '@testing/userActions';

function listPlayers({ query }) {
  return buildPage(query.league === 'lec' ? [buildPlayerWithTeam({ id: 'tundra', handle: 'Tundra' })] : []);
}

async function openAddPlayers() {
  const app = await renderApp('favourites', { user: buildUser(), routes: { 'GET /players': listPlayers } });
  await pressControl(/^Players/, 'tab');
  await pressControl('Add players');
  return app;
}

it('lists players to star from "Add players"', async () => {
  const app = await openAddPlayers();

  await pressControl('Add Tundra to favourites');

  expect(app.api.account.favourites).toMatchObject([{ kind: 'player', targetId: 'tundra' }]);
});

it('says that the chosen league has no players yet', async () => {
  await openAddPlayers();

  await pressControl('LCK', 'radio');

  expect(screen.getByText('No players yet')).toBeOnTheScreen();
});
