import { getDayKey, getDayStart, shiftDay } from './days';

it.each([
  ['Asia/Seoul', '2027-01-23', '2027-01-22T15:00:00.000Z'],
  ['America/Los_Angeles', '2027-03-14', '2027-03-14T08:00:00.000Z'],
  ['America/Los_Angeles', '2027-03-15', '2027-03-15T07:00:00.000Z'],
  ['Europe/Berlin', '2027-10-31', '2027-10-30T22:00:00.000Z'],
  ['Europe/Berlin', '2027-11-01', '2027-10-31T23:00:00.000Z'],
  ['America/Santiago', '2026-09-06', '2026-09-06T04:00:00.000Z'],
])('starts the day in %s on %s at %s', (timeZone, day, expected) => {
  expect(getDayStart(day, timeZone)).toBe(expected);
});

it.each([
  ['Asia/Seoul', '2027-01-24'],
  ['America/Los_Angeles', '2027-01-23'],
])('assigns an instant to the local day in %s', (timeZone, expected) => {
  expect(getDayKey('2027-01-23T17:00:00Z', timeZone)).toBe(expected);
});

it('shifts a day across a year boundary', () => {
  expect(shiftDay('2026-12-31', 1)).toBe('2027-01-01');
});
