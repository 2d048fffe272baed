import { DEFAULT_CALENDAR_FILTER, getCalendarRange } from './calendarFilter';

describe('getCalendarRange', () => {
  it.each([
    ['Asia/Seoul', '2027-01-24', '2027-01-23T15:00:00.000Z', '2027-01-24T15:00:00.000Z'],
    ['America/Los_Angeles', '2027-01-24', '2027-01-24T08:00:00.000Z', '2027-01-25T08:00:00.000Z'],
    ['Europe/Berlin', '2027-01-24', '2027-01-23T23:00:00.000Z', '2027-01-24T23:00:00.000Z'],
    ['America/Los_Angeles', '2027-03-14', '2027-03-14T08:00:00.000Z', '2027-03-15T07:00:00.000Z'],
    ['America/Los_Angeles', '2027-11-07', '2027-11-07T07:00:00.000Z', '2027-11-08T08:00:00.000Z'],
    ['Europe/Berlin', '2027-03-28', '2027-03-27T23:00:00.000Z', '2027-03-28T22:00:00.000Z'],
    ['Europe/Berlin', '2027-10-31', '2027-10-30T22:00:00.000Z', '2027-10-31T23:00:00.000Z'],
  ])('bounds a day by its local midnights in %s on %s', (timeZone, day, from, to) => {
    expect(getCalendarRange({ ...DEFAULT_CALENDAR_FILTER, day }, '2027-01-23', timeZone)).toEqual({
      from,
      to,
    });
  });

  it.each([
    ['by default', {}, '2027-01-22T23:00:00.000Z'],
    ['once the selected day is today', { day: '2027-01-23' }, '2027-01-22T23:00:00.000Z'],
    [
      'with the following days',
      { day: '2027-01-10', includesFollowingDays: true },
      '2027-01-09T23:00:00.000Z',
    ],
  ])('has no end %s', (_name, changes, from) => {
    const filter = { ...DEFAULT_CALENDAR_FILTER, ...changes };

    expect(getCalendarRange(filter, '2027-01-23', 'Europe/Berlin')).toEqual({ from });
  });
});
