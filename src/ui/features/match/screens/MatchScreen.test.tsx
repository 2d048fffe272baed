import { fireEvent, screen } from '@testing-library/react-native';

import { buildUser } from '@testing/accountBuilders';
import { buildLeague, buildMatchDetail, getTimeFromNow } from '@testing/builders';
import { buildFailure, neverRespond } from '@testing/fakeResponses';
import { advanceTime } from '@testing/launchElement';
import { buildContext, buildSeries, MATCH_ROUTE, renderMatch, STAGE_LABEL } from '@testing/matchDetail';
import { renderApp } from '@testing/renderApp';

const live = buildSeries('live', ['wolves', 'ravens']);

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-23T17:00:00Z') });
});

describe('statuses', () => {
  it.each([
    ['scheduled', {}, ['20:00', 'Today', 'Starts in 2 h']],
    ['up next', { isUpNext: true }, ['~20:00', 'Up next', /the time is an estimate/]],
    ['overdue', { startTime: '2027-01-23T16:00:00Z' }, ['17:00', 'Starting soon']],
    ['6 hours overdue', { startTime: '2027-01-23T11:00:00Z' }, ['12:00', 'Awaiting update']],
    [
      'live',
      { ...live, actualStartTime: live.startTime, liveGame: { startTime: '2027-01-23T16:50:00Z' } },
      ['1 – 1', 'Live', 'Started 17:00', 'Game 3', 'In progress'],
    ],
    ['completed', buildSeries('completed', ['wolves', 'wolves']), ['2 – 0', 'Completed', 'Today, 17:00']],
    ['forfeited', { status: 'completed', scoreB: 2, isForfeit: true }, ['0 – 2', 'Forfeit', 'Today, 20:00']],
    ['postponed', { status: 'postponed' }, ['Postponed', 'Today, 20:00', /new time will appear/]],
    ['cancelled', { status: 'cancelled' }, ['Cancelled', 'Today, 20:00', /will not be played/]],
    ['undecided', { teamB: null }, ['Sample Wolves', 'TBD', '20:00']],
  ])('describes a %s match', async (_name, overrides, expectedTexts) => {
    await renderMatch(overrides);

    expect(expectedTexts.filter(text => screen.queryByText(text) === null)).toEqual([]);
  });

  it('shows the league, the stage and the format', async () => {
    await renderMatch({});

    expect(screen.getByText('LEC · Regular Season')).toBeOnTheScreen();
    expect(screen.getByText('Week 3 · Best of 3')).toBeOnTheScreen();
  });

  it.each([
    [26, 'Starts in 25 min'],
    [109, 'Starts in 1 h 48 min'],
    [3 * 24 * 60 + 250, 'Starts in 3 d 4 h'],
    [24 * 60 + 30, 'Starts in 1 d'],
    [1, 'Starting soon'],
  ])('counts down from %i minutes', async (minuteCount, expected) => {
    await renderMatch({ startTime: getTimeFromNow(minuteCount) });

    await advanceTime(75_000);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('shows the end of the series at the next poll', async () => {
    const app = await renderMatch(live);
    app.api.setRoute(MATCH_ROUTE, buildMatchDetail(buildSeries('completed', ['wolves', 'ravens', 'wolves'])));

    await advanceTime(30_100);

    expect(screen.getByLabelText('Sample Wolves vs Lisbon Ravens, LEC, Completed, 2 to 1')).toBeOnTheScreen();
    expect(screen.getByRole('link', { name: 'Game 3, won by Sample Wolves' })).toBeOnTheScreen();
  });
});

describe('states', () => {
  it('shows a skeleton while loading', async () => {
    await renderApp('matches/match-1', { routes: { [MATCH_ROUTE]: neverRespond } });

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('says that an unknown match does not exist', async () => {
    await renderApp('matches/unknown');

    expect(await screen.findByText('Nothing here')).toBeOnTheScreen();
  });

  it('loads on Retry after an error', async () => {
    const app = await renderApp('matches/match-1', { routes: { [MATCH_ROUTE]: buildFailure() } });
    await screen.findByText("Couldn't load");
    app.api.setRoute(MATCH_ROUTE, buildMatchDetail());

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(await screen.findByLabelText(STAGE_LABEL)).toBeOnTheScreen();
  });

  it('shows the cached match after an offline restart', async () => {
    const app = await renderMatch(live);

    await renderApp('matches/match-1', { ...(await app.kill()), isOnline: false });

    expect(await screen.findByText('Offline – last updated 18:00')).toBeOnTheScreen();
  });

  it('disables Watch after an offline restart', async () => {
    const app = await renderMatch(live);

    await renderApp('matches/match-1', { ...(await app.kill()), isOnline: false });

    expect(await screen.findByRole('button', { name: 'Watch' })).toBeDisabled();
  });
});

describe('context', () => {
  it.each([
    'Sample Wolves, 1st · 5–2',
    'Last meeting, Sample Wolves 1, Lisbon Ravens 0',
    'Form: win, win',
    'Kestrel, Mid, Sample Wolves',
    'Sample Wolves vs Lisbon Ravens, LEC, Completed, 2 to 0',
  ])('shows "%s"', async label => {
    await renderMatch(buildContext());

    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });

  it('shows no table position at an international event', async () => {
    const league = buildLeague({ code: 'MSI', kind: 'international' });
    await renderApp('matches/match-1', {
      routes: { [MATCH_ROUTE]: buildMatchDetail({ league, ...buildContext() }) },
    });

    expect(await screen.findByRole('link', { name: 'Sample Wolves' })).not.toHaveTextContent(/1st/);
  });

  it('marks the rosters of a completed match as current ones', async () => {
    await renderMatch({ status: 'completed', ...buildContext() });

    expect(screen.getByText('Current rosters')).toBeOnTheScreen();
  });

  it('says when the teams have not met', async () => {
    await renderMatch({});

    expect(screen.getByText('No previous meetings')).toBeOnTheScreen();
  });

  it('omits empty sections', async () => {
    await renderMatch({});

    expect(screen.queryByText(/^(Games|Rosters|Previous meetings)$/)).not.toBeOnTheScreen();
  });

  it.each([
    [/^LEC, Regular Season/, 'GET /leagues/lec'],
    ['Lisbon Ravens', 'GET /teams/ravens'],
    ['Game 1, won by Sample Wolves', 'GET /teams/wolves'],
    [/^Kestrel/, 'GET /players/kestrel'],
  ])('opens the screen behind %s', async (label, route) => {
    const app = await renderMatch({ ...live, ...buildContext() });

    fireEvent.press(screen.getByLabelText(label));
    await advanceTime(100);

    expect(app.api.getRequests(route)).toHaveLength(1);
  });
});

describe('actions', () => {
  it('opens the stream with Watch', async () => {
    await renderMatch(live);

    fireEvent.press(screen.getByRole('button', { name: 'Watch' }));

    expect(await screen.findByRole('button', { name: 'Open in Twitch' })).toBeOnTheScreen();
  });

  it.each([{ status: 'scheduled' }, { status: 'completed' }, { status: 'live', twitchChannel: null }])(
    'has no Watch button for %j',
    async overrides => {
      await renderMatch(overrides);

      expect(screen.queryByRole('button', { name: 'Watch' })).not.toBeOnTheScreen();
    },
  );

  it('sets a reminder with the bell', async () => {
    const app = await renderMatch({}, { user: buildUser() });

    fireEvent.press(screen.getByRole('button', { name: /^Remind/ }));
    await advanceTime(1_000);

    expect(app.api.account.reminderMatchIds).toEqual(['match-1']);
  });

  it.each(['completed', 'cancelled'])('has no bell for a %s match', async status => {
    await renderMatch({ status });

    expect(screen.queryByRole('button', { name: /^Remind/ })).not.toBeOnTheScreen();
  });
});
