import { act, cleanup, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Linking } from 'react-native';
import { configure, measureRenders } from 'reassure';

import {
  buildHome,
  buildLeagueDetail,
  buildMatch,
  buildMatchDetail,
  buildNewsItem,
  buildPage,
  buildTeam,
  buildUser,
  getTimeFromNow,
} from '@testing/builders';
import { setUpDevice } from '@testing/fakeDevice';
import { buildGameSummary } from '@testing/gameBuilders';
import { advanceTime } from '@testing/launchElement';
import { getScreenContent } from '@testing/screenContent';
import { Touchable } from '@ui/shared/components/Touchable';
import { useMatchView } from '@ui/shared/match/useMatchView';

import { createApp } from './createApp';

// Every match row calls `useMatchView` and every control is a `Touchable`, so their calls identify what rendered.
jest.mock('@ui/shared/components/Touchable', () => ({
  Touchable: jest.fn(jest.requireActual('@ui/shared/components/Touchable').Touchable),
}));
jest.mock('@ui/shared/match/useMatchView', () => ({
  useMatchView: jest.fn(jest.requireActual('@ui/shared/match/useMatchView').useMatchView),
}));

// Reassure prints each rendered tree to find redundant updates. A scroll view's `refreshControl` prop references
// React's whole fiber tree, which is too large to print, so only the perceivable content is compared.
configure({
  runs: 3,
  testingLibrary: { cleanup, render: ui => ({ ...render(ui), toJSON: getScreenContent }) },
});

const MATCH_COUNT = 500;
const SETTLE_MS = 2_000;
const POLL_INTERVAL_MS = 30_000;

// React's profiler reads `performance`, which therefore keeps real time.
function startFakeClock() {
  jest.useFakeTimers({
    now: new Date('2027-01-23T17:00:00Z'),
    doNotFake: ['nextTick', 'queueMicrotask', 'performance'],
  });
}

/** Two live matches, then one scheduled match an hour. */
function buildMatches() {
  return Array.from({ length: MATCH_COUNT }, (_, index) =>
    buildMatch({
      id: `match-${index}`,
      teamA: buildTeam({ id: `team-${index}`, name: `Team ${index}` }),
      status: index < 2 ? 'live' : 'scheduled',
      startTime: getTimeFromNow(60 * (index - 1)),
    }),
  );
}

function buildRoutes(matches) {
  return {
    'GET /matches': buildPage(matches),
    'GET /matches/match-0': buildMatchDetail(matches[0]),
    'GET /matches/match-1': buildMatchDetail({
      ...matches[1],
      scoreA: 1,
      games: [buildGameSummary({ winnerTeamId: 'team-1' })],
    }),
    'GET /leagues/lec': buildLeagueDetail(),
    'GET /home': buildHome({
      liveMatches: matches.slice(0, 2),
      nextMatches: matches.slice(2, 12),
      news: [buildNewsItem()],
    }),
  };
}

/** Measures opening `path`, `prepare` and `update`. Returns what the last run rendered for `update` alone. */
async function measureUpdate(path, update, prepare = () => {}) {
  const onCommit = jest.fn();
  const run = {};
  jest.mocked(Linking.getInitialURL).mockResolvedValue(`laneside://${path}`);
  const MeasuredApp = () => (
    <Profiler id="app" onRender={onCommit}>
      <run.App />
    </Profiler>
  );

  const { meanDuration } = await measureRenders(<MeasuredApp />, {
    async beforeEach() {
      jest.clearAllTimers();
      startFakeClock();
      const matches = buildMatches();
      Object.assign(run, { matches }, await setUpDevice({ routes: buildRoutes(matches), user: buildUser() }));
      run.App = createApp(run.services).App;
    },
    async scenario() {
      await screen.findAllByLabelText(/^Team [01] vs/);
      prepare();
      await advanceTime(SETTLE_MS);
      onCommit.mockClear();
      jest.mocked(useMatchView).mockClear();
      jest.mocked(Touchable).mockClear();
      run.api.requests.length = 0;
      await update(run);
      await advanceTime(SETTLE_MS);
    },
  });

  const renderedMatchIds = jest.mocked(useMatchView).mock.calls.map(([match]) => match.id);
  const renderedLabels = [...new Set(jest.mocked(Touchable).mock.calls.map(([props]) => props.label))];
  const updateMs = onCommit.mock.calls.reduce((sum, [, , durationMs]) => sum + durationMs, 0);
  process.stdout.write(
    `${expect.getState().currentTestName}: rows ${renderedMatchIds.length}, commits ${onCommit.mock.calls.length}, ` +
      `${updateMs.toFixed(1)} ms (${meanDuration.toFixed(0)} ms with opening the screen)\n`,
  );
  return { renderedMatchIds, renderedLabels, commitCount: onCommit.mock.calls.length, api: run.api };
}

beforeEach(startFakeClock);

it.each([
  ['Calendar with 500 matches', 'calendar'],
  ['Home', ''],
])('a score change on %s renders only its row', async (_name, path) => {
  const { renderedMatchIds, renderedLabels } = await measureUpdate(path, ({ api, matches }) =>
    act(async () => api.stream.sendEvent('match', { ...matches[0], scoreA: 1 })),
  );

  expect(renderedMatchIds).toEqual(['match-0']);
  expect(renderedLabels).toEqual(['Team 0 vs Lisbon Ravens, LEC, Live, 1 to 0']);
});

it("a game's end on Match detail renders no earlier game", async () => {
  const games = [
    { number: 1, winnerTeamId: 'team-1' },
    { number: 2, winnerTeamId: 'ravens' },
  ];
  const { renderedLabels } = await measureUpdate('matches/match-1', ({ api, matches }) =>
    act(async () => api.stream.sendEvent('match', { ...matches[1], scoreA: 1, scoreB: 1, games })),
  );

  expect(renderedLabels.filter(label => label.startsWith('Game'))).toEqual(['Game 2, won by Lisbon Ravens']);
});

it('a bell on Calendar with 500 matches renders only that bell', async () => {
  const { renderedMatchIds, renderedLabels, api } = await measureUpdate('calendar', () =>
    fireEvent.press(screen.getByLabelText(/^Remind me about Team 2 vs/)),
  );

  expect(api.account.reminderMatchIds).toEqual(['match-2']);
  expect(renderedLabels).toEqual(['Remove the reminder for Team 2 vs Lisbon Ravens']);
  expect(renderedMatchIds).toEqual([]);
});

it('a star above Calendar with 500 matches renders none of its rows', async () => {
  const { renderedMatchIds, api } = await measureUpdate(
    'calendar',
    () => fireEvent.press(screen.getByLabelText(/^Add LEC/)),
    () => fireEvent.press(screen.getAllByLabelText(/^LEC, Regular Season/)[0]),
  );

  expect(api.account.favourites).toHaveLength(1);
  expect(renderedMatchIds).toEqual([]);
});

it.each([
  ['Home', '', 'GET /home'],
  ['Match detail', 'matches/match-0', 'GET /matches/match-0'],
])('an unchanged poll on %s is a 304 and renders nothing', async (_name, path, route) => {
  const { commitCount, api } = await measureUpdate(path, () => advanceTime(POLL_INTERVAL_MS));

  expect(api.getRequests(route).map(request => request.status)).toEqual([304]);
  expect(commitCount).toBe(0);
});
