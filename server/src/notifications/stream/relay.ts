import pLimit from 'p-limit';
import type { Topic } from '../../db/pubSub.js';
import type { BaseDependencies } from '../../baseDependencies.js';
import type { NotificationIntervals } from '../intervals.js';
import { findMessage } from '../messages.js';
import type { NotificationSignal } from '../pushDelivery.js';
import { listMatchesByIds } from '../../content/matches/queries.js';
import { closeStreams, formatEvent, writeToStreams, type StreamRegistry } from './streamRegistry.js';

const HEARTBEAT = ': heartbeat\n\n';

/** Forwards what any process publishes to the streams of this one. Returns a function that stops it. */
export function startRelay(
  dependencies: BaseDependencies & { intervals: NotificationIntervals },
  streams: StreamRegistry,
): () => void {
  const { pubSub, pool, clock, intervals, logger } = dependencies;

  async function relayMatches(payload: string): Promise<void> {
    if (streams.all.size === 0) return;
    const matches = await listMatchesByIds(pool, JSON.parse(payload) as string[]);
    writeToStreams(streams.all, matches.map(match => formatEvent('match', match)).join(''));
  }

  async function relayNotification(payload: string): Promise<void> {
    const { eventKey, userIds } = JSON.parse(payload) as NotificationSignal;
    const recipients = userIds.flatMap(userId => [...streams.listByUser(userId)]);
    if (recipients.length === 0) return;
    const message = await findMessage(pool, eventKey, clock.now());
    if (message) writeToStreams(recipients, formatEvent('notification', message));
  }

  /** Each topic has its own queue: scores stay in order, and never wait behind a fan-out. */
  function subscribeInOrder(topic: Topic, relayPayload: (payload: string) => Promise<void>): () => void {
    const enqueue = pLimit(1);
    return pubSub.subscribe(topic, payload => {
      enqueue(relayPayload, payload).catch((error: unknown) => {
        logger.error({ err: error, topic }, 'Relay failed; closing the event streams');
        closeStreams(streams.all);
      });
    });
  }

  const heartbeatTimer = setInterval(() => writeToStreams(streams.all, HEARTBEAT), intervals.heartbeatMs);
  const subscriptions = [
    subscribeInOrder('match_changed', relayMatches),
    subscribeInOrder('notification', relayNotification),
    pubSub.subscribe('session_ended', sessionId => closeStreams(streams.listBySession(sessionId))),
    pubSub.onReconnect(() => closeStreams(streams.all)),
  ];

  return () => {
    clearInterval(heartbeatTimer);
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}
