// Two seasons share a schedule and the revealed results, and differ in every other result. Their output must be equal.
import { listMatchRevealKeys } from '@domain/reveals';
import { buildUser } from '@testing/accountBuilders';
import { setUpDevice } from '@testing/fakeDevice';
import { advanceTime } from '@testing/launchElement';
import { renderApp } from '@testing/renderApp';
import { getScreenContent } from '@testing/screenContent';
import { generateSeason } from '@testing/season/generateSeason';
import { serveSeason } from '@testing/season/serveSeason';
import { fillField, pressControl } from '@testing/userActions';

import { createApp } from './createApp';

const SCENARIOS = [
  { seed: 'a', liveMatchId: 'lec-semifinal-2', lastMatchId: 'lec-semifinal-1', revealedCount: 0 },
  { seed: 'b', liveMatchId: 'swiss-2-2', lastMatchId: 'swiss-2-1', revealedCount: 15 },
  { seed: 'c', liveMatchId: 'spring-1-1', lastMatchId: 'worlds-final', revealedCount: 12 },
  { seed: 'd', liveMatchId: 'upper-2', lastMatchId: 'upper-1', revealedCount: 28 },
];

const LEAGUE_TABS = [
  ['Results', 'tab'],
  ['Upcoming', 'tab'],
  ['Playoffs', 'tab'],
  [/^Stat/, 'tab'],
];

/** `controls` are pressed in turn, and the screen is compared before and after each. */
const SCREENS = [
  { path: '', isGuest: true },
  { path: '' },
  { path: 'calendar', controls: [['Favourites only', 'switch']] },
  { path: 'favourites' },
  { path: 'leagues' },
  { path: 'leagues/lec', controls: LEAGUE_TABS },
  { path: 'leagues/worlds', controls: LEAGUE_TABS },
  { path: 'matches/:last' },
  { path: 'matches/:last/games/1' },
  { path: 'matches/:last/games/3' },
  { path: 'matches/:last/replay', controls: [['Play game 1'], ['Next game']] },
  { path: 'matches/:live', controls: [[/^Watch/]] },
  { path: 'matches/:live/games/2' },
  { path: 'matches/:live/replay' },
  { path: 'matches/winter-3-1' },
  { path: 'matches/lec-final' },
  { path: 'teams/wolves' },
  { path: 'teams/wolves/results' },
  { path: 'teams/wolves/upcoming' },
  { path: 'players/wolves-mid' },
  { path: 'search' },
  { path: 'search', searchText: 'wol' },
  { path: 'news' },
  { path: 'news/news-1' },
];

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-23T17:00:00Z'), doNotFake: ['nextTick', 'queueMicrotask'] });
});

describe.each(SCENARIOS)('during $liveMatchId, with $revealedCount results revealed', scenario => {
  const { lastMatchId, liveMatchId, revealedCount } = scenario;

  function buildDevices(isEnabled = true) {
    return [Infinity, revealedCount].map(flippedIndex => {
      const season = generateSeason({ ...scenario, flippedIndex });
      const revealedKeys = season.slice(0, revealedCount).flatMap(listMatchRevealKeys);
      return {
        ...serveSeason(season),
        user: buildUser(),
        preferences: { spoilers: { isEnabled, revealedKeys } },
      };
    });
  }

  async function readScreen({ path, controls = [], isGuest, searchText }, device) {
    jest.setSystemTime(new Date('2027-01-23T17:00:00Z'));
    const link = path.replace(':last', lastMatchId).replace(':live', liveMatchId);
    const app = await renderApp(link, { ...device, user: isGuest ? undefined : device.user });
    if (searchText) await fillField('Search teams and players', searchText);
    await advanceTime(500);
    const contents = [getScreenContent()];
    for (const [name, role] of controls) {
      await pressControl(name, role);
      contents.push(getScreenContent());
    }
    await app.kill();
    return contents.join('\n');
  }

  async function readAlerts(device) {
    const { services } = await setUpDevice(device);
    await createApp(services).syncInBackground();
    return [services.pushChannel.displayed, [...services.pushChannel.scheduled.values()]];
  }

  it.each(SCREENS.map(screenCase => [screenCase.path || 'home', screenCase]))(
    'renders %s identically',
    async (_path, screenCase) => {
      const [device, oppositeDevice] = buildDevices();

      const content = await readScreen(screenCase, device);

      expect(await readScreen(screenCase, oppositeDevice)).toBe(content);
      expect(content).not.toMatch(/Couldn't load|Nothing here/);
    },
  );

  it('shows and schedules the same alerts', async () => {
    const [device, oppositeDevice] = buildDevices();

    expect(await readAlerts(oppositeDevice)).toEqual(await readAlerts(device));
  });

  it("tells the seasons apart on a team's profile without protection", async () => {
    const [device, oppositeDevice] = buildDevices(false);
    const profile = { path: 'teams/wolves' };

    expect(await readScreen(profile, oppositeDevice)).not.toBe(await readScreen(profile, device));
  });
});
