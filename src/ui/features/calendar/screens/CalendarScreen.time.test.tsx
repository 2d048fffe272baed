import { screen } from '@testing-library/react-native';
import { getTimeZone } from 'react-native-localize';

import { buildMatch, buildTeam } from '@testing/builders';
import { findListedCodes, renderCalendar } from '@testing/calendar';
import { advanceTime } from '@testing/launchElement';
import { pressControl } from '@testing/userActions';

const MINUTE_MS = 60_000;

function setDevice(timeZone, now) {
  jest.mocked(getTimeZone).mockReturnValue(timeZone);
  jest.useFakeTimers({ now: new Date(now) });
}

function buildMatchAt(code, instant, offsetMs = 0) {
  const startTime = new Date(Date.parse(instant) + offsetMs).toISOString();
  return buildMatch({ id: code, teamA: buildTeam({ code }), startTime });
}

it.each([
  ['Asia/Seoul', 'Sunday 24 January', '2027-01-23T15:00:00Z', '2027-01-24T15:00:00Z'],
  ['America/Los_Angeles', 'Sunday 24 January', '2027-01-24T08:00:00Z', '2027-01-25T08:00:00Z'],
  ['Europe/Berlin', 'Sunday 24 January', '2027-01-23T23:00:00Z', '2027-01-24T23:00:00Z'],
  ['America/Los_Angeles', 'Sunday 14 March', '2027-03-14T08:00:00Z', '2027-03-15T07:00:00Z'],
  ['Europe/Berlin', 'Sunday 31 October', '2027-10-30T22:00:00Z', '2027-10-31T23:00:00Z'],
])('lists a picked day from midnight to midnight in %s on %s', async (timeZone, day, start, end) => {
  setDevice(timeZone, Date.parse(start) - 60 * MINUTE_MS);
  await renderCalendar([
    buildMatchAt('AAA', start, -MINUTE_MS),
    buildMatchAt('BBB', start),
    buildMatchAt('CCC', end, -MINUTE_MS),
    buildMatchAt('DDD', end),
  ]);
  await pressControl('Pick a date');

  await pressControl(`Tomorrow, ${day}`, 'radio');

  expect(await findListedCodes()).toEqual(['BBB', 'CCC']);
});

describe('when midnight passes', () => {
  const matches = [
    buildMatchAt('SAT', '2027-01-23T19:00:00Z'),
    buildMatchAt('SUN', '2027-01-24T19:00:00Z'),
    buildMatchAt('MON', '2027-01-25T19:00:00Z'),
  ];

  beforeEach(() => setDevice('Europe/Berlin', '2027-01-23T22:59:40Z'));

  it('keeps a series that is still live', async () => {
    await renderCalendar([{ ...buildMatchAt('LIV', '2027-01-23T22:00:00Z'), status: 'live' }, ...matches]);
    await findListedCodes();

    await advanceTime(MINUTE_MS);

    expect(await findListedCodes()).toEqual(['LIV', 'SUN', 'MON']);
  });

  it('starts the default list at the new day', async () => {
    await renderCalendar(matches);
    await findListedCodes();

    await advanceTime(MINUTE_MS);

    expect(await findListedCodes()).toEqual(['SUN', 'MON']);
    expect(screen.getByRole('tab', { name: 'Today, Sunday 24 January' })).toBeSelected();
  });

  it('keeps a picked day', async () => {
    await renderCalendar(matches);
    await pressControl('Monday 25 January', 'tab');

    await advanceTime(MINUTE_MS);

    expect(await findListedCodes()).toEqual(['MON']);
    expect(screen.getByRole('tab', { name: 'Tomorrow, Monday 25 January' })).toBeSelected();
  });

  it('keeps the cached list while offline', async () => {
    const app = await renderCalendar(matches);
    await findListedCodes();
    await app.setOnline(false);

    await advanceTime(MINUTE_MS);

    expect(await findListedCodes()).toEqual(['SAT', 'SUN', 'MON']);
    expect(screen.getByText('Offline – last updated Yesterday, 23:59')).toBeOnTheScreen();
  });
});

it('regroups the days when the time zone changes', async () => {
  setDevice('Europe/Berlin', '2027-01-23T17:00:00Z');
  const app = await renderCalendar([
    buildMatchAt('AAA', '2027-01-23T12:00:00Z'),
    buildMatchAt('BBB', '2027-01-23T19:00:00Z'),
  ]);
  await screen.findByText('20:00');

  jest.mocked(getTimeZone).mockReturnValue('Asia/Seoul');
  await app.setAppState('active');

  expect(await screen.findByText('04:00')).toBeOnTheScreen();
  expect(await findListedCodes()).toEqual(['BBB']);
  expect(screen.getByRole('tab', { name: 'Today, Sunday 24 January' })).toBeSelected();
});
