import { describe, expect, it } from 'vitest';
import { runMaintenance } from '../../src/maintenance.js';
import { DAY_MS, MINUTE_MS } from '../../src/time.js';
import { countRows } from '../support/databaseSearch.js';
import { createMailApp } from '../support/magicLinks.js';
import { createNotificationFixture, getTimeAfter } from '../support/notificationFixture.js';

describe('runMaintenance', () => {
  it.each([
    ['notification_events', 7 * DAY_MS],
    ['notification_deliveries', 7 * DAY_MS],
    ['sessions', 90 * DAY_MS],
    ['device_registrations', 90 * DAY_MS],
  ])('deletes %s after %i ms and not before', async (table, lifetimeMs) => {
    const { pool, clock, dependencies, addFavourite, changeMatch, dispatchEvents } =
      await createNotificationFixture();
    await addFavourite('team', 'wolves');
    await changeMatch({ status: 'completed', ended_at: getTimeAfter(0) });
    await dispatchEvents();

    clock.advance(lifetimeMs - 1);
    await runMaintenance(dependencies);
    expect(await countRows(pool, table)).toBeGreaterThan(0);

    clock.advance(1);
    await runMaintenance(dependencies);
    expect(await countRows(pool, table)).toBe(0);
  });

  it('deletes a sent link when it expires', async () => {
    const { pool, clock, dependencies, requestLink } = await createMailApp();
    await requestLink({ intent: 'sign-up' });
    await expect.poll(() => countRows(pool, 'magic_links where is_sent')).toBe(1);

    clock.advance(15 * MINUTE_MS);
    await runMaintenance(dependencies);

    expect(await countRows(pool, 'magic_links')).toBe(0);
  });
});
