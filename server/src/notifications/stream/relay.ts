import { retry } from 'es-toolkit';
import pLimit from 'p-limit';
import type { Pool } from 'pg';
import type { Topic } from '../../db/pubSub.js';
import type { BaseDependencies } from '../../baseDependencies.js';
import type { NotificationIntervals } from '../intervals.js';
import type { FollowChangeSignal } from '../../follows/announcement.js';
import { computeRetryDelayMs } from '../../jobs/backoff.js';
import { findMessage } from '../messages.js';
import type { NotificationSignal } from '../pushDelivery.js';
import { listMatchesByIds } from '../../content/matches/queries.js';
import { formatRetryField } from './pacing.js';
import { closeStreams, formatEvent, writeToStreams, type StreamRegistry } from './streamRegistry.js';

const HEARTBEAT = ': heartbeat\n\n';
const RETRY_OPTIONS = {
  retries: 5,
  delay: (failureCount: number) => computeRetryDelayMs(failureCount, { firstDelayMs: 100, maxDelayMs: 2000 }),
};

interface RelayDependencies extends BaseDependencies {
  relayPool: Pool;
  intervals: NotificationIntervals;
}

/** Forwards what any process publishes to the streams of this one. Returns a function that stops it. */
export function startRelay(dependencies: RelayDependencies, streams: StreamRegistry): () => void {
  const { pubSub, relayPool, clock, intervals, logger } = dependencies;

  function broadcastTexts(texts: string[]): void {
    writeToStreams(streams.all, [formatRetryField(streams.all.size), ...texts].join(''));
  }

  async function relayMatches(payload: string): Promise<void> {
    if (streams.all.size === 0) return;
    const matches = await listMatchesByIds(relayPool, JSON.parse(payload) as string[]);
    broadcastTexts(matches.map(match => formatEvent('match', match)));
  }

  function relayDeletedMatches(payload: string): void {
    broadcastTexts((JSON.parse(payload) as string[]).map(id => formatEvent('match-deleted', { id })));
  }

  function relayFollowChange(payload: string): void {
    const { userId, sessionId } = JSON.parse(payload) as FollowChangeSignal;
    const otherStreams = [...streams.listByUser(userId)].filter(
      ({ session }) => session?.sessionId !== sessionId,
    );
    writeToStreams(otherStreams, formatEvent('follows-changed', {}));
  }

  async function relayNotification(payload: string): Promise<void> {
    const { eventKey, userIds } = JSON.parse(payload) as NotificationSignal;
    const recipients = userIds.flatMap(userId => [...streams.listByUser(userId)]);
    if (recipients.length === 0) return;
    const message = await findMessage(relayPool, eventKey, clock.now());
    if (message) writeToStreams(recipients, formatEvent('notification', message));
  }

  /** Phones would miss the message, so they are made to reconnect and resume. */
  function handleRelayFailure(error: unknown): void {
    logger.error({ err: error }, 'Relay failed after its retries; closing the event streams');
    closeStreams(streams.all);
  }

  /** Each topic has its own queue: scores stay in order, and never wait behind a fan-out. */
  function subscribeInOrder(topic: Topic, relayPayload: (payload: string) => Promise<void>): () => void {
    const enqueue = pLimit(1);
    return pubSub.subscribe(topic, payload => {
      enqueue(() => retry(() => relayPayload(payload), RETRY_OPTIONS)).catch(handleRelayFailure);
    });
  }

  /** An app takes a heartbeat to mean that it has missed nothing. */
  function sendHeartbeat(): void {
    if (pubSub.isConnected()) broadcastTexts([HEARTBEAT]);
  }

  const heartbeatTimer = setInterval(sendHeartbeat, intervals.heartbeatMs);
  const subscriptions = [
    subscribeInOrder('match_changed', relayMatches),
    subscribeInOrder('notification', relayNotification),
    pubSub.subscribe('match_deleted', relayDeletedMatches),
    pubSub.subscribe('follows_changed', relayFollowChange),
    pubSub.subscribe('session_ended', sessionId => closeStreams(streams.listBySession(sessionId))),
    pubSub.onReconnect(() => closeStreams(streams.all)),
  ];

  return () => {
    clearInterval(heartbeatTimer);
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}
