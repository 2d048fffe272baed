import pg from 'pg';
import type { Logger } from 'pino';
import { CONNECTION_TIMEOUT_MS, type Queryable } from './pool.js';

const RECONNECT_DELAY_MS = 500;
const HEARTBEAT_INTERVAL_MS = 10_000;
/** Every message travels on one PostgreSQL channel, so a subscription needs no round trip. */
const POSTGRES_CHANNEL = 'laneside_changes';

export type Topic =
  /** No payload. Any content row has changed. */
  | 'content_changed'
  /** The payload is a JSON array of match ids. */
  | 'match_changed'
  /** The payload is a JSON array of the ids of matches that no longer exist. */
  | 'match_deleted'
  /** The payload is a `FollowChangeSignal` as JSON. */
  | 'follows_changed'
  /** The payload is a `NotificationSignal` as JSON. */
  | 'notification'
  /** The payload is the session id. */
  | 'session_ended';

type Unsubscribe = () => void;

/** Messages between server processes, over one LISTEN connection that reconnects by itself. */
export interface PubSub {
  subscribe(topic: Topic, listener: (payload: string) => void): Unsubscribe;
  /** Messages published while the connection was down are lost, so listeners reload their state. */
  onReconnect(listener: () => void): Unsubscribe;
  isConnected(): boolean;
  /** Rejects when the first connection fails. */
  start(): Promise<void>;
  stop(): Promise<void>;
}

/**
 * Inside a transaction, the message is delivered on commit and identical messages are merged.
 * `payload` stays under 7,900 bytes.
 */
export async function publishMessage(db: Queryable, topic: Topic, payload = ''): Promise<void> {
  await db.query('select pg_notify($1, $2)', [POSTGRES_CHANNEL, `${topic}:${payload}`]);
}

export function createPubSub(databaseUrl: string, logger: Logger): PubSub {
  const subscriptions = new Set<{ topic: Topic; listener: (payload: string) => void }>();
  const reconnectListeners = new Set<() => void>();
  let client: pg.Client | undefined;
  let timer: NodeJS.Timeout | undefined;
  let isStopped = false;

  function dispatchMessage(message: string): void {
    for (const { topic, listener } of subscriptions) {
      if (message.startsWith(`${topic}:`)) listener(message.slice(topic.length + 1));
    }
  }

  async function openConnection(): Promise<void> {
    const connection = new pg.Client({
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      query_timeout: CONNECTION_TIMEOUT_MS,
      application_name: 'laneside-listener',
    });
    connection.on('notification', ({ payload = '' }) => dispatchMessage(payload));
    connection.on('error', error => handleFailure(connection, error));
    try {
      await connection.connect();
      await connection.query(`listen ${POSTGRES_CHANNEL}`);
    } catch (error) {
      void connection.end();
      throw error;
    }
    if (isStopped) return connection.end();

    client = connection;
    // A connection that the network dropped without a reset reports no error until it is used.
    timer = setInterval(() => {
      connection.query('select 1').catch((error: unknown) => handleFailure(connection, error));
    }, HEARTBEAT_INTERVAL_MS);
  }

  function handleFailure(connection: pg.Client, error: unknown): void {
    if (connection !== client) return;
    logger.warn({ err: error }, 'LISTEN connection lost');
    client = undefined;
    clearInterval(timer);
    void connection.end();
    scheduleReconnect();
  }

  function scheduleReconnect(): void {
    if (isStopped) return;
    timer = setTimeout(
      () => void openConnection().then(notifyReconnectListeners, scheduleReconnect),
      RECONNECT_DELAY_MS,
    );
  }

  function notifyReconnectListeners(): void {
    if (isStopped) return;
    logger.info('LISTEN connection restored');
    for (const listener of reconnectListeners) listener();
  }

  return {
    subscribe(topic, listener) {
      const subscription = { topic, listener };
      subscriptions.add(subscription);
      return () => subscriptions.delete(subscription);
    },
    onReconnect(listener) {
      reconnectListeners.add(listener);
      return () => reconnectListeners.delete(listener);
    },
    isConnected: () => client !== undefined,
    start: openConnection,
    async stop() {
      const connection = client;
      isStopped = true;
      client = undefined;
      clearTimeout(timer);
      await connection?.end();
    },
  };
}
