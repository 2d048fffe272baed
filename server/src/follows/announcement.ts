import type { Queryable } from '../db/pool.js';
import { publishMessage } from '../db/pubSub.js';

export interface FollowChangeSignal {
  userId: string;
  /** The session that made the change, which already shows it. */
  sessionId?: string;
}

/** Notifies the user's open apps, on commit, that a favourite, a reminder or a notification preference changed. */
export async function announceFollowChange(db: Queryable, signal: FollowChangeSignal): Promise<void> {
  await db.query('insert into follow_announcements (user_id) values ($1)', [signal.userId]);
  await publishMessage(db, 'follows_changed', JSON.stringify(signal));
}
