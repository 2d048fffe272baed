import { concealMatch, DEFAULT_SPOILER_SETTINGS } from '@domain/spoilers';
import { buildMatch } from '@testing/builders';
import { createTranslator } from '@ui/shared/i18n/translator';
import { createTimeFormatter } from '@ui/shared/time/timeFormatter';

import { getShareMessage } from './shareMessage';

it.each([
  ['America/Los_Angeles', '2027-03-14T09:00:00Z', 'Sunday 14 March, 01:00 (UTC-8)'],
  ['America/Los_Angeles', '2027-03-14T11:00:00Z', 'Sunday 14 March, 04:00 (UTC-7)'],
  ['Asia/Kolkata', '2027-03-14T19:00:00Z', 'Monday 15 March, 00:30 (UTC+5:30)'],
  ['Europe/London', '2027-03-14T19:00:00Z', 'Sunday 14 March, 19:00 (UTC+0)'],
])('gives the local time and UTC offset in %s at %s', (timeZone, startTime, expected) => {
  const { t } = createTranslator('en');
  const formatter = createTimeFormatter({
    t,
    language: 'en',
    timeZone,
    is24HourClock: true,
    today: '2027-03-14',
  });
  const match = concealMatch(DEFAULT_SPOILER_SETTINGS, buildMatch({ startTime }));

  expect(getShareMessage(t, formatter, match, 'scheduled')).toContain(expected);
});
