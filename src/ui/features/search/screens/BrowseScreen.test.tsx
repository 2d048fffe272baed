import { fireEvent, screen } from '@testing-library/react-native';

import { buildLeague, buildPage, buildPlayerWithTeam, buildTeam, buildTeamDetail } from '@testing/builders';
import { buildFailure, neverRespond } from '@testing/fakeResponses';
import { advanceTime } from '@testing/launchElement';
import { renderApp } from '@testing/renderApp';

const wolves = buildTeam();
const tigers = buildTeam({ id: 'tigers', name: 'Seoul Tigers', code: 'TGR', leagueId: 'lck' });
const freeAgent = buildPlayerWithTeam({ handle: 'Ráfaga', role: 'coach', teamId: null, team: null });

function renderBrowse(routes = {}, options = {}) {
  return renderApp('search', {
    routes: { 'GET /teams': buildPage([wolves, tigers]), ...routes },
    ...options,
  });
}

async function typeQuery(text) {
  fireEvent.changeText(screen.getByLabelText('Search teams and players'), text);
  await advanceTime(500);
  await advanceTime(0);
}

it('shows a skeleton while loading', async () => {
  await renderBrowse({ 'GET /teams': neverRespond });

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

it('lists teams under their league', async () => {
  await renderBrowse();

  expect(await screen.findByRole('heading', { name: 'LCK' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Seoul Tigers, TGR · LCK' })).toBeOnTheScreen();
});

it('explains an empty list of teams', async () => {
  await renderBrowse({ 'GET /teams': buildPage([]) });

  expect(await screen.findByText('No teams yet')).toBeOnTheScreen();
});

it('does not search for one character', async () => {
  const app = await renderBrowse();

  await typeQuery(' r ');

  expect(app.api.getRequests('GET /search')).toHaveLength(0);
});

it('shows the results for two characters', async () => {
  await renderBrowse({ 'GET /search': { leagues: [], teams: [], players: [freeAgent] } });

  await typeQuery('ra');

  expect(await screen.findByRole('button', { name: 'Ráfaga, Coach · Free agent' })).toBeOnTheScreen();
});

it('lists a league among the results', async () => {
  await renderBrowse({ 'GET /search': { leagues: [buildLeague()], teams: [], players: [] } });

  await typeQuery('emea');

  expect(await screen.findByRole('button', { name: 'EMEA Championship, EMEA' })).toBeOnTheScreen();
});

it('keeps the previous results while the next ones load', async () => {
  const app = await renderBrowse({ 'GET /search': { leagues: [], teams: [], players: [freeAgent] } });
  await typeQuery('ra');
  await screen.findByText('Ráfaga');
  app.api.setRoute('GET /search', neverRespond);

  await typeQuery('raf');

  expect(screen.getByText('Ráfaga')).toBeOnTheScreen();
});

it('ignores a delayed response to an earlier query', async () => {
  const respondAfterDelay = () =>
    new Promise(resolve => setTimeout(resolve, 3000, { leagues: [], teams: [], players: [freeAgent] }));
  const app = await renderBrowse({ 'GET /search': respondAfterDelay });
  await typeQuery('ra');
  app.api.setRoute('GET /search', { leagues: [], teams: [tigers], players: [] });
  await typeQuery('seoul');

  await advanceTime(3000);

  expect(screen.queryByText('Ráfaga')).toBeNull();
});

it('names the text that has no results', async () => {
  await renderBrowse();

  await typeQuery('100%');

  expect(await screen.findByText('No results for “100%”')).toBeOnTheScreen();
});

it('opens a team', async () => {
  const app = await renderBrowse({ 'GET /teams/wolves': buildTeamDetail() });

  fireEvent.press(await screen.findByRole('button', { name: 'Sample Wolves, WLF · LEC' }));
  await advanceTime(0);

  expect(app.api.getRequests('GET /teams/wolves')).toHaveLength(1);
});

it('reports a failed search', async () => {
  await renderBrowse({ 'GET /search': buildFailure() });

  await typeQuery('ra');

  expect(await screen.findByText("Couldn't load")).toBeOnTheScreen();
});

it('says that a new search needs a connection', async () => {
  const app = await renderBrowse();
  await app.setOnline(false);

  await typeQuery('ra');

  expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
});

it('does not report the previous answer as the answer to a text that is loading', async () => {
  const app = await renderBrowse();
  await typeQuery('zz');
  app.api.setRoute('GET /search', neverRespond);

  await typeQuery('Fenrir');

  expect(screen.queryByText(/No results/)).toBeNull();
});

it('hides a previous result that does not match the text that is loading', async () => {
  const app = await renderBrowse({ 'GET /search': { leagues: [], teams: [], players: [freeAgent] } });
  await typeQuery('ra');
  app.api.setRoute('GET /search', neverRespond);

  await typeQuery('Fenrir');

  expect(screen.queryByText('Ráfaga')).toBeNull();
});

it.each([
  ['a team by name', 'seoul', /^Seoul Tigers,/],
  ['a team by code', 'tgr', /^Seoul Tigers,/],
  ['a player of an earlier search', 'rafa', /^Ráfaga,/],
])('finds %s offline', async (_description, text, name) => {
  const app = await renderBrowse({ 'GET /search': { leagues: [], teams: [], players: [freeAgent] } });
  await typeQuery('ra');
  await app.setOnline(false);

  await typeQuery(text);

  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

it('lists first, offline, the names in which the text starts a word', async () => {
  const hydra = buildTeam({ id: 'hydra', name: 'Incheon Hydra', code: 'HYD' });
  const ravens = buildTeam({ id: 'ravens', name: 'Lisbon Ravens', code: 'RVN' });
  const app = await renderBrowse({ 'GET /teams': buildPage([hydra, ravens]) });
  await app.setOnline(false);

  await typeQuery('ra');

  const [firstRow] = screen.getAllByRole('button', { name: /^(Incheon|Lisbon)/ });
  expect(firstRow).toHaveAccessibleName(/^Lisbon Ravens/);
});
