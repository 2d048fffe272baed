import { fireEvent, screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import { DEFAULT_SPOILER_SETTINGS } from '@domain/spoilers';
import { buildMatchDetail, buildPage } from '@testing/builders';
import { buildKnockoutMatch } from '@testing/knockoutBuilders';
import { buildLeagueDetail } from '@testing/leagueBuilders';
import { buildPushMessage } from '@testing/notificationBuilders';
import { renderApp } from '@testing/renderApp';
import { createNotificationComposer } from '@ui/features/notifications/notificationComposer';
import { createTranslator } from '@ui/shared/i18n/translator';
import { createTimeFormatter } from '@ui/shared/time/timeFormatter';

// eslint-disable-next-line import/no-restricted-paths -- The calendar feed is the one surface that the server writes.
import { createEvent, renderCalendar } from '../../../server/src/content/calendars/calendar';

const TITLE = 'Sample Wolves vs Lisbon Ravens';
const LINK = 'https://www.twitch.tv/lec';
const CONFIRMED_EVENT = [`SUMMARY:${TITLE} (LEC)`, `URL;VALUE=URI:${LINK}`, 'STATUS:CONFIRMED'];
const LIVE = {
  status: 'live',
  scoreA: 1,
  actualStartTime: '2027-01-23T16:15:00Z',
  games: [
    { number: 1, status: 'completed', winnerTeamId: 'wolves' },
    { number: 2, status: 'live', winnerTeamId: null },
  ],
};

// It is 18:00 in the phone's zone, and a match is scheduled for 20:00 unless its state says otherwise.
const STATES = [
  {
    name: 'scheduled',
    overrides: {},
    statusLabel: 'Scheduled, Today 20:00',
    row: '20:00Bo3',
    bracket: 'Today',
    detail: ['20:00', 'Starts in 2 h'],
    share: `Saturday 23 January, 20:00 (UTC+1)\n${LINK}`,
    event: CONFIRMED_EVENT,
    alert: ['match-start', 'Starts at 20:00'],
  },
  {
    name: 'up next',
    overrides: { isUpNext: true },
    statusLabel: 'Up next, about 20:00',
    row: '~20:00Up next',
    bracket: 'Up next',
    detail: ['~20:00', 'Up next'],
    share: `Saturday 23 January, ~20:00 (UTC+1) · Up next\n${LINK}`,
    event: CONFIRMED_EVENT,
    alert: ['match-start', 'Up next, at about 20:00'],
  },
  {
    name: 'starting soon',
    overrides: { startTime: '2027-01-23T16:50:00Z' },
    statusLabel: 'Starting soon, Today 17:50',
    row: '17:50Starting soon',
    bracket: 'Starting soon',
    detail: ['17:50', 'Starting soon'],
    share: `Saturday 23 January, 17:50 (UTC+1) · Starting soon\n${LINK}`,
    event: CONFIRMED_EVENT,
    alert: ['match-start', 'Starts at 17:50'],
  },
  {
    name: 'overdue',
    overrides: { startTime: '2027-01-23T09:00:00Z' },
    statusLabel: 'Awaiting update, Today 10:00',
    row: '10:00Awaiting update',
    bracket: 'Awaiting update',
    detail: ['10:00', 'Awaiting update'],
    share: 'Saturday 23 January, 10:00 (UTC+1) · Awaiting update',
    event: CONFIRMED_EVENT,
  },
  {
    name: 'live ahead of schedule',
    overrides: LIVE,
    statusLabel: 'Live, 1 to 0',
    row: '1 – 0Live',
    bracket: 'Live',
    detail: ['1 – 0', 'Live', 'Started 17:15'],
    share: `Saturday 23 January, 17:15 (UTC+1) · Live\n${LINK}`,
    event: CONFIRMED_EVENT,
    alert: ['match-start', 'Live now'],
  },
  {
    name: 'live while the feed fails',
    overrides: { ...LIVE, isScoreDelayed: true },
    statusLabel: 'Live, 1 to 0, Score delayed',
    row: '1 – 0Score delayed',
    bracket: 'Score delayed',
    detail: ['1 – 0', 'Live', /^Scores may be late/],
    share: `Saturday 23 January, 17:15 (UTC+1) · Live\n${LINK}`,
    event: CONFIRMED_EVENT,
    alert: ['match-start', 'Live now'],
  },
  {
    name: 'completed',
    overrides: { ...LIVE, status: 'completed', scoreA: 2 },
    statusLabel: 'Completed, 2 to 0',
    row: '2 – 0Completed',
    bracket: '2',
    detail: ['2 – 0', 'Completed', 'Today, 17:15'],
    share: 'Saturday 23 January, 17:15 (UTC+1) · Completed',
    event: CONFIRMED_EVENT,
    alert: ['match-result', 'Sample Wolves win 2–0'],
  },
  {
    name: 'forfeited',
    overrides: { status: 'completed', scoreA: 2, isForfeit: true },
    statusLabel: 'Forfeit, 2 to 0',
    row: '2 – 0Forfeit',
    bracket: 'Forfeit',
    detail: ['2 – 0', 'Forfeit'],
    share: 'Forfeit: this match will not be played',
    event: [`SUMMARY:Forfeit: ${TITLE} (LEC)`, 'STATUS:CANCELLED'],
    alert: ['match-result', 'Sample Wolves win by forfeit'],
  },
  {
    name: 'postponed',
    overrides: { status: 'postponed' },
    statusLabel: 'Postponed',
    row: 'PostponedBo3',
    bracket: 'Postponed',
    detail: ['Postponed', /new time will appear/],
    share: 'Postponed: the new time is to be announced',
    event: [`SUMMARY:Postponed: ${TITLE} (LEC)`, 'STATUS:TENTATIVE'],
  },
  {
    name: 'cancelled',
    overrides: { status: 'cancelled' },
    statusLabel: 'Cancelled',
    row: 'CancelledBo3',
    bracket: 'Cancelled',
    detail: ['Cancelled', /will not be played/],
    share: 'Cancelled: this match will not be played',
    event: [`SUMMARY:Cancelled: ${TITLE} (LEC)`, 'STATUS:CANCELLED'],
    alert: ['match-cancelled', /cancelled/i],
  },
];

function buildState(overrides) {
  return buildMatchDetail({ round: null, ...overrides });
}

function renderState(path, overrides) {
  const match = buildState(overrides);
  const final = buildKnockoutMatch('final', { winnersOf: [match.id], startTime: '2027-01-30T19:00:00Z' });
  const brackets = [{ stageId: 'playoffs', name: 'Playoffs', matches: [match, final] }];
  return renderApp(path, {
    routes: {
      'GET /matches': buildPage([match]),
      'GET /matches/match-1': match,
      'GET /leagues/lec': buildLeagueDetail({ brackets }),
    },
  });
}

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-23T17:00:00Z') }));

describe.each(STATES)('a match that is $name', ({ overrides, statusLabel, ...expected }) => {
  const label = `${TITLE}, LEC, ${statusLabel}`;

  it('says so in a row', async () => {
    await renderState('calendar', overrides);

    expect(await screen.findByRole('button', { name: label })).toHaveTextContent(expected.row, {
      exact: false,
    });
  });

  it('says so in a bracket', async () => {
    await renderState('leagues/lec', overrides);

    expect(await screen.findByText(expected.bracket, { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('says so on its screen', async () => {
    await renderState('matches/match-1', overrides);
    await screen.findByLabelText(label);

    expect(expected.detail.filter(text => screen.queryAllByText(text).length === 0)).toEqual([]);
  });

  it('says so when shared', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await renderState('matches/match-1', overrides);

    fireEvent.press(await screen.findByRole('button', { name: 'Share' }));

    expect(share).toHaveBeenLastCalledWith({ message: `${TITLE}\nLEC · ${expected.share}` });
  });

  it('says so in a calendar feed', () => {
    const feed = renderCalendar('LEC', [createEvent(buildState(overrides), new Date('2027-01-24'))]);

    expect(feed.match(/^(SUMMARY|URL|STATUS).*/gm)).toEqual(expected.event);
  });
});

// The server sends no alert for the other states.
it.each(STATES.filter(state => state.alert))(
  'an alert says that a match is $name',
  ({ overrides, alert }) => {
    const [type, expectedText] = alert;
    const { t } = createTranslator('en');
    const clock = { timeZone: 'Europe/Berlin', is24HourClock: true, today: '2027-01-23' };
    const formatter = createTimeFormatter({ t, language: 'en', ...clock });
    const composer = createNotificationComposer({ t, formatter, spoilers: DEFAULT_SPOILER_SETTINGS });

    const { body } = composer.composeMessage(buildPushMessage({ type, match: buildState(overrides) }));

    expect(body).toMatch(expectedText);
  },
);
