import { buildMatch } from '@testing/builders';

import { getMatchPhase } from './matchPhase';

const match = buildMatch({ startTime: '2027-01-23T12:00:00Z' });

it.each([
  ['2027-01-23T11:59:59Z', 'scheduled'],
  ['2027-01-23T12:00:00Z', 'startingSoon'],
  ['2027-01-23T17:59:59Z', 'startingSoon'],
  ['2027-01-23T18:00:00Z', 'awaitingUpdate'],
])('at %s, a match scheduled for noon is %s', (now, expected) => {
  expect(getMatchPhase(match, Date.parse(now))).toBe(expected);
});

it('keeps an overdue match up next while the previous series is live', () => {
  expect(getMatchPhase({ ...match, isUpNext: true }, Date.parse('2027-01-23T13:00:00Z'))).toBe('upNext');
});

it('keeps a postponed match postponed after its start time', () => {
  expect(getMatchPhase({ ...match, status: 'postponed' }, Date.parse('2027-01-24T12:00:00Z'))).toBe(
    'postponed',
  );
});
