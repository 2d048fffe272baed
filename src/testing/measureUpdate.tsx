import { act, cleanup, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Linking } from 'react-native';
import { configure, measureRenders } from 'reassure';

import { createApp } from '@ui/app/createApp';
import * as textModule from '@ui/shared/components/Text';
import * as touchableModule from '@ui/shared/components/Touchable';
import * as matchViewModule from '@ui/shared/match/useMatchView';

import { buildUser } from './accountBuilders';
import {
  buildHome,
  buildMatch,
  buildMatchDetail,
  buildNewsItem,
  buildPage,
  buildTeam,
  getTimeFromNow,
} from './builders';
import { setUpDevice } from './fakeDevice';
import { buildGameSummary } from './gameBuilders';
import { advanceTime } from './launchElement';
import { buildLeagueDetail } from './leagueBuilders';
import { getScreenContent } from './screenContent';

// Every match row calls `useMatchView`, every control is a `Touchable` and every row has a `Text`, so their calls
// identify what rendered.
const matchViewSpy = jest.spyOn(matchViewModule, 'useMatchView');
const touchableSpy = jest.spyOn(touchableModule, 'Touchable');
const textSpy = jest.spyOn(textModule, 'Text');

// Reassure prints each rendered tree to find redundant updates. A scroll view's `refreshControl` prop references
// React's whole fiber tree, which is too large to print, so only the perceivable content is compared.
configure({
  runs: 3,
  testingLibrary: { cleanup, render: ui => ({ ...render(ui), toJSON: getScreenContent }) },
});

const MATCH_COUNT = 500;
const SETTLE_TIME_MS = 2_000;

// React's profiler reads `performance`, which therefore keeps real time.
export function startFakeClock() {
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

/** Returns what has rendered since the last call, once for each render. */
function drainRenders() {
  const renders = {
    matchIds: matchViewSpy.mock.calls.map(([match]) => match.id),
    labels: touchableSpy.mock.calls.map(([props]) => props.label),
    texts: textSpy.mock.calls.map(([props]) => props.children),
  };
  [matchViewSpy, touchableSpy, textSpy].forEach(spy => spy.mockClear());
  return renders;
}

/** Measures opening `path`, `prepare` and `update`. Returns what the last run rendered for `update`, and before it. */
export async function measureUpdate(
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
      drainRenders();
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
      await advanceTime(SETTLE_TIME_MS);
      onCommit.mockClear();
      run.opening = drainRenders();
      run.api.requests.length = 0;
      await update(run);
      await advanceTime(SETTLE_TIME_MS);
    },
  });

  const { matchIds, labels, texts } = drainRenders();
  const updateMs = onCommit.mock.calls.reduce((sum, [, , durationMs]) => sum + durationMs, 0);
  process.stdout.write(
    `${expect.getState().currentTestName}: match rows ${matchIds.length}, controls ${labels.length}, commits ${onCommit.mock.calls.length}, ` +
      `${updateMs.toFixed(1)} ms (${meanDuration.toFixed(0)} ms with opening the screen)\n`,
  );
  return {
    renderedMatchIds: matchIds,
    renderedLabels: [...new Set(labels)],
    renderedTexts: texts,
    opening: run.opening,
    commitCount: onCommit.mock.calls.length,
    api: run.api,
  };
}

export function createMatchUpdate(match) {
  return ({ api }) => act(async () => api.stream.sendEvent('match', match));
}

/** Scrolls the view that holds a row whose label matches `rowLabel`. */
export async function scrollTo(rowLabel, offset) {
  fireEvent.scroll(screen.getAllByLabelText(rowLabel).at(-1), {
    nativeEvent: {
      contentOffset: { x: 0, y: offset },
      contentSize: { width: 400, height: 50_000 },
      layoutMeasurement: { width: 400, height: 900 },
    },
  });
  await advanceTime(100);
}

export function buildLiveFields(gameCount) {
  const games = Array.from({ length: gameCount }, (_, index) => ({
    number: index + 1,
    winnerTeamId: 'wolves',
  }));
  return { status: 'live', bestOf: 5, scoreA: gameCount, games, startTime: getTimeFromNow(-90) };
}
