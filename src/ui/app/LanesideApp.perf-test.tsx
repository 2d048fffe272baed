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
  buildStandingRow,
  buildTeam,
  buildUser,
  getTimeFromNow,
} from '@testing/builders';
import { setUpDevice } from '@testing/fakeDevice';
import { buildGame, buildGameSummary } from '@testing/gameBuilders';
import { buildKnockoutMatch } from '@testing/knockoutBuilders';
import { advanceTime } from '@testing/launchElement';
import { buildContext } from '@testing/matchDetail';
import { buildMatchReplays } from '@testing/replays';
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
async function measureUpdate(
  path,
  update,
  { prepare = () => {}, routes, readyLabel = /^Team [01] vs/, preferences } = {},
) {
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
      Object.assign(
        run,
        { matches },
        await setUpDevice({ routes: { ...buildRoutes(matches), ...routes }, user: buildUser(), preferences }),
      );
      run.App = createApp(run.services).App;
    },
    async scenario() {
      await screen.findAllByLabelText(readyLabel);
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
    { prepare: () => fireEvent.press(screen.getAllByLabelText(/^LEC, Regular Season/)[0]) },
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

function createMatchUpdate(match) {
  return ({ api }) => act(async () => api.stream.sendEvent('match', match));
}

function buildLiveFields(gameCount) {
  const games = Array.from({ length: gameCount }, (_, index) => ({
    number: index + 1,
    winnerTeamId: 'wolves',
  }));
  return { status: 'live', bestOf: 5, scoreA: gameCount, games, startTime: getTimeFromNow(-90) };
}

it('a result renders only the changed row of a league table', async () => {
  const rows = Array.from({ length: 12 }, (_, index) =>
    buildStandingRow({ rank: index + 1, team: buildTeam({ id: `team-${index}`, name: `Team ${index}` }) }),
  );
  const changedLeague = buildLeagueDetail({ standings: rows.with(0, { ...rows[0], wins: 6 }) });

  const { renderedLabels } = await measureUpdate(
    'leagues/lec',
    run => {
      run.api.setRoute('GET /leagues/lec', changedLeague);
      return createMatchUpdate(buildMatch({ status: 'completed', scoreA: 2 }))(run);
    },
    { routes: { 'GET /leagues/lec': buildLeagueDetail({ standings: rows }) }, readyLabel: /Team 11/ },
  );

  expect(renderedLabels.filter(label => /Team \d/.test(label))).toEqual([expect.stringContaining('Team 0')]);
});

it('a score change in a bracket renders only its card', async () => {
  const matches = [
    buildKnockoutMatch('first', { round: 'Semifinal 1', ...buildLiveFields(1) }),
    buildKnockoutMatch('second', { round: 'Semifinal 2' }),
    buildKnockoutMatch('final', { round: 'Final', winnersOf: ['first', 'second'] }),
  ];
  const league = { ...buildLeagueDetail(), brackets: [{ stageId: 'playoffs', name: 'Playoffs', matches }] };

  const { renderedMatchIds } = await measureUpdate(
    'leagues/lec',
    createMatchUpdate({ ...matches[0], ...buildLiveFields(2) }),
    {
      routes: { 'GET /leagues/lec': league },
      readyLabel: /^Semifinal 2/,
    },
  );

  expect(renderedMatchIds).toEqual(['first']);
});

it("a game's end on Match detail renders no previous meeting", async () => {
  const match = buildMatchDetail({ ...buildLiveFields(1), ...buildContext() });

  const { renderedMatchIds } = await measureUpdate(
    'matches/match-1',
    createMatchUpdate(buildMatch(buildLiveFields(2))),
    {
      routes: { 'GET /matches/match-1': match },
      readyLabel: /^Game 1/,
    },
  );

  expect(renderedMatchIds).toEqual(['match-1']);
});

it("a later game's end on Game detail renders no player", async () => {
  const routes = {
    'GET /matches/match-1/games': { match: buildMatch(buildLiveFields(1)), games: [buildGame()] },
  };

  const { renderedLabels } = await measureUpdate(
    'matches/match-1/games/1',
    createMatchUpdate(buildMatch(buildLiveFields(2))),
    {
      routes,
      readyLabel: /^Fado/,
    },
  );

  expect(renderedLabels.filter(label => label.startsWith('Fado'))).toEqual([]);
});

it('opening a game on Replay renders no later row', async () => {
  const { renderedLabels } = await measureUpdate(
    'matches/match-1/replay',
    () => fireEvent.press(screen.getByLabelText('Game 2, won by Lisbon Ravens')),
    { routes: { 'GET /matches/match-1/replays': buildMatchReplays('ABAA') }, readyLabel: /^Game 2/ },
  );

  expect(renderedLabels.filter(label => /^Game [2-5]/.test(label))).toEqual([
    expect.stringMatching(/^Game 2/),
  ]);
});

it('a score change on Home renders no row of "While you were away"', async () => {
  const catchUp = Array.from({ length: 5 }, (_, index) => ({
    match: buildMatch({
      id: `result-${index}`,
      status: 'completed',
      scoreA: 2,
      startTime: getTimeFromNow(-600),
    }),
    rankA: 1,
    rankB: 2,
    isElimination: true,
  }));

  const { renderedMatchIds } = await measureUpdate('', createMatchUpdate(buildMatch(buildLiveFields(2))), {
    routes: { 'GET /home': buildHome({ liveMatches: [buildMatch(buildLiveFields(1))], catchUp }) },
    readyLabel: /Elimination/,
    preferences: { spoilers: { isEnabled: true } },
  });

  expect(renderedMatchIds).toEqual(['match-1']);
});
