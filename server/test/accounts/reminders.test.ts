import { describe, expect, it } from 'vitest';
import { createNotificationFixture, getTimeAfter } from '../support/notificationFixture.js';

describe('/reminders', () => {
  it('sets and lists a reminder', async () => {
    const { user } = await createNotificationFixture();

    const response = await user.put('/reminders', { matchId: 'm1' });

    expect(response.json()).toEqual({ isSet: true });
    expect(await user.listItems('/reminders')).toEqual([{ userId: user.userId, matchId: 'm1' }]);
  });

  it('ignores a change that is older than the removal', async () => {
    const { user } = await createNotificationFixture();
    await user.delete('/reminders', { matchId: 'm1', changedAt: getTimeAfter(-1) });

    const response = await user.put('/reminders', { matchId: 'm1', changedAt: getTimeAfter(-2) });

    expect(response.json()).toEqual({ isSet: false });
  });

  it('answers 404 for an unknown match', async () => {
    const { user } = await createNotificationFixture();

    expect((await user.put('/reminders', { matchId: 'unknown' })).statusCode).toBe(404);
  });
});
