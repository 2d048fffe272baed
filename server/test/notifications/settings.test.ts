import { describe, expect, it } from 'vitest';
import { signUpClient } from '../support/accounts.js';
import { createTestApp } from '../support/testApp.js';

async function createUser() {
  const context = await createTestApp();
  const listDevices = async () =>
    (await context.pool.query('select user_id, channel_id from device_registrations')).rows;
  return { ...context, user: await signUpClient(context.app), listDevices };
}

describe('/notification-prefs', () => {
  it('defaults to everything on with a lead time of 15', async () => {
    const { user } = await createUser();

    expect((await user.get('/notification-prefs')).json()).toEqual({
      userId: user.userId,
      enabled: true,
      matchStart: true,
      matchStartLeadMin: 15,
      results: true,
      highlights: true,
      news: true,
      players: true,
    });
  });

  it('keeps concurrent changes to different fields', async () => {
    const { user } = await createUser();

    await Promise.all([
      user.put('/notification-prefs', { results: false }),
      user.put('/notification-prefs', { matchStartLeadMin: 0 }),
    ]);

    const prefs = (await user.get('/notification-prefs')).json();
    expect(prefs).toMatchObject({ results: false, matchStartLeadMin: 0, news: true });
  });

  it('refuses another lead time', async () => {
    const { user } = await createUser();

    const response = await user.put('/notification-prefs', { matchStartLeadMin: 30 });

    expect(response.json().message).toBe('Invalid matchStartLeadMin: expected 0, 15 or 60');
  });
});

describe('/devices', () => {
  const DEVICE = { channelId: 'channel-1', platform: 'ios' };

  it('keeps one registration per session', async () => {
    const { user, listDevices } = await createUser();
    await user.put('/devices', DEVICE);

    await user.put('/devices', { ...DEVICE, channelId: 'channel-2' });

    expect(await listDevices()).toEqual([{ user_id: user.userId, channel_id: 'channel-2' }]);
  });

  it('moves a channel to the user who registers it last', async () => {
    const { app, user, listDevices } = await createUser();
    const other = await signUpClient(app, 'other@example.com');
    await user.put('/devices', DEVICE);

    await other.put('/devices', DEVICE);

    expect(await listDevices()).toEqual([{ user_id: other.userId, channel_id: 'channel-1' }]);
  });

  it.each([
    ['DELETE', '/devices'],
    ['POST', '/auth/logout'],
  ] as const)('loses the registration on %s %s', async (method, url) => {
    const { user, listDevices } = await createUser();
    await user.put('/devices', DEVICE);

    await user.send({ method, url });

    expect(await listDevices()).toEqual([]);
  });
});
