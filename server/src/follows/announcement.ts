import type { Queryable } from '../db/pool.js';
import { publishMessage } from '../db/pubSub.js';

export interface FollowChangeSignal {
  userId: string;
  /** The session that made the change, which already shows it. */
  sessionId?: string;
}

/** Tells the user's open apps, on commit, that a favourite, a reminder or a notification preference changed. */
export function announceFollowChange(db: Queryable, signal: FollowChangeSignal): Promise<void> {
  return publishMessage(db, 'follows_changed', JSON.stringify(signal));
}
