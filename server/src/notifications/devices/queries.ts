import type { UserSession } from '../../accounts/sessions.js';
import type { Queryable } from '../../db/pool.js';
import type { PushDevice } from '../pushDelivery.js';
import type { Device } from './schemas.js';

/** A session has one device. Reassigns the channel when another session holds it. */
export async function replaceSessionDevice(
  db: Queryable,
  session: UserSession,
  device: Device,
  now: Date,
): Promise<void> {
  await deleteSessionDevice(db, session.sessionId);
  await db.query(
    `insert into device_registrations (channel_id, session_id, user_id, platform, updated_at)
     values ($1, $2, $3, $4, $5)
         on conflict (channel_id) do update
        set (session_id, user_id, platform, updated_at) = ($2, $3, $4, $5)`,
    [device.channelId, session.sessionId, session.userId, device.platform, now],
  );
}

export async function listUserDevices(db: Queryable, userIds: string[]): Promise<PushDevice[]> {
  const { rows } = await db.query<PushDevice>(
    `select user_id as "userId", channel_id as "channelId", platform
       from device_registrations
      where user_id = any($1)`,
    [userIds],
  );
  return rows;
}

export async function deleteSessionDevice(db: Queryable, sessionId: string): Promise<void> {
  await db.query('delete from device_registrations where session_id = $1', [sessionId]);
}
