import type { Queryable } from '../../src/db/pool.js';
import type { Dependencies } from '../../src/dependencies.js';
import { listStoredMatches } from '../../src/ingest/store/matchQueries.js';
import { recordTransferEvents } from '../../src/notifications/events.js';
import { recordMatchEvents } from '../../src/notifications/matchEvents.js';
import { fanOutNextEvent } from '../../src/notifications/fanOut.js';
import { streamPushDelivery, type PushBatch } from '../../src/notifications/pushDelivery.js';
import { pushNextBatch } from '../../src/notifications/pushOutbox.js';
import { MINUTE_MS } from '../../src/time.js';
import { signUpClient } from './accounts.js';
import { insertMatch, insertPlayer, insertTeam } from './rows.js';
import { createTestApp, TEST_NOW } from './testApp.js';

export function getTimeAfter(minutes: number) {
  return new Date(TEST_NOW.getTime() + minutes * MINUTE_MS).toISOString();
}

/** Does everything that is due, as the dispatcher would. */
export async function runDispatcher(dependencies: Dependencies) {
  while (await fanOutNextEvent(dependencies));
  while (await pushNextBatch(dependencies));
}

/** Inserts users who follow the team, and returns their ids. */
export async function insertFollowers(db: Queryable, teamId: string, count: number) {
  const { rows } = await db.query(
    `with follower as (
       insert into users (email)
       select gen_random_uuid() || '@example.com' from generate_series(1, $2)
       returning id
     )
     insert into favourites (user_id, kind, target_id)
     select id, 'team', $1 from follower
     returning user_id`,
    [teamId, count],
  );
  return rows.map(row => row.user_id);
}

/** Updates a match and records its events, as the ingest does. */
async function updateMatch(db: Queryable, id: string, columns: object, now: Date) {
  const [previous] = await listStoredMatches(db, [id]);
  const names = Object.keys(columns).join(', ');
  await db.query(
    `update matches
        set (${names}) = (select ${names} from jsonb_populate_record(null::matches, $2))
      where id = $1`,
    [id, JSON.stringify(columns)],
  );
  const [current] = await listStoredMatches(db, [id]);
  await recordMatchEvents(db, [{ previous, current }], now);
}

/** Moves a player and records the event, as the ingest does. */
async function updatePlayerTeam(db: Queryable, playerId: string, teamId: string | null, now: Date) {
  const { rows } = await db.query('select team_id from players where id = $1', [playerId]);
  await db.query('update players set team_id = $2 where id = $1', [playerId, teamId]);
  await recordTransferEvents(db, [{ playerId, teamId, previousTeamId: rows[0].team_id }], now);
}

/**
 * The LEC match "m1" of "wolves" (with the player "fenrir") against "ravens" starts in two hours.
 * The LCK team "tigers" (with "stripe") is not involved. `user` has a device and follows nothing.
 */
export async function createNotificationFixture() {
  const batches: PushBatch[] = [];
  const pushDelivery = {
    async send(batch: PushBatch, db: Queryable) {
      batches.push(batch);
      await streamPushDelivery.send(batch, db);
    },
  };
  const context = await createTestApp({ pushDelivery });
  const { app, pool, clock, dependencies } = context;
  await insertTeam(pool, { id: 'wolves' });
  await insertTeam(pool, { id: 'ravens', name: 'Sample Ravens', code: 'RVN' });
  await insertTeam(pool, { id: 'tigers', name: 'Sample Tigers', code: 'TGR', league_id: 'lck' });
  await insertPlayer(pool, { id: 'fenrir', team_id: 'wolves' });
  await insertPlayer(pool, { id: 'stripe', handle: 'Stripe', team_id: 'tigers' });
  await insertMatch(pool, {
    id: 'm1',
    team_a_id: 'wolves',
    team_b_id: 'ravens',
    start_time: getTimeAfter(120),
  });
  const user = await signUpClient(app);
  await user.put('/devices', { channelId: 'user-phone', platform: 'ios' });

  return {
    ...context,
    user,
    batches,
    addFavourite: (kind: string, targetId: string) => user.put('/favourites', { kind, targetId }),
    changeMatch: (columns: object) => updateMatch(pool, 'm1', columns, clock.now()),
    movePlayer: (teamId: string | null) => updatePlayerTeam(pool, 'fenrir', teamId, clock.now()),
    /** Runs the dispatcher, optionally `minutes` after TEST_NOW, and lists every key pushed to the user so far. */
    async dispatchEvents(minutes?: number) {
      if (minutes !== undefined) clock.set(getTimeAfter(minutes));
      await runDispatcher(dependencies);
      return batches.flatMap(({ message, devices }) =>
        devices.filter(device => device.channelId === 'user-phone').map(() => message.eventKey),
      );
    },
  };
}

export type NotificationFixture = Awaited<ReturnType<typeof createNotificationFixture>>;
