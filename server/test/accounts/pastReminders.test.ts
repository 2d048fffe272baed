import { beforeEach, expect, it } from 'vitest';
import { insertOrphanedReminders } from '../../src/follows/reminders/orphans.js';
import { runMaintenance } from '../../src/maintenance.js';
import { addMilliseconds, DAY_MS } from '../../src/time.js';
import { signUpClient } from '../support/accounts.js';
import { countRows } from '../support/databaseSearch.js';
import { insertMatch } from '../support/rows.js';
import { createTestApp, TEST_NOW } from '../support/testApp.js';

let context;
let client;

beforeEach(async () => {
  context = await createTestApp();
  client = await signUpClient(context.app);
  await insertMatch(context.pool, { id: '1', start_time: TEST_NOW });
  await client.put('/reminders', { matchId: '1' });
});

async function runMaintenanceAfter(dayCount) {
  context.clock.set(addMilliseconds(TEST_NOW, dayCount * DAY_MS));
  await runMaintenance(context.dependencies);
}

it.each([
  ['completed', 6, 1],
  ['completed', 8, 0],
  ['cancelled', 8, 0],
  ['postponed', 8, 1],
  ['scheduled', 8, 1],
])('a %s match has, %i days after its start, %i reminders', async (status, dayCount, expectedCount) => {
  await context.pool.query('update matches set status = $1', [status]);

  await runMaintenanceAfter(dayCount);

  expect(await client.listItems('/reminders')).toHaveLength(expectedCount);
});

it.each([
  ['past', `update matches set status = 'completed'`, 0],
  ['deleted', 'delete from matches', 0],
  ['postponed', `update matches set status = 'postponed'`, 1],
])(
  'keeps the time of the latest change only while it matters: a %s match',
  async (_name, sql, expectedCount) => {
    await context.pool.query(sql);

    await runMaintenanceAfter(8);

    expect(await countRows(context.pool, 'follow_changes')).toBe(expectedCount);
  },
);

it.each([
  [13, 1],
  [15, 0],
])(
  '%i days after the start of a deleted match, %i reminders wait for it',
  async (dayCount, expectedCount) => {
    await insertOrphanedReminders(context.pool, ['1']);

    await runMaintenanceAfter(dayCount);

    expect(await countRows(context.pool, 'orphaned_reminders')).toBe(expectedCount);
  },
);
