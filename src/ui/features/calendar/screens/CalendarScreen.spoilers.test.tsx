import { screen } from '@testing-library/react-native';

import { buildFavourite, buildUser } from '@testing/accountBuilders';
import { buildMatch, buildPage, buildTeam } from '@testing/builders';
import { findListedCodes, renderCalendar } from '@testing/calendar';
import { renderApp } from '@testing/renderApp';
import { getScreenContent } from '@testing/screenContent';
import { pressControl } from '@testing/userActions';

const tigers = buildTeam({ id: 'tigers', name: 'Seoul Tigers', code: 'TGR' });

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-23T17:00:00Z') });
});

const preferences = { spoilers: { isEnabled: true } };
const semifinal = { id: 'semifinal', status: 'completed', startTime: '2027-01-23T12:00:00Z' };
const final = { id: 'final', previousMatchIds: ['semifinal'], startTime: '2027-01-24T12:00:00Z' };

async function renderContent(scores, finalist, applyFilter = async () => {}) {
  const listed = [
    buildMatch({ ...semifinal, ...scores }),
    buildMatch({ ...final, teamA: finalist, teamB: tigers }),
  ];
  const app = await renderCalendar(listed, {
    preferences,
    routes: { 'GET /teams': buildPage([buildTeam()]) },
  });
  await applyFilter();
  await screen.findByText('Completed');
  const content = getScreenContent();
  await app.kill();
  return content;
}

async function filterByWolves() {
  await pressControl('All teams');
  await pressControl('Sample Wolves, WLF · LEC');
}

it.each([
  ['without a filter', undefined],
  ['under a team filter', filterByWolves],
])('renders opposite results identically %s', async (_name, applyFilter) => {
  const ravens = buildTeam({ id: 'ravens', name: 'Lisbon Ravens', code: 'RVN' });

  const win = await renderContent({ scoreA: 2, scoreB: 0 }, buildTeam(), applyFilter);
  const loss = await renderContent({ scoreA: 1, scoreB: 2 }, ravens, applyFilter);

  expect(win).toBe(loss);
});

it("pages past a favourite team's hidden playoff matches", async () => {
  const pages = {
    first: buildPage([buildMatch(final)], 'second'),
    second: buildPage([buildMatch({ teamA: tigers })]),
  };
  await renderApp('calendar', {
    preferences,
    user: buildUser(),
    account: { favourites: [buildFavourite()] },
    routes: { 'GET /matches': ({ query }) => pages[query.cursor ?? 'first'] },
  });

  await pressControl('Favourites only', 'switch');

  expect(await findListedCodes()).toEqual(['TGR']);
  expect(screen.queryByText('Hidden')).not.toBeOnTheScreen();
});
