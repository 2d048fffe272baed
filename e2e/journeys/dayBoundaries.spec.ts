import { expect } from '@playwright/test';
import { addMatch } from '../../dev/feed/control/commands';
import { HOUR_MS, MINUTE_MS } from '../../dev/feed/season/time';
import { getTab, listMatchTitles, setAppTime } from '../support/phone';
import { waitForIngest } from '../support/server';
import { test } from '../support/test';

// The days precede the generated season, so they hold only the matches that a test adds.
const DAYS = [
  { timezoneId: 'Asia/Seoul', start: '2021-06-15T00:00:00+09:00', hourCount: 24 },
  { timezoneId: 'America/Los_Angeles', start: '2021-03-14T00:00:00-08:00', hourCount: 23 },
  { timezoneId: 'America/Los_Angeles', start: '2021-11-07T00:00:00-07:00', hourCount: 25 },
  { timezoneId: 'Europe/Berlin', start: '2021-03-28T00:00:00+01:00', hourCount: 23 },
  { timezoneId: 'Europe/Berlin', start: '2021-10-31T00:00:00+02:00', hourCount: 25 },
];

for (const { timezoneId, start, hourCount } of DAYS) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test(`a ${hourCount}-hour day in Calendar runs from one local midnight to the next`, async ({
      page,
      stack,
    }) => {
      const dayStart = Date.parse(start);
      const dayEnd = dayStart + hourCount * HOUR_MS;
      const addMatchAt = (teams, time) =>
        addMatch(stack.feed, { teams, startTime: new Date(time).toISOString() });
      await waitForIngest(stack, [
        addMatchAt(['WLF', 'FOX'], dayStart - MINUTE_MS),
        addMatchAt(['RVN', 'BUL'], dayStart),
        addMatchAt(['KRK', 'OWL'], dayEnd - MINUTE_MS),
        addMatchAt(['STG', 'VKG'], dayEnd),
      ]);
      await setAppTime(page, stack, dayStart - 12 * HOUR_MS);
      await page.goto('/calendar');

      await getTab(page, /^Tomorrow/).click();

      await expect
        .poll(() => listMatchTitles(page))
        .toEqual(['Lisbon Ravens vs Toro Madrid', 'Baltic Kraken vs Night Owls']);
    });
  });
}
