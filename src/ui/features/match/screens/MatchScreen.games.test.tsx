import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildMatch, buildPlayer, getTimeFromNow } from '@testing/builders';
import { buildGameSummary } from '@testing/gameBuilders';
import { advanceTime } from '@testing/launchElement';
import { buildContext, buildSeries, renderMatch } from '@testing/matchDetail';

const GAME_LABEL =
  'Game 1, won by Sample Wolves, 31:12, 18 – 9 kills, Sample Wolves picks: Ember, Lisbon Ravens picks: Rime';
const live = { ...buildSeries('live', ['wolves']), games: [buildGameSummary()] };

function buildLineUps() {
  const { sideA, sideB } = buildContext();
  return {
    sideA: { ...sideA, lineUp: [buildPlayer({ id: 'swift', handle: 'Swift' })] },
    sideB: { ...sideB, lineUp: [buildPlayer({ id: 'fado', handle: 'Fado' })] },
  };
}

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-23T17:00:00Z') }));

describe('a live series', () => {
  it('counts the minutes since the game started', async () => {
    await renderMatch({ ...live, liveGame: { startTime: getTimeFromNow(-13) } });

    await advanceTime(70_000);

    expect(screen.getByText('Game 2 · started 14 min ago')).toBeOnTheScreen();
  });

  it('says that a game has just started', async () => {
    await renderMatch({ ...live, liveGame: { startTime: getTimeFromNow(0) } });

    expect(screen.getByText('Game 2 · just started')).toBeOnTheScreen();
  });

  it('names a game in progress whose start is unknown', async () => {
    await renderMatch({ ...live, liveGame: { startTime: null } });

    expect(screen.getByText('In progress')).toBeOnTheScreen();
    expect(screen.queryByText('Between games')).not.toBeOnTheScreen();
  });

  it('has no game in progress between games', async () => {
    await renderMatch(live);

    expect(screen.getByText('Between games')).toBeOnTheScreen();
    expect(screen.queryByText('In progress')).not.toBeOnTheScreen();
  });

  it('names no game while the score is hidden', async () => {
    await renderMatch(
      { ...live, liveGame: { startTime: getTimeFromNow(-13) } },
      { preferences: { spoilers: { isEnabled: true } } },
    );

    expect(screen.queryByText(/Game \d|Between games/)).not.toBeOnTheScreen();
  });

  it("keeps a game's statistics after a live event", async () => {
    const app = await renderMatch(live);

    await act(async () =>
      app.api.stream.sendEvent('match', buildMatch(buildSeries('live', ['wolves', 'ravens']))),
    );
    await advanceTime(100);

    expect(screen.getByRole('link', { name: 'Game 2, won by Lisbon Ravens' })).toBeOnTheScreen();
    expect(screen.getByRole('link', { name: GAME_LABEL })).toBeOnTheScreen();
  });
});

it('shows the patch', async () => {
  await renderMatch({ ...live, patch: '27.1' });

  expect(screen.getByText('Patch 27.1')).toBeOnTheScreen();
});

it('shows the length of a game without statistics', async () => {
  await renderMatch({ ...live, games: [buildGameSummary({ teamA: null, teamB: null })] });

  expect(screen.getByRole('link', { name: 'Game 1, won by Sample Wolves, 31:12' })).toBeOnTheScreen();
});

it('leaves out kills that the feed omits', async () => {
  await renderMatch({ ...live, games: [buildGameSummary({ teamB: { kills: null, picks: [] } })] });

  expect(screen.queryByText('kills')).not.toBeOnTheScreen();
});

it('opens a game that has statistics', async () => {
  const app = await renderMatch(live);

  fireEvent.press(screen.getByRole('link', { name: GAME_LABEL }));
  await advanceTime(100);

  expect(app.api.getRequests('GET /matches/match-1/games')).toHaveLength(1);
});

it('shows who played instead of the rosters', async () => {
  await renderMatch({ ...live, ...buildLineUps() });

  expect(screen.getByRole('link', { name: 'Swift, Mid, Sample Wolves' })).toBeOnTheScreen();
  expect(screen.queryByText('Kestrel')).not.toBeOnTheScreen();
});

it('shows the rosters while the score is hidden', async () => {
  await renderMatch({ ...live, ...buildLineUps() }, { preferences: { spoilers: { isEnabled: true } } });

  expect(screen.getByText('Kestrel')).toBeOnTheScreen();
  expect(screen.queryByText('Swift')).not.toBeOnTheScreen();
});
