import { describe, expect, it } from 'vitest';
import { createNotificationFixture, getTimeAfter } from '../support/notificationFixture.js';

describe('/reminders', () => {
  it('sets and lists a reminder', async () => {
    const { fan } = await createNotificationFixture();

    const response = await fan.put('/reminders', { matchId: 'm1' });

    expect(response.json()).toEqual({ isSet: true });
    expect(await fan.listItems('/reminders')).toEqual([{ userId: fan.userId, matchId: 'm1' }]);
  });

  it('ignores a change that is older than the removal', async () => {
    const { fan } = await createNotificationFixture();
    await fan.delete('/reminders', { matchId: 'm1', changedAt: getTimeAfter(-1) });

    const response = await fan.put('/reminders', { matchId: 'm1', changedAt: getTimeAfter(-2) });

    expect(response.json()).toEqual({ isSet: false });
  });

  it('answers 404 for an unknown match', async () => {
    const { fan } = await createNotificationFixture();

    expect((await fan.put('/reminders', { matchId: 'unknown' })).statusCode).toBe(404);
  });
});
