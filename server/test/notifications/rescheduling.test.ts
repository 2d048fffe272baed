import { describe, expect, it } from 'vitest';
import { createNotificationFixture, getTimeAfter } from '../support/notificationFixture.js';

const FIRST_KEY = 'match-start:m1';
const NEW_KEY = expect.stringMatching(/^match-start:m1:/);
const THREE_DAYS_MIN = 3 * 24 * 60;

/** At minute 105, the user's bell has announced a start at minute 120. */
async function createAnnouncedStart() {
  const fixture = await createNotificationFixture();
  await fixture.user.put('/reminders', { matchId: 'm1' });
  await fixture.dispatchEvents(105);
  return fixture;
}

describe('after its start alert, a match', () => {
  it.each([
    [10, [FIRST_KEY]],
    [120, [FIRST_KEY]],
    [121, [FIRST_KEY, NEW_KEY]],
  ])('that moves by %i minutes has the alerts %j', async (delayMin, expected) => {
    const { changeMatch, dispatchEvents } = await createAnnouncedStart();

    await changeMatch({ start_time: getTimeAfter(120 + delayMin) });

    expect(await dispatchEvents(105 + delayMin)).toEqual(expected);
  });

  it('alerts again when small moves add up to more than two hours', async () => {
    const { changeMatch, dispatchEvents } = await createAnnouncedStart();
    await changeMatch({ start_time: getTimeAfter(190) });
    await dispatchEvents(180);

    await changeMatch({ start_time: getTimeAfter(260) });

    expect(await dispatchEvents(245)).toEqual([FIRST_KEY, NEW_KEY]);
  });

  it('waits for the lead time of its new start', async () => {
    const { changeMatch, dispatchEvents } = await createAnnouncedStart();

    await changeMatch({ start_time: getTimeAfter(600) });

    expect(await dispatchEvents(584)).toEqual([FIRST_KEY]);
  });

  it('alerts again when it is postponed and rescheduled', async () => {
    const { changeMatch, dispatchEvents } = await createAnnouncedStart();
    await changeMatch({ status: 'postponed', start_time: getTimeAfter(180) });

    await changeMatch({ status: 'scheduled' });

    expect(await dispatchEvents(165)).toEqual([FIRST_KEY, NEW_KEY]);
  });

  it('alerts again when it is postponed and goes live days later under its old start time', async () => {
    const { clock, changeMatch, dispatchEvents } = await createAnnouncedStart();
    await changeMatch({ status: 'postponed' });
    clock.set(getTimeAfter(THREE_DAYS_MIN));

    await changeMatch({ status: 'live' });

    expect(await dispatchEvents()).toEqual([FIRST_KEY, NEW_KEY]);
  });

  it.each(['scheduled', 'live'])(
    'alerts once when a postponement is withdrawn and it is %s',
    async status => {
      const { changeMatch, dispatchEvents } = await createAnnouncedStart();
      await changeMatch({ status: 'postponed' });

      await changeMatch({ status });

      expect(await dispatchEvents(120)).toEqual([FIRST_KEY]);
    },
  );

  it('does not repeat the new alert when it goes live', async () => {
    const { changeMatch, dispatchEvents } = await createAnnouncedStart();
    await changeMatch({ start_time: getTimeAfter(600) });
    await dispatchEvents(600);

    await changeMatch({ status: 'live', start_time: getTimeAfter(605) });

    expect(await dispatchEvents()).toEqual([FIRST_KEY, NEW_KEY]);
  });

  it('is scheduled on the phone under the key that the server sends later', async () => {
    const { user, changeMatch, dispatchEvents } = await createAnnouncedStart();
    await changeMatch({ start_time: getTimeAfter(THREE_DAYS_MIN) });

    const [alert] = await user.listItems('/notifications/scheduled');

    expect(await dispatchEvents(THREE_DAYS_MIN - 15)).toEqual([FIRST_KEY, alert.eventKey]);
  });
});
