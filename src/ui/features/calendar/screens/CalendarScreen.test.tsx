import { fireEvent, screen } from '@testing-library/react-native';

import { buildUser } from '@testing/accountBuilders';
import { buildLeague, buildMatch, buildMatchDetail, buildPage, buildTeam } from '@testing/builders';
import { findListedCodes, renderCalendar } from '@testing/calendar';
import { buildFailure, neverRespond } from '@testing/fakeResponses';
import { advanceTime } from '@testing/launchElement';
import { buildLeagueDetail } from '@testing/leagueBuilders';
import { renderApp } from '@testing/renderApp';
import { pressControl } from '@testing/userActions';

const tigers = buildTeam({ id: 'tigers', name: 'Séoul Tigers', code: 'TGR', leagueId: 'lck' });

function buildLeagueMatch(code, startTime, teamA) {
  return buildMatch({ id: teamA.code, league: buildLeague({ code }), startTime, teamA: buildTeam(teamA) });
}

const matches = [
  buildLeagueMatch('LEC', '2027-01-23T19:00:00Z', { code: 'WLF' }),
  buildLeagueMatch('LCK', '2027-01-24T08:00:00Z', tigers),
  buildLeagueMatch('LEC', '2027-01-24T17:00:00Z', { id: 'foxes', code: 'FOX' }),
  buildLeagueMatch('MSI', '2027-02-02T08:00:00Z', { id: 'owls', code: 'OWL' }),
];
const teamRoutes = { 'GET /teams': buildPage([buildTeam(), tigers]) };

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-23T17:00:00Z') });
});

describe('states', () => {
  it('lists today and the following days under day and stage headings', async () => {
    await renderCalendar(matches);
    await screen.findByRole('button', { name: /^(?!Remind).*, MSI, / });

    expect(await findListedCodes()).toEqual(['WLF', 'TGR', 'FOX', 'OWL']);
    expect(screen.getByRole('heading', { name: 'Tomorrow' })).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Tuesday 2 February' })).toBeOnTheScreen();
    expect(screen.getByRole('link', { name: 'LCK, Regular Season · Week 3' })).toBeOnTheScreen();
  });

  it('requests no teams until their picker opens', async () => {
    const app = await renderCalendar(matches);
    await findListedCodes();

    expect(app.api.getRequests('GET /matches')).toHaveLength(1);
    expect(app.api.getRequests('GET /teams')).toHaveLength(0);
  });

  it('shows a skeleton while loading', async () => {
    await renderApp('calendar', { routes: { 'GET /matches': neverRespond } });

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('explains the off-season when no filter is set', async () => {
    await renderCalendar([]);

    expect(await screen.findByText('No matches scheduled yet')).toBeOnTheScreen();
  });

  it('loads on Retry after an error', async () => {
    const app = await renderApp('calendar', { routes: { 'GET /matches': buildFailure() } });
    await screen.findByText("Couldn't load");
    app.api.setRoute('GET /matches', buildPage([matches[0]]));

    await pressControl('Retry');

    expect(await findListedCodes()).toEqual(['WLF']);
  });

  it('shows the cached list under the offline banner after a restart', async () => {
    const app = await renderCalendar([matches[0]]);
    await findListedCodes();

    await renderApp('calendar', { ...(await app.kill()), isOnline: false });

    expect(await findListedCodes()).toEqual(['WLF']);
    expect(screen.getByText('Offline – last updated 18:00')).toBeOnTheScreen();
  });

  it('loads the next page near the end of the list', async () => {
    const pages = { first: buildPage([matches[0]], 'second'), second: buildPage([matches[1]]) };
    await renderApp('calendar', {
      routes: { 'GET /matches': ({ query }) => pages[query.cursor ?? 'first'] },
    });

    expect(await screen.findByText('Tomorrow')).toBeOnTheScreen();
    expect(await findListedCodes()).toEqual(['WLF', 'TGR']);
  });
});

describe('navigation', () => {
  it.each([
    { control: /^Sample Wolves vs/, expected: 'Head to head' },
    { control: 'LEC, Regular Season · Week 3', expected: 'Standings' },
  ])('opens the screen behind $control', async ({ control, expected }) => {
    const routes = { 'GET /matches/WLF': buildMatchDetail(), 'GET /leagues/lec': buildLeagueDetail() };
    await renderCalendar([matches[0]], { routes });

    fireEvent.press(await screen.findByLabelText(control));

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });
});

describe('filters', () => {
  it('combines a league and a day', async () => {
    await renderCalendar(matches);

    await pressControl('LCK', 'checkbox');
    await pressControl('Tomorrow, Sunday 24 January', 'tab');

    expect(await findListedCodes()).toEqual(['TGR']);
  });

  it('combines several leagues, with one chip for international events', async () => {
    await renderCalendar(matches);

    await pressControl('LCK', 'checkbox');
    await pressControl('International', 'checkbox');

    expect(await findListedCodes()).toEqual(['TGR', 'OWL']);
  });

  it('extends one day with "Show following days"', async () => {
    await renderCalendar(matches);
    await pressControl('Tomorrow, Sunday 24 January', 'tab');

    await pressControl('Show following days');

    expect(await findListedCodes()).toEqual(['TGR', 'FOX', 'OWL']);
  });

  it('keeps the day on screen while the following days load', async () => {
    const app = await renderCalendar(matches);
    await pressControl('Tomorrow, Sunday 24 January', 'tab');
    app.api.setRoute('GET /matches', neverRespond);

    await pressControl('Show following days');

    expect(await findListedCodes()).toEqual(['TGR', 'FOX']);
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  it('restores the following days when Today is picked', async () => {
    await renderCalendar(matches);
    await pressControl('Tomorrow, Sunday 24 January', 'tab');

    await pressControl('Today, Saturday 23 January', 'tab');

    expect(await findListedCodes()).toEqual(['WLF', 'TGR', 'FOX', 'OWL']);
  });

  it("names stages and rounds in the app's language", async () => {
    await renderCalendar([matches[0]], { preferences: { language: 'fr' } });

    expect(await screen.findByText('Saison régulière · Semaine 3')).toBeOnTheScreen();
  });

  it.each(['seoul', ' TIGERS ', 'tgr'])('picks a team found by "%s"', async query => {
    await renderCalendar(matches, { routes: teamRoutes });
    await pressControl('All teams');
    fireEvent.changeText(await screen.findByRole('searchbox'), query);

    fireEvent.press(await screen.findByRole('button', { name: /^[^,]+, \w+ · L\w+$/ }));
    await advanceTime(1_000);

    expect(await findListedCodes()).toEqual(['TGR']);
    expect(screen.getByRole('button', { name: 'Remove the Séoul Tigers filter' })).toBeOnTheScreen();
  });

  it.each([
    { teams: teamRoutes['GET /teams'], expected: 'No team found' },
    { teams: buildFailure(), expected: "Couldn't load" },
  ])('says "$expected" in the team picker', async ({ teams, expected }) => {
    await renderCalendar(matches, { routes: { 'GET /teams': teams } });
    await pressControl('All teams');

    fireEvent.changeText(await screen.findByRole('searchbox'), 'zebra');

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  it('requests favourites only for a signed-in user', async () => {
    const app = await renderCalendar(matches, { user: buildUser() });

    await pressControl('Favourites only', 'switch');

    expect(app.api.getRequests('GET /matches').at(-1).query.favourites).toBe('true');
  });

  it('offers a guest no "Favourites only" switch', async () => {
    await renderCalendar(matches);
    await findListedCodes();

    expect(screen.queryByRole('switch')).not.toBeOnTheScreen();
  });

  it('restores the list with Clear filters when nothing matches', async () => {
    await renderCalendar(matches);
    await pressControl('LCP', 'checkbox');
    await pressControl('Monday 25 January', 'tab');
    await screen.findByText('No matches for these filters');

    await pressControl('Clear filters');

    expect(await findListedCodes()).toEqual(['WLF', 'TGR', 'FOX', 'OWL']);
  });
});
