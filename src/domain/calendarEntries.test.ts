import { buildLeague, buildMatch } from '@testing/builders';

import { listCalendarEntries } from './calendarEntries';

function listKeys(matches, timeZone = 'UTC') {
  return listCalendarEntries(matches, timeZone).map(entry => entry.key);
}

it.each([
  ['Asia/Seoul', '2027-01-23T14:59:00Z', '2027-01-23T15:00:00Z', '2027-01-23', '2027-01-24'],
  ['America/Los_Angeles', '2027-01-24T07:59:00Z', '2027-01-24T08:00:00Z', '2027-01-23', '2027-01-24'],
  ['Europe/Berlin', '2027-01-23T22:59:00Z', '2027-01-23T23:00:00Z', '2027-01-23', '2027-01-24'],
  ['America/Los_Angeles', '2027-03-15T06:59:00Z', '2027-03-15T07:00:00Z', '2027-03-14', '2027-03-15'],
  ['Europe/Berlin', '2027-10-31T22:59:00Z', '2027-10-31T23:00:00Z', '2027-10-31', '2027-11-01'],
])('starts a new day in %s between %s and %s', (timeZone, before, after, firstDay, secondDay) => {
  const matches = [buildMatch({ id: 'a', startTime: before }), buildMatch({ id: 'b', startTime: after })];

  expect(listKeys(matches, timeZone)).toEqual([firstDay, 'stage:a', 'a', secondDay, 'stage:b', 'b']);
});

it('keeps the matches of a stage in one card when another league plays between them', () => {
  const matches = [
    buildMatch({ id: 'a', startTime: '2027-01-23T10:00:00Z' }),
    buildMatch({ id: 'b', startTime: '2027-01-23T11:00:00Z', league: buildLeague({ code: 'LCK' }) }),
    buildMatch({ id: 'c', startTime: '2027-01-23T12:00:00Z' }),
  ];

  expect(listKeys(matches)).toEqual(['2027-01-23', 'stage:a', 'a', 'c', 'stage:b', 'b']);
});

it.each([{ stageId: 'playoffs' }, { round: 'Week 4' }])('starts a new card for %j', changes => {
  const startTime = '2027-01-23T10:00:00Z';
  const matches = [buildMatch({ id: 'a', startTime }), buildMatch({ id: 'b', startTime, ...changes })];

  expect(listKeys(matches)).toEqual(['2027-01-23', 'stage:a', 'a', 'stage:b', 'b']);
});

it('keeps the numbered matches of a round in one card', () => {
  const startTime = '2027-01-23T10:00:00Z';
  const matches = [
    buildMatch({ id: 'a', startTime, round: 'Semifinal 1' }),
    buildMatch({ id: 'b', startTime, round: 'Semifinal 2' }),
  ];

  expect(listKeys(matches)).toEqual(['2027-01-23', 'stage:a', 'a', 'b']);
});

it('moves a rescheduled match to its new day', () => {
  const matches = [
    buildMatch({ id: 'a', startTime: '2027-01-25T10:00:00Z' }),
    buildMatch({ id: 'b', startTime: '2027-01-23T10:00:00Z' }),
  ];

  expect(listKeys(matches)).toEqual(['2027-01-23', 'stage:b', 'b', '2027-01-25', 'stage:a', 'a']);
});
