import type { FastifyRequest } from 'fastify';
import type { Pool, PoolClient } from 'pg';
import { withUserLock } from '../accounts/sessions.js';
import { announceFollowChange } from '../follows/announcement.js';
import { getSession } from './sessionHooks.js';

/** Runs `change` in a transaction under the user's lock, and announces it to the user's other sessions. */
export function withFollowChange<Result>(
  pool: Pool,
  request: FastifyRequest,
  change: (client: PoolClient, userId: string) => Promise<Result>,
): Promise<Result> {
  const session = getSession(request);
  return withUserLock(pool, session, async (client, userId) => {
    await announceFollowChange(client, { userId, sessionId: session.sessionId });
    return change(client, userId);
  });
}
