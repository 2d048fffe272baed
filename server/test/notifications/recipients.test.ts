import { describe, expect, it } from 'vitest';
import { createSession } from '../../src/accounts/sessions.js';
import { insertUser } from '../../src/accounts/users.js';
import { recordNewsEvents } from '../../src/notifications/events.js';
import { createClient, logInClient } from '../support/accounts.js';
import {
  createNotificationFixture,
  getTimeAfter,
  type NotificationFixture,
} from '../support/notificationFixture.js';
import { insertMatch, insertNews } from '../support/rows.js';

const FOLLOWS = {
  teamA: ['/favourites', { kind: 'team', targetId: 'wolves' }],
  teamB: ['/favourites', { kind: 'team', targetId: 'ravens' }],
  league: ['/favourites', { kind: 'league', targetId: 'lec' }],
  player: ['/favourites', { kind: 'player', targetId: 'fenrir' }],
  reminder: ['/reminders', { matchId: 'm1' }],
  otherTeam: ['/favourites', { kind: 'team', targetId: 'tigers' }],
  otherLeague: ['/favourites', { kind: 'league', targetId: 'lck' }],
  otherPlayer: ['/favourites', { kind: 'player', targetId: 'stripe' }],
} as const;
const TOGGLES = ['enabled', 'matchStart', 'results', 'highlights', 'news', 'players'];

function publishNews(category: string) {
  return async ({ pool, clock }: NotificationFixture) => {
    await insertNews(pool, { id: 'n1', category, teamIds: ['wolves'], playerIds: ['fenrir'] });
    await recordNewsEvents(pool, ['n1'], clock.now());
  };
}

const EVENTS = {
  'lead time': ({ changeMatch }) => changeMatch({ start_time: getTimeAfter(15) }),
  'going live': ({ changeMatch }) => changeMatch({ status: 'live' }),
  result: ({ changeMatch }) => changeMatch({ status: 'completed', ended_at: getTimeAfter(0) }),
  cancellation: ({ changeMatch }) => changeMatch({ status: 'cancelled' }),
  'highlight news': publishNews('highlight'),
  'roster news': publishNews('roster'),
  'announcement news': publishNews('announcement'),
  'result news': publishNews('result'),
  transfer: ({ movePlayer }) => movePlayer('ravens'),
} satisfies Record<string, (fixture: NotificationFixture) => Promise<void>>;

/** One user per kind of follow and per toggle switched off, with a channel id that names both. */
async function insertFollowerMatrix({ app, pool, clock }: NotificationFixture) {
  for (const [follow, [url, body]] of Object.entries(FOLLOWS)) {
    for (const toggle of [...TOGGLES, 'none']) {
      const email = `${follow}.${toggle}@example.com`;
      const { id } = await insertUser(pool, {
        email,
        passwordHash: null,
        isEmailVerified: true,
        createdAt: clock.now(),
      });
      const client = createClient(app, {
        token: await createSession(pool, id, clock.now()),
        user: { userId: id },
      });
      await client.put('/devices', { channelId: `${follow}/${toggle}`, platform: 'android' });
      await client.put('/notification-prefs', { [toggle]: false });
      await client.put(url, body);
    }
  }
}

/** A follow is notified unless the master toggle or its own toggle is the one switched off. */
function listExpectedChannels(toggleByFollow: Record<string, string>) {
  return Object.entries(toggleByFollow).flatMap(([follow, ownToggle]) =>
    [...TOGGLES, 'none'].filter(off => off !== 'enabled' && off !== ownToggle).map(off => `${follow}/${off}`),
  );
}

function mapMatchFollows(toggle: string) {
  return { teamA: toggle, teamB: toggle, league: toggle, player: toggle, reminder: toggle };
}

async function followAllTargets({ user }: NotificationFixture) {
  for (const [url, body] of Object.values(FOLLOWS)) await user.put(url, body);
}

describe('recipients', () => {
  it.each([
    ['lead time', mapMatchFollows('matchStart')],
    ['going live', mapMatchFollows('matchStart')],
    ['result', mapMatchFollows('results')],
    ['cancellation', { reminder: 'enabled' }],
    ['highlight news', { teamA: 'highlights', league: 'highlights', player: 'highlights' }],
    ['roster news', { teamA: 'news', league: 'news', player: 'players' }],
    ['announcement news', { teamA: 'news', league: 'news', player: 'players' }],
    ['result news', {}],
    ['transfer', { player: 'players' }],
  ])('of %s, for every toggle and kind of favourite', async (eventName, toggleByFollow) => {
    const fixture = await createNotificationFixture();
    await insertFollowerMatrix(fixture);

    await EVENTS[eventName](fixture);
    await fixture.dispatchEvents();

    const channelIds = fixture.batches.flatMap(batch => batch.devices.map(device => device.channelId));
    expect(channelIds.sort()).toEqual(listExpectedChannels(toggleByFollow).sort());
  });

  it.each([
    ['lead time', 'match-start:m1', { type: 'match-start', match: { teamA: { code: 'WLF' } } }],
    ['going live', 'match-start:m1', { type: 'match-start', match: { status: 'live' } }],
    ['result', 'match-result:m1', { type: 'match-result', match: { status: 'completed' } }],
    ['cancellation', 'match-cancelled:m1', { type: 'match-cancelled', match: { id: 'm1' } }],
    ['roster news', 'news:n1', { type: 'news', news: { teamIds: ['wolves'] } }],
    [
      'transfer',
      expect.stringMatching(/^player-team:fenrir:/),
      { type: 'player-team', player: { team: { code: 'RVN' } } },
    ],
  ])('get one notification of %s however many favourites match', async (eventName, eventKey, message) => {
    const fixture = await createNotificationFixture();
    await followAllTargets(fixture);

    await EVENTS[eventName](fixture);

    expect(await fixture.dispatchEvents()).toEqual([eventKey]);
    expect(await fixture.user.listItems('/notifications')).toMatchObject([{ eventKey, ...message }]);
  });

  it('include the followers of a team that plays at an international event', async () => {
    const { pool, addFavourite, dispatchEvents } = await createNotificationFixture();
    await addFavourite('team', 'tigers');

    await insertMatch(pool, {
      id: 'msi',
      league_id: 'msi',
      team_b_id: 'tigers',
      start_time: getTimeAfter(15),
    });

    expect(await dispatchEvents()).toEqual(['match-start:msi']);
  });

  it('are reached on each registered device', async () => {
    const fixture = await createNotificationFixture();
    const tablet = await logInClient(fixture.app);
    await tablet.put('/devices', { channelId: 'user-tablet', platform: 'android' });
    await fixture.addFavourite('team', 'wolves');

    await EVENTS.result(fixture);
    await fixture.dispatchEvents();

    expect(fixture.batches[0].devices.map(device => device.channelId).sort()).toEqual([
      'user-phone',
      'user-tablet',
    ]);
  });
});
