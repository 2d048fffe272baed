import { screen } from '@testing-library/react-native';

import { buildFavourite, buildUser } from '@testing/accountBuilders';
import { buildHome, buildMatch } from '@testing/builders';
import { buildPlayoffs, wolves } from '@testing/knockoutBuilders';
import { renderApp } from '@testing/renderApp';
import { pressControl } from '@testing/userActions';

const hidden = { preferences: { spoilers: { isEnabled: true } } };

function buildSeries(matchOverrides = {}, overrides = {}) {
  const match = buildMatch({ status: 'completed', scoreA: 2, scoreB: 1, ...matchOverrides });
  return { match, rankA: 1, rankB: 2, isElimination: false, ...overrides };
}

async function renderCatchUp(catchUp, options = {}) {
  const home = buildHome({ catchUp, isPersonalised: 'user' in options });
  const app = await renderApp('', { routes: { 'GET /home': home }, ...options });
  await screen.findByRole('heading', { name: /next matches/i });
  return app;
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-23T17:00:00Z') });
});

it('shows the score, and the ranks from before the series', async () => {
  await renderCatchUp([buildSeries()]);

  expect(screen.getByText('2 – 1')).toBeOnTheScreen();
  expect(screen.getByText('LEC · 1st against 2nd')).toBeOnTheScreen();
});

it('names an elimination match', async () => {
  await renderCatchUp([buildSeries({}, { isElimination: true })], hidden);

  expect(screen.getByText('LEC · Elimination match')).toBeOnTheScreen();
});

it('shows the round instead of the ranks while results are hidden', async () => {
  await renderCatchUp([buildSeries()], hidden);

  expect(screen.getByText('LEC · Week 3')).toBeOnTheScreen();
});

it('reveals a score on a tap', async () => {
  await renderCatchUp([buildSeries()], hidden);

  await pressControl('Show Sample Wolves vs Lisbon Ravens');

  expect(screen.getByText('2 – 1')).toBeOnTheScreen();
});

it('reveals hidden teams without their score', async () => {
  await renderCatchUp([buildSeries({ hasSeededTeam: true })], hidden);

  await pressControl('Show teams');

  expect(screen.getByText('Sample Wolves vs Lisbon Ravens')).toBeOnTheScreen();
  expect(screen.queryByText('2 – 1')).not.toBeOnTheScreen();
});

it('opens the replay with Play', async () => {
  const app = await renderCatchUp([buildSeries()], hidden);

  await pressControl('Play Sample Wolves vs Lisbon Ravens');

  expect(app.api.getRequests('GET /matches/match-1/replays')).toHaveLength(1);
});

it('is removed by Clear', async () => {
  await renderCatchUp([buildSeries()]);

  await pressControl('Clear, While you were away', 'link');

  expect(screen.queryByText('While you were away')).not.toBeOnTheScreen();
});

it('returns with Undo', async () => {
  await renderCatchUp([buildSeries()]);
  await pressControl('Clear, While you were away', 'link');

  await pressControl('Undo');

  expect(screen.getByText('While you were away')).toBeOnTheScreen();
});

it('lists only the series that ended after the last Clear', async () => {
  const catchUp = [buildSeries({ id: 'new', scoreB: 0 }), buildSeries({ id: 'old' })];

  await renderCatchUp(catchUp, { preferences: { clearedMatchIds: ['old'] } });

  expect(screen.getAllByText(/^\d – \d$/)).toEqual([screen.getByText('2 – 0')]);
});

it('lists the series after the fifth on a tap', async () => {
  await renderCatchUp(Array.from({ length: 7 }, (_, index) => buildSeries({ id: `series-${index}` })));

  await pressControl('Earlier series (2)');

  expect(screen.getAllByText('2 – 1')).toHaveLength(7);
});

it("brings back a favourite's omitted rounds one at a time, without their scores", async () => {
  const { semifinal, final } = buildPlayoffs(wolves);
  await renderCatchUp(
    [buildSeries({ ...final, status: 'completed' }), buildSeries({ ...semifinal, hasSeededTeam: true })],
    {
      ...hidden,
      user: buildUser(),
      account: { favourites: [buildFavourite()] },
    },
  );

  await pressControl('Show matches that are left out');

  expect(screen.getByRole('button', { name: 'Show Sample Wolves vs Lisbon Ravens' })).toBeOnTheScreen();
  expect(screen.queryByText('LEC · Final')).not.toBeOnTheScreen();
});
