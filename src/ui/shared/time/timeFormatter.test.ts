import { createTranslator } from '../i18n/translator';
import { createTimeFormatter } from './timeFormatter';

function buildFormatter({ language = 'en', timeZone = 'Europe/Berlin', is24HourClock = true } = {}) {
  return createTimeFormatter({
    t: createTranslator(language).t,
    language,
    timeZone,
    is24HourClock,
    today: '2027-01-23',
  });
}

it('writes a time in the device time zone', () => {
  expect(buildFormatter({ timeZone: 'Asia/Seoul' }).formatTime('2027-01-23T08:00:00Z')).toBe('17:00');
});

it('follows a 12-hour clock setting', () => {
  expect(buildFormatter({ is24HourClock: false }).formatTime('2027-01-23T19:30:00Z')).toBe('8:30 PM');
});

it.each([
  ['2027-01-22T12:00:00Z', 'Yesterday'],
  ['2027-01-23T22:59:00Z', 'Today'],
  ['2027-01-23T23:00:00Z', 'Tomorrow'],
  ['2027-01-17T12:00:00Z', 'Sun 17 Jan'],
  ['2025-11-09T12:00:00Z', '9 Nov 2025'],
])('names the day of %s "%s"', (instant, expected) => {
  expect(buildFormatter().formatDay(instant)).toBe(expected);
});

it.each([
  ['en', 'Saturday 23 January'],
  ['fr', 'samedi 23 janvier'],
  ['es', 'sábado 23 de enero'],
])('writes a long day in %s', (language, expected) => {
  expect(buildFormatter({ language }).formatLongDay('2027-01-23')).toBe(expected);
});

it.each([
  ['2027-01-23T12:05:00Z', 'Just now'],
  ['2027-01-23T11:15:00Z', '45 min ago'],
  ['2027-01-23T09:30:00Z', '2 h ago'],
  ['2027-01-20T12:00:00Z', '20 Jan'],
])('gives the age of %s as "%s"', (instant, expected) => {
  expect(buildFormatter().formatAge(instant, Date.parse('2027-01-23T12:00:00Z'))).toBe(expected);
});
