import { expect, it } from 'vitest';
import { parseNewsDate } from '../../src/feed/news/dates.js';

it.each([
  'Tue, 20 Jul 2027 09:00:00 GMT',
  'Tue, 20 Jul 2027 02:00:00 PDT',
  'Tue, 20 Jul 2027 11:00:00 CEST',
  'Tue, 20 Jul 2027 18:00:00 kst ',
  '2027-07-20T11:00:00+02:00',
])('reads the date %s', text => {
  expect(parseNewsDate(text)).toEqual(new Date('2027-07-20T09:00:00Z'));
});

it('returns null for text that is not a date', () => {
  expect(parseNewsDate('last week')).toBeNull();
});
