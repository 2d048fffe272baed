import { screen } from '@testing-library/react-native';

import { buildUser } from '@testing/accountBuilders';
import { buildPage, buildTeam } from '@testing/builders';
import { buildFailure, neverRespond } from '@testing/fakeResponses';
import { renderApp } from '@testing/renderApp';
import { pressControl } from '@testing/userActions';

const teams = buildPage([buildTeam(), buildTeam({ id: 'tigers', name: 'Seoul Tigers', leagueId: 'lck' })]);

function renderPicker(responder = teams, options = {}) {
  return renderApp('onboarding', { user: buildUser(), routes: { 'GET /teams': responder }, ...options });
}

it('shows a skeleton while loading', async () => {
  await renderPicker(neverRespond);

  expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

it('follows the teams picked in several leagues', async () => {
  const app = await renderPicker();
  await pressControl('Sample Wolves', 'checkbox');
  await pressControl('LCK', 'radio');
  await pressControl('Seoul Tigers', 'checkbox');

  await pressControl('Follow 2 teams');

  expect(app.api.account.favourites.map(favourite => favourite.targetId)).toEqual(['wolves', 'tigers']);
});

it('opens Home once the picked teams are followed', async () => {
  await renderPicker();
  await pressControl('Sample Wolves', 'checkbox');

  await pressControl('Follow 1 team');

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

it('deselects a team on a second tap', async () => {
  await renderPicker();
  await pressControl('Sample Wolves', 'checkbox');

  await pressControl('Sample Wolves', 'checkbox');

  expect(screen.getByRole('button', { name: 'Pick your teams' })).toBeDisabled();
});

it('shows the empty state for a league without teams', async () => {
  await renderPicker();

  await pressControl('LCP', 'radio');

  expect(screen.getByText('No teams announced yet')).toBeOnTheScreen();
});

it('retries after a failure', async () => {
  const app = await renderPicker(buildFailure());
  await screen.findByText("Couldn't load");
  app.api.setRoute('GET /teams', teams);

  await pressControl('Retry');

  expect(screen.getByRole('checkbox', { name: 'Sample Wolves' })).toBeOnTheScreen();
});

it('can be skipped offline', async () => {
  await renderPicker(teams, { isOnline: false });

  await pressControl('Skip');

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});
