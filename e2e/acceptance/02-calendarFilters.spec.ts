import { expect } from '@playwright/test';
import { formatInTimeZone, fromZonedTime } from 'date-fns-tz';
import { addMatch } from '../../dev/feed/control/commands';
import { DAY_MS, MINUTE_MS } from '../../dev/feed/season/time';
import { listMatches } from '../../dev/feed/state';
import { PHONE_OPTIONS } from '../support/browser';
import { getTab, listMatchTitles, setAppTime } from '../support/phone';
import { waitForIngest } from '../support/server';
import { test } from '../support/test';

const { timezoneId } = PHONE_OPTIONS;
const getMidnightBefore = time =>
  fromZonedTime(formatInTimeZone(time, timezoneId, 'yyyy-MM-dd'), timezoneId).getTime();

test("LCK and tomorrow list only LCK matches between tomorrow's local midnights", async ({ page, stack }) => {
  const noon = getMidnightBefore(Date.now()) + DAY_MS / 2;
  const dayStart = getMidnightBefore(noon + DAY_MS);
  const dayEnd = getMidnightBefore(noon + 2 * DAY_MS);
  const addMatchAt = (league, teams, time) =>
    addMatch(stack.feed, { league, teams, startTime: new Date(time).toISOString() });
  await waitForIngest(stack, [
    addMatchAt('LCK', ['TGR', 'EGL'], dayStart - MINUTE_MS),
    addMatchAt('LCK', ['HYD', 'LIO'], dayStart),
    addMatchAt('LEC', ['OWL', 'STG'], noon + DAY_MS),
    addMatchAt('LCK', ['SHK', 'HRN'], dayEnd - MINUTE_MS),
    addMatchAt('LCK', ['WHL', 'CMT'], dayEnd),
  ]);
  const expectedTitles = listMatches(stack.feed)
    .filter(
      match =>
        match.stage.split.league.code === 'LCK' &&
        match.scheduledAt >= dayStart &&
        match.scheduledAt < dayEnd,
    )
    .map(({ teams }) => `${teams[0]?.name ?? 'TBD'} vs ${teams[1]?.name ?? 'TBD'}`);
  await setAppTime(page, stack, noon);
  await page.goto('/calendar');

  await page.getByRole('checkbox', { name: 'LCK' }).click();
  await getTab(page, /^Tomorrow/).click();

  // A day's matches are grouped by stage, so their order depends on the date.
  await expect.poll(async () => (await listMatchTitles(page)).sort()).toEqual(expectedTitles.sort());
});
