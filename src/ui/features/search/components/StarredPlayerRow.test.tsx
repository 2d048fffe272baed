import { fireEvent, screen } from '@testing-library/react-native';

import { buildPlayerWithTeam } from '@testing/builders';
import { renderApp } from '@testing/renderApp';

it.each([
  ['holm', 'Kestrel, Mikkel Holm · Mid · Sample Wolves'],
  ['kest', 'Kestrel, Mid · Sample Wolves'],
])('shows the full name only when it is why "%s" matched', async (query, name) => {
  const players = [buildPlayerWithTeam({ fullName: 'Mikkel Holm' })];
  await renderApp('search', { routes: { 'GET /search': { leagues: [], teams: [], players } } });

  fireEvent.changeText(screen.getByLabelText('Search teams and players'), query);

  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});
