import { expect, it, onTestFinished, vi } from 'vitest';
import { parseNewsDate } from '../../src/ingest/news/dates.js';

it.each([
  'Tue, 20 Jul 2027 09:00:00 GMT',
  'Tue, 20 Jul 2027 02:00:00 PDT',
  'Tue, 20 Jul 2027 11:00:00 CEST',
  'Tue, 20 Jul 2027 18:00:00 kst ',
  '2027-07-20T11:00:00+02:00',
])('reads the date %s', text => {
  expect(parseNewsDate(text)).toEqual(new Date('2027-07-20T09:00:00Z'));
});

it.each([
  ['2027-07-20T09:00:00', '2027-07-20T09:00:00Z'],
  ['2027-07-20 09:00:00.250', '2027-07-20T09:00:00.250Z'],
  ['Tue, 20 Jul 2027 09:00', '2027-07-20T09:00:00Z'],
  ['July 20, 2027 9:00 PM', '2027-07-20T21:00:00Z'],
  ['20 Jul 2027', '2027-07-20T00:00:00Z'],
  ['2027-07-20', '2027-07-20T00:00:00Z'],
])('reads %s as UTC on a server in another zone', (text, expected) => {
  vi.stubEnv('TZ', 'Asia/Seoul');
  onTestFinished(() => void vi.unstubAllEnvs());

  expect(parseNewsDate(text)).toEqual(new Date(expected));
});

it.each([undefined, '', 'last week'])('returns null for %j', text => {
  expect(parseNewsDate(text)).toBeNull();
});
