import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { logInClient, type Client } from '../support/accounts.js';
import { createNotificationFixture, getTimeAfter } from '../support/notificationFixture.js';

const WOLVES = { kind: 'team', targetId: 'wolves' };

/** A tap on one of two devices. Each delay is one transmission: 0 online, more when offline or retried. */
const tapArbitrary = fc.record({
  deviceIndex: fc.constantFrom(0, 1),
  targetId: fc.constantFrom('wolves', 'ravens', 'tigers'),
  isStarred: fc.boolean(),
  delays: fc.array(fc.oneof(fc.constant(0), fc.nat(12)), { minLength: 1, maxLength: 3 }),
});

type Tap = typeof tapArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Tap `index` happens in minute `index`; requests that arrive in the same minute are concurrent. */
async function replayTaps(devices: Client[], taps: Tap[], clock: { now(): Date; advance(ms: number): void }) {
  const startMs = clock.now().getTime();
  const requests = taps.flatMap(({ delays, ...tap }, index) =>
    delays.map(delay => ({
      ...tap,
      changedAt: new Date(startMs + index * 60_000),
      arrivalMinute: index + delay,
    })),
  );
  const lastMinute = Math.max(...requests.map(request => request.arrivalMinute));
  for (let minute = 0; minute <= lastMinute; minute += 1) {
    const arrivals = requests.filter(request => request.arrivalMinute === minute);
    await Promise.all(
      arrivals.map(({ deviceIndex, targetId, isStarred, changedAt }) =>
        devices[deviceIndex][isStarred ? 'put' : 'delete']('/favourites', {
          kind: 'team',
          targetId,
          changedAt: changedAt.toISOString(),
        }),
      ),
    );
    clock.advance(60_000);
  }
}

function listLastStarredIds(taps: Tap[]) {
  const lastTaps = new Map(taps.map(tap => [tap.targetId, tap]));
  return [...lastTaps.values()].filter(tap => tap.isStarred).map(tap => tap.targetId);
}

describe('the latest change wins', () => {
  it('across two devices, with offline delays, retries and reordering', async () => {
    const { app, pool, clock, user } = await createNotificationFixture();
    const devices = [user, await logInClient(app)];

    const property = fc.asyncProperty(fc.array(tapArbitrary, { minLength: 2, maxLength: 10 }), async taps => {
      await pool.query('delete from favourites; delete from follow_changes');
      await replayTaps(devices, taps, clock);

      const favourites = await user.listItems('/favourites');
      expect(favourites.map(favourite => favourite.targetId).sort()).toEqual(listLastStarredIds(taps).sort());
    });

    await fc.assert(property, { seed: 20_270_120, numRuns: 40 });
  });

  it('answers an outdated removal with the favourite that stays', async () => {
    const { user } = await createNotificationFixture();
    await user.put('/favourites', { ...WOLVES, changedAt: getTimeAfter(-1) });

    const response = await user.delete('/favourites', { ...WOLVES, changedAt: getTimeAfter(-2) });

    expect(response.json().favourite).toMatchObject(WOLVES);
  });

  it('does not let a future changedAt override later changes', async () => {
    const { user, clock } = await createNotificationFixture();
    await user.put('/favourites', { ...WOLVES, changedAt: '2099-01-01T00:00:00Z' });
    clock.set(getTimeAfter(1));

    const response = await user.delete('/favourites', { ...WOLVES, changedAt: getTimeAfter(1) });

    expect(response.json()).toEqual({ favourite: null });
  });
});
